import { MAX_PREVIEW_CHARACTERS, type MessagePreview } from '@afterglow/contract/chat';
import { truncateText } from '@afterglow/contract/text';
import type { ServerContext } from '../../context';
import { sql, type Sql } from '../../db';
import { selectUserSummary, toUserSummary, type UserSummaryRow } from '../accounts';

export type MessagePreviewRow = Omit<MessagePreview, 'author'> & { author: UserSummaryRow };

/**
 * A query for MessagePreviewRow JSON values, restricted to visible messages of active authors.
 * `condition` and any clause that the caller appends refer to the alias `previewed`.
 */
export function selectMessagePreviews(condition: Sql): Sql {
  return sql`
    SELECT json_build_object(
      'id', previewed.id, 'sequence', previewed.sequence, 'kind', previewed.kind,
      'body', previewed.body, 'createdAt', previewed.created_at,
      'author', ${selectUserSummary(sql`previewed_author`)}) AS preview
    FROM messages AS previewed
    JOIN ${selectActiveUser(sql`previewed.author_id`)} AS previewed_author ON true
    WHERE previewed.status = 'visible' AND ${condition}`;
}

/** OFFSET keeps the planner from starting the join at users, which would read every message. */
export function selectActiveUser(userId: Sql): Sql {
  return sql`LATERAL (SELECT * FROM visible_users(NULL) WHERE id = ${userId} OFFSET 0)`;
}

export function toMessagePreview(context: ServerContext, row: MessagePreviewRow): MessagePreview {
  return {
    id: row.id,
    sequence: row.sequence,
    kind: row.kind,
    author: toUserSummary(context, row.author),
    body: truncateText(row.body, MAX_PREVIEW_CHARACTERS),
    createdAt: new Date(row.createdAt).toISOString(),
  };
}

/** Lists the visible messages in (afterSequence, lastSequence], without regard to blocks. */
export async function listMessagePreviews(
  context: ServerContext,
  conversationId: string,
  range: { afterSequence: number; lastSequence: number },
): Promise<MessagePreview[]> {
  const previews = selectMessagePreviews(sql`
    previewed.conversation_id = ${conversationId}
    AND previewed.sequence > ${range.afterSequence} AND previewed.sequence <= ${range.lastSequence}`);
  const rows = await context.db.queryRows<{ preview: MessagePreviewRow }>(
    sql`${previews} ORDER BY previewed.sequence`,
  );
  return rows.map(row => toMessagePreview(context, row.preview));
}
