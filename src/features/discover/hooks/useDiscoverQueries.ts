import {
  discoverRoutes,
  MAX_RESULT_COUNT,
  type SearchResults,
  type SearchType,
  type SuggestedPerson,
  type TagResult,
} from '@afterglow/contract/discover';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { hubKeys } from '#features/hubs';
import { liveKeys } from '#features/live';
import { peopleKeys } from '#features/people';
import { callApi } from '#shared/api';
import { useIsOnline } from '#shared/connectivity';
import {
  persistedQueryOptions,
  queryClient,
  usePagedQuery,
  type PagedQueryResult,
} from '#shared/query';

export const PREVIEW_RESULT_COUNT = 5;
const POPULAR_TAG_COUNT = 12;

// Queries that hold Person records use the people feature's prefixes, so that a follow updates them.
const discoverKeys = {
  search: (text: string, type?: SearchType) => [...peopleKeys.searches, text, type],
  suggestedPeople: [...peopleKeys.lists, 'suggested'],
  popularTags: ['discover', 'popularTags'],
};

export function useSearch(text: string, type?: SearchType): UseQueryResult<SearchResults> {
  const isOnline = useIsOnline();
  const limit = type ? MAX_RESULT_COUNT : PREVIEW_RESULT_COUNT;
  return useQuery({
    queryKey: discoverKeys.search(text, type),
    queryFn: ({ signal }) =>
      callApi(discoverRoutes.search, { query: { q: text, type, limit } }, { signal }),
    // Offline, the previous results would stay on screen as the answer to the new text.
    placeholderData: isOnline ? keepPreviousData : undefined,
    staleTime: 0,
  });
}

export function useSuggestedPeople(): PagedQueryResult<SuggestedPerson> {
  return usePagedQuery({
    queryKey: discoverKeys.suggestedPeople,
    isPersisted: true,
    fetchPage: (_cursor, signal) =>
      callApi(
        discoverRoutes.listSuggestedPeople,
        { query: { limit: MAX_RESULT_COUNT } },
        { signal },
      ),
  });
}

export function usePopularTags(): UseQueryResult<TagResult[]> {
  return useQuery({
    ...persistedQueryOptions,
    queryKey: discoverKeys.popularTags,
    async queryFn({ signal }) {
      const query = { q: '#', limit: POPULAR_TAG_COUNT };
      return (await callApi(discoverRoutes.search, { query }, { signal })).tags;
    },
  });
}

/** Refetches the sections of Discover: all of them, or only the stale ones. */
export async function refreshDiscover(filters: { stale?: true } = {}): Promise<void> {
  const queryKeys = [
    discoverKeys.suggestedPeople,
    discoverKeys.popularTags,
    peopleKeys.searches,
    hubKeys.all,
    liveKeys.all,
  ];
  await Promise.all(
    queryKeys.map(queryKey =>
      queryClient.refetchQueries(
        { queryKey, type: 'active', ...filters },
        { cancelRefetch: false },
      ),
    ),
  );
}
