import type { MediaFailureCode, UploadMetadata } from '@afterglow/contract/media';
import { sql, type Queryable, type Transaction } from '../../db';
import type { MediaProperties, ProcessingRequest } from './processing/types';
import type { RenditionSizes } from './renditions';

export interface NewUpload extends UploadMetadata {
  id: string;
  ownerId: string;
  sizeBytes: number;
}

export async function insertUpload(
  db: Queryable,
  upload: NewUpload,
  now: Date,
  expiresAt: Date,
): Promise<void> {
  await db.execute(sql`
    INSERT INTO media (
      id, owner_id, purpose, status, size_bytes, trim_start_sec, trim_end_sec, is_muted,
      created_at, expires_at)
    VALUES (
      ${upload.id}, ${upload.ownerId}, ${upload.purpose}, 'uploading', ${upload.sizeBytes},
      ${upload.trimStart}, ${upload.trimEnd}, ${upload.muted ?? false}, ${now}, ${expiresAt})`);
}

export async function countUnfinishedUploads(db: Queryable, ownerId: string): Promise<number> {
  const { count } = await db.queryOne<{ count: number }>(sql`
    SELECT count(*) FROM media
    WHERE owner_id = ${ownerId} AND status = 'uploading' AND deleted_at IS NULL`);
  return count;
}

export async function setUploadExpiry(
  db: Queryable,
  mediaId: string,
  expiresAt: Date,
): Promise<void> {
  await db.execute(sql`UPDATE media SET expires_at = ${expiresAt} WHERE id = ${mediaId}`);
}

/** A row stays `processing` when its worker is killed during the job's last attempt. */
export async function lockExpiredUploadIds(transaction: Transaction, now: Date): Promise<string[]> {
  const rows = await transaction.queryRows<{ id: string }>(sql`
    SELECT id FROM media WHERE status IN ('uploading', 'processing') AND expires_at <= ${now}
    FOR NO KEY UPDATE SKIP LOCKED`);
  return rows.map(row => row.id);
}

/** Takes or extends a lease. It uses the database's time, which every server agrees on. */
export async function acquireLease(
  db: Queryable,
  mediaId: string,
  lockId: string,
  durationMs: number,
): Promise<boolean> {
  const rowCount = await db.execute(sql`
    UPDATE media SET lock_id = ${lockId}, lock_expires_at = now() + ${durationMs} * interval '1 ms'
    WHERE id = ${mediaId} AND (lock_id IS NULL OR lock_id = ${lockId} OR lock_expires_at < now())`);
  return rowCount > 0;
}

export async function releaseLease(db: Queryable, mediaId: string, lockId: string): Promise<void> {
  await db.execute(sql`
    UPDATE media SET lock_id = NULL, lock_expires_at = NULL
    WHERE id = ${mediaId} AND lock_id = ${lockId}`);
}

export async function markProcessing(db: Queryable, mediaId: string): Promise<boolean> {
  const rowCount = await db.execute(sql`
    UPDATE media SET status = 'processing' WHERE id = ${mediaId} AND status = 'uploading'`);
  return rowCount > 0;
}

export function findProcessingRequest(
  db: Queryable,
  mediaId: string,
): Promise<ProcessingRequest | null> {
  return db.queryOptional(sql`
    SELECT purpose, trim_start_sec, trim_end_sec, is_muted FROM media
    WHERE id = ${mediaId} AND status = 'processing' AND deleted_at IS NULL`);
}

export async function addRenditionSizes(
  db: Queryable,
  mediaId: string,
  sizes: RenditionSizes,
): Promise<void> {
  await db.execute(sql`
    UPDATE media SET rendition_sizes = rendition_sizes || ${JSON.stringify(sizes)}::jsonb
    WHERE id = ${mediaId}`);
}

export async function markReady(
  db: Queryable,
  mediaId: string,
  properties: MediaProperties,
): Promise<boolean> {
  const { kind, width, height, durationSec, hasAudio, placeholder, waveform } = properties;
  const rowCount = await db.execute(sql`
    UPDATE media SET status = 'ready', kind = ${kind}, width = ${width}, height = ${height},
      duration_sec = ${durationSec}, has_audio = ${hasAudio}, placeholder = ${placeholder},
      waveform = ${waveform}
    WHERE id = ${mediaId} AND status = 'processing' AND deleted_at IS NULL`);
  return rowCount > 0;
}

export async function markFailed(
  db: Queryable,
  mediaId: string,
  errorCode: MediaFailureCode,
): Promise<boolean> {
  const rowCount = await db.execute(sql`
    UPDATE media SET status = 'failed', error_code = ${errorCode}
    WHERE id = ${mediaId} AND status IN ('uploading', 'processing')`);
  return rowCount > 0;
}
