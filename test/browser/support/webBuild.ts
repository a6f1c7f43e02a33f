import { existsSync } from 'node:fs';
import { dirname } from 'node:path';
import express from 'express';
import { resolveRepositoryPath } from '../../../backend/src/entryPoints';
import { startTestServer, type TestServer, type TestServerOptions } from '../../support';

const VITE_CONFIG_PATHS = ['dev/browser/vite.config.ts', 'console/vite.config.ts'].map(
  resolveRepositoryPath,
);

export async function buildWebApps(): Promise<void> {
  // Imported here so that test workers, which only serve the output, do not load Vite.
  const { build } = await import('vite');
  for (const configFile of VITE_CONFIG_PATHS.filter(existsSync)) {
    await build({ configFile, root: dirname(configFile), logLevel: 'warn' });
  }
}

/** Starts a test server that also serves the output of `buildWebApps`. */
export function startWebServer(options: TestServerOptions = {}): Promise<TestServer> {
  return startTestServer({
    ...options,
    handlePageRequest: express.static(resolveRepositoryPath('build/web')),
  });
}
