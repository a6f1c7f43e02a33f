import type { ServerContext } from '../../context';
import { enqueueJob } from '../../jobs';
import { messageRemovedEvent, messageSentEvent } from '../chat';
import { liveEndedEvent, liveStartedEvent } from '../live';
import { followChangedEvent } from '../people';
import {
  commentCreatedEvent,
  commentDeletingEvent,
  postDeletingEvent,
  postLikedEvent,
  postMentionEvent,
  postUnlikedEvent,
} from '../posts';
import { notifyLiveStartJob, refreshBadgesJob } from './notifications.jobs';
import { hasWithdrawnLike, insertWithdrawnLike } from './notifications.queries';
import { publishNotificationsChanged, sendNotification } from './notifications.service';
import { canReceivePush, pushDirectMessageJob } from './push.jobs';

export function subscribeToNotifiableEvents(context: ServerContext): void {
  const { events } = context;

  events.subscribe(postLikedEvent, async (transaction, { postId, postAuthorId, userId }) => {
    if (userId === postAuthorId || (await hasWithdrawnLike(transaction, postId, userId))) return;
    await sendNotification(context, transaction, [postAuthorId], {
      kind: 'like',
      subjectId: postId,
      postId,
    });
  });

  events.subscribe(postUnlikedEvent, async (transaction, { postId, postAuthorId, userId }) => {
    await insertWithdrawnLike(transaction, postId, userId);
    await publishNotificationsChanged(context, transaction, [postAuthorId]);
  });

  events.subscribe(
    commentCreatedEvent,
    (transaction, { commentId, postId, postAuthorId, authorId }) =>
      sendNotification(context, transaction, [postAuthorId], {
        kind: 'comment',
        subjectId: commentId,
        actorId: authorId,
        postId,
        commentId,
      }),
  );

  events.subscribe(
    postMentionEvent,
    async (transaction, { userIds, postId, postAuthorId, commentId, authorId }) => {
      // The post's author is already notified of the comment itself.
      const recipientIds = userIds.filter(userId => userId !== postAuthorId);
      await sendNotification(context, transaction, recipientIds, {
        kind: 'mention',
        subjectId: commentId ?? postId,
        actorId: authorId,
        postId,
        commentId,
      });
    },
  );

  events.subscribe(followChangedEvent, async (transaction, { change, followerId, followeeId }) => {
    if (change === 'accepted') {
      await sendNotification(context, transaction, [followerId], {
        kind: 'followAccepted',
        subjectId: followeeId,
        actorId: followeeId,
      });
    } else if (change !== 'removed') {
      await sendNotification(context, transaction, [followeeId], {
        kind: 'follow',
        subjectId: followerId,
        actorId: followerId,
      });
    }
  });

  events.subscribe(
    messageSentEvent,
    async (transaction, { messageId, authorId, recipientId, mentionedUserIds }) => {
      await sendNotification(context, transaction, mentionedUserIds, {
        kind: 'hubMention',
        subjectId: messageId,
        actorId: authorId,
        messageId,
      });
      if (recipientId && (await canReceivePush(context, transaction, [recipientId]))) {
        await enqueueJob(transaction, pushDirectMessageJob, { messageId });
      }
    },
  );

  events.subscribe(liveStartedEvent, (transaction, { sessionId, hostId }) =>
    enqueueJob(transaction, notifyLiveStartJob, { sessionId, hostId }),
  );

  events.subscribe(postDeletingEvent, (transaction, { postId }) =>
    enqueueJob(transaction, refreshBadgesJob, { targetId: postId }),
  );
  events.subscribe(commentDeletingEvent, (transaction, { commentId }) =>
    enqueueJob(transaction, refreshBadgesJob, { targetId: commentId }),
  );
  events.subscribe(messageRemovedEvent, (transaction, { messageId }) =>
    enqueueJob(transaction, refreshBadgesJob, { targetId: messageId }),
  );
  events.subscribe(liveEndedEvent, (transaction, { sessionId }) =>
    enqueueJob(transaction, refreshBadgesJob, { targetId: sessionId }),
  );
}
