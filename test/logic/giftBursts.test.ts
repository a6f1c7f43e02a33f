import {
  advanceQueue,
  enqueueGift,
  MAX_QUEUED_BURSTS,
  MIN_COUNT_DISPLAY_MS,
} from '../../src/features/coins/services/burstQueue';
import { sampleTrack, toKeyframes } from '../../src/features/coins/services/keyframes';

/** Enqueues each gift at time 0, as seen by the user "viewer". */
function buildQueue(...gifts: [senderId: string, coinPrice: number][]) {
  return gifts.reduce((queue, [senderId, coinPrice], index) => {
    const sender = { id: senderId, handle: senderId, displayName: senderId, avatarUrl: null };
    const gift = { id: `gift-${coinPrice}`, name: 'Gift', coinPrice, animationKey: 'spark' };
    return enqueueGift(queue, { id: String(index), sender, gift }, 'viewer', 0);
  }, []);
}

function listSenderIds(queue) {
  return queue.map(burst => burst.sender.id);
}

test("a sender's repeats of one gift combine, playing or waiting", () => {
  const queue = buildQueue(['a', 5], ['b', 5], ['a', 5], ['b', 5], ['a', 5], ['a', 1]);
  expect(queue.map(burst => burst.count)).toEqual([3, 2, 1]);
});

test('a more valuable burst overtakes waiting ones, but not the playing one', () => {
  expect(listSenderIds(buildQueue(['a', 1], ['b', 1], ['c', 1], ['d', 500]))).toEqual([
    'a',
    'd',
    'b',
    'c',
  ]);
});

test("the viewer's own gift plays next", () => {
  expect(listSenderIds(buildQueue(['a', 1], ['b', 500], ['viewer', 1]))).toEqual([
    'a',
    'viewer',
    'b',
  ]);
});

test('a full queue drops its least valuable burst', () => {
  const gifts = Array.from({ length: MAX_QUEUED_BURSTS }, (_, index): [string, number] => [
    `sender-${index}`,
    5,
  ]);
  const queue = buildQueue(gifts[0], ['cheapest', 1], ...gifts.slice(1));
  expect(listSenderIds(queue)).toEqual(gifts.map(([senderId]) => senderId));
});

test('a finished burst leaves the queue', () => {
  expect(listSenderIds(advanceQueue(buildQueue(['a', 1], ['b', 1]), MIN_COUNT_DISPLAY_MS))).toEqual(
    ['b'],
  );
});

test('a burst that is still growing replays after the waiting ones', () => {
  const queue = advanceQueue(buildQueue(['a', 1], ['b', 1], ['a', 1]), MIN_COUNT_DISPLAY_MS - 1);
  expect(queue).toMatchObject([
    { sender: { id: 'b' } },
    { sender: { id: 'a' }, count: 2, replayCount: 1 },
  ]);
});

test.each([
  [0, 10],
  [12.5, 20],
  [16.25, 30],
  [100, 40],
])('a track with a fractional keyframe has at %d percent the value %d', (percent, expected) => {
  expect(sampleTrack(toKeyframes({ 5: 10, 12.5: 20, 20: 40 }), percent)).toBeCloseTo(expected);
});
