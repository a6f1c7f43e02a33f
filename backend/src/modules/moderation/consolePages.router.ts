import { join } from 'node:path';
import { CONSOLE_PATH } from '@afterglow/contract/moderation';
import express, { Router } from 'express';
import { resolveRepositoryPath } from '../../entryPoints';
import { rejectUnknownRoute } from '../../middlewares/errorHandler';

const BUILD_DIRECTORY = resolveRepositoryPath('console/dist');

/** Serves the built console. Every path that is not an asset or an API route is a client route. */
export function createConsolePageRouter(): Router {
  const pages = Router()
    .use(
      '/assets',
      express.static(join(BUILD_DIRECTORY, 'assets'), { immutable: true, maxAge: '1y' }),
    )
    .use(['/assets', '/api'], rejectUnknownRoute)
    .get('/{*clientPath}', (_request, response) => {
      response
        .setHeader('X-Robots-Tag', 'noindex')
        .sendFile('index.html', { root: BUILD_DIRECTORY });
    });
  return Router().use(CONSOLE_PATH, pages);
}
