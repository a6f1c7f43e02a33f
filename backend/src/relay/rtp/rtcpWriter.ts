import {
  GenericNack,
  PictureLossIndication,
  RtcpPayloadSpecificFeedback,
  type RtcpReceiverInfo,
  RtcpRrPacket,
} from 'werift-rtp';

/** The sender SSRC of the relay's feedback packets. */
export const FEEDBACK_SSRC = 1;

export function writeReceiverReport(reports: RtcpReceiverInfo[]): Buffer {
  return new RtcpRrPacket({ ssrc: FEEDBACK_SSRC, reports }).serialize();
}

export function writeKeyframeRequest(mediaSsrc: number): Buffer {
  const feedback = new PictureLossIndication({ senderSsrc: FEEDBACK_SSRC, mediaSsrc });
  return new RtcpPayloadSpecificFeedback({ feedback }).serialize();
}

export function writeNack(mediaSourceSsrc: number, sequenceNumbers: number[]): Buffer {
  return new GenericNack({
    senderSsrc: FEEDBACK_SSRC,
    mediaSourceSsrc,
    lost: sequenceNumbers,
  }).serialize();
}
