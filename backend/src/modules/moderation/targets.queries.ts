import type { EvidenceItem, TargetStatus } from '@afterglow/contract/moderation';
import { sql, type Queryable } from '../../db';
import { selectUserSummary, type UserSummaryRow } from '../accounts';

const MAX_LIVE_COMMENT_COUNT = 10;

export interface ContentRow {
  kind: EvidenceItem['kind'];
  author: Omit<UserSummaryRow, 'avatarMediaId'> | null;
  text: string;
  mediaIds?: string[];
  createdAt: string | null;
}

type TargetRow = ContentRow & { status: TargetStatus };

const SELECT_AUTHOR = sql`${selectUserSummary(sql`author`)} AS author`;
const SELECT_STATUS = sql`
  CASE content.status WHEN 'hidden' THEN 'removed' WHEN 'deleted' THEN 'deleted'
    ELSE 'visible' END AS status`;

export function findPostRow(db: Queryable, postId: string): Promise<TargetRow | null> {
  return db.queryOptional(sql`
    SELECT kind, caption AS text, media_ids, content.created_at, ${SELECT_STATUS}, ${SELECT_AUTHOR}
    FROM posts AS content JOIN users AS author ON author.id = author_id
    WHERE content.id = ${postId}`);
}

export function findCommentRow(
  db: Queryable,
  commentId: string,
): Promise<(TargetRow & { postId: string }) | null> {
  return db.queryOptional(sql`
    SELECT 'comment' AS kind, text, post_id, content.created_at, ${SELECT_STATUS}, ${SELECT_AUTHOR}
    FROM comments AS content JOIN users AS author ON author.id = author_id
    WHERE content.id = ${commentId}`);
}

export function findProfileRow(db: Queryable, userId: string): Promise<TargetRow | null> {
  return db.queryOptional(sql`
    SELECT 'user' AS kind, concat_ws(chr(10), display_name, nullif(bio, '')) AS text,
      array_remove(ARRAY[avatar_media_id], NULL) AS media_ids, NULL AS created_at, ${SELECT_AUTHOR},
      CASE status WHEN 'deleted' THEN 'deleted' ELSE 'visible' END AS status
    FROM users AS author WHERE id = ${userId} AND handle IS NOT NULL`);
}

/** A member's last comments in `sessionIds`, oldest first. */
export async function listLiveCommentRows(
  db: Queryable,
  userId: string,
  sessionIds: string[],
): Promise<ContentRow[]> {
  const rows = await db.queryRows<ContentRow>(sql`
    SELECT 'liveComment' AS kind, text, content.created_at, ${SELECT_AUTHOR}
    FROM live_comments AS content JOIN users AS author ON author.id = user_id
    WHERE user_id = ${userId} AND session_id = ANY(${sessionIds}::uuid[])
    ORDER BY content.created_at DESC LIMIT ${MAX_LIVE_COMMENT_COUNT}`);
  return rows.toReversed();
}

export async function listCommentedSessionIds(
  db: Queryable,
  userId: string,
  since: Date,
): Promise<string[]> {
  const rows = await db.queryRows<{ sessionId: string }>(sql`
    SELECT DISTINCT session_id FROM live_comments
    WHERE user_id = ${userId} AND created_at > ${since}`);
  return rows.map(row => row.sessionId);
}
