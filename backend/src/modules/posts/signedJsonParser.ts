import { MINUTE_MS } from '../../clock';
import type { ServerContext } from '../../context';

const MAX_ENTRY_COUNT = 10_000;
// Far below the hours for which a new URL stays valid.
const MAX_AGE_MS = 10 * MINUTE_MS;

/**
 * Returns a memoized function from the JSON text of a row to its record with signed URLs. The text
 * is the key, so a changed row is never answered from the cache. Callers must not mutate a result.
 */
export function createSignedJsonParser<Row, Result>(
  toRecord: (context: ServerContext, row: Row) => Result,
): (context: ServerContext, json: string) => Result {
  const caches = new WeakMap<
    ServerContext,
    { expiresAtMs: number; results: Map<string, Result> }
  >();

  return (context, json) => {
    const nowMs = context.clock.now().getTime();
    let cache = caches.get(context);
    if (!cache || cache.expiresAtMs <= nowMs || cache.results.size >= MAX_ENTRY_COUNT) {
      cache = { expiresAtMs: nowMs + MAX_AGE_MS, results: new Map() };
      caches.set(context, cache);
    }
    const cachedResult = cache.results.get(json);
    if (cachedResult) return cachedResult;

    const result = toRecord(context, JSON.parse(json) as Row);
    cache.results.set(json, result);
    return result;
  };
}
