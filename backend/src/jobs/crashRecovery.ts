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
  workerPoolIds: string[],
): Promise<void> {
  await db.execute(sql`
    INSERT INTO server_processes AS process (id, worker_pool_ids, heartbeat_at, healthy_since)
    VALUES (${processId}, ${workerPoolIds}, now(), now())
    ON CONFLICT (id) DO UPDATE SET
      heartbeat_at = now(),
      healthy_since = CASE WHEN process.heartbeat_at < now() - ${HEARTBEAT_TIMEOUT} / 2
        THEN now() ELSE process.healthy_since END`);
}

function recoverCrashedProcesses({ db, bus }: ServerContext, processId: string): Promise<void> {
  return db.runTransaction(async transaction => {
    const crashedCount = await transaction.execute(sql`
      DELETE FROM server_processes
      WHERE heartbeat_at < now() - ${HEARTBEAT_TIMEOUT}
        AND (SELECT healthy_since FROM server_processes WHERE id = ${processId})
          < now() - ${HEARTBEAT_TIMEOUT} / 2
      RETURNING graphile_worker.force_unlock_workers(worker_pool_ids)`);
    if (crashedCount > 0) await bus.publish(transaction, busGapEvent, null);
  });
}

/**
 * Detects processes that exited without a clean shutdown. Their jobs are unlocked, which
 * graphile-worker alone does after four hours, and a bus gap is announced, because they may have
 * committed a change without publishing it. Returns the function that deregisters this process.
 */
export async function startCrashRecovery(
  context: ServerContext,
  workerPoolIds: string[],
): Promise<() => Promise<void>> {
  const processId = randomUUID();
  await recordHeartbeat(context, processId, workerPoolIds);
  const stopHeartbeats = startPeriodicTask(context.logger, {
    name: 'crashRecovery',
    intervalMs: HEARTBEAT_INTERVAL_MS,
    async run() {
      await recordHeartbeat(context, processId, workerPoolIds);
      await recoverCrashedProcesses(context, processId);
    },
  });

  return async () => {
    await stopHeartbeats();
    await context.db.execute(sql`DELETE FROM server_processes WHERE id = ${processId}`);
  };
}
