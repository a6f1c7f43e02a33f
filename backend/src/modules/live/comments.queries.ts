import type { LiveComment } from '@afterglow/contract/live';
import { sql, type Queryable } from '../../db';
import { selectUserSummary, type UserSummaryRow } from '../accounts';
import { selectJoinableLive } from './access.queries';

export type LiveCommentRow = Omit<LiveComment, 'author'> & { author: UserSummaryRow };
export type NewLiveComment = Pick<LiveComment, 'id' | 'sessionId' | 'userId' | 'text'>;

const COMMENT_COLUMNS = sql`id, session_id, user_id, text, created_at AS at,
  (SELECT ${selectUserSummary(sql`users`)} FROM users WHERE users.id = user_id) AS author`;

/** Returns null if the author may not comment, or has already sent this `id`. */
export function insertComment(
  db: Queryable,
  { id, sessionId, userId, text }: NewLiveComment,
  createdAt: Date,
): Promise<LiveCommentRow | null> {
  return db.queryOptional(sql`
    INSERT INTO live_comments (id, session_id, user_id, text, created_at)
    SELECT ${id}, session_id, user_id, ${text}, ${createdAt} FROM live_participants
    WHERE session_id = ${sessionId} AND user_id = ${userId} AND NOT is_comment_muted
      AND EXISTS (${selectJoinableLive(sessionId, userId)})
    ON CONFLICT DO NOTHING
    RETURNING ${COMMENT_COLUMNS}`);
}

export function findComment(
  db: Queryable,
  { id, sessionId, userId }: NewLiveComment,
): Promise<LiveCommentRow | null> {
  return db.queryOptional(sql`
    SELECT ${COMMENT_COLUMNS} FROM live_comments
    WHERE user_id = ${userId} AND session_id = ${sessionId} AND id = ${id}`);
}

export function listNewestCommentRows(
  db: Queryable,
  sessionId: string,
  limit: number,
): Promise<LiveCommentRow[]> {
  return db.queryRows(sql`
    SELECT ${COMMENT_COLUMNS} FROM live_comments WHERE session_id = ${sessionId}
    ORDER BY created_at DESC LIMIT ${limit}`);
}

export async function deleteCommentsBefore(db: Queryable, cutoff: Date): Promise<void> {
  await db.execute(sql`DELETE FROM live_comments WHERE created_at < ${cutoff}`);
}
