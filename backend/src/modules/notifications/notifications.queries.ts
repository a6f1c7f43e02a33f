import type { Page } from '@afterglow/contract/core';
import type { ModerationNotice, NotificationKind } from '@afterglow/contract/notifications';
import { buildBeforeCursorCondition, buildPage, mapPage, sql, type Queryable } from '../../db';

const FOLLOWER_BATCH_SIZE = 1000;
const DELETE_BATCH_SIZE = 50_000;

export interface NewNotification {
  /** A follow is listed as `followRequest` for as long as it is pending. */
  kind: Exclude<NotificationKind, 'followRequest'>;
  subjectId: string;
  actorId?: string;
  postId?: string;
  commentId?: string | null;
  messageId?: string;
  liveSessionId?: string;
  notice?: ModerationNotice;
}

/**
 * Returns the rows that are new or renewed. A further like renews its post's row, and a repeated
 * follow renews a row that is at least a day old.
 */
export function insertNotifications(
  db: Queryable,
  recipientIds: string[],
  notification: NewNotification,
  now: Date,
): Promise<{ id: string; recipientId: string }[]> {
  const { kind, subjectId, actorId, postId, commentId, messageId, liveSessionId, notice } =
    notification;
  return db.queryRows(sql`
    INSERT INTO notifications (recipient_id, kind, subject_id, actor_id, post_id, comment_id,
      message_id, live_session_id, notice, created_at)
    SELECT id, ${kind}, ${subjectId}, ${actorId}, ${postId}, ${commentId},
      ${messageId}, ${liveSessionId}, ${JSON.stringify(notice)}::jsonb, ${now}
    FROM users WHERE id = ANY(${recipientIds}) AND id IS DISTINCT FROM ${actorId}
    ON CONFLICT (subject_id, kind, recipient_id) DO UPDATE
    SET created_at = excluded.created_at, is_read = false
    WHERE excluded.kind = 'like' OR (excluded.kind IN ('follow', 'followAccepted')
      AND notifications.created_at <= excluded.created_at - interval '1 day')
    RETURNING id, recipient_id`);
}

export function markNotificationsRead(db: Queryable, userId: string, upTo: Date): Promise<number> {
  return db.execute(sql`
    UPDATE notifications SET is_read = true
    WHERE recipient_id = ${userId} AND NOT is_read AND created_at <= ${upTo}`);
}

export function deleteNotificationsBefore(db: Queryable, cutoff: Date): Promise<number> {
  return db.execute(sql`
    DELETE FROM notifications WHERE id = ANY(ARRAY(
      SELECT id FROM notifications WHERE created_at < ${cutoff}
      ORDER BY created_at LIMIT ${DELETE_BATCH_SIZE} FOR UPDATE SKIP LOCKED))`);
}

export function insertWithdrawnLike(
  db: Queryable,
  postId: string,
  userId: string,
): Promise<number> {
  return db.execute(sql`
    INSERT INTO withdrawn_likes (post_id, user_id) VALUES (${postId}, ${userId})
    ON CONFLICT DO NOTHING`);
}

export async function hasWithdrawnLike(
  db: Queryable,
  postId: string,
  userId: string,
): Promise<boolean> {
  const rowCount = await db.execute(sql`
    SELECT FROM withdrawn_likes WHERE post_id = ${postId} AND user_id = ${userId}`);
  return rowCount > 0;
}

/** Returns an empty page once the session has ended. */
export async function listLiveFollowerIds(
  db: Queryable,
  { sessionId, hostId, cursor }: { sessionId: string; hostId: string; cursor?: string },
): Promise<Page<string>> {
  const rows = await db.queryRows<{ followerId: string; createdAt: string }>(sql`
    SELECT follower_id, created_at FROM follows
    WHERE followee_id = ${hostId} AND state = 'active'
      AND ${buildBeforeCursorCondition(sql`created_at, follower_id`, cursor)}
      AND EXISTS (SELECT FROM live_sessions WHERE id = ${sessionId} AND state = 'live')
    ORDER BY created_at DESC, follower_id DESC LIMIT ${FOLLOWER_BATCH_SIZE + 1}`);
  return mapPage(
    buildPage(rows, FOLLOWER_BATCH_SIZE, row => [row.createdAt, row.followerId]),
    row => row.followerId,
  );
}

export async function deleteNotificationsOfSubject(
  db: Queryable,
  subjectId: string,
): Promise<void> {
  await db.execute(sql`DELETE FROM notifications WHERE subject_id = ${subjectId}`);
}

/** `targetId` is the id of a post, a comment, a message or a live session. */
export async function listUnreadRecipientIds(db: Queryable, targetId: string): Promise<string[]> {
  const rows = await db.queryRows<{ recipientId: string }>(sql`
    SELECT DISTINCT recipient_id FROM notifications
    WHERE ${targetId}::uuid IN (post_id, comment_id, message_id, live_session_id) AND NOT is_read`);
  return rows.map(row => row.recipientId);
}
