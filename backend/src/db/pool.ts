import pg from 'pg';
import type { Logger } from '../logger';

const CONNECTION_TIMEOUT_MS = 15_000;

const { INT8, TIMESTAMPTZ } = pg.types.builtins;

// Counts arrive as numbers and timestamps as ISO strings, the forms that the contract uses.
const typeParsers = new pg.TypeOverrides();
typeParsers.setTypeParser(INT8, Number);
typeParsers.setTypeParser(TIMESTAMPTZ, text => new Date(text).toISOString());

export function createPool(databaseUrl: string, poolSize: number, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: 0,
    keepAlive: true,
    types: typeParsers,
    // JIT compilation takes longer than any of these short queries.
    options: '-c jit=off -c TimeZone=UTC',
  });
  pool.on('error', error => logger.warn('Idle PostgreSQL connection failed', { error }));
  // Without a listener, an error on a checked-out client is an uncaught exception. The client's
  // current or next query rejects as well, which is where the error is handled.
  pool.on('connect', client => client.on('error', () => {}));
  return pool;
}
