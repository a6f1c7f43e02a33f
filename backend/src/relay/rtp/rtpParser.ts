import { ExtensionProfiles } from 'werift-rtp';

const FIXED_HEADER_SIZE = 12;
const WORD_SIZE = 4;
const PADDING_BIT = 0x20;
const EXTENSION_BIT = 0x10;
const CSRC_COUNT_MASK = 0x0f;
export const MARKER_BIT = 0x80;

export interface ParsedRtpPacket {
  marker: boolean;
  sequenceNumber: number;
  timestamp: number;
  ssrc: number;
  /** The elements of a one-byte-header extension block, the only kind that the relay negotiates. */
  extensionBlock: Buffer | undefined;
  payload: Buffer;
}

/**
 * Throws a RangeError if `packet` is truncated. werift's parser costs more than forwarding the
 * packet to several viewers.
 */
export function parseRtp(packet: Buffer): ParsedRtpPacket {
  const flags = packet.readUInt8(0);
  let payloadOffset = FIXED_HEADER_SIZE + (flags & CSRC_COUNT_MASK) * WORD_SIZE;
  let extensionBlock: Buffer | undefined;
  if (flags & EXTENSION_BIT) {
    const profile = packet.readUInt16BE(payloadOffset);
    const blockOffset = payloadOffset + WORD_SIZE;
    payloadOffset = blockOffset + packet.readUInt16BE(payloadOffset + 2) * WORD_SIZE;
    if (profile === ExtensionProfiles.OneByte)
      extensionBlock = packet.subarray(blockOffset, payloadOffset);
  }
  const payloadEnd =
    packet.length - (flags & PADDING_BIT ? packet.readUInt8(packet.length - 1) : 0);
  if (payloadEnd < payloadOffset) {
    throw new RangeError(`payloadEnd ${payloadEnd} precedes payloadOffset ${payloadOffset}.`);
  }
  return {
    marker: (packet.readUInt8(1) & MARKER_BIT) !== 0,
    sequenceNumber: packet.readUInt16BE(2),
    timestamp: packet.readUInt32BE(4),
    ssrc: packet.readUInt32BE(8),
    extensionBlock,
    payload: packet.subarray(payloadOffset, payloadEnd),
  };
}

/** Returns the first two bytes of the element `extensionId`, as a big-endian integer. */
export function readUInt16Extension(
  extensionBlock: Buffer,
  extensionId: number,
): number | undefined {
  for (let offset = 0; offset < extensionBlock.length; offset++) {
    const elementHeader = extensionBlock.readUInt8(offset);
    if (elementHeader >> 4 === extensionId) return extensionBlock.readUInt16BE(offset + 1);
    // A zero byte is padding. Otherwise the low four bits are the element's length minus one.
    if (elementHeader !== 0) offset += (elementHeader & 0x0f) + 1;
  }
  return undefined;
}
