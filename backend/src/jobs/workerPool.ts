import { EventEmitter } from 'node:events';
import { run, type Runner, type RunnerOptions, type WorkerEvents } from 'graphile-worker';

/** A graphile-worker runner that can be started again, under a new id, after it has stopped. */
export class WorkerPool {
  private runner: Runner | null = null;

  /** `runningPoolIds` holds this pool's id for as long as it may be running a job. */
  constructor(
    private readonly options: RunnerOptions,
    private readonly runningPoolIds: Set<string>,
  ) {}

  async startIfStopped(): Promise<void> {
    if (this.runner) return;

    let poolId: string;
    const events: WorkerEvents = new EventEmitter();
    events.on('pool:create', ({ workerPool }) => {
      poolId = workerPool.id;
      this.runningPoolIds.add(poolId);
    });
    const runner = await run({ ...this.options, events });
    this.runner = runner;

    // The failed query may have locked a job. Crash recovery unlocks the jobs of a stopped pool.
    events.once('worker:getJob:error', () => void this.stop());
    void Promise.allSettled([runner.promise]).then(() => {
      this.runningPoolIds.delete(poolId);
      this.runner = null;
    });
  }

  /** Waits for the running jobs. */
  async stop(): Promise<void> {
    // `Runner.stop` rejects when the runner is already stopping.
    await Promise.allSettled([this.runner?.stop(), this.runner?.promise]);
  }
}
