export interface OutboxFailure {
  code: string;
  message: string;
  details?: Record<string, unknown>;
}

export interface OutboxItem<Payload = unknown, Checkpoint = unknown> {
  id: string;
  kind: string;
  lane: string;
  payload: Payload;
  createdAt: string;
  status: 'queued' | 'sending' | 'failed';
  retryCount: number;
  /** From 0 to 1. */
  progress: number;
  checkpoint?: Checkpoint;
  failure?: OutboxFailure;
}

export interface SendContext<Checkpoint> {
  /** The last value passed to `saveCheckpoint`, also from before a restart. */
  checkpoint: Checkpoint | undefined;
  /** Persists where to resume. A changed checkpoint resets the retry count. */
  saveCheckpoint(checkpoint: Checkpoint): Promise<void>;
  reportProgress(progress: number): void;
  /** Aborted when the item is discarded or the session ends. */
  signal: AbortSignal;
}

/** `Payload` and `Checkpoint` are stored as JSON, and later releases must be able to read them. */
export interface OutboxHandler<Payload = unknown, Result = unknown, Checkpoint = unknown> {
  kind: string;
  /** Items of one lane are sent one at a time, in order. Lanes run concurrently. */
  getLane(payload: Payload): string;
  /** Must be idempotent, because it runs again after a lost response. */
  send(payload: Payload, context: SendContext<Checkpoint>): Promise<Result>;
  /** Merges a new payload into the lane's last item while that one is still queued. */
  coalesce?(queuedPayload: Payload, newPayload: Payload): Payload;
  /** Runs just before the item is removed, so a list never shows neither version. */
  onSent?(result: Result, payload: Payload): void;
  onFailed?(failure: OutboxFailure, payload: Payload): void;
  /** Releases what the payload holds, such as a copied file. Also runs on sign-out. */
  onDiscarded?(payload: Payload, checkpoint: Checkpoint | undefined): void | Promise<void>;
  /** For writes without Retry and Discard controls, which roll back in `onFailed` instead. */
  discardOnFailure?: boolean;
}

export function defineOutboxHandler<Payload, Result = unknown, Checkpoint = unknown>(
  handler: OutboxHandler<Payload, Result, Checkpoint>,
): OutboxHandler<Payload, Result, Checkpoint> {
  return handler;
}
