const RTT_SAMPLE_COUNT = 15;
const LOSSY_DURATION_MS = 20_000;
// Two retransmission attempts arrive in time, and a third only slightly late.
const ROUND_TRIP_COUNT = 2.75;
const MAX_DELAY_MS = 800;

/** Estimates the buffering that lets one link's retransmissions arrive before they are due. */
export class RepairDelayEstimator {
  private rttSamplesMs: number[] = [];
  private medianRttMs = 0;
  private lastLossAtMs = -Infinity;

  recordRoundTrip(rttMs: number): void {
    this.rttSamplesMs = [...this.rttSamplesMs, rttMs].slice(-RTT_SAMPLE_COUNT);
    const sortedSamplesMs = this.rttSamplesMs.toSorted((a, b) => a - b);
    this.medianRttMs = sortedSamplesMs[Math.floor((sortedSamplesMs.length - 1) / 2)] ?? 0;
  }

  recordLoss(nowMs: number): void {
    this.lastLossAtMs = nowMs;
  }

  getDelayMs(nowMs: number): number {
    if (nowMs - this.lastLossAtMs > LOSSY_DURATION_MS) return 0;
    return Math.min(this.medianRttMs * ROUND_TRIP_COUNT, MAX_DELAY_MS);
  }
}
