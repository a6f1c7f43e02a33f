import {
  PRIORITIES,
  type CaseReason,
  type CaseSummary,
  type Priority,
  type ReportState,
} from '@afterglow/contract/moderation';
import { emptySql, sql, type Queryable, type Transaction } from '../../db';
import type { TargetReference } from './targets.service';

export type CaseRow = Pick<
  CaseSummary,
  'id' | 'targetType' | 'targetId' | 'state' | 'priority' | 'reportCount' | 'createdAt'
> & { authorId: string | null };

const CASE_COLUMNS = sql`id, target_type, target_id, author_id, state, priority, report_count, created_at`;

/** Serializes the reports about one target, also while it has no case to lock. */
export async function lockOpenCase(
  transaction: Transaction,
  { targetType, targetId, userId }: TargetReference,
): Promise<CaseRow | null> {
  await transaction.execute(
    sql`SELECT pg_advisory_xact_lock(hashtextextended(${`report:${targetId}`}, 0))`,
  );
  return transaction.queryOptional(sql`
    SELECT ${CASE_COLUMNS} FROM report_cases
    WHERE target_id = ${targetId} AND target_type = ${targetType} AND state = 'open'
      ${targetType === 'liveComment' ? sql`AND author_id = ${userId}` : emptySql}
    FOR UPDATE`);
}

export function lockCase(transaction: Transaction, caseId: string): Promise<CaseRow | null> {
  return transaction.queryOptional(
    sql`SELECT ${CASE_COLUMNS} FROM report_cases WHERE id = ${caseId} FOR UPDATE`,
  );
}

export function insertCase(
  db: Queryable,
  { targetType, targetId }: TargetReference,
  { authorId, excerpt }: { authorId: string | null; excerpt: string },
  now: Date,
): Promise<CaseRow> {
  return db.queryOne(sql`
    INSERT INTO report_cases (target_type, target_id, author_id, excerpt, created_at)
    VALUES (${targetType}, ${targetId}, ${authorId}, ${excerpt}, ${now})
    RETURNING ${CASE_COLUMNS}`);
}

export async function incrementReportCount(
  transaction: Transaction,
  lockedCase: CaseRow,
  reason: CaseReason,
  priority: Priority,
): Promise<void> {
  const reportCount = lockedCase.reportCount + 1;
  const sortKey = [PRIORITIES.indexOf(priority), -reportCount, Date.parse(lockedCase.createdAt)];
  await transaction.execute(sql`
    UPDATE report_cases
    SET priority = ${priority}, report_count = ${reportCount}, sort_key = ${sortKey}
    WHERE id = ${lockedCase.id}`);
  await transaction.execute(sql`
    INSERT INTO report_case_reasons AS existing
      (case_id, reason, report_count, state, target_type, sort_key)
    SELECT id, ${reason}, 1, state, target_type, sort_key FROM report_cases
    WHERE id = ${lockedCase.id}
    ON CONFLICT (case_id, reason) DO UPDATE SET report_count = existing.report_count + 1`);
}

export async function markCaseDecided(
  db: Queryable,
  caseId: string,
  { state, staffId }: { state: ReportState; staffId: string },
  now: Date,
): Promise<void> {
  await db.execute(sql`
    UPDATE report_cases
    SET state = ${state}, decided_by = ${staffId}, decided_at = ${now}, excerpt = '',
      sort_key = ${[-now.getTime()]}
    WHERE id = ${caseId}`);
}

/** Open cases about the user stay, as their evidence does, until staff decide them. */
export async function purgeModerationRecords(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  await transaction.execute(
    sql`DELETE FROM report_cases WHERE author_id = ${userId} AND state <> 'open'`,
  );
  await transaction.execute(sql`UPDATE reports SET note = '' WHERE reporter_id = ${userId}`);
  await transaction.execute(
    sql`UPDATE audit_entries SET note = '', target_id = NULL WHERE subject_id = ${userId}`,
  );
}
