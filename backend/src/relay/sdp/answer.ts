import { type MediaDescription, write } from 'sdp-transform';
import { RTP_EXTENSION_URI } from 'werift-rtp';
import type { Offer, OfferedCodec, OfferedSection, TransportParameters } from './offer';

export const TRANSPORT_CC_URI = RTP_EXTENSION_URI.transportWideCC;
export const PLAYOUT_DELAY_URI = 'http://www.webrtc.org/experiments/rtp-hdrext/playout-delay';

const HOST_CANDIDATE_PRIORITY = 2_130_706_431;
// A receiver synchronizes the tracks that share a stream id.
const STREAM_ID = 'room';
const RTP_MAPS = {
  opus: { codec: 'opus', rate: 48_000, encoding: 2 },
  h264: { codec: 'H264', rate: 90_000 },
  vp8: { codec: 'VP8', rate: 90_000 },
};
// libwebrtc does not offer NACK for audio, but uses it when the answer lists it.
const AUDIO_FEEDBACK = [{ type: 'transport-cc' }, { type: 'nack' }];
const VIDEO_FEEDBACK = [...AUDIO_FEEDBACK, { type: 'nack', subtype: 'pli' }];

export interface AcceptedSection {
  offered: OfferedSection;
  codecs: OfferedCodec[];
  extensionUris: string[];
  /** The media SSRC and optional RTX SSRC that the relay sends. Empty when it receives. */
  sendSsrcs: number[];
}

export interface LocalTransport {
  parameters: TransportParameters;
  addresses: string[];
  port: number;
}

export function getClockRate(codec: OfferedCodec): number {
  return RTP_MAPS[codec.name].rate;
}

export function writeDescription(media: MediaDescription[]): string {
  const bundledMids = media.filter(section => section.port !== 0).map(section => section.mid);
  return write({
    version: 0,
    origin: {
      username: '-',
      sessionId: 1,
      sessionVersion: 1,
      netType: 'IN',
      ipVer: 4,
      address: '0.0.0.0',
    },
    name: '-',
    timing: { start: 0, stop: 0 },
    groups: [{ type: 'BUNDLE', mids: bundledMids.join(' ') }],
    media: media.map(section => ({ ...section, connection: { version: 4, ip: '0.0.0.0' } })),
  });
}

function describeCodecs({ offered, codecs }: AcceptedSection): Partial<MediaDescription> {
  const rtp: MediaDescription['rtp'] = [];
  const fmtp: MediaDescription['fmtp'] = [];
  for (const { name, payloadType, rtxPayloadType, parameters } of codecs) {
    rtp.push({ payload: payloadType, ...RTP_MAPS[name] });
    if (parameters) fmtp.push({ payload: payloadType, config: parameters });
    if (rtxPayloadType !== undefined) {
      rtp.push({ payload: rtxPayloadType, codec: 'rtx', rate: RTP_MAPS[name].rate });
      fmtp.push({ payload: rtxPayloadType, config: `apt=${payloadType}` });
    }
  }
  const feedbackTypes = offered.kind === 'video' ? VIDEO_FEEDBACK : AUDIO_FEEDBACK;
  return {
    rtp,
    fmtp,
    payloads: rtp.map(({ payload }) => payload).join(' '),
    rtcpFb: codecs.flatMap(({ payloadType }) =>
      feedbackTypes.map(feedback => ({ payload: payloadType, ...feedback })),
    ),
  };
}

function describeStream({ sendSsrcs }: AcceptedSection): Partial<MediaDescription> {
  if (sendSsrcs.length === 0) return { direction: 'recvonly' };
  return {
    direction: 'sendonly',
    msid: [{ id: STREAM_ID, appdata: `track-${sendSsrcs[0]}` }],
    ssrcs: sendSsrcs.map(id => ({ id, attribute: 'cname', value: STREAM_ID })),
    ssrcGroups: sendSsrcs.length > 1 ? [{ semantics: 'FID', ssrcs: sendSsrcs.join(' ') }] : [],
  };
}

function describeTransport({
  parameters,
  addresses,
  port,
}: LocalTransport): Partial<MediaDescription> {
  return {
    ...parameters,
    port,
    rtcpMux: 'rtcp-mux',
    candidates: addresses.map((ip, index) => ({
      foundation: String(index + 1),
      component: 1,
      transport: 'udp',
      priority: HOST_CANDIDATE_PRIORITY - index * 256,
      ip,
      port,
      type: 'host',
    })),
    endOfCandidates: 'end-of-candidates',
  };
}

/** Sections of `offer` that are missing from `acceptedSections` are rejected with port 0. */
export function writeAnswer(
  offer: Offer,
  acceptedSections: AcceptedSection[],
  transport: LocalTransport,
): string {
  return writeDescription(
    offer.sections.map(offered => {
      const { kind, mid, protocol, formats } = offered;
      const rejected = { type: kind, mid, protocol, payloads: formats, port: 0, rtp: [], fmtp: [] };
      const accepted = acceptedSections.find(section => section.offered === offered);
      if (!accepted) return rejected;
      return {
        ...rejected,
        ...describeTransport(transport),
        ...describeCodecs(accepted),
        ...describeStream(accepted),
        ext: [...offered.extensionIdsByUri]
          .filter(([uri]) => accepted.extensionUris.includes(uri))
          .map(([uri, value]) => ({ uri, value })),
      };
    }),
  );
}
