import type { PersistedClient } from '@tanstack/react-query-persist-client';
import { isInfiniteData } from './pagedData';

/** At 3 UTF-8 bytes a character, this stays under the 2 MB that Android reads from one row. */
export const MAX_CACHE_CHARACTERS = 600_000;
const MAX_CACHED_PAGES = 2;

type PersistedQuery = PersistedClient['clientState']['queries'][number];

function truncatePages(data: unknown): unknown {
  if (!isInfiniteData(data)) return data;
  return {
    pages: data.pages.slice(0, MAX_CACHED_PAGES),
    pageParams: data.pageParams.slice(0, MAX_CACHED_PAGES),
  };
}

/** Keeps the last data of a query whose refetch failed, and marks all data for a refetch. */
function prepareQuery(query: PersistedQuery): PersistedQuery {
  return {
    ...query,
    state: {
      ...query.state,
      data: truncatePages(query.state.data),
      status: 'success',
      error: null,
      fetchFailureCount: 0,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  };
}

/** Serializes the most recently updated queries that fit in MAX_CACHE_CHARACTERS. */
export function serializeCache(client: PersistedClient): string {
  const queries: PersistedQuery[] = [];
  const boundedClient = { ...client, clientState: { mutations: [], queries } };
  let remainingCharacters = MAX_CACHE_CHARACTERS - JSON.stringify(boundedClient).length;

  const candidates = client.clientState.queries
    .map(prepareQuery)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);
  for (const query of candidates) {
    const characterCount = JSON.stringify(query).length + ','.length;
    if (characterCount > remainingCharacters) continue;
    queries.push(query);
    remainingCharacters -= characterCount;
  }
  return JSON.stringify(boundedClient);
}
