import { postRoutes, type Post } from '@afterglow/contract/posts';
import { useEffect, useMemo, useState } from 'react';
import { callApi } from '#shared/api';
import { usePagedQuery } from '#shared/query';
import { registerSessionReset } from '#shared/session';
import { postKeys } from '../services/postCache';

const MIN_UPCOMING_REEL_COUNT = 3;

const watchedReelIds = new Set<string>();
registerSessionReset(() => watchedReelIds.clear());

/** Lists `firstReel` and those that follow it, and loads more as `activeIndex` nears the end. */
export function useReels(firstReel: Post, isAuthorOnly: boolean, activeIndex: number): Post[] {
  const { items, hasNextPage, fetchNextPage } = usePagedQuery<Post>({
    queryKey: [...postKeys.reels(firstReel.id), { isAuthorOnly }],
    // The order must not change while the screen is open.
    staleTime: Infinity,
    gcTime: 0,
    fetchPage: (cursor, signal) =>
      isAuthorOnly
        ? callApi(
            postRoutes.listUserPosts,
            { params: { id: firstReel.authorId }, query: { kind: 'reel', cursor } },
            { signal },
          )
        : callApi(postRoutes.getReelsFeed, { query: { cursor } }, { signal }),
  });

  const [previouslyWatchedIds] = useState(() => new Set(watchedReelIds));
  const reels = useMemo(() => {
    // An author's newer reels, and the ranked ones watched before, come after all others.
    const isDeferred = (reel: Post): boolean =>
      isAuthorOnly ? reel.createdAt > firstReel.createdAt : previouslyWatchedIds.has(reel.id);
    const otherReels = items.filter(reel => reel.id !== firstReel.id);
    return [
      firstReel,
      ...otherReels.filter(reel => !isDeferred(reel)),
      ...(hasNextPage ? [] : otherReels.filter(isDeferred)),
    ];
  }, [firstReel, items, hasNextPage, isAuthorOnly, previouslyWatchedIds]);

  useEffect(() => {
    const activeReel = reels[activeIndex];
    if (activeReel) watchedReelIds.add(activeReel.id);
    if (hasNextPage && reels.length - activeIndex <= MIN_UPCOMING_REEL_COUNT) {
      void fetchNextPage({ cancelRefetch: false });
    }
  }, [reels, activeIndex, hasNextPage, fetchNextPage]);

  return reels;
}
