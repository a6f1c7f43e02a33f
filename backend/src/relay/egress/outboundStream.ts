import { randomInt } from 'node:crypto';
import { RtcpSenderInfo, RtcpSrPacket } from 'werift-rtp';
import { type InboundStream, type MediaPacket, toCompactNtp } from '../ingress/inboundStream';
import { unwrapSequenceNumber } from '../rtp/sequenceNumbers';
import type { SendPacket } from '../session';

function createSsrc(): number {
  return randomInt(2, 2 ** 32);
}

/**
 * One RTP stream to a viewer. It offsets sequence numbers and timestamps so that the viewer sees
 * one continuous stream while its source changes: another layer, speaker or host connection.
 */
export class OutboundStream {
  readonly ssrc = createSsrc();
  readonly rtxSsrc = createSsrc();
  source: InboundStream | undefined;
  private firstSourceIndex = 0;
  private indexOffset = 0;
  private timestampOffset = 0;
  private highestIndex = 0;
  private highestTimestamp = 0;
  private lastPacketAtMs: number | undefined;
  private rtxIndex = 0;
  private packetCount = 0;
  private octetCount = 0;

  constructor(private readonly sendPacket: SendPacket) {}

  /** Makes `packet` the next packet of this stream, and its source the current one. */
  startAt({ source, index, timestamp, receivedAtMs }: MediaPacket): void {
    const elapsedMs = Math.max(1, receivedAtMs - (this.lastPacketAtMs ?? receivedAtMs));
    this.source = source;
    this.firstSourceIndex = index;
    this.indexOffset = this.highestIndex + 1 - index;
    this.timestampOffset =
      this.highestTimestamp + Math.round((elapsedMs * source.clockRate) / 1000) - timestamp;
  }

  /** The number of source packets between the last forwarded one and `packet`. */
  getGapLength(packet: MediaPacket): number {
    return packet.index + this.indexOffset - this.highestIndex - 1;
  }

  /** Returns false if `packet` is of another source or precedes the switch to its source. */
  forwardPacket(packet: MediaPacket, payloadType: number, extension: number): boolean {
    if (packet.source !== this.source || packet.index < this.firstSourceIndex) return false;
    const index = packet.index + this.indexOffset;
    const timestamp = packet.timestamp + this.timestampOffset;
    if (index > this.highestIndex) {
      this.highestIndex = index;
      this.highestTimestamp = timestamp;
      this.lastPacketAtMs = packet.receivedAtMs;
    }
    this.packetCount += 1;
    this.octetCount += packet.template.payloadLength;
    this.sendPacket(
      packet.template.serialize({ payloadType, index, timestamp, ssrc: this.ssrc, extension }),
    );
    return true;
  }

  findSentPacket(sequenceNumber: number): MediaPacket | undefined {
    const sourceIndex = unwrapSequenceNumber(sequenceNumber, this.highestIndex) - this.indexOffset;
    return sourceIndex < this.firstSourceIndex ? undefined : this.source?.findPacket(sourceIndex);
  }

  sendRtxPacket(packet: MediaPacket, payloadType: number, extension: number): void {
    const template = packet.template.createRtxTemplate(packet.index + this.indexOffset);
    const timestamp = packet.timestamp + this.timestampOffset;
    const index = ++this.rtxIndex;
    this.sendPacket(
      template.serialize({ payloadType, index, timestamp, ssrc: this.rtxSsrc, extension }),
    );
  }

  /** Returns the report's compact NTP timestamp, or undefined before the source's first report. */
  sendSenderReport(nowMs: number): number | undefined {
    const senderTime = this.source?.getSenderTime(nowMs);
    if (!senderTime) return undefined;
    const senderInfo = new RtcpSenderInfo({
      ntpTimestamp: senderTime.ntpTimestamp,
      rtpTimestamp: (senderTime.rtpTimestamp + this.timestampOffset) >>> 0,
      packetCount: this.packetCount >>> 0,
      octetCount: this.octetCount >>> 0,
    });
    this.sendPacket(new RtcpSrPacket({ ssrc: this.ssrc, senderInfo }).serialize());
    return toCompactNtp(senderTime.ntpTimestamp);
  }
}
