import type { Post } from '@afterglow/contract/posts';
import type { ServerContext } from '../../context';
import { sql, type Sql } from '../../db';
import { selectUserSummary, toUserSummary, type UserSummaryRow } from '../accounts';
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

type ContentFields = Pick<
  Post,
  'kind' | 'caption' | 'tags' | 'visibility' | 'failureCode' | 'hiddenReason'
>;

/** The part of a post that is the same for every viewer and rarely changes. */
interface PostContentRow extends ContentFields {
  author: UserSummaryRow;
  media: MediaRow[] | null;
}

export interface PostRow extends Pick<
  Post,
  | 'id'
  | 'authorId'
  | 'status'
  | 'createdAt'
  | 'expiresAt'
  | 'likeCount'
  | 'commentCount'
  | 'isLiked'
> {
  /** A PostContentRow as JSON text. */
  contentJson: string;
}

// Many viewers read the same recent posts, and signing their URLs is the costliest part of a page.
const parseContent = createSignedJsonParser((context, row: PostContentRow) => {
  const media = (row.media ?? []).map(mediaRow => toMedia(context, mediaRow));
  const durationsSec = media.map(item => item.durationSec).filter(duration => duration !== null);
  return {
    ...row,
    author: toUserSummary(context, row.author),
    media,
    mediaUrls: media.map(item => item.url).filter(url => url !== null),
    durationSec: durationsSec.length > 0 ? Math.round(Math.max(...durationsSec)) : null,
  };
});

const POST_CONTENT = sql`
  SELECT post.kind, post.caption, post.tags, post.visibility,
    post.failure_code AS "failureCode", post.hidden_reason AS "hiddenReason",
    (SELECT ${selectUserSummary(sql`users`)} FROM users WHERE id = post.author_id) AS author,
    CASE WHEN post.status = 'ready' THEN ARRAY(
      SELECT (SELECT ${selectMedia(sql`media`)} FROM media WHERE id = media_id)
      FROM unnest(post.media_ids) AS media_id) END AS media`;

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
    post.id, post.author_id, post.status, post.created_at, post.expires_at,
    (SELECT row_to_json(content)::text FROM (${POST_CONTENT}) AS content) AS content_json,
    post.like_count - ${selectBlockedRowCount(sql`likes`, sql`user_id`, viewerId)} AS like_count,
    post.comment_count - ${selectBlockedRowCount(sql`comments`, sql`author_id`, viewerId)}
      AS comment_count,
    (SELECT true FROM likes WHERE user_id = ${viewerId} AND post_id = post.id) IS NOT NULL
      AS is_liked`;
}

export function toPost(context: ServerContext, row: PostRow): Post {
  const content = parseContent(context, row.contentJson);
  return {
    id: row.id,
    authorId: row.authorId,
    author: content.author,
    kind: content.kind,
    media: content.media,
    mediaUrls: content.mediaUrls,
    durationSec: content.durationSec,
    caption: content.caption,
    tags: content.tags,
    visibility: content.visibility,
    status: row.status,
    failureCode: content.failureCode,
    hiddenReason: content.hiddenReason,
    likeCount: row.likeCount,
    commentCount: row.commentCount,
    isLiked: row.isLiked,
    createdAt: row.createdAt,
    expiresAt: row.expiresAt,
  };
}
