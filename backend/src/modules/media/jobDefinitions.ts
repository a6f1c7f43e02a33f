import { defineJob } from '../../jobs';

const MAX_TRANSCODING_ATTEMPTS = 4;

export const processUploadJob = defineJob<{ mediaId: string }>('media.processUpload', {
  pool: 'uploads',
  maxAttempts: MAX_TRANSCODING_ATTEMPTS,
});
export const createLowVideoJob = defineJob<{ mediaId: string }>('media.createLowVideo', {
  pool: 'background',
  maxAttempts: MAX_TRANSCODING_ATTEMPTS,
});
export const deleteOriginalJob = defineJob<{ mediaId: string }>('media.deleteOriginal');
export const deleteFilesJob = defineJob<{ mediaIds: string[] }>('media.deleteFiles');
