import { MAX_JSON_BODY_BYTES, type AccessLevel } from '@afterglow/contract/core';
import express, { Router, type Request, type RequestHandler } from 'express';
import { AppError, parseInput } from '../errors';
import type { RateLimiters } from '../middlewares/rateLimits';
import type { Identity, RouteHandler } from './routeHandler';
import { SerializedJson } from './serializedJson';

const JSON_CONTENT_TYPE = 'application/json; charset=utf-8';

/** Each function throws an AppError unless the request has that access level. */
export type Authenticators = Record<
  Exclude<AccessLevel, 'public'>,
  (request: Request) => Promise<Identity>
>;

function createAuthenticationMiddleware(
  authenticate: (request: Request) => Promise<Identity>,
): RequestHandler {
  return async (request, response, next) => {
    response.locals.identity = await authenticate(request);
    next();
  };
}

// Express sends HEAD to GET routes, but HEAD /media/:id belongs to the tus router.
const skipHeadRequest: RequestHandler = (request, _response, next) => {
  next(request.method === 'HEAD' ? 'route' : undefined);
};

// express.json skips such a body, so an update whose fields are all optional would succeed unapplied.
const rejectNonJsonBody: RequestHandler = (request, _response, next) => {
  if (request.is('json') === false && request.headers['content-length'] !== '0') {
    throw new AppError('invalid_request', { message: 'Content-Type must be application/json.' });
  }
  next();
};

function createResponder({ route, handle }: RouteHandler): RequestHandler {
  return async (request, response) => {
    const identity = response.locals.identity as Identity | undefined;
    const result = await handle({
      userId: identity?.userId,
      sessionId: identity?.sessionId,
      params: route.params && parseInput(route.params, request.params),
      query: route.query && parseInput(route.query, request.query),
      body: route.body && parseInput(route.body, request.body ?? {}),
      request,
      response,
    });
    response.setHeader('Cache-Control', 'no-store');
    if (result instanceof SerializedJson)
      response.setHeader('Content-Type', JSON_CONTENT_TYPE).end(result.bytes);
    else if (route.response) response.json(result);
    else response.status(204).end();
  };
}

function getFirstSegment(path: string): string | undefined {
  return path.split('/', 2)[1]?.toLowerCase();
}

export function createContractRouter(
  handlers: RouteHandler[],
  authenticators: Authenticators,
  rateLimiters: RateLimiters,
): RequestHandler {
  // A router tries its routes one by one, so each first path segment has its own.
  const routersBySegment = new Map<string | undefined, Router>();
  const parseJsonBody = express.json({ limit: MAX_JSON_BODY_BYTES });

  for (const handler of handlers) {
    const { access, body, method, path, rateLimit } = handler.route;
    const middlewares: RequestHandler[] = [];
    if (access !== 'public' && method === 'get') middlewares.push(skipHeadRequest);
    if (rateLimit) middlewares.push(rateLimiters[rateLimit]);
    if (access !== 'public')
      middlewares.push(createAuthenticationMiddleware(authenticators[access]));
    if (access !== 'public' && method !== 'get') middlewares.push(rateLimiters.writes);
    if (body) middlewares.push(rejectNonJsonBody, parseJsonBody);
    const segment = getFirstSegment(path);
    const router = routersBySegment.get(segment) ?? Router();
    routersBySegment.set(segment, router);
    router[method](path, ...middlewares, createResponder(handler));
  }

  return (request, response, next) => {
    const router = routersBySegment.get(getFirstSegment(request.path));
    if (router) router(request, response, next);
    else next();
  };
}
