import type { InboundStream, MediaPacket } from '../ingress/inboundStream';
import type { VideoLayer } from '../ingress/publisher';
import type { RtcpMessage } from '../rtp/rtcpParser';
import { encodeExtension } from '../rtp/rtpTemplate';
import { type AcceptedSection, PLAYOUT_DELAY_URI, TRANSPORT_CC_URI } from '../sdp/answer';
import type { OfferedCodec, OfferedSection } from '../sdp/offer';
import type { SendPacket } from '../session';
import { TokenBucket } from '../../socket/tokenBucket';
import { BandwidthProbe } from './bandwidthProbe';
import { LayerSelector } from './layerSelector';
import { LinkMonitor } from './linkMonitor';
import { OutboundStream } from './outboundStream';
import { PlayoutDelay } from './playoutDelay';

const MAX_RETRANSMISSIONS_PER_SECOND = 60;
const MAX_RETRANSMISSION_BURST = 120;
const PROBE_HEADROOM = 1.15;
const MIN_PROBE_PAYLOAD_BYTES = 200;

export type SelectVideo = (layer: VideoLayer) => InboundStream | undefined;

/** Sends one viewer the video layer that its link can carry, and repairs its losses. */
export class VideoSender {
  readonly section: AcceptedSection;
  readonly playoutDelay: PlayoutDelay;
  private readonly stream: OutboundStream;
  private readonly layerSelector = new LayerSelector();
  private readonly link = new LinkMonitor(nowMs => this.handleCongestion(nowMs));
  private readonly probe = new BandwidthProbe();
  private readonly retransmissionLimiter = new TokenBucket(
    MAX_RETRANSMISSION_BURST,
    MAX_RETRANSMISSIONS_PER_SECOND,
  );
  private codec: OfferedCodec | undefined;
  private highestNackedIndex = 0;
  private probeBitsPerSecond = 0;

  constructor(
    private readonly offered: OfferedSection,
    private readonly selectVideo: SelectVideo,
    sendPacket: SendPacket,
  ) {
    this.stream = new OutboundStream(sendPacket);
    this.playoutDelay = new PlayoutDelay(offered.extensionIdsByUri.get(PLAYOUT_DELAY_URI));
    const hasRtx = offered.codecs.some(codec => codec.rtxPayloadType !== undefined);
    this.section = {
      offered,
      // Both codecs are accepted, so that the host may connect or return with either.
      codecs: offered.codecs,
      extensionUris: [PLAYOUT_DELAY_URI, TRANSPORT_CC_URI],
      sendSsrcs: hasRtx ? [this.stream.ssrc, this.stream.rtxSsrc] : [this.stream.ssrc],
    };
  }

  get hasStarted(): boolean {
    return this.stream.source !== undefined;
  }

  forwardPacket(packet: MediaPacket): void {
    if (packet.isEntryPoint && packet.source === this.findPendingSource(packet.receivedAtMs)) {
      this.stream.startAt(packet);
      this.codec = this.offered.codecs.find(({ name }) => name === packet.source.codec.name);
      this.highestNackedIndex = packet.index - 1;
    }
    if (!this.codec) return;
    if (!this.stream.forwardPacket(packet, this.codec.payloadType, this.playoutDelay.extension))
      return;
    this.link.recordSentPacket();
    if (this.probeBitsPerSecond > 0) this.sendProbePackets(packet, this.codec);
  }

  handleRtcp(message: RtcpMessage, nowMs: number): void {
    switch (message.type) {
      case 'keyframeRequest':
        this.selectVideo(this.layerSelector.getLayer(nowMs))?.requestKeyframe(nowMs);
        break;
      case 'nack':
        if (message.ssrc === this.stream.ssrc) this.handleNack(message.sequenceNumbers, nowMs);
        break;
      case 'receiverReport': {
        const report = message.reports.find(({ ssrc }) => ssrc === this.stream.ssrc);
        if (report) this.link.recordReceiverReport(report, nowMs);
        break;
      }
      case 'transportFeedback':
        this.link.recordLoss(message.lostCount, nowMs);
        if (this.probe.recordAcknowledgement(message.lastSequenceNumber, nowMs))
          this.handleCongestion(nowMs);
        break;
    }
  }

  /** Applies the current link estimate. A switch then happens at the pending layer's keyframe. */
  adaptToLink(nowMs: number): void {
    this.findPendingSource(nowMs)?.requestKeyframe(nowMs);
    const largeVideo = this.selectVideo('large');
    const uplinkDelayMs = largeVideo?.repairDelay.getDelayMs(nowMs) ?? 0;
    const downlinkDelayMs = this.link.repairDelay.getDelayMs(nowMs);
    this.playoutDelay.stepTowards(Math.max(uplinkDelayMs, downlinkDelayMs), nowMs);

    const largeBitsPerSecond = largeVideo?.bitsPerSecond ?? 0;
    const missingBitsPerSecond =
      largeBitsPerSecond * PROBE_HEADROOM - (this.stream.source?.bitsPerSecond ?? 0);
    this.probeBitsPerSecond = missingBitsPerSecond * this.layerSelector.getProbeFraction(nowMs);
    if (this.probeBitsPerSecond <= 0) this.probe.reset();
  }

  sendSenderReport(nowMs: number): void {
    const compactNtp = this.stream.sendSenderReport(nowMs);
    if (compactNtp !== undefined) this.link.recordSenderReport(compactNtp, nowMs);
  }

  private findPendingSource(nowMs: number): InboundStream | undefined {
    const source = this.selectVideo(this.layerSelector.getLayer(nowMs));
    return source === this.stream.source ? undefined : source;
  }

  private handleCongestion(nowMs: number): void {
    this.layerSelector.recordCongestion(nowMs);
    this.adaptToLink(nowMs);
  }

  private handleNack(sequenceNumbers: number[], nowMs: number): void {
    let lostCount = 0;
    for (const sequenceNumber of sequenceNumbers) {
      const packet = this.stream.findSentPacket(sequenceNumber);
      if (!packet) continue;
      const isRepeated = packet.index <= this.highestNackedIndex;
      this.highestNackedIndex = Math.max(this.highestNackedIndex, packet.index);
      // A late packet was lost on the host's uplink, which says nothing about this link.
      if (!isRepeated && !packet.isLate) lostCount += 1;
      this.retransmitPacket(packet);
      // A third round trip would exceed the playout delay, so the second attempt is sent twice.
      if (isRepeated) this.retransmitPacket(packet);
    }
    this.link.recordLoss(lostCount, nowMs);
  }

  private retransmitPacket(packet: MediaPacket): void {
    if (!this.codec || !this.retransmissionLimiter.takeToken()) return;
    const { payloadType, rtxPayloadType } = this.codec;
    const { extension } = this.playoutDelay;
    if (rtxPayloadType === undefined) this.stream.forwardPacket(packet, payloadType, extension);
    else this.stream.sendRtxPacket(packet, rtxPayloadType, extension);
  }

  /** Pads the stream with copies of `packet`, which the viewer acknowledges and discards. */
  private sendProbePackets(packet: MediaPacket, { rtxPayloadType }: OfferedCodec): void {
    const { payloadLength } = packet.template;
    if (rtxPayloadType === undefined || payloadLength < MIN_PROBE_PAYLOAD_BYTES) return;
    const extensionId = this.offered.extensionIdsByUri.get(TRANSPORT_CC_URI);
    for (const sequenceNumber of this.probe.reservePackets(
      payloadLength,
      this.probeBitsPerSecond,
      performance.now(),
    )) {
      this.stream.sendRtxPacket(
        packet,
        rtxPayloadType,
        encodeExtension(extensionId, 2, sequenceNumber),
      );
      this.link.recordSentPacket();
    }
  }
}
