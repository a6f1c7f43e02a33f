import { randomUUID } from 'node:crypto';
import type { Page, PageQuery } from '@afterglow/contract/core';
import type {
  ModerationNotice,
  Notification,
  NotificationUserEvents,
} from '@afterglow/contract/notifications';
import type { Post } from '@afterglow/contract/posts';
import type { ServerContext } from '../../context';
import { buildPage, mapPage, type Queryable, type Transaction } from '../../db';
import { enqueueJob } from '../../jobs';
import { publishUserEvent, toUserSummary } from '../accounts';
import { findPosts } from '../posts';
import { buildExcerpt, buildNotificationLink } from './notificationContent';
import {
  insertNotifications,
  markNotificationsRead,
  type NewNotification,
} from './notifications.queries';
import { canReceivePush, pushNotificationsJob } from './push.jobs';
import { listNotificationRows, type NotificationRow } from './visibleNotifications.queries';

export function publishNotificationsChanged(
  context: ServerContext,
  db: Queryable,
  userIds: string[],
): Promise<void> {
  const event: keyof NotificationUserEvents = 'notifications:changed';
  return publishUserEvent(context, db, { userIds, event, payload: {} });
}

export async function sendNotification(
  context: ServerContext,
  transaction: Transaction,
  recipientIds: string[],
  notification: NewNotification,
): Promise<void> {
  if (recipientIds.length === 0) return;
  const rows = await insertNotifications(
    transaction,
    recipientIds,
    notification,
    context.clock.now(),
  );
  if (rows.length === 0) return;

  const notifiedUserIds = rows.map(row => row.recipientId);
  await publishNotificationsChanged(context, transaction, notifiedUserIds);
  if (await canReceivePush(context, transaction, notifiedUserIds)) {
    await enqueueJob(transaction, pushNotificationsJob, {
      notificationIds: rows.map(row => row.id),
    });
  }
}

export function sendModerationNotice(
  context: ServerContext,
  transaction: Transaction,
  recipientIds: string[],
  notice: ModerationNotice,
): Promise<void> {
  return sendNotification(context, transaction, recipientIds, {
    kind: 'moderation',
    subjectId: randomUUID(),
    notice,
  });
}

function countActors(row: NotificationRow, post: Post | undefined): number {
  if (row.kind === 'like' && post) return post.likeCount - (post.isLiked ? 1 : 0);
  return row.actor ? 1 : 0;
}

function toNotification(
  context: ServerContext,
  row: NotificationRow,
  post: Post | undefined,
): Notification {
  return {
    id: row.id,
    kind: row.kind,
    actor: row.actor && toUserSummary(context, row.actor),
    actorCount: countActors(row, post),
    postId: row.postId,
    thumbnailUrl: post?.media[0]?.thumbnailUrl ?? null,
    hubName: row.hubName,
    excerpt: buildExcerpt(row.text),
    notice: row.notice,
    link: buildNotificationLink(row),
    isRead: row.isRead,
    createdAt: row.createdAt,
  };
}

export async function listNotifications(
  context: ServerContext,
  userId: string,
  query: PageQuery,
): Promise<Page<Notification>> {
  const rows = await listNotificationRows(context.db, userId, query, context.clock.now());
  const page = buildPage(rows, query.limit, row => [row.createdAt, row.id]);
  const postIds = new Set(page.items.flatMap(row => row.postId ?? []));
  const posts = await findPosts(context, context.db, userId, [...postIds]);
  return mapPage(page, row =>
    toNotification(
      context,
      row,
      posts.find(post => post.id === row.postId),
    ),
  );
}

export async function readNotifications(
  context: ServerContext,
  userId: string,
  upTo: Date,
): Promise<void> {
  const changedCount = await markNotificationsRead(context.db, userId, upTo);
  if (changedCount > 0) await publishNotificationsChanged(context, context.db, [userId]);
}
