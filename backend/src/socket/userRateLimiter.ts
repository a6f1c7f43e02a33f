import { TokenBucket } from './tokenBucket';

const PRUNE_INTERVAL_MS = 10_000;

/** One token bucket per user in this process, so that a new socket or join grants no new tokens. */
export class UserRateLimiter {
  private readonly bucketsByUserId = new Map<string, TokenBucket>();
  private nextPruneAtMs = 0;

  constructor(
    readonly burstCount: number,
    private readonly tokensPerSecond: number,
  ) {}

  /** Returns false when the user's bucket is empty. */
  takeToken(userId: string): boolean {
    if (performance.now() >= this.nextPruneAtMs) this.pruneFullBuckets();
    const bucket =
      this.bucketsByUserId.get(userId) ?? new TokenBucket(this.burstCount, this.tokensPerSecond);
    this.bucketsByUserId.set(userId, bucket);
    return bucket.takeToken();
  }

  private pruneFullBuckets(): void {
    this.nextPruneAtMs = performance.now() + PRUNE_INTERVAL_MS;
    for (const [userId, bucket] of this.bucketsByUserId) {
      if (bucket.isFull()) this.bucketsByUserId.delete(userId);
    }
  }
}
