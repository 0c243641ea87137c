const TICK_INTERVAL_MS = 1000;

interface WatchdogOptions {
  timeoutMs: number;
  /** Time counts toward timeoutMs only while this returns true. */
  isWaiting(): boolean;
  onTimeout(): void;
}

/**
 * Reports a period without activity while a monitored promise is pending. It counts timer ticks
 * rather than clock time, so the time that the app spends suspended causes no timeout.
 */
export class Watchdog {
  private timer: ReturnType<typeof setInterval> | undefined;
  private monitoredCount = 0;
  private inactiveMs = 0;

  constructor(private readonly options: WatchdogOptions) {}

  async monitor<Result>(promise: Promise<Result>): Promise<Result> {
    if (this.monitoredCount++ === 0) {
      this.inactiveMs = 0;
      this.timer = setInterval(() => this.countTick(), TICK_INTERVAL_MS);
    }
    try {
      return await promise;
    } finally {
      if (--this.monitoredCount === 0) clearInterval(this.timer);
    }
  }

  reportActivity(): void {
    this.inactiveMs = 0;
  }

  private countTick(): void {
    const { isWaiting, timeoutMs, onTimeout } = this.options;
    this.inactiveMs = isWaiting() ? this.inactiveMs + TICK_INTERVAL_MS : 0;
    if (this.inactiveMs >= timeoutMs) {
      this.inactiveMs = 0;
      onTimeout();
    }
  }
}
