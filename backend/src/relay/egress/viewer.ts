import { SEAT_COUNT, type StreamMode } from '@afterglow/contract/streaming';
import type { MediaPacket } from '../ingress/inboundStream';
import type { RtcpMessage } from '../rtp/rtcpParser';
import { writeReceiverReport } from '../rtp/rtcpWriter';
import { NO_EXTENSION } from '../rtp/rtpTemplate';
import { InvalidOfferError, type Offer, type OfferedSection } from '../sdp/offer';
import { Session } from '../session';
import { OutboundStream } from './outboundStream';
import { type SelectVideo, VideoSender } from './videoSender';

const SENDER_REPORT_INTERVAL_MS = 1000;
const KEEPALIVE_INTERVAL_MS = 500;
const KEEPALIVE_PACKET = writeReceiverReport([]);
// A longer gap is a mute. Passed on, it would count as loss and could desynchronize SRTP's index.
const MAX_AUDIO_GAP_LENGTH = 25;

/** Sends a room to one peer. The nth audio section of the offer plays seat n. */
export class Viewer extends Session {
  private readonly seats: { stream: OutboundStream; payloadType: number }[];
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
      .map(section => this.acceptAudio(section));
    this.video = mode === 'video' ? this.acceptVideo(mainSection, selectVideo) : undefined;
  }

  forwardPacket(packet: MediaPacket): void {
    if (this.state !== 'open') return;
    if (packet.source.isVideo) {
      this.video?.forwardPacket(packet);
      return;
    }
    const seat = this.seats[packet.source.seat];
    if (!seat) return;
    const { stream, payloadType } = seat;
    if (stream.source !== packet.source || stream.getGapLength(packet) > MAX_AUDIO_GAP_LENGTH) {
      stream.startAt(packet);
    }
    stream.forwardPacket(packet, payloadType, NO_EXTENSION);
    this.keepaliveAtMs = packet.receivedAtMs + KEEPALIVE_INTERVAL_MS;
  }

  protected handleOpen(nowMs: number): void {
    this.video?.adaptToLink(nowMs);
  }

  protected handleRtcp(message: RtcpMessage, nowMs: number): void {
    this.video?.handleRtcp(message, nowMs);
  }

  protected handleTick(nowMs: number): void {
    // Lets the client tell an absent host from a dead relay.
    if (nowMs >= this.keepaliveAtMs) {
      this.keepaliveAtMs = nowMs + KEEPALIVE_INTERVAL_MS;
      this.sendPacket(KEEPALIVE_PACKET);
    }
    if (!this.video) return;
    this.video.adaptToLink(nowMs);
    if (nowMs - this.reportedAtMs >= SENDER_REPORT_INTERVAL_MS) {
      this.reportedAtMs = nowMs;
      this.video.sendSenderReport(nowMs);
      for (const { stream } of this.seats) stream.sendSenderReport(nowMs);
    }
  }

  private acceptAudio(offered: OfferedSection) {
    const [codec] = offered.codecs;
    if (!codec) throw new InvalidOfferError(`Section ${offered.mid} does not offer Opus.`);
    const stream = new OutboundStream(this.sendPacket);
    this.acceptedSections.push({
      offered,
      codecs: [codec],
      extensionUris: [],
      sendSsrcs: [stream.ssrc],
    });
    return { stream, payloadType: codec.payloadType };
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
