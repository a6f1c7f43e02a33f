import {
  MAX_BADGE_COUNT,
  type BadgeCounts,
  type Overview,
  type OverviewDay,
} from '@afterglow/contract/moderation';
import { DAY_MS } from '../../clock';
import { sql, type Queryable, type Sql } from '../../db';
import { buildReviewableCondition } from './queue.queries';

const MEDIAN_DECISION_SECONDS = sql`
  percentile_cont(0.5) WITHIN GROUP (ORDER BY extract(epoch FROM decided_at - created_at))`;

function buildDayCondition(column: Sql): Sql {
  return sql`${column} >= day_start AND ${column} < day_start + interval '24 hours'`;
}

function listOverviewDays(db: Queryable, since: Date, now: Date): Promise<OverviewDay[]> {
  return db.queryRows(sql`
    SELECT to_char(day_start AT TIME ZONE 'UTC', 'YYYY-MM-DD') AS date, decisions.*,
      (SELECT count(*) FROM reports WHERE ${buildDayCondition(sql`created_at`)}) AS report_count,
      (SELECT count(*) FROM users
        WHERE handle IS NOT NULL AND ${buildDayCondition(sql`created_at`)}) AS new_member_count,
      (SELECT count(*) FROM live_sessions WHERE ${buildDayCondition(sql`started_at`)}) AS live_count,
      coalesce((SELECT referral_count FROM crisis_referral_counts
        WHERE utc_date = (day_start AT TIME ZONE 'UTC')::date), 0) AS crisis_referral_count
    FROM generate_series(${since}::timestamptz, ${now}::timestamptz, interval '24 hours') AS day_start,
      LATERAL (
        SELECT count(*) AS decision_count, ${MEDIAN_DECISION_SECONDS} AS median_decision_seconds
        FROM report_cases WHERE ${buildDayCondition(sql`decided_at`)}) AS decisions
    ORDER BY day_start`);
}

export async function getOverview(db: Queryable, dayCount: number, now: Date): Promise<Overview> {
  const since = new Date((Math.floor(now.getTime() / DAY_MS) - dayCount + 1) * DAY_MS);
  const [totals, days] = await Promise.all([
    db.queryOne<Omit<Overview, 'days'>>(sql`
      SELECT count(*) AS open_case_count,
        count(*) FILTER (WHERE priority = 'urgent') AS urgent_case_count,
        extract(epoch FROM ${now}::timestamptz - min(created_at))::float8 AS longest_wait_seconds,
        (SELECT ${MEDIAN_DECISION_SECONDS} FROM report_cases WHERE decided_at >= ${since})
          AS median_decision_seconds,
        (SELECT count(*) FROM users WHERE handle IS NOT NULL AND status = 'active') AS member_count,
        (SELECT count(*) FROM users WHERE suspended_at IS NOT NULL) AS suspended_member_count,
        (SELECT count(*) FROM live_sessions WHERE state = 'live') AS running_live_count
      FROM report_cases WHERE state = 'open'`),
    listOverviewDays(db, since, now),
  ]);
  return { ...totals, days };
}

function selectCappedCount(source: Sql): Sql {
  return sql`(SELECT count(*) FROM (SELECT FROM ${source} LIMIT ${MAX_BADGE_COUNT}) AS capped)`;
}

export function getBadgeCounts(db: Queryable, staffId: string): Promise<BadgeCounts> {
  // ORDER BY selects the queue's index. A sequential scan would read every decided case first.
  const openCases = sql`
    report_cases WHERE state = 'open' AND ${buildReviewableCondition(staffId)} ORDER BY sort_key`;
  return db.queryOne(sql`
    SELECT ${selectCappedCount(openCases)} AS open_case_count,
      ${selectCappedCount(sql`live_sessions WHERE state = 'live'`)} AS running_live_count,
      ${selectCappedCount(sql`coin_purchases WHERE flagged_at IS NOT NULL`)} AS flagged_refund_count`);
}
