import type { SyncContext } from './syncContext';
import type { SyncRunner } from './syncRunner';
import type { SyncStore } from './syncState';
import { uploadCopy } from './uploadCopy';

/** Uploads queued copies beside the cycles, so that a large file delays no edit. */
export class CopyUploader {
  private runningUploads: Promise<void> | null = null;

  constructor(
    private readonly context: SyncContext,
    private readonly runner: SyncRunner,
    private readonly store: SyncStore,
  ) {}

  /** Resolves when no copy is pending, or one failed and waits for the next call. */
  uploadPendingCopies(): Promise<void> {
    this.runningUploads ??= this.drainQueue()
      .catch(error => this.runner.reportFailure(error))
      .finally(() => {
        this.runningUploads = null;
        this.store.setState({ runningCopyUpload: null });
      });
    return this.runningUploads;
  }

  private async drainQueue(): Promise<void> {
    const { context, runner, store } = this;
    while (context.queue.countPending('copy') > 0) {
      const [entry] = context.queue.listPending('copy', 1);
      const publishProgress = (fraction: number): void =>
        store.setState({ runningCopyUpload: { itemId: entry.id, fraction } });
      await runner.runWithCall(call => {
        publishProgress(0);
        return uploadCopy(context, call, entry, publishProgress);
      });
    }
  }
}
