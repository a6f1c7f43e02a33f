export type { BusTransport } from './busTransport';
export { FailoverTransport } from './failoverTransport';
export { PostgresTransport } from './postgresTransport';
export { RedisTransport } from './redisTransport';
