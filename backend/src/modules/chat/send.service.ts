import type { Message, NewMessage } from '@afterglow/contract/chat';
import type { ServerContext } from '../../context';
import { isUniqueViolation, type Transaction } from '../../db';
import { AppError } from '../../errors';
import { resolveMentions, textPostedEvent } from '../accounts';
import { attachMedia } from '../media';
import { findVisibleStories } from '../posts';
import { getAccess, type ConversationAccess } from './access';
import { conversationChangedEvent, messageSentEvent } from './chat.events';
import { recordDirectMessage } from './conversations.queries';
import { publishConversationsChanged, publishReadState } from './conversations.service';
import { getMessage } from './history.service';
import { filterMemberIds } from './members.queries';
import { toMessage } from './messageViews';
import { findMessage, findSequence, insertMessage } from './messages.queries';
import { getReadState } from './summaries.queries';

async function attachMessageMedia(
  transaction: Transaction,
  ownerId: string,
  message: NewMessage,
): Promise<void> {
  if (message.kind === 'text') return;
  const [media] = await attachMedia(transaction, {
    ownerId,
    mediaIds: [message.mediaId],
    purpose: 'chat',
  });
  if (message.kind === 'image' && media?.kind !== 'photo') throw new AppError('media_not_photo');
  if (message.kind === 'voice' && media?.kind !== 'audio') throw new AppError('media_no_audio');
}

/** A story can expire while its reply is queued, so the reply is then sent without it. */
async function resolveStoryId(
  context: ServerContext,
  transaction: Transaction,
  { userId, peer }: ConversationAccess,
  { storyId }: NewMessage,
): Promise<string | null> {
  if (!storyId || !peer) return null;
  const stories = await findVisibleStories(context, transaction, userId, [storyId]);
  return stories.get(storyId)?.authorId === peer.id ? storyId : null;
}

async function listMentionedMemberIds(
  transaction: Transaction,
  access: ConversationAccess,
  body: string,
): Promise<string[]> {
  const users = await resolveMentions(transaction, access.userId, body);
  const userIds = users.map(user => user.id).filter(userId => userId !== access.userId);
  return userIds.length > 0 ? filterMemberIds(transaction, access.conversationId, userIds) : [];
}

/** Publishes nothing unless the message at `sequence` marked an earlier one as read. */
async function publishAuthorReadState(
  context: ServerContext,
  transaction: Transaction,
  access: ConversationAccess,
  { sequence, readSequence = sequence }: { sequence: number; readSequence?: number },
): Promise<void> {
  const previousSequence = sequence - 1;
  if (Math.min(readSequence, previousSequence) <= access.readSequence) return;
  // The conversation is locked, so the common case avoids a query.
  const readState =
    readSequence >= previousSequence
      ? { readSequence: sequence, lastSequence: sequence, unreadCount: 0 }
      : await getReadState(transaction, access);
  await publishReadState(context, transaction, access, readState);
}

async function storeMessage(
  context: ServerContext,
  transaction: Transaction,
  access: ConversationAccess,
  message: NewMessage,
): Promise<void> {
  const { conversationId, userId: authorId, peer } = access;
  const { id: messageId, kind, body, replyToId, readSequence } = message;
  if (!access.canSend) throw new AppError('dm_not_allowed');
  if (replyToId && (await findSequence(transaction, conversationId, replyToId)) === null) {
    throw new AppError('message_not_found');
  }
  await attachMessageMedia(transaction, authorId, message);
  const storyId = await resolveStoryId(context, transaction, access, message);
  const mentionedUserIds = peer ? [] : await listMentionedMemberIds(transaction, access, body);

  const createdAt = context.clock.now();
  const sequence = await insertMessage(transaction, access, { ...message, storyId }, createdAt);
  if (sequence === null) throw new AppError('not_found');

  await context.bus.publish(transaction, conversationChangedEvent, {
    conversationId,
    sequence,
    type: 'new',
  });
  await publishAuthorReadState(context, transaction, access, { sequence, readSequence });
  if (peer) {
    await recordDirectMessage(transaction, access, sequence, createdAt);
    await publishConversationsChanged(context, transaction, [authorId, peer.id]);
  } else {
    await context.events.emit(transaction, textPostedEvent, {
      targetType: 'message',
      targetId: messageId,
      authorId,
      text: body,
    });
  }
  await context.events.emit(transaction, messageSentEvent, {
    messageId,
    conversationId,
    hubId: peer ? null : conversationId,
    recipientId: peer?.id ?? null,
    authorId,
    kind,
    body,
    mentionedUserIds,
  });
}

function commitMessage(
  context: ServerContext,
  access: ConversationAccess,
  message: NewMessage,
): Promise<void> {
  return context.db.runTransaction(transaction =>
    storeMessage(context, transaction, access, message),
  );
}

/** Returns null for an unused `id`. `access` is null when the author has lost it. */
async function findRepeatedMessage(
  context: ServerContext,
  { id, authorId, conversationId }: Pick<Message, 'id' | 'authorId' | 'conversationId'>,
  access: ConversationAccess | null,
): Promise<Message | null> {
  const row = await findMessage(context.db, id);
  if (!row) return null;
  if (row.author.id !== authorId || row.conversationId !== conversationId) {
    throw new AppError('message_id_conflict');
  }
  if (access) return toMessage(context, access, row);

  const author = { userId: authorId, hiddenUserIds: new Set<string>() };
  return toMessage(context, author, { ...row, replyTo: null, reactions: null, pinned: false });
}

/** Resolves after the commit. A repeated id returns the stored message, to its author only. */
export async function sendMessage(
  context: ServerContext,
  authorId: string,
  conversationId: string,
  message: NewMessage,
): Promise<Message> {
  const { id } = message;
  let access: ConversationAccess | null = null;
  try {
    access = await getAccess(context.db, conversationId, authorId);
    await commitMessage(context, access, message);
  } catch (error) {
    // A repeat can fail a check that the first attempt passed, such as membership or dmPolicy.
    const mayBeRepeat = error instanceof AppError || isUniqueViolation(error, 'messages_id_unique');
    const storedMessage =
      mayBeRepeat && (await findRepeatedMessage(context, { id, authorId, conversationId }, access));
    if (storedMessage) return storedMessage;
    throw error;
  }
  return getMessage(context, access, id);
}
