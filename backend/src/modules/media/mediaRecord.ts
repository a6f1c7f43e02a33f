import { mediaFailures, type Media } from '@afterglow/contract/media';
import type { ServerContext } from '../../context';
import { sql, type Sql } from '../../db';
import { needsLowVideo } from './processing/video';
import { MAIN_RENDITIONS } from './renditions';
import { createUrlBuilder, type UrlScope } from './signedUrls';

export type MediaRow = Omit<Media, 'url' | 'lowUrl' | 'posterUrl' | 'thumbnailUrl' | 'error'> & {
  hasLowVideo: boolean;
};

/** Selects a MediaRow as one JSON column, or NULL for an unmatched outer join. */
export function selectMedia(alias: Sql): Sql {
  return sql`(
    SELECT row_to_json(media_row) FROM (
      SELECT ${alias}.id, ${alias}.kind, ${alias}.status, ${alias}.width, ${alias}.height,
        ${alias}.duration_sec AS "durationSec", ${alias}.has_audio AS "hasAudio",
        ${alias}.rendition_sizes ? 'lowVideo' AS "hasLowVideo",
        ${alias}.placeholder, ${alias}.waveform, ${alias}.error_code AS "errorCode") AS media_row
    WHERE media_row.id IS NOT NULL)`;
}

export function toMedia(context: ServerContext, row: MediaRow, scope: UrlScope = 'member'): Media {
  const { hasLowVideo, ...fields } = row;
  const { kind, errorCode } = row;
  const buildUrl = createUrlBuilder(context, row.id, scope);
  return {
    ...fields,
    url: kind && buildUrl(MAIN_RENDITIONS[kind]),
    lowUrl: hasLowVideo ? buildUrl('lowVideo') : null,
    posterUrl: kind === 'video' ? buildUrl('image') : null,
    thumbnailUrl: kind === 'video' || kind === 'photo' ? buildUrl('thumbnail') : null,
    error: errorCode && mediaFailures[errorCode].message,
  };
}

export function isAwaitingLowVideo(media: Media): boolean {
  return needsLowVideo(media) && media.lowUrl === null;
}
