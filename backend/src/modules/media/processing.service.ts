import { createReadStream } from 'node:fs';
import { stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Rendition } from '@afterglow/contract/media';
import type { ServerContext } from '../../context';
import { enqueueJob, type JobAttempt } from '../../jobs';
import { deleteOrphanedFiles } from './deletion.service';
import { createLowVideoJob, deleteOriginalJob } from './jobDefinitions';
import { mediaReadyEvent } from './media.events';
import { convertUpload } from './processing/convertUpload';
import { MediaRejection, type ConversionResult } from './processing/types';
import { encodeLowVideo, needsLowVideo } from './processing/video';
import { getRenditionKey, type RenditionSizes } from './renditions';
import { addRenditionSizes, findProcessingRequest, markReady } from './uploads.queries';
import { failUpload } from './uploads.service';
import { runInWorkDirectory } from './workDirectories';

async function storeRenditions(
  { adapters }: ServerContext,
  mediaId: string,
  workDirectory: string,
  renditions: Rendition[],
): Promise<RenditionSizes> {
  const sizes: RenditionSizes = {};
  for (const rendition of renditions) {
    const path = join(workDirectory, rendition);
    sizes[rendition] = (await stat(path)).size;
    await adapters.mediaStore.writeFile(
      getRenditionKey(mediaId, rendition),
      createReadStream(path),
    );
  }
  return sizes;
}

function publishMedia(
  { db, events }: ServerContext,
  mediaId: string,
  result: ConversionResult,
  sizes: RenditionSizes,
): Promise<void> {
  return db.runTransaction(async transaction => {
    if (!(await markReady(transaction, mediaId, result))) return;
    await addRenditionSizes(transaction, mediaId, sizes);
    await enqueueJob(transaction, deleteOriginalJob, { mediaId });
    if (needsLowVideo(result)) await enqueueJob(transaction, createLowVideoJob, { mediaId });
    await events.emit(transaction, mediaReadyEvent, { mediaId });
  });
}

/** Also removes the files that `convert` stores for media that is deleted in the meantime. */
async function runConversion(
  context: ServerContext,
  mediaId: string,
  convert: (workDirectory: string) => Promise<void>,
): Promise<void> {
  try {
    await runInWorkDirectory(convert);
  } finally {
    await deleteOrphanedFiles(context, mediaId);
  }
}

export async function processUpload(
  context: ServerContext,
  mediaId: string,
  { signal, isLastAttempt }: JobAttempt,
): Promise<void> {
  try {
    await runConversion(context, mediaId, async workDirectory => {
      const request = await findProcessingRequest(context.db, mediaId);
      if (!request) return;
      const inputPath = await context.adapters.mediaStore.fetchUpload(mediaId, workDirectory);
      const result = await convertUpload({ ...request, inputPath, workDirectory, signal });
      const sizes = await storeRenditions(context, mediaId, workDirectory, result.renditions);
      await publishMedia(context, mediaId, result, sizes);
    });
  } catch (error) {
    const isRejection = error instanceof MediaRejection;
    if (!isRejection && !isLastAttempt) throw error;
    context.logger.log(isRejection ? 'debug' : 'error', 'Media processing failed', {
      mediaId,
      error,
    });
    const errorCode = isRejection ? error.code : 'media_processing_failed';
    await context.db.runTransaction(transaction =>
      failUpload(context, transaction, mediaId, errorCode),
    );
  }
}

/** Encodes from the 720p rendition, so the original need not be kept for it. */
export function createLowVideo(
  context: ServerContext,
  mediaId: string,
  signal: AbortSignal,
): Promise<void> {
  return runConversion(context, mediaId, async workDirectory => {
    const video = await context.adapters.mediaStore.readFile(getRenditionKey(mediaId, 'video'));
    if (!video) return;
    const inputPath = join(workDirectory, 'video');
    await writeFile(inputPath, video);
    await encodeLowVideo({ inputPath, workDirectory, signal });
    const sizes = await storeRenditions(context, mediaId, workDirectory, ['lowVideo']);
    await addRenditionSizes(context.db, mediaId, sizes);
  });
}
