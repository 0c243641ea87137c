import { useCallback } from 'react';
import type { BulkEdit } from '@/catalog/items';
import { useEditItems } from '@/hooks/useItems';
import { endSelection } from '@/store/selection';
import { useUndoToast } from './useUndoToast';

/** Returns a function that edits items in one transaction, leaves select mode and offers Undo. */
export function useBulkEdit(): (
  itemIds: string[],
  edit: BulkEdit,
  message: string,
) => void {
  const { mutate } = useEditItems();
  const showUndoToast = useUndoToast();

  return useCallback(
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
}
