import { Logger as WorkerLogger, type TaskList } from 'graphile-worker';
import type { ServerContext } from '../context';
import { createPool, isConnectionError } from '../db';
import type { JobHandler, WorkerPoolName } from './job';
import { startPeriodicTask } from './periodicTask';
import { WorkerPool } from './workerPool';

const DEFAULT_POOL_CONCURRENCY = 4;
const QUEUE_CONNECTION_COUNT = 5;
const RESTART_INTERVAL_MS = 1000;
const SHUTDOWN_ABORT_DELAY_MS = 1000;

function buildTaskList(handlers: JobHandler[], signal: AbortSignal): TaskList {
  const taskList: TaskList = {};
  for (const handler of handlers) {
    taskList[handler.job.name] = (payload, { job }) =>
      handler.run(payload, { isLastAttempt: job.attempts >= job.max_attempts, signal });
  }
  return taskList;
}

interface JobRunner {
  /** The current values of `locked_by` on the jobs that this process runs. */
  workerPoolIds: ReadonlySet<string>;
  stop(): Promise<void>;
}

export async function startJobRunner(
  { settings, logger }: ServerContext,
  handlers: JobHandler[],
): Promise<JobRunner> {
  const concurrencyByPool: Record<WorkerPoolName, number> = {
    default: DEFAULT_POOL_CONCURRENCY,
    uploads: settings.LONG_JOB_CONCURRENCY,
    background: Math.ceil(settings.LONG_JOB_CONCURRENCY / 2),
  };
  const workerLogger = new WorkerLogger(() => (level, message) => {
    logger.log(level === 'error' ? 'error' : 'debug', message);
  });
  const pgPool = createPool(
    { connectionString: settings.DATABASE_URL, max: QUEUE_CONNECTION_COUNT },
    logger,
  );
  const shutdown = new AbortController();
  const workerPoolIds = new Set<string>();

  const poolNames = new Set(handlers.map(handler => handler.job.pool));
  const pools = [...poolNames].map(poolName => {
    const poolHandlers = handlers.filter(handler => handler.job.pool === poolName);
    const options = {
      pgPool,
      concurrency: concurrencyByPool[poolName],
      taskList: buildTaskList(poolHandlers, shutdown.signal),
      parsedCronItems: [],
      noHandleSignals: true,
      logger: workerLogger,
    };
    return new WorkerPool(options, workerPoolIds);
  });
  const stopPools = (): Promise<unknown> => Promise.all(pools.map(pool => pool.stop()));

  // graphile-worker does not await the query that records a job's result, so a job that ends during
  // a database outage would crash the process. That job stays locked until its pool has stopped.
  function handleUnhandledRejection(error: unknown): void {
    if (!isConnectionError(error)) throw error;
    logger.warn('Worker pools are restarting after a lost connection', { error });
    void stopPools();
  }
  process.on('unhandledRejection', handleUnhandledRejection);

  for (const pool of pools) await pool.startIfStopped();
  const restartStopFunctions = pools.map(pool =>
    startPeriodicTask(logger, {
      name: 'restartWorkerPool',
      intervalMs: RESTART_INTERVAL_MS,
      run: () => pool.startIfStopped(),
    }),
  );

  return {
    workerPoolIds,
    async stop() {
      const abortTimer = setTimeout(() => shutdown.abort(), SHUTDOWN_ABORT_DELAY_MS);
      await Promise.all(restartStopFunctions.map(stopRestarts => stopRestarts()));
      await stopPools();
      clearTimeout(abortTimer);
      // `end` waits for running queries but drops queued ones, which may record a job's result.
      if (pgPool.waitingCount > 0) (await pgPool.connect()).release();
      await pgPool.end();
      process.off('unhandledRejection', handleUnhandledRejection);
    },
  };
}
