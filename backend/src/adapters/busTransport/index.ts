export type { BusTransport } from './busTransport';
export { PostgresTransport } from './postgresTransport';
export { RedisTransport } from './redisTransport';
