import { mediaFailures, type Media } from '@afterglow/contract/media';
import type { ServerContext } from '../../context';
import { sql, type Sql } from '../../db';
import { MAIN_RENDITIONS } from './renditions';
import { createUrlBuilder, type UrlScope } from './signedUrls';

export type MediaRow = Omit<Media, 'url' | 'lowUrl' | 'posterUrl' | 'thumbnailUrl' | 'error'> & {
  hasLowVideo: boolean;
};

/** Selects a MediaRow as one JSON column, or NULL for an unmatched outer join. */
export function selectMedia(alias: Sql): Sql {
  return sql`CASE WHEN ${alias}.id IS NOT NULL THEN json_build_object(
    'id', ${alias}.id, 'kind', ${alias}.kind, 'status', ${alias}.status,
    'width', ${alias}.width, 'height', ${alias}.height, 'durationSec', ${alias}.duration_sec,
    'hasAudio', ${alias}.has_audio, 'hasLowVideo', ${alias}.rendition_sizes ? 'lowVideo',
    'placeholder', ${alias}.placeholder, 'waveform', ${alias}.waveform,
    'errorCode', ${alias}.error_code) END`;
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
