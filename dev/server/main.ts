import { createServer as createHttpServer } from 'node:http';
import { checkFfmpeg } from '../../backend/src/config/checkFfmpeg';
import { resolveRepositoryPath } from '../../backend/src/entryPoints';
import { runProcess } from '../../backend/src/processLifecycle';
import { startDevServer } from './devServer';
import { ensureDevDatabase } from './localPostgres';
import { loadSampleData } from './sampleData';
import { createConsoleDevServer, startVite } from './viteServers';

await runProcess(async () => {
  await checkFfmpeg();
  const databaseUrl = await ensureDevDatabase();

  // Never listens: it only receives the reload socket's upgrade, which keeps everything on one port.
  const reloadServer = createHttpServer();
  const vite = await startVite('dev/browser/vite.config.ts', reloadServer);
  const consoleServer = createConsoleDevServer(reloadServer);
  const server = await startDevServer({
    databaseUrl,
    environment: { MEDIA_DIRECTORY: resolveRepositoryPath('.data/dev-media'), ...process.env },
    handlePageRequest: vite.middlewares,
    handleConsoleRequest: consoleServer.handleRequest,
    handlePageUpgrade: (request, socket, head) =>
      reloadServer.emit('upgrade', request, socket, head),
  });
  console.log(`Afterglow is running at ${server.context.settings.PUBLIC_URL}`);

  const shutdown = new AbortController();
  const sampleDataLoaded = loadSampleData(server, shutdown.signal).catch((error: unknown) => {
    if (!shutdown.signal.aborted) console.error('Loading the sample data failed:', error);
  });
  return async () => {
    shutdown.abort();
    await Promise.all([sampleDataLoaded, vite.close(), consoleServer.close()]);
    await server.stop();
  };
});
