export interface Backoff {
  firstDelayMs: number;
  maxDelayMs: number;
}

/** Doubles with each failure. `failureCount` includes the attempt that has just failed. */
export function getBackoffDelayMs(
  { firstDelayMs, maxDelayMs }: Backoff,
  failureCount: number,
): number {
  return Math.min(firstDelayMs * 2 ** (failureCount - 1), maxDelayMs);
}
