import type { Page, PageQuery } from '@afterglow/contract/core';
import type { Comment, NewComment } from '@afterglow/contract/posts';
import {
  buildBeforeCursorCondition,
  buildPage,
  sql,
  type Queryable,
  type Sql,
  type Transaction,
} from '../../db';
import { selectUserSummary, type UserSummaryRow } from '../accounts';
import { selectIsUserActive } from './engagement.queries';
import type { CommentReference } from './posts.events';
import type { Viewer } from './postView';

export interface CommentRow extends Omit<Comment, 'authorId' | 'author'> {
  author: UserSummaryRow;
}

const COMMENT_COLUMNS = sql`
  comment.id, comment.post_id, ${selectUserSummary(sql`author`)} AS author, comment.text,
  comment.hidden_reason, comment.created_at`;

function selectReadableComments(viewerId: string): Sql {
  return sql`
    SELECT ${COMMENT_COLUMNS}
    FROM comments AS comment
    JOIN visible_users(${viewerId}) AS author ON author.id = comment.author_id
    WHERE (comment.status = 'visible' OR (comment.status = 'hidden' AND comment.author_id = ${viewerId}))`;
}

/** Returns false when the id exists already. */
export async function insertComment(
  db: Queryable,
  { viewerId, now }: Viewer,
  postId: string,
  { id, text }: NewComment,
): Promise<boolean> {
  const rowCount = await db.execute(sql`
    INSERT INTO comments (id, post_id, author_id, text, is_user_active, created_at)
    VALUES (${id}, ${postId}, ${viewerId}, ${text}, ${selectIsUserActive(viewerId)}, ${now})
    ON CONFLICT (id) DO NOTHING`);
  return rowCount > 0;
}

/** Finds the comment in any status. */
export function findOwnCommentRow(
  db: Queryable,
  authorId: string,
  commentId: string,
): Promise<CommentRow | null> {
  return db.queryOptional(sql`
    SELECT ${COMMENT_COLUMNS}
    FROM comments AS comment JOIN users AS author ON author.id = comment.author_id
    WHERE comment.id = ${commentId} AND comment.author_id = ${authorId}`);
}

export async function listCommentRows(
  db: Queryable,
  viewerId: string,
  postId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<CommentRow>> {
  const rows = await db.queryRows<CommentRow>(sql`
    ${selectReadableComments(viewerId)}
      AND comment.post_id = ${postId}
      AND ${buildBeforeCursorCondition(sql`comment.created_at, comment.id`, cursor)}
    ORDER BY comment.created_at DESC, comment.id DESC
    LIMIT ${limit + 1}`);
  return buildPage(rows, limit, row => [row.createdAt, row.id]);
}

export function lockComment(
  transaction: Transaction,
  commentId: string,
): Promise<(CommentReference & { isDeleted: boolean }) | null> {
  return transaction.queryOptional(sql`
    SELECT comment.id AS comment_id, comment.post_id, comment.author_id,
      post.author_id AS post_author_id, comment.status = 'deleted' AS is_deleted
    FROM posts AS post JOIN comments AS comment ON comment.post_id = post.id
    WHERE comment.id = ${commentId}
    FOR NO KEY UPDATE`);
}

export async function markCommentDeleted(db: Queryable, commentId: string): Promise<void> {
  await db.execute(sql`UPDATE comments SET status = 'deleted', text = '' WHERE id = ${commentId}`);
}

/** The author is shown `reason`. Returns false unless the comment was visible. */
export async function hideComment(
  db: Queryable,
  commentId: string,
  reason: string,
): Promise<boolean> {
  const rowCount = await db.execute(sql`
    UPDATE comments SET status = 'hidden', hidden_reason = ${reason}
    WHERE id = ${commentId} AND status = 'visible'`);
  return rowCount > 0;
}

/** Returns false unless the comment was hidden. */
export async function restoreComment(db: Queryable, commentId: string): Promise<boolean> {
  const rowCount = await db.execute(sql`
    UPDATE comments SET status = 'visible', hidden_reason = NULL
    WHERE id = ${commentId} AND status = 'hidden'`);
  return rowCount > 0;
}
