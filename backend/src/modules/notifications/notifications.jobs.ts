import { NOTIFICATION_RETENTION_DAYS } from '@afterglow/contract/privacy';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '../../clock';
import type { ServerContext } from '../../context';
import { defineJob, enqueueJob, handleJob, type JobHandler, type Sweep } from '../../jobs';
import { deleteNotificationsBefore, listLiveFollowerIds } from './notifications.queries';
import { sendNotification } from './notifications.service';

const RETENTION_MS = NOTIFICATION_RETENTION_DAYS * DAY_MS;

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

export function createRetentionSweep({ db, clock }: ServerContext): Sweep {
  return {
    name: 'notifications.deleteExpired',
    intervalMs: MINUTE_MS,
    run: () => deleteNotificationsBefore(db, addMilliseconds(clock.now(), -RETENTION_MS)),
  };
}
