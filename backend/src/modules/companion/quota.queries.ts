import { sql, type Queryable } from '../../db';

export interface QuotaDay {
  timeZone: string;
  resetsAt: string;
}

/** `timeZone` and `resetsAt` belong to the last stored day, and are null before the first. */
export interface QuotaRow {
  accountTimeZone: string;
  timeZone: string | null;
  resetsAt: string | null;
  usedCount: number;
}

export function getQuotaRow(db: Queryable, userId: string, now: Date): Promise<QuotaRow> {
  return db.queryOne(sql`
    SELECT account.time_zone AS account_time_zone, stored.time_zone, stored.resets_at, (
      SELECT count(*) FROM ai_quota_reservations
      WHERE user_id = ${userId} AND counts_until > ${now}) AS used_count
    FROM users AS account LEFT JOIN ai_quota_days AS stored ON stored.user_id = account.id
    WHERE account.id = ${userId}`);
}

/** Replaces the stored day if it has ended. Its row is locked in either case. */
export function upsertQuotaDay(
  db: Queryable,
  userId: string,
  { timeZone, resetsAt }: QuotaDay,
  now: Date,
): Promise<number> {
  return db.execute(sql`
    INSERT INTO ai_quota_days AS existing (user_id, time_zone, resets_at)
    VALUES (${userId}, ${timeZone}, ${resetsAt})
    ON CONFLICT (user_id) DO UPDATE
    SET time_zone = excluded.time_zone, resets_at = excluded.resets_at, refused_count = 0
    WHERE existing.resets_at <= ${now}`);
}

export function lockQuotaDay(db: Queryable, userId: string): Promise<number> {
  return db.execute(sql`SELECT FROM ai_quota_days WHERE user_id = ${userId} FOR NO KEY UPDATE`);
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
