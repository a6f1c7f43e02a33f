import type { User, UserUpdate } from '@afterglow/contract/accounts';
import { sql, type Queryable } from '../../db';

export type UserRow = Omit<User, 'avatarUrl'> & { avatarMediaId: string | null };

const USER_COLUMNS = sql`
  id, email, handle, display_name, bio, avatar_media_id, interests, is_private, dm_policy,
  tracking_consent, coin_balance, status, handle IS NOT NULL AS is_onboarded, suspension_reason,
  deleted_at, language, time_zone, region, notification_prefs, created_at`;

export function findUser(db: Queryable, userId: string): Promise<UserRow | null> {
  return db.queryOptional(sql`SELECT ${USER_COLUMNS} FROM users WHERE id = ${userId}`);
}

export function lockUser(db: Queryable, userId: string): Promise<UserRow | null> {
  return db.queryOptional(
    sql`SELECT ${USER_COLUMNS} FROM users WHERE id = ${userId} FOR NO KEY UPDATE`,
  );
}

export async function findUserIdByEmail(db: Queryable, email: string): Promise<string | null> {
  const row = await db.queryOptional<{ id: string }>(
    sql`SELECT id FROM users WHERE email = ${email}`,
  );
  return row?.id ?? null;
}

/** Returns the id of the account with this address, creating it if needed. null always creates. */
export async function upsertUserByEmail(
  db: Queryable,
  email: string | null,
  now: Date,
): Promise<string> {
  const { id } = await db.queryOne<{ id: string }>(sql`
    INSERT INTO users (email, created_at) VALUES (${email}, ${now})
    ON CONFLICT (email) DO UPDATE SET email = excluded.email
    RETURNING id`);
  return id;
}

export async function isHandleAvailable(
  db: Queryable,
  handle: string,
  userId: string,
): Promise<boolean> {
  return (
    (await db.execute(sql`SELECT FROM users WHERE handle = ${handle} AND id <> ${userId}`)) === 0
  );
}

/** A field that is undefined in `update` keeps its value. */
export function updateUserRow(
  db: Queryable,
  userId: string,
  update: UserUpdate,
  now: Date,
): Promise<UserRow> {
  return db.queryOne(sql`
    UPDATE users SET
      handle = coalesce(${update.handle}, handle),
      display_name = coalesce(${update.displayName}, display_name),
      bio = coalesce(${update.bio}, bio),
      avatar_media_id = CASE WHEN ${update.avatarMediaId !== undefined}
        THEN ${update.avatarMediaId} ELSE avatar_media_id END,
      interests = coalesce(${update.interests}, interests),
      private_since = CASE WHEN coalesce(${update.isPrivate}, is_private)
        THEN coalesce(private_since, ${now}) END,
      dm_policy = coalesce(${update.dmPolicy}, dm_policy),
      tracking_consent = coalesce(${update.trackingConsent}, tracking_consent),
      language = coalesce(${update.language}, language),
      time_zone = coalesce(${update.timeZone}, time_zone),
      region = coalesce(${update.region}, region),
      notification_prefs = notification_prefs || ${JSON.stringify(update.notificationPrefs ?? {})}::jsonb
    WHERE id = ${userId}
    RETURNING ${USER_COLUMNS}`);
}

export function updateEmail(db: Queryable, userId: string, email: string): Promise<UserRow> {
  return db.queryOne(
    sql`UPDATE users SET email = ${email} WHERE id = ${userId} RETURNING ${USER_COLUMNS}`,
  );
}

export function updateDeletedAt(
  db: Queryable,
  userId: string,
  deletedAt: Date | null,
): Promise<UserRow> {
  return db.queryOne(
    sql`UPDATE users SET deleted_at = ${deletedAt} WHERE id = ${userId} RETURNING ${USER_COLUMNS}`,
  );
}

export function updateSuspension(
  db: Queryable,
  userId: string,
  suspension: { reason: string; suspendedAt: Date } | null,
): Promise<UserRow> {
  return db.queryOne(sql`
    UPDATE users
    SET suspended_at = ${suspension?.suspendedAt}, suspension_reason = ${suspension?.reason}
    WHERE id = ${userId}
    RETURNING ${USER_COLUMNS}`);
}
