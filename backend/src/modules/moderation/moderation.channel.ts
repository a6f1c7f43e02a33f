import type { ModerationEvents, RemovableTarget } from '@afterglow/contract/moderation';
import type { ServerContext } from '../../context';
import { AppError } from '../../errors';
import { defineBusEvent } from '../../events';
import type { StaffAction } from './staffAction';
import { findCommentRow } from './targets.queries';

const contentHiddenEvent = defineBusEvent<ModerationEvents['content:hidden']>(
  'moderation.contentHidden',
);

/** Takes a post or comment out of loaded feeds. Chats and rooms announce their own removals. */
export async function publishHiddenContent(
  { context: { bus }, transaction }: StaffAction,
  { targetType, targetId }: RemovableTarget,
): Promise<void> {
  if (targetType === 'post') {
    await bus.publish(transaction, contentHiddenEvent, { postId: targetId });
  } else if (targetType === 'comment') {
    const postId = (await findCommentRow(transaction, targetId))?.postId;
    if (postId) await bus.publish(transaction, contentHiddenEvent, { postId, commentId: targetId });
  }
}

export function registerModerationChannel({ sockets, bus }: ServerContext): void {
  const channel = sockets.registerChannel({
    prefix: 'moderation',
    async authorize({ resourceId, userId }) {
      if (resourceId !== userId) throw new AppError('forbidden');
    },
  });
  bus.subscribe(contentHiddenEvent, payload => {
    for (const userId of channel.listResourceIds())
      channel.broadcast(userId, 'content:hidden', payload);
  });
}
