import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { LibrarySummary } from '@/catalog/types';
import type { MenuAction } from '@/components/common';
import { requestLibraryDeletion } from '@/store/libraryActions';
import { openLibraryEditor } from '@/store/libraryEditor';

export function createEditAction(library: LibrarySummary): MenuAction {
  return {
    label: 'Edit name and icon',
    icon: Pencil,
    onPress: () => openLibraryEditor({ library }),
  };
}

export function createDeleteAction(library: LibrarySummary): MenuAction {
  return {
    label: 'Delete library',
    icon: Trash2,
    isDestructive: true,
    onPress: () => requestLibraryDeletion(library),
  };
}
