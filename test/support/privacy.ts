import { buffer } from 'node:stream/consumers';
import { EXPORT_ARCHIVE_PATH, privacyRoutes } from '@afterglow/contract/privacy';
import yauzl from 'yauzl';
import type { TestUser } from './testUser';
import { waitUntil } from './waitUntil';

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

export async function openArchiveStream(serverUrl: string, user: TestUser) {
  const response = await fetch(serverUrl + EXPORT_ARCHIVE_PATH, {
    headers: { Authorization: `Bearer ${user.token}` },
  });
  if (!response.ok) throw new Error(`GET ${EXPORT_ARCHIVE_PATH} returned ${response.status}.`);
  return response.body;
}

/** Returns the contents of a zip file by path. */
export async function extractZip(stream) {
  const zipFile = await yauzl.fromBufferPromise(await buffer(stream));
  const files: Record<string, Buffer> = {};
  for await (const entry of zipFile.eachEntry()) {
    files[entry.fileName] = await buffer(await zipFile.openReadStreamPromise(entry));
  }
  return files;
}

export async function readArchive(serverUrl: string, user: TestUser) {
  return extractZip(await openArchiveStream(serverUrl, user));
}

export function parseRecords(files: Record<string, Buffer>, name: string) {
  return JSON.parse(files[`records/${name}.json`].toString());
}
