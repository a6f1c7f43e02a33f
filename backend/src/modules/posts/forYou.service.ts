import { idSchema, timestampSchema, type Page, type PageQuery } from '@afterglow/contract/core';
import type { RankedPost } from '@afterglow/contract/posts';
import { z } from 'zod';
import type { ServerContext } from '../../context';
import { buildPage, decodeCursor } from '../../db';
import { listRankedRows, type RankedPostRow, type RankingCursor } from './forYou.queries';
import { createViewer, toPost } from './postView';
import { getFeedReason, interleaveAuthors } from './ranking';

// Keeps an encoded cursor within the contract's 2,000 characters.
const MAX_SHOWN_FOLLOWEE_COUNT = 30;
const MAX_UUID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

const rankingCursorSchema = z.object({
  score: z.int(),
  postId: idSchema,
  rankedAt: timestampSchema.refine(text => Date.parse(text) >= 0),
  viewerInterestMask: z.int32(),
  shownFolloweeIds: z.array(idSchema).max(MAX_SHOWN_FOLLOWEE_COUNT),
});

function createFirstCursor(now: Date): RankingCursor {
  return {
    score: Number.MAX_SAFE_INTEGER,
    postId: MAX_UUID,
    rankedAt: now.toISOString(),
    viewerInterestMask: null,
    shownFolloweeIds: [],
  };
}

function listShownFolloweeIds(cursor: RankingCursor, shownRows: RankedPostRow[]): string[] {
  const newIds = shownRows.filter(row => row.isFollowed).map(row => row.authorId);
  return [...new Set([...newIds, ...cursor.shownFolloweeIds])].slice(0, MAX_SHOWN_FOLLOWEE_COUNT);
}

export async function getRankedFeed(
  context: ServerContext,
  viewerId: string,
  query: PageQuery & { isReelsOnly: boolean },
): Promise<Page<RankedPost>> {
  const { limit, isReelsOnly } = query;
  const viewer = createViewer(context, viewerId);
  const cursor = query.cursor
    ? decodeCursor(query.cursor, rankingCursorSchema)
    : createFirstCursor(viewer.now);

  const rows = await listRankedRows(context.db, viewer, {
    cursor,
    isReelsOnly,
    rowCount: limit + 1,
  });
  const { items, nextCursor } = buildPage(rows, limit, (lastRow): RankingCursor => ({
    score: lastRow.score,
    postId: lastRow.id,
    rankedAt: cursor.rankedAt,
    viewerInterestMask: lastRow.viewerInterestMask,
    shownFolloweeIds: listShownFolloweeIds(cursor, rows.slice(0, limit)),
  }));
  const posts = items.map(row =>
    Object.assign(toPost(context, row), { reason: getFeedReason(row) }),
  );
  return { items: interleaveAuthors(posts), nextCursor };
}
