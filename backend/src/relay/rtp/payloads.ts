import { NalUnitType, Vp8RtpPayload } from 'werift-rtp';
import type { CodecName } from '../sdp/offer';

const NAL_TYPE_MASK = 0x1f;
const NAL_TYPE_SPS = 7;
const VP8_EXTENSION_BIT = 0x80;

export interface ForwardedPayload {
  payload: Buffer;
  /** A decoder can start at this packet. */
  isEntryPoint: boolean;
}

// An H.264 keyframe begins with its sequence parameter set, alone or in an aggregation packet.
function hasSequenceParameterSet(payload: Buffer): boolean {
  const nalType = payload.readUInt8(0) & NAL_TYPE_MASK;
  if (nalType !== NalUnitType.stap_a) return nalType === NAL_TYPE_SPS;
  for (let offset = 1; offset + 2 < payload.length; offset += 2 + payload.readUInt16BE(offset)) {
    if ((payload.readUInt8(offset + 2) & NAL_TYPE_MASK) === NAL_TYPE_SPS) return true;
  }
  return false;
}

// Picture ids would jump when a viewer changes source. Without them it orders by sequence number.
function removeVp8PictureId(payload: Buffer): ForwardedPayload {
  const vp8 = Vp8RtpPayload.deSerialize(payload);
  const descriptor = Buffer.of(payload.readUInt8(0) & ~VP8_EXTENSION_BIT);
  return { payload: Buffer.concat([descriptor, vp8.payload]), isEntryPoint: vp8.isKeyframe };
}

/** Throws if `payload` is truncated. */
export function preparePayload(codec: CodecName, payload: Buffer): ForwardedPayload {
  if (payload.length === 0) return { payload, isEntryPoint: false };
  switch (codec) {
    case 'opus':
      return { payload, isEntryPoint: true };
    case 'h264':
      return { payload, isEntryPoint: hasSequenceParameterSet(payload) };
    case 'vp8':
      return removeVp8PictureId(payload);
  }
}
