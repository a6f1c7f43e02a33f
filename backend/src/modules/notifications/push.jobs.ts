import type { NotificationPrefs } from '@afterglow/contract/accounts';
import type { NotificationKind } from '@afterglow/contract/notifications';
import type { Push } from '../../adapters/pushSender';
import type { ServerContext } from '../../context';
import type { Queryable } from '../../db';
import { defineJob, handleJob, type JobHandler } from '../../jobs';
import { composeDirectMessagePush, composeNotificationPush } from './push.messages';
import {
  deletePushTokens,
  hasPushToken,
  listPushableDirectMessage,
  listPushableNotifications,
} from './push.queries';

export const pushNotificationsJob = defineJob<{ notificationIds: string[] }>('notifications.push', {
  maxAttempts: 6,
});
export const pushDirectMessageJob = defineJob<{ messageId: string }>(
  'notifications.pushDirectMessage',
  { maxAttempts: 6 },
);

/** Notices about the member's own account have no switch. */
const PREFERENCE_BY_KIND: Record<NotificationKind, keyof NotificationPrefs | null> = {
  like: 'likes',
  comment: 'comments',
  mention: 'comments',
  follow: 'follows',
  followRequest: 'follows',
  followAccepted: 'follows',
  liveStart: 'liveStarts',
  hubMention: 'hubMentions',
  exportReady: null,
  moderation: null,
};

/** False when a push job for these users would have nothing to do. */
export async function canReceivePush(
  { adapters }: ServerContext,
  db: Queryable,
  userIds: string[],
): Promise<boolean> {
  return adapters.pushSender !== null && hasPushToken(db, userIds);
}

async function sendPushes({ adapters, db }: ServerContext, pushes: Push[]): Promise<void> {
  if (!adapters.pushSender || pushes.length === 0) return;
  const { invalidTokens } = await adapters.pushSender.sendPushes(pushes);
  if (invalidTokens.length > 0) await deletePushTokens(db, invalidTokens);
}

export function createPushJobs(context: ServerContext): JobHandler[] {
  return [
    handleJob(pushNotificationsJob, async ({ notificationIds }) => {
      const rows = await listPushableNotifications(
        context.db,
        notificationIds,
        context.clock.now(),
      );
      const pushes = rows
        .filter(({ kind, notificationPrefs }) => {
          const preference = PREFERENCE_BY_KIND[kind];
          return preference === null || notificationPrefs[preference];
        })
        .map(row => ({ token: row.token, message: composeNotificationPush(row, row.language) }));
      await sendPushes(context, pushes);
    }),

    handleJob(pushDirectMessageJob, async ({ messageId }) => {
      const rows = await listPushableDirectMessage(context.db, messageId);
      const pushes = rows
        .filter(row => row.notificationPrefs.dms)
        .map(row => ({ token: row.token, message: composeDirectMessagePush(row, row.language) }));
      await sendPushes(context, pushes);
    }),
  ];
}
