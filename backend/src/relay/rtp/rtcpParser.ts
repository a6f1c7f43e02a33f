import {
  GenericNack,
  PictureLossIndication,
  RTCP_HEADER_SIZE,
  RtcpHeader,
  RtcpPayloadSpecificFeedback,
  type RtcpReceiverInfo,
  RtcpRrPacket,
  type RtcpSenderInfo,
  RtcpSrPacket,
  RtcpTransportLayerFeedback,
  TransportWideCC,
} from 'werift-rtp';

const FULL_INTRA_REQUEST_FORMAT = 4;
const MAX_PACKETS_PER_COMPOUND = 8;
const PACKET_STATUS_COUNT_OFFSET = 10;
// Run-length chunks let a few bytes declare 65,535 statuses, each of which the parser allocates.
const MAX_PACKET_STATUS_COUNT = 256;

export type RtcpMessage =
  | { type: 'senderReport'; ssrc: number; senderInfo: RtcpSenderInfo }
  | { type: 'receiverReport'; reports: RtcpReceiverInfo[] }
  | { type: 'keyframeRequest' }
  | { type: 'nack'; ssrc: number; sequenceNumbers: number[] }
  | { type: 'transportFeedback'; lastSequenceNumber: number; lostCount: number };

function parseTransportLayerFeedback(header: RtcpHeader, body: Buffer): RtcpMessage | undefined {
  if (header.count === GenericNack.count) {
    const { mediaSourceSsrc, lost } = GenericNack.deSerialize(body, header);
    return { type: 'nack', ssrc: mediaSourceSsrc, sequenceNumbers: lost };
  }
  if (header.count !== TransportWideCC.count) return undefined;
  if (body.readUInt16BE(PACKET_STATUS_COUNT_OFFSET) > MAX_PACKET_STATUS_COUNT) return undefined;
  const feedback = TransportWideCC.deSerialize(body, header);
  return {
    type: 'transportFeedback',
    lastSequenceNumber: feedback.baseSequenceNumber + feedback.packetStatusCount - 1,
    lostCount: Math.max(0, feedback.packetStatusCount - feedback.recvDeltas.length),
  };
}

function parseMessage(header: RtcpHeader, body: Buffer): RtcpMessage | undefined {
  switch (header.type) {
    case RtcpSrPacket.type: {
      const { ssrc, senderInfo } = RtcpSrPacket.deSerialize(body, header.count);
      return { type: 'senderReport', ssrc, senderInfo };
    }
    case RtcpRrPacket.type:
      return {
        type: 'receiverReport',
        reports: RtcpRrPacket.deSerialize(body, header.count).reports,
      };
    case RtcpTransportLayerFeedback.type:
      return parseTransportLayerFeedback(header, body);
    case RtcpPayloadSpecificFeedback.type:
      return [PictureLossIndication.count, FULL_INTRA_REQUEST_FORMAT].includes(header.count)
        ? { type: 'keyframeRequest' }
        : undefined;
    default:
      return undefined;
  }
}

/**
 * Returns the messages that precede the first malformed packet of `compound`. It is split here
 * because werift's `RtcpPacketConverter` reads a NACK on into the packets that follow it.
 */
export function parseRtcp(compound: Buffer): RtcpMessage[] {
  const messages: RtcpMessage[] = [];
  let remainder = compound;
  try {
    for (let count = 0; remainder.length > 0 && count < MAX_PACKETS_PER_COMPOUND; count++) {
      const header = RtcpHeader.deSerialize(remainder);
      const packetLength = RTCP_HEADER_SIZE + header.length * 4;
      const message = parseMessage(header, remainder.subarray(RTCP_HEADER_SIZE, packetLength));
      if (message) messages.push(message);
      remainder = remainder.subarray(packetLength);
    }
  } catch {
    // werift throws on a truncated packet.
  }
  return messages;
}
