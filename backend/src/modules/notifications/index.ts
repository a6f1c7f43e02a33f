import type { ServerContext, ServerModule } from '../../context';
import {
  createBadgeRefreshJob,
  createLiveStartJob,
  createRetentionSweep,
} from './notifications.jobs';
import { createNotificationRoutes } from './notifications.router';
import { subscribeToNotifiableEvents } from './notifications.subscriptions';
import { createPushJobs } from './push.jobs';

export { deleteNotificationsOfSubject } from './notifications.queries';
export { sendModerationNotice, sendNotification } from './notifications.service';

export function createNotificationsModule(context: ServerContext): ServerModule {
  subscribeToNotifiableEvents(context);
  return {
    routes: createNotificationRoutes(context),
    jobs: [createLiveStartJob(context), createBadgeRefreshJob(context), ...createPushJobs(context)],
    sweeps: [createRetentionSweep(context)],
  };
}
