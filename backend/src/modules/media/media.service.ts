import type { Media, MediaPurpose, Rendition } from '@afterglow/contract/media';
import type { ServerContext } from '../../context';
import type { Transaction } from '../../db';
import { AppError } from '../../errors';
import {
  findOwnedMedia,
  isMediaVisible,
  listMediaRows,
  listReadyMediaOfOwner,
  lockOwnedMedia,
  markAttached,
  type OwnedMediaRow,
} from './media.queries';
import { toMedia, type MediaRow } from './mediaRecord';
import { getRenditionKey, MAIN_RENDITIONS, RENDITION_FORMATS } from './renditions';
import { buildMediaUrl } from './signedUrls';

// Unlike a post, a profile or a message has no state in which it waits for its media.
const PURPOSES_REQUIRING_READY_MEDIA: MediaPurpose[] = ['avatar', 'chat'];

export async function getOwnedMedia(
  { db }: ServerContext,
  ownerId: string,
  mediaId: string,
): Promise<OwnedMediaRow> {
  const row = await findOwnedMedia(db, ownerId, mediaId);
  if (!row) throw new AppError('not_found');
  return row;
}

function assertAttachable(row: OwnedMediaRow, purpose: MediaPurpose): void {
  if (row.purpose !== purpose) throw new AppError('media_wrong_purpose');
  if (row.isAttached) throw new AppError('media_already_attached');
  if (row.media.errorCode) throw new AppError(row.media.errorCode);
  if (row.media.status !== 'ready' && PURPOSES_REQUIRING_READY_MEDIA.includes(purpose)) {
    throw new AppError('media_not_ready');
  }
}

/**
 * Claims uploads for one record and returns them in the order of `mediaIds`. Their rows stay
 * locked, so a later `mediaReadyEvent` or `mediaFailedEvent` sees the caller's record.
 */
export async function attachMedia(
  transaction: Transaction,
  { ownerId, mediaIds, purpose }: { ownerId: string; mediaIds: string[]; purpose: MediaPurpose },
): Promise<MediaRow[]> {
  const rows = await lockOwnedMedia(transaction, ownerId, mediaIds);
  const orderedMedia = mediaIds.map(mediaId => {
    const row = rows.find(({ media }) => media.id === mediaId);
    if (!row) throw new AppError('not_found', { message: `Media ${mediaId} does not exist.` });
    assertAttachable(row, purpose);
    return row.media;
  });
  if (new Set(mediaIds).size < mediaIds.length) throw new AppError('media_already_attached');
  await markAttached(transaction, mediaIds);
  return orderedMedia;
}

export async function renewMediaUrl(
  context: ServerContext,
  viewerId: string,
  { id, rendition }: { id: string; rendition: Rendition },
): Promise<{ url: string }> {
  const isVisible = await isMediaVisible(context.db, viewerId, id, context.clock.now());
  if (!isVisible) throw new AppError('not_found');
  return { url: buildMediaUrl(context, id, rendition) };
}

/** Only for replies to staff: the URLs also serve hidden and deleted media. */
export async function listStaffMedia(context: ServerContext, mediaIds: string[]): Promise<Media[]> {
  const rows = await listMediaRows(context.db, mediaIds);
  return rows.map(row => toMedia(context, row, 'staff'));
}

interface OwnedMediaFile {
  mediaId: string;
  purpose: MediaPurpose;
  createdAt: string;
  extension: string;
  /** The file's key in the media store. */
  key: string;
}

/** Yields the largest rendition of each of a member's photos, videos and recordings. */
export async function* listMediaFilesOfOwner(
  { db }: ServerContext,
  ownerId: string,
): AsyncGenerator<OwnedMediaFile> {
  for (const { kind, ...file } of await listReadyMediaOfOwner(db, ownerId)) {
    const rendition = MAIN_RENDITIONS[kind];
    const { extension } = RENDITION_FORMATS[rendition];
    yield { ...file, extension, key: getRenditionKey(file.mediaId, rendition) };
  }
}
