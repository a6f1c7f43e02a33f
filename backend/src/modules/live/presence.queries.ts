import { emptySql, sql, type Queryable, type Transaction } from '../../db';

export interface PresenceLease {
  id: string;
  sessionId: string;
}

export async function insertLease(db: Queryable, lease: PresenceLease, now: Date): Promise<void> {
  await db.execute(sql`
    INSERT INTO live_presence_leases (id, session_id, renewed_at)
    VALUES (${lease.id}, ${lease.sessionId}, ${now})`);
}

/** Returns the leases that still exist, each with the viewer count of its session. */
export function renewLeases(
  db: Queryable,
  leaseIds: string[],
  now: Date,
): Promise<{ id: string; viewerCount: number }[]> {
  return db.queryRows(sql`
    UPDATE live_presence_leases AS lease SET renewed_at = greatest(renewed_at, ${now})
    FROM live_sessions AS live
    WHERE lease.id = ANY(${leaseIds}) AND live.id = lease.session_id
    RETURNING lease.id, live.viewer_count`);
}

export async function deleteLease(db: Queryable, leaseId: string): Promise<void> {
  await db.execute(sql`DELETE FROM live_presence_leases WHERE id = ${leaseId}`);
}

export function deleteLeasesBefore(
  db: Queryable,
  cutoff: Date,
): Promise<(PresenceLease & { renewedAt: string })[]> {
  return db.queryRows(sql`
    DELETE FROM live_presence_leases WHERE renewed_at < ${cutoff}
    RETURNING id, session_id, renewed_at`);
}

export async function addUsersToLease(
  db: Queryable,
  lease: PresenceLease,
  now: Date,
  userIds: string[],
): Promise<void> {
  await db.execute(sql`
    INSERT INTO live_participants AS participant (session_id, user_id, lease_ids, joined_at)
    SELECT ${lease.sessionId}, unnest(${userIds}::uuid[]), ARRAY[${lease.id}::uuid], ${now}
    ON CONFLICT (session_id, user_id) DO UPDATE SET is_admitted = true,
      lease_ids = array_remove(participant.lease_ids, ${lease.id}) || excluded.lease_ids`);
}

/** Without `userIds`, every user of the lease is removed. */
export async function removeUsersFromLease(
  db: Queryable,
  lease: PresenceLease,
  disconnectedAt: Date,
  userIds?: string[],
): Promise<void> {
  await db.execute(sql`
    UPDATE live_participants
    SET lease_ids = array_remove(lease_ids, ${lease.id}), disconnected_at = ${disconnectedAt}
    WHERE session_id = ${lease.sessionId} AND ${lease.id} = ANY(lease_ids)
      ${userIds ? sql`AND user_id = ANY(${userIds})` : emptySql}`);
}

/** The caller holds the session's lock, so that concurrent recounts cannot overwrite each other. */
export async function recountViewers(transaction: Transaction, sessionId: string): Promise<void> {
  await transaction.execute(sql`
    UPDATE live_sessions AS live SET (viewer_count, viewer_peak) = (
      SELECT count(*), greatest(count(*), live.viewer_peak) FROM live_participants
      WHERE session_id = live.id AND is_connected AND user_id <> live.host_id)
    WHERE id = ${sessionId}`);
}

export async function recordHostSeen(
  db: Queryable,
  sessionId: string,
  seenAt: Date,
): Promise<void> {
  await db.execute(sql`
    UPDATE live_sessions SET host_seen_at = greatest(host_seen_at, ${seenAt})
    WHERE id = ${sessionId} AND state = 'live'`);
}

/** Whether a lease, or a host who is recorded as connected, has a heartbeat older than its cutoff. */
export async function hasOverdueHeartbeat(
  db: Queryable,
  leaseCutoff: Date,
  hostCutoff: Date,
): Promise<boolean> {
  const rowCount = await db.execute(sql`
    SELECT FROM live_presence_leases WHERE renewed_at < ${leaseCutoff}
    UNION ALL
    SELECT FROM live_sessions AS live
    JOIN live_participants AS host ON host.session_id = live.id AND host.user_id = live.host_id
    WHERE live.state = 'live' AND live.host_seen_at < ${hostCutoff} AND host.is_connected
    LIMIT 1`);
  return rowCount > 0;
}

/** The running sessions whose host has no socket, or has not been seen since `cutoff`. */
export function listSessionsWithoutHostHeartbeat(
  db: Queryable,
  cutoff: Date,
): Promise<{ id: string; hostId: string }[]> {
  return db.queryRows(sql`
    SELECT live.id, live.host_id FROM live_sessions AS live
    JOIN live_participants AS host ON host.session_id = live.id AND host.user_id = live.host_id
    WHERE live.state = 'live' AND (NOT host.is_connected OR live.host_seen_at < ${cutoff})`);
}

export function lockSessionsUnseenSince(
  transaction: Transaction,
  cutoff: Date,
): Promise<{ id: string }[]> {
  return transaction.queryRows(sql`
    SELECT id FROM live_sessions WHERE state = 'live' AND host_seen_at < ${cutoff}
    ORDER BY id FOR NO KEY UPDATE`);
}
