import pg from 'pg';
import type { Logger } from '../logger';

const CONNECTION_TIMEOUT_MS = 15_000;
// With the system default, a connection to a host that lost power hangs for two hours.
const KEEP_ALIVE_DELAY_MS = 10_000;

const { INT8, TIMESTAMPTZ } = pg.types.builtins;

/** Rewrites UTC text such as `2026-01-08 12:30:00.5+00`, which is faster than parsing a Date. */
function toIsoTimestamp(text: string): string {
  // An `options` parameter in DATABASE_URL replaces the TimeZone that QUERY_POOL_CONFIG sets.
  if (!text.endsWith('+00')) return new Date(text).toISOString();
  const milliseconds = text.slice(20, -3).padEnd(3, '0').slice(0, 3);
  return `${text.slice(0, 10)}T${text.slice(11, 19)}.${milliseconds}Z`;
}

// Counts arrive as numbers and timestamps as ISO strings, the forms that the contract uses.
const typeParsers = new pg.TypeOverrides();
typeParsers.setTypeParser(INT8, Number);
typeParsers.setTypeParser(TIMESTAMPTZ, toIsoTimestamp);

/** The pool options that `Database` relies on. */
export const QUERY_POOL_CONFIG: pg.PoolConfig = {
  idleTimeoutMillis: 0,
  types: typeParsers,
  // JIT compilation takes longer than any of these short queries.
  options: '-c jit=off -c TimeZone=UTC',
};

export function createPool(config: pg.PoolConfig, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    ...config,
  });
  pool.on('error', error => logger.warn('Idle PostgreSQL connection failed', { error }));
  // Without a listener, an error on a checked-out client is an uncaught exception. The client's
  // current or next query rejects as well, which is where the error is handled.
  pool.on('connect', client => client.on('error', () => {}));
  return pool;
}
