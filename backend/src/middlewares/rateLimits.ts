import type { RequestHandler } from 'express';
import { rateLimit, type Options } from 'express-rate-limit';
import { MINUTE_MS } from '../clock';
import type { ServerContext } from '../context';
import { AppError } from '../errors';
import type { Identity } from '../http';

export interface RateLimits {
  requestsPerMinutePerIp: number;
  signInRequestsPerTenMinutesPerIp: number;
  writesPerMinutePerUser: number;
  framesPerSecondPerUser: number;
  socketsPerUser: number;
}

// Mobile carriers put many subscribers behind one address, so the general limit is generous.
export const PRODUCTION_RATE_LIMITS: RateLimits = {
  requestsPerMinutePerIp: 6000,
  signInRequestsPerTenMinutesPerIp: 40,
  writesPerMinutePerUser: 300,
  framesPerSecondPerUser: 30,
  socketsPerUser: 20,
};

export type RateLimiters = Record<'requests' | 'signIn' | 'writes', RequestHandler>;

export function createRateLimiters(
  { adapters, logger }: ServerContext,
  limits: RateLimits,
): RateLimiters {
  function logFailure(error: unknown): void {
    logger.warn('Rate limiter failed', { error });
  }

  function createLimiter(limitName: string, options: Partial<Options>): RequestHandler {
    return rateLimit({
      store: adapters.coordination.createRateLimitStore(limitName),
      standardHeaders: true,
      legacyHeaders: false,
      logger: { warn: logFailure, error: logFailure },
      handler: (_request, _response, next) => next(new AppError('rate_limited')),
      ...options,
    });
  }

  return {
    requests: createLimiter('requests', {
      windowMs: MINUTE_MS,
      limit: limits.requestsPerMinutePerIp,
    }),
    signIn: createLimiter('signIn', {
      windowMs: 10 * MINUTE_MS,
      limit: limits.signInRequestsPerTenMinutesPerIp,
    }),
    writes: createLimiter('writes', {
      windowMs: MINUTE_MS,
      limit: limits.writesPerMinutePerUser,
      keyGenerator: (_request, response) => (response.locals.identity as Identity).userId,
    }),
  };
}
