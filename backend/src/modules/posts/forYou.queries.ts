import { emptySql, sql, type Queryable, type Sql } from '../../db';
import { joinVisiblePost } from './feeds.queries';
import { limitRows, selectBlockedIds, toSqlLiteral } from './fragments';
import { selectPostReferenceColumns, type PostReferenceRow, type Viewer } from './postView';
import {
  FOLLOW_BONUS_MS,
  MAX_SCORED_INTEREST_COUNT,
  selectInterestMask,
  SHARED_INTEREST_BONUS_MS,
  type RankingSignals,
} from './ranking';
import { isWithinRecentPeriod } from './recentEntries.queries';
import { SCAN_WINDOW_MS, selectTopEntries } from './topEntries.queries';

/** A position in the ranking, with the inputs that must stay the same for all its pages. */
export interface RankingCursor {
  score: number;
  postId: string;
  rankedAt: string;
  /** Null on the first page, which reads the viewer's current interests. */
  viewerInterestMask: number | null;
}

export interface RankingQuery {
  cursor: RankingCursor;
  isReelsOnly: boolean;
  rowCount: number;
}

export interface RankedPostRow extends PostReferenceRow, RankingSignals {
  authorId: string;
  score: number;
  viewerInterestMask: number;
}

const MIN_SCORE = toSqlLiteral(Number.MIN_SAFE_INTEGER);
const MAX_SHARED_COUNT = toSqlLiteral(MAX_SCORED_INTEREST_COUNT);
const FOLLOW_BONUS = toSqlLiteral(FOLLOW_BONUS_MS);
const SHARED_INTEREST_BONUS = toSqlLiteral(SHARED_INTEREST_BONUS_MS);

/** Selects one row, with the viewer's interests and follows as of the first page. */
function selectViewer(viewerId: string, { rankedAt, viewerInterestMask }: RankingCursor): Sql {
  // OFFSET stops PostgreSQL from copying these subqueries to each place that uses their column.
  return sql`
    SELECT users.id, ${rankedAt}::timestamptz AS ranked_at,
      coalesce(${viewerInterestMask}, ${selectInterestMask(sql`interests`)}) AS interest_mask,
      blocked.ids AS blocked_ids, ended.unfollowed_ids,
      ended.followee_ids || ARRAY(
        SELECT followee_id FROM follows
        WHERE follower_id = users.id AND state = 'active' AND created_at <= ${rankedAt}
      ) AS followee_ids
    FROM users,
      LATERAL (SELECT ${selectBlockedIds(sql`users.id`)} AS ids OFFSET 0) AS blocked,
      LATERAL (
        SELECT array_agg(followee_id) AS followee_ids,
          coalesce(array_agg(followee_id) FILTER (
            WHERE NOT EXISTS (SELECT FROM follower_access(users.id, followee_id))), '{}'
          ) AS unfollowed_ids
        FROM ended_follows
        WHERE follower_id = users.id AND ended_at > ${rankedAt} AND created_at <= ${rankedAt}
          AND followee_id <> ALL (blocked.ids)) AS ended
    WHERE users.id = ${viewerId} OFFSET 0`;
}

/** Entries as of `rankedAt` that come after the cursor when they receive `bonusMs`. */
function buildEntryCondition({ cursor, isReelsOnly }: RankingQuery, bonusMs: Sql): Sql {
  return sql`
    (entry.base_score, entry.post_id) < (${cursor.score}::bigint - ${bonusMs}, ${cursor.postId}::uuid)
    AND entry.valid_until > viewer.ranked_at AND entry.valid_from <= viewer.ranked_at
    ${isReelsOnly ? sql`AND entry.is_reel` : emptySql}`;
}

function selectFollowedCandidates(query: RankingQuery, now: Date): Sql {
  const { score, rankedAt } = query.cursor;
  const windowBaseScore = Math.min(score - FOLLOW_BONUS_MS, Date.parse(rankedAt)) - SCAN_WINDOW_MS;
  const isFollowed = sql`entry.author_id <> ALL (viewer.unfollowed_ids)`;
  const topEntries = selectTopEntries({
    authorIds: sql`viewer.followee_ids`,
    extraColumns: sql`, entry.interest_mask, entry.engagement_level, entry.author_id`,
    condition: sql`
      ${buildEntryCondition(query, FOLLOW_BONUS)}
      AND (entry.audience = 'public' OR (entry.audience = 'followers' AND ${isFollowed}))`,
    sortColumn: sql`entry.base_score`,
    windowSortKey: sql`${windowBaseScore}::bigint`,
    isWindowRecent: isWithinRecentPeriod(windowBaseScore, now),
    minSortKey: MIN_SCORE,
    rowCount: query.rowCount,
  });
  return sql`
    SELECT post_id, sort_key + ${FOLLOW_BONUS} AS score, interest_mask, engagement_level,
      ${isFollowed} AS is_followed
    FROM (${topEntries}) AS entry`;
}

/**
 * For each `min_shared_count`, selects the public entries that share at least that many interests,
 * by base score. One that shares exactly that many and is not selected is outranked by all that are.
 */
function selectPublicCandidates(query: RankingQuery, minScore: Sql): Sql {
  const { cursor, rowCount } = query;
  const sharedCount = sql`bit_count((entry.interest_mask & viewer.interest_mask)::bit(32))`;
  const minBonusMs = sql`min_shared_count * ${SHARED_INTEREST_BONUS}`;
  const score = sql`entry.base_score
    + ${SHARED_INTEREST_BONUS} * least(${sharedCount}, ${MAX_SHARED_COUNT})`;
  const orderedEntries = sql`
    SELECT post_id, ${score} AS score, interest_mask, engagement_level, false AS is_followed
    FROM feed_entries AS entry
    WHERE audience = 'public' AND ${buildEntryCondition(query, minBonusMs)}
      AND base_score >= ${minScore} - ${minBonusMs}
      AND CASE WHEN ${sharedCount} >= min_shared_count THEN
        (${score}, post_id) < (${cursor.score}::bigint, ${cursor.postId}::uuid)
        AND author_id <> viewer.id AND author_id <> ALL (viewer.blocked_ids)
        AND author_id <> ALL (viewer.followee_ids) END
    ORDER BY base_score DESC, post_id DESC`;
  return sql`
    SELECT entry.* FROM generate_series(0, ${MAX_SHARED_COUNT}) AS min_shared_count
    CROSS JOIN LATERAL (${limitRows(orderedEntries, rowCount)}) AS entry`;
}

function selectCandidates(query: RankingQuery, now: Date): Sql {
  // When followed entries fill the page, a public entry has to outrank the last of them.
  const minScore = sql`(
    SELECT CASE WHEN count(*) = ${query.rowCount} THEN min(score) ELSE ${MIN_SCORE} END FROM followed)`;
  return sql`
    WITH followed AS (${selectFollowedCandidates(query, now)})
    SELECT * FROM followed UNION ${selectPublicCandidates(query, minScore)}
    ORDER BY score DESC, post_id DESC`;
}

export async function listRankedRows(
  db: Queryable,
  viewer: Viewer,
  query: RankingQuery,
): Promise<RankedPostRow[]> {
  const { viewerId, now } = viewer;
  // One JSON value, which Node parses much faster than pg parses this many small fields.
  const { rows } = await db.queryOne<{ rows: RankedPostRow[] | null }>(sql`
    SELECT json_agg(ranked ORDER BY score DESC, id DESC) AS rows FROM (
      SELECT ${selectPostReferenceColumns(viewerId, sql`viewer.blocked_ids`)},
        post.author_id AS "authorId", candidate.score,
        candidate.engagement_level AS "engagementLevel", candidate.is_followed AS "isFollowed",
        candidate.interest_mask & viewer.interest_mask AS "sharedInterestMask",
        viewer.interest_mask AS "viewerInterestMask"
      FROM (${selectViewer(viewerId, query.cursor)}) AS viewer
      CROSS JOIN LATERAL (${limitRows(selectCandidates(query, now), query.rowCount)}) AS candidate
      ${joinVisiblePost(viewer)}) AS ranked`);
  return rows ?? [];
}
