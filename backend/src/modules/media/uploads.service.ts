import {
  ALLOWED_MEDIA_KINDS,
  MAX_FILE_BYTES,
  type MediaFailureCode,
} from '@afterglow/contract/media';
import { addMilliseconds, DAY_MS } from '../../clock';
import type { ServerContext } from '../../context';
import type { Transaction } from '../../db';
import { AppError } from '../../errors';
import { enqueueJob } from '../../jobs';
import { deleteOriginalJob, processUploadJob } from './jobDefinitions';
import { mediaFailedEvent } from './media.events';
import {
  countUnfinishedUploads,
  insertUpload,
  lockExpiredUploadIds,
  markFailed,
  markProcessing,
  setUploadExpiry,
  type NewUpload,
} from './uploads.queries';

const UPLOAD_IDLE_TIMEOUT_MS = DAY_MS;
const MAX_UNFINISHED_UPLOAD_COUNT = 50;

function getUploadExpiry({ clock }: ServerContext): Date {
  return addMilliseconds(clock.now(), UPLOAD_IDLE_TIMEOUT_MS);
}

/** The kind is unknown until the bytes arrive, so this applies the purpose's largest limit. */
function assertUploadSize({ purpose, sizeBytes }: NewUpload): void {
  const largestKind = ALLOWED_MEDIA_KINDS[purpose].reduce((largest, kind) =>
    MAX_FILE_BYTES[kind] > MAX_FILE_BYTES[largest] ? kind : largest,
  );
  if (sizeBytes > MAX_FILE_BYTES[largestKind]) throw new AppError(`${largestKind}_too_large`);
}

export async function createUpload(context: ServerContext, upload: NewUpload): Promise<void> {
  assertUploadSize(upload);
  if ((await countUnfinishedUploads(context.db, upload.ownerId)) >= MAX_UNFINISHED_UPLOAD_COUNT) {
    throw new AppError('too_many_uploads');
  }
  await insertUpload(context.db, upload, context.clock.now(), getUploadExpiry(context));
}

export function postponeUploadExpiry(context: ServerContext, mediaId: string): Promise<void> {
  return setUploadExpiry(context.db, mediaId, getUploadExpiry(context));
}

export function finishUpload({ db }: ServerContext, mediaId: string): Promise<void> {
  return db.runTransaction(async transaction => {
    if (await markProcessing(transaction, mediaId)) {
      await enqueueJob(transaction, processUploadJob, { mediaId });
    }
  });
}

/** Recovers an upload whose server crashed between storing the last byte and `finishUpload`. */
export async function finishUploadIfComplete(
  context: ServerContext,
  mediaId: string,
): Promise<boolean> {
  const { offset, size } = await context.adapters.mediaStore.uploads.getUpload(mediaId);
  const isComplete = offset === size;
  if (isComplete) await finishUpload(context, mediaId);
  return isComplete;
}

export async function failUpload(
  { events }: ServerContext,
  transaction: Transaction,
  mediaId: string,
  errorCode: MediaFailureCode,
): Promise<void> {
  if (!(await markFailed(transaction, mediaId, errorCode))) return;
  await enqueueJob(transaction, deleteOriginalJob, { mediaId });
  await events.emit(transaction, mediaFailedEvent, { mediaId, errorCode });
}

export function failExpiredUploads(context: ServerContext): Promise<void> {
  return context.db.runTransaction(async transaction => {
    for (const mediaId of await lockExpiredUploadIds(transaction, context.clock.now())) {
      await failUpload(context, transaction, mediaId, 'media_upload_expired');
    }
  });
}
