import { emptySql, sql, type Queryable, type Sql } from '../../db';
import type { StreamAccess, StreamIdentity, StreamRoomStore } from '../../streaming';
import { selectJoinableLive } from './access.queries';

export function findStreamAccess(
  db: Queryable,
  { roomId, userId, role }: StreamIdentity,
): Promise<StreamAccess | null> {
  const selectObserver = sql`
    SELECT live.mode, NULL, false FROM live_observers AS observer
    JOIN live_sessions AS live ON live.id = observer.session_id AND live.state = 'live'
    WHERE observer.session_id = ${roomId} AND observer.id = ${userId}`;
  return db.queryOptional(sql`
    SELECT joinable.mode, participant.seat, participant.is_muted_by_host AS is_muted
    FROM (${selectJoinableLive(roomId, userId)}) AS joinable
    JOIN live_participants AS participant ON participant.session_id = joinable.id
    WHERE participant.user_id = ${userId} AND participant.is_admitted
      ${role === 'publisher' ? sql`AND participant.seat IS NOT NULL` : emptySql}
    ${role === 'viewer' ? sql`UNION ALL ${selectObserver}` : emptySql}`);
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
