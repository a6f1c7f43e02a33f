import type { MediaPurpose } from '@afterglow/contract/media';
import { uploadMedia } from '../../mediaUploader';
import { getSampleId, type Community } from '../community';
import type { PersonKey } from '../content/people';
import type { SampleMedia } from '../content/postTypes';
import { IMAGE_SIZES, renderAudio, renderClip, renderPhoto } from '../rendering';

interface SampleUpload {
  key: string;
  owner: PersonKey;
  purpose: MediaPurpose;
  media: SampleMedia;
}

export function getSeed(key: string): number {
  return parseInt(getSampleId(key).slice(0, 6), 16);
}

function renderMedia({ key, purpose, media }: SampleUpload, signal: AbortSignal): Promise<Buffer> {
  if ('clip' in media) return renderClip(media.clip, media.tune, getSeed(key), signal);
  if ('tune' in media) return renderAudio(media.tune, media.durationSec, signal);
  const size = purpose === 'story' ? IMAGE_SIZES.fullScreen : IMAGE_SIZES.feed;
  return renderPhoto(media.photo, size, getSeed(key));
}

/** Returns the media id. Uploads are not backdated, or the sweep would take them for abandoned. */
export async function uploadSampleMedia(
  community: Community,
  upload: SampleUpload,
): Promise<string> {
  const bytes = await renderMedia(upload, community.signal);
  const { id } = await uploadMedia(community.getClient(upload.owner), bytes, {
    purpose: upload.purpose,
  });
  return id;
}
