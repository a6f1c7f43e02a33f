import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  removeOldestQuery,
} from '@tanstack/react-query-persist-client';
import type { AccountStorage } from '#shared/session';
import { serializeCache } from './cacheSerialization';
import { queryClient } from './queryClient';

const CACHE_STORAGE_KEY = 'queryCache';
/** Increment when the shape of a persisted response changes. The stored cache is then dropped. */
const CACHE_VERSION = '1';
const MAX_CACHE_AGE_MS = 14 * 24 * 60 * 60 * 1000;

/** Spread into a query's options to make its data available after an offline start. */
export const persistedQueryOptions = { meta: { isPersisted: true }, gcTime: MAX_CACHE_AGE_MS };

export interface PersistedCache {
  /** Removes the stored copy to free space. The data in memory stays. */
  evict(): Promise<void>;
  /** Removes the data from memory and from storage. */
  close(): Promise<void>;
}

export async function openPersistedCache(storage: AccountStorage): Promise<PersistedCache> {
  let isClosed = false;
  const persister = createAsyncStoragePersister({
    key: CACHE_STORAGE_KEY,
    serialize: serializeCache,
    retry: removeOldestQuery,
    storage: {
      ...storage,
      // The persister throttles its writes, so one can still be pending at close().
      setItem: async (key, value) => (isClosed ? undefined : storage.setItem(key, value)),
    },
  });
  const persistOptions = { queryClient, persister, buster: CACHE_VERSION };
  const evict = (): Promise<void> => storage.removeItem(CACHE_STORAGE_KEY);

  queryClient.clear();
  await persistQueryClientRestore({
    ...persistOptions,
    maxAge: MAX_CACHE_AGE_MS,
    hydrateOptions: { defaultOptions: { queries: { gcTime: MAX_CACHE_AGE_MS } } },
  }).catch(evict);
  const unsubscribe = persistQueryClientSubscribe({
    ...persistOptions,
    dehydrateOptions: {
      shouldDehydrateQuery: query =>
        query.meta?.isPersisted === true && query.state.data !== undefined,
    },
  });

  return {
    evict,
    async close() {
      isClosed = true;
      unsubscribe();
      queryClient.clear();
      await evict();
    },
  };
}
