import { collectDefaultMetrics } from 'prom-client';
import { connectCoordination } from './adapters/coordination';
import { createIdentityProviders } from './adapters/identity';
import { createLanguageModel } from './adapters/languageModel';
import { createSmtpMailer } from './adapters/mail';
import { createMediaStore } from './adapters/mediaStore';
import { createPushSender } from './adapters/pushSender';
import { createStoreReceipts } from './adapters/storeReceipts';
import { systemClock } from './clock';
import { parseSettings } from './config';
import { checkFfmpeg } from './config/checkFfmpeg';
import type { ServerContext } from './context';
import { migrateDatabase } from './db';
import { listenHttp } from './http';
import { createLogger } from './logger';
import { PRODUCTION_RATE_LIMITS } from './middlewares/rateLimits';
import { startServer, type AfterglowServer } from './server';

// Metrics have their own listener, so that the public origin never exposes them.
async function serveMetrics({ settings, metrics }: ServerContext): Promise<void> {
  if (!settings.METRICS_PORT) return;
  collectDefaultMetrics({ register: metrics });
  const metricsServer = await listenHttp(settings.METRICS_HOST, settings.METRICS_PORT);
  metricsServer.on('request', (_request, response) => {
    void metrics
      .metrics()
      .then(text => response.setHeader('Content-Type', metrics.contentType).end(text));
  });
}

/** Starts the server on the real adapters, with settings from the environment. */
export async function startProductionServer(
  environment: NodeJS.ProcessEnv,
): Promise<AfterglowServer> {
  const settings = parseSettings(environment);
  const logger = createLogger(settings.LOG_LEVEL);
  if (settings.RUN_JOBS) await checkFfmpeg();
  await migrateDatabase(settings.DATABASE_URL, 'production');

  const server = await startServer({
    settings,
    logger,
    clock: systemClock,
    rateLimits: PRODUCTION_RATE_LIMITS,
    adapters: {
      coordination: await connectCoordination(settings, logger),
      mailer: createSmtpMailer(settings),
      mediaStore: await createMediaStore(settings),
      identity: createIdentityProviders(settings),
      storeReceipts: createStoreReceipts(settings),
      languageModel: createLanguageModel(settings),
      pushSender: createPushSender(settings),
    },
  });
  await serveMetrics(server.context);
  return server;
}
