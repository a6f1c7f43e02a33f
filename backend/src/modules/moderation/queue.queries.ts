import { idSchema, type Page, type PageQuery } from '@afterglow/contract/core';
import type { CaseQuery, CaseSummary } from '@afterglow/contract/moderation';
import { z } from 'zod';
import {
  buildBeforeCursorCondition,
  buildPage,
  decodeCursor,
  emptySql,
  sql,
  type Queryable,
  type Sql,
} from '../../db';
import { selectUserSummary, type UserSummaryRow } from '../accounts';
import { selectStaffSummary } from './staff.queries';

export type CaseSummaryRow = Omit<CaseSummary, 'author'> & {
  author: UserSummaryRow | null;
  sortKey: number[];
};

const cursorKeySchema = z.tuple([z.array(z.int()), idSchema]);

const SUMMARY_COLUMNS = sql`
  id, number, report_cases.target_type, target_id, report_cases.state, priority,
  report_cases.report_count, excerpt, created_at, decided_at,
  to_json(report_cases.sort_key) AS sort_key, ${selectStaffSummary(sql`decided_by`)} AS decided_by,
  (SELECT ${selectUserSummary(sql`users`)} FROM users WHERE users.id = author_id) AS author,
  (SELECT json_agg(json_build_object('reason', counted.reason, 'reportCount', counted.report_count))
    FROM report_case_reasons AS counted WHERE counted.case_id = report_cases.id) AS reasons`;

/** Moderators never see a case about themselves, which would name its reporters. */
export function buildReviewableCondition(staffId: string): Sql {
  return sql`author_id IS DISTINCT FROM ${staffId}`;
}

export async function listQueueRows(
  db: Queryable,
  staffId: string,
  query: CaseQuery,
): Promise<Page<CaseSummaryRow>> {
  const { state, targetType, reason, cursor, limit } = query;
  // Both tables have an index in list order for each combination of the other filters.
  const table = reason ? sql`report_case_reasons` : sql`report_cases`;
  const keyColumns = sql`${table}.sort_key, ${reason ? sql`case_id` : sql`id`}`;
  const cursorKey = cursor && decodeCursor(cursor, cursorKeySchema);

  const rows = await db.queryRows<CaseSummaryRow>(sql`
    SELECT ${SUMMARY_COLUMNS} FROM report_cases
    ${reason ? sql`JOIN report_case_reasons ON case_id = id AND reason = ${reason}` : emptySql}
    WHERE ${table}.state = ${state} AND ${buildReviewableCondition(staffId)}
      ${targetType ? sql`AND ${table}.target_type = ${targetType}` : emptySql}
      ${cursorKey ? sql`AND (${keyColumns}) > (${cursorKey[0]}::bigint[], ${cursorKey[1]}::uuid)` : emptySql}
    ORDER BY ${keyColumns} LIMIT ${limit + 1}`);
  return buildPage(rows, limit, row => [row.sortKey, row.id]);
}

export async function listAuthorCaseRows(
  db: Queryable,
  staffId: string,
  authorId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<CaseSummaryRow>> {
  const rows = await db.queryRows<CaseSummaryRow>(sql`
    SELECT ${SUMMARY_COLUMNS} FROM report_cases
    WHERE author_id = ${authorId} AND ${buildReviewableCondition(staffId)}
      AND ${buildBeforeCursorCondition(sql`created_at, id`, cursor)}
    ORDER BY created_at DESC, id DESC LIMIT ${limit + 1}`);
  return buildPage(rows, limit, row => [row.createdAt, row.id]);
}

export function findCaseSummaryRow(
  db: Queryable,
  staffId: string,
  caseId: string,
): Promise<CaseSummaryRow | null> {
  return db.queryOptional(sql`
    SELECT ${SUMMARY_COLUMNS} FROM report_cases
    WHERE id = ${caseId} AND ${buildReviewableCondition(staffId)}`);
}
