const FIRST_DELAY_MS = 2000;
const MAX_DELAY_MS = 2 * 60_000;

/** Calls `retry` after a delay that doubles with each consecutive failure. */
export class RetryTimer {
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(private readonly retry: () => void) {}

  scheduleRetry(): void {
    const ceilingMs = Math.min(FIRST_DELAY_MS * 2 ** this.failureCount, MAX_DELAY_MS);
    this.failureCount += 1;
    clearTimeout(this.timer);
    // Jitter keeps devices from all retrying at once after an outage.
    this.timer = setTimeout(this.retry, ceilingMs * (0.75 + Math.random() / 4));
  }

  /** Cancels the pending retry, and returns to the first delay. */
  reset(): void {
    clearTimeout(this.timer);
    this.failureCount = 0;
  }
}
