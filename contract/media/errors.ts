import type { ErrorDefinitions } from '../core';

/** The reasons for which a file is refused. Their messages are written for its author. */
export const mediaFailures = {
  media_empty: { status: 422, message: 'This file is empty.' },
  media_unsupported: {
    status: 422,
    message: 'This file is not a photo, video or recording in a supported format.',
  },
  media_damaged: { status: 422, message: 'This file is damaged or incomplete.' },
  media_no_video: { status: 422, message: 'This file has no video.' },
  media_no_audio: { status: 422, message: 'This file has no audio, so it cannot be a voice note.' },
  media_not_photo: { status: 422, message: 'This file is not a photo.' },
  media_too_long: {
    status: 422,
    message:
      'This is too long. The limit is 180 seconds for reels and stories, 600 for posts and 300 for voice notes.',
  },
  media_invalid_trim: { status: 422, message: 'The trimmed range is outside the recording.' },
  media_too_many_pixels: {
    status: 422,
    message: 'The limit is 200 megapixels for photos and 8K for videos.',
  },
  photo_too_large: { status: 413, message: 'Photos can be at most 50 MB.' },
  video_too_large: { status: 413, message: 'Videos can be at most 2 GB.' },
  audio_too_large: { status: 413, message: 'Recordings can be at most 100 MB.' },
  media_upload_expired: { status: 422, message: 'The upload was not finished in time.' },
  media_processing_failed: { status: 422, message: 'This file could not be processed. Try again.' },
} as const satisfies ErrorDefinitions;

export type MediaFailureCode = keyof typeof mediaFailures;

export const mediaErrors = {
  ...mediaFailures,
  media_wrong_purpose: { status: 422, message: 'The media was uploaded for another purpose.' },
  media_already_attached: { status: 409, message: 'The media is already attached to a record.' },
  media_not_ready: { status: 409, message: 'The media has not finished processing.' },
  media_url_invalid: { status: 403, message: 'The URL signature is missing or invalid.' },
  media_url_expired: { status: 403, message: 'The URL has expired.' },
  range_not_satisfiable: { status: 416, message: 'The requested range is outside the file.' },
  upload_offset_mismatch: {
    status: 409,
    message: 'Upload-Offset differs from the stored offset. Read it with HEAD.',
  },
  upload_locked: { status: 423, message: 'Another request is writing to this upload.' },
  too_many_uploads: { status: 429, message: 'This account has too many unfinished uploads.' },
} as const satisfies ErrorDefinitions;
