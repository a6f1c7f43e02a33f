import type { PageQuery } from '@afterglow/contract/core';
import {
  MAX_UNREAD_NOTIFICATION_COUNT,
  type Notification,
} from '@afterglow/contract/notifications';
import { buildBeforeCursorCondition, sql, type Queryable, type Sql } from '../../db';
import { selectUserSummary, type UserSummaryRow } from '../accounts';

export interface NotificationRow extends Pick<
  Notification,
  'id' | 'kind' | 'postId' | 'hubName' | 'notice' | 'isRead' | 'createdAt'
> {
  actor: UserSummaryRow | null;
  commentId: string | null;
  messageId: string | null;
  liveSessionId: string | null;
  hubId: string | null;
  text: string | null;
}

/**
 * Selects the NotificationRows whose actor and target their recipient may still see. The list, the
 * badge and pushes all read this. `LIMIT 1` keeps each lateral join a lookup by primary key.
 */
export function selectVisibleNotifications(now: Date): Sql {
  const recipientId = sql`notification.recipient_id`;
  return sql`
    SELECT notification.id, ${recipientId}, notification.post_id, notification.comment_id,
      notification.message_id, notification.live_session_id, notification.notice,
      notification.is_read, notification.created_at,
      CASE WHEN follow.state = 'requested' THEN 'followRequest' ELSE notification.kind END AS kind,
      coalesce(actor.summary, liker.summary) AS actor,
      coalesce(message.hub_id, live.hub_id) AS hub_id, message.hub_name,
      coalesce(comment.text, message.body, live.title, post.caption) AS text
    FROM notifications AS notification
    LEFT JOIN LATERAL (
      SELECT ${selectUserSummary(sql`person`)} AS summary FROM visible_users(${recipientId}) AS person
      WHERE person.id = notification.actor_id LIMIT 1) AS actor ON true
    LEFT JOIN LATERAL (
      SELECT person.summary FROM likes, LATERAL (
        SELECT ${selectUserSummary(sql`candidate`)} AS summary
        FROM visible_users(${recipientId}) AS candidate
        WHERE candidate.id = likes.user_id LIMIT 1) AS person
      WHERE notification.kind = 'like' AND likes.post_id = notification.post_id
        AND likes.user_id <> ${recipientId}
      ORDER BY likes.created_at DESC, likes.user_id DESC LIMIT 1) AS liker ON true
    LEFT JOIN LATERAL (
      SELECT state FROM follows
      WHERE notification.kind = 'follow'
        AND follower_id = notification.actor_id AND followee_id = ${recipientId} LIMIT 1) AS follow ON true
    LEFT JOIN LATERAL (
      SELECT caption FROM visible_posts(${recipientId}, ${now})
      WHERE id = notification.post_id LIMIT 1) AS post ON true
    LEFT JOIN LATERAL (
      SELECT text FROM comments
      WHERE id = notification.comment_id AND status = 'visible' LIMIT 1) AS comment ON true
    LEFT JOIN LATERAL (
      SELECT messages.body, hubs.id AS hub_id, hubs.name AS hub_name FROM messages
      JOIN hubs ON hubs.id = messages.conversation_id AND hubs.closed_at IS NULL
      JOIN hub_members ON hub_members.hub_id = hubs.id AND hub_members.user_id = ${recipientId}
      WHERE messages.id = notification.message_id AND messages.status = 'visible'
      LIMIT 1) AS message ON true
    LEFT JOIN LATERAL (
      SELECT title, hub_id FROM visible_lives(${recipientId})
      WHERE id = notification.live_session_id AND state = 'live' LIMIT 1) AS live ON true
    WHERE (notification.actor_id IS NULL OR actor.summary IS NOT NULL)
      AND (notification.kind <> 'like' OR liker.summary IS NOT NULL)
      AND (notification.kind <> 'follow' OR follow.state IS NOT NULL)
      AND (notification.post_id IS NULL OR post.caption IS NOT NULL)
      AND (notification.comment_id IS NULL OR comment.text IS NOT NULL)
      AND (notification.message_id IS NULL OR message.body IS NOT NULL)
      AND (notification.live_session_id IS NULL OR live.title IS NOT NULL)`;
}

export function listNotificationRows(
  db: Queryable,
  userId: string,
  { cursor, limit }: PageQuery,
  now: Date,
): Promise<NotificationRow[]> {
  return db.queryRows(sql`
    SELECT * FROM (${selectVisibleNotifications(now)}) AS visible
    WHERE recipient_id = ${userId} AND ${buildBeforeCursorCondition(sql`created_at, id`, cursor)}
    ORDER BY created_at DESC, id DESC LIMIT ${limit + 1}`);
}

export function countUnreadNotifications(
  db: Queryable,
  userId: string,
  now: Date,
): Promise<{ unreadCount: number }> {
  return db.queryOne(sql`
    SELECT count(*) AS unread_count FROM (
      SELECT FROM (${selectVisibleNotifications(now)}) AS visible
      WHERE recipient_id = ${userId} AND NOT is_read
      LIMIT ${MAX_UNREAD_NOTIFICATION_COUNT}) AS unread`);
}
