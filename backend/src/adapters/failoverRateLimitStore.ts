import { MemoryStore, type IncrementResponse, type Options } from 'express-rate-limit';
import type { Redis } from 'ioredis';
import { RedisStore, type RedisReply } from 'rate-limit-redis';
import type { Logger } from '../logger';

/** Counts in Redis, and in this process's memory while Redis fails. */
export class FailoverRateLimitStore extends RedisStore {
  private readonly memoryStore = new MemoryStore();
  private isRedisFailing = false;

  constructor(
    redis: Redis,
    limitName: string,
    private readonly logger: Logger,
  ) {
    super({
      prefix: `afterglow:limit:${limitName}:`,
      sendCommand: (command: string, ...commandArguments) =>
        redis.call(command, ...commandArguments) as Promise<RedisReply>,
    });
  }

  override init(options: Options): Promise<void> {
    this.memoryStore.init(options);
    return super.init(options);
  }

  override async increment(key: string): Promise<IncrementResponse> {
    try {
      const response = await super.increment(key);
      this.isRedisFailing = false;
      return response;
    } catch (error) {
      if (!this.isRedisFailing) this.logger.warn('Rate limit is counted in memory', { error });
      this.isRedisFailing = true;
      return this.memoryStore.increment(key);
    }
  }
}
