const POLL_INTERVAL_MS = 30_000;
/** Lets a burst of edits share one push. */
const EDIT_DELAY_MS = 1000;
const INITIAL_BACKOFF_MS = 2000;
const MAX_BACKOFF_MS = 5 * 60_000;

/** `inactive`: sync is off, paused or offline, so only an event can make a cycle useful. */
export type CycleOutcome = 'complete' | 'incomplete' | 'failed' | 'inactive';

/** Neither function rejects. */
export interface SyncTasks {
  /** failureCount is the number of consecutive failed cycles before this one. */
  runCycle(failureCount: number): Promise<CycleOutcome>;
  /** Updates the queue without a network request. */
  queueEdits(): Promise<void>;
}

/** Doubles with each failure. The jitter keeps devices from returning to a server all at once. */
export function computeBackoffMs(failureCount: number, jitter: number): number {
  const ceilingMs = Math.min(
    MAX_BACKOFF_MS,
    INITIAL_BACKOFF_MS * 2 ** (failureCount - 1),
  );
  return (ceilingMs * (1 + jitter)) / 2;
}

/** Decides when cycles run. It sets no timer until it is started. */
export class SyncScheduler {
  private isStarted = false;
  private isForeground = true;
  private failureCount = 0;
  private cycleTimer: ReturnType<typeof setTimeout> | undefined;
  private editTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly tasks: SyncTasks) {}

  start(): void {
    this.isStarted = true;
    this.requestCycle();
  }

  stop(): void {
    this.isStarted = false;
    clearTimeout(this.cycleTimer);
    clearTimeout(this.editTimer);
    this.editTimer = undefined;
  }

  setForeground(isForeground: boolean): void {
    this.isForeground = isForeground;
    // Leaving runs a last cycle, since the system may suspend the app before editTimer fires.
    if (isForeground || this.editTimer !== undefined) {
      this.requestCycle();
    } else {
      clearTimeout(this.cycleTimer);
    }
  }

  handleEdit(): void {
    if (!this.isStarted || this.editTimer !== undefined) {
      return;
    }
    this.editTimer = setTimeout(() => {
      this.editTimer = undefined;
      // During a backoff, a stream of edits must not turn into a stream of requests.
      void (this.failureCount > 0 ? this.tasks.queueEdits() : this.runCycle());
    }, EDIT_DELAY_MS);
  }

  /** Runs a cycle now, also during a backoff. */
  requestCycle(): void {
    if (this.isStarted) {
      void this.runCycle();
    }
  }

  async runCycle(): Promise<void> {
    clearTimeout(this.cycleTimer);
    const outcome = await this.tasks.runCycle(this.failureCount);
    this.failureCount = outcome === 'failed' ? this.failureCount + 1 : 0;
    const delayMs = this.getDelayMs(outcome);
    clearTimeout(this.cycleTimer);
    if (this.isStarted && delayMs !== null) {
      this.cycleTimer = setTimeout(() => this.requestCycle(), delayMs);
    }
  }

  private getDelayMs(outcome: CycleOutcome): number | null {
    if (outcome === 'incomplete') {
      return 0;
    }
    if (outcome === 'inactive' || !this.isForeground) {
      return null;
    }
    return outcome === 'failed'
      ? computeBackoffMs(this.failureCount, Math.random())
      : POLL_INTERVAL_MS;
  }
}
