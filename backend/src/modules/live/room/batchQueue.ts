/** Runs one batch at a time. Keys that are added while a batch is running share the next one. */
export class BatchQueue {
  private readonly pendingKeys = new Set<string>();
  private lastBatch: Promise<void> = Promise.resolve();

  constructor(private readonly processBatch: (keys: string[]) => Promise<void>) {}

  get hasPendingKeys(): boolean {
    return this.pendingKeys.size > 0;
  }

  /** Settles with the batch that includes `key`. */
  add(key: string): Promise<void> {
    if (this.pendingKeys.size === 0) {
      const runBatch = (): Promise<void> => this.runBatch();
      this.lastBatch = this.lastBatch.then(runBatch, runBatch);
    }
    this.pendingKeys.add(key);
    return this.lastBatch;
  }

  private runBatch(): Promise<void> {
    const keys = [...this.pendingKeys];
    this.pendingKeys.clear();
    return this.processBatch(keys);
  }
}
