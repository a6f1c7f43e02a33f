import type { ModerationEvents, RemovableTarget } from '@afterglow/contract/moderation';
import type { ServerContext } from '../../context';
import type { Transaction } from '../../db';
import { AppError } from '../../errors';
import { defineBusEvent } from '../../events';
import { accessChangedEvent, accountDeactivatedEvent } from '../accounts';
import type { StaffAction } from './staffAction';
import { findCommentRow } from './targets.queries';

const moderationBroadcastEvent = defineBusEvent<{ event: string; payload: object }>(
  'moderation.broadcast',
);

function publishToAllMembers<Name extends keyof ModerationEvents>(
  { bus }: ServerContext,
  transaction: Transaction,
  event: Name,
  payload: ModerationEvents[Name],
): Promise<void> {
  return bus.publish(transaction, moderationBroadcastEvent, { event, payload });
}

/** Takes the target out of the members' caches. Hubs and rooms announce their own removal. */
export async function publishHiddenContent(
  { context, transaction }: StaffAction,
  { targetType, targetId }: RemovableTarget,
): Promise<void> {
  if (targetType === 'post') {
    await publishToAllMembers(context, transaction, 'content:hidden', { postId: targetId });
  } else if (targetType === 'message') {
    await publishToAllMembers(context, transaction, 'message:hidden', { messageId: targetId });
  } else if (targetType === 'comment') {
    const postId = (await findCommentRow(transaction, targetId))?.postId;
    if (!postId) return;
    await publishToAllMembers(context, transaction, 'content:hidden', {
      postId,
      commentId: targetId,
    });
  }
}

export function registerModerationChannel(context: ServerContext): void {
  const { sockets, bus, events } = context;
  const channel = sockets.registerChannel({
    prefix: 'moderation',
    async authorize({ resourceId, userId }) {
      if (resourceId !== userId) throw new AppError('forbidden');
    },
  });
  bus.subscribe(moderationBroadcastEvent, ({ event, payload }) => {
    for (const userId of channel.listResourceIds()) channel.broadcast(userId, event, payload);
  });
  bus.subscribe(accessChangedEvent, ({ userIds }) => {
    for (const userId of userIds) channel.broadcast(userId, 'access:changed', {});
  });
  events.subscribe(accountDeactivatedEvent, (transaction, { userId }) =>
    publishToAllMembers(context, transaction, 'user:hidden', { userId }),
  );
}
