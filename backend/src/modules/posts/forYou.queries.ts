import { join } from 'sql-template-tag';
import { emptySql, sql, type Queryable, type Sql } from '../../db';
import { joinVisiblePost } from './feeds.queries';
import { limitRows } from './fragments';
import { selectPostColumns, type PostRow, type Viewer } from './postView';
import {
  FOLLOW_BONUS_MS,
  MAX_SCORED_INTEREST_COUNT,
  selectInterestMask,
  SHARED_INTEREST_BONUS_MS,
  type RankingSignals,
} from './ranking';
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

export interface RankedPostRow extends PostRow, RankingSignals {
  score: number;
  viewerInterestMask: number;
}

const VIEWER_INTEREST_MASK = sql`(SELECT interest_mask FROM viewer)`;

/** Entries as of `rankedAt` that come after the cursor when they receive `bonusMs`. */
function buildEntryCondition({ cursor, isReelsOnly }: RankingQuery, bonusMs: number): Sql {
  return sql`
    (entry.base_score, entry.post_id) < (${cursor.score - bonusMs}::bigint, ${cursor.postId}::uuid)
    AND entry.valid_until > ${cursor.rankedAt} AND entry.valid_from <= ${cursor.rankedAt}
    ${isReelsOnly ? sql`AND entry.is_reel` : emptySql}`;
}

function selectFollowedCandidates(query: RankingQuery): Sql {
  const { score, rankedAt } = query.cursor;
  const startBaseScore = Math.min(score - FOLLOW_BONUS_MS, Date.parse(rankedAt));
  const isFollowed = sql`entry.author_id NOT IN (
    SELECT author_id FROM followees WHERE NOT is_followed)`;
  const topEntries = selectTopEntries({
    authors: sql`SELECT author_id FROM followees`,
    extraColumns: sql`, entry.interest_mask, entry.engagement_level, entry.author_id`,
    condition: sql`
      ${buildEntryCondition(query, FOLLOW_BONUS_MS)}
      AND (entry.audience = 'public' OR (entry.audience = 'followers' AND ${isFollowed}))`,
    sortColumn: sql`entry.base_score`,
    windowSortKey: sql`${startBaseScore - SCAN_WINDOW_MS}::bigint`,
    minSortKey: sql`${Number.MIN_SAFE_INTEGER}::bigint`,
    rowCount: query.rowCount,
  });
  return sql`
    SELECT post_id, sort_key + ${FOLLOW_BONUS_MS} AS score, interest_mask, engagement_level,
      ${isFollowed} AS is_followed
    FROM (${topEntries}) AS entry`;
}

/**
 * Selects public entries that share at least `minSharedCount` interests, by base score. One that
 * shares exactly that many and is not selected here is outranked by all that are.
 */
function selectPublicCandidates(query: RankingQuery, minSharedCount: number): Sql {
  const { cursor, rowCount } = query;
  const sharedCount = sql`bit_count((entry.interest_mask & ${VIEWER_INTEREST_MASK})::bit(32))`;
  const score = sql`entry.base_score
    + ${SHARED_INTEREST_BONUS_MS} * least(${sharedCount}, ${MAX_SCORED_INTEREST_COUNT})`;
  const orderedEntries = sql`
    SELECT post_id, ${score} AS score, interest_mask, engagement_level, false AS is_followed
    FROM feed_entries AS entry
    WHERE audience = 'public'
      AND ${buildEntryCondition(query, minSharedCount * SHARED_INTEREST_BONUS_MS)}
      AND CASE WHEN ${sharedCount} >= ${minSharedCount} THEN
        (${score}, post_id) < (${cursor.score}::bigint, ${cursor.postId}::uuid)
        AND author_id NOT IN (SELECT author_id FROM excluded_authors) END
    ORDER BY base_score DESC, post_id DESC`;
  return sql`(${limitRows(orderedEntries, rowCount)})`;
}

export function listRankedRows(
  db: Queryable,
  viewer: Viewer,
  query: RankingQuery,
): Promise<RankedPostRow[]> {
  const { viewerId } = viewer;
  const { rankedAt, viewerInterestMask } = query.cursor;
  const candidateQueries = [selectFollowedCandidates(query)];
  for (let sharedCount = 0; sharedCount <= MAX_SCORED_INTEREST_COUNT; sharedCount++) {
    candidateQueries.push(selectPublicCandidates(query, sharedCount));
  }
  const candidates = sql`${join(candidateQueries, ' UNION ')} ORDER BY score DESC, post_id DESC`;

  return db.queryRows(sql`
    WITH viewer AS MATERIALIZED (
      SELECT coalesce(${viewerInterestMask}, ${selectInterestMask(sql`interests`)}) AS interest_mask
      FROM users WHERE id = ${viewerId}),
    followees AS MATERIALIZED (
      SELECT followee_id AS author_id, true AS is_followed FROM follows
      WHERE follower_id = ${viewerId} AND state = 'active' AND created_at <= ${rankedAt}
      UNION ALL
      SELECT followee_id, EXISTS (SELECT FROM follower_access(${viewerId}, ended.followee_id))
      FROM ended_follows AS ended
      WHERE follower_id = ${viewerId} AND ended_at > ${rankedAt} AND created_at <= ${rankedAt}
        AND followee_id NOT IN (SELECT user_id FROM blocked_user_ids(${viewerId}))),
    excluded_authors AS MATERIALIZED (
      SELECT author_id FROM followees
      UNION ALL SELECT user_id FROM blocked_user_ids(${viewerId})
      UNION ALL SELECT ${viewerId}::uuid)
    SELECT ${selectPostColumns(viewerId)},
      candidate.score, candidate.engagement_level, candidate.is_followed,
      candidate.interest_mask & ${VIEWER_INTEREST_MASK} AS shared_interest_mask,
      ${VIEWER_INTEREST_MASK} AS viewer_interest_mask
    FROM (${limitRows(candidates, query.rowCount)}) AS candidate ${joinVisiblePost(viewer)}
    ORDER BY candidate.score DESC, candidate.post_id DESC`);
}
