import { setTimeout as sleep } from 'node:timers/promises';
import { HOST_TIMEOUT_SECONDS } from '@afterglow/contract/live';
import { addMilliseconds, SECOND_MS } from '../../clock';
import type { ServerContext } from '../../context';
import type { Transaction } from '../../db';
import { endLive } from './lifecycle.service';
import { getStreaming } from './media.service';
import { clearStageStatusOfDisconnected } from './participants.queries';
import { announceRevocation } from './participants.service';
import {
  deleteLeasesBefore,
  hasOverdueHeartbeat,
  listSessionsWithoutHostHeartbeat,
  lockSessionsUnseenSince,
  recordHostSeen,
  recountViewers,
  removeUsersFromLease,
} from './presence.queries';
import { lockRunningSession } from './sessions.queries';

export const HEARTBEAT_INTERVAL_MS = SECOND_MS;
// A host disconnects up to one interval after the last heartbeat.
const HOST_TIMEOUT_MS = HOST_TIMEOUT_SECONDS * SECOND_MS + HEARTBEAT_INTERVAL_MS;
const LEASE_TIMEOUT_MS = 15 * SECOND_MS;
const MEDIA_CHECK_DELAY_MS = 2 * HEARTBEAT_INTERVAL_MS;
const HEARTBEAT_GRACE_MS = 5 * SECOND_MS;
const HEARTBEAT_POLL_INTERVAL_MS = 100;

// After a clock step or a database outage every heartbeat is overdue, including healthy ones.
async function waitForOverdueHeartbeats(
  { db }: ServerContext,
  leaseCutoff: Date,
  hostCutoff: Date,
): Promise<void> {
  const deadlineMs = performance.now() + HEARTBEAT_GRACE_MS;
  while (
    performance.now() < deadlineMs &&
    (await hasOverdueHeartbeat(db, leaseCutoff, hostCutoff))
  ) {
    await sleep(HEARTBEAT_POLL_INTERVAL_MS);
  }
}

/** A host without a socket is still connected while their media reaches the relay. */
async function recordPublishingHosts(context: ServerContext, now: Date): Promise<void> {
  const { db, logger } = context;
  const sessions = await listSessionsWithoutHostHeartbeat(
    db,
    addMilliseconds(now, -MEDIA_CHECK_DELAY_MS),
  );
  await Promise.all(
    sessions.map(async ({ id, hostId }) => {
      const publisherIds = await getStreaming(context)
        .listPublisherIds(id)
        .catch((error: unknown) => void logger.warn('Publisher check failed', { id, error }));
      if (publisherIds?.includes(hostId)) await recordHostSeen(db, id, now);
    }),
  );
}

async function expireLeases(transaction: Transaction, cutoff: Date): Promise<void> {
  for (const lease of await deleteLeasesBefore(transaction, cutoff)) {
    if (!(await lockRunningSession(transaction, lease.sessionId))) continue;
    await removeUsersFromLease(transaction, lease, new Date(lease.renewedAt));
    await recountViewers(transaction, lease.sessionId);
  }
}

/** Drops the viewers of crashed servers, and applies the 60-second rule to hosts and speakers. */
export async function sweepPresence(context: ServerContext): Promise<void> {
  const now = context.clock.now();
  const leaseCutoff = addMilliseconds(now, -LEASE_TIMEOUT_MS);
  const hostCutoff = addMilliseconds(now, -HOST_TIMEOUT_MS);
  await waitForOverdueHeartbeats(context, leaseCutoff, hostCutoff);
  await recordPublishingHosts(context, now);

  await context.db.runTransaction(async transaction => {
    await expireLeases(transaction, leaseCutoff);
    for (const { id } of await lockSessionsUnseenSince(transaction, hostCutoff)) {
      await endLive(context, transaction, id, 'disconnected');
    }
    for (const participant of await clearStageStatusOfDisconnected(transaction, hostCutoff)) {
      await announceRevocation(context, transaction, participant);
    }
  });
}
