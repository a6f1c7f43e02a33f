import type { Page, Route, RouteInput, RouteResponse } from '@afterglow/contract/core';
import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { toast } from 'sonner';
import { callApi, describeError, queryClient } from './client';

const PAGE_SIZE = 50;

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;
type PageItem<R extends Route> = RouteResponse<R> extends Page<infer Item> ? Item : never;

interface QueryOptions {
  refetchInterval?: number;
  enabled?: boolean;
  /** Shows the last result while the one for a new input loads. */
  shouldKeepPrevious?: boolean;
}

// TypeScript cannot resolve callApi's conditional argument list for a generic route.
const callRoute = callApi as <Result>(
  route: Route,
  input: object,
  options: { signal: AbortSignal },
) => Promise<Result>;

function buildQueryOptions<R extends Route>(route: R, input: RouteInput<R>) {
  return {
    queryKey: [route.path, input],
    queryFn: ({ signal }: { signal: AbortSignal }) =>
      callRoute<RouteResponse<R>>(route, input, { signal }),
  };
}

export function prefetchRoute<R extends Route>(route: R, input: RouteInput<R>): void {
  void queryClient.prefetchQuery(buildQueryOptions(route, input));
}

export function useRouteQuery<R extends Route>(
  route: R,
  input: RouteInput<R>,
  { shouldKeepPrevious, ...options }: QueryOptions = {},
): UseQueryResult<RouteResponse<R>> {
  return useQuery({
    ...buildQueryOptions(route, input),
    ...options,
    placeholderData: shouldKeepPrevious ? keepPreviousData : undefined,
  });
}

export function usePagedRouteQuery<R extends Route>(
  route: R,
  input: RouteInput<R> & { query: object },
  { shouldKeepPrevious, ...options }: QueryOptions = {},
): PagedQuery<PageItem<R>> {
  return useInfiniteQuery({
    ...options,
    queryKey: [route.path, 'pages', input],
    queryFn: ({ pageParam: cursor, signal }) =>
      callRoute<Page<PageItem<R>>>(
        route,
        { ...input, query: { limit: PAGE_SIZE, ...input.query, cursor } },
        { signal },
      ),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    select: data => data.pages.flatMap(page => page.items),
    placeholderData: shouldKeepPrevious ? keepPreviousData : undefined,
  });
}

export interface ActionOptions {
  run: () => Promise<unknown>;
  successMessage: string;
  onSuccess?: () => void;
}

/** A staff action. It refreshes every query, because one action can change any page. */
export function useAction(
  { run, successMessage, onSuccess }: ActionOptions,
  { shouldToastError = true } = {},
): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: run,
    onSuccess() {
      toast.success(successMessage);
      onSuccess?.();
    },
    onError(error) {
      if (shouldToastError) toast.error(describeError(error));
    },
    onSettled: () => void queryClient.invalidateQueries(),
  });
}
