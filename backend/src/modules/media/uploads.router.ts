import { randomUUID } from 'node:crypto';
import { idSchema } from '@afterglow/contract/core';
import {
  TUS_VERSION,
  UPLOAD_PATH,
  uploadMetadataSchema,
  type UploadMetadata,
} from '@afterglow/contract/media';
import { Metadata, Server as TusServer } from '@tus/server';
import { Router, type Request, type Response } from 'express';
import type { ServerContext } from '../../context';
import { AppError, parseInput, toAppError } from '../../errors';
import type { Identity } from '../../http';
import type { OwnedMediaRow } from './media.queries';
import { getOwnedMedia } from './media.service';
import { createUploadLocker } from './uploadLocker';
import {
  createUpload,
  finishUpload,
  finishUploadIfComplete,
  postponeUploadExpiry,
} from './uploads.service';

const LOCK_DRAIN_TIMEOUT_MS = 250;

/** tus throws plain objects with `status_code` and `body`. Other values are returned unchanged. */
function mapTusError(error: unknown): unknown {
  const { status_code: status = 500, body = '' } = error as { status_code?: number; body?: string };
  if (status === 404 || status === 410) return new AppError('not_found');
  if (status === 409) return new AppError('upload_offset_mismatch');
  if (status === 413)
    return new AppError('body_too_large', { message: 'The chunk exceeds Upload-Length.' });
  return status < 500 ? new AppError('invalid_request', { message: body.trim() }) : error;
}

/** Runs before tus, which would refuse a malformed header without the API's error format. */
function readUploadMetadata(request: Request): UploadMetadata {
  let fields: unknown;
  try {
    fields = Metadata.parse(request.get('Upload-Metadata'));
  } catch {
    throw new AppError('invalid_request', {
      message: 'Upload-Metadata must hold a base64-encoded purpose.',
    });
  }
  return parseInput(uploadMetadataSchema, fields);
}

function createTusServer(context: ServerContext): TusServer {
  return new TusServer({
    path: UPLOAD_PATH,
    datastore: context.adapters.mediaStore.uploads,
    locker: createUploadLocker(context),
    lockDrainTimeout: LOCK_DRAIN_TIMEOUT_MS,
    allowedOrigins: () => false,
    relativeLocation: true,
    namingFunction: () => randomUUID(),

    async onUploadCreate(request, { id, size }) {
      if (size === undefined)
        throw new AppError('invalid_request', { message: 'Upload-Length is required.' });
      const response = request.runtime?.node?.res as Response;
      const upload = response.locals.upload as UploadMetadata & { ownerId: string };
      await createUpload(context, { ...upload, id, sizeBytes: size });
      // Other metadata, such as a file name, is not stored.
      return { metadata: { purpose: upload.purpose } };
    },

    async onUploadFinish(_request, { id }) {
      await finishUpload(context, id);
      return {};
    },

    onResponseError(request, error) {
      const appError = toAppError(mapTusError(error), context.logger);
      request.runtime?.node?.res?.setHeader('Content-Type', 'application/json');
      return { status_code: appError.status, body: JSON.stringify({ error: appError }) };
    },
  });
}

/** Only the methods below reach tus. Its GET would serve originals, and DELETE is a contract route. */
export function createUploadRouter(
  context: ServerContext,
  authenticateMember: (request: Request) => Promise<Identity>,
): Router {
  const tusServer = createTusServer(context);
  const router = Router();

  async function authorizeUpload(request: Request): Promise<OwnedMediaRow> {
    const { userId } = await authenticateMember(request);
    const mediaId = idSchema.safeParse(request.params.id).data;
    // tus reads the id from the end of the whole URL, so a query could name another upload.
    if (!mediaId || request.url !== `${UPLOAD_PATH}/${mediaId}`) throw new AppError('not_found');
    return getOwnedMedia(context, userId, mediaId);
  }

  router.options(UPLOAD_PATH, (request, response) => tusServer.handle(request, response));

  router.post(UPLOAD_PATH, async (request, response) => {
    const { userId } = await authenticateMember(request);
    response.locals.upload = { ...readUploadMetadata(request), ownerId: userId };
    await tusServer.handle(request, response);
  });

  router.head(`${UPLOAD_PATH}/:id`, async (request, response) => {
    const { media, sizeBytes } = await authorizeUpload(request);
    if (media.status === 'uploading') {
      const isComplete = await finishUploadIfComplete(context, media.id).catch((error: unknown) => {
        throw mapTusError(error);
      });
      if (!isComplete) return tusServer.handle(request, response);
    }
    // The original may be deleted already, so the row answers for a finished upload.
    response
      .set({
        'Tus-Resumable': TUS_VERSION,
        'Upload-Offset': sizeBytes,
        'Upload-Length': sizeBytes,
        'Cache-Control': 'no-store',
      })
      .end();
  });

  router.patch(`${UPLOAD_PATH}/:id`, async (request, response) => {
    const { media } = await authorizeUpload(request);
    if (media.status !== 'uploading') throw new AppError('upload_offset_mismatch');
    await postponeUploadExpiry(context, media.id);
    await tusServer.handle(request, response);
  });

  return router;
}
