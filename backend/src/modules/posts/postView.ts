import type { Post } from '@afterglow/contract/posts';
import type { ServerContext } from '../../context';
import { sql, type Sql } from '../../db';
import { selectUserSummary, toUserSummary } from '../accounts';
import { selectMedia, toMedia, type MediaRow } from '../media';
import { createSignedJsonParser } from './signedJsonParser';

/** Who reads and when, the two arguments of visible_posts(). */
export interface Viewer {
  viewerId: string;
  now: Date;
}

export function createViewer({ clock }: ServerContext, viewerId: string): Viewer {
  return { viewerId, now: clock.now() };
}

export interface PostRow extends Omit<Post, 'author' | 'media' | 'mediaUrls' | 'durationSec'> {
  authorJson: string;
  mediaJson: string | null;
}

// Many viewers read the same recent posts, and signing their URLs is the costliest part of a page.
const parseAuthor = createSignedJsonParser(toUserSummary);
const parseMediaList = createSignedJsonParser((context, rows: MediaRow[]) =>
  rows.map(row => toMedia(context, row)),
);

/** Counts the rows of `table` for `post` that a block hides from the viewer. */
export function selectBlockedRowCount(table: Sql, userColumn: Sql, viewerId: string | null): Sql {
  // One lookup for each blocked user. As a join, PostgreSQL may scan all rows of a popular post.
  return sql`(
    SELECT coalesce(sum((
      SELECT count(*) FROM ${table}
      WHERE ${userColumn} = blocked_user_id AND post_id = post.id AND is_counted)::integer), 0)
    FROM unnest(ARRAY(
      SELECT DISTINCT user_id FROM blocked_user_ids(${viewerId}))) AS blocked_user_id)`;
}

/** Selects the columns of a PostRow from the posts row that is aliased `post`. */
export function selectPostColumns(viewerId: string | null): Sql {
  return sql`
    post.id, post.kind, post.caption, to_json(post.tags) AS tags, post.visibility, post.status,
    post.author_id, post.failure_code, post.hidden_reason, post.created_at, post.expires_at,
    (SELECT ${selectUserSummary(sql`users`)} FROM users WHERE id = post.author_id)::text
      AS author_json,
    CASE WHEN post.status = 'ready' THEN (
      SELECT json_agg((SELECT ${selectMedia(sql`media`)} FROM media WHERE id = media_id))
      FROM unnest(post.media_ids) AS media_id)::text END AS media_json,
    post.like_count - ${selectBlockedRowCount(sql`likes`, sql`user_id`, viewerId)} AS like_count,
    post.comment_count - ${selectBlockedRowCount(sql`comments`, sql`author_id`, viewerId)}
      AS comment_count,
    (SELECT true FROM likes WHERE user_id = ${viewerId} AND post_id = post.id) IS NOT NULL
      AS is_liked`;
}

export function toPost(context: ServerContext, row: PostRow): Post {
  const media = row.mediaJson === null ? [] : parseMediaList(context, row.mediaJson);
  const durationsSec = media.map(item => item.durationSec).filter(duration => duration !== null);
  return {
    id: row.id,
    authorId: row.authorId,
    author: parseAuthor(context, row.authorJson),
    kind: row.kind,
    media,
    mediaUrls: media.map(item => item.url).filter(url => url !== null),
    durationSec: durationsSec.length > 0 ? Math.round(Math.max(...durationsSec)) : null,
    caption: row.caption,
    tags: row.tags,
    visibility: row.visibility,
    status: row.status,
    failureCode: row.failureCode,
    hiddenReason: row.hiddenReason,
    likeCount: row.likeCount,
    commentCount: row.commentCount,
    isLiked: row.isLiked,
    createdAt: row.createdAt,
    expiresAt: row.expiresAt,
  };
}
