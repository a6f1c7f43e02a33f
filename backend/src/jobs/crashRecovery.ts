import { randomUUID } from 'node:crypto';
import type { ServerContext } from '../context';
import { sql } from '../db';
import { busGapEvent } from '../events';
import { startPeriodicTask } from './periodicTask';

const HEARTBEAT_INTERVAL_MS = 3000;
const HEARTBEAT_TIMEOUT = sql`interval '20 seconds'`;

// Heartbeats use the database's clock, the only one that all machines share. `healthy_since`
// restarts after an outage, so that an outage of PostgreSQL is not mistaken for crashed processes.
async function recordHeartbeat(
  { db }: ServerContext,
  processId: string,
  workerPoolIds: ReadonlySet<string>,
): Promise<void> {
  await db.execute(sql`
    INSERT INTO server_processes AS process (id, worker_pool_ids, heartbeat_at, healthy_since)
    VALUES (${processId}, ${[...workerPoolIds]}, now(), now())
    ON CONFLICT (id) DO UPDATE SET
      worker_pool_ids = excluded.worker_pool_ids,
      heartbeat_at = now(),
      healthy_since = CASE WHEN process.heartbeat_at < now() - ${HEARTBEAT_TIMEOUT} / 2
        THEN now() ELSE process.healthy_since END`);
}

function deleteCrashedProcesses({ db, bus }: ServerContext, processId: string): Promise<void> {
  return db.runTransaction(async transaction => {
    const crashedCount = await transaction.execute(sql`
      DELETE FROM server_processes
      WHERE heartbeat_at < now() - ${HEARTBEAT_TIMEOUT}
        AND (SELECT healthy_since FROM server_processes WHERE id = ${processId})
          < now() - ${HEARTBEAT_TIMEOUT} / 2`);
    if (crashedCount > 0) await bus.publish(transaction, busGapEvent, null);
  });
}

// A recent lock is kept, because a new worker pool is only registered by the next heartbeat.
async function unlockOrphanedJobs({ db }: ServerContext): Promise<void> {
  await db.execute(sql`
    SELECT graphile_worker.force_unlock_workers(ARRAY[locked_by])
    FROM graphile_worker.jobs
    WHERE locked_at < now() - ${HEARTBEAT_TIMEOUT} / 2
      AND NOT EXISTS (SELECT FROM server_processes WHERE locked_by = ANY(worker_pool_ids))
    GROUP BY locked_by`);
}

/**
 * Detects processes that exited without a clean shutdown. Their jobs are unlocked, which
 * graphile-worker alone does after four hours, and a bus gap is announced, because they may have
 * committed a change without publishing it. Returns the function that deregisters this process.
 */
export async function startCrashRecovery(
  context: ServerContext,
  workerPoolIds: ReadonlySet<string>,
): Promise<() => Promise<void>> {
  const processId = randomUUID();
  await recordHeartbeat(context, processId, workerPoolIds);
  const stopHeartbeats = startPeriodicTask(context.logger, {
    name: 'crashRecovery',
    intervalMs: HEARTBEAT_INTERVAL_MS,
    async run() {
      await recordHeartbeat(context, processId, workerPoolIds);
      await deleteCrashedProcesses(context, processId);
      if (workerPoolIds.size > 0) await unlockOrphanedJobs(context);
    },
  });

  return async () => {
    await stopHeartbeats();
    await context.db.execute(sql`DELETE FROM server_processes WHERE id = ${processId}`);
  };
}
