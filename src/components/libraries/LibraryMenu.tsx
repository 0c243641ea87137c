import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { LibrarySummary } from '@/catalog/types';
import { ActionMenu } from '@/components/common';
import { useLibraries, useReorderLibraries } from '@/hooks/useLibraries';
import { moveElement } from '@/utils/arrays';
import { createDeleteAction, createEditAction } from './libraryMenuActions';

interface LibraryMenuProps {
  library: LibrarySummary;
  onClose(): void;
}

export function LibraryMenu({ library, onClose }: LibraryMenuProps) {
  const libraryIds = useLibraries().data?.map(({ id }) => id) ?? [];
  const { mutate: reorderLibraries } = useReorderLibraries();
  const index = libraryIds.indexOf(library.id);
  const moveBy = (offset: number) =>
    reorderLibraries(moveElement(libraryIds, index, index + offset));

  return (
    <ActionMenu
      title={library.name}
      onClose={onClose}
      actions={[
        createEditAction(library),
        {
          label: 'Move up',
          icon: ArrowUp,
          isDisabled: index <= 0,
          onPress: () => moveBy(-1),
        },
        {
          label: 'Move down',
          icon: ArrowDown,
          isDisabled: index === libraryIds.length - 1,
          onPress: () => moveBy(1),
        },
        createDeleteAction(library),
      ]}
    />
  );
}
