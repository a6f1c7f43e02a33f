import { postRoutes } from '@afterglow/contract/posts';
import type { InfiniteData, QueryState } from '@tanstack/react-query';
import { callApi } from '#shared/api';
import { queryClient, usePagedQuery, type PagedQueryResult } from '#shared/query';
import { postKeys, type FeedName, type FeedPost } from '../services/postCache';

const FEED_ROUTES = { following: postRoutes.getFollowingFeed, forYou: postRoutes.getForYouFeed };
const MAX_FEED_AGE_MS = 30 * 60 * 1000;

// A short interruption must not reorder the feed under the reader.
function isFeedOutdated({ state }: { state: QueryState }): boolean {
  return Date.now() - state.dataUpdatedAt > MAX_FEED_AGE_MS;
}

export function useFeed(feedName: FeedName): PagedQueryResult<FeedPost> {
  return usePagedQuery<FeedPost>({
    queryKey: postKeys.feed(feedName),
    isPersisted: true,
    refetchOnWindowFocus: isFeedOutdated,
    refetchOnReconnect: isFeedOutdated,
    fetchPage: (cursor, signal) =>
      callApi(FEED_ROUTES[feedName], { query: { cursor } }, { signal }),
  });
}

/** Fetches only the first page, where a plain refetch would request every loaded page in turn. */
export function refreshFeed(feedName: FeedName): Promise<void> {
  const queryKey = postKeys.feed(feedName);
  queryClient.setQueryData<InfiniteData<unknown>>(
    queryKey,
    data => data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
  );
  return queryClient.refetchQueries({ queryKey }, { throwOnError: true });
}
