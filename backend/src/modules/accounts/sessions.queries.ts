import type { DeviceSession, User } from '@afterglow/contract/accounts';
import { sql, type Queryable } from '../../db';
import type { Identity } from '../../http';

const MAX_SESSION_COUNT_PER_USER = 100;

export interface SessionRow extends Identity {
  status: User['status'];
  isOnboarded: boolean;
  lastUsedAt: string;
}

/** Returns the ids of the least recently used sessions that were deleted to stay within the limit. */
export async function insertSession(
  db: Queryable,
  {
    userId,
    tokenHash,
    deviceName,
    now,
  }: { userId: string; tokenHash: Buffer; deviceName?: string; now: Date },
): Promise<string[]> {
  const deletedSessions = await db.queryRows<{ id: string }>(sql`
    WITH inserted AS (
      INSERT INTO sessions (user_id, token_hash, device_name, created_at, last_used_at)
      VALUES (${userId}, ${tokenHash}, ${deviceName}, ${now}, ${now}))
    DELETE FROM sessions WHERE id IN (
      SELECT id FROM sessions WHERE user_id = ${userId}
      ORDER BY last_used_at DESC OFFSET ${MAX_SESSION_COUNT_PER_USER - 1})
    RETURNING id`);
  return deletedSessions.map(session => session.id);
}

/** Returns the session of each of `tokenHashes` at the same index, or null where there is none. */
export async function findSessions(
  db: Queryable,
  tokenHashes: readonly Buffer[],
): Promise<(SessionRow | null)[]> {
  // As a subquery, the array has no length for the planner, which then reuses one generic plan.
  // LIMIT keeps that plan an index lookup for each hash.
  const rows = await db.queryRows<SessionRow & { tokenIndex: number }>(sql`
    SELECT token.ordinal - 1 AS token_index, matched_session.*
    FROM unnest((SELECT ${tokenHashes}::bytea[])) WITH ORDINALITY AS token (hash, ordinal)
    CROSS JOIN LATERAL (
      SELECT session.id AS session_id, session.user_id, session.last_used_at,
        account.status, account.handle IS NOT NULL AS is_onboarded
      FROM sessions AS session JOIN users AS account ON account.id = session.user_id
      WHERE session.token_hash = token.hash LIMIT 1) AS matched_session`);
  const rowsByTokenIndex = new Map(rows.map(row => [row.tokenIndex, row]));
  return tokenHashes.map((_tokenHash, index) => rowsByTokenIndex.get(index) ?? null);
}

export function touchSession(db: Queryable, sessionId: string, now: Date): Promise<number> {
  return db.execute(sql`UPDATE sessions SET last_used_at = ${now} WHERE id = ${sessionId}`);
}

export function listSessions(
  db: Queryable,
  { userId, sessionId }: Identity,
): Promise<DeviceSession[]> {
  return db.queryRows(sql`
    SELECT id, device_name, id = ${sessionId} AS is_current, created_at, last_used_at
    FROM sessions WHERE user_id = ${userId}
    ORDER BY is_current DESC, last_used_at DESC`);
}

export function deleteSession(db: Queryable, { userId, sessionId }: Identity): Promise<number> {
  return db.execute(sql`DELETE FROM sessions WHERE id = ${sessionId} AND user_id = ${userId}`);
}

export function deleteUserSessions(db: Queryable, userId: string): Promise<number> {
  return db.execute(sql`DELETE FROM sessions WHERE user_id = ${userId}`);
}

export function deleteSessionsUnusedSince(db: Queryable, cutoff: Date): Promise<Identity[]> {
  return db.queryRows(sql`
    DELETE FROM sessions WHERE last_used_at <= ${cutoff} RETURNING id AS session_id, user_id`);
}
