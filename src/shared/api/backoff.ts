const INITIAL_DELAY_MS = 500;
const MAX_DELAY_MS = 10_000;

/** Exponential backoff with jitter, so that clients do not all return at once after an outage. */
export function getBackoffDelayMs(failureCount: number): number {
  const upperBoundMs = Math.min(MAX_DELAY_MS, INITIAL_DELAY_MS * 2 ** (failureCount - 1));
  return Math.round(upperBoundMs * (0.5 + Math.random() / 2));
}
