import { NOTIFICATION_RETENTION_DAYS } from '@afterglow/contract/privacy';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '../../clock';
import type { ServerContext } from '../../context';
import { defineJob, enqueueJob, handleJob, type JobHandler, type Sweep } from '../../jobs';
import {
  deleteNotificationsBefore,
  listLiveFollowerIds,
  listUnreadRecipientIds,
} from './notifications.queries';
import { publishNotificationsChanged, sendNotification } from './notifications.service';

const RETENTION_MS = NOTIFICATION_RETENTION_DAYS * DAY_MS;
const PUBLISH_BATCH_SIZE = 1000;

/** Notifies one batch of followers and enqueues the next, so that other jobs run in between. */
export const notifyLiveStartJob = defineJob<{ sessionId: string; hostId: string; cursor?: string }>(
  'notifications.liveStart',
);

export function createLiveStartJob(context: ServerContext): JobHandler {
  return handleJob(notifyLiveStartJob, batch =>
    context.db.runTransaction(async transaction => {
      const { items: followerIds, nextCursor } = await listLiveFollowerIds(transaction, batch);
      await sendNotification(context, transaction, followerIds, {
        kind: 'liveStart',
        subjectId: batch.sessionId,
        actorId: batch.hostId,
        liveSessionId: batch.sessionId,
      });
      if (nextCursor)
        await enqueueJob(transaction, notifyLiveStartJob, { ...batch, cursor: nextCursor });
    }),
  );
}

/** Updates the badges that still count a notification whose target is gone. */
export const refreshBadgesJob = defineJob<{ targetId: string }>('notifications.refreshBadges');

export function createBadgeRefreshJob(context: ServerContext): JobHandler {
  return handleJob(refreshBadgesJob, async ({ targetId }) => {
    const userIds = await listUnreadRecipientIds(context.db, targetId);
    while (userIds.length > 0) {
      await publishNotificationsChanged(context, context.db, userIds.splice(0, PUBLISH_BATCH_SIZE));
    }
  });
}

export function createRetentionSweep({ db, clock }: ServerContext): Sweep {
  return {
    name: 'notifications.deleteExpired',
    intervalMs: MINUTE_MS,
    run: () => deleteNotificationsBefore(db, addMilliseconds(clock.now(), -RETENTION_MS)),
  };
}
