import { describeError } from '@/importer/errorMessages';
import { SyncApiError, type SyncCall } from '@/platform/syncApi';
import { getCheckpoint } from './checkpoint';
import { pullRecords } from './pullRecords';
import { pushRecords } from './pushRecords';
import { queueChanges } from './queueChanges';
import type { SyncContext } from './syncContext';
import type { CycleOutcome } from './syncScheduler';
import type { SyncSession } from './syncSession';
import type { SyncStore } from './syncState';
import { uploadThumbnails } from './uploadThumbnails';

/** Smaller uploads show no progress, which would flash on every cycle while analysis runs. */
const MIN_PROGRESS_TOTAL_COUNT = 20;

/** Runs the steps that touch the checkpoint and the record queue, one at a time. */
export class SyncRunner {
  private taskTail: Promise<unknown> = Promise.resolve();
  private waitingCycle: Promise<CycleOutcome> | null = null;
  private isAccountCheckDue = true;
  /** The uploads that the progress counts toward; 0 while none is pending. */
  private readonly totalCounts = { record: 0, thumbnail: 0 };
  private uploadPhase: 'record' | 'thumbnail' | null = null;

  constructor(
    private readonly context: SyncContext,
    private readonly session: SyncSession,
    private readonly store: SyncStore,
  ) {}

  runExclusively<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.taskTail.then(task);
    // The caller receives the rejection; later tasks only wait for it.
    this.taskTail = result.catch(() => undefined);
    return result;
  }

  /** Calls made while a cycle waits for its turn share that cycle. */
  runCycle(failureCount: number): Promise<CycleOutcome> {
    this.waitingCycle ??= this.runExclusively(() => {
      this.waitingCycle = null;
      return this.attemptCycle(failureCount);
    });
    return this.waitingCycle;
  }

  queueEdits(): Promise<void> {
    return this.runExclusively(() => queueChanges(this.context)).catch(error =>
      this.reportFailure(error),
    );
  }

  requireAccountCheck(): void {
    this.isAccountCheckDue = true;
  }

  /** Rejects with SyncApiError when sync is off, paused or offline. A 401 pauses sync. */
  async runWithCall<Result>(
    task: (call: SyncCall) => Promise<Result>,
  ): Promise<Result> {
    const call = await this.session.getCall();
    if (call === null) {
      throw new SyncApiError('unauthorized', 'sync is off or paused');
    }
    if (!this.store.getState().isOnline) {
      throw new SyncApiError('unavailable', 'the device is offline');
    }
    try {
      return await task(call);
    } catch (error) {
      if (call.signal?.aborted) {
        throw new SyncApiError('unauthorized', 'the session has ended');
      }
      if (isUnauthorized(error)) {
        await this.session.discardToken();
      }
      throw error;
    }
  }

  /** Off, paused and offline are states of their own, not failures. */
  isFailure(error: unknown): boolean {
    return !isUnauthorized(error) && this.store.getState().isOnline;
  }

  reportFailure(error: unknown): void {
    if (this.isFailure(error)) {
      this.store.setState({ failureMessage: describeError(error) });
    }
  }

  /** Derives the progress of the current upload phase from the queue. */
  publishProgress(): void {
    for (const phase of ['record', 'thumbnail'] as const) {
      const pendingCount = this.context.queue.countPending(phase);
      const totalCount =
        pendingCount > 0 ? Math.max(this.totalCounts[phase], pendingCount) : 0;
      this.totalCounts[phase] = totalCount;
      if (
        phase === this.uploadPhase &&
        totalCount >= MIN_PROGRESS_TOTAL_COUNT
      ) {
        const completedCount = totalCount - pendingCount;
        this.store.setState({
          progress: { phase, completedCount, totalCount },
        });
      }
    }
  }

  private async attemptCycle(failureCount: number): Promise<CycleOutcome> {
    let outcome: CycleOutcome;
    try {
      outcome = await this.exchangeChanges(failureCount);
    } catch (error) {
      this.reportFailure(error);
      outcome = this.isFailure(error) ? 'failed' : 'inactive';
    }
    this.uploadPhase = null;
    if (outcome !== 'incomplete') {
      this.store.setState({ isSyncing: false, progress: null });
    }
    return outcome;
  }

  private async exchangeChanges(failureCount: number): Promise<CycleOutcome> {
    const { context, session, store } = this;
    if (!store.getState().isEnabled) {
      return 'inactive';
    }
    store.setState({ isSyncing: true });
    await queueChanges(context);
    if (this.isAccountCheckDue) {
      await session.checkAccount();
      this.isAccountCheckDue = false;
    }
    await this.runWithCall(async call => {
      // The pull comes first, since it reveals a new dataset, which needs a full upload.
      await pullRecords(context, call, completedCount =>
        store.setState({ progress: { phase: 'download', completedCount } }),
      );
      this.startUploadPhase('record');
      await pushRecords(context, call, failureCount);
      await session.updateSettings({ lastSyncAtMs: context.clock.getNowMs() });
      this.startUploadPhase('thumbnail');
      await uploadThumbnails(context, call);
    });
    const { hasSkippedRecords } = await context.catalog.read(getCheckpoint);
    store.setState({ failureMessage: null, hasSkippedRecords });
    return context.queue.countPending('thumbnail') > 0
      ? 'incomplete'
      : 'complete';
  }

  private startUploadPhase(phase: 'record' | 'thumbnail'): void {
    this.uploadPhase = phase;
    this.publishProgress();
  }
}

function isUnauthorized(error: unknown): boolean {
  return error instanceof SyncApiError && error.code === 'unauthorized';
}
