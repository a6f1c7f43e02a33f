import type { Page, PageQuery } from '@afterglow/contract/core';
import { buildBeforeCursorCondition, buildPage, sql, type Queryable } from '../../db';
import { selectPersonColumns, type PersonRow } from '../people';
import { selectIsUserActive } from './engagement.queries';
import type { Viewer } from './postView';

/** Returns false when the like exists already. */
export async function insertLike(
  db: Queryable,
  { viewerId, now }: Viewer,
  postId: string,
): Promise<boolean> {
  const rowCount = await db.execute(sql`
    INSERT INTO likes (post_id, user_id, is_user_active, created_at)
    VALUES (${postId}, ${viewerId}, ${selectIsUserActive(viewerId)}, ${now})
    ON CONFLICT DO NOTHING`);
  return rowCount > 0;
}

/** Returns null when there was no like. */
export function deleteLike(
  db: Queryable,
  userId: string,
  postId: string,
): Promise<{ postAuthorId: string } | null> {
  return db.queryOptional(sql`
    DELETE FROM likes USING posts
    WHERE likes.user_id = ${userId} AND likes.post_id = ${postId} AND posts.id = likes.post_id
    RETURNING posts.author_id AS post_author_id`);
}

export async function listLikerRows(
  db: Queryable,
  viewerId: string,
  postId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<PersonRow>> {
  const rows = await db.queryRows<PersonRow & { createdAt: string }>(sql`
    SELECT ${selectPersonColumns(viewerId)}, likes.created_at
    FROM likes JOIN visible_users(${viewerId}) AS person ON person.id = likes.user_id
    WHERE likes.post_id = ${postId}
      AND ${buildBeforeCursorCondition(sql`likes.created_at, likes.user_id`, cursor)}
    ORDER BY likes.created_at DESC, likes.user_id DESC
    LIMIT ${limit + 1}`);
  return buildPage(rows, limit, row => [row.createdAt, row.summary.id]);
}
