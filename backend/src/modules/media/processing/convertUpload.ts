import { stat } from 'node:fs/promises';
import {
  ALLOWED_MEDIA_KINDS,
  MAX_FILE_BYTES,
  type MediaFailureCode,
  type MediaKind,
  type MediaPurpose,
} from '@afterglow/contract/media';
import { convertAudio } from './audio';
import { selectClip } from './clip';
import { detectFileType } from './fileType';
import { convertPhoto } from './photo';
import { probeFile } from './probe';
import { MediaRejection, type ConversionResult, type UploadConversion } from './types';
import { convertVideo } from './video';

const WRONG_KIND_CODES: Record<MediaPurpose, MediaFailureCode> = {
  reel: 'media_no_video',
  post: 'media_no_video',
  story: 'media_no_video',
  voice: 'media_no_audio',
  avatar: 'media_not_photo',
  chat: 'media_not_photo',
};

function assertAllowed(kind: MediaKind, purpose: MediaPurpose, sizeBytes: number): void {
  if (!ALLOWED_MEDIA_KINDS[purpose].includes(kind))
    throw new MediaRejection(WRONG_KIND_CODES[purpose]);
  if (sizeBytes > MAX_FILE_BYTES[kind]) throw new MediaRejection(`${kind}_too_large`);
}

/** Writes the renditions of an upload. Its type and length are read from the bytes alone. */
export async function convertUpload(conversion: UploadConversion): Promise<ConversionResult> {
  const { inputPath, purpose } = conversion;
  const { size: sizeBytes } = await stat(inputPath);
  if (sizeBytes === 0) throw new MediaRejection('media_empty');

  const fileType = await detectFileType(inputPath);
  if (fileType === 'image' || fileType === 'heic') {
    assertAllowed('photo', purpose, sizeBytes);
    return convertPhoto(conversion, fileType);
  }

  const source = await probeFile(conversion).catch((cause: unknown) => {
    const isUnsupported = cause instanceof MediaRejection && fileType === 'unknown';
    throw isUnsupported ? new MediaRejection('media_unsupported', { cause }) : cause;
  });
  // A voice note takes the sound of a video.
  if (source.audio && (purpose === 'voice' || !source.video)) {
    assertAllowed('audio', purpose, sizeBytes);
    return convertAudio(conversion, selectClip(conversion, source), source.audio);
  }
  if (source.video) {
    assertAllowed('video', purpose, sizeBytes);
    const audio = conversion.isMuted ? undefined : source.audio;
    return convertVideo(conversion, selectClip(conversion, { ...source, audio }), source.video);
  }
  throw new MediaRejection('media_unsupported');
}
