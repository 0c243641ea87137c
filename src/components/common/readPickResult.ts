import type { PickResult } from '@/platform/documentPicker';
import { showToast } from '@/store/toast';

const WARNINGS = {
  refused:
    'Access wasn’t granted, so nothing changed. Try again or choose another location.',
  tooManyFiles:
    'This device can’t keep access to that many single files, so nothing changed. Import the folder they are in instead.',
};

/** Returns the picker's selection, or null when there is none. A refusal or a failure is shown. */
export async function readPickResult<Selection>(
  pendingResult: Promise<PickResult<Selection>>,
): Promise<Selection | null> {
  try {
    const result = await pendingResult;
    if (result.outcome === 'refused' || result.outcome === 'tooManyFiles') {
      showToast({ tone: 'warning', message: WARNINGS[result.outcome] });
    }
    return result.outcome === 'picked' ? result.selection : null;
  } catch {
    showToast({
      tone: 'error',
      message: 'The file picker didn’t open. Try again.',
    });
    return null;
  }
}
