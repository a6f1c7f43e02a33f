import { EventEmitter } from 'node:events';
import {
  Logger as WorkerLogger,
  run,
  type Runner,
  type TaskList,
  type WorkerEvents,
} from 'graphile-worker';
import type { ServerContext } from '../context';
import type { JobHandler, WorkerPoolName } from './job';

const DEFAULT_POOL_CONCURRENCY = 4;
const SHUTDOWN_ABORT_DELAY_MS = 1000;

function buildTaskList(handlers: JobHandler[]): TaskList {
  const taskList: TaskList = {};
  for (const handler of handlers) {
    taskList[handler.job.name] = (payload, { job, abortSignal }) =>
      handler.run(payload, {
        isLastAttempt: job.attempts >= job.max_attempts,
        signal: abortSignal,
      });
  }
  return taskList;
}

export interface JobRunner {
  /** The values of `locked_by` on the jobs that this process runs. */
  workerPoolIds: string[];
  stop(): Promise<void>;
}

export async function startJobRunner(
  { settings, logger }: ServerContext,
  handlers: JobHandler[],
): Promise<JobRunner> {
  const concurrencyByPool: Record<WorkerPoolName, number> = {
    default: DEFAULT_POOL_CONCURRENCY,
    longRunning: settings.LONG_JOB_CONCURRENCY,
  };
  const workerLogger = new WorkerLogger(() => (level, message) => {
    logger.log(level === 'error' ? 'error' : 'debug', message);
  });
  const workerPoolIds: string[] = [];
  const runners: Runner[] = [];

  for (const poolName of new Set(handlers.map(handler => handler.job.pool))) {
    const events: WorkerEvents = new EventEmitter();
    events.on('pool:create', ({ workerPool }) => workerPoolIds.push(workerPool.id));
    const runner = await run({
      connectionString: settings.DATABASE_URL,
      maxPoolSize: 3,
      concurrency: concurrencyByPool[poolName],
      taskList: buildTaskList(handlers.filter(handler => handler.job.pool === poolName)),
      parsedCronItems: [],
      noHandleSignals: true,
      gracefulShutdownAbortTimeout: SHUTDOWN_ABORT_DELAY_MS,
      logger: workerLogger,
      events,
    });
    runners.push(runner);
  }

  return {
    workerPoolIds,
    async stop() {
      await Promise.all(runners.map(runner => runner.stop()));
    },
  };
}
