import type { LucideIcon } from 'lucide-react-native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Compass from 'lucide-react-native/icons/compass';
import FileSearch from 'lucide-react-native/icons/file-search';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Layers from 'lucide-react-native/icons/layers';
import Printer from 'lucide-react-native/icons/printer';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import Ruler from 'lucide-react-native/icons/ruler';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Tags from 'lucide-react-native/icons/tags';
import Zap from 'lucide-react-native/icons/zap';
import type { ChapterId } from '@/handbook/types';

export const CHAPTER_ICONS: Record<ChapterId, LucideIcon> = {
  'getting-started': Compass,
  importing: FolderInput,
  'libraries-and-tags': Tags,
  viewer: Rotate3d,
  measurements: Ruler,
  'print-log': Printer,
  'missing-files': FileSearch,
  'large-collections': Layers,
  sync: RefreshCw,
  backup: ArchiveRestore,
  shortcuts: Zap,
  privacy: ShieldCheck,
};
