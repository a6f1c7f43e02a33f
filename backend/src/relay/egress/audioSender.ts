import type { MediaPacket } from '../ingress/inboundStream';
import type { RtcpMessage } from '../rtp/rtcpParser';
import { NO_EXTENSION } from '../rtp/rtpTemplate';
import type { AcceptedSection } from '../sdp/answer';
import { InvalidOfferError, type OfferedSection } from '../sdp/offer';
import type { SendPacket } from '../session';
import { DelayQueue } from './delayQueue';
import { OutboundStream } from './outboundStream';

// A longer gap is a mute. Passed on, it would count as loss and could desynchronize SRTP's index.
const MAX_GAP_LENGTH = 25;
const REDUNDANCY_DURATION_MS = 10_000;

/** Sends one viewer the sound of one seat. */
export class AudioSender {
  readonly section: AcceptedSection;
  private readonly stream: OutboundStream;
  private readonly payloadType: number;
  private readonly queue = new DelayQueue();
  private previousPacket: MediaPacket | undefined;
  private redundantUntilMs = 0;

  constructor(offered: OfferedSection, sendPacket: SendPacket) {
    const [codec] = offered.codecs;
    if (!codec) throw new InvalidOfferError(`Section ${offered.mid} does not offer Opus.`);
    this.stream = new OutboundStream(sendPacket);
    this.payloadType = codec.payloadType;
    this.section = { offered, codecs: [codec], extensionUris: [], sendSsrcs: [this.stream.ssrc] };
  }

  forwardPacket(packet: MediaPacket, delayMs: number): void {
    if (delayMs === 0 && this.queue.isEmpty) {
      this.sendPacket(packet);
    } else {
      this.queue.addPacket(packet);
      this.sendDuePackets(delayMs, packet.receivedAtMs);
    }
  }

  sendDuePackets(delayMs: number, nowMs: number): void {
    if (this.queue.isEmpty) return;
    for (const packet of this.queue.takePacketsReceivedUntil(nowMs - delayMs))
      this.sendPacket(packet);
  }

  /** A retransmission would arrive after its sound was due, so a loss turns on redundancy. */
  handleRtcp(message: RtcpMessage, nowMs: number): void {
    if (message.type !== 'nack' || message.ssrc !== this.stream.ssrc) return;
    const isDownlinkLoss = message.sequenceNumbers.some(
      sequenceNumber => this.stream.findSentPacket(sequenceNumber)?.isLate === false,
    );
    if (isDownlinkLoss) this.redundantUntilMs = nowMs + REDUNDANCY_DURATION_MS;
  }

  sendSenderReport(nowMs: number): void {
    this.stream.sendSenderReport(nowMs);
  }

  private sendPacket(packet: MediaPacket): void {
    const { stream, payloadType, previousPacket } = this;
    if (stream.source !== packet.source || stream.getGapLength(packet) > MAX_GAP_LENGTH)
      stream.startAt(packet);
    // SRTP discards the second copy if the first arrived.
    if (previousPacket && packet.receivedAtMs < this.redundantUntilMs) {
      stream.forwardPacket(previousPacket, payloadType, NO_EXTENSION);
    }
    stream.forwardPacket(packet, payloadType, NO_EXTENSION);
    this.previousPacket = packet;
  }
}
