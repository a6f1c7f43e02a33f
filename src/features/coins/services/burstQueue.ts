import type { LiveGift } from '@afterglow/contract/coins';

/** Beyond this, the senders of one gift share a burst, which bounds the queue and drops nothing. */
export const MAX_SEPARATE_BURST_COUNT = 8;
export const MIN_COUNT_DISPLAY_MS = 900;
/** After waiting this long, a burst keeps its queue index against more valuable ones. */
const STARVATION_TIMEOUT_MS = 10_000;

/** Repeats of one gift. The first burst in a queue is the one that is playing. */
export interface GiftBurst extends LiveGift {
  /** Starts with the id of `sender`. */
  senderIds: string[];
  count: number;
  /** Increases each time the burst is queued again, which restarts its animation. */
  replayCount: number;
  isOwn: boolean;
  queuedAtMs: number;
  updatedAtMs: number;
}

function getCoinValue({ gift, count }: GiftBurst): number {
  return gift.coinPrice * count;
}

/** The viewer's own gifts come first, then the more valuable ones. */
function hasHigherPriority(newBurst: GiftBurst, waitingBurst: GiftBurst): boolean {
  if (newBurst.isOwn !== waitingBurst.isOwn) return newBurst.isOwn;
  return (
    getCoinValue(newBurst) > getCoinValue(waitingBurst) &&
    newBurst.queuedAtMs - waitingBurst.queuedAtMs < STARVATION_TIMEOUT_MS
  );
}

function insertBurst(queue: GiftBurst[], newBurst: GiftBurst): GiftBurst[] {
  const precedesNewBurst = queue.map(
    (burst, index) => index === 0 || !hasHigherPriority(newBurst, burst),
  );
  const insertionIndex = precedesNewBurst.lastIndexOf(true) + 1;
  return [...queue.slice(0, insertionIndex), newBurst, ...queue.slice(insertionIndex)];
}

function findBurstToExtend(
  queue: GiftBurst[],
  { sender, gift }: LiveGift,
  isOwn: boolean,
): GiftBurst | undefined {
  const senderBurst = queue.find(
    burst => burst.gift.id === gift.id && burst.senderIds.includes(sender.id),
  );
  if (senderBurst || isOwn || queue.length < MAX_SEPARATE_BURST_COUNT) return senderBurst;
  const waitingBursts = queue.slice(1);
  return waitingBursts.filter(burst => burst.gift.id === gift.id && !burst.isOwn).at(-1);
}

export function enqueueGift(
  queue: GiftBurst[],
  liveGift: LiveGift,
  viewerId: string,
  nowMs: number,
): GiftBurst[] {
  const senderId = liveGift.sender.id;
  const isOwn = senderId === viewerId;
  const match = findBurstToExtend(queue, liveGift, isOwn);
  if (match) {
    const senderIds = [...new Set([...match.senderIds, senderId])];
    const combinedBurst = { ...match, senderIds, count: match.count + 1, updatedAtMs: nowMs };
    return queue.map(burst => (burst === match ? combinedBurst : burst));
  }

  return insertBurst(queue, {
    ...liveGift,
    senderIds: [senderId],
    count: 1,
    replayCount: 0,
    isOwn,
    queuedAtMs: nowMs,
    updatedAtMs: nowMs,
  });
}

/** Ends the playing burst. One that is still growing goes to the back and keeps its count. */
export function advanceQueue(queue: GiftBurst[], nowMs: number): GiftBurst[] {
  const [finishedBurst, ...waitingBursts] = queue;
  if (!finishedBurst || nowMs - finishedBurst.updatedAtMs >= MIN_COUNT_DISPLAY_MS) {
    return waitingBursts;
  }
  const replayCount = finishedBurst.replayCount + 1;
  return [...waitingBursts, { ...finishedBurst, replayCount, queuedAtMs: nowMs }];
}
