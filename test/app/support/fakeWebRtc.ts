import { DeviceEventEmitter } from 'react-native';

const RTP_PARAMETERS = { codecs: [], headerExtensions: [], rtcp: {}, encodings: [] };
const CODECS = { audio: 'opus/48000/2', video: 'VP8/90000' };
const PAYLOAD_TYPES = { audio: 111, video: 96 };

const connections = new Map();
let nextId = 0;

/** An offer that the relay answers. No media follows it. */
function buildOffer(sections) {
  const mediaLines = sections.flatMap(({ kind, direction }, index) => [
    `m=${kind} 9 UDP/TLS/RTP/SAVPF ${PAYLOAD_TYPES[kind]}`,
    `a=mid:${index}`,
    `a=${direction}`,
    `a=rtpmap:${PAYLOAD_TYPES[kind]} ${CODECS[kind]}`,
    `a=ssrc:${index + 1} cname:phone`,
  ]);
  return [
    'v=0',
    'a=ice-ufrag:phone',
    `a=ice-pwd:${'p'.repeat(22)}`,
    `a=fingerprint:sha-256 ${Array(32).fill('AB').join(':')}`,
    'a=setup:actpass',
    ...mediaLines,
  ].join('\r\n');
}

function createTrackInfo(kind, remote) {
  const id = `${kind}-${nextId++}`;
  return { id, kind, remote, enabled: true, readyState: 'live', settings: {} };
}

export const fakeWebRtc = {
  requestPermission: async () => true,
  getUserMedia(constraints, onSuccess) {
    const kinds = ['audio', 'video'].filter(kind => constraints[kind]);
    onSuccess(
      `stream-${nextId++}`,
      kinds.map(kind => createTrackInfo(kind, false)),
    );
  },
  peerConnectionInit(_configuration, connectionId) {
    connections.set(connectionId, { sections: [], sampleCount: 0 });
    return true;
  },
  peerConnectionAddTransceiver(connectionId, { type, trackId, init }) {
    const kind = type ?? trackId.split('-')[0];
    connections.get(connectionId).sections.push({ kind, direction: init.direction });
    return {
      transceiverOrder: nextId++,
      transceiver: {
        sender: { id: `sender-${nextId}`, rtpParameters: RTP_PARAMETERS },
        receiver: {
          id: `receiver-${nextId}`,
          rtpParameters: RTP_PARAMETERS,
          track: createTrackInfo(kind, true),
        },
      },
    };
  },
  peerConnectionCreateOffer: async connectionId => ({
    sdpInfo: { type: 'offer', sdp: buildOffer(connections.get(connectionId).sections) },
    transceiversInfo: [],
  }),
  peerConnectionSetLocalDescription: async (_connectionId, sdpInfo) => ({
    sdpInfo,
    transceiversInfo: [],
  }),
  peerConnectionSetRemoteDescription: jest.fn(async (connectionId, sdpInfo) => {
    DeviceEventEmitter.emit('peerConnectionStateChanged', {
      pcId: connectionId,
      connectionState: 'connected',
    });
    return { sdpInfo, transceiversInfo: [] };
  }),
  async peerConnectionGetStats(connectionId) {
    const bytesReceived = ++connections.get(connectionId).sampleCount;
    return JSON.stringify([['T01', { type: 'transport', bytesReceived }]]);
  },
  peerConnectionClose: jest.fn(),
  senderSetParameters: async (_connectionId, _senderId, parameters) => parameters,
  senderGetCapabilities: () => ({ codecs: [{ mimeType: 'video/H264', payloadType: 96 }] }),
  mediaStreamCreate: jest.fn(),
  mediaStreamAddTrack: jest.fn(),
  mediaStreamRemoveTrack: jest.fn(),
  mediaStreamRelease: jest.fn(),
  mediaStreamTrackRelease: jest.fn(),
  mediaStreamTrackSetEnabled: jest.fn(),
  mediaStreamTrackApplyConstraints: jest.fn(async (_trackId, constraints) => constraints),
};
