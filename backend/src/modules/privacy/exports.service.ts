import {
  EXPORT_INTERVAL_HOURS,
  EXPORT_RETENTION_DAYS,
  type DataExport,
} from '@afterglow/contract/privacy';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../../clock';
import type { ServerContext } from '../../context';
import type { Transaction } from '../../db';
import { AppError } from '../../errors';
import { defineJob, enqueueJob, type JobAttempt } from '../../jobs';
import { deleteNotificationsOfSubject, sendNotification } from '../notifications';
import { writeArchive } from './archive';
import {
  deleteExpiredExports,
  deleteExportOfUser,
  findExport,
  insertExport,
  lockExportOwner,
  markExportFailed,
  markExportReady,
  type ExportReference,
} from './exports.queries';

export const buildExportJob = defineJob<ExportReference>('privacy.buildExport', {
  pool: 'background',
  maxAttempts: 8,
});
export const deleteArchiveJob = defineJob<{ exportId: string }>('privacy.deleteArchive');

/** A higher value runs later: a waiting 360p encode goes before an export. */
const EXPORT_JOB_PRIORITY = 100;

export function getArchiveKey(exportId: string): string {
  return `exports/${exportId}.zip`;
}

function getExportExpiry({ clock }: ServerContext): Date {
  return addMilliseconds(clock.now(), EXPORT_RETENTION_DAYS * DAY_MS);
}

export function deleteArchive({ adapters }: ServerContext, exportId: string): Promise<void> {
  return adapters.mediaStore.deleteFiles([getArchiveKey(exportId)]);
}

async function cleanUpDeletedExports(
  transaction: Transaction,
  deletedExports: ExportReference[],
): Promise<void> {
  for (const { exportId } of deletedExports) {
    await deleteNotificationsOfSubject(transaction, exportId);
    await enqueueJob(transaction, deleteArchiveJob, { exportId });
  }
}

export async function removeExportOfUser(transaction: Transaction, userId: string): Promise<void> {
  await cleanUpDeletedExports(transaction, await deleteExportOfUser(transaction, userId));
}

export function removeExpiredExports({ db, clock }: ServerContext): Promise<void> {
  return db.runTransaction(async transaction => {
    await cleanUpDeletedExports(transaction, await deleteExpiredExports(transaction, clock.now()));
  });
}

/** Replaces the user's previous export. A repeated request returns the pending one. */
export function requestExport(context: ServerContext, userId: string): Promise<DataExport> {
  return context.db.runTransaction(async transaction => {
    await lockExportOwner(transaction, userId);
    const now = context.clock.now();
    const previous = await findExport(transaction, userId, now);
    if (previous?.status === 'pending') return previous;

    const intervalStart = addMilliseconds(now, -EXPORT_INTERVAL_HOURS * HOUR_MS);
    if (previous?.status === 'ready' && new Date(previous.createdAt) > intervalStart) {
      throw new AppError('export_too_recent');
    }

    await removeExportOfUser(transaction, userId);
    const created = await insertExport(transaction, userId, {
      now,
      expiresAt: getExportExpiry(context),
    });
    await enqueueJob(
      transaction,
      buildExportJob,
      { exportId: created.id, userId },
      { priority: EXPORT_JOB_PRIORITY },
    );
    return created;
  });
}

async function writeAndPublishArchive(
  context: ServerContext,
  { exportId, userId }: ExportReference,
  signal: AbortSignal,
): Promise<void> {
  const result = await writeArchive(context, {
    ownerId: userId,
    key: getArchiveKey(exportId),
    signal,
  });
  await context.db.runTransaction(async transaction => {
    if (
      await markExportReady(transaction, exportId, {
        ...result,
        expiresAt: getExportExpiry(context),
      })
    ) {
      await sendNotification(context, transaction, [userId], {
        kind: 'exportReady',
        subjectId: exportId,
      });
    } else {
      await enqueueJob(transaction, deleteArchiveJob, { exportId });
    }
  });
}

/** An attempt after a failure or a restart writes the archive again from its start. */
export async function buildExport(
  context: ServerContext,
  reference: ExportReference,
  { signal, isLastAttempt }: JobAttempt,
): Promise<void> {
  const current = await findExport(context.db, reference.userId, context.clock.now());
  if (current?.id !== reference.exportId || current.status !== 'pending') return;
  try {
    await writeAndPublishArchive(context, reference, signal);
  } catch (error) {
    if (isLastAttempt) await markExportFailed(context.db, reference.exportId);
    throw error;
  }
}
