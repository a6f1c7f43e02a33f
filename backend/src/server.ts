import type { IncomingMessage, RequestListener } from 'node:http';
import type { Duplex } from 'node:stream';
import type { RequestHandler } from 'express';
import { Registry } from 'prom-client';
import type { Adapters } from './adapters';
import type { Clock } from './clock';
import type { Settings } from './config';
import type { ServerContext } from './context';
import { Database } from './db';
import { busGapEvent, DomainEvents, EventBus } from './events';
import { createHttpApp } from './http';
import { startCrashRecovery, startJobRunner, startPeriodicTask } from './jobs';
import type { Logger } from './logger';
import type { RateLimits } from './middlewares/rateLimits';
import { createAuthenticators, createModules } from './modules';
import { authenticateMember } from './modules/accounts';
import { SocketServer } from './socket';

interface ServerOptions {
  settings: Settings;
  logger: Logger;
  clock: Clock;
  adapters: Adapters;
  rateLimits: RateLimits;
  /** Receive the requests that no module handles. */
  extraHandlers?: RequestHandler[];
}

export interface AfterglowServer {
  context: ServerContext;
  handleRequest: RequestListener;
  handleUpgrade(request: IncomingMessage, socket: Duplex, head: Buffer): void;
  /** Runs every sweep once, in module order. */
  runSweeps(): Promise<void>;
  /** The database stays open until `httpDrained` resolves, so that open requests can finish. */
  stop(httpDrained?: Promise<void>): Promise<void>;
}

function createContext({
  settings,
  logger,
  clock,
  adapters,
  rateLimits,
}: ServerOptions): ServerContext {
  const context: ServerContext = {
    settings,
    logger,
    clock,
    adapters,
    db: Database.connect(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE, logger),
    bus: new EventBus(adapters.coordination.busTransport, logger),
    events: new DomainEvents(),
    metrics: new Registry(),
    sockets: new SocketServer({
      authenticate: token => authenticateMember(context, token),
      framesPerSecondPerUser: rateLimits.framesPerSecondPerUser,
      socketsPerUser: rateLimits.socketsPerUser,
      logger,
    }),
  };
  context.bus.subscribe(busGapEvent, () => context.sockets.disconnectAll());
  return context;
}

/** Starts everything but the listener, on a database that `migrateDatabase` has prepared. */
export async function startServer(options: ServerOptions): Promise<AfterglowServer> {
  const { settings, logger, rateLimits, extraHandlers = [] } = options;
  const context = createContext(options);
  const authenticators = createAuthenticators(context);
  const modules = createModules(context, authenticators);
  const jobHandlers = modules.flatMap(module => module.jobs ?? []);
  const sweeps = modules.flatMap(module => module.sweeps ?? []);

  await context.bus.connect();
  const jobRunner = await startJobRunner(context, settings.RUN_JOBS ? jobHandlers : []);
  const stopCrashRecovery = await startCrashRecovery(context, jobRunner.workerPoolIds);
  const sweepStopFunctions = sweeps.map(sweep => startPeriodicTask(logger, sweep));

  return {
    context,
    handleRequest: createHttpApp(context, { modules, authenticators, rateLimits, extraHandlers }),
    handleUpgrade: (request, socket, head) =>
      void context.sockets.handleUpgrade(request, socket, head),

    async runSweeps() {
      for (const sweep of sweeps) await sweep.run();
    },

    async stop(httpDrained) {
      await Promise.all([
        httpDrained,
        context.sockets.close(),
        jobRunner.stop(),
        ...sweepStopFunctions.map(stopSweep => stopSweep()),
      ]);
      for (const module of modules.toReversed()) await module.close?.();
      await stopCrashRecovery();
      await context.bus.close();
      context.adapters.coordination.close();
      await context.db.close();
    },
  };
}
