import type { IncomingMessage, RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Duplex } from 'node:stream';
import { CONSOLE_API_PATH, CONSOLE_PATH } from '@afterglow/contract/moderation';
import express, { Router, type RequestHandler } from 'express';
import type { Adapters } from '../../backend/src/adapters';
import { connectCoordination } from '../../backend/src/adapters/coordination';
import { createLanguageModel } from '../../backend/src/adapters/languageModel';
import { createSmtpMailer } from '../../backend/src/adapters/mail';
import { createMediaStore } from '../../backend/src/adapters/mediaStore';
import { parseSettings, type Settings } from '../../backend/src/config';
import type { ServerContext } from '../../backend/src/context';
import { migrateDatabase } from '../../backend/src/db';
import { drainHttpServer, listenHttp } from '../../backend/src/http';
import { createLogger } from '../../backend/src/logger';
import type { RateLimits } from '../../backend/src/middlewares/rateLimits';
import { startServer } from '../../backend/src/server';
import { SOCKET_PATH } from '../../backend/src/socket';
import { loadDevState, type DevState } from './devState';
import { SAMPLE_ACCOUNTS } from './sampleData/accounts';
import { runBackdated } from './sampleData/backdating';
import { createCannedCompanion } from './standIns/cannedCompanion';
import { createLocalIdentityProvider } from './standIns/identityProvider';
import { createLocalPush } from './standIns/localPush';
import { createLocalStore } from './standIns/localStore';
import { startMailInbox } from './standIns/mailInbox';
import { createMovableClock } from './standIns/movableClock';

const DRAIN_TIMEOUT_MS = 500;

const DEV_RATE_LIMITS: RateLimits = {
  requestsPerMinutePerIp: 10_000_000,
  signInRequestsPerTenMinutesPerIp: 1_000_000,
  writesPerMinutePerUser: 1_000_000,
  framesPerSecondPerUser: 3000,
  socketsPerUser: 10_000,
};

export interface DevServerOptions {
  databaseUrl: string;
  /** Settings by environment variable name. They replace the dev defaults. */
  environment: Record<string, string | undefined>;
  adapters?: Partial<Adapters>;
  rateLimits?: Partial<RateLimits>;
  /** Serves the browser app: Vite under `npm run dev`, a static build in tests. */
  handlePageRequest?: RequestHandler;
  /** Serves the console in place of console/dist. */
  handleConsoleRequest?: RequestListener;
  handlePageUpgrade?(request: IncomingMessage, socket: Duplex, head: Buffer): void;
}

export interface DevServer {
  url: string;
  context: ServerContext;
  standIns: ReturnType<typeof createStandIns>;
  stop(): Promise<void>;
}

function createStandIns(settings: Settings, state: DevState, serverUrl: string) {
  return {
    clock: createMovableClock(state.clockOffsetMs),
    identity: createLocalIdentityProvider(serverUrl),
    store: createLocalStore(settings),
    push: createLocalPush(),
  };
}

// The browser app needs inline scripts and blob: URLs, which the server's own pages forbid.
const removeContentSecurityPolicy: RequestHandler = (_request, response, next) => {
  response.removeHeader('Content-Security-Policy');
  next();
};

function isConsolePageRequest({ url = '' }: IncomingMessage): boolean {
  return url.startsWith(CONSOLE_PATH) && !url.startsWith(`${CONSOLE_API_PATH}/`);
}

/** Starts the server with local stand-ins and the /dev routes. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const { databaseUrl, environment, handlePageRequest, handleConsoleRequest, handlePageUpgrade } =
    options;
  await migrateDatabase(databaseUrl, 'development');
  const state = await loadDevState(databaseUrl);

  // The port is bound first, because PORT=0 leaves it unknown until then and PUBLIC_URL needs it.
  const host = environment.HOST || '127.0.0.1';
  const httpServer = await listenHttp(host, Number(environment.PORT || 4000));
  const refuseConnection = (socket: Duplex): unknown => socket.destroy();
  httpServer.on('connection', refuseConnection);
  const { port } = httpServer.address() as AddressInfo;
  const url = `http://${['127.0.0.1', '0.0.0.0', '::'].includes(host) ? 'localhost' : host}:${port}`;

  const inbox = await startMailInbox();
  const settings = parseSettings({
    PUBLIC_URL: url,
    OPERATOR_NAME: 'Afterglow (development)',
    OPERATOR_EMAIL: 'support@afterglow.example',
    LOG_LEVEL: 'warn',
    ...Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
    HOST: host,
    PORT: String(port),
    DATABASE_URL: databaseUrl,
    SERVER_SECRET: environment.SERVER_SECRET || state.serverSecret,
    SMTP_URL: inbox.smtpUrl,
    MAIL_FROM: 'Afterglow <no-reply@afterglow.example>',
  });
  const logger = createLogger(settings.LOG_LEVEL);
  const standIns = createStandIns(settings, state, url);
  const devRouter = Router();
  const server = await startServer({
    settings,
    logger,
    clock: standIns.clock.adapter,
    rateLimits: { ...DEV_RATE_LIMITS, ...options.rateLimits },
    extraHandlers: [devRouter],
    adapters: {
      coordination: await connectCoordination(settings, logger),
      mailer: createSmtpMailer(settings),
      mediaStore: await createMediaStore(settings),
      identity: standIns.identity.adapter,
      storeReceipts: standIns.store.adapter,
      languageModel: createLanguageModel(settings) ?? createCannedCompanion(),
      pushSender: standIns.push.adapter,
      ...options.adapters,
    },
  });

  const standInRouters = Object.values(standIns).map(standIn => standIn.createRouter(server));
  devRouter.use('/dev', express.json(), inbox.router, ...standInRouters);
  devRouter.get('/dev/accounts', (_request, response) => void response.json(SAMPLE_ACCOUNTS));
  if (handlePageRequest) devRouter.use(removeContentSecurityPolicy, handlePageRequest);

  httpServer.off('connection', refuseConnection);
  httpServer.on('request', (request, response) => {
    if (handleConsoleRequest && isConsolePageRequest(request))
      handleConsoleRequest(request, response);
    else runBackdated(request, () => server.handleRequest(request, response));
  });
  httpServer.on('upgrade', (request, socket, head) => {
    const isPageUpgrade = handlePageUpgrade && !request.url?.startsWith(SOCKET_PATH);
    if (isPageUpgrade) handlePageUpgrade(request, socket, head);
    else server.handleUpgrade(request, socket, head);
  });

  return {
    url,
    context: server.context,
    standIns,
    async stop() {
      await server.stop(drainHttpServer(httpServer, DRAIN_TIMEOUT_MS));
      await inbox.close();
    },
  };
}
