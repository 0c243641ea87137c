import type { PrintFormValues } from '@contracts/printForm';
import { useUndoToast } from '@/components/items/useUndoToast';
import {
  useCreatePrint,
  useDeletePrint,
  useUpdatePrint,
} from '@/hooks/usePrints';
import { showToast } from '@/store/toast';

interface PrintActions {
  /** Updates the print with printId, or creates one when printId is undefined. */
  savePrint(printId: string | undefined, values: PrintFormValues): void;
  deletePrint(printId: string): void;
  isSaving: boolean;
}

/** Calls onDone after a successful write; a failure leaves the form open with its values. */
export function usePrintActions(
  itemId: string,
  onDone: () => void,
): PrintActions {
  const creation = useCreatePrint();
  const update = useUpdatePrint();
  const deletion = useDeletePrint();
  const showUndoToast = useUndoToast();

  return {
    savePrint(printId, values) {
      if (printId === undefined) {
        creation.mutate(
          { ...values, itemId },
          {
            onSuccess() {
              onDone();
              showToast({ message: 'Print logged' });
            },
          },
        );
      } else {
        update.mutate({ ...values, printId }, { onSuccess: onDone });
      }
    },
    deletePrint(printId) {
      deletion.mutate(printId, {
        onSuccess(undo) {
          onDone();
          showUndoToast('Print deleted', undo);
        },
      });
    },
    isSaving: creation.isPending || update.isPending,
  };
}
