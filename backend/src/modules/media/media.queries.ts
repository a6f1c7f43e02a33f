import type { MediaKind, MediaPurpose, Rendition } from '@afterglow/contract/media';
import { sql, type Queryable, type Sql, type Transaction } from '../../db';
import { selectMedia, type MediaRow } from './mediaRecord';

export interface OwnedMediaRow {
  media: MediaRow;
  purpose: MediaPurpose;
  isAttached: boolean;
  sizeBytes: number;
}

function selectOwnedMedia(ownerId: string, mediaIds: string[]): Sql {
  return sql`
    SELECT ${selectMedia(sql`media`)} AS media, purpose, is_attached, size_bytes FROM media
    WHERE id = ANY(${mediaIds}::uuid[]) AND owner_id = ${ownerId} AND deleted_at IS NULL`;
}

export function findOwnedMedia(
  db: Queryable,
  ownerId: string,
  mediaId: string,
): Promise<OwnedMediaRow | null> {
  return db.queryOptional(selectOwnedMedia(ownerId, [mediaId]));
}

export function lockOwnedMedia(
  transaction: Transaction,
  ownerId: string,
  mediaIds: string[],
): Promise<OwnedMediaRow[]> {
  return transaction.queryRows(
    sql`${selectOwnedMedia(ownerId, mediaIds)} ORDER BY id FOR NO KEY UPDATE`,
  );
}

export async function markAttached(db: Queryable, mediaIds: string[]): Promise<void> {
  await db.execute(sql`UPDATE media SET is_attached = true WHERE id = ANY(${mediaIds}::uuid[])`);
}

/** Hidden media is not served, also on URLs that were signed earlier. */
export async function setMediaHidden(
  db: Queryable,
  mediaIds: string[],
  isHidden: boolean,
): Promise<void> {
  await db.execute(
    sql`UPDATE media SET is_hidden = ${isHidden} WHERE id = ANY(${mediaIds}::uuid[])`,
  );
}

export async function listMediaRows(db: Queryable, mediaIds: string[]): Promise<MediaRow[]> {
  const rows = await db.queryRows<{ media: MediaRow }>(sql`
    SELECT ${selectMedia(sql`media`)} AS media
    FROM unnest(${mediaIds}::uuid[]) WITH ORDINALITY AS requested (id, position)
    JOIN media USING (id)
    ORDER BY requested.position`);
  return rows.map(row => row.media);
}

export function findRendition(
  db: Queryable,
  mediaId: string,
  rendition: Rendition,
): Promise<{ sizeBytes: number; isServable: boolean } | null> {
  return db.queryOptional(sql`
    SELECT (media.rendition_sizes ->> ${rendition}::text)::bigint AS size_bytes,
      NOT media.is_hidden AND media.deleted_at IS NULL AND owner.id IS NOT NULL AS is_servable
    FROM media
    LEFT JOIN users AS owner ON owner.id = media.owner_id AND owner.status = 'active'
    WHERE media.id = ${mediaId} AND media.rendition_sizes ? ${rendition}::text`);
}

export async function isMediaVisible(
  db: Queryable,
  viewerId: string,
  mediaId: string,
  now: Date,
): Promise<boolean> {
  const rowCount = await db.execute(
    sql`SELECT FROM visible_media(${viewerId}, ${now}) WHERE id = ${mediaId}`,
  );
  return rowCount > 0;
}

export function listReadyMediaOfOwner(
  db: Queryable,
  ownerId: string,
): Promise<{ mediaId: string; kind: MediaKind; purpose: MediaPurpose; createdAt: string }[]> {
  return db.queryRows(sql`
    SELECT id AS media_id, kind, purpose, created_at FROM media
    WHERE owner_id = ${ownerId} AND status = 'ready' AND deleted_at IS NULL
    ORDER BY created_at, id`);
}
