import type { StreamMode } from '@afterglow/contract/streaming';
import type { RtcpMessage } from '../rtp/rtcpParser';
import { writeReceiverReport } from '../rtp/rtcpWriter';
import { parseRtp, readUInt16Extension } from '../rtp/rtpParser';
import { TRANSPORT_CC_URI } from '../sdp/answer';
import { InvalidOfferError, type Offer, type OfferedSection } from '../sdp/offer';
import { Session } from '../session';
import { TokenBucket } from '../../socket/tokenBucket';
import { InboundStream, type MediaPacket } from './inboundStream';
import { TransportFeedback } from './transportFeedback';

const RECEIVER_REPORT_INTERVAL_MS = 500;
const LAYER_TIMEOUT_MS = 1000;
// About twice what the app sends. Every further packet would be multiplied by the audience.
const MAX_PACKETS_PER_SECOND = { audio: 120, video: 700 };
const BURST_SECONDS = 3;
// With DTX a silent seat sends 2.5 packets a second instead of 50.
const OPUS_PARAMETERS = { audio: 'useinbandfec=1;usedtx=1', video: 'useinbandfec=1' };
// libwebrtc's default of 300 kbit/s makes the encoder start at a reduced resolution.
const START_BITRATE_PARAMETER = 'x-google-start-bitrate=1200';

export type VideoLayer = 'large' | 'small';

export interface PublisherOptions {
  userId: string;
  seat: number;
  isMuted: boolean;
  mode: StreamMode;
}

/** Receives one audio stream and, in a video room, a large and optionally a small video. */
export class Publisher extends Session {
  readonly userId: string;
  readonly seat: number;
  isMuted: boolean;
  private readonly videos: InboundStream[];
  private readonly streams: InboundStream[] = [];
  private readonly streamsBySsrc = new Map<number, InboundStream>();
  private readonly transportFeedback: TransportFeedback;
  private readonly packetLimiter: TokenBucket;
  private transportCcId: number | undefined;
  private openedAtMs = Infinity;
  private reportedAtMs = 0;

  constructor(
    { userId, seat, isMuted, mode }: PublisherOptions,
    offer: Offer,
    private readonly onPacket: (packet: MediaPacket) => void,
  ) {
    super();
    this.userId = userId;
    this.seat = seat;
    this.isMuted = isMuted;
    const packetRate = MAX_PACKETS_PER_SECOND[mode];
    this.packetLimiter = new TokenBucket(packetRate * BURST_SECONDS, packetRate);

    const sendingSections = offer.sections.filter(section => section.canSend);
    const audioSection = sendingSections.find(section => section.kind === 'audio');
    if (audioSection) this.acceptSection(audioSection, mode);
    this.videos = sendingSections
      .filter(section => mode === 'video' && section.kind === 'video')
      .slice(0, 2)
      .map(section => this.acceptSection(section, mode));

    const [mainStream] = mode === 'video' ? this.videos : this.streams;
    if (!mainStream) throw new InvalidOfferError(`The offer sends no ${mode}.`);
    this.transportFeedback = new TransportFeedback(mainStream.ssrc);
  }

  hasSentSince(sinceMs: number): boolean {
    return this.streams.some(stream => stream.lastPacketAtMs > sinceMs);
  }

  /** Falls back to the other layer while the encoder has paused `layer` for lack of uplink. */
  selectVideo(layer: VideoLayer): InboundStream | undefined {
    const [large, small] = this.videos;
    if (!large || !small) return large;
    const [preferred, fallback] = layer === 'large' ? [large, small] : [small, large];
    return fallback.lastPacketAtMs - Math.max(preferred.lastPacketAtMs, this.openedAtMs) >
      LAYER_TIMEOUT_MS
      ? fallback
      : preferred;
  }

  protected handleOpen(nowMs: number): void {
    this.openedAtMs = nowMs;
  }

  protected override handleRtp(buffer: Buffer, nowMs: number): void {
    if (!this.packetLimiter.takeToken()) return;
    const packet = this.readPacket(buffer, nowMs);
    // Muted sound is not stored either, or a listener could fetch it with NACKs.
    if (!packet || (this.isMuted && !packet.source.isVideo)) return;
    packet.source.storePacket(packet);
    this.onPacket(packet);
  }

  protected handleRtcp(message: RtcpMessage, nowMs: number): void {
    if (message.type !== 'senderReport') return;
    const stream = this.streams.find(({ ssrc }) => ssrc === message.ssrc);
    stream?.recordSenderReport(message.senderInfo, nowMs);
  }

  protected handleTick(nowMs: number): void {
    const feedback = this.transportFeedback.takePacket();
    if (feedback) this.sendPacket(feedback);
    for (const video of this.videos) video.sendDueRequests(nowMs);

    if (nowMs - this.reportedAtMs < RECEIVER_REPORT_INTERVAL_MS) return;
    this.reportedAtMs = nowMs;
    // Sent even when empty: the client treats a silent relay as dead.
    const reports = this.streams.flatMap(stream => stream.takeReceptionReport(nowMs) ?? []);
    this.sendPacket(writeReceiverReport(reports));
  }

  private acceptSection(offered: OfferedSection, mode: StreamMode): InboundStream {
    const [codec] = offered.codecs;
    if (!codec) throw new InvalidOfferError(`Section ${offered.mid} has no supported codec.`);
    if (offered.ssrc === undefined)
      throw new InvalidOfferError(`Section ${offered.mid} declares no SSRC.`);

    const stream = new InboundStream(this.seat, offered.ssrc, codec, this.sendPacket);
    this.streams.push(stream);
    this.streamsBySsrc.set(offered.ssrc, stream);
    if (offered.rtxSsrc !== undefined) this.streamsBySsrc.set(offered.rtxSsrc, stream);
    this.transportCcId ??= offered.extensionIdsByUri.get(TRANSPORT_CC_URI);

    const parameters = stream.isVideo
      ? [codec.parameters, START_BITRATE_PARAMETER].filter(Boolean).join(';')
      : OPUS_PARAMETERS[mode];
    this.acceptedSections.push({
      offered,
      codecs: [{ ...codec, parameters }],
      extensionUris: [TRANSPORT_CC_URI],
      sendSsrcs: [],
    });
    return stream;
  }

  private recordArrival(extensionBlock: Buffer, nowMs: number): void {
    if (this.transportCcId === undefined) return;
    const sequenceNumber = readUInt16Extension(extensionBlock, this.transportCcId);
    if (sequenceNumber !== undefined) this.transportFeedback.recordArrival(sequenceNumber, nowMs);
  }

  private readPacket(buffer: Buffer, nowMs: number): MediaPacket | undefined {
    try {
      const packet = parseRtp(buffer);
      if (packet.extensionBlock) this.recordArrival(packet.extensionBlock, nowMs);
      return this.streamsBySsrc.get(packet.ssrc)?.receivePacket(packet, nowMs);
    } catch {
      // The parsers throw on a truncated header or payload.
      return undefined;
    }
  }
}
