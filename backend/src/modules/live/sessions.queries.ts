import type {
  LiveEndReason,
  LiveListQuery,
  LiveSession,
  LiveSetup,
} from '@afterglow/contract/live';
import {
  buildAfterCursorCondition,
  buildBeforeCursorCondition,
  emptySql,
  sql,
  type Queryable,
  type Sql,
  type Transaction,
} from '../../db';
import { selectUserSummary, type UserSummaryRow } from '../accounts';

export type LiveSessionRow = Omit<LiveSession, 'host' | 'roomName'> & { host: UserSummaryRow };

function selectSessions(source: Sql): Sql {
  return sql`
    SELECT live.id, live.host_id, live.hub_id, live.title, live.mode, live.state, live.viewer_count,
      live.viewer_peak, live.comment_count, live.scheduled_at, live.started_at, live.ended_at,
      live.end_reason,
      (SELECT ${selectUserSummary(sql`users`)} FROM users WHERE id = live.host_id) AS host,
      (SELECT name FROM hubs WHERE id = live.hub_id AND closed_at IS NULL) AS hub_name
    FROM ${source} AS live`;
}

export function findSession(db: Queryable, sessionId: string): Promise<LiveSessionRow | null> {
  return db.queryOptional(sql`${selectSessions(sql`live_sessions`)} WHERE live.id = ${sessionId}`);
}

export function findVisibleSession(
  db: Queryable,
  viewerId: string | null,
  sessionId: string,
): Promise<LiveSessionRow | null> {
  return db.queryOptional(
    sql`${selectSessions(sql`visible_lives(${viewerId})`)} WHERE live.id = ${sessionId}`,
  );
}

/** `source` is the table, or a visibility function over it. */
export function listSessions(
  db: Queryable,
  source: Sql,
  { state, hubId, hostId, cursor, limit }: LiveListQuery,
): Promise<LiveSessionRow[]> {
  const stateClause =
    state === 'live'
      ? sql`live.state = 'live'
          AND ${buildBeforeCursorCondition(sql`live.started_at, live.id`, cursor)}
          ORDER BY live.started_at DESC, live.id DESC`
      : sql`live.state = 'scheduled'
          AND ${buildAfterCursorCondition(sql`live.scheduled_at, live.id`, cursor)}
          ORDER BY live.scheduled_at, live.id`;
  return db.queryRows(sql`
    ${selectSessions(source)}
    WHERE ${hubId ? sql`live.hub_id = ${hubId} AND` : emptySql}
      ${hostId ? sql`live.host_id = ${hostId} AND` : emptySql}
      ${stateClause}
    LIMIT ${limit + 1}`);
}

export function listOpenSessionsOfHost(
  db: Queryable,
  hostId: string,
): Promise<Pick<LiveSession, 'id' | 'state'>[]> {
  return db.queryRows(sql`
    SELECT id, state FROM live_sessions
    WHERE host_id = ${hostId} AND state IN ('scheduled', 'live')`);
}

/** Serializes a host's new sessions with each other and with the account's deactivation. */
export async function lockActiveHost(transaction: Transaction, hostId: string): Promise<boolean> {
  const rowCount = await transaction.execute(
    sql`SELECT FROM users WHERE id = ${hostId} AND status = 'active' FOR NO KEY UPDATE`,
  );
  return rowCount > 0;
}

/** Serializes changes to a session's participants. Returns false unless the session is running. */
export async function lockRunningSession(
  transaction: Transaction,
  sessionId: string,
): Promise<boolean> {
  const rowCount = await transaction.execute(
    sql`SELECT FROM live_sessions WHERE id = ${sessionId} AND state = 'live' FOR NO KEY UPDATE`,
  );
  return rowCount > 0;
}

/** Without `hostId`, the open sessions of every host are detached. */
export function detachSessionsFromHub(
  transaction: Transaction,
  hubId: string,
  hostId?: string,
): Promise<{ id: string }[]> {
  return transaction.queryRows(sql`
    UPDATE live_sessions SET hub_id = NULL
    WHERE hub_id = ${hubId} AND state IN ('scheduled', 'live')
      ${hostId ? sql`AND host_id = ${hostId}` : emptySql} RETURNING id`);
}

/** `scheduledAt` is null for a session that starts in the same transaction. */
export async function insertScheduledSession(
  transaction: Transaction,
  hostId: string,
  { title, mode, hubId }: LiveSetup,
  scheduledAt: Date | null,
): Promise<string> {
  const { id } = await transaction.queryOne<{ id: string }>(sql`
    INSERT INTO live_sessions (host_id, hub_id, title, mode, state, scheduled_at)
    VALUES (${hostId}, ${hubId}, ${title}, ${mode}, 'scheduled', ${scheduledAt})
    RETURNING id`);
  return id;
}

export async function markSessionStarted(
  transaction: Transaction,
  sessionId: string,
  startedAt: Date,
): Promise<boolean> {
  const rowCount = await transaction.execute(sql`
    UPDATE live_sessions SET state = 'live', started_at = ${startedAt}, host_seen_at = ${startedAt}
    WHERE id = ${sessionId} AND state = 'scheduled'`);
  return rowCount > 0;
}

/** Returns false if the session had already ended. */
export async function markSessionEnded(
  transaction: Transaction,
  sessionId: string,
  reason: LiveEndReason,
  endedAt: Date,
): Promise<boolean> {
  const rowCount = await transaction.execute(sql`
    UPDATE live_sessions SET state = 'ended', ended_at = ${endedAt}, viewer_count = 0,
      end_reason = CASE state WHEN 'scheduled' THEN 'cancelled' ELSE ${reason} END,
      comment_count = (SELECT count(*) FROM live_comments WHERE session_id = ${sessionId})
    WHERE id = ${sessionId} AND state <> 'ended'`);
  return rowCount > 0;
}

export async function deleteAudience(transaction: Transaction, sessionId: string): Promise<void> {
  await transaction.execute(sql`DELETE FROM live_participants WHERE session_id = ${sessionId}`);
  await transaction.execute(sql`DELETE FROM live_observers WHERE session_id = ${sessionId}`);
}

export function lockSessionsScheduledBefore(
  transaction: Transaction,
  cutoff: Date,
): Promise<{ id: string }[]> {
  return transaction.queryRows(sql`
    SELECT id FROM live_sessions WHERE state = 'scheduled' AND scheduled_at < ${cutoff}
    ORDER BY id FOR NO KEY UPDATE`);
}
