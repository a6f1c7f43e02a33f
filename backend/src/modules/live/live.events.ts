import type { LiveSession, ReactionKind } from '@afterglow/contract/live';
import { defineBusEvent, defineDomainEvent } from '../../events';

interface LiveLifecyclePayload {
  sessionId: string;
  hostId: string;
  hubId: string | null;
}

export const liveStartedEvent = defineDomainEvent<LiveLifecyclePayload>('live.started');

/** A running session ended, or a scheduled one was cancelled. */
export const liveEndedEvent = defineDomainEvent<LiveLifecyclePayload>('live.ended');

export const ROOM_ITEM_EVENTS = ['live:comment', 'live:gift'] as const;

/** A comment or a gift. It is not delivered across a block with its author. */
export interface RoomItem {
  sessionId: string;
  event: (typeof ROOM_ITEM_EVENTS)[number];
  authorId: string;
  content: object;
}

export const roomItemEvent = defineBusEvent<RoomItem>('live.item');

export const roomReactionEvent = defineBusEvent<{
  sessionId: string;
  kind: ReactionKind;
  count: number;
}>('live.reaction');

export const participantChangedEvent = defineBusEvent<{ sessionId: string; userId: string }>(
  'live.participantChanged',
);

/** Every subscriber of the session must be authorized again. */
export const audienceRestrictedEvent = defineBusEvent<{ sessionId: string }>(
  'live.audienceRestricted',
);

export const roomClosedEvent = defineBusEvent<LiveSession>('live.roomClosed');
