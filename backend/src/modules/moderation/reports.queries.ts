import type { Page, PageQuery } from '@afterglow/contract/core';
import type { CaseReason, CaseReport, NewReport, Report } from '@afterglow/contract/moderation';
import { buildBeforeCursorCondition, buildPage, sql, type Queryable } from '../../db';
import { selectUserSummary, type UserSummaryRow } from '../accounts';

const MAX_LISTED_REPORT_COUNT = 50;

export interface ReportFields {
  reporterId: string | null;
  reason: CaseReason;
  note: string;
}

type CaseReportRow = Omit<CaseReport, 'reporter'> & { reporter: UserSummaryRow | null };

const SELECT_REPORTS = sql`
  SELECT reports.id, reporter_id, target_type, target_id, reason, note, state, reports.created_at,
    decided_at
  FROM reports JOIN report_cases ON report_cases.id = case_id`;

export function insertReport(
  db: Queryable,
  caseId: string,
  { reporterId, reason, note }: ReportFields,
  now: Date,
): Promise<Pick<Report, 'id' | 'createdAt'>> {
  return db.queryOne(sql`
    INSERT INTO reports (case_id, reporter_id, reason, note, created_at)
    VALUES (${caseId}, ${reporterId}, ${reason}, ${note}, ${now}) RETURNING id, created_at`);
}

export function findLatestReport(
  db: Queryable,
  reporterId: string,
  { targetType, targetId }: NewReport,
): Promise<Report | null> {
  return db.queryOptional(sql`
    ${SELECT_REPORTS}
    WHERE reporter_id = ${reporterId} AND target_id = ${targetId} AND target_type = ${targetType}
    ORDER BY report_cases.number DESC LIMIT 1`);
}

export async function listOwnReports(
  db: Queryable,
  reporterId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Report>> {
  const rows = await db.queryRows<Report>(sql`
    ${SELECT_REPORTS}
    WHERE reporter_id = ${reporterId}
      AND ${buildBeforeCursorCondition(sql`reports.created_at, reports.id`, cursor)}
    ORDER BY reports.created_at DESC, reports.id DESC LIMIT ${limit + 1}`);
  return buildPage(rows, limit, row => [row.createdAt, row.id]);
}

/** Reports with a note come first, because the others add nothing to the case's counts. */
export function listCaseReports(db: Queryable, caseId: string): Promise<CaseReportRow[]> {
  return db.queryRows(sql`
    SELECT id, reason, note, created_at,
      (SELECT ${selectUserSummary(sql`users`)} FROM users WHERE users.id = reporter_id) AS reporter
    FROM reports WHERE case_id = ${caseId}
    ORDER BY note <> '' DESC, created_at DESC LIMIT ${MAX_LISTED_REPORT_COUNT}`);
}

export async function listReporterIds(db: Queryable, caseId: string): Promise<string[]> {
  const rows = await db.queryRows<{ reporterId: string }>(sql`
    SELECT reporter_id FROM reports WHERE case_id = ${caseId} AND reporter_id IS NOT NULL`);
  return rows.map(row => row.reporterId);
}

export async function hasWordFilterReport(
  db: Queryable,
  caseId: string,
  note: string,
): Promise<boolean> {
  const rowCount = await db.execute(sql`
    SELECT FROM reports
    WHERE case_id = ${caseId} AND reporter_id IS NULL AND reason = 'wordFilter' AND note = ${note}`);
  return rowCount > 0;
}
