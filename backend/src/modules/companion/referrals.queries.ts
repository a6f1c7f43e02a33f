import { sql, type Queryable } from '../../db';

export function incrementReferralCount(db: Queryable, now: Date): Promise<number> {
  return db.execute(sql`
    INSERT INTO crisis_referral_counts AS stored
    VALUES ((${now}::timestamptz AT TIME ZONE 'UTC')::date, 1)
    ON CONFLICT (utc_date) DO UPDATE SET referral_count = stored.referral_count + 1`);
}
