import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { ALLOWED_MEDIA_KINDS, type Media, type MediaPurpose } from '@afterglow/contract/media';
import { sql, type Database } from '../../backend/src/db';
import type { ApiClient } from '../../dev/server/apiClient';
import { uploadMedia } from '../../dev/server/mediaUploader';
import { createAudio, createPhoto, createVideo } from './mediaFiles';
import type { TestStorage } from './testStorage';

export * from '../../dev/server/mediaUploader';
export * from './mediaFiles';

export async function uploadPhoto(user: ApiClient, purpose: MediaPurpose = 'post'): Promise<Media> {
  return uploadMedia(user, await createPhoto(), { purpose });
}

export async function uploadVideo(user: ApiClient, purpose: MediaPurpose = 'reel'): Promise<Media> {
  return uploadMedia(user, await createVideo(), { purpose });
}

export async function uploadVoice(
  user: ApiClient,
  purpose: MediaPurpose = 'voice',
): Promise<Media> {
  return uploadMedia(user, await createAudio(), { purpose });
}

/** Inserts an attachable row without files, for tests that need many. Returns its id. */
export async function insertReadyMedia(
  db: Database,
  ownerId: string,
  purpose: MediaPurpose,
): Promise<string> {
  const mediaId = randomUUID();
  await db.execute(sql`
    INSERT INTO media (id, owner_id, purpose, status, kind, size_bytes, width, height, created_at)
    VALUES (${mediaId}, ${ownerId}, ${purpose}, 'ready', ${ALLOWED_MEDIA_KINDS[purpose][0]}, 1, 96, 64, now())`);
  return mediaId;
}

export async function downloadFile(url: string): Promise<Buffer> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`GET ${url} returned ${response.status}.`);
  return Buffer.from(await response.arrayBuffer());
}

/** Lists the files of `mediaId` in a server's media directory. */
export async function listStoredFiles(storage: TestStorage, mediaId: string): Promise<string[]> {
  const paths = await readdir(storage.mediaDirectory, { recursive: true });
  return paths.filter(path => path.includes(mediaId));
}
