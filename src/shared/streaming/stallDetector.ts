export const STATS_INTERVAL_MS = 250;

/**
 * Measures how long a counter has not changed. It counts samples instead of reading a clock, so
 * that a suspended app or a busy JavaScript thread is not mistaken for a dead link.
 */
export class StallDetector {
  private previousValue = 0;
  private unchangedSampleCount = 0;

  /** Returns the stall's duration in milliseconds. */
  recordSample(value: number): number {
    this.unchangedSampleCount = value === this.previousValue ? this.unchangedSampleCount + 1 : 0;
    this.previousValue = value;
    return this.unchangedSampleCount * STATS_INTERVAL_MS;
  }
}
