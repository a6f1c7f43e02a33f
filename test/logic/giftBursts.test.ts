import {
  advanceQueue,
  enqueueGift,
  MAX_SEPARATE_BURST_COUNT,
  MIN_COUNT_DISPLAY_MS,
} from '../../src/features/coins/services/burstQueue';
import { sampleTrack, toKeyframes } from '../../src/features/coins/services/keyframes';

function buildLiveGift(senderId: string, coinPrice: number) {
  const sender = { id: senderId, handle: senderId, displayName: senderId, avatarUrl: null };
  const gift = { id: `gift-${coinPrice}`, name: 'Gift', coinPrice, animationKey: 'spark' };
  return { id: `${senderId}-${gift.id}`, sender, gift };
}

/** Enqueues each gift at time 0, as seen by the user "viewer". */
function buildQueue(...gifts: [senderId: string, coinPrice: number][]) {
  return gifts.reduce((queue, gift) => enqueueGift(queue, buildLiveGift(...gift), 'viewer', 0), []);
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

describe('with more senders than the queue has bursts', () => {
  const distinctSenderGifts = Array.from({ length: 64 }, (_, index) => [`sender-${index}`, 5]);

  test('every gift is counted in a burst', () => {
    const queue = buildQueue(...distinctSenderGifts, ['cheapest', 1]);
    expect(queue.reduce((total, burst) => total + burst.count, 0)).toBe(65);
  });

  test('further senders of one gift share a burst', () => {
    const queue = buildQueue(...distinctSenderGifts, ...distinctSenderGifts);
    expect(queue).toHaveLength(MAX_SEPARATE_BURST_COUNT);
    expect(queue.flatMap(burst => burst.senderIds)).toHaveLength(64);
  });

  test("the viewer's own gift keeps a burst of its own", () => {
    expect(buildQueue(...distinctSenderGifts, ['viewer', 5])[1].senderIds).toEqual(['viewer']);
  });
});

test('a cheap gift plays although more valuable ones keep arriving', () => {
  let queue = buildQueue(['a', 500], ['cheapest', 1]);
  const playedSenderIds = [];
  for (let index = 1; index <= 10; index++) {
    queue = enqueueGift(queue, buildLiveGift(`sender-${index}`, 500), 'viewer', index * 3000);
    queue = advanceQueue(queue, index * 3000);
    playedSenderIds.push(queue[0].sender.id);
  }
  expect(playedSenderIds).toContain('cheapest');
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
