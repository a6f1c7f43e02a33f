import { z } from 'zod';
import { userSummarySchema } from '../accounts';
import { createPageSchema, defineRoute, idSchema, pageQuerySchema, timestampSchema } from '../core';
import { reportReasonSchema, reportTargetTypeSchema } from '../moderation';

/** The badge shows "99+" from here on, so counting stops. */
export const MAX_UNREAD_NOTIFICATION_COUNT = 100;

const removableTargetTypeSchema = reportTargetTypeSchema.exclude(['user', 'aiMessage']);

const moderationNoticeSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.enum(['reportActioned', 'reportDismissed']),
    targetType: reportTargetTypeSchema,
  }),
  z.object({
    kind: z.literal('contentRemoved'),
    targetType: removableTargetTypeSchema,
    targetId: idSchema,
    reason: reportReasonSchema,
  }),
  z.object({
    kind: z.literal('contentRestored'),
    targetType: removableTargetTypeSchema.exclude(['session']),
    targetId: idSchema,
  }),
]);
export type ModerationNotice = z.output<typeof moderationNoticeSchema>;

const notificationKindSchema = z.enum([
  'like',
  'comment',
  'mention',
  'follow',
  'followRequest',
  'followAccepted',
  'liveStart',
  'hubMention',
  'exportReady',
  'moderation',
]);
export type NotificationKind = z.output<typeof notificationKindSchema>;

const notificationSchema = z.object({
  id: idSchema,
  kind: notificationKindSchema,
  /** For `like`, the latest of `actorCount` people. Null for a notice from Afterglow. */
  actor: userSummarySchema.nullable(),
  actorCount: z.int(),
  postId: idSchema.nullable(),
  thumbnailUrl: z.string().nullable(),
  hubName: z.string().nullable(),
  /** The start of the comment, caption, message or live title. */
  excerpt: z.string().nullable(),
  notice: moderationNoticeSchema.nullable(),
  /** The deep link to the target. */
  link: z.string(),
  isRead: z.boolean(),
  createdAt: timestampSchema,
});
export type Notification = z.output<typeof notificationSchema>;

export interface PushMessage {
  /** A later push with the same id replaces this one. */
  id: string;
  title: string;
  body: string;
  /** The deep link that a tap opens. */
  link: string;
}

export const notificationRoutes = {
  listNotifications: defineRoute({
    method: 'get',
    path: '/notifications',
    summary: 'List notifications, newest first',
    access: 'member',
    query: pageQuerySchema,
    response: createPageSchema(notificationSchema),
  }),
  getUnreadCount: defineRoute({
    method: 'get',
    path: '/notifications/unread-count',
    summary: 'Count unread notifications, up to 100',
    access: 'member',
    response: z.object({ unreadCount: z.int() }),
  }),
  markRead: defineRoute({
    method: 'post',
    path: '/notifications/read',
    summary: 'Mark the notifications up to a time as read',
    access: 'member',
    body: z.object({ upTo: timestampSchema }),
  }),
  registerPushToken: defineRoute({
    method: 'put',
    path: '/me/push-token',
    summary: 'Send pushes to this installation until its session ends',
    access: 'member',
    body: z.object({ token: z.string().regex(/^[\x21-\x7e]{1,2048}$/) }),
  }),
};

export interface NotificationUserEvents {
  'notifications:changed': Record<string, never>;
}
