import type { LiveGift } from '@afterglow/contract/coins';

export const MAX_QUEUED_BURSTS = 8;
export const MIN_COUNT_DISPLAY_MS = 900;

/** One sender's repeats of one gift. The first burst in a queue is the one that is playing. */
export interface GiftBurst extends LiveGift {
  count: number;
  /** Increases each time the burst is queued again, which restarts its animation. */
  replayCount: number;
  isOwn: boolean;
  updatedAtMs: number;
}

/** The viewer's own gifts come first, then the more valuable ones. Ties keep their order. */
function comparePriority(first: GiftBurst, second: GiftBurst): number {
  return (
    Number(second.isOwn) - Number(first.isOwn) ||
    second.gift.coinPrice * second.count - first.gift.coinPrice * first.count
  );
}

export function enqueueGift(
  queue: GiftBurst[],
  liveGift: LiveGift,
  viewerId: string,
  nowMs: number,
): GiftBurst[] {
  const { sender, gift } = liveGift;
  const match = queue.find(burst => burst.sender.id === sender.id && burst.gift.id === gift.id);
  if (match) {
    const combinedBurst = { ...match, count: match.count + 1, updatedAtMs: nowMs };
    return queue.map(burst => (burst === match ? combinedBurst : burst));
  }

  const isOwn = sender.id === viewerId;
  const newBurst = { ...liveGift, count: 1, replayCount: 0, isOwn, updatedAtMs: nowMs };
  const waitingBursts = [...queue.slice(1), newBurst].sort(comparePriority);
  return [...queue.slice(0, 1), ...waitingBursts].slice(0, MAX_QUEUED_BURSTS);
}

/** Ends the playing burst. One that is still growing goes to the back and keeps its count. */
export function advanceQueue(queue: GiftBurst[], nowMs: number): GiftBurst[] {
  const [finishedBurst, ...waitingBursts] = queue;
  if (!finishedBurst || nowMs - finishedBurst.updatedAtMs >= MIN_COUNT_DISPLAY_MS) {
    return waitingBursts;
  }
  return [...waitingBursts, { ...finishedBurst, replayCount: finishedBurst.replayCount + 1 }];
}
