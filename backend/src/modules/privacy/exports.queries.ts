import type { DataExport } from '@afterglow/contract/privacy';
import { sql, type Queryable, type Transaction } from '../../db';

export interface ExportReference {
  exportId: string;
  userId: string;
}

const EXPORT_COLUMNS = sql`id, status, size_bytes, missing_file_count, created_at, expires_at`;
const REFERENCE_COLUMNS = sql`id AS export_id, user_id`;

/** Serializes one user's export requests. */
export async function lockExportOwner(transaction: Transaction, userId: string): Promise<void> {
  await transaction.execute(sql`SELECT FROM users WHERE id = ${userId} FOR NO KEY UPDATE`);
}

export function findExport(db: Queryable, userId: string, now: Date): Promise<DataExport | null> {
  return db.queryOptional(sql`
    SELECT ${EXPORT_COLUMNS} FROM data_exports WHERE user_id = ${userId} AND expires_at > ${now}`);
}

export function insertExport(
  db: Queryable,
  userId: string,
  { now, expiresAt }: { now: Date; expiresAt: Date },
): Promise<DataExport> {
  return db.queryOne(sql`
    INSERT INTO data_exports (user_id, created_at, expires_at)
    VALUES (${userId}, ${now}, ${expiresAt})
    RETURNING ${EXPORT_COLUMNS}`);
}

/** Returns false if the export was removed in the meantime. */
export async function markExportReady(
  db: Queryable,
  exportId: string,
  result: { sizeBytes: number; missingFileCount: number; expiresAt: Date },
): Promise<boolean> {
  const rowCount = await db.execute(sql`
    UPDATE data_exports SET status = 'ready', size_bytes = ${result.sizeBytes},
      missing_file_count = ${result.missingFileCount}, expires_at = ${result.expiresAt}
    WHERE id = ${exportId}`);
  return rowCount === 1;
}

export async function markExportFailed(db: Queryable, exportId: string): Promise<void> {
  await db.execute(sql`UPDATE data_exports SET status = 'failed' WHERE id = ${exportId}`);
}

export function deleteExportOfUser(db: Queryable, userId: string): Promise<ExportReference[]> {
  return db.queryRows(
    sql`DELETE FROM data_exports WHERE user_id = ${userId} RETURNING ${REFERENCE_COLUMNS}`,
  );
}

export function deleteExpiredExports(db: Queryable, now: Date): Promise<ExportReference[]> {
  return db.queryRows(
    sql`DELETE FROM data_exports WHERE expires_at <= ${now} RETURNING ${REFERENCE_COLUMNS}`,
  );
}
