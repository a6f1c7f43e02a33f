import type { UserSummary } from '@afterglow/contract/accounts';
import type { Message, MessageReaction } from '@afterglow/contract/chat';
import { isSameDay } from 'date-fns/isSameDay';
import type { OutboxItem } from '#shared/outbox';
import type { OutgoingMessage } from './messageHandler';
import { getFirstDisplayedIndex, type Timeline } from './timeline';

const MAX_GROUP_GAP_MS = 5 * 60 * 1000;

export interface QueuedReaction {
  messageId: string;
  emoji: MessageReaction;
  isAdded: boolean;
}

export interface MessageRowData {
  message: Message;
  /** Set until the server acknowledges the message. */
  outboxItem?: OutboxItem<OutgoingMessage>;
  startsDay: boolean;
  startsUnread: boolean;
  /** A group is a run of messages that one author sent in quick succession. */
  startsGroup: boolean;
}

interface RowSources {
  timeline: Timeline | null;
  outboxItems: OutboxItem<OutgoingMessage>[];
  queuedReactions: QueuedReaction[];
  firstUnreadId: string | null;
  currentUser: UserSummary;
}

function toProvisionalMessage(
  { payload, createdAt }: OutboxItem<OutgoingMessage>,
  author: UserSummary,
): Message {
  return {
    id: payload.id,
    conversationId: payload.conversationId,
    sequence: 0,
    revision: 0,
    authorId: author.id,
    author,
    authorRole: 'member',
    kind: payload.attachment?.kind ?? 'text',
    body: payload.body,
    mediaUrl: null,
    media: null,
    replyToId: payload.replyTo?.id ?? null,
    replyTo: payload.replyTo ?? null,
    storyId: payload.storyId ?? null,
    reactions: [],
    pinned: false,
    isRemoved: false,
    createdAt,
  };
}

function applyQueuedReaction(
  message: Message,
  { messageId, emoji, isAdded }: QueuedReaction,
): Message {
  if (messageId !== message.id) return message;
  const current = message.reactions.find(reaction => reaction.emoji === emoji);
  if ((current?.includesViewer ?? false) === isAdded) return message;

  const updated = {
    emoji,
    count: (current?.count ?? 0) + (isAdded ? 1 : -1),
    includesViewer: isAdded,
  };
  const reactions = current
    ? message.reactions.map(reaction => (reaction === current ? updated : reaction))
    : [...message.reactions, updated];
  return { ...message, reactions: reactions.filter(({ count }) => count > 0) };
}

/** Lists the stored messages and then the unacknowledged ones, each id once. */
export function buildMessageRows(sources: RowSources): MessageRowData[] {
  const { timeline, outboxItems, queuedReactions, firstUnreadId, currentUser } = sources;
  const storedMessages = timeline?.messages ?? [];
  const entries = [
    ...storedMessages.map(message => ({
      message: queuedReactions.reduce(applyQueuedReaction, message),
    })),
    ...outboxItems
      .filter(({ payload }) => !storedMessages.some(({ id }) => id === payload.id))
      .map(outboxItem => ({ message: toProvisionalMessage(outboxItem, currentUser), outboxItem })),
  ];

  const rows = entries.map((entry, index) => {
    const previousMessage = entries[index - 1]?.message;
    const timeMs = Date.parse(entry.message.createdAt);
    const previousTimeMs = previousMessage ? Date.parse(previousMessage.createdAt) : 0;
    const startsDay = !isSameDay(timeMs, previousTimeMs);
    const startsUnread = entry.message.id === firstUnreadId;
    const continuesGroup =
      previousMessage?.authorId === entry.message.authorId &&
      timeMs - previousTimeMs < MAX_GROUP_GAP_MS;
    return {
      ...entry,
      startsDay,
      startsUnread,
      startsGroup: startsDay || startsUnread || !continuesGroup,
    };
  });
  return rows.slice(timeline ? getFirstDisplayedIndex(timeline) : 0);
}
