import { canModerate, hasHigherRole, type Message } from '@afterglow/contract/chat';
import type { ServerContext } from '../../context';
import type { Transaction } from '../../db';
import { AppError } from '../../errors';
import { deleteMedia, setMediaHidden } from '../media';
import { getAccess, type ConversationAccess } from './access';
import {
  eraseContent,
  listOldestPins,
  lockMessage,
  updatePinned,
  updateReaction,
  updateStatus,
  type LockedMessage,
  type MessageStatus,
  type ReactionChange,
} from './changes.queries';
import {
  conversationChangedEvent,
  messageRemovedEvent,
  type ConversationChange,
} from './chat.events';
import { listDirectMemberIds } from './conversations.queries';
import { publishConversationsChanged } from './conversations.service';
import { getMessage } from './history.service';
import { findMemberRole } from './members.queries';
import { findMessage } from './messages.queries';
import { canSeeMessage } from './messageViews';

function publishChange(
  { bus }: ServerContext,
  transaction: Transaction,
  { conversationId, sequence }: LockedMessage,
  type: ConversationChange['type'],
): Promise<void> {
  return bus.publish(transaction, conversationChangedEvent, { conversationId, sequence, type });
}

async function lockVisibleMessage(
  transaction: Transaction,
  userId: string,
  messageId: string,
): Promise<{ message: LockedMessage; access: ConversationAccess }> {
  const message = await lockMessage(transaction, messageId);
  if (!message) throw new AppError('message_not_found');
  const access = await getAccess(transaction, message.conversationId, userId);
  const row = await findMessage(transaction, messageId);
  if (!row || !canSeeMessage(access, row)) throw new AppError('message_not_found');
  return { message, access };
}

async function changeStatus(
  context: ServerContext,
  transaction: Transaction,
  message: LockedMessage,
  status: MessageStatus,
): Promise<void> {
  if (status !== 'visible') {
    await context.events.emit(transaction, messageRemovedEvent, { messageId: message.id });
  }
  await updateStatus(transaction, message, status);
  await publishChange(context, transaction, message, 'visibility');
  const directMemberIds = await listDirectMemberIds(
    transaction,
    message.conversationId,
    message.authorId,
  );
  if (directMemberIds.length > 0)
    await publishConversationsChanged(context, transaction, directMemberIds);
}

/** An author may delete a message even after losing access to its conversation. */
export function deleteMessage(
  context: ServerContext,
  userId: string,
  messageId: string,
): Promise<void> {
  return context.db.runTransaction(async transaction => {
    const message = await lockMessage(transaction, messageId);
    if (!message) throw new AppError('message_not_found');
    if (message.authorId !== userId) {
      const { role } = await getAccess(transaction, message.conversationId, userId);
      const authorRole = await findMemberRole(
        transaction,
        message.conversationId,
        message.authorId,
      );
      if (!hasHigherRole(role, authorRole ?? 'member')) throw new AppError('role_too_low');
    }
    if (message.status === 'deleted') return;

    await changeStatus(context, transaction, message, 'deleted');
    await eraseContent(transaction, messageId);
    if (message.mediaId) await deleteMedia(context, transaction, [message.mediaId]);
  });
}

/** For staff. Returns false when the message is missing, deleted or already in that state. */
export async function setMessageHidden(
  context: ServerContext,
  transaction: Transaction,
  messageId: string,
  isHidden: boolean,
): Promise<boolean> {
  const message = await lockMessage(transaction, messageId);
  if (message?.status !== (isHidden ? 'visible' : 'hidden')) return false;
  await changeStatus(context, transaction, message, isHidden ? 'hidden' : 'visible');
  if (message.mediaId) await setMediaHidden(transaction, [message.mediaId], isHidden);
  return true;
}

export function setMessagePinned(
  context: ServerContext,
  userId: string,
  messageId: string,
  pinned: boolean,
): Promise<void> {
  return context.db.runTransaction(async transaction => {
    const { message, access } = await lockVisibleMessage(transaction, userId, messageId);
    if (!canModerate(access.role)) throw new AppError('role_too_low');
    if (message.pinned === pinned) return;

    const displacedPins = pinned ? await listOldestPins(transaction, message.conversationId) : [];
    for (const pin of displacedPins) await updatePinned(transaction, pin, false);
    await updatePinned(transaction, message, pinned);
    await publishChange(context, transaction, message, 'detail');
  });
}

export async function setReaction(
  context: ServerContext,
  messageId: string,
  change: ReactionChange,
): Promise<Message> {
  const viewer = await context.db.runTransaction(async transaction => {
    const { message, access } = await lockVisibleMessage(transaction, change.userId, messageId);
    if (change.isAdded && !access.canSend) throw new AppError('dm_not_allowed');
    if (await updateReaction(transaction, message, change, context.clock.now())) {
      await publishChange(context, transaction, message, 'detail');
    }
    return access;
  });
  return getMessage(context, viewer, messageId);
}
