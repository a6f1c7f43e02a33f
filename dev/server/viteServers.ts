import type { RequestListener, Server } from 'node:http';
import { CONSOLE_PATH } from '@afterglow/contract/moderation';
import express from 'express';
import { createServer, type ViteDevServer } from 'vite';
import { resolveRepositoryPath } from '../../backend/src/entryPoints';

export function startVite(configPath: string, reloadServer: Server): Promise<ViteDevServer> {
  return createServer({
    configFile: resolveRepositoryPath(configPath),
    logLevel: 'warn',
    server: { middlewareMode: true, ws: { server: reloadServer } },
  });
}

/** Starts Vite on the first request, so that the console does not delay `npm run dev`. */
export function createConsoleDevServer(reloadServer: Server): {
  handleRequest: RequestListener;
  close(): Promise<void>;
} {
  let vite: Promise<ViteDevServer> | undefined;
  const app = express().enable('strict routing');
  app.get(CONSOLE_PATH, (_request, response) => response.redirect(`${CONSOLE_PATH}/`));
  app.use(async (request, response, next) => {
    vite ??= startVite('console/vite.config.ts', reloadServer);
    (await vite).middlewares(request, response, next);
  });
  return { handleRequest: app, close: async () => (await vite)?.close() };
}
