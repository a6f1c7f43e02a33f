import { createHash } from 'node:crypto';
import { canModerate, type Conversation, type ConversationVersion } from '@afterglow/contract/chat';
import { sql, type Queryable } from '../../db';
import { AppError } from '../../errors';
import { selectUserSummary, type UserSummaryRow } from '../accounts';
import { buildDmPolicyCondition } from '../people';

/** What one member may see and do in one conversation. */
export interface ConversationAccess extends Pick<
  Conversation,
  'kind' | 'role' | 'muted' | 'canSend' | 'readSequence' | 'lastSequence' | 'revision'
> {
  conversationId: string;
  userId: string;
  peer: UserSummaryRow | null;
  /** The users whose messages, quotes, pins and reactions this member may not see. */
  hiddenUserIds: Set<string>;
  visibilitySalt: string;
}

type AccessRow = Omit<
  ConversationAccess,
  'conversationId' | 'userId' | 'role' | 'hiddenUserIds'
> & {
  role: ConversationAccess['role'] | null;
  blockedUserIds: string[];
};

/** Throws `not_a_member` for an open hub, and `not_found` for any other refusal. */
export async function getAccess(
  db: Queryable,
  conversationId: string,
  userId: string,
): Promise<ConversationAccess> {
  const row = await db.queryOptional<AccessRow>(sql`
    SELECT conversation.kind, conversation.last_sequence, conversation.revision,
      conversation.visibility_salt, member.role, member.muted, member.read_sequence,
      CASE WHEN peer.id IS NOT NULL THEN ${selectUserSummary(sql`peer`)} END AS peer,
      peer.id IS NULL OR ${buildDmPolicyCondition(sql`peer`, userId)} AS can_send,
      ARRAY(SELECT user_id FROM blocked_user_ids(${userId}) ORDER BY user_id) AS blocked_user_ids
    FROM conversations AS conversation
    LEFT JOIN conversation_members AS member
      ON member.conversation_id = conversation.id AND member.user_id = ${userId}
    LEFT JOIN visible_users(${userId}) AS peer ON peer.id = member.peer_id
    WHERE conversation.id = ${conversationId} AND NOT conversation.is_closed`);
  if (!row || (row.kind === 'direct' && !row.peer)) throw new AppError('not_found');

  const { role, blockedUserIds, ...conversation } = row;
  if (!role) throw new AppError('not_a_member');
  // A block never hides a member from the moderators of their hub.
  const hiddenUserIds = new Set(canModerate(role) ? [] : blockedUserIds);
  return { ...conversation, conversationId, userId, role, hiddenUserIds };
}

export function toConversationVersion(access: ConversationAccess): ConversationVersion {
  const { lastSequence, revision, visibilitySalt, hiddenUserIds } = access;
  // The salt is secret, so the key does not reveal who blocked the member.
  const visibilityKey = createHash('sha256')
    .update([visibilitySalt, access.userId, ...hiddenUserIds].join())
    .digest('base64url');
  return { lastSequence, revision, visibilityKey };
}
