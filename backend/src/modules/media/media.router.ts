import { mediaRoutes, renditionParamsSchema } from '@afterglow/contract/media';
import { Router } from 'express';
import type { ServerContext } from '../../context';
import { AppError } from '../../errors';
import { handleRoute, type RouteHandler } from '../../http';
import { deleteOwnUpload } from './deletion.service';
import { findRendition } from './media.queries';
import { getOwnedMedia, renewMediaUrl } from './media.service';
import { toMedia } from './mediaRecord';
import { getRenditionKey, RENDITION_FORMATS } from './renditions';
import { verifySignedQuery, type UrlScope } from './signedUrls';
import { sendStoredFile } from './storedFiles';

// A device keeps what it has shown, for offline use. A shared cache would outlive hiding.
const CACHE_CONTROL: Record<UrlScope, string> = {
  member: 'private, max-age=2592000, immutable',
  staff: 'no-store',
};

export function createMediaRoutes(context: ServerContext): RouteHandler[] {
  return [
    handleRoute(mediaRoutes.getMedia, async ({ userId, params }) => {
      const { media } = await getOwnedMedia(context, userId, params.id);
      return toMedia(context, media);
    }),
    handleRoute(mediaRoutes.deleteUpload, ({ userId, params }) =>
      deleteOwnUpload(context, userId, params.id),
    ),
    handleRoute(mediaRoutes.renewMediaUrl, ({ userId, params }) =>
      renewMediaUrl(context, userId, params),
    ),
  ];
}

export function createRenditionRouter(context: ServerContext): Router {
  return Router().get('/media/:id/:rendition', async (request, response) => {
    const params = renditionParamsSchema.safeParse(request.params).data;
    if (!params) throw new AppError('not_found');
    const scope = verifySignedQuery(context, params.id, request.query);
    const file = await findRendition(context.db, params.id, params.rendition);
    if (!file || !(file.isServable || scope === 'staff')) throw new AppError('not_found');

    // The signature is the credential, so link previews on other origins may embed the file.
    response.setHeader('Cross-Origin-Resource-Policy', 'cross-origin');
    await sendStoredFile(context, request, response, {
      key: getRenditionKey(params.id, params.rendition),
      sizeBytes: file.sizeBytes,
      contentType: RENDITION_FORMATS[params.rendition].contentType,
      cacheControl: CACHE_CONTROL[scope],
    });
  });
}
