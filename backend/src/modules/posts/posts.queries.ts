import type { NewPost, PostKind, PostStatus, PostVisibility } from '@afterglow/contract/posts';
import { extractTags } from '@afterglow/contract/text';
import { sql, type Queryable, type Sql, type Transaction } from '../../db';
import { selectPostColumns, type PostRow } from './postView';

export interface StoredPost {
  id: string;
  authorId: string;
  kind: PostKind;
  mediaIds: string[];
  caption: string;
  visibility: PostVisibility;
  status: PostStatus;
}

/** Returns false when the id exists already. */
export async function insertPost(
  db: Queryable,
  authorId: string,
  { id, kind, mediaIds, caption, visibility }: NewPost,
  now: Date,
): Promise<boolean> {
  const rowCount = await db.execute(sql`
    INSERT INTO posts (
      id, author_id, kind, media_ids, caption, tags, visibility, visibility_set_at, status,
      created_at)
    SELECT ${id}, id, ${kind}, ${mediaIds}, ${caption}, ${extractTags(caption)},
      coalesce(${visibility}, CASE WHEN is_private THEN 'followers' ELSE 'public' END), ${now},
      'uploading', ${now}
    FROM users WHERE id = ${authorId}
    ON CONFLICT (id) DO NOTHING`);
  return rowCount > 0;
}

/** Also locks the author, whose status and privacy decide where the post is listed. */
export function lockPost(transaction: Transaction, postId: string): Promise<StoredPost | null> {
  return transaction.queryOptional(sql`
    SELECT post.id, post.author_id, post.kind, post.media_ids, post.caption, post.visibility,
      post.status
    FROM users AS author JOIN posts AS post ON post.author_id = author.id
    WHERE post.id = ${postId}
    FOR SHARE OF author FOR NO KEY UPDATE OF post`);
}

export async function findPostIdAwaitingMedia(
  db: Queryable,
  mediaId: string,
): Promise<string | null> {
  const row = await db.queryOptional<{ id: string }>(sql`
    SELECT id FROM posts WHERE status = 'uploading' AND media_ids @> ARRAY[${mediaId}::uuid]`);
  return row?.id ?? null;
}

export function getMediaProgress(
  db: Queryable,
  mediaIds: string[],
): Promise<{ isReady: boolean; failureCode: string | null }> {
  return db.queryOne(sql`
    SELECT bool_and(status = 'ready') AS is_ready, min(error_code) AS failure_code
    FROM media WHERE id = ANY (${mediaIds})`);
}

export async function markPostReady(
  db: Queryable,
  postId: string,
  createdAt: Date,
  expiresAt: Date | null,
): Promise<void> {
  await db.execute(sql`
    UPDATE posts SET status = 'ready', created_at = ${createdAt}, expires_at = ${expiresAt}
    WHERE id = ${postId}`);
}

export async function markPostFailed(
  db: Queryable,
  postId: string,
  failureCode: string,
): Promise<void> {
  await db.execute(sql`
    UPDATE posts SET status = 'failed', failure_code = ${failureCode} WHERE id = ${postId}`);
}

export async function markPostDeleted(db: Queryable, postId: string): Promise<void> {
  await db.execute(sql`
    UPDATE posts SET status = 'deleted', media_ids = '{}', caption = '', tags = '{}',
      like_count = 0, comment_count = 0, view_count = 0
    WHERE id = ${postId}`);
  await db.execute(sql`
    WITH deleted_likes AS (DELETE FROM likes WHERE post_id = ${postId}),
      deleted_comments AS (DELETE FROM comments WHERE post_id = ${postId}),
      deleted_views AS (DELETE FROM story_views WHERE post_id = ${postId}),
      deleted_tags AS (DELETE FROM post_tags WHERE post_id = ${postId})
    DELETE FROM feed_entries WHERE post_id = ${postId}`);
}

export async function updateModerationStatus(
  db: Queryable,
  postId: string,
  status: 'hidden' | 'ready',
  hiddenReason: string | null,
): Promise<void> {
  await db.execute(sql`
    UPDATE posts SET status = ${status}, hidden_reason = ${hiddenReason} WHERE id = ${postId}`);
}

export async function updatePostContent(
  db: Queryable,
  { id, caption, visibility }: StoredPost,
  now: Date,
): Promise<void> {
  // An unchanged `public` keeps its time, or an edit would expose an older post of a private account.
  await db.execute(sql`
    UPDATE posts SET caption = ${caption}, tags = ${extractTags(caption)}, visibility = ${visibility},
      visibility_set_at = CASE WHEN visibility = ${visibility} THEN visibility_set_at ELSE ${now} END
    WHERE id = ${id}`);
}

/** Selects those of the posts that the viewer may see, and their own in any status. */
export function selectReadablePosts(viewerId: string | null, postIds: string[], now: Date): Sql {
  return sql`
    SELECT * FROM posts AS requested
    WHERE id = ANY (${postIds}) AND (
      author_id = ${viewerId}
      OR (SELECT true FROM visible_posts(${viewerId}, ${now}) WHERE id = requested.id))`;
}

export function listPostRows(
  db: Queryable,
  viewerId: string | null,
  postIds: string[],
  now: Date,
): Promise<PostRow[]> {
  return db.queryRows(sql`
    SELECT ${selectPostColumns(viewerId)}
    FROM (${selectReadablePosts(viewerId, postIds, now)}) AS post`);
}

/** Returns those of `userIds` who may see the post. */
export async function filterPostAudience(
  db: Queryable,
  postId: string,
  userIds: string[],
  now: Date,
): Promise<string[]> {
  const rows = await db.queryRows<{ userId: string }>(sql`
    SELECT user_id FROM unnest(${userIds}::uuid[]) AS user_id
    WHERE EXISTS (SELECT FROM visible_posts(user_id, ${now}) WHERE id = ${postId})`);
  return rows.map(row => row.userId);
}
