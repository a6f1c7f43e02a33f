import type { Page } from '@afterglow/contract/core';
import { useInfiniteQuery, type InfiniteData, type QueryKey } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { isOnline } from '#shared/connectivity';
import { persistedQueryOptions } from './persistedCache';
import { queryClient } from './queryClient';

export interface PagedQueryOptions<Item> {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined, signal: AbortSignal) => Promise<Page<Item>>;
  /** Keeps the first pages for an offline start. */
  isPersisted?: boolean;
  enabled?: boolean;
  staleTime?: number;
  refetchInterval?: number;
  refetchOnWindowFocus?: boolean;
}

export interface PagedQuery<Item> {
  items: Item[];
  /** `items`, or undefined until the first page has loaded. */
  data: Item[] | undefined;
  error: Error | null;
  isPending: boolean;
  /** A fetch is waiting for the connection to return. */
  isPaused: boolean;
  isRefreshing: boolean;
  isFetchingNextPage: boolean;
  hasNextPage: boolean;
  /** For a list's `onEndReached`. */
  loadMore: () => void;
  /** For pull-to-refresh: reloads the first page and drops the others. */
  refresh: () => Promise<void>;
  refetch: () => Promise<unknown>;
}

export function usePagedQuery<Item>({
  fetchPage,
  isPersisted = false,
  ...queryOptions
}: PagedQueryOptions<Item>): PagedQuery<Item> {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const query = useInfiniteQuery({
    ...queryOptions,
    ...(isPersisted ? persistedQueryOptions : {}),
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam, signal),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: lastPage => lastPage.nextCursor,
  });
  const items = useMemo(() => query.data?.pages.flatMap(page => page.items) ?? [], [query.data]);

  function loadMore(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  async function refresh(): Promise<void> {
    if (!isOnline()) return;
    setIsRefreshing(true);
    queryClient.setQueryData<InfiniteData<Page<Item>>>(
      queryOptions.queryKey,
      data => data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
    );
    await query.refetch();
    setIsRefreshing(false);
  }

  return {
    items,
    data: query.data && items,
    error: query.error,
    isPending: query.isPending,
    isPaused: query.isPaused,
    isRefreshing: isRefreshing && !query.isPaused,
    isFetchingNextPage: query.isFetchingNextPage,
    hasNextPage: query.hasNextPage,
    loadMore,
    refresh,
    refetch: query.refetch,
  };
}
