import type { Conversation, MessagePreview } from '@afterglow/contract/chat';
import type { MissedUpdates } from './conversationApi';
import {
  appendPage,
  applyChange,
  applyPinChange,
  type MessageChange,
  type Timeline,
} from './timeline';

/** A request to the list. Each one is a new object, so that a repeated jump scrolls again. */
export type ScrollTarget = { type: 'latest' } | { type: 'unread' | 'highlight'; messageId: string };

export interface ConversationSnapshot {
  conversation: Conversation;
  timeline: Timeline;
}

export interface ConversationState {
  snapshot: ConversationSnapshot | null;
  /** The channel is joined and the catch-up has finished. */
  isLive: boolean;
  /** Why the server ended access. */
  refusal: unknown;
  /** Why the last load failed. It is retried automatically. */
  error: unknown;
  /** The first message that was unread on opening. */
  firstUnreadId: string | null;
  scrollTarget: ScrollTarget;
  /** Incremented when the timeline is replaced by an unrelated window. */
  windowId: number;
}

export function createInitialState(snapshot: ConversationSnapshot | null): ConversationState {
  return {
    snapshot,
    isLive: false,
    refusal: null,
    error: null,
    firstUnreadId: null,
    scrollTarget: { type: 'latest' },
    windowId: 0,
  };
}

export function applyMissedUpdates(
  timeline: Timeline,
  { changes, pages }: MissedUpdates,
): Timeline {
  const changedTimeline = changes.changes.reduce(applyChange, timeline);
  return pages.reduce(appendPage, { ...changedTimeline, syncedRevision: changes.revision });
}

/** The pins and the timeline come from separate requests, so each has its own revision. */
export function applyLiveChange(
  { conversation, timeline }: ConversationSnapshot,
  change: MessageChange,
): ConversationSnapshot {
  const { revision } = change;
  return {
    conversation:
      revision > conversation.revision
        ? { ...conversation, revision, pins: applyPinChange(conversation.pins, change) }
        : conversation,
    timeline:
      revision > timeline.syncedRevision
        ? { ...applyChange(timeline, change), syncedRevision: revision }
        : timeline,
  };
}

/** Includes the pinned and the quoted messages. */
export function listSnapshotMessages({
  conversation,
  timeline,
}: ConversationSnapshot): MessagePreview[] {
  const quotes = timeline.messages.flatMap(message => message.replyTo ?? []);
  return [...timeline.messages, ...quotes, ...conversation.pins];
}

export function omitSnapshotMessages(
  { conversation, timeline }: ConversationSnapshot,
  isMatch: (message: MessagePreview) => boolean,
): ConversationSnapshot {
  const pins = conversation.pins.filter(pin => !isMatch(pin));
  const messages = timeline.messages
    .filter(message => !isMatch(message))
    .map(message =>
      message.replyTo && isMatch(message.replyTo) ? { ...message, replyTo: null } : message,
    );
  return { conversation: { ...conversation, pins }, timeline: { ...timeline, messages } };
}
