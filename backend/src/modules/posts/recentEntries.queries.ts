import { DAY_MS } from '../../clock';
import { sql, type Queryable } from '../../db';

const RECENT_PERIOD_MS = 7 * DAY_MS;
// Covers differences between the clocks of the sweeping process and a reading one.
const SWEEP_MARGIN_MS = DAY_MS;

/** Whether `is_recent` is set on every entry whose time or base score is at least `sortKeyMs`. */
export function isWithinRecentPeriod(sortKeyMs: number, now: Date): boolean {
  return sortKeyMs >= now.getTime() - RECENT_PERIOD_MS;
}

export async function clearExpiredRecentFlags(db: Queryable, now: Date): Promise<void> {
  const cutoffMs = now.getTime() - RECENT_PERIOD_MS - SWEEP_MARGIN_MS;
  // A row that a writer has locked waits for the next sweep, so that the two cannot deadlock.
  await db.execute(sql`
    UPDATE feed_entries SET is_recent = false
    WHERE (post_id, engagement_level) IN (
      SELECT post_id, engagement_level FROM feed_entries
      WHERE is_recent AND base_score < ${cutoffMs} AND created_at < ${new Date(cutoffMs)}
      FOR NO KEY UPDATE SKIP LOCKED)`);
}
