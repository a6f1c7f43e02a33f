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
import { migrateDatabase } from './db';
import { createLogger } from './logger';
import { serveMetrics } from './metrics';
import { PRODUCTION_RATE_LIMITS } from './middlewares/rateLimits';
import { startServer, type AfterglowServer } from './server';

/** An exit without `stop` counts as a crash, which makes every other server drop its sockets. */
export function stopOnFailure<Result>(
  server: AfterglowServer,
  startupStep: Promise<Result>,
): Promise<Result> {
  return startupStep.catch(async (error: unknown) => {
    await server.stop();
    throw error;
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
  await stopOnFailure(server, serveMetrics(server.context));
  return server;
}
