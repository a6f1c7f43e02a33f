import { execFile } from 'node:child_process';
import { createWriteStream } from 'node:fs';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { extname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import { EXPORT_ARCHIVE_PATH, privacyRoutes } from '@afterglow/contract/privacy';
import type { TestUser } from './testUser';
import { waitUntil } from './waitUntil';

/** Rejects when an entry is damaged. */
export function runUnzip(...commandArguments: string[]) {
  return promisify(execFile)('unzip', ['-q', ...commandArguments]);
}

export async function getExport(user: TestUser) {
  return (await user.call(privacyRoutes.getExport)).dataExport;
}

export async function waitForExport(user: TestUser) {
  await waitUntil(async () => (await getExport(user)).status !== 'pending');
  return getExport(user);
}

export async function createExport(user: TestUser) {
  await user.call(privacyRoutes.requestExport);
  return waitForExport(user);
}

export async function downloadArchive(serverUrl: string, user: TestUser, outputPath: string) {
  const response = await fetch(serverUrl + EXPORT_ARCHIVE_PATH, {
    headers: { Authorization: `Bearer ${user.token}` },
  });
  if (!response.ok) throw new Error(`GET ${EXPORT_ARCHIVE_PATH} returned ${response.status}.`);
  await pipeline(response.body, createWriteStream(outputPath));
}

/** Returns the contents of the user's ready archive by path. */
export async function readArchive(serverUrl: string, user: TestUser) {
  const directory = await mkdtemp(join(tmpdir(), 'afterglow-export-'));
  const archivePath = join(directory, 'archive.zip');
  const outputDirectory = join(directory, 'contents');
  try {
    await downloadArchive(serverUrl, user, archivePath);
    await runUnzip(archivePath, '-d', outputDirectory);
    const files: Record<string, Buffer> = {};
    for (const path of await readdir(outputDirectory, { recursive: true })) {
      if (extname(path)) files[path] = await readFile(join(outputDirectory, path));
    }
    return files;
  } finally {
    await rm(directory, { recursive: true });
  }
}
