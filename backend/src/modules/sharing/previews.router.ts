import { handleSchema } from '@afterglow/contract/accounts';
import { idSchema } from '@afterglow/contract/core';
import { Router } from 'express';
import type { ServerContext } from '../../context';
import { getPageLanguage, sendPage } from '../../pages';
import { buildPreviewPage, buildUnavailablePage } from './previews.pages';
import {
  findHubPreview,
  findLivePreview,
  findPostPreview,
  findProfilePreview,
} from './previews.queries';

const LINK_TYPES = [
  { prefix: 'p', identifierSchema: idSchema, findPreview: findPostPreview },
  { prefix: 'u', identifierSchema: handleSchema, findPreview: findProfilePreview },
  { prefix: 'h', identifierSchema: idSchema, findPreview: findHubPreview },
  { prefix: 'l', identifierSchema: idSchema, findPreview: findLivePreview },
];

export function createPreviewRouter(context: ServerContext): Router {
  const router = Router();
  for (const { prefix, identifierSchema, findPreview } of LINK_TYPES) {
    router.get(`/${prefix}/:identifier`, async (request, response) => {
      const language = getPageLanguage(request);
      const identifier = identifierSchema.safeParse(request.params.identifier).data ?? '';
      const appUrl = `afterglow://${prefix}/${identifier}`;
      const preview =
        identifier && (await findPreview(context.db, identifier, context.clock.now()));
      if (preview) sendPage(response, buildPreviewPage(context, language, appUrl, preview));
      else sendPage(response.status(404), buildUnavailablePage(context, language, appUrl));
    });
  }
  return router;
}
