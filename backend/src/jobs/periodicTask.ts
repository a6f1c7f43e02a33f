import type { Logger } from '../logger';

export interface PeriodicTask {
  name: string;
  intervalMs: number;
  run(): Promise<unknown>;
}

/**
 * A periodic task that compares stored deadlines with the clock. Several processes run the same
 * sweep at once, so it claims rows atomically (UPDATE … RETURNING, or FOR UPDATE SKIP LOCKED).
 */
export type Sweep = PeriodicTask;

/** Runs never overlap. Returns a function that stops the task and waits for the current run. */
export function startPeriodicTask(logger: Logger, task: PeriodicTask): () => Promise<void> {
  let currentRun: Promise<unknown> | null = null;
  const timer = setInterval(() => {
    currentRun ??= task
      .run()
      .catch((error: unknown) => logger.error('Periodic task failed', { task: task.name, error }))
      .finally(() => (currentRun = null));
  }, task.intervalMs);

  return async () => {
    clearInterval(timer);
    await currentRun;
  };
}
