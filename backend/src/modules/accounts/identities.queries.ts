import { sql, type Queryable } from '../../db';

export interface ProviderIdentity {
  provider: 'apple' | 'google';
  subject: string;
}

/** Serializes concurrent first sign-ins of one identity until the transaction ends. */
export function lockIdentity(
  db: Queryable,
  { provider, subject }: ProviderIdentity,
): Promise<number> {
  return db.execute(sql`SELECT pg_advisory_xact_lock(hashtext(${provider}), hashtext(${subject}))`);
}

export async function findUserIdByIdentity(
  db: Queryable,
  { provider, subject }: ProviderIdentity,
): Promise<string | null> {
  const row = await db.queryOptional<{ userId: string }>(sql`
    SELECT user_id FROM user_identities WHERE provider = ${provider} AND subject = ${subject}`);
  return row?.userId ?? null;
}

export function insertIdentity(
  db: Queryable,
  { provider, subject }: ProviderIdentity,
  userId: string,
  now: Date,
): Promise<number> {
  return db.execute(sql`
    INSERT INTO user_identities (provider, subject, user_id, created_at)
    VALUES (${provider}, ${subject}, ${userId}, ${now})`);
}

export function setAppleRefreshToken(
  db: Queryable,
  subject: string,
  refreshToken: string | null,
): Promise<number> {
  return db.execute(sql`
    UPDATE user_identities SET apple_refresh_token = ${refreshToken}
    WHERE provider = 'apple' AND subject = ${subject}`);
}

export function listAppleRefreshTokens(
  db: Queryable,
  userId: string,
): Promise<{ subject: string; refreshToken: string }[]> {
  return db.queryRows(sql`
    SELECT subject, apple_refresh_token AS refresh_token FROM user_identities
    WHERE user_id = ${userId} AND apple_refresh_token IS NOT NULL`);
}
