const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Doubles with each retry. The jitter spreads out the clients of a server that restarts. */
export function computeBackoffMs(retryCount: number): number {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** retryCount, MAX_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}
