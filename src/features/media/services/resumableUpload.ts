import { mediaRoutes, type Media, type UploadMetadata } from '@afterglow/contract/media';
import { createApiError, isApiError } from '#shared/api';
import type { StoredFile } from '#shared/device';
import { PermanentSendError, type SendContext } from '#shared/outbox';
import { waitForDelay } from '#shared/timers';
import { createUpload, fetchUploadOffset, sendChunk, type TusConnection } from './tusClient';

// The S3 store's part size. The server also keeps the received bytes of an interrupted chunk.
export const CHUNK_BYTES = 8 * 1024 * 1024;
const FIRST_POLL_DELAY_MS = 150;
const MAX_POLL_DELAY_MS = 2000;

export interface UploadSource extends UploadMetadata {
  file: StoredFile;
}

interface UploadPosition {
  mediaId: string;
  offset: number;
}

export interface UploadCheckpoint {
  /** In the order of the sources. Sources that have not started yet have no entry. */
  uploads: UploadPosition[];
}

type UploadContext = TusConnection & SendContext<UploadCheckpoint>;

async function canResume({ api, signal }: TusConnection, mediaId: string): Promise<boolean> {
  try {
    const media = await api.callApi(mediaRoutes.getMedia, { params: { id: mediaId } }, { signal });
    return media.status !== 'failed';
  } catch (error) {
    if (isApiError(error, 'not_found')) return false;
    throw error;
  }
}

/** Resumes at the server's offset, or starts again if the upload failed or was swept. */
async function openUpload(
  connection: TusConnection,
  { file, ...metadata }: UploadSource,
  mediaId: string | undefined,
): Promise<UploadPosition> {
  if ((await connection.files.getFileUri(file)) === null)
    throw new PermanentSendError('media_file_missing');
  if (mediaId && (await canResume(connection, mediaId))) {
    return { mediaId, offset: await fetchUploadOffset(connection, mediaId) };
  }
  return { mediaId: await createUpload(connection, file.sizeBytes, metadata), offset: 0 };
}

/** The outbox never retries a 4xx, but the next attempt's `openUpload` resolves these. */
function rethrowConflictAsRetryable(error: unknown): never {
  const isConflict = isApiError(error, 'upload_offset_mismatch', 'upload_locked', 'not_found');
  throw isConflict ? new Error(error.message) : error;
}

/** Sends the bytes that the server still lacks, and returns the media ids. */
export async function transferSources(
  sources: UploadSource[],
  context: UploadContext,
): Promise<string[]> {
  const uploads = [...(context.checkpoint?.uploads ?? [])];
  const totalBytes = sources.reduce((sum, { file }) => sum + file.sizeBytes, 0);
  let finishedBytes = 0;
  const reportOffset = (offset: number): void =>
    context.reportProgress((finishedBytes + offset) / Math.max(1, totalBytes));

  for (const [index, source] of sources.entries()) {
    const { file } = source;
    const { mediaId, offset: startOffset } = await openUpload(
      context,
      source,
      uploads[index]?.mediaId,
    );
    const saveOffset = (offset: number): Promise<void> => {
      uploads[index] = { mediaId, offset };
      reportOffset(offset);
      return context.saveCheckpoint({ uploads: [...uploads] });
    };

    let offset = startOffset;
    await saveOffset(offset);
    while (offset < file.sizeBytes) {
      const startByte = offset;
      offset = await sendChunk(context, mediaId, {
        file,
        startByte,
        endByte: Math.min(startByte + CHUNK_BYTES, file.sizeBytes),
        onProgress: sentBytes => reportOffset(startByte + sentBytes),
      }).catch(rethrowConflictAsRetryable);
      await saveOffset(offset);
    }
    finishedBytes += file.sizeBytes;
  }
  return uploads.map(upload => upload.mediaId);
}

/** Rejects with the media's error code if processing fails. */
export async function pollUntilReady(
  { api, signal }: TusConnection,
  mediaId: string,
): Promise<Media> {
  for (let delayMs = FIRST_POLL_DELAY_MS; ; delayMs = Math.min(delayMs * 1.3, MAX_POLL_DELAY_MS)) {
    const media = await api.callApi(mediaRoutes.getMedia, { params: { id: mediaId } }, { signal });
    if (media.errorCode) throw createApiError(media.errorCode);
    if (media.status === 'ready') return media;
    await waitForDelay(delayMs);
  }
}
