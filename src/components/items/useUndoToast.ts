import { useCallback } from 'react';
import type { Undo } from '@/catalog/types';
import { useUndo } from '@/hooks/useItems';
import { showToast } from '@/store/toast';

/** Returns a function that reports a finished edit and offers to revert it. */
export function useUndoToast(): (message: string, undo: Undo) => void {
  const { mutate: runUndo } = useUndo();
  return useCallback(
    (message, undo) =>
      showToast({
        message,
        action: { label: 'Undo', onPress: () => runUndo(undo) },
      }),
    [runUndo],
  );
}
