import { MemoryStore, type Store } from 'express-rate-limit';
import { Redis } from 'ioredis';
import { ConfigurationError, type Settings } from '../config';
import type { Logger } from '../logger';
import {
  FailoverTransport,
  PostgresTransport,
  RedisTransport,
  type BusTransport,
} from './busTransport';
import { FailoverRateLimitStore } from './failoverRateLimitStore';

const REDIS_COMMAND_TIMEOUT_MS = 2000;
const REDIS_SOCKET_TIMEOUT_MS = 6000;
const REDIS_RECONNECT_DELAY_MS = 500;
const REDIS_KEEP_ALIVE_DELAY_MS = 10_000;

/** What server processes share besides the database. */
export interface Coordination {
  busTransport: BusTransport;
  createRateLimitStore(limitName: string): Store;
  close(): void;
}

export async function connectCoordination(
  settings: Settings,
  logger: Logger,
): Promise<Coordination> {
  if (!settings.REDIS_URL) {
    return {
      busTransport: new PostgresTransport(settings.DATABASE_URL, logger),
      createRateLimitStore: () => new MemoryStore(),
      close: () => {},
    };
  }

  const redis = new Redis(settings.REDIS_URL, {
    lazyConnect: true,
    // While Redis is down, commands fail at once instead of delaying every request.
    enableOfflineQueue: false,
    // A command whose reply was lost may have run, and a second PUBLISH would double its events.
    autoResendUnfulfilledCommands: false,
    keepAlive: REDIS_KEEP_ALIVE_DELAY_MS,
    commandTimeout: REDIS_COMMAND_TIMEOUT_MS,
    // Closes the connection to a Redis that has stopped answering, which starts the failover.
    socketTimeout: REDIS_SOCKET_TIMEOUT_MS,
    retryStrategy: () => REDIS_RECONNECT_DELAY_MS,
  });
  redis.on('error', error => logger.warn('Redis connection failed', { error }));
  await redis.connect().catch(() => {
    redis.disconnect();
    throw new ConfigurationError('Cannot connect to Redis: check REDIS_URL.');
  });
  return {
    busTransport: new FailoverTransport(
      new RedisTransport(redis, logger),
      new PostgresTransport(settings.DATABASE_URL, logger, 'afterglow_failover'),
    ),
    createRateLimitStore: limitName => new FailoverRateLimitStore(redis, limitName, logger),
    close: () => redis.disconnect(),
  };
}
