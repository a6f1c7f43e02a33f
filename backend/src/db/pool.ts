import pg from 'pg';
import type { Logger } from '../logger';

const CONNECTION_TIMEOUT_MS = 15_000;
// With the system default, a connection to a host that lost power hangs for two hours.
const KEEP_ALIVE_DELAY_MS = 10_000;

const { INT8, TIMESTAMPTZ } = pg.types.builtins;

// Counts arrive as numbers and timestamps as ISO strings, the forms that the contract uses.
const typeParsers = new pg.TypeOverrides();
typeParsers.setTypeParser(INT8, Number);
typeParsers.setTypeParser(TIMESTAMPTZ, text => new Date(text).toISOString());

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
