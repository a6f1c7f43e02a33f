import { sql, type Queryable, type Sql } from '../../db';

export interface QuotaUsage {
  usedCount: number;
  resetsAt: string;
}

// A day ends at midnight in the account's time zone. After a change of zone it also lasts at least
// 24 hours from the previous reset, so that no sequence of changes shortens a day.
function selectCurrentDay(userId: string, now: Date): Sql {
  return sql`
    SELECT account.id AS user_id,
      CASE WHEN stored.resets_at > ${now} THEN stored.time_zone ELSE account.time_zone END AS time_zone,
      CASE WHEN stored.resets_at > ${now} THEN stored.resets_at
        ELSE (date_trunc('day', earliest_end AT TIME ZONE account.time_zone) + interval '1 day')
          AT TIME ZONE account.time_zone END AS resets_at
    FROM users AS account
    LEFT JOIN ai_quota_days AS stored ON stored.user_id = account.id
    CROSS JOIN LATERAL greatest(${now}::timestamptz, CASE WHEN stored.time_zone <> account.time_zone
      THEN stored.resets_at + interval '24 hours' - interval '1 ms' END) AS earliest_end
    WHERE account.id = ${userId}`;
}

export function getQuotaUsage(db: Queryable, userId: string, now: Date): Promise<QuotaUsage> {
  return db.queryOne(sql`
    SELECT resets_at, (
      SELECT count(*) FROM ai_quota_reservations
      WHERE user_id = ${userId} AND counts_until > ${now}) AS used_count
    FROM (${selectCurrentDay(userId, now)}) AS current_day`);
}

/** Stores the current day and locks its row, which serializes the member's parallel sends. */
export function lockQuotaDay(db: Queryable, userId: string, now: Date): Promise<number> {
  return db.execute(sql`
    INSERT INTO ai_quota_days AS existing (user_id, time_zone, resets_at)
    ${selectCurrentDay(userId, now)}
    ON CONFLICT (user_id) DO UPDATE
    SET time_zone = excluded.time_zone, resets_at = excluded.resets_at, refused_count = 0
    WHERE existing.resets_at <= ${now}`);
}

export function incrementRefusedCount(
  db: Queryable,
  userId: string,
): Promise<{ refusedCount: number }> {
  return db.queryOne(sql`
    UPDATE ai_quota_days SET refused_count = refused_count + 1 WHERE user_id = ${userId}
    RETURNING refused_count`);
}

export function insertReservation(
  db: Queryable,
  userId: string,
  countsUntil: Date,
): Promise<{ id: string }> {
  return db.queryOne(sql`
    INSERT INTO ai_quota_reservations (user_id, counts_until) VALUES (${userId}, ${countsUntil})
    RETURNING id`);
}

export function extendReservation(
  db: Queryable,
  reservationId: string,
  countsUntil: string,
): Promise<number> {
  return db.execute(sql`
    UPDATE ai_quota_reservations SET counts_until = ${countsUntil} WHERE id = ${reservationId}`);
}

export function deleteReservation(db: Queryable, reservationId: string): Promise<number> {
  return db.execute(sql`DELETE FROM ai_quota_reservations WHERE id = ${reservationId}`);
}

export function deleteExpiredReservations(db: Queryable, now: Date): Promise<number> {
  return db.execute(sql`DELETE FROM ai_quota_reservations WHERE counts_until <= ${now}`);
}
