import { useUndoToast } from '@/components/items/useUndoToast';
import { useEditItems } from '@/hooks/useItems';

/** Returns a function that deletes an item's record, never its file, and offers Undo. */
export function useDeleteItem(onDeleted: () => void): (itemId: string) => void {
  const editItems = useEditItems();
  const showUndoToast = useUndoToast();

  return itemId =>
    editItems.mutate(
      { itemIds: [itemId], edit: { kind: 'delete' } },
      {
        onSuccess(undo) {
          onDeleted();
          showUndoToast('Deleted from catalog. The file is untouched.', undo);
        },
      },
    );
}
