import { RepairDelayEstimator } from '../repairDelayEstimator';
import { toSequenceNumber, unwrapSequenceNumber } from '../rtp/sequenceNumbers';

const MAX_MISSING_COUNT = 256;
const NACK_INTERVAL_MS = 100;
const MAX_NACK_COUNT = 10;

export interface PacketArrival {
  index: number;
  /** The packet fills a gap: it was retransmitted or reordered. */
  isLate: boolean;
}

export interface LossReport {
  /** In 1/256, since the previous report. */
  fractionLost: number;
  packetsLost: number;
  highestSequence: number;
}

interface MissingPacket {
  detectedAtMs: number;
  nackedAtMs: number;
  nackCount: number;
}

/** Finds the gaps and duplicates in the sequence numbers of one inbound stream. */
export class LossTracker {
  readonly repairDelay = new RepairDelayEstimator();
  private highestIndex: number | undefined;
  private readonly missingByIndex = new Map<number, MissingPacket>();
  private totalLostCount = 0;
  private interval = { expectedCount: 0, lostCount: 0 };

  /** Returns undefined for a duplicate, or for a packet that is no longer awaited. */
  recordPacket(sequenceNumber: number, nowMs: number): PacketArrival | undefined {
    const highestIndex = this.highestIndex ?? sequenceNumber - 1;
    const index = unwrapSequenceNumber(sequenceNumber, highestIndex);
    if (index <= highestIndex) return this.recordLatePacket(index, nowMs);

    const gapLength = index - highestIndex - 1;
    if (gapLength > 0) this.recordGap(index - Math.min(gapLength, MAX_MISSING_COUNT), index, nowMs);
    this.totalLostCount += gapLength;
    this.interval.lostCount += gapLength;
    this.interval.expectedCount += gapLength + 1;
    this.highestIndex = index;
    return { index, isLate: false };
  }

  takeDueNacks(nowMs: number): number[] {
    const sequenceNumbers: number[] = [];
    for (const [index, missing] of this.missingByIndex) {
      if (missing.nackCount === MAX_NACK_COUNT) continue;
      if (nowMs - missing.nackedAtMs < NACK_INTERVAL_MS) continue;
      missing.nackCount += 1;
      missing.nackedAtMs = nowMs;
      sequenceNumbers.push(toSequenceNumber(index));
    }
    return sequenceNumbers;
  }

  /** Returns undefined if nothing arrived since the previous report. */
  takeReport(): LossReport | undefined {
    const { expectedCount, lostCount } = this.interval;
    if (expectedCount === 0 || this.highestIndex === undefined) return undefined;
    this.interval = { expectedCount: 0, lostCount: 0 };
    return {
      fractionLost: Math.floor((256 * lostCount) / expectedCount),
      packetsLost: Math.min(this.totalLostCount, 0x7fffff),
      highestSequence: this.highestIndex >>> 0,
    };
  }

  private recordLatePacket(index: number, nowMs: number): PacketArrival | undefined {
    const missing = this.missingByIndex.get(index);
    if (!missing) return undefined;
    this.missingByIndex.delete(index);
    this.repairDelay.recordLoss(nowMs);
    this.repairDelay.recordRoundTrip(nowMs - missing.detectedAtMs);
    return { index, isLate: true };
  }

  private recordGap(startIndex: number, endIndex: number, nowMs: number): void {
    for (let index = startIndex; index < endIndex; index++) {
      this.missingByIndex.set(index, { detectedAtMs: nowMs, nackedAtMs: -Infinity, nackCount: 0 });
    }
    for (const index of this.missingByIndex.keys()) {
      if (index >= endIndex - MAX_MISSING_COUNT) break;
      this.missingByIndex.delete(index);
    }
  }
}
