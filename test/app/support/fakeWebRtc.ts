const RTP_PARAMETERS = { codecs: [], headerExtensions: [], rtcp: {}, encodings: [] };

let nextId = 0;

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
  peerConnectionInit: () => true,
  peerConnectionAddTransceiver: (_connectionId, { type }) => ({
    transceiverOrder: nextId++,
    transceiver: {
      sender: { id: `sender-${nextId}`, rtpParameters: RTP_PARAMETERS },
      receiver: {
        id: `receiver-${nextId}`,
        rtpParameters: RTP_PARAMETERS,
        track: createTrackInfo(type, true),
      },
    },
  }),
  senderGetCapabilities: () => ({ codecs: [{ mimeType: 'video/H264', payloadType: 96 }] }),
  mediaStreamCreate: jest.fn(),
  mediaStreamAddTrack: jest.fn(),
  mediaStreamRemoveTrack: jest.fn(),
  mediaStreamRelease: jest.fn(),
  mediaStreamTrackRelease: jest.fn(),
  mediaStreamTrackSetEnabled: jest.fn(),
  mediaStreamTrackApplyConstraints: jest.fn(async (_trackId, constraints) => constraints),
};
