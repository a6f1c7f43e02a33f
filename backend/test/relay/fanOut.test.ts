import { jest } from '@jest/globals';
import { FanOut } from '../../src/relay/egress/fanOut';

const LARGE_ROOM_VIEWER_COUNT = 40;

const audio = { lastPacketAtMs: 0 };
const largeVideo = { lastPacketAtMs: 0 };

function createPacket(source, { marker = false, receivedAtMs = 0 } = {}) {
  return { source, receivedAtMs, template: { marker } };
}

/** `receivedPackets` are those of the first viewer. */
function createRoom(viewerCount: number, video) {
  const viewers = Array.from({ length: viewerCount }, () => {
    const receivedPackets = [];
    return { receivedPackets, forwardPacket: packet => receivedPackets.push(packet) };
  });
  return { fanOut: new FanOut(new Set(viewers), () => video), ...viewers[0] };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the end of a large frame sends the waiting packets in arrival order', () => {
  const { fanOut, receivedPackets } = createRoom(LARGE_ROOM_VIEWER_COUNT, largeVideo);
  const packets = [createPacket(audio), createPacket(largeVideo, { marker: true })];

  for (const packet of packets) fanOut.enqueuePacket(packet, 'host');

  expect(receivedPackets).toEqual(packets);
});

test.each([
  ['a large video room', 40, LARGE_ROOM_VIEWER_COUNT, largeVideo],
  ['a small video room', 2, 2, largeVideo],
  ['a large room whose video has stalled', 10, LARGE_ROOM_VIEWER_COUNT, { lastPacketAtMs: -500 }],
  ['a large audio room', 10, LARGE_ROOM_VIEWER_COUNT, undefined],
])('sound in %s waits for at most %i ms', (_name, expectedDelayMs, viewerCount, video) => {
  const { fanOut, receivedPackets } = createRoom(viewerCount, video);
  const startedAtMs = jest.now();

  fanOut.enqueuePacket(createPacket(audio), 'host');
  jest.advanceTimersToNextTimer();

  expect(receivedPackets).toHaveLength(1);
  expect(jest.now() - startedAtMs).toBe(expectedDelayMs);
});
