import { jest } from '@jest/globals';
import axios, { AxiosError } from 'axios';
import { playStream, publishStream } from '#shared/streaming';

const SESSION_URL = 'http://localhost/streams/room/sessions/1';
const CREATED_RESPONSE = { data: 'answer', headers: { location: SESSION_URL } };

/** Each `getStats` call advances the counters of whatever is set to be flowing. */
class FakePeerConnection {
  connectionState = 'new';
  transceivers = [];
  isRelaySending = true;
  isHostSending = true;
  speakingSeat = undefined;
  private bytesReceived = 0;

  addTransceiver(source) {
    const mid = String(this.transceivers.length);
    const sender = {
      track: source,
      getParameters: () => ({}),
      setParameters: async () => undefined,
      replaceTrack: async track => Object.assign(sender, { track }),
    };
    const stats = {
      type: 'inbound-rtp',
      mid,
      packetsReceived: 0,
      totalAudioEnergy: 0,
      totalSamplesDuration: 0,
    };
    this.transceivers.push({ mid, sender, stats, receiver: { track: { kind: source } } });
    return this.transceivers.at(-1);
  }

  createOffer = async () => ({ type: 'offer', sdp: 'offer' });
  setLocalDescription = async () => undefined;
  setRemoteDescription = async () => (this.connectionState = 'connected');
  close = () => (this.connectionState = 'closed');

  async getStats() {
    this.bytesReceived += Number(this.isRelaySending);
    const inboundStats = this.transceivers.map(({ stats }, seat) => {
      stats.packetsReceived += Number(this.isRelaySending && this.isHostSending);
      stats.totalSamplesDuration += 0.25;
      stats.totalAudioEnergy += seat === this.speakingSeat ? 0.01 : 0;
      return stats;
    });
    return [{ type: 'transport', bytesReceived: this.bytesReceived }, ...inboundStats];
  }
}

let connections: FakePeerConnection[], states: string[], postRequest, deleteRequest, client;

beforeEach(() => {
  jest.useFakeTimers();
  connections = [];
  states = [];
  postRequest = jest.spyOn(axios, 'post').mockResolvedValue(CREATED_RESPONSE);
  deleteRequest = jest.spyOn(axios, 'delete').mockResolvedValue({ status: 200 });
});

afterEach(() => {
  client.close();
  jest.restoreAllMocks();
  jest.useRealTimers();
});

function createGrant(token: string) {
  return { url: 'http://localhost/streams/room/whep', token, iceServers: [] };
}

function createRefusal(code: string) {
  return Object.assign(new AxiosError(), {
    response: { data: { error: { code, message: code } } },
  });
}

async function startClient(startStream, options = {}) {
  client = startStream({
    rtc: {
      createPeerConnection() {
        connections.push(new FakePeerConnection());
        return connections.at(-1);
      },
      createStream: tracks => tracks,
    },
    mode: 'video',
    localStream: { getTracks: () => [{ kind: 'audio' }, { kind: 'video' }] },
    initialGrant: createGrant('initial'),
    requestGrant: async () => createGrant('fresh'),
    onStream: () => undefined,
    onStateChange: state => states.push(state),
    ...options,
  });
  await jest.advanceTimersByTimeAsync(1000);
}

async function stopRelayTraffic() {
  connections.at(-1).isRelaySending = false;
  await jest.advanceTimersByTimeAsync(4000);
}

describe('playStream', () => {
  test('reconnects with a fresh grant when the relay goes silent', async () => {
    await startClient(playStream);
    await stopRelayTraffic();
    expect(states).toEqual(['connected', 'reconnecting', 'connected']);
    expect(postRequest.mock.calls.map(([, , { headers }]) => headers.Authorization)).toEqual([
      'Bearer initial',
      'Bearer fresh',
    ]);
  });

  test('keeps its connection while the host is away', async () => {
    await startClient(playStream);
    connections[0].isHostSending = false;
    await jest.advanceTimersByTimeAsync(30_000);
    connections[0].isHostSending = true;
    await jest.advanceTimersByTimeAsync(1000);
    expect(states).toEqual(['connected', 'reconnecting', 'connected']);
    expect(connections).toHaveLength(1);
  });

  test('retries a grant request that failed', async () => {
    const requestGrant = jest
      .fn(async () => createGrant('fresh'))
      .mockRejectedValueOnce(new Error('Offline'));
    await startClient(playStream, { initialGrant: undefined, requestGrant });
    expect(states).toEqual(['reconnecting', 'connected']);
  });

  test('stops when no further grant is given', async () => {
    await startClient(playStream, { requestGrant: async () => null });
    await stopRelayTraffic();
    expect(states.at(-1)).toBe('closed');
    expect(jest.getTimerCount()).toBe(0);
  });

  test('enters a full room once it has capacity', async () => {
    postRequest.mockRejectedValueOnce(createRefusal('room_full'));
    await startClient(playStream);
    await jest.advanceTimersByTimeAsync(15_000);
    expect(states).toEqual(['full', 'connected']);
  });

  test('does not repeat an offer that the relay cannot accept', async () => {
    postRequest.mockRejectedValue(createRefusal('invalid_offer'));
    await startClient(playStream);
    expect(states).toEqual(['unsupported']);
    expect(postRequest).toHaveBeenCalledTimes(1);
  });

  test('deletes its session once when it is closed', async () => {
    await startClient(playStream);
    client.close();
    await jest.advanceTimersByTimeAsync(1000);
    expect(deleteRequest.mock.calls.map(([url]) => url)).toEqual([SESSION_URL]);
  });

  test('deletes a session whose answer arrives after it was closed', async () => {
    postRequest.mockReturnValue(
      new Promise(resolve => setTimeout(resolve, 2000, CREATED_RESPONSE)),
    );
    await startClient(playStream);
    client.close();
    await jest.advanceTimersByTimeAsync(2000);
    expect(deleteRequest).toHaveBeenCalledTimes(1);
    expect(states).toEqual([]);
  });

  test('reports a seat while its sound is audible', async () => {
    const onSpeakingSeatsChange = jest.fn();
    await startClient(playStream, { mode: 'audio', onSpeakingSeatsChange });
    connections[0].speakingSeat = 8;
    await jest.advanceTimersByTimeAsync(1000);
    connections[0].speakingSeat = undefined;
    await jest.advanceTimersByTimeAsync(1000);
    expect(onSpeakingSeatsChange.mock.calls).toEqual([[[8]], [[]]]);
  });
});

describe('publishStream', () => {
  test('stops when another device has replaced it', async () => {
    await startClient(publishStream);
    deleteRequest.mockResolvedValue({ status: 409 });
    await stopRelayTraffic();
    expect(states.at(-1)).toBe('replaced');
    expect(connections).toHaveLength(1);
  });

  test('sends a replaced camera track in both sizes, also after a reconnect', async () => {
    const backCamera = { kind: 'video', id: 'back' };
    await startClient(publishStream);
    await client.replaceTrack(backCamera);
    await stopRelayTraffic();
    const expectedTracks = [{ kind: 'audio' }, backCamera, backCamera];
    expect(
      connections.map(({ transceivers }) => transceivers.map(({ sender }) => sender.track)),
    ).toEqual([expectedTracks, expectedTracks]);
  });
});
