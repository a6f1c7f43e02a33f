import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';
import { ConfigurationError } from '../../backend/src/config';
import { isConnectionError } from '../../backend/src/db';

const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];
const MAINTENANCE_DATABASE_NAME = 'postgres';
const DEV_DATABASE_NAME = 'afterglow_dev';
const UNDEFINED_DATABASE_SQL_STATE = '3D000';
const INSUFFICIENT_PRIVILEGE_SQL_STATE = '42501';
// Not parsed with URL, which rejects the valid form postgres://user@/database.
const DATABASE_URL_PATTERN = /^(postgres(?:ql)?:\/\/[^/?]*)\/?([^?]*)/;

/** Returns DATABASE_URL, or else the address that psql would use with no arguments. */
function getPostgresUrl(): string {
  const { DATABASE_URL, PGHOST, PGPORT = '5432', PGUSER = userInfo().username } = process.env;
  if (DATABASE_URL?.trim()) return DATABASE_URL.trim();

  const socketDirectory = SOCKET_DIRECTORIES.find(directory =>
    existsSync(`${directory}/.s.PGSQL.${PGPORT}`),
  );
  const host = PGHOST ?? socketDirectory ?? 'localhost';
  return `postgres:///?${new URLSearchParams({ host, port: PGPORT, user: PGUSER })}`;
}

export function buildDatabaseUrl(databaseName: string): string {
  return getPostgresUrl().replace(DATABASE_URL_PATTERN, `$1/${encodeURIComponent(databaseName)}`);
}

async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 30_000 });
  try {
    await client.connect();
    await client.query(statement);
  } catch (cause) {
    const { message, code } = cause as NodeJS.ErrnoException;
    const firstStep = isConnectionError(cause) ? 'start it, or ' : '';
    throw new ConfigurationError(
      `Cannot use PostgreSQL (${message || code}): ${firstStep}set DATABASE_URL in .env to postgres://USER:PASSWORD@localhost for a role that may create databases.`,
      { cause },
    );
  } finally {
    await client.end();
  }
}

export function createDatabase(
  databaseName: string,
  optionsSql = `ENCODING 'UTF8'`,
): Promise<void> {
  const statement = `CREATE DATABASE ${pg.escapeIdentifier(databaseName)} TEMPLATE template0 ${optionsSql}`;
  return runStatement(buildDatabaseUrl(MAINTENANCE_DATABASE_NAME), statement);
}

export async function dropDatabase(databaseName: string): Promise<void> {
  const maintenanceUrl = buildDatabaseUrl(MAINTENANCE_DATABASE_NAME);
  const statement = `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)}`;
  await runStatement(maintenanceUrl, `${statement} WITH (FORCE)`).catch((error: Error) => {
    if ((error.cause as pg.DatabaseError).code !== INSUFFICIENT_PRIVILEGE_SQL_STATE) throw error;
    // Only a superuser's FORCE may terminate an autovacuum worker. A plain DROP stops it itself.
    return runStatement(maintenanceUrl, statement);
  });
}

/** Returns the URL of the database that DATABASE_URL names, or of afterglow_dev. Creates it if absent. */
export async function ensureDevDatabase(): Promise<string> {
  const urlMatch = DATABASE_URL_PATTERN.exec(getPostgresUrl());
  if (!urlMatch) throw new ConfigurationError('DATABASE_URL must start with postgres://.');
  const configuredName = decodeURIComponent(urlMatch[2] ?? '');
  const databaseName = ['', MAINTENANCE_DATABASE_NAME].includes(configuredName)
    ? DEV_DATABASE_NAME
    : configuredName;

  const databaseUrl = buildDatabaseUrl(databaseName);
  await runStatement(databaseUrl, 'SELECT 1').catch((error: Error) => {
    if ((error.cause as pg.DatabaseError).code !== UNDEFINED_DATABASE_SQL_STATE) throw error;
    return createDatabase(databaseName);
  });
  return databaseUrl;
}
