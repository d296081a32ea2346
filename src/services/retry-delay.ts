const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * 60 * 1000;

/** Exponential with jitter, so that phones do not all return together after an outage. */
export function computeRetryDelay(previousFailureCount: number, retryAfterSeconds = 0): number {
  const ceilingMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** previousFailureCount, MAX_RETRY_DELAY_MS);
  return Math.max(ceilingMs * (0.5 + Math.random() / 2), retryAfterSeconds * 1000);
}
