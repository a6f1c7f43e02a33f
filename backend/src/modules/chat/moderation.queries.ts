import type { MessageKind } from '@afterglow/contract/chat';
import { sql, type Queryable } from '../../db';
import { selectUserSummary, type UserSummaryRow } from '../accounts';
import type { MessageStatus } from './changes.queries';

const CONTEXT_MESSAGE_COUNT = 5;

interface ModeratedMessage {
  id: string;
  conversationId: string;
  hubId: string | null;
  author: UserSummaryRow;
  kind: MessageKind;
  body: string;
  mediaId: string | null;
  status: MessageStatus;
  createdAt: string;
}

/** What a member has received stays reportable, so only a block that predates the message counts. */
export async function canReportMessage(
  db: Queryable,
  reporterId: string,
  messageId: string,
): Promise<boolean> {
  const rowCount = await db.execute(sql`
    SELECT FROM messages JOIN conversation_members USING (conversation_id)
    WHERE messages.id = ${messageId} AND status = 'visible' AND user_id = ${reporterId}
      AND (role <> 'member' OR NOT EXISTS (
        SELECT FROM blocks
        WHERE (blocker_id, blocked_id) IN ((user_id, author_id), (author_id, user_id))
          AND blocks.created_at < messages.created_at))`);
  return rowCount > 0;
}

/** For staff: the message, last, after the five undeleted messages that precede it. */
export function listMessageWithContext(
  db: Queryable,
  messageId: string,
): Promise<ModeratedMessage[]> {
  return db.queryRows<ModeratedMessage>(sql`
    SELECT message.id, message.conversation_id, message.kind, message.body, message.media_id,
      message.status, message.created_at, ${selectUserSummary(sql`author`)} AS author,
      CASE WHEN conversation.kind = 'hub' THEN conversation.id END AS hub_id
    FROM messages AS target
    JOIN conversations AS conversation ON conversation.id = target.conversation_id
    JOIN LATERAL (
      SELECT * FROM messages
      WHERE conversation_id = target.conversation_id AND sequence <= target.sequence
        AND (status <> 'deleted' OR id = target.id)
      ORDER BY sequence DESC LIMIT ${CONTEXT_MESSAGE_COUNT + 1}) AS message ON true
    JOIN users AS author ON author.id = message.author_id
    WHERE target.id = ${messageId}
    ORDER BY message.sequence`);
}
