import { runCancelableTransfer } from './cancelableTransfer';
import type { SyncContext } from './syncContext';
import type { QueueEntry } from './syncQueue';
import type { SyncRunner } from './syncRunner';
import { computeBackoffMs } from './syncScheduler';
import type { SyncStore } from './syncState';
import { uploadCopy } from './uploadCopy';

/** Uploads queued copies beside the cycles, so that a large file delays no edit. */
export class CopyUploader {
  private isDraining = false;
  private runningUpload: {
    itemId: string;
    controller: AbortController;
  } | null = null;
  private failureCount = 0;
  private retryAtMs = 0;

  constructor(
    private readonly context: SyncContext,
    private readonly runner: SyncRunner,
    private readonly store: SyncStore,
  ) {}

  async queueUpload(itemId: string): Promise<void> {
    await this.context.queue.addEntries([{ kind: 'copy', id: itemId }]);
    this.resetBackoff();
    this.startPendingUploads();
  }

  async cancelUpload(itemId: string): Promise<void> {
    // The entry goes first, or drainQueue would start the aborted upload again.
    await this.context.queue.removeEntries([{ kind: 'copy', id: itemId }]);
    if (this.runningUpload?.itemId === itemId) {
      this.runningUpload.controller.abort();
    }
  }

  /** Does nothing during a backoff, since each attempt sends the file from its first byte. */
  startPendingUploads(): void {
    if (!this.isDraining && this.context.clock.getNowMs() >= this.retryAtMs) {
      void this.drainQueue();
    }
  }

  resetBackoff(): void {
    this.failureCount = 0;
    this.retryAtMs = 0;
  }

  private async drainQueue(): Promise<void> {
    const { clock, queue } = this.context;
    this.isDraining = true;
    try {
      while (queue.countPending('copy') > 0) {
        await this.uploadEntry(queue.listPending('copy', 1)[0]);
        this.resetBackoff();
      }
    } catch (error) {
      if (this.runner.isFailure(error)) {
        this.failureCount += 1;
        this.retryAtMs =
          clock.getNowMs() + computeBackoffMs(this.failureCount, Math.random());
        this.runner.reportFailure(error);
      }
    } finally {
      this.isDraining = false;
    }
  }

  private async uploadEntry(entry: QueueEntry): Promise<void> {
    const { context, runner, store } = this;
    const controller = new AbortController();
    const publishProgress = (fraction: number): void =>
      store.setState({ runningCopyUpload: { itemId: entry.id, fraction } });
    this.runningUpload = { itemId: entry.id, controller };
    try {
      await runner.runWithCall(sessionCall =>
        runCancelableTransfer(sessionCall, controller.signal, call => {
          publishProgress(0);
          return uploadCopy(context, call, entry, publishProgress);
        }),
      );
    } finally {
      this.runningUpload = null;
      store.setState({ runningCopyUpload: null });
    }
  }
}
