import { sql, type Queryable } from '../../db';
import type { EmailCodePurpose } from './emailCodes.mail';

const MAX_ATTEMPT_COUNT = 5;
const MAX_REQUEST_COUNT_PER_WINDOW = 5;

export interface HashedCode {
  email: string;
  purpose: EmailCodePurpose;
  codeHash: Buffer;
}

/** Replaces the address's code. Returns false when the address has reached its request limit. */
export async function upsertCode(
  db: Queryable,
  { email, purpose, codeHash }: HashedCode,
  { now, expiresAt, windowEndsAt }: { now: Date; expiresAt: Date; windowEndsAt: Date },
): Promise<boolean> {
  const isWindowOver = sql`stored.request_window_ends_at <= ${now}`;
  const rowCount = await db.execute(sql`
    INSERT INTO email_codes AS stored (email, purpose, code_hash, expires_at, request_window_ends_at)
    VALUES (${email}, ${purpose}, ${codeHash}, ${expiresAt}, ${windowEndsAt})
    ON CONFLICT (email, purpose) DO UPDATE SET
      code_hash = excluded.code_hash,
      expires_at = excluded.expires_at,
      attempt_count = 0,
      request_count = CASE WHEN ${isWindowOver} THEN 1 ELSE stored.request_count + 1 END,
      request_window_ends_at = CASE WHEN ${isWindowOver}
        THEN excluded.request_window_ends_at ELSE stored.request_window_ends_at END
    WHERE ${isWindowOver} OR stored.request_count < ${MAX_REQUEST_COUNT_PER_WINDOW}`);
  return rowCount === 1;
}

/** Counts one attempt atomically. Returns false when the code is expired or has no attempt left. */
export async function recordAttempt(
  db: Queryable,
  { email, purpose }: HashedCode,
  now: Date,
): Promise<boolean> {
  const rowCount = await db.execute(sql`
    UPDATE email_codes SET attempt_count = attempt_count + 1
    WHERE email = ${email} AND purpose = ${purpose}
      AND expires_at > ${now} AND attempt_count < ${MAX_ATTEMPT_COUNT}`);
  return rowCount === 1;
}

export async function deleteMatchingCode(
  db: Queryable,
  { email, purpose, codeHash }: HashedCode,
): Promise<boolean> {
  const rowCount = await db.execute(sql`
    DELETE FROM email_codes
    WHERE email = ${email} AND purpose = ${purpose} AND code_hash = ${codeHash}`);
  return rowCount === 1;
}

export function deleteExpiredCodes(db: Queryable, now: Date): Promise<number> {
  return db.execute(sql`
    DELETE FROM email_codes WHERE greatest(expires_at, request_window_ends_at) <= ${now}`);
}
