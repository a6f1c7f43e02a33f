import type { ReactionCounts, ReactionKind } from '@afterglow/contract/live';
import { ROOM_ITEM_EVENTS, type RoomItem } from '../live.events';
import type { LiveChannel, LiveSubscription } from './types';

// Fan-out costs one socket write per subscriber, event and tick, whatever the number of items.
const TICK_MS = 100;

type QueuedItem = RoomItem & { queuedAtMs: number };

function canReceiveItem({ state, createdAtMs }: LiveSubscription, item: QueuedItem): boolean {
  return item.queuedAtMs >= createdAtMs && !state.blockedUserIds.has(item.authorId);
}

function buildPayload(items: QueuedItem[]): object | null {
  return items.length > 0 ? { items: items.map(item => item.content) } : null;
}

/** Delivers a room's comments, gifts and reactions to this server's subscribers, once per tick. */
export class RoomFeed {
  private items: QueuedItem[] = [];
  private reactionCounts: ReactionCounts | null = null;
  private tickTimer?: NodeJS.Timeout;

  constructor(
    private readonly channel: LiveChannel,
    private readonly sessionId: string,
  ) {}

  addItem(item: RoomItem): void {
    this.items.push({ ...item, queuedAtMs: performance.now() });
    this.scheduleFlush();
  }

  addReactions(kind: ReactionKind, count: number): void {
    this.reactionCounts ??= {};
    this.reactionCounts[kind] = (this.reactionCounts[kind] ?? 0) + count;
    this.scheduleFlush();
  }

  flush(): void {
    const { items, reactionCounts } = this;
    clearTimeout(this.tickTimer);
    this.tickTimer = undefined;
    this.items = [];
    this.reactionCounts = null;

    for (const event of ROOM_ITEM_EVENTS) {
      this.broadcastItems(
        event,
        items.filter(item => item.event === event),
      );
    }
    if (reactionCounts) {
      this.channel.broadcast(this.sessionId, 'live:reaction', { counts: reactionCounts });
    }
  }

  private scheduleFlush(): void {
    this.tickTimer ??= setTimeout(() => this.flush(), TICK_MS).unref();
  }

  private broadcastItems(event: string, items: QueuedItem[]): void {
    const sharedPayload = buildPayload(items);
    if (!sharedPayload) return;
    this.channel.broadcastEach(this.sessionId, event, subscription =>
      items.every(item => canReceiveItem(subscription, item))
        ? sharedPayload
        : buildPayload(items.filter(item => canReceiveItem(subscription, item))),
    );
  }
}
