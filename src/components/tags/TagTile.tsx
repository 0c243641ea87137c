import type { TagColor } from '@contracts/records';
import Tag from 'lucide-react-native/icons/tag';
import { IconTile } from '@/components/common';
import { TAG_SWATCHES } from '@/theme';

export function TagTile({ color }: { color: TagColor }) {
  return <IconTile icon={Tag} hexColor={TAG_SWATCHES[color]} />;
}
