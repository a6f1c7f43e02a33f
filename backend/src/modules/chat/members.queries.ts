import type { MemberRole } from '@afterglow/contract/chat';
import { sql, type Queryable } from '../../db';
import { selectUserSummary, type UserSummaryRow } from '../accounts';
import type { ConversationAccess } from './access';

const MENTION_SUGGESTION_COUNT = 6;
const RECENT_MESSAGE_COUNT = 200;

export async function findMemberRole(
  db: Queryable,
  conversationId: string,
  userId: string,
): Promise<MemberRole | null> {
  const row = await db.queryOptional<{ role: MemberRole }>(sql`
    SELECT role FROM conversation_members
    WHERE conversation_id = ${conversationId} AND user_id = ${userId}`);
  return row?.role ?? null;
}

/** Earlier messages count as read. */
export async function insertMember(
  db: Queryable,
  conversationId: string,
  member: { userId: string; role: MemberRole; joinedAt: Date },
): Promise<void> {
  await db.execute(sql`
    INSERT INTO conversation_members (conversation_id, user_id, role, read_sequence, joined_at)
    SELECT id, ${member.userId}, ${member.role}, last_sequence, ${member.joinedAt}
    FROM conversations WHERE id = ${conversationId}`);
}

export async function updateMemberRole(
  db: Queryable,
  conversationId: string,
  userId: string,
  role: MemberRole,
): Promise<void> {
  await db.execute(sql`
    UPDATE conversation_members SET role = ${role}
    WHERE conversation_id = ${conversationId} AND user_id = ${userId}`);
}

export async function updateMemberMuted(
  db: Queryable,
  { conversationId, userId }: ConversationAccess,
  muted: boolean,
): Promise<void> {
  await db.execute(sql`
    UPDATE conversation_members SET muted = ${muted}
    WHERE conversation_id = ${conversationId} AND user_id = ${userId}`);
}

/** Returns false when the member had already read that far. */
export async function advanceReadSequence(
  db: Queryable,
  { conversationId, userId }: ConversationAccess,
  sequence: number,
): Promise<boolean> {
  const rowCount = await db.execute(sql`
    UPDATE conversation_members SET read_sequence = ${sequence}
    WHERE conversation_id = ${conversationId} AND user_id = ${userId} AND read_sequence < ${sequence}`);
  return rowCount > 0;
}

export async function deleteMember(
  db: Queryable,
  conversationId: string,
  userId: string,
): Promise<void> {
  await db.execute(sql`
    DELETE FROM conversation_members
    WHERE conversation_id = ${conversationId} AND user_id = ${userId}`);
}

export async function filterMemberIds(
  db: Queryable,
  conversationId: string,
  userIds: string[],
): Promise<string[]> {
  const rows = await db.queryRows<{ userId: string }>(sql`
    SELECT user_id FROM conversation_members
    WHERE conversation_id = ${conversationId} AND user_id = ANY(${userIds})`);
  return rows.map(row => row.userId);
}

/** Recent authors match by name or handle and come first. Other members match by handle. */
export async function listMentionCandidates(
  db: Queryable,
  { conversationId, userId }: ConversationAccess,
  prefix: string,
): Promise<UserSummaryRow[]> {
  const isOtherMember = sql`candidate.id <> ${userId} AND EXISTS (
    SELECT FROM conversation_members
    WHERE conversation_id = ${conversationId} AND user_id = candidate.id)`;
  const rows = await db.queryRows<{ summary: UserSummaryRow }>(sql`
    WITH recent_author AS (
      SELECT author_id AS id, max(sequence) AS sequence FROM (
        SELECT author_id, sequence FROM messages
        WHERE conversation_id = ${conversationId} AND status = 'visible'
        ORDER BY sequence DESC LIMIT ${RECENT_MESSAGE_COUNT}) AS recent
      GROUP BY author_id),
    handle_match AS (
      SELECT candidate.id FROM visible_users(${userId}) AS candidate
      WHERE candidate.handle >= ${prefix} AND candidate.handle < ${`${prefix}~`} AND ${isOtherMember}
      LIMIT ${MENTION_SUGGESTION_COUNT})
    SELECT ${selectUserSummary(sql`person`)} AS summary
    FROM (recent_author FULL JOIN handle_match USING (id)) AS found,
      LATERAL (
        SELECT * FROM visible_users(${userId}) AS candidate
        WHERE candidate.id = found.id AND ${isOtherMember} OFFSET 0) AS person
    WHERE starts_with(person.handle, ${prefix})
      OR strpos(' ' || fold_search_text(person.display_name), ' ' || fold_search_text(${prefix})) > 0
    ORDER BY found.sequence DESC NULLS LAST, person.handle
    LIMIT ${MENTION_SUGGESTION_COUNT}`);
  return rows.map(row => row.summary);
}
