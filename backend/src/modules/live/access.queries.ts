import type { LiveSession } from '@afterglow/contract/live';
import type { StreamMode } from '@afterglow/contract/streaming';
import { sql, type Queryable, type Sql } from '../../db';

export interface ParticipantKey {
  sessionId: string;
  userId: string;
}

export interface LiveAccessRow {
  hostId: string;
  mode: StreamMode;
  state: LiveSession['state'];
  isRemoved: boolean;
}

/**
 * A subquery that returns `(id, host_id, mode)` if the user may take part in the running session,
 * and no row otherwise. It locks nothing. Each argument is a value or a column reference.
 */
export function selectJoinableLive(sessionId: string | Sql, userId: string | Sql): Sql {
  return sql`
    SELECT live.id, live.host_id, live.mode FROM visible_lives(${userId}) AS live
    WHERE live.id = ${sessionId} AND live.state = 'live' AND NOT ${buildRemovedCondition(userId)}
      AND ${buildActiveAccountCondition(userId)}`;
}

function buildActiveAccountCondition(userId: string | Sql): Sql {
  return sql`EXISTS (
    SELECT FROM users AS account WHERE account.id = ${userId} AND account.status = 'active')`;
}

function buildRemovedCondition(userId: string | Sql): Sql {
  return sql`EXISTS (
    SELECT FROM live_participants AS removed
    WHERE removed.session_id = live.id AND removed.user_id = ${userId} AND removed.is_removed)`;
}

export function findLiveAccess(
  db: Queryable,
  { sessionId, userId }: ParticipantKey,
): Promise<LiveAccessRow | null> {
  return db.queryOptional(sql`
    SELECT live.host_id, live.mode, live.state, ${buildRemovedCondition(userId)} AS is_removed
    FROM visible_lives(${userId}) AS live
    WHERE live.id = ${sessionId} AND ${buildActiveAccountCondition(userId)}`);
}
