export class TokenBucket {
  private tokenCount: number;
  private refilledAtMs = performance.now();

  constructor(
    private readonly capacity: number,
    private readonly tokensPerSecond: number,
  ) {
    this.tokenCount = capacity;
  }

  isFull(): boolean {
    this.refillTokens();
    return this.tokenCount === this.capacity;
  }

  /** Returns false when the bucket is empty. */
  takeToken(): boolean {
    this.refillTokens();
    if (this.tokenCount < 1) return false;
    this.tokenCount--;
    return true;
  }

  private refillTokens(): void {
    const nowMs = performance.now();
    const refillCount = ((nowMs - this.refilledAtMs) / 1000) * this.tokensPerSecond;
    this.tokenCount = Math.min(this.capacity, this.tokenCount + refillCount);
    this.refilledAtMs = nowMs;
  }
}
