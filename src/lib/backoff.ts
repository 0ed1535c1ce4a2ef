const FIRST_DELAY_MS = 1_000;
const MAX_DELAY_MS = 20_000;

/** Exponential delay with jitter, so that clients do not retry together after an outage. */
export function getBackoffDelayMs(failureCount: number): number {
  const delayMs = Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}
