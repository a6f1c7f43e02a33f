import { toSequenceNumber } from '../rtp/sequenceNumbers';

// Low enough to end a failing probe before the queue disturbs the sound.
const MAX_QUEUE_DELAY_MS = 80;
const MAX_BURST_MS = 100;

/**
 * Paces the padding of bandwidth probes and measures the queue that it builds. Only probe packets
 * carry transport-cc numbers, so viewers on a good link send the relay no per-packet feedback.
 */
export class BandwidthProbe {
  private packetCount = 0;
  private pacedUntilMs = 0;
  private minRttMs = Infinity;
  private readonly sentAtMsBySequenceNumber = new Map<number, number>();

  /** Returns a transport-cc number for each packet of `byteLength` that is due at `nowMs`. */
  reservePackets(byteLength: number, bitsPerSecond: number, nowMs: number): number[] {
    const packetDurationMs = (byteLength * 8000) / bitsPerSecond;
    const sequenceNumbers: number[] = [];
    this.pacedUntilMs = Math.max(this.pacedUntilMs, nowMs - MAX_BURST_MS);
    while (this.pacedUntilMs + packetDurationMs <= nowMs) {
      this.pacedUntilMs += packetDurationMs;
      const sequenceNumber = toSequenceNumber(++this.packetCount);
      this.sentAtMsBySequenceNumber.set(sequenceNumber, nowMs);
      sequenceNumbers.push(sequenceNumber);
    }
    return sequenceNumbers;
  }

  /** Returns whether the acknowledged packet was delayed by a growing queue. */
  recordAcknowledgement(sequenceNumber: number, nowMs: number): boolean {
    const sentAtMs = this.sentAtMsBySequenceNumber.get(toSequenceNumber(sequenceNumber));
    if (sentAtMs === undefined) return false;
    const rttMs = nowMs - sentAtMs;
    this.minRttMs = Math.min(this.minRttMs, rttMs);
    return rttMs - this.minRttMs > MAX_QUEUE_DELAY_MS;
  }

  reset(): void {
    this.minRttMs = Infinity;
    if (this.sentAtMsBySequenceNumber.size > 0) this.sentAtMsBySequenceNumber.clear();
  }
}
