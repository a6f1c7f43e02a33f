import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import type { ServerContext, ServerModule } from '../context';
import { createErrorHandler, rejectUnknownRoute } from '../middlewares/errorHandler';
import { createRateLimiters, type RateLimits } from '../middlewares/rateLimits';
import { createRequestObserver } from '../middlewares/requestObserver';
import { createContractRouter, type Authenticators } from './contractRouter';

interface HttpAppOptions {
  modules: ServerModule[];
  authenticators: Authenticators;
  rateLimits: RateLimits;
  extraHandlers: RequestHandler[];
}

export function createHttpApp(context: ServerContext, options: HttpAppOptions): Express {
  const { modules, authenticators, rateLimits, extraHandlers } = options;
  const { PUBLIC_URL, TRUSTED_PROXIES } = context.settings;
  const rateLimiters = createRateLimiters(context, rateLimits);
  const routeHandlers = modules.flatMap(module => module.routes ?? []);

  const app = express();
  app.set('trust proxy', TRUSTED_PROXIES);
  // JSON replies are `no-store`, so an ETag would only cost a hash of each body.
  app.set('etag', false);
  app.use(
    createRequestObserver(context),
    helmet({
      contentSecurityPolicy: {
        directives: {
          imgSrc: ["'self'", 'data:', PUBLIC_URL],
          mediaSrc: ["'self'", PUBLIC_URL],
          upgradeInsecureRequests: PUBLIC_URL.startsWith('https:') ? [] : null,
        },
      },
    }),
    rateLimiters.requests,
    createContractRouter(routeHandlers, authenticators, rateLimiters),
    ...modules.flatMap(module => module.routers ?? []),
    ...extraHandlers,
    rejectUnknownRoute,
  );
  app.use(createErrorHandler(context.logger));
  return app;
}
