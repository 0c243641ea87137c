import { requeueFailedReads } from '@/catalog/analysisState';
import type { ImporterContext } from './context';
import { checkAllFiles } from './fileCheck';

export interface FileMonitor {
  /** Resolves once a check that began after this call has finished. Waiting calls share it. */
  requestCheck(): Promise<void>;
}

export function createFileMonitor(context: ImporterContext): FileMonitor {
  let runningCheck: Promise<unknown> = Promise.resolve();
  let waitingCheck: Promise<void> | null = null;

  async function runCheck(): Promise<void> {
    waitingCheck = null;
    await checkAllFiles(context);
    await context.catalog.write(requeueFailedReads);
  }

  return {
    requestCheck() {
      if (!waitingCheck) {
        waitingCheck = runningCheck.then(runCheck);
        // The callers receive the rejection; the next check only waits for it.
        runningCheck = waitingCheck.catch(() => undefined);
      }
      return waitingCheck;
    },
  };
}
