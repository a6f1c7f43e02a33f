import { basename } from 'node:path/posix';
import { setTimeout as sleep } from 'node:timers/promises';
import type { ErrorResponse } from '@afterglow/contract/core';
import {
  encodeUploadMetadata,
  mediaRoutes,
  TUS_VERSION,
  UPLOAD_PATH,
  type Media,
  type UploadMetadata,
} from '@afterglow/contract/media';
import type { ApiClient } from './apiClient';

const POLL_INTERVAL_MS = 25;

/** Rejects with an Error that carries `status` and the fields of the reply's `error`. */
async function sendTusRequest(
  client: ApiClient,
  path: string,
  request: { method: string; headers: Record<string, string>; body?: Uint8Array },
): Promise<Response> {
  const response = await fetch(new URL(path, client.serverUrl), {
    ...request,
    headers: { ...client.headers, 'Tus-Resumable': TUS_VERSION, ...request.headers },
  } as RequestInit);
  if (response.ok) return response;
  const { error } = (await response.json()) as ErrorResponse;
  throw Object.assign(new Error(error.message), error, { status: response.status });
}

/** Returns the media id. */
export async function createUpload(
  client: ApiClient,
  sizeBytes: number,
  metadata: UploadMetadata,
): Promise<string> {
  const response = await sendTusRequest(client, UPLOAD_PATH, {
    method: 'POST',
    headers: {
      'Upload-Length': String(sizeBytes),
      'Upload-Metadata': encodeUploadMetadata(metadata),
    },
  });
  return basename(response.headers.get('Location') ?? '');
}

export async function sendChunk(
  client: ApiClient,
  mediaId: string,
  offset: number,
  bytes: Uint8Array,
): Promise<void> {
  await sendTusRequest(client, `${UPLOAD_PATH}/${mediaId}`, {
    method: 'PATCH',
    headers: { 'Upload-Offset': String(offset), 'Content-Type': 'application/offset+octet-stream' },
    body: bytes,
  });
}

/** Sends all bytes and returns the media id, without waiting for processing. */
export async function startUpload(
  client: ApiClient,
  bytes: Uint8Array,
  metadata: UploadMetadata,
): Promise<string> {
  const mediaId = await createUpload(client, bytes.length, metadata);
  if (bytes.length > 0) await sendChunk(client, mediaId, 0, bytes);
  return mediaId;
}

/** Resolves once the media is ready or has failed. */
export async function waitForProcessing(
  client: ApiClient,
  mediaId: string,
  pollIntervalMs = POLL_INTERVAL_MS,
): Promise<Media> {
  for (;;) {
    const media = await client.call(mediaRoutes.getMedia, { params: { id: mediaId } });
    if (media.status === 'ready' || media.status === 'failed') return media;
    await sleep(pollIntervalMs);
  }
}

/** Uploads through tus and resolves to the ready media. Rejects with `code` if processing fails. */
export async function uploadMedia(
  client: ApiClient,
  bytes: Uint8Array,
  metadata: UploadMetadata,
): Promise<Media> {
  const media = await waitForProcessing(client, await startUpload(client, bytes, metadata));
  if (media.error) throw Object.assign(new Error(media.error), { code: media.errorCode });
  return media;
}
