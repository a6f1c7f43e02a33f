import type { StaffSummary } from '@afterglow/contract/moderation';
import { sql, type Queryable, type Sql } from '../../db';
import type { Identity } from '../../http';

/** Selects the StaffSummary of the user in `idColumn` as one JSON column, or null. */
export function selectStaffSummary(idColumn: Sql): Sql {
  return sql`(
    SELECT json_build_object('id', account.id, 'name', coalesce(account.display_name, account.email))
    FROM users AS account WHERE account.id = ${idColumn})`;
}

const SELECT_ACTIVE_STAFF = sql`
  SELECT users.id, coalesce(users.display_name, users.email) AS name
  FROM staff_members JOIN users ON users.id = user_id AND users.status = 'active'`;

export function listStaff(db: Queryable): Promise<StaffSummary[]> {
  return db.queryRows(sql`${SELECT_ACTIVE_STAFF} ORDER BY name`);
}

export function getStaff(db: Queryable, userId: string): Promise<StaffSummary> {
  return db.queryOne(sql`${SELECT_ACTIVE_STAFF} WHERE user_id = ${userId}`);
}

export function findStaffByEmail(db: Queryable, email: string): Promise<StaffSummary | null> {
  return db.queryOptional(sql`${SELECT_ACTIVE_STAFF} WHERE staff_members.email = ${email}`);
}

/** Creates the account if `email` has none. Returns null if it already has the role. */
export async function insertStaffMember(
  db: Queryable,
  email: string,
  now: Date,
): Promise<{ userId: string } | null> {
  await db.execute(sql`
    INSERT INTO users (email, created_at)
    SELECT ${email}, ${now} WHERE NOT EXISTS (SELECT FROM staff_members WHERE email = ${email})
    ON CONFLICT DO NOTHING`);
  return db.queryOptional(sql`
    INSERT INTO staff_members (user_id, email, granted_at)
    SELECT id, email, ${now} FROM users WHERE email = ${email}
    ON CONFLICT DO NOTHING RETURNING user_id`);
}

/** Matches the console address and the account's current address. */
export function deleteStaffMembers(db: Queryable, email: string): Promise<{ userId: string }[]> {
  return db.queryRows(sql`
    DELETE FROM staff_members
    WHERE email = ${email} OR user_id = (SELECT id FROM users WHERE email = ${email})
    RETURNING user_id`);
}

export function listStaffGrants(
  db: Queryable,
): Promise<{ email: string; status: string; grantedAt: string }[]> {
  return db.queryRows(sql`
    SELECT staff_members.email, status, granted_at
    FROM staff_members JOIN users ON users.id = user_id ORDER BY staff_members.email`);
}

export async function insertStaffSession(
  db: Queryable,
  userId: string,
  tokenHash: Buffer,
  expiresAt: Date,
): Promise<void> {
  await db.execute(sql`
    INSERT INTO staff_sessions (user_id, token_hash, expires_at)
    VALUES (${userId}, ${tokenHash}, ${expiresAt})`);
}

export function selectValidStaffSessionIds(now: Date): Sql {
  return sql`
    SELECT staff_sessions.id FROM staff_sessions JOIN users ON users.id = user_id
    WHERE expires_at > ${now} AND users.status = 'active'`;
}

export function findStaffSession(
  db: Queryable,
  tokenHash: Buffer,
  now: Date,
): Promise<Identity | null> {
  return db.queryOptional(sql`
    SELECT user_id, id AS session_id FROM staff_sessions
    WHERE token_hash = ${tokenHash} AND id IN (${selectValidStaffSessionIds(now)})`);
}

export async function deleteStaffSession(db: Queryable, sessionId: string): Promise<void> {
  await db.execute(sql`DELETE FROM staff_sessions WHERE id = ${sessionId}`);
}

export async function deleteExpiredStaffSessions(db: Queryable, now: Date): Promise<void> {
  await db.execute(sql`DELETE FROM staff_sessions WHERE expires_at <= ${now}`);
}
