import { ExtensionProfiles } from 'werift-rtp';
import { MARKER_BIT } from './rtpParser';
import { toSequenceNumber } from './sequenceNumbers';

const VERSION_AND_EXTENSION_BITS = 0x90;
const HEADER_SIZE = 20;

/** An extension block of zeros is padding. */
export const NO_EXTENSION = 0;

export interface RtpHeaderFields {
  payloadType: number;
  index: number;
  timestamp: number;
  ssrc: number;
  /** The four bytes of the one-byte-header extension block, as a big-endian integer. */
  extension: number;
}

/**
 * A packet that is serialized once and whose header is overwritten for each viewer, so that
 * fan-out neither copies nor allocates.
 */
export class RtpTemplate {
  private readonly buffer: Buffer;

  constructor(
    payload: Buffer,
    readonly marker: boolean,
  ) {
    this.buffer = Buffer.allocUnsafe(HEADER_SIZE + payload.length);
    this.buffer.writeUInt8(VERSION_AND_EXTENSION_BITS, 0);
    this.buffer.writeUInt16BE(ExtensionProfiles.OneByte, 12);
    this.buffer.writeUInt16BE(1, 14);
    payload.copy(this.buffer, HEADER_SIZE);
  }

  get payloadLength(): number {
    return this.buffer.length - HEADER_SIZE;
  }

  /** The result is valid until the next call. */
  serialize({ payloadType, index, timestamp, ssrc, extension }: RtpHeaderFields): Buffer {
    this.buffer.writeUInt8(this.marker ? payloadType | MARKER_BIT : payloadType, 1);
    this.buffer.writeUInt16BE(toSequenceNumber(index), 2);
    this.buffer.writeUInt32BE(timestamp >>> 0, 4);
    this.buffer.writeUInt32BE(ssrc, 8);
    this.buffer.writeUInt32BE(extension, 16);
    return this.buffer;
  }

  /** The RFC 4588 retransmission of this packet, which the viewer knows as `originalIndex`. */
  createRtxTemplate(originalIndex: number): RtpTemplate {
    const payload = Buffer.allocUnsafe(2 + this.payloadLength);
    payload.writeUInt16BE(toSequenceNumber(originalIndex));
    this.buffer.copy(payload, 2, HEADER_SIZE);
    return new RtpTemplate(payload, this.marker);
  }
}

/** Encodes one extension element of up to three bytes, or none if `id` was not negotiated. */
export function encodeExtension(id: number | undefined, byteLength: number, value: number): number {
  if (id === undefined) return NO_EXTENSION;
  const elementHeader = (id << 4) | (byteLength - 1);
  return elementHeader * 2 ** 24 + (value << (8 * (3 - byteLength)));
}
