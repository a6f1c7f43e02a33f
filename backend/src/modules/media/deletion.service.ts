import type { ServerContext } from '../../context';
import type { Queryable, Transaction } from '../../db';
import { AppError } from '../../errors';
import { enqueueJob } from '../../jobs';
import {
  deleteHolds,
  deleteUnheldRow,
  hasMediaRow,
  markDeletedById,
  markDeletedByOwner,
  markUnattachedDeleted,
} from './deletion.queries';
import { deleteFilesJob } from './jobDefinitions';
import { lockOwnedMedia } from './media.queries';
import { listRenditionKeys } from './renditions';

const DELETION_BATCH_SIZE = 100;

async function enqueueFileDeletion(db: Queryable, mediaIds: string[]): Promise<void> {
  for (let index = 0; index < mediaIds.length; index += DELETION_BATCH_SIZE) {
    await enqueueJob(db, deleteFilesJob, {
      mediaIds: mediaIds.slice(index, index + DELETION_BATCH_SIZE),
    });
  }
}

/** Stops serving the media at commit. A job then removes its rows and files. */
export async function deleteMedia(
  { clock }: ServerContext,
  transaction: Transaction,
  mediaIds: string[],
): Promise<void> {
  await enqueueFileDeletion(transaction, await markDeletedById(transaction, mediaIds, clock.now()));
}

/** Must run before the owner's row is deleted. */
export async function deleteMediaOfOwner(
  { clock }: ServerContext,
  transaction: Transaction,
  ownerId: string,
): Promise<void> {
  await enqueueFileDeletion(
    transaction,
    await markDeletedByOwner(transaction, ownerId, clock.now()),
  );
}

export async function releaseMedia(transaction: Transaction, holderId: string): Promise<void> {
  await enqueueFileDeletion(transaction, await deleteHolds(transaction, holderId));
}

export function deleteOwnUpload(
  context: ServerContext,
  ownerId: string,
  mediaId: string,
): Promise<void> {
  return context.db.runTransaction(async transaction => {
    const [row] = await lockOwnedMedia(transaction, ownerId, [mediaId]);
    if (!row) throw new AppError('not_found');
    if (row.isAttached) throw new AppError('media_already_attached');
    await deleteMedia(context, transaction, [mediaId]);
  });
}

export function deleteUnattachedMedia({ db, clock }: ServerContext): Promise<void> {
  return db.runTransaction(async transaction => {
    await enqueueFileDeletion(transaction, await markUnattachedDeleted(transaction, clock.now()));
  });
}

/** Deletes the original and the renditions of `mediaId` if its row no longer exists. */
export async function deleteOrphanedFiles(
  { db, adapters }: ServerContext,
  mediaId: string,
): Promise<void> {
  if (await hasMediaRow(db, mediaId)) return;
  await adapters.mediaStore.deleteUpload(mediaId);
  await adapters.mediaStore.deleteFiles(listRenditionKeys(mediaId));
}

export async function purgeDeletedMedia(context: ServerContext, mediaIds: string[]): Promise<void> {
  for (const mediaId of mediaIds) {
    await context.db.runTransaction(transaction => deleteUnheldRow(transaction, mediaId));
    await deleteOrphanedFiles(context, mediaId);
  }
}
