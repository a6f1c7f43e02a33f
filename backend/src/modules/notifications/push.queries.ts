import type { NotificationPrefs } from '@afterglow/contract/accounts';
import type { MessageKind } from '@afterglow/contract/chat';
import type { Language } from '@afterglow/contract/core';
import { sql, type Queryable } from '../../db';
import { selectVisibleNotifications, type NotificationRow } from './visibleNotifications.queries';

interface PushRecipient {
  token: string;
  language: Language;
  notificationPrefs: NotificationPrefs;
}

export interface DirectMessageRow {
  conversationId: string;
  authorId: string;
  authorName: string;
  kind: MessageKind;
  body: string;
}

const PUSH_RECIPIENTS = sql`(
  SELECT users.id AS user_id, push_tokens.token, users.language, users.notification_prefs
  FROM users
  JOIN sessions ON sessions.user_id = users.id
  JOIN push_tokens ON push_tokens.session_id = sessions.id
  WHERE users.status = 'active')`;

/** A token belongs to the session that registered it last, and a session has one token. */
export async function upsertPushToken(
  db: Queryable,
  sessionId: string,
  token: string,
): Promise<void> {
  await db.execute(sql`
    WITH replaced AS (DELETE FROM push_tokens WHERE session_id = ${sessionId} AND token <> ${token})
    INSERT INTO push_tokens (token, session_id) VALUES (${token}, ${sessionId})
    ON CONFLICT (token) DO UPDATE SET session_id = excluded.session_id`);
}

export function deletePushTokens(db: Queryable, tokens: string[]): Promise<number> {
  return db.execute(sql`DELETE FROM push_tokens WHERE token = ANY(${tokens})`);
}

export async function hasPushToken(db: Queryable, userIds: string[]): Promise<boolean> {
  const rowCount = await db.execute(sql`
    SELECT FROM ${PUSH_RECIPIENTS} AS recipient WHERE user_id = ANY(${userIds}) LIMIT 1`);
  return rowCount > 0;
}

/** Returns one row for each token, without the notifications from a hub that the recipient muted. */
export function listPushableNotifications(
  db: Queryable,
  notificationIds: string[],
  now: Date,
): Promise<(NotificationRow & PushRecipient)[]> {
  return db.queryRows(sql`
    SELECT * FROM (${selectVisibleNotifications(now)}) AS visible
    JOIN ${PUSH_RECIPIENTS} AS recipient ON recipient.user_id = visible.recipient_id
    WHERE visible.id = ANY(${notificationIds}) AND NOT EXISTS (
      SELECT FROM hub_members AS member
      WHERE member.hub_id = visible.hub_id AND member.user_id = recipient.user_id AND member.muted)`);
}

/** Returns one row for each token of the recipient, or none if the message is no longer visible. */
export function listPushableDirectMessage(
  db: Queryable,
  messageId: string,
): Promise<(DirectMessageRow & PushRecipient)[]> {
  return db.queryRows(sql`
    SELECT message.conversation_id, message.author_id, message.kind, message.body,
      author.display_name AS author_name, recipient.*
    FROM messages AS message
    JOIN conversation_members AS member
      ON member.conversation_id = message.conversation_id AND member.peer_id = message.author_id
    JOIN ${PUSH_RECIPIENTS} AS recipient ON recipient.user_id = member.user_id
    JOIN visible_users(member.user_id) AS author ON author.id = message.author_id
    WHERE message.id = ${messageId} AND message.status = 'visible' AND NOT member.muted`);
}
