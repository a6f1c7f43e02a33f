import {
  PacketStatus,
  RecvDelta,
  RtcpHeader,
  RtcpTransportLayerFeedback,
  RunLengthChunk,
  TransportWideCC,
} from 'werift-rtp';
import { FEEDBACK_SSRC } from '../rtp/rtcpWriter';
import { toSequenceNumber, unwrapSequenceNumber } from '../rtp/sequenceNumbers';

const TICK_MICROSECONDS = 250;
const TICKS_PER_REFERENCE_UNIT = 256;
// Keeps the feedback within one datagram even if every status needs its own chunk.
const MAX_STATUS_COUNT = 250;

/** Reports packet arrival times, from which the publisher estimates its uplink (transport-cc). */
export class TransportFeedback {
  private readonly arrivalTicksByIndex = new Map<number, number>();
  private nextIndex: number | undefined;
  private feedbackCount = 0;

  constructor(private readonly mediaSsrc: number) {}

  recordArrival(sequenceNumber: number, nowMs: number): void {
    this.nextIndex ??= sequenceNumber;
    const index = unwrapSequenceNumber(sequenceNumber, this.nextIndex);
    if (index < this.nextIndex) return;
    this.arrivalTicksByIndex.set(index, Math.round((nowMs * 1000) / TICK_MICROSECONDS));
  }

  /** Returns undefined if nothing arrived since the previous packet. */
  takePacket(): Buffer | undefined {
    if (this.nextIndex === undefined || this.arrivalTicksByIndex.size === 0) return undefined;
    const endIndex = Math.max(...this.arrivalTicksByIndex.keys()) + 1;
    const startIndex = Math.max(this.nextIndex, endIndex - MAX_STATUS_COUNT);
    const referenceTime = Math.floor(
      Math.min(...this.arrivalTicksByIndex.values()) / TICKS_PER_REFERENCE_UNIT,
    );
    const { packetChunks, recvDeltas } = this.encodeStatuses(startIndex, endIndex, referenceTime);
    const encodedLength = recvDeltas.reduce(
      (length, delta) => length + delta.serialize().length,
      packetChunks.length * 2,
    );
    this.arrivalTicksByIndex.clear();
    this.nextIndex = endIndex;

    return new TransportWideCC({
      header: new RtcpHeader({
        type: RtcpTransportLayerFeedback.type,
        count: TransportWideCC.count,
        padding: encodedLength % 4 !== 0,
      }),
      senderSsrc: FEEDBACK_SSRC,
      mediaSourceSsrc: this.mediaSsrc,
      baseSequenceNumber: toSequenceNumber(startIndex),
      packetStatusCount: endIndex - startIndex,
      referenceTime: referenceTime & 0xffffff,
      fbPktCount: this.feedbackCount++ & 0xff,
      packetChunks,
      recvDeltas,
    }).serialize();
  }

  private encodeStatuses(startIndex: number, endIndex: number, referenceTime: number) {
    const packetChunks: RunLengthChunk[] = [];
    const recvDeltas: RecvDelta[] = [];
    let previousTick = referenceTime * TICKS_PER_REFERENCE_UNIT;

    for (let index = startIndex; index < endIndex; index++) {
      const tick = this.arrivalTicksByIndex.get(index);
      let delta: RecvDelta | undefined;
      if (tick !== undefined) {
        delta = new RecvDelta({ delta: (tick - previousTick) * TICK_MICROSECONDS });
        delta.parseDelta();
        recvDeltas.push(delta);
        previousTick = tick;
      }
      const packetStatus = delta?.type ?? PacketStatus.TypeTCCPacketNotReceived;
      const lastChunk = packetChunks.at(-1);
      if (lastChunk?.packetStatus === packetStatus) lastChunk.runLength += 1;
      else packetChunks.push(new RunLengthChunk({ packetStatus, runLength: 1 }));
    }
    return { packetChunks, recvDeltas };
  }
}
