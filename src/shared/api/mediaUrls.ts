import { mediaRoutes, renditionParamsSchema } from '@afterglow/contract/media';
import { callApi } from './appApi';

const RENDITION_PATH_PATTERN = /\/media\/([^/]+)\/(\w+)\?/;

/** Rejects if `url` is not a media URL, or if the member may no longer see the media. */
export async function renewMediaUrl(url: string): Promise<string> {
  const [, id, rendition] = RENDITION_PATH_PATTERN.exec(url) ?? [];
  const params = renditionParamsSchema.parse({ id, rendition });
  return (await callApi(mediaRoutes.renewMediaUrl, { params })).url;
}

/** Identifies a file across the signatures that its URL gets over time. */
export function removeSignature(url: string): string {
  return url.replace(/\?.*/, '');
}
