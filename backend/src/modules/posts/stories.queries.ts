import { idSchema, timestampSchema, type Page, type PageQuery } from '@afterglow/contract/core';
import type { Story, StoryRailEntry } from '@afterglow/contract/posts';
import { z } from 'zod';
import {
  buildBeforeCursorCondition,
  buildPage,
  decodeCursor,
  sql,
  type Queryable,
  type Sql,
} from '../../db';
import { selectUserSummary, type UserSummaryRow } from '../accounts';
import { selectIsUserActive } from './engagement.queries';
import { buildPostPage } from './feeds.queries';
import { limitRows, selectBlockedIds, selectFollowedAuthors } from './fragments';
import { selectReadablePosts } from './posts.queries';
import { selectBlockedRowCount, selectPostColumns, type PostRow, type Viewer } from './postView';

export type StoryRow = PostRow & Pick<Story, 'isSeen' | 'viewCount'>;

export interface StoryRailRow extends Omit<StoryRailEntry, 'author'> {
  author: UserSummaryRow;
  /** 2 for the viewer, 1 for an author with unseen stories, otherwise 0. */
  priority: number;
}

export interface StoryViewerRow {
  viewer: UserSummaryRow;
  viewedAt: string;
}

const dateSchema = timestampSchema.transform(text => new Date(text));
const railCursorSchema = z.object({
  sortedAt: dateSchema,
  priority: z.int32(),
  expiresAt: dateSchema,
  authorId: idSchema,
});

/** All pages sort as of the first one, because watching a story moves its author. */
export async function listRailRows(
  db: Queryable,
  { viewerId, now }: Viewer,
  query: PageQuery,
): Promise<Page<StoryRailRow>> {
  const cursor = query.cursor ? decodeCursor(query.cursor, railCursorSchema) : null;
  const sortedAt = cursor?.sortedAt ?? now;
  const isAfterCursor = cursor
    ? sql`(priority, expires_at, author_id)
        < (${cursor.priority}, ${cursor.expiresAt}::timestamptz, ${cursor.authorId}::uuid)`
    : sql`TRUE`;
  const wasPublishedAtFirstPage = cursor ? sql`story.created_at <= ${sortedAt}` : sql`TRUE`;
  const orderedEntries = sql`
    SELECT * FROM (${selectFollowedAuthors(viewerId)}) AS followed
    CROSS JOIN LATERAL (
      SELECT count(*) AS story_count, max(story.expires_at) AS expires_at,
        bool_or(own_view.viewed_at IS NULL) AS has_unseen,
        CASE WHEN followed.author_id = ${viewerId} THEN 2
          WHEN bool_or(own_view.viewed_at IS NULL OR own_view.viewed_at > ${sortedAt}) THEN 1
          ELSE 0 END AS priority
      FROM visible_posts(${viewerId}, ${now}) AS story
      LEFT JOIN LATERAL (
        SELECT viewed_at FROM story_views WHERE viewer_id = ${viewerId} AND post_id = story.id
        LIMIT 1) AS own_view ON true
      WHERE story.author_id = followed.author_id AND story.kind = 'story'
        AND story.expires_at > ${now} AND ${wasPublishedAtFirstPage}) AS stories
    WHERE story_count > 0 AND ${isAfterCursor}
    ORDER BY priority DESC, expires_at DESC, author_id DESC`;

  const rows = await db.queryRows<StoryRailRow>(sql`
    SELECT (SELECT ${selectUserSummary(sql`users`)} FROM users WHERE id = author_id) AS author,
      story_count, has_unseen, expires_at, priority
    FROM (${limitRows(orderedEntries, query.limit + 1)}) AS entry
    ORDER BY priority DESC, expires_at DESC, author_id DESC`);
  return buildPage(rows, query.limit, ({ priority, expiresAt, author }) => ({
    sortedAt,
    priority,
    expiresAt,
    authorId: author.id,
  }));
}

async function listStoryRows(
  db: Queryable,
  viewerId: string,
  stories: Sql,
  { cursor, limit }: PageQuery,
): Promise<Page<StoryRow>> {
  const rows = await db.queryRows<StoryRow>(sql`
    SELECT ${selectPostColumns(viewerId)},
      EXISTS (SELECT FROM story_views WHERE viewer_id = ${viewerId} AND post_id = post.id)
        AS is_seen,
      CASE WHEN post.author_id = ${viewerId} THEN
        post.view_count - ${selectBlockedRowCount(sql`story_views`, sql`viewer_id`, selectBlockedIds(viewerId))}
      END AS view_count
    FROM (${stories}) AS post
    WHERE post.kind = 'story'
      AND ${buildBeforeCursorCondition(sql`post.created_at, post.id`, cursor)}
    ORDER BY post.created_at DESC, post.id DESC
    LIMIT ${limit + 1}`);
  return buildPostPage(rows, limit);
}

export function listUnexpiredStoryRows(
  db: Queryable,
  { viewerId, now }: Viewer,
  authorId: string,
  query: PageQuery,
): Promise<Page<StoryRow>> {
  const stories = sql`
    SELECT * FROM visible_posts(${viewerId}, ${now})
    WHERE author_id = ${authorId} AND expires_at > ${now}`;
  return listStoryRows(db, viewerId, stories, query);
}

export function listArchivedStoryRows(
  db: Queryable,
  { viewerId, now }: Viewer,
  query: PageQuery,
): Promise<Page<StoryRow>> {
  const stories = sql`
    SELECT * FROM posts
    WHERE author_id = ${viewerId} AND status <> 'deleted'
      AND (status <> 'ready' OR expires_at <= ${now})`;
  return listStoryRows(db, viewerId, stories, query);
}

export async function findStoryRow(
  db: Queryable,
  { viewerId, now }: Viewer,
  storyId: string,
): Promise<StoryRow | undefined> {
  const stories = sql`${selectReadablePosts(viewerId, [storyId], now)} AND status = 'ready'`;
  const { items } = await listStoryRows(db, viewerId, stories, { limit: 1 });
  return items[0];
}

/** Returns false unless the viewer may see the story. A repeated view keeps the first time. */
export async function insertStoryView(
  db: Queryable,
  { viewerId, now }: Viewer,
  storyId: string,
): Promise<boolean> {
  const rowCount = await db.execute(sql`
    WITH story AS (
      SELECT id, author_id FROM posts
      WHERE id = ${storyId} AND kind = 'story' AND status = 'ready'
        AND EXISTS (SELECT FROM visible_posts(${viewerId}, ${now}) WHERE id = ${storyId})
      FOR NO KEY UPDATE),
    inserted AS (
      INSERT INTO story_views (post_id, viewer_id, is_author, is_user_active, viewed_at)
      SELECT id, ${viewerId}, author_id = ${viewerId}, ${selectIsUserActive(viewerId)}, ${now}
      FROM story
      ON CONFLICT DO NOTHING)
    SELECT FROM story`);
  return rowCount > 0;
}

export async function isOwnStory(db: Queryable, userId: string, storyId: string): Promise<boolean> {
  const rowCount = await db.execute(sql`
    SELECT FROM posts
    WHERE id = ${storyId} AND author_id = ${userId} AND kind = 'story' AND status <> 'deleted'`);
  return rowCount > 0;
}

export async function listStoryViewerRows(
  db: Queryable,
  authorId: string,
  storyId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<StoryViewerRow>> {
  const rows = await db.queryRows<StoryViewerRow>(sql`
    SELECT ${selectUserSummary(sql`viewer`)} AS viewer, viewed_at
    FROM story_views JOIN visible_users(${authorId}) AS viewer ON viewer.id = viewer_id
    WHERE post_id = ${storyId} AND NOT is_author
      AND ${buildBeforeCursorCondition(sql`viewed_at, viewer_id`, cursor)}
    ORDER BY viewed_at DESC, viewer_id DESC
    LIMIT ${limit + 1}`);
  return buildPage(rows, limit, row => [row.viewedAt, row.viewer.id]);
}
