import { sql, type Queryable } from '../../db';
import { buildDmPolicyCondition } from '../people';
import type { ConversationAccess } from './access';

export async function insertHubConversation(db: Queryable, createdAt: Date): Promise<string> {
  const { id } = await db.queryOne<{ id: string }>(sql`
    INSERT INTO conversations (kind, created_at) VALUES ('hub', ${createdAt}) RETURNING id`);
  return id;
}

/** Violates `conversation_members_peer_unique` when the two users already have a conversation. */
export async function insertDirectConversation(
  db: Queryable,
  userIds: [string, string],
  createdAt: Date,
): Promise<string> {
  // Sorted, so that concurrent attempts insert in the same order and cannot deadlock.
  const [firstId, secondId] = [...userIds].sort();
  const { conversationId } = await db.queryOne<{ conversationId: string }>(sql`
    WITH conversation AS (
      INSERT INTO conversations (kind, created_at) VALUES ('direct', ${createdAt})
      RETURNING id, created_at)
    INSERT INTO conversation_members (conversation_id, user_id, peer_id, role, joined_at)
    SELECT id, user_id, peer_id, 'owner', created_at
    FROM conversation, unnest(${[firstId, secondId]}::uuid[], ${[secondId, firstId]}::uuid[])
      AS pair (user_id, peer_id)
    RETURNING conversation_id`);
  return conversationId;
}

/** Returns null when `userId` may not see `peerId`. */
export function findPeer(
  db: Queryable,
  userId: string,
  peerId: string,
): Promise<{ conversationId: string | null; canSend: boolean } | null> {
  return db.queryOptional(sql`
    SELECT member.conversation_id, ${buildDmPolicyCondition(sql`peer`, userId)} AS can_send
    FROM visible_users(${userId}) AS peer
    LEFT JOIN conversation_members AS member ON member.user_id = ${userId} AND member.peer_id = peer.id
    WHERE peer.id = ${peerId}`);
}

/** Returns both members of a direct conversation, given one of them, and nothing for a hub. */
export async function listDirectMemberIds(
  db: Queryable,
  conversationId: string,
  userId: string,
): Promise<string[]> {
  const member = await db.queryOptional<{ peerId: string | null }>(sql`
    SELECT peer_id FROM conversation_members
    WHERE conversation_id = ${conversationId} AND user_id = ${userId}`);
  return member?.peerId ? [userId, member.peerId] : [];
}

export async function recordDirectMessage(
  db: Queryable,
  { conversationId, userId: authorId }: ConversationAccess,
  sequence: number,
  createdAt: Date,
): Promise<void> {
  await db.execute(sql`
    UPDATE conversation_members SET last_message_at = ${createdAt},
      received_sequence = CASE WHEN user_id = ${authorId} THEN received_sequence ELSE ${sequence} END
    WHERE conversation_id = ${conversationId}`);
}

export async function updateClosed(
  db: Queryable,
  conversationId: string,
  isClosed: boolean,
): Promise<void> {
  await db.execute(
    sql`UPDATE conversations SET is_closed = ${isClosed} WHERE id = ${conversationId}`,
  );
}

/** Replaces the salt of each conversation that shows the user, and returns their ids. */
export async function replaceVisibilitySalts(db: Queryable, userId: string): Promise<string[]> {
  const rows = await db.queryRows<{ id: string }>(sql`
    UPDATE conversations SET visibility_salt = gen_random_uuid()
    WHERE id IN (
      SELECT conversation_id FROM messages WHERE author_id = ${userId}
      UNION SELECT conversation_id FROM conversation_members WHERE peer_id = ${userId}
      UNION SELECT conversation_id FROM message_reactions JOIN messages ON id = message_id
        WHERE user_id = ${userId})
    RETURNING id`);
  return rows.map(row => row.id);
}

export function listDirectConversationsOf(
  db: Queryable,
  userId: string,
): Promise<{ conversationId: string; peerId: string }[]> {
  return db.queryRows(sql`
    SELECT conversation_id, peer_id FROM conversation_members
    WHERE user_id = ${userId} AND peer_id IS NOT NULL`);
}

export async function deleteMembers(db: Queryable, conversationId: string): Promise<void> {
  await db.execute(sql`DELETE FROM conversation_members WHERE conversation_id = ${conversationId}`);
}

export function deleteLatestMessages(
  db: Queryable,
  conversationId: string,
  limit: number,
): Promise<{ mediaId: string | null }[]> {
  return db.queryRows(sql`
    DELETE FROM messages WHERE id = ANY(ARRAY(
      SELECT id FROM messages WHERE conversation_id = ${conversationId}
      ORDER BY sequence DESC LIMIT ${limit}))
    RETURNING media_id`);
}

export async function deleteConversationRow(db: Queryable, conversationId: string): Promise<void> {
  await db.execute(sql`DELETE FROM conversations WHERE id = ${conversationId}`);
}
