import { MemoryStore, type IncrementResponse, type Options } from 'express-rate-limit';
import { RedisStore } from 'rate-limit-redis';

/** Counts in Redis, and in this process's memory while Redis fails. */
export class FailoverRateLimitStore extends RedisStore {
  private readonly memoryStore = new MemoryStore();

  override init(options: Options): Promise<void> {
    this.memoryStore.init(options);
    return super.init(options);
  }

  override increment(key: string): Promise<IncrementResponse> {
    return super.increment(key).catch(() => this.memoryStore.increment(key));
  }
}
