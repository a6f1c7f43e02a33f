import { idSchema, timestampSchema, type Page, type PageQuery } from '@afterglow/contract/core';
import type { RankedPost } from '@afterglow/contract/posts';
import { z } from 'zod';
import type { ServerContext } from '../../context';
import { buildPage, decodeCursor } from '../../db';
import { listRankedRows, type RankingCursor } from './forYou.queries';
import { createViewer, toPost } from './postView';
import { getFeedReason, interleaveAuthors } from './ranking';

const MAX_UUID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

const rankingCursorSchema = z.object({
  score: z.int(),
  postId: idSchema,
  rankedAt: timestampSchema.refine(text => Date.parse(text) >= 0),
  viewerInterestMask: z.int32(),
});

function createFirstCursor(now: Date): RankingCursor {
  return {
    score: Number.MAX_SAFE_INTEGER,
    postId: MAX_UUID,
    rankedAt: now.toISOString(),
    viewerInterestMask: null,
  };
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
  }));
  const posts = items.map(row =>
    Object.assign(toPost(context, row), { reason: getFeedReason(row) }),
  );
  return { items: interleaveAuthors(posts), nextCursor };
}
