import type { Clock } from '@/platform/system';

/** A clock that moves only when a test advances it. */
export class FakeClock implements Clock {
  constructor(public nowMs = Date.parse('2026-06-15T12:00:00.000Z')) {}

  getNowMs() {
    return this.nowMs;
  }

  advanceMs(durationMs: number) {
    this.nowMs += durationMs;
  }
}
