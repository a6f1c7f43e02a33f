import { Logger as WorkerLogger, runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import pg from 'pg';
import { ConfigurationError } from '../config';
import { resolveRepositoryPath } from '../entryPoints';

type DatabaseEnvironment = 'production' | 'development';

async function checkDatabase(client: pg.Client): Promise<void> {
  const { rows } = await client.query<{ encoding: string; canCreate: boolean }>(`
    SELECT current_setting('server_encoding') AS encoding,
      has_database_privilege(current_database(), 'CREATE')
        AND has_schema_privilege('public', 'CREATE') AS "canCreate"`);
  if (rows[0]?.encoding !== 'UTF8') {
    throw new ConfigurationError(
      `Database "${client.database}" has the encoding ${rows[0]?.encoding}: set DATABASE_URL to a UTF8 database.`,
    );
  }
  if (!rows[0].canCreate) {
    throw new ConfigurationError(
      `Role "${client.user}" may not create tables in database "${client.database}": set DATABASE_URL to connect as its owner.`,
    );
  }
}

async function claimDatabase(client: pg.Client, environment: DatabaseEnvironment): Promise<void> {
  await client.query('CREATE TABLE IF NOT EXISTS database_environment (name text PRIMARY KEY)');
  await client.query(
    'INSERT INTO database_environment SELECT $1 WHERE NOT EXISTS (SELECT FROM database_environment)',
    [environment],
  );
  const { rows } = await client.query<{ name: string }>('SELECT name FROM database_environment');
  if (rows[0]?.name !== environment) {
    throw new ConfigurationError(
      `Database "${client.database}" was used by a ${rows[0]?.name} server: set DATABASE_URL to another database for ${environment}.`,
    );
  }
}

/** Applies pending migrations. Refuses a database that the other environment has used. */
export async function migrateDatabase(
  databaseUrl: string,
  environment: DatabaseEnvironment,
): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new ConfigurationError(
      `Cannot connect to PostgreSQL (${error.message || error.code}): check DATABASE_URL.`,
    );
  });
  try {
    await checkDatabase(client);
    // Serializes servers that start together. The lock is released with the connection.
    await client.query(`SELECT pg_advisory_lock(hashtext('afterglow.migrate'))`);
    await claimDatabase(client, environment);
    await runMigrations({
      connectionString: databaseUrl,
      logger: new WorkerLogger(() => () => {}),
    });
    await runner({
      dbClient: client,
      dir: resolveRepositoryPath('backend/migrations'),
      direction: 'up',
      migrationsTable: 'schema_migrations',
      singleTransaction: true,
      noLock: true,
      log: () => {},
    });
  } finally {
    await client.end();
  }
}
