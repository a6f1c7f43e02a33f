import type { Request } from 'express';
import type { ServerContext, ServerModule } from '../../context';
import type { Identity } from '../../http';
import { createMediaJobs, createMediaSweeps } from './media.jobs';
import { createMediaRoutes, createRenditionRouter } from './media.router';
import { createUploadRouter } from './uploads.router';

export { holdMedia } from './deletion.queries';
export { deleteMedia, deleteMediaOfOwner, releaseMedia } from './deletion.service';
export * from './media.events';
export { setMediaHidden } from './media.queries';
export { attachMedia, listMediaFilesOfOwner, listStaffMedia } from './media.service';
export { isAwaitingLowVideo, selectMedia, toMedia, type MediaRow } from './mediaRecord';
export { buildMediaUrl } from './signedUrls';
export { sendStoredFile } from './storedFiles';

export function createMediaModule(
  context: ServerContext,
  authenticateMember: (request: Request) => Promise<Identity>,
): ServerModule {
  return {
    routes: createMediaRoutes(context),
    routers: [createRenditionRouter(context), createUploadRouter(context, authenticateMember)],
    jobs: createMediaJobs(context),
    sweeps: createMediaSweeps(context),
  };
}
