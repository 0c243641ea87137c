import { useCallback } from 'react';
import type { BulkEdit } from '@/catalog/items';
import { useEditItems } from '@/hooks/useItems';
import { endSelection } from '@/store/selection';
import { useUndoToast } from './useUndoToast';

interface BulkEditor {
  /** Edits the items in one transaction, leaves select mode and shows `message` with Undo. */
  editItems(itemIds: string[], edit: BulkEdit, message: string): void;
  isPending: boolean;
}

export function useBulkEdit(): BulkEditor {
  const { mutate, isPending } = useEditItems();
  const showUndoToast = useUndoToast();

  const editItems = useCallback<BulkEditor['editItems']>(
    (itemIds, edit, message) =>
      mutate(
        { itemIds, edit },
        {
          onSuccess(undo) {
            endSelection();
            showUndoToast(message, undo);
          },
        },
      ),
    [mutate, showUndoToast],
  );
  return { editItems, isPending };
}
