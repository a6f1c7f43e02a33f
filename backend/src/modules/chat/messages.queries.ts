import type { MemberRole, MessageReaction, NewMessage } from '@afterglow/contract/chat';
import { sql, type Queryable, type Sql, type Transaction } from '../../db';
import { selectUserSummary } from '../accounts';
import { selectMedia, type MediaRow } from '../media';
import type { ConversationAccess } from './access';
import { selectActiveUser, selectMessagePreviews, type MessagePreviewRow } from './messagePreview';

/** A message before it is adapted to a viewer. */
export interface MessageRow extends MessagePreviewRow {
  conversationId: string;
  authorRole: MemberRole;
  revision: number;
  media: MediaRow | null;
  replyToId: string | null;
  replyTo: MessagePreviewRow | null;
  storyId: string | null;
  reactions: { emoji: MessageReaction; userIds: string[] }[] | null;
  pinned: boolean;
  pinRevision: number | null;
  /** Deleted, hidden, or written by an account that is not active. */
  isRemoved: boolean;
}

/** `source` is a query for rows of `messages`. The result is in sequence order. */
function queryMessages(db: Queryable, source: Sql): Promise<MessageRow[]> {
  return db.queryRows<MessageRow>(sql`
    WITH message AS (${source})
    SELECT message.id, message.conversation_id, message.sequence, message.revision, message.kind,
      message.body, message.reply_to_id, message.story_id, message.pinned, message.pin_revision,
      message.created_at, ${selectUserSummary(sql`author`)} AS author,
      message.status <> 'visible' OR author.id IS NULL AS is_removed,
      coalesce((
        SELECT role FROM conversation_members
        WHERE conversation_id = message.conversation_id AND user_id = message.author_id
      ), 'member') AS author_role,
      (SELECT ${selectMedia(sql`media`)} FROM media WHERE media.id = message.media_id) AS media,
      (${selectMessagePreviews(sql`previewed.id = message.reply_to_id`)}) AS reply_to,
      CASE WHEN message.revision > 0 THEN (
        SELECT json_agg(json_build_object('emoji', emoji, 'userIds', user_ids) ORDER BY first_at, emoji)
        FROM (
          SELECT emoji, array_agg(user_id) AS user_ids, min(reaction.created_at) AS first_at
          FROM message_reactions AS reaction
          JOIN ${selectActiveUser(sql`reaction.user_id`)} AS reactor ON true
          WHERE reaction.message_id = message.id GROUP BY emoji) AS emoji_group
      ) END AS reactions
    FROM message
    LEFT JOIN ${selectActiveUser(sql`message.author_id`)} AS author ON true
    ORDER BY message.sequence`);
}

export async function findMessage(db: Queryable, messageId: string): Promise<MessageRow | null> {
  const [row] = await queryMessages(db, sql`SELECT * FROM messages WHERE id = ${messageId}`);
  return row ?? null;
}

/** Also finds a removed message, which remains a valid cursor and reply target. */
export async function findSequence(
  db: Queryable,
  conversationId: string,
  messageId: string,
): Promise<number | null> {
  const row = await db.queryOptional<{ sequence: number; conversationId: string }>(sql`
    SELECT sequence, conversation_id FROM messages WHERE id = ${messageId}`);
  return row?.conversationId === conversationId ? row.sequence : null;
}

/** Lists the `limit` visible messages nearest to `sequence` on one side of it, excluding it. */
export function listAdjacentMessages(
  db: Queryable,
  access: ConversationAccess,
  range: { side: 'before' | 'after'; sequence: number; limit: number },
): Promise<MessageRow[]> {
  const rangeClause =
    range.side === 'before'
      ? sql`sequence < ${range.sequence} ORDER BY sequence DESC`
      : sql`sequence > ${range.sequence} ORDER BY sequence`;
  return queryMessages(
    db,
    sql`
      SELECT messages.* FROM messages
      JOIN ${selectActiveUser(sql`messages.author_id`)} AS author ON true
      WHERE conversation_id = ${access.conversationId} AND messages.status = 'visible'
        AND author_id <> ALL(${[...access.hiddenUserIds]}::uuid[]) AND ${rangeClause}
      LIMIT ${range.limit}`,
  );
}

export function listChangedMessages(
  db: Queryable,
  conversationId: string,
  afterRevision: number,
  limit: number,
): Promise<MessageRow[]> {
  return queryMessages(
    db,
    sql`
      SELECT * FROM messages
      WHERE conversation_id = ${conversationId} AND revision > 0 AND revision > ${afterRevision}
      ORDER BY revision LIMIT ${limit}`,
  );
}

/** One statement, so that the new and the changed messages come from the same snapshot. */
export function listNewAndChangedMessages(
  db: Queryable,
  conversationId: string,
  after: { sequence: number; revision: number },
): Promise<MessageRow[]> {
  return queryMessages(
    db,
    sql`
      SELECT messages.* FROM conversations AS conversation, LATERAL (
        SELECT * FROM messages
        WHERE conversation_id = conversation.id
          AND sequence > ${after.sequence} AND sequence <= conversation.last_sequence
        UNION ALL
        SELECT * FROM messages
        WHERE conversation_id = conversation.id AND sequence <= ${after.sequence} AND revision > 0
          AND revision > ${after.revision} AND revision <= conversation.revision
        OFFSET 0) AS messages
      WHERE conversation.id = ${conversationId}`,
  );
}

/** Locks the conversation until commit. Returns null if it was closed meanwhile. */
export async function insertMessage(
  transaction: Transaction,
  access: ConversationAccess,
  message: NewMessage,
  createdAt: Date,
): Promise<number | null> {
  const mediaId = message.kind === 'text' ? null : message.mediaId;
  const seenSequence = sql`greatest(read_sequence, coalesce(${message.readSequence}, last_sequence))`;
  const row = await transaction.queryOptional<{ sequence: number }>(sql`
    WITH conversation AS (
      UPDATE conversations SET last_sequence = last_sequence + 1
      WHERE id = ${access.conversationId} AND NOT is_closed
      RETURNING id, last_sequence),
    author AS (
      UPDATE conversation_members
      SET read_sequence =
        CASE WHEN ${seenSequence} >= last_sequence - 1 THEN last_sequence ELSE ${seenSequence} END
      FROM conversation WHERE conversation_id = conversation.id AND user_id = ${access.userId})
    INSERT INTO messages (
      id, conversation_id, sequence, author_id, kind, body, media_id, reply_to_id, story_id, created_at)
    SELECT ${message.id}, id, last_sequence, ${access.userId}, ${message.kind}, ${message.body},
      ${mediaId}, ${message.replyToId}, ${message.storyId}, ${createdAt}
    FROM conversation
    RETURNING sequence`);
  return row?.sequence ?? null;
}
