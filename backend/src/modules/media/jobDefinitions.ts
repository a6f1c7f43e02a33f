import { defineJob } from '../../jobs';

const TRANSCODING_OPTIONS = { pool: 'longRunning', maxAttempts: 4 } as const;

export const processUploadJob = defineJob<{ mediaId: string }>(
  'media.processUpload',
  TRANSCODING_OPTIONS,
);
export const createLowVideoJob = defineJob<{ mediaId: string }>(
  'media.createLowVideo',
  TRANSCODING_OPTIONS,
);
export const deleteOriginalJob = defineJob<{ mediaId: string }>('media.deleteOriginal');
export const deleteFilesJob = defineJob<{ mediaIds: string[] }>('media.deleteFiles');
