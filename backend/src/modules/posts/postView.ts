import type { Post } from '@afterglow/contract/posts';
import type { ServerContext } from '../../context';
import { sql, type Sql } from '../../db';
import { selectUserSummary, toUserSummary, type UserSummaryRow } from '../accounts';
import { selectMedia, toMedia, type MediaRow } from '../media';
import { selectBlockedIds } from './fragments';

/** Who reads and when, the two arguments of visible_posts(). */
export interface Viewer {
  viewerId: string;
  now: Date;
}

export function createViewer({ clock }: ServerContext, viewerId: string): Viewer {
  return { viewerId, now: clock.now() };
}

type ViewerFields = Pick<Post, 'likeCount' | 'commentCount' | 'isLiked'>;

/** The part of a post that is the same for every viewer and rarely changes. */
type PostContent = Omit<Post, keyof ViewerFields>;

/** What a list reads of a post whose content may be cached. */
export interface PostReferenceRow extends ViewerFields {
  id: string;
  /** Changes with the post's editable columns and with its author's row. */
  contentVersion: number;
}

export interface PostRow
  extends PostReferenceRow, Omit<PostContent, 'author' | 'media' | 'mediaUrls' | 'durationSec'> {
  author: UserSummaryRow;
  media: MediaRow[] | null;
}

/** Counts the rows of `table` for `post` whose `userColumn` is in the array `blockedIds`. */
export function selectBlockedRowCount(table: Sql, userColumn: Sql, blockedIds: Sql): Sql {
  // One lookup for each blocked user. As a join, PostgreSQL may scan all rows of a popular post.
  return sql`(
    SELECT coalesce(sum((
      SELECT count(*) FROM ${table}
      WHERE ${userColumn} = blocked_user_id AND post_id = post.id AND is_counted)::integer), 0)
    FROM (SELECT unnest(${blockedIds}) AS blocked_user_id) AS blocked)`;
}

/** Selects the columns of a PostReferenceRow from the posts row that is aliased `post`. */
export function selectPostReferenceColumns(
  viewerId: string | null,
  blockedIds = selectBlockedIds(viewerId),
): Sql {
  return sql`
    post.id,
    (SELECT hashtextextended(post.status || post.visibility || post.caption, xmin::text::bigint)
      FROM users WHERE id = post.author_id) AS "contentVersion",
    post.like_count - ${selectBlockedRowCount(sql`likes`, sql`user_id`, blockedIds)} AS "likeCount",
    post.comment_count - ${selectBlockedRowCount(sql`comments`, sql`author_id`, blockedIds)}
      AS "commentCount",
    (SELECT true FROM likes WHERE user_id = ${viewerId} AND post_id = post.id) IS NOT NULL
      AS "isLiked"`;
}

/** Selects the columns of a PostRow from the posts row that is aliased `post`. */
export function selectPostColumns(viewerId: string | null): Sql {
  return sql`
    ${selectPostReferenceColumns(viewerId)}, post.kind, post.caption, post.tags, post.visibility,
    post.status, post.failure_code, post.hidden_reason, post.created_at, post.expires_at, post.author_id,
    (SELECT ${selectUserSummary(sql`users`)} FROM users WHERE id = post.author_id) AS author,
    CASE WHEN post.status = 'ready' THEN to_json(ARRAY(
      SELECT (SELECT ${selectMedia(sql`media`)} FROM media WHERE id = media_id)
      FROM unnest(post.media_ids) AS media_id)) END AS media`;
}

export function toPostContent(context: ServerContext, row: PostRow): PostContent {
  const media = (row.media ?? []).map(mediaRow => toMedia(context, mediaRow));
  const durationsSec = media.map(item => item.durationSec).filter(duration => duration !== null);
  return {
    id: row.id,
    authorId: row.authorId,
    author: toUserSummary(context, row.author),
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
    createdAt: row.createdAt,
    expiresAt: row.expiresAt,
  };
}

export function toViewerFields({
  likeCount,
  commentCount,
  isLiked,
}: PostReferenceRow): ViewerFields {
  return { likeCount, commentCount, isLiked };
}

export function toPost(context: ServerContext, row: PostRow): Post {
  return { ...toPostContent(context, row), ...toViewerFields(row) };
}
