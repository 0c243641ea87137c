import { useCallback } from 'react';
import type { Undo } from '@/catalog/types';
import { showToast } from '@/components/common';
import { useUndo } from '@/hooks/useItems';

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
