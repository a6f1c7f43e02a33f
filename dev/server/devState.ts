import { randomBytes } from 'node:crypto';
import pg from 'pg';

export interface DevState {
  serverSecret: string;
  clockOffsetMs: number;
}

/** Kept in the database, so that signed URLs and the moved clock survive a restart. */
export async function loadDevState(databaseUrl: string): Promise<DevState> {
  const client = new pg.Client({ connectionString: databaseUrl });
  await client.connect();
  try {
    await client.query(`SELECT pg_advisory_lock(hashtext('afterglow.devState'))`);
    await client.query(`
      CREATE TABLE IF NOT EXISTS dev_state AS
      SELECT '${randomBytes(32).toString('hex')}' AS server_secret, 0::float8 AS clock_offset_ms`);
    const { rows } = await client.query(
      'SELECT server_secret AS "serverSecret", clock_offset_ms AS "clockOffsetMs" FROM dev_state',
    );
    return rows[0];
  } finally {
    await client.end();
  }
}
