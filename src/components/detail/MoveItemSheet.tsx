import type { CatalogItem } from '@/catalog/types';
import { LibraryPickerSheet } from '@/components/libraries/LibraryPickerSheet';
import { useEditItem } from '@/hooks/useItems';

interface MoveItemSheetProps {
  item: CatalogItem;
  onClose(): void;
}

export function MoveItemSheet({ item, onClose }: MoveItemSheetProps) {
  const editItem = useEditItem();
  return (
    <LibraryPickerSheet
      selectedLibraryId={item.libraryId}
      onSelect={libraryId =>
        editItem.mutate({ itemId: item.id, patch: { libraryId } })
      }
      onClose={onClose}
    />
  );
}
