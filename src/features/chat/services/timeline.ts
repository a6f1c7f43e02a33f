import {
  MAX_PREVIEW_CHARACTERS,
  type Message,
  type MessagePage,
  type MessagePreview,
  type MessageRemoval,
} from '@afterglow/contract/chat';
import { truncateText } from '@afterglow/contract/text';

const MAX_LOADED_MESSAGE_COUNT = 800;
const TRIMMED_SIDE_MESSAGE_COUNT = 250;

/** A window of a conversation's messages. */
export interface Timeline {
  /** In sequence order. Those beyond `syncedSequence` are own messages, acknowledged early. */
  messages: Message[];
  hasOlder: boolean;
  hasNewer: boolean;
  /** No visible message is missing between the first one and this sequence. */
  syncedSequence: number;
  /** Every change up to this revision is applied. */
  syncedRevision: number;
  visibilityKey: string;
}

export type MessageChange = Message | MessageRemoval;

export function toPreview({
  id,
  sequence,
  author,
  kind,
  body,
  createdAt,
}: MessagePreview): MessagePreview {
  return {
    id,
    sequence,
    author,
    kind,
    body: truncateText(body, MAX_PREVIEW_CHARACTERS),
    createdAt,
  };
}

function getSyncedSequence(page: MessagePage): number {
  const lastItemSequence = page.items.at(-1)?.sequence ?? 0;
  return page.hasNewer ? lastItemSequence : Math.max(lastItemSequence, page.lastSequence);
}

function upsertMessage(messages: Message[], message: Message): Message[] {
  return [
    ...messages.filter(({ sequence }) => sequence < message.sequence),
    message,
    ...messages.filter(({ sequence }) => sequence > message.sequence),
  ];
}

function listSyncedMessages({ messages, syncedSequence }: Timeline): Message[] {
  return messages.filter(({ sequence }) => sequence <= syncedSequence);
}

/** Returns the last message before any gap, after which a catch-up starts. */
export function findLastSyncedMessage(timeline: Timeline): Message | undefined {
  return listSyncedMessages(timeline).at(-1);
}

/** Keeps the messages of `previous` that were acknowledged while `page` was in transit. */
export function createTimeline(page: MessagePage, previous: Timeline | null): Timeline {
  const { items, hasOlder, hasNewer, revision, visibilityKey } = page;
  const syncedSequence = getSyncedSequence(page);
  const laterMessages = previous?.messages.filter(
    ({ sequence }) => !hasNewer && sequence > syncedSequence,
  );
  const messages = [...items, ...(laterMessages ?? [])];
  return { messages, hasOlder, hasNewer, syncedSequence, syncedRevision: revision, visibilityKey };
}

export function prependPage(timeline: Timeline, page: MessagePage): Timeline {
  return { ...timeline, messages: [...page.items, ...timeline.messages], hasOlder: page.hasOlder };
}

/** `page` must be the one after `findLastSyncedMessage(timeline)`. */
export function appendPage(timeline: Timeline, page: MessagePage): Timeline {
  const syncedSequence = getSyncedSequence(page);
  const messages = [
    ...listSyncedMessages(timeline),
    ...page.items,
    ...timeline.messages.filter(({ sequence }) => sequence > syncedSequence),
  ];
  return { ...timeline, messages, hasNewer: page.hasNewer, syncedSequence };
}

/** Adds the sequence that directly follows `syncedSequence`. `message` is null for a skipped one. */
export function appendLiveMessage(timeline: Timeline, message: Message | null): Timeline {
  const syncedSequence = timeline.syncedSequence + 1;
  const messages = message
    ? upsertMessage(timeline.messages, message)
    : timeline.messages.filter(({ sequence }) => sequence !== syncedSequence);
  return { ...timeline, messages, syncedSequence };
}

/** Applies the reply to an own write. `syncedSequence` stays, since a gap can precede `message`. */
export function applyAcknowledgement(timeline: Timeline, message: Message): Timeline {
  if (message.isRemoved) return timeline;
  const currentMessage = timeline.messages.find(({ id }) => id === message.id);
  const isNewer = currentMessage
    ? message.revision > Math.max(currentMessage.revision, timeline.syncedRevision)
    : message.sequence > timeline.syncedSequence && !timeline.hasNewer;
  return isNewer ? { ...timeline, messages: upsertMessage(timeline.messages, message) } : timeline;
}

/** Updates, removes or restores a message, and the quotes of it. */
export function applyChange(timeline: Timeline, change: MessageChange): Timeline {
  const currentMessage = timeline.messages.find(({ id }) => id === change.id);
  if (currentMessage && currentMessage.revision > change.revision) return timeline;

  const message = 'sequence' in change ? change : null;
  const messages = timeline.messages
    .filter(({ id }) => id !== change.id)
    .map(other =>
      other.replyToId === change.id ? { ...other, replyTo: message && toPreview(message) } : other,
    );
  if (!message) return { ...timeline, messages };

  const firstSequence = timeline.hasOlder ? (timeline.messages[0]?.sequence ?? Infinity) : 0;
  const isInWindow =
    message.sequence >= firstSequence && message.sequence <= timeline.syncedSequence;
  return {
    ...timeline,
    messages: currentMessage || isInWindow ? upsertMessage(messages, message) : messages,
  };
}

export function applyPinChange(pins: MessagePreview[], change: MessageChange): MessagePreview[] {
  const isListed = pins.some(({ id }) => id === change.id);
  if ('sequence' in change && change.pinned) return isListed ? pins : [toPreview(change), ...pins];
  return isListed ? pins.filter(({ id }) => id !== change.id) : pins;
}

/** Keeps the messages at indices from `startIndex` up to, but excluding, `endIndex`. */
export function sliceTimeline(
  timeline: Timeline,
  startIndex: number,
  endIndex = Infinity,
): Timeline {
  const hasOlder = timeline.hasOlder || startIndex > 0;
  const messages = timeline.messages.slice(Math.max(0, startIndex), endIndex);
  if (endIndex >= timeline.messages.length) return { ...timeline, messages, hasOlder };
  const syncedSequence = Math.min(timeline.syncedSequence, messages.at(-1)?.sequence ?? 0);
  return { ...timeline, messages, hasOlder, hasNewer: true, syncedSequence };
}

/** Bounds memory by unloading the messages that are far from `visibleMessageId`. */
export function trimTimeline(timeline: Timeline, visibleMessageId: string | null): Timeline {
  if (timeline.messages.length <= MAX_LOADED_MESSAGE_COUNT) return timeline;
  const index = timeline.messages.findIndex(({ id }) => id === visibleMessageId);
  if (index < 0) return timeline;
  return sliceTimeline(
    timeline,
    index - TRIMMED_SIDE_MESSAGE_COUNT,
    index + TRIMMED_SIDE_MESSAGE_COUNT,
  );
}

/**
 * The oldest loaded message is not displayed while its predecessor is unknown. Its day separator
 * and author name could otherwise disappear when a page loads, which would shift the list.
 */
export function getFirstDisplayedIndex({ hasOlder, messages }: Timeline): number {
  return hasOlder && messages.length > 1 ? 1 : 0;
}

export function isDisplayed(timeline: Timeline, messageId: string): boolean {
  return (
    timeline.messages.findIndex(({ id }) => id === messageId) >= getFirstDisplayedIndex(timeline)
  );
}
