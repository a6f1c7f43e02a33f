import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { config as loadEnvironmentFile } from 'dotenv';
import { buildDatabaseUrl, createDatabase, dropDatabase } from '../../dev/server/localPostgres';

export interface TestStorage {
  databaseUrl: string;
  mediaDirectory: string;
  remove(): Promise<void>;
}

/** Creates an empty throwaway database and media directory. */
export async function createTestStorage(databaseOptionsSql?: string): Promise<TestStorage> {
  loadEnvironmentFile({ quiet: true });
  const databaseName = `afterglow_test_${randomBytes(6).toString('hex')}`;
  await createDatabase(databaseName, databaseOptionsSql);
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'afterglow-test-'));
  return {
    databaseUrl: buildDatabaseUrl(databaseName),
    mediaDirectory,
    async remove() {
      await dropDatabase(databaseName);
      await rm(mediaDirectory, { recursive: true, force: true, maxRetries: 3 });
    },
  };
}
