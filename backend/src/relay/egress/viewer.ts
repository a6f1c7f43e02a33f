import { SEAT_COUNT, type StreamMode } from '@afterglow/contract/streaming';
import type { MediaPacket } from '../ingress/inboundStream';
import type { RtcpMessage } from '../rtp/rtcpParser';
import { writeReceiverReport } from '../rtp/rtcpWriter';
import { InvalidOfferError, type Offer, type OfferedSection } from '../sdp/offer';
import { Session } from '../session';
import { AudioSender } from './audioSender';
import { type SelectVideo, VideoSender } from './videoSender';

const SENDER_REPORT_INTERVAL_MS = 1000;
const KEEPALIVE_INTERVAL_MS = 500;
const KEEPALIVE_PACKET = writeReceiverReport([]);

/** Sends a room to one peer. The nth audio section of the offer plays seat n. */
export class Viewer extends Session {
  blockedUserIds: ReadonlySet<string> = new Set();
  private readonly seats: AudioSender[];
  private readonly video: VideoSender | undefined;
  private reportedAtMs = 0;
  private keepaliveAtMs = 0;

  /** `userId` is null for an edge. */
  constructor(
    readonly userId: string | null,
    mode: StreamMode,
    offer: Offer,
    selectVideo: SelectVideo,
  ) {
    super();
    const receivingSections = offer.sections.filter(section => section.canReceive);
    const mainSection = receivingSections.find(section => section.kind === mode);
    if (!mainSection) throw new InvalidOfferError(`The offer receives no ${mode}.`);

    this.seats = receivingSections
      .filter(section => section.kind === 'audio')
      .slice(0, mode === 'audio' ? SEAT_COUNT : 1)
      .map(section => new AudioSender(section, this.sendPacket));
    this.acceptedSections.push(...this.seats.map(seat => seat.section));
    this.video = mode === 'video' ? this.acceptVideo(mainSection, selectVideo) : undefined;
  }

  private get audioDelayMs(): number {
    return this.video?.playoutDelay.audioDelayMs ?? 0;
  }

  forwardPacket(packet: MediaPacket, publisherId: string): void {
    if (this.state !== 'open') return;
    if (packet.source.isVideo) {
      this.video?.forwardPacket(packet);
    } else if (publisherId !== this.userId && !this.blockedUserIds.has(publisherId)) {
      this.seats[packet.source.seat]?.forwardPacket(packet, this.audioDelayMs);
      this.keepaliveAtMs = packet.receivedAtMs + KEEPALIVE_INTERVAL_MS;
    }
  }

  protected handleOpen(nowMs: number): void {
    this.video?.adaptToLink(nowMs);
  }

  protected handleRtcp(message: RtcpMessage, nowMs: number): void {
    this.video?.handleRtcp(message, nowMs);
    for (const seat of this.seats) seat.handleRtcp(message, nowMs);
  }

  protected handleTick(nowMs: number): void {
    // Lets the client tell an absent host from a dead relay.
    if (nowMs >= this.keepaliveAtMs) {
      this.keepaliveAtMs = nowMs + KEEPALIVE_INTERVAL_MS;
      this.sendPacket(KEEPALIVE_PACKET);
    }
    if (!this.video) return;
    this.video.adaptToLink(nowMs);
    for (const seat of this.seats) seat.sendDuePackets(this.audioDelayMs, nowMs);
    if (this.video.hasStarted && nowMs - this.reportedAtMs >= SENDER_REPORT_INTERVAL_MS) {
      this.reportedAtMs = nowMs;
      this.video.sendSenderReport(nowMs);
      for (const seat of this.seats) seat.sendSenderReport(nowMs);
    }
  }

  private acceptVideo(offered: OfferedSection, selectVideo: SelectVideo): VideoSender {
    const roomCodec = selectVideo('large')?.codec.name;
    if (!offered.codecs.some(({ name }) => name === (roomCodec ?? name))) {
      throw new InvalidOfferError(
        `Section ${offered.mid} does not offer ${roomCodec ?? 'h264 or vp8'}.`,
      );
    }
    const video = new VideoSender(offered, selectVideo, this.sendPacket);
    this.acceptedSections.push(video.section);
    return video;
  }
}
