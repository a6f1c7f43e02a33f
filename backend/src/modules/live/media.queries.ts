import { emptySql, sql, type Queryable, type Sql } from '../../db';
import type { StreamAccess, StreamIdentity, StreamRoomStore } from '../../streaming';
import type { ParticipantKey } from './access.queries';
import { selectJoinableLive } from './access.queries';

export function findStreamAccess(
  db: Queryable,
  { roomId, userId, role }: StreamIdentity,
): Promise<StreamAccess | null> {
  const selectObserver = sql`
    SELECT live.mode, NULL, false, NULL FROM live_observers AS observer
    JOIN live_sessions AS live ON live.id = observer.session_id AND live.state = 'live'
    WHERE observer.session_id = ${roomId} AND observer.id = ${userId}`;
  return db.queryOptional(sql`
    SELECT joinable.mode, participant.seat, participant.is_muted_by_host AS is_muted,
      ARRAY(SELECT user_id FROM blocked_user_ids(${userId}) ORDER BY user_id) AS blocked_user_ids
    FROM (${selectJoinableLive(roomId, userId)}) AS joinable
    JOIN live_participants AS participant ON participant.session_id = joinable.id
    WHERE participant.user_id = ${userId} AND participant.is_admitted
      ${role === 'publisher' ? sql`AND participant.seat IS NOT NULL` : emptySql}
    ${role === 'viewer' ? sql`UNION ALL ${selectObserver}` : emptySql}`);
}

/** The audio sessions that `userIds` have entered, or without it, that anyone with a block has. */
export function listAudioParticipants(
  db: Queryable,
  userIds?: string[],
): Promise<ParticipantKey[]> {
  const userCondition = userIds
    ? sql`participant.user_id = ANY(${userIds})`
    : sql`EXISTS (SELECT FROM blocked_user_ids(participant.user_id))`;
  return db.queryRows(sql`
    SELECT participant.session_id, participant.user_id FROM live_participants AS participant
    JOIN live_sessions AS live ON live.id = participant.session_id
    WHERE live.mode = 'audio' AND participant.is_admitted AND ${userCondition}`);
}

/** Returns false unless the session is running. */
export async function upsertObserver(
  db: Queryable,
  sessionId: string,
  observerId: string,
): Promise<boolean> {
  const rowCount = await db.execute(sql`
    INSERT INTO live_observers (session_id, id)
    SELECT id, ${observerId} FROM live_sessions WHERE id = ${sessionId} AND state = 'live'
    ON CONFLICT (session_id, id) DO UPDATE SET id = excluded.id`);
  return rowCount > 0;
}

export function deleteObserversExcept(
  db: Queryable,
  selectAllowedIds: Sql,
): Promise<{ sessionId: string; id: string }[]> {
  return db.queryRows(sql`
    DELETE FROM live_observers WHERE id NOT IN (${selectAllowedIds}) RETURNING session_id, id`);
}

export function createStreamRoomStore(db: Queryable): StreamRoomStore {
  return {
    findAccess: identity => findStreamAccess(db, identity),

    async findRelayUrl(roomId) {
      const session = await db.queryOptional<{ relayUrl: string | null }>(
        sql`SELECT relay_url FROM live_sessions WHERE id = ${roomId}`,
      );
      return session?.relayUrl ?? null;
    },

    replaceRelayUrl: (roomId, expectedUrl, nextUrl) =>
      db.execute(sql`
        UPDATE live_sessions SET relay_url = ${nextUrl}
        WHERE id = ${roomId} AND relay_url IS NOT DISTINCT FROM ${expectedUrl}`),
  };
}
