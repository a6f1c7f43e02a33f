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
import { publishConversationsChanged } from './conversations.service';
import { getMessage } from './history.service';
import { filterMemberIds } from './members.queries';
import { findMessage, findSequence, insertMessage } from './messages.queries';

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

async function storeMessage(
  context: ServerContext,
  transaction: Transaction,
  access: ConversationAccess,
  message: NewMessage,
): Promise<void> {
  const { conversationId, userId: authorId, peer } = access;
  const { id: messageId, kind, body, replyToId } = message;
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

/** Resolves after the commit. A repeated id returns the stored message, to its author only. */
export async function sendMessage(
  context: ServerContext,
  authorId: string,
  conversationId: string,
  message: NewMessage,
): Promise<Message> {
  const access = await getAccess(context.db, conversationId, authorId);
  try {
    await context.db.runTransaction(transaction =>
      storeMessage(context, transaction, access, message),
    );
  } catch (error) {
    // A repeat can also fail a check that the first attempt passed, such as dmPolicy.
    const mayBeRepeat = error instanceof AppError || isUniqueViolation(error, 'messages_id_unique');
    const storedMessage = mayBeRepeat ? await findMessage(context.db, message.id) : null;
    if (!storedMessage) throw error;
    if (storedMessage.author.id !== authorId || storedMessage.conversationId !== conversationId) {
      throw new AppError('message_id_conflict');
    }
  }
  return getMessage(context, access, message.id);
}
