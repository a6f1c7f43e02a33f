import type { Page } from '@afterglow/contract/core';
import type {
  AuditAction,
  AuditEntry,
  AuditQuery,
  CaseTargetType,
  ReportReason,
} from '@afterglow/contract/moderation';
import { z } from 'zod';
import { buildPage, decodeCursor, emptySql, sql, type Queryable, type Sql } from '../../db';
import { selectStaffSummary } from './staff.queries';

const MAX_HISTORY_ENTRY_COUNT = 30;

export interface NewAuditEntry {
  action: AuditAction;
  staffId?: string;
  subjectId?: string | null;
  caseId?: string;
  targetType?: CaseTargetType;
  targetId?: string;
  reason?: ReportReason;
  note?: string;
}

export async function insertAuditEntry(
  db: Queryable,
  now: Date,
  entry: NewAuditEntry,
): Promise<void> {
  const { action, staffId, subjectId, caseId, targetType, targetId, reason, note = '' } = entry;
  await db.execute(sql`
    INSERT INTO audit_entries
      (action, staff_id, subject_id, case_id, target_type, target_id, reason, note, created_at)
    VALUES (${action}, ${staffId}, ${subjectId}, ${caseId}, ${targetType}, ${targetId}, ${reason},
      ${note}, ${now})`);
}

function listNewestEntries(db: Queryable, condition: Sql, limit: number): Promise<AuditEntry[]> {
  return db.queryRows(sql`
    SELECT id, action, target_type, case_id, reason, note, created_at,
      ${selectStaffSummary(sql`staff_id`)} AS staff,
      (SELECT number FROM report_cases WHERE report_cases.id = case_id) AS case_number,
      (SELECT json_build_object('id', users.id, 'name', coalesce(display_name, email), 'handle', handle)
        FROM users WHERE users.id = subject_id) AS subject
    FROM audit_entries WHERE ${condition} ORDER BY id DESC LIMIT ${limit}`);
}

export async function listAuditEntries(
  db: Queryable,
  query: AuditQuery,
): Promise<Page<AuditEntry>> {
  const { action, staffId, subjectId, cursor, limit } = query;
  const condition = sql`TRUE
    ${action ? sql`AND action = ${action}` : emptySql}
    ${staffId ? sql`AND staff_id = ${staffId}` : emptySql}
    ${subjectId ? sql`AND subject_id = ${subjectId}` : emptySql}
    ${cursor ? sql`AND id < ${decodeCursor(cursor, z.int())}` : emptySql}`;
  return buildPage(await listNewestEntries(db, condition, limit + 1), limit, entry => entry.id);
}

export function listCaseHistory(
  db: Queryable,
  caseId: string,
  targetId: string,
): Promise<AuditEntry[]> {
  return listNewestEntries(
    db,
    sql`case_id = ${caseId} OR target_id = ${targetId}`,
    MAX_HISTORY_ENTRY_COUNT,
  );
}
