import type { PickedMedia } from '#shared/device';
import { createElement } from './dom';

type Measurements = Pick<PickedMedia, 'width' | 'height' | 'durationSec'>;

const UNKNOWN_MEASUREMENTS: Measurements = { width: null, height: null, durationSec: null };

export function waitForMediaEvent(media: HTMLMediaElement, eventName: string): Promise<unknown> {
  return new Promise((resolve, reject) => {
    media.addEventListener(eventName, resolve, { once: true });
    media.addEventListener('error', () => reject(media.error), { once: true });
  });
}

/** Needs loaded metadata. A recorded WebM can lack a duration until its end has been read. */
export async function readDurationSec(media: HTMLMediaElement): Promise<number> {
  if (media.duration === Infinity) {
    media.currentTime = Number.MAX_SAFE_INTEGER;
    await waitForMediaEvent(media, 'durationchange');
    media.currentTime = 0;
  }
  return media.duration;
}

async function measureVideo(uri: string): Promise<Measurements> {
  const video = createElement('video', { preload: 'metadata', src: uri });
  await waitForMediaEvent(video, 'loadedmetadata');
  return {
    width: video.videoWidth || null,
    height: video.videoHeight || null,
    durationSec: await readDurationSec(video),
  };
}

async function measurePhoto(uri: string): Promise<Measurements> {
  const image = createElement('img', { src: uri });
  await image.decode();
  return { width: image.naturalWidth, height: image.naturalHeight, durationSec: null };
}

export async function createPickedMedia(blob: Blob): Promise<PickedMedia> {
  const uri = URL.createObjectURL(blob);
  const kind = blob.type.startsWith('video/') ? 'video' : 'photo';
  const measure = kind === 'video' ? measureVideo : measurePhoto;
  // The server accepts formats that the browser can't decode, such as HEIC.
  const measurements = await measure(uri).catch(() => UNKNOWN_MEASUREMENTS);
  const mimeType = blob.type || 'application/octet-stream';
  return { kind, uri, mimeType, sizeBytes: blob.size, ...measurements };
}
