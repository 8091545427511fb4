import { computeBackoffMs } from '@/lib/backoff';

/** Runs retries after an exponential backoff, which is counted separately for each key. */
export class RetryScheduler {
  private readonly retries = new Map<
    string,
    { count: number; timer: ReturnType<typeof setTimeout> }
  >();

  scheduleRetry(key: string, retry: () => void): void {
    const count = this.retries.get(key)?.count ?? 0;
    this.retries.set(key, { count: count + 1, timer: setTimeout(retry, computeBackoffMs(count)) });
  }

  /** Cancels the pending retry, and resets the backoff. */
  resetRetries(key: string): void {
    clearTimeout(this.retries.get(key)?.timer);
    this.retries.delete(key);
  }

  resetAllRetries(): void {
    for (const key of this.retries.keys()) this.resetRetries(key);
  }
}
