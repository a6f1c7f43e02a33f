import { RtcpReceiverInfo, type RtcpSenderInfo } from 'werift-rtp';
import { preparePayload } from '../rtp/payloads';
import { writeKeyframeRequest, writeNack } from '../rtp/rtcpWriter';
import type { ParsedRtpPacket } from '../rtp/rtpParser';
import { RtpTemplate } from '../rtp/rtpTemplate';
import { getClockRate } from '../sdp/answer';
import type { OfferedCodec } from '../sdp/offer';
import type { SendPacket } from '../session';
import { LossTracker, type PacketArrival } from './lossTracker';

const HISTORY_SIZE = 512;
const KEYFRAME_REQUEST_INTERVAL_MS = 500;
const NTP_UNITS_PER_MS = 2 ** 32 / 1000;
// Opus adds error correction only for reported loss. 5% makes it cover the listeners' links too.
const MIN_AUDIO_FRACTION_LOST = 13;

export interface MediaPacket extends PacketArrival {
  source: InboundStream;
  timestamp: number;
  isEntryPoint: boolean;
  receivedAtMs: number;
  template: RtpTemplate;
}

/** One instant on the publisher's wall clock and on the stream's RTP clock. */
export interface SenderTime {
  ntpTimestamp: bigint;
  rtpTimestamp: number;
}

/** The middle 32 bits, by which a receiver report refers to a sender report. */
export function toCompactNtp(ntpTimestamp: bigint): number {
  return Number(BigInt.asUintN(32, ntpTimestamp >> 16n));
}

/** One RTP stream of a publisher. Its packet history serves the retransmissions of all viewers. */
export class InboundStream {
  readonly isVideo: boolean;
  readonly clockRate: number;
  lastPacketAtMs = -Infinity;
  bitsPerSecond = 0;
  private readonly lossTracker = new LossTracker();
  readonly repairDelay = this.lossTracker.repairDelay;
  private readonly history: MediaPacket[] = [];
  private senderReport: (SenderTime & { receivedAtMs: number }) | undefined;
  private isKeyframeNeeded = false;
  private keyframeRequestedAtMs = -Infinity;
  private interval = { startedAtMs: 0, byteCount: 0 };

  constructor(
    readonly seat: number,
    readonly ssrc: number,
    readonly codec: OfferedCodec,
    private readonly sendPacket: SendPacket,
  ) {
    this.isVideo = codec.name !== 'opus';
    this.clockRate = getClockRate(codec);
  }

  /** Returns the packet to forward, if any. Throws if its payload is truncated. */
  receivePacket(received: ParsedRtpPacket, nowMs: number): MediaPacket | undefined {
    const isRtx = received.ssrc !== this.ssrc;
    if (isRtx && received.payload.length === 0) return undefined;
    // A retransmission's payload starts with the original sequence number.
    const sequenceNumber = isRtx ? received.payload.readUInt16BE() : received.sequenceNumber;
    const originalPayload = isRtx ? received.payload.subarray(2) : received.payload;
    const { payload, isEntryPoint } = preparePayload(this.codec.name, originalPayload);
    const arrival = this.lossTracker.recordPacket(sequenceNumber, nowMs);
    if (!arrival) return undefined;

    const packet: MediaPacket = {
      source: this,
      index: arrival.index,
      isLate: arrival.isLate,
      timestamp: received.timestamp,
      // The rest of a late keyframe has already been forwarded.
      isEntryPoint: isEntryPoint && !arrival.isLate,
      receivedAtMs: nowMs,
      template: new RtpTemplate(payload, received.marker),
    };
    if (payload.length > 0) this.lastPacketAtMs = nowMs;
    this.interval.byteCount += payload.length;
    if (packet.isEntryPoint) this.isKeyframeNeeded = false;
    this.sendDueRequests(nowMs);
    return packet;
  }

  storePacket(packet: MediaPacket): void {
    this.history[packet.index % HISTORY_SIZE] = packet;
  }

  findPacket(index: number): MediaPacket | undefined {
    const packet = this.history[index % HISTORY_SIZE];
    return packet?.index === index ? packet : undefined;
  }

  /** A request within the throttle interval is deferred, not dropped. */
  requestKeyframe(nowMs: number): void {
    this.isKeyframeNeeded = true;
    this.sendDueRequests(nowMs);
  }

  sendDueRequests(nowMs: number): void {
    const sequenceNumbers = this.lossTracker.takeDueNacks(nowMs);
    if (sequenceNumbers.length > 0) this.sendPacket(writeNack(this.ssrc, sequenceNumbers));
    if (
      this.isKeyframeNeeded &&
      nowMs - this.keyframeRequestedAtMs >= KEYFRAME_REQUEST_INTERVAL_MS
    ) {
      this.keyframeRequestedAtMs = nowMs;
      this.sendPacket(writeKeyframeRequest(this.ssrc));
    }
  }

  recordSenderReport({ ntpTimestamp, rtpTimestamp }: RtcpSenderInfo, nowMs: number): void {
    this.senderReport = { ntpTimestamp, rtpTimestamp, receivedAtMs: nowMs };
  }

  /** The latest sender report, extrapolated to `nowMs`. */
  getSenderTime(nowMs: number): SenderTime | undefined {
    if (!this.senderReport) return undefined;
    const { ntpTimestamp, rtpTimestamp, receivedAtMs } = this.senderReport;
    const elapsedMs = nowMs - receivedAtMs;
    return {
      ntpTimestamp: BigInt.asUintN(
        64,
        ntpTimestamp + BigInt(Math.round(elapsedMs * NTP_UNITS_PER_MS)),
      ),
      rtpTimestamp: rtpTimestamp + Math.round((elapsedMs * this.clockRate) / 1000),
    };
  }

  /** Ends the current measurement interval. Returns undefined if it had no packets. */
  takeReceptionReport(nowMs: number): RtcpReceiverInfo | undefined {
    const intervalBitsPerSecond =
      (this.interval.byteCount * 8000) / (nowMs - this.interval.startedAtMs);
    this.bitsPerSecond += (intervalBitsPerSecond - this.bitsPerSecond) / 4;
    this.interval = { startedAtMs: nowMs, byteCount: 0 };

    const loss = this.lossTracker.takeReport();
    if (!loss) return undefined;
    const { senderReport } = this;
    return new RtcpReceiverInfo({
      ...loss,
      ssrc: this.ssrc,
      fractionLost: Math.max(loss.fractionLost, this.isVideo ? 0 : MIN_AUDIO_FRACTION_LOST),
      jitter: 0,
      lsr: senderReport ? toCompactNtp(senderReport.ntpTimestamp) : 0,
      dlsr: senderReport ? (((nowMs - senderReport.receivedAtMs) * 65_536) / 1000) >>> 0 : 0,
    });
  }
}
