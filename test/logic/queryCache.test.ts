import { afterEach, beforeEach, describe, expect, jest, test } from '@jest/globals';
import {
  openPersistedCache,
  persistedQueryOptions,
  prependPagedItem,
  queryClient,
  removePagedItems,
  updatePagedItems,
} from '#shared/query';
import { MAX_CACHE_CHARACTERS } from '../../src/shared/query/cacheSerialization';
import { createMemoryStorage } from './support/memoryStorage';

const WRITE_THROTTLE_MS = 1000;

let storage;
let cache;

beforeEach(async () => {
  jest.useFakeTimers();
  storage = createMemoryStorage();
  cache = await openPersistedCache(storage);
});

afterEach(async () => {
  await cache.close();
  jest.useRealTimers();
});

const flushWrites = () => jest.advanceTimersByTimeAsync(3 * WRITE_THROTTLE_MS);

function fetchPersistedQuery(name, queryFn) {
  return queryClient.fetchQuery({
    ...persistedQueryOptions,
    queryKey: [name],
    queryFn,
    staleTime: 0,
    retry: false,
  });
}

async function restartApp() {
  await flushWrites();
  const storedEntries = [...storage.values];
  await cache.close();
  for (const [key, value] of storedEntries) storage.values.set(key, value);
  cache = await openPersistedCache(storage);
}

function createPages(...idsByPage) {
  return {
    pages: idsByPage.map(ids => ({ items: ids.map(id => ({ id })), nextCursor: 'cursor' })),
    pageParams: idsByPage.map(() => 'cursor'),
  };
}

describe('persisted cache', () => {
  test('restores only the queries that opted in', async () => {
    await fetchPersistedQuery('profile', () => 'cached');
    queryClient.setQueryData(['search'], 'transient');
    await restartApp();
    expect(queryClient.getQueriesData({})).toEqual([[['profile'], 'cached']]);
  });

  test('keeps the data of a query whose refetch failed', async () => {
    await fetchPersistedQuery('profile', () => 'cached');
    const refetch = fetchPersistedQuery('profile', () => Promise.reject(new Error('offline')));
    await expect(refetch).rejects.toThrow('offline');
    await restartApp();
    expect(queryClient.getQueryState(['profile'])).toMatchObject({ data: 'cached', error: null });
  });

  test('keeps the first two pages of a list', async () => {
    await fetchPersistedQuery('feed', () => createPages(['a'], ['b'], ['c']));
    await restartApp();
    expect(queryClient.getQueryData(['feed'])).toEqual(createPages(['a'], ['b']));
  });

  test('drops the oldest queries to stay within the size limit', async () => {
    for (const name of ['oldest', 'middle', 'newest']) {
      await fetchPersistedQuery(name, () => 'x'.repeat(MAX_CACHE_CHARACTERS * 0.4));
      await flushWrites();
    }
    await restartApp();
    expect(storage.values.get('queryCache').length).toBeLessThanOrEqual(MAX_CACHE_CHARACTERS);
    expect(queryClient.getQueriesData({}).map(([[name]]) => name)).toEqual(['newest', 'middle']);
  });

  test('a throttled write does not recreate a closed cache', async () => {
    await fetchPersistedQuery('profile', () => 'private');
    await cache.close();
    await flushWrites();
    expect(storage.values.size).toBe(0);
  });
});

describe('paged data', () => {
  const isItemB = item => item.id === 'b';

  test('updatePagedItems patches paged queries under the key and skips other data', () => {
    queryClient.setQueryData(['posts', 'feed'], createPages(['a'], ['b']));
    queryClient.setQueryData(['posts', 'count'], 2);
    updatePagedItems(['posts'], isItemB, () => ({ id: 'c' }));
    expect(queryClient.getQueryData(['posts', 'feed'])).toEqual(createPages(['a'], ['c']));
    expect(queryClient.getQueryData(['posts', 'count'])).toBe(2);
  });

  test('prependPagedItem moves an item that is already listed', () => {
    queryClient.setQueryData(['posts'], createPages(['a'], ['b']));
    prependPagedItem(['posts'], { id: 'b' });
    expect(queryClient.getQueryData(['posts'])).toEqual(createPages(['b', 'a'], []));
  });

  test('an invalidated list stays invalidated after a patch', async () => {
    queryClient.setQueryData(['posts'], createPages(['a', 'b']));
    await queryClient.invalidateQueries();
    removePagedItems(['posts'], isItemB);
    expect(queryClient.getQueryState(['posts'])).toMatchObject({
      data: createPages(['a']),
      isInvalidated: true,
    });
  });
});
