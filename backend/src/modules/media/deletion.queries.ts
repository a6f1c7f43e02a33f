import { sql, type Queryable, type Sql, type Transaction } from '../../db';

async function markDeleted(db: Queryable, condition: Sql, now: Date): Promise<string[]> {
  const rows = await db.queryRows<{ id: string }>(sql`
    UPDATE media SET deleted_at = ${now} WHERE ${condition} AND deleted_at IS NULL RETURNING id`);
  return rows.map(row => row.id);
}

export function markDeletedById(db: Queryable, mediaIds: string[], now: Date): Promise<string[]> {
  return markDeleted(db, sql`id = ANY(${mediaIds}::uuid[])`, now);
}

export function markDeletedByOwner(db: Queryable, ownerId: string, now: Date): Promise<string[]> {
  return markDeleted(db, sql`owner_id = ${ownerId}`, now);
}

export function markUnattachedDeleted(db: Queryable, now: Date): Promise<string[]> {
  return markDeleted(db, sql`NOT is_attached AND expires_at <= ${now}`, now);
}

/** Keeps the media for staff, through its deletion and its owner's purge, until `releaseMedia`. */
export async function holdMedia(
  db: Queryable,
  holderId: string,
  mediaIds: string[],
): Promise<void> {
  await db.execute(sql`
    INSERT INTO media_holds (holder_id, media_id)
    SELECT ${holderId}, id FROM media WHERE id = ANY(${mediaIds}::uuid[]) FOR KEY SHARE
    ON CONFLICT DO NOTHING`);
}

/** Returns the ids of the media that was held. */
export async function deleteHolds(db: Queryable, holderId: string): Promise<string[]> {
  const rows = await db.queryRows<{ mediaId: string }>(
    sql`DELETE FROM media_holds WHERE holder_id = ${holderId} RETURNING media_id`,
  );
  return rows.map(row => row.mediaId);
}

/** Deletes the row if it is marked as deleted and has no hold. */
export async function deleteUnheldRow(transaction: Transaction, mediaId: string): Promise<void> {
  // Locking first makes the DELETE see a hold that a concurrent transaction is inserting.
  await transaction.execute(sql`SELECT FROM media WHERE id = ${mediaId} FOR UPDATE`);
  await transaction.execute(sql`
    DELETE FROM media
    WHERE id = ${mediaId} AND deleted_at IS NOT NULL
      AND NOT EXISTS (SELECT FROM media_holds WHERE media_id = media.id)`);
}

export async function hasMediaRow(db: Queryable, mediaId: string): Promise<boolean> {
  return (await db.execute(sql`SELECT FROM media WHERE id = ${mediaId}`)) > 0;
}
