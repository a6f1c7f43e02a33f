import { idSchema, timestampSchema, type PageQuery } from '@afterglow/contract/core';
import type { RankedPost } from '@afterglow/contract/posts';
import { z } from 'zod';
import type { ServerContext } from '../../context';
import { buildPage, decodeCursor } from '../../db';
import { listRankedRows, type RankingCursor } from './forYou.queries';
import type { PostJsonCache } from './postJsonCache';
import { serializePostPage, type PostPage } from './postPage';
import { createViewer } from './postView';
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
  cache: PostJsonCache,
  viewerId: string,
  query: PageQuery & { isReelsOnly: boolean },
): Promise<PostPage<RankedPost>> {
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
  const page = { items: interleaveAuthors(items), nextCursor };
  return serializePostPage(cache, viewer, page, row => ({ reason: getFeedReason(row) }));
}
