import { randomInt, randomUUID } from 'node:crypto';
import type { StreamGrant } from '@afterglow/contract/streaming';
import {
  PictureLossIndication,
  RtcpPacketConverter,
  RtcpSenderInfo,
  RtcpSrPacket,
  RtpHeader,
  RtpPacket,
  serializeTransportWideCC,
} from 'werift-rtp';
import { encodePayload, type PayloadLabel } from './testPayloads';
import { TestPeer, TRANSPORT_CC_ID } from './testPeer';

const PAYLOAD_TYPES = { opus: 111, h264: 102, vp8: 96 };
const FRAME_INTERVAL_MS = 20;
// Close to the end of the 16-bit range, so that every test crosses the wrap-around.
const FIRST_SEQUENCE_NUMBER = 65_520;

type StreamName = PayloadLabel['streamName'];

/** Sends one labelled packet a stream every 20 ms, and a keyframe only on request. */
export class TestPublisher extends TestPeer {
  readonly name = randomUUID();
  private readonly receivedFeedback = [];
  private readonly streams = new Map();
  private transportSequenceNumber = 0;

  static async connect(grant: StreamGrant, options = {}): Promise<TestPublisher> {
    const publisher = await new TestPublisher(options).connect(grant);
    publisher.startTimer(() => publisher.sendFrames(), FRAME_INTERVAL_MS);
    return publisher;
  }

  constructor({ mode = 'video', codec = 'h264' } = {}) {
    super();
    this.addStream('audio', 'opus');
    if (mode === 'video') {
      this.addStream('large', codec);
      this.addStream('small', codec);
    }
  }

  /** The received feedback packets that are instances of werift's `feedbackClass`. */
  listFeedback(feedbackClass) {
    return this.receivedFeedback.filter(feedback => feedback instanceof feedbackClass);
  }

  /** Simulates a loss on the uplink, and returns the lost sequence number. */
  skipPacket(streamName: StreamName): number {
    return this.streams.get(streamName).sequenceNumber++ & 0xffff;
  }

  /** Maps the stream's current timestamp to `ntpSeconds`, and returns that timestamp. */
  sendSenderReport(streamName: StreamName, ntpSeconds: number): number {
    const { ssrc, timestamp } = this.streams.get(streamName);
    const senderInfo = new RtcpSenderInfo({
      ntpTimestamp: BigInt(ntpSeconds) << 32n,
      rtpTimestamp: timestamp,
      packetCount: 1,
      octetCount: 1,
    });
    this.sendPacket(new RtcpSrPacket({ ssrc, senderInfo }).serialize());
    return timestamp;
  }

  sendPayload(streamName: StreamName, payload: Buffer): void {
    const stream = this.streams.get(streamName);
    const header = new RtpHeader({
      ssrc: stream.ssrc,
      payloadType: PAYLOAD_TYPES[stream.codec],
      sequenceNumber: stream.sequenceNumber++ & 0xffff,
      timestamp: stream.timestamp,
      marker: true,
      extensions: [
        {
          id: TRANSPORT_CC_ID,
          payload: serializeTransportWideCC(this.transportSequenceNumber++ & 0xffff),
        },
      ],
    });
    this.sendPacket(new RtpPacket(header, payload).serialize());
  }

  private addStream(streamName: StreamName, codec: string): void {
    const stream = {
      codec,
      ssrc: randomInt(2, 2 ** 31),
      sequenceNumber: FIRST_SEQUENCE_NUMBER,
      timestamp: randomInt(2 ** 31),
      isKeyframeDue: true,
    };
    this.streams.set(streamName, stream);
    this.addTrack('SendOnly', { [codec]: PAYLOAD_TYPES[codec] }, stream.ssrc).onMessage(
      compound => {
        for (const { feedback } of RtcpPacketConverter.deSerialize(compound)) {
          this.receivedFeedback.push(feedback);
          if (feedback instanceof PictureLossIndication) stream.isKeyframeDue = true;
        }
      },
    );
  }

  private sendFrames(): void {
    for (const [streamName, stream] of this.streams) {
      stream.timestamp += (stream.codec === 'opus' ? 48 : 90) * FRAME_INTERVAL_MS;
      const label = {
        publisherName: this.name,
        streamName,
        isKeyframe: stream.isKeyframeDue,
        sourceTimestamp: stream.timestamp,
      };
      stream.isKeyframeDue = false;
      this.sendPayload(streamName, encodePayload(stream.codec, label));
    }
  }
}
