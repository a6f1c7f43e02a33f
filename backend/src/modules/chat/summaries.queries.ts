import {
  MAX_UNREAD_COUNT,
  type ConversationSummary,
  type ReadState,
} from '@afterglow/contract/chat';
import type { PageQuery } from '@afterglow/contract/core';
import type { ServerContext } from '../../context';
import {
  buildBeforeCursorCondition,
  buildContainsCondition,
  emptySql,
  sql,
  type Queryable,
  type Sql,
} from '../../db';
import { selectUserSummary, type UserSummaryRow } from '../accounts';
import type { ConversationAccess } from './access';
import {
  selectActiveUser,
  selectMessagePreviews,
  toMessagePreview,
  type MessagePreviewRow,
} from './messagePreview';

// The fragments in this file refer to the viewer's conversation_members row as `member`.

export type ConversationSummaryRow = Omit<ConversationSummary, 'lastMessage'> & {
  lastMessage: MessagePreviewRow | null;
};

function buildAuthorCondition(viewerId: string, authorId: Sql): Sql {
  return sql`(
    member.role <> 'member' OR ${authorId} NOT IN (SELECT user_id FROM blocked_user_ids(${viewerId})))`;
}

/** A query for those of `messageIds` that the viewer may read. */
export function selectVisibleMessageIds(viewerId: string, messageIds: string[]): Sql {
  return sql`
    SELECT message.id FROM messages AS message
    JOIN ${selectActiveUser(sql`message.author_id`)} AS author ON true
    JOIN conversations AS conversation ON conversation.id = message.conversation_id
    JOIN conversation_members AS member
      ON member.conversation_id = conversation.id AND member.user_id = ${viewerId}
    WHERE message.id = ANY(${messageIds}) AND message.status = 'visible'
      AND NOT conversation.is_closed
      AND ${buildAuthorCondition(viewerId, sql`message.author_id`)}
      AND (member.peer_id IS NULL
        OR EXISTS (SELECT FROM visible_users(${viewerId}) WHERE id = member.peer_id OFFSET 0))`;
}

function selectUnreadMessages(viewerId: string, columns: Sql, limit: number): Sql {
  return sql`
    SELECT ${columns} FROM messages AS unread
    JOIN ${selectActiveUser(sql`unread.author_id`)} AS author ON true
    WHERE unread.conversation_id = member.conversation_id AND unread.status = 'visible'
      AND unread.sequence > member.read_sequence AND unread.author_id <> member.user_id
      AND ${buildAuthorCondition(viewerId, sql`unread.author_id`)}
    ORDER BY unread.sequence LIMIT ${limit}`;
}

function selectReadStateColumns(viewerId: string): Sql {
  return sql`
    member.read_sequence,
    (SELECT last_sequence FROM conversations WHERE id = member.conversation_id) AS last_sequence,
    (SELECT count(*) FROM (${selectUnreadMessages(viewerId, emptySql, MAX_UNREAD_COUNT)}) AS counted)
      AS unread_count`;
}

/** Selects a ConversationSummaryRow from the viewer's conversation_members row, aliased `member`. */
export function selectSummaryColumns(viewerId: string): Sql {
  const visibleMessages = selectMessagePreviews(sql`
    previewed.conversation_id = member.conversation_id
    AND ${buildAuthorCondition(viewerId, sql`previewed.author_id`)}`);
  return sql`
    member.conversation_id AS id, member.muted, ${selectReadStateColumns(viewerId)},
    (${visibleMessages} ORDER BY previewed.sequence DESC LIMIT 1) AS last_message`;
}

export function toConversationSummary(
  context: ServerContext,
  row: ConversationSummaryRow,
): ConversationSummary {
  const { id, muted, readSequence, lastSequence, unreadCount } = row;
  const lastMessage = row.lastMessage && toMessagePreview(context, row.lastMessage);
  return { id, muted, readSequence, lastSequence, unreadCount, lastMessage };
}

export function getReadState(
  db: Queryable,
  { conversationId, userId }: ConversationAccess,
): Promise<ReadState> {
  return db.queryOne<ReadState>(sql`
    SELECT ${selectReadStateColumns(userId)} FROM conversation_members AS member
    WHERE member.conversation_id = ${conversationId} AND member.user_id = ${userId}`);
}

interface ConversationDetailsRow {
  firstUnreadId: string | null;
  peerReadSequence: number;
  pins: MessagePreviewRow[];
}

export function findConversationDetails(
  db: Queryable,
  { conversationId, userId }: ConversationAccess,
): Promise<ConversationDetailsRow | null> {
  const pins = selectMessagePreviews(sql`
    previewed.conversation_id = member.conversation_id AND previewed.pinned
    AND ${buildAuthorCondition(userId, sql`previewed.author_id`)}`);
  return db.queryOptional(sql`
    SELECT (${selectUnreadMessages(userId, sql`unread.id`, 1)}) AS first_unread_id,
      coalesce(peer.read_sequence, 0) AS peer_read_sequence,
      to_json(ARRAY(${pins} ORDER BY previewed.pin_revision DESC)) AS pins
    FROM conversation_members AS member
    LEFT JOIN conversation_members AS peer
      ON peer.conversation_id = member.conversation_id AND peer.user_id = member.peer_id
    WHERE member.conversation_id = ${conversationId} AND member.user_id = ${userId}`);
}

export function listDirectSummaries(
  db: Queryable,
  userId: string,
  { q: searchText, cursor, limit }: PageQuery & { q: string },
): Promise<(ConversationSummaryRow & { peer: UserSummaryRow; lastMessageAt: string })[]> {
  // In search_text, the handle follows a space instead of an @.
  const term = searchText.normalize('NFKC').replace(/ ?@/, ' ');
  const searchCondition = searchText
    ? sql`AND ${buildContainsCondition(sql`peer.search_text`, term)}`
    : emptySql;
  return db.queryRows(sql`
    SELECT ${selectSummaryColumns(userId)}, member.last_message_at,
      ${selectUserSummary(sql`peer`)} AS peer
    FROM conversation_members AS member
    JOIN visible_users(${userId}) AS peer ON peer.id = member.peer_id
    WHERE member.user_id = ${userId} AND member.last_message_at IS NOT NULL ${searchCondition}
      AND ${buildBeforeCursorCondition(sql`member.last_message_at, member.conversation_id`, cursor)}
    ORDER BY member.last_message_at DESC, member.conversation_id DESC
    LIMIT ${limit + 1}`);
}

export function countUnreadDirectConversations(
  db: Queryable,
  userId: string,
): Promise<{ count: number }> {
  return db.queryOne(sql`
    SELECT count(*) FROM (
      SELECT FROM conversation_members AS member
      JOIN visible_users(${userId}) AS peer ON peer.id = member.peer_id
      JOIN LATERAL (${selectUnreadMessages(userId, emptySql, 1)}) AS first_unread ON true
      WHERE member.user_id = ${userId} AND member.may_have_unread AND NOT member.muted
      LIMIT ${MAX_UNREAD_COUNT}) AS unread_conversation`);
}
