import { EXPORT_ARCHIVE_PATH, getExportFileName, privacyRoutes } from '@afterglow/contract/privacy';
import { Router } from 'express';
import type { ServerContext } from '../../context';
import { AppError } from '../../errors';
import { handleRoute, readBearerToken, type RouteHandler } from '../../http';
import { authenticateAccount } from '../accounts';
import { sendStoredFile } from '../media';
import { findExport } from './exports.queries';
import { getArchiveKey, requestExport } from './exports.service';

export function createExportRoutes(context: ServerContext): RouteHandler[] {
  return [
    handleRoute(privacyRoutes.getExport, async ({ userId }) => ({
      dataExport: await findExport(context.db, userId, context.clock.now()),
    })),
    handleRoute(privacyRoutes.requestExport, ({ userId }) => requestExport(context, userId)),
  ];
}

/** The path takes no id: the token alone selects the archive. */
export function createArchiveRouter(context: ServerContext): Router {
  return Router().get(EXPORT_ARCHIVE_PATH, async (request, response) => {
    const { userId } = await authenticateAccount(context, readBearerToken(request));
    const dataExport = await findExport(context.db, userId, context.clock.now());
    if (dataExport?.status !== 'ready') throw new AppError('not_found');

    response.attachment(getExportFileName(dataExport));
    await sendStoredFile(context, request, response, {
      key: getArchiveKey(dataExport.id),
      sizeBytes: dataExport.sizeBytes,
      contentType: 'application/zip',
      cacheControl: 'no-store',
    });
  });
}
