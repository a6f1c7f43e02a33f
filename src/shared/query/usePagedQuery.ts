import type { Page } from '@afterglow/contract/core';
import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { persistedQueryOptions } from './persistedCache';

type Cursor = string | undefined;

interface PagedQueryOptions<Item> extends Omit<
  UseInfiniteQueryOptions<Page<Item>, Error, InfiniteData<Page<Item>>, QueryKey, Cursor>,
  'queryFn' | 'initialPageParam' | 'getNextPageParam'
> {
  fetchPage: (cursor: Cursor, signal: AbortSignal) => Promise<Page<Item>>;
  /** Keeps the first pages for an offline start. */
  isPersisted?: boolean;
}

export type PagedQueryResult<Item> = UseInfiniteQueryResult<InfiniteData<Page<Item>>> & {
  /** The items of all loaded pages. */
  items: Item[];
};

export function usePagedQuery<Item>({
  fetchPage,
  isPersisted = false,
  ...queryOptions
}: PagedQueryOptions<Item>): PagedQueryResult<Item> {
  const query = useInfiniteQuery({
    ...(isPersisted ? persistedQueryOptions : {}),
    ...queryOptions,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam, signal),
    initialPageParam: undefined,
    getNextPageParam: lastPage => lastPage.nextCursor,
  });
  const items = useMemo(() => query.data?.pages.flatMap(page => page.items) ?? [], [query.data]);
  return { ...query, items };
}
