import { sql, type Queryable } from '../db';

/** Each pool has its own workers: a transcode never delays a push, nor an export an upload. */
export type WorkerPoolName = 'default' | 'uploads' | 'background';

export interface Job<Payload> {
  name: string;
  pool: WorkerPoolName;
  maxAttempts: number;
  /** Never set; it only carries the payload type. */
  payloadType?: Payload;
}

export function defineJob<Payload>(
  name: string,
  options: { pool?: WorkerPoolName; maxAttempts?: number } = {},
): Job<Payload> {
  return { name, pool: 'default', maxAttempts: 12, ...options };
}

export interface JobAttempt {
  isLastAttempt: boolean;
  /** Aborted when the process shuts down. */
  signal: AbortSignal;
}

export interface JobHandler {
  job: Job<unknown>;
  run(payload: unknown, attempt: JobAttempt): Promise<void>;
}

/** `run` must be idempotent: it runs again after a failure or a crash. */
export function handleJob<Payload>(
  job: Job<Payload>,
  run: (payload: Payload, attempt: JobAttempt) => Promise<void>,
): JobHandler {
  return { job, run };
}

/** Adds a job in the caller's transaction. It replaces a waiting job with the same `jobKey`. */
export async function enqueueJob<Payload>(
  db: Queryable,
  job: Job<Payload>,
  payload: NoInfer<Payload>,
  options: { jobKey?: string; priority?: number } = {},
): Promise<void> {
  await db.execute(sql`
    SELECT graphile_worker.add_job(
      ${job.name}, ${JSON.stringify(payload)}::json, max_attempts => ${job.maxAttempts},
      job_key => ${options.jobKey}, priority => ${options.priority})`);
}
