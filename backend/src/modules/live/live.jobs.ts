import { LIVE_COMMENT_RETENTION_DAYS } from '@afterglow/contract/live';
import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS } from '../../clock';
import type { ServerContext } from '../../context';
import { handleJob, type JobHandler, type Sweep } from '../../jobs';
import { deleteCommentsBefore } from './comments.queries';
import { endLive } from './lifecycle.service';
import { syncMedia, syncMediaJob } from './media.service';
import { HEARTBEAT_INTERVAL_MS, sweepPresence } from './presence.service';
import { lockSessionsScheduledBefore } from './sessions.queries';

const MAX_START_DELAY_MS = 2 * HOUR_MS;

function cancelOverdueSessions(context: ServerContext): Promise<void> {
  const cutoff = addMilliseconds(context.clock.now(), -MAX_START_DELAY_MS);
  return context.db.runTransaction(async transaction => {
    for (const { id } of await lockSessionsScheduledBefore(transaction, cutoff)) {
      await endLive(context, transaction, id, 'cancelled');
    }
  });
}

function deleteExpiredComments({ db, clock }: ServerContext): Promise<void> {
  return deleteCommentsBefore(
    db,
    addMilliseconds(clock.now(), -LIVE_COMMENT_RETENTION_DAYS * DAY_MS),
  );
}

export function createLiveJobs(context: ServerContext): JobHandler[] {
  return [handleJob(syncMediaJob, target => syncMedia(context, target))];
}

export function createLiveSweeps(context: ServerContext): Sweep[] {
  return [
    { name: 'live.presence', intervalMs: HEARTBEAT_INTERVAL_MS, run: () => sweepPresence(context) },
    {
      name: 'live.overdueSessions',
      intervalMs: MINUTE_MS,
      run: () => cancelOverdueSessions(context),
    },
    {
      name: 'live.expiredComments',
      intervalMs: MINUTE_MS,
      run: () => deleteExpiredComments(context),
    },
  ];
}
