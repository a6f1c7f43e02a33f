import { drainHttpServer, listenHttp } from './http';
import { runProcess } from './processLifecycle';
import { startProductionServer, stopOnFailure } from './production';

const DRAIN_TIMEOUT_MS = 10_000;

await runProcess(async () => {
  const server = await startProductionServer(process.env);
  const { settings, logger } = server.context;
  const httpServer = await stopOnFailure(server, listenHttp(settings.HOST, settings.PORT));
  httpServer.on('request', server.handleRequest).on('upgrade', server.handleUpgrade);
  logger.info('Server listening', { host: settings.HOST, port: settings.PORT });
  return () => server.stop(drainHttpServer(httpServer, DRAIN_TIMEOUT_MS));
});
