import { type MediaDescription, parse, parseParams, type SessionDescription } from 'sdp-transform';
import { z } from 'zod';

const MAX_SECTION_COUNT = 16;
// Bounds the backtracking of the parser's regular expressions.
const MAX_LINE_LENGTH = 512;

export class InvalidOfferError extends Error {}

export type CodecName = 'opus' | 'h264' | 'vp8';

export interface OfferedCodec {
  name: CodecName;
  payloadType: number;
  rtxPayloadType: number | undefined;
  parameters: string | undefined;
}

export interface OfferedSection {
  mid: string;
  kind: string;
  protocol: string;
  formats: string;
  canSend: boolean;
  canReceive: boolean;
  /** The codecs that the relay supports, most preferred first. */
  codecs: OfferedCodec[];
  extensionIdsByUri: Map<string, number>;
  ssrc: number | undefined;
  rtxSsrc: number | undefined;
}

const transportParametersSchema = z.object({
  iceUfrag: z.coerce.string().regex(/^[\w+/=-]{4,256}$/),
  icePwd: z.coerce.string().regex(/^[\w+/=-]{22,256}$/),
  fingerprint: z.object({
    type: z.string().regex(/^sha-\d+$/i),
    hash: z.string().regex(/^[\da-f]{2}(:[\da-f]{2}){19,63}$/i),
  }),
  setup: z.enum(['actpass', 'active', 'passive']),
});
export type TransportParameters = z.output<typeof transportParametersSchema>;

export interface Offer {
  transport: TransportParameters;
  sections: OfferedSection[];
}

export function readTransportParameters(description: SessionDescription): TransportParameters {
  const result = transportParametersSchema.safeParse({
    iceUfrag: '',
    ...description,
    ...description.media[0],
  });
  if (result.success) return result.data;
  const attributeNames = result.error.issues.map(issue => issue.path.join('.'));
  throw new InvalidOfferError(`The offer has no valid ${attributeNames.join(', ')}.`);
}

function isIntegerInRange(value: number, min: number, max: number): boolean {
  return Number.isInteger(value) && value >= min && value <= max;
}

// Payload types 64 to 95 are indistinguishable from RTCP on a multiplexed port (RFC 5761).
function isPayloadType(value: number): boolean {
  return isIntegerInRange(value, 0, 63) || isIntegerInRange(value, 96, 127);
}

// Every WebRTC decoder handles Constrained Baseline, so any viewer can play any host's H.264.
function isConstrainedBaseline(parameters: string | undefined): boolean {
  const values = parseParams(parameters ?? '');
  return (
    values['packetization-mode'] === 1 && /^42[4-7c-f]/i.test(String(values['profile-level-id']))
  );
}

function readCodecs(media: MediaDescription): OfferedCodec[] {
  const parametersByPayloadType = new Map(
    media.fmtp.map(({ payload, config }) => [payload, String(config)]),
  );
  const formats = media.rtp
    .filter(({ payload }) => isPayloadType(payload))
    .map(({ payload, codec }) => ({
      name: String(codec).toLowerCase(),
      payloadType: payload,
      parameters: parametersByPayloadType.get(payload),
    }));
  const supportedNames: CodecName[] = media.type === 'video' ? ['h264', 'vp8'] : ['opus'];

  return supportedNames.flatMap(name => {
    const codec = formats.find(
      format =>
        format.name === name && (name !== 'h264' || isConstrainedBaseline(format.parameters)),
    );
    if (!codec) return [];
    const rtx = formats.find(
      format =>
        format.name === 'rtx' && parseParams(format.parameters ?? '').apt === codec.payloadType,
    );
    return { ...codec, name, rtxPayloadType: rtx?.payloadType };
  });
}

function readSection(media: MediaDescription): OfferedSection {
  const mid = String(media.mid ?? '');
  if (!/^[\w-]{1,32}$/.test(mid)) throw new InvalidOfferError('A media section has no valid mid.');
  const direction = media.direction ?? 'sendrecv';
  const rtxGroup = media.ssrcGroups?.find(group => group.semantics === 'FID');
  const [ssrc, rtxSsrc] = String(rtxGroup?.ssrcs ?? media.ssrcs?.[0]?.id)
    .split(' ')
    .map(Number)
    .filter(value => isIntegerInRange(value, 0, 2 ** 32 - 1));

  return {
    mid,
    kind: media.type,
    protocol: media.protocol,
    formats: String(media.payloads ?? 0),
    canSend: direction.includes('send'),
    canReceive: direction.includes('recv'),
    codecs: readCodecs(media),
    extensionIdsByUri: new Map(
      // The relay writes one-byte extension headers, whose ids end at 14.
      media.ext
        ?.filter(({ value }) => isIntegerInRange(value, 1, 14))
        .map(({ uri, value }) => [uri, value]),
    ),
    ssrc,
    rtxSsrc,
  };
}

/** Candidates are ignored: the relay only replies to addresses that pass its ICE check. */
export function parseOffer(sdp: string): Offer {
  const description = parse(
    sdp
      .split(/[\r\n]+/)
      .filter(line => line.length <= MAX_LINE_LENGTH)
      .join('\n'),
  );
  if (!isIntegerInRange(description.media.length, 1, MAX_SECTION_COUNT)) {
    throw new InvalidOfferError(`The offer must have 1 to ${MAX_SECTION_COUNT} media sections.`);
  }
  return {
    transport: readTransportParameters(description),
    sections: description.media.map(readSection),
  };
}
