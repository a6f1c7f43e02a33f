import { SEAT_COUNT, type StreamGrant } from '@afterglow/contract/streaming';
import { GenericNack, isRtcp, RtcpPacketConverter, RtcpSrPacket, RtpPacket } from 'werift-rtp';
import { waitUntil } from '../../../../test/support/waitUntil';
import { writeKeyframeRequest, writeReceiverReport } from '../../../src/relay/rtp/rtcpWriter';
import { decodePayload } from './testPayloads';
import { TestPeer } from './testPeer';
import type { TestPublisher } from './testPublisher';

/** They differ from the publisher's, as they do between real devices. */
export const VIEWER_PAYLOAD_TYPES = { opus: 109, h264: 126, vp8: 120 };
const RTX_PAYLOAD_TYPES = [VIEWER_PAYLOAD_TYPES.h264 + 1, VIEWER_PAYLOAD_TYPES.vp8 + 1];
const REPORT_INTERVAL_MS = 1000;

/** Records each packet as its RTP header fields and the label that a TestPublisher gave it. */
export class TestViewer extends TestPeer {
  readonly videoPackets = [];
  readonly rtxPackets = [];
  readonly audioPacketsBySeat = [];
  readonly senderReports: RtcpSrPacket[] = [];
  receivedByteCount = 0;

  static async connect(grant: StreamGrant, options = {}): Promise<TestViewer> {
    const viewer = await new TestViewer(options).connect(grant);
    viewer.startTimer(() => viewer.sendPacket(writeReceiverReport([])), REPORT_INTERVAL_MS);
    return viewer;
  }

  /** `recording` is `packets`, `bytes` for media without labels, or `none` for pure load. */
  constructor({ mode = 'video', codecs = ['h264', 'vp8'], recording = 'packets' } = {}) {
    super();
    const addReceiver = (payloadTypes, packets) => {
      const track = this.addTrack('RecvOnly', payloadTypes);
      if (recording === 'packets') track.onMessage(buffer => this.recordPacket(buffer, packets));
      if (recording === 'bytes')
        track.onMessage(buffer => (this.receivedByteCount += buffer.length));
    };
    for (let seat = 0; seat < (mode === 'audio' ? SEAT_COUNT : 1); seat++) {
      this.audioPacketsBySeat.push([]);
      addReceiver({ opus: VIEWER_PAYLOAD_TYPES.opus }, this.audioPacketsBySeat[seat]);
    }
    if (mode === 'video') {
      addReceiver(
        Object.fromEntries(codecs.map(codec => [codec, VIEWER_PAYLOAD_TYPES[codec]])),
        this.videoPackets,
      );
    }
  }

  /** Resolves with the first video packet of `publisher`. */
  waitForVideo(publisher: TestPublisher, streamName = 'large') {
    return waitUntil(() =>
      this.videoPackets.find(
        packet => packet.publisherName === publisher.name && packet.streamName === streamName,
      ),
    );
  }

  /** Resolves with the last of `packetCount` packets that arrive on `seat` after the call. */
  waitForAudio(seat: number, packetCount = 1) {
    const packets = this.audioPacketsBySeat[seat];
    const index = packets.length + packetCount - 1;
    return waitUntil(() => packets[index]);
  }

  requestKeyframe(): void {
    this.sendPacket(writeKeyframeRequest(this.videoPackets[0].ssrc));
  }

  reportLoss(packets): void {
    const lost = packets.map(packet => packet.sequenceNumber);
    this.sendPacket(
      new GenericNack({ senderSsrc: 1, mediaSourceSsrc: packets[0].ssrc, lost }).serialize(),
    );
  }

  private recordPacket(buffer: Buffer, packets): void {
    if (isRtcp(buffer)) {
      this.senderReports.push(
        ...RtcpPacketConverter.deSerialize(buffer).filter(packet => packet instanceof RtcpSrPacket),
      );
      return;
    }
    const { header, payload } = RtpPacket.deSerialize(buffer);
    const packet = { ...header, ...decodePayload(payload), payload };
    (RTX_PAYLOAD_TYPES.includes(header.payloadType) ? this.rtxPackets : packets).push(packet);
  }
}
