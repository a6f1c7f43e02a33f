import type { Page, PageQuery } from '@afterglow/contract/core';
import type { ListedPostKind } from '@afterglow/contract/posts';
import { addMilliseconds } from '../../clock';
import {
  buildBeforeCursorCondition,
  buildPage,
  decodeTimeCursor,
  sql,
  type Queryable,
  type Sql,
} from '../../db';
import { limitRows, selectFollowedAuthors } from './fragments';
import { selectPostReferenceColumns, type PostReferenceRow, type Viewer } from './postView';
import { isWithinRecentPeriod } from './recentEntries.queries';
import { SCAN_WINDOW_MS, selectTopEntries } from './topEntries.queries';

type DatedPostRow = PostReferenceRow & { createdAt: string };

/** Joins `post`, the row for `candidate.post_id`, if the viewer may see it. */
export function joinVisiblePost({ viewerId, now }: Viewer): Sql {
  // LIMIT keeps this a primary key lookup for each candidate, whatever the planner estimates.
  return sql`CROSS JOIN LATERAL (
    SELECT * FROM visible_posts(${viewerId}, ${now}) WHERE id = candidate.post_id LIMIT 1) AS post`;
}

export function buildPostPage<Row extends DatedPostRow>(rows: Row[], limit: number): Page<Row> {
  return buildPage(rows, limit, row => [row.createdAt, row.id]);
}

export async function listFollowingRows(
  db: Queryable,
  viewer: Viewer,
  { cursor, limit }: PageQuery,
): Promise<Page<DatedPostRow>> {
  const pageStart = cursor ? decodeTimeCursor(cursor).timestamp : viewer.now;
  const windowStart = addMilliseconds(pageStart, -SCAN_WINDOW_MS);
  const candidates = selectTopEntries({
    authorIds: sql`ARRAY(${selectFollowedAuthors(viewer.viewerId)})`,
    condition: sql`
      entry.audience <> 'none' AND entry.valid_until = 'infinity'
      AND ${buildBeforeCursorCondition(sql`entry.created_at, entry.post_id`, cursor)}`,
    sortColumn: sql`entry.created_at`,
    windowSortKey: sql`${windowStart}`,
    isWindowRecent: isWithinRecentPeriod(windowStart.getTime(), viewer.now),
    minSortKey: sql`'-infinity'`,
    rowCount: limit + 1,
  });
  const rows = await db.queryRows<DatedPostRow>(sql`
    SELECT ${selectPostReferenceColumns(viewer.viewerId)}, post.created_at
    FROM (${candidates}) AS candidate ${joinVisiblePost(viewer)}
    ORDER BY candidate.sort_key DESC, candidate.post_id DESC`);
  return buildPostPage(rows, limit);
}

export async function listUserPostRows(
  db: Queryable,
  { viewerId, now }: Viewer,
  authorId: string,
  { kind, cursor, limit }: PageQuery & { kind?: ListedPostKind },
): Promise<Page<DatedPostRow>> {
  const readablePosts =
    authorId === viewerId ? sql`posts` : sql`visible_posts(${viewerId}, ${now})`;
  const orderedPosts = sql`
    SELECT * FROM ${readablePosts}
    WHERE author_id = ${authorId} AND status <> 'deleted'
      AND ${kind ? sql`kind = ${kind}` : sql`kind <> 'story'`}
      AND ${buildBeforeCursorCondition(sql`created_at, id`, cursor)}
    ORDER BY created_at DESC, id DESC`;
  const rows = await db.queryRows<DatedPostRow>(sql`
    SELECT ${selectPostReferenceColumns(viewerId)}, post.created_at
    FROM (${limitRows(orderedPosts, limit + 1)}) AS post
    ORDER BY post.created_at DESC, post.id DESC`);
  return buildPostPage(rows, limit);
}

export async function listTagPostRows(
  db: Queryable,
  viewer: Viewer,
  tag: string,
  { cursor, limit }: PageQuery,
): Promise<Page<DatedPostRow>> {
  // Planned for each execution, because tags differ too much in size to share a generic plan.
  const rows = await db.queryRows<DatedPostRow>(sql`
    SELECT ${selectPostReferenceColumns(viewer.viewerId)}, post.created_at
    FROM post_tags AS candidate ${joinVisiblePost(viewer)}
    WHERE candidate.tag = ${tag}
      AND ${buildBeforeCursorCondition(sql`candidate.created_at, candidate.post_id`, cursor)}
    ORDER BY candidate.created_at DESC, candidate.post_id DESC
    LIMIT ${limit + 1}`);
  return buildPostPage(rows, limit);
}

export async function isUserVisible(
  db: Queryable,
  viewerId: string,
  userId: string,
): Promise<boolean> {
  return (await db.execute(sql`SELECT FROM visible_users(${viewerId}) WHERE id = ${userId}`)) > 0;
}
