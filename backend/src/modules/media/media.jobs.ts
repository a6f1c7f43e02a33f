import { MINUTE_MS } from '../../clock';
import type { ServerContext } from '../../context';
import { handleJob, type JobHandler, type Sweep } from '../../jobs';
import { deleteUnattachedMedia, purgeDeletedMedia } from './deletion.service';
import {
  createLowVideoJob,
  deleteFilesJob,
  deleteOriginalJob,
  processUploadJob,
} from './jobDefinitions';
import { createLowVideo, processUpload } from './processing.service';
import { failExpiredUploads } from './uploads.service';
import { deleteStaleWorkDirectories } from './workDirectories';

export function createMediaJobs(context: ServerContext): JobHandler[] {
  return [
    handleJob(processUploadJob, ({ mediaId }, attempt) => processUpload(context, mediaId, attempt)),
    handleJob(createLowVideoJob, ({ mediaId }, { signal }) =>
      createLowVideo(context, mediaId, signal),
    ),
    handleJob(deleteOriginalJob, ({ mediaId }) =>
      context.adapters.mediaStore.deleteUpload(mediaId),
    ),
    handleJob(deleteFilesJob, ({ mediaIds }) => purgeDeletedMedia(context, mediaIds)),
  ];
}

export function createMediaSweeps(context: ServerContext): Sweep[] {
  return [
    {
      name: 'media.sweepAbandonedUploads',
      intervalMs: 10 * MINUTE_MS,
      async run() {
        await failExpiredUploads(context);
        await deleteUnattachedMedia(context);
        await deleteStaleWorkDirectories();
      },
    },
  ];
}
