import { randomUUID } from 'node:crypto';
import { consoleRoutes, reportRoutes, type ReportTargetType } from '@afterglow/contract/moderation';
import { systemClock } from '../../backend/src/clock';
import { sql } from '../../backend/src/db';
import { grantStaffRole } from '../../backend/src/modules/moderation';
import type { ApiClient } from '../../dev/server/apiClient';
import { signInStaff } from '../../dev/server/staffClient';
import type { TestTarget, TestUser } from './testUser';

export async function createStaff(
  server: TestTarget,
  email = `${randomUUID()}@example.com`,
): Promise<ApiClient> {
  await grantStaffRole({ db: server.db, clock: systemClock }, email);
  return signInStaff(server.url, email);
}

export function submitReport(
  reporter: TestUser,
  targetType: ReportTargetType,
  targetId: string,
  fields = {},
) {
  return reporter.call(reportRoutes.createReport, {
    body: { targetType, targetId, reason: 'spam', ...fields },
  });
}

/** The ids of the cases about `targetId`, newest first. */
export async function listCaseIds(server: TestTarget, targetId: string): Promise<string[]> {
  const rows = await server.db.queryRows<{ id: string }>(
    sql`SELECT id FROM report_cases WHERE target_id = ${targetId} ORDER BY number DESC`,
  );
  return rows.map(row => row.id);
}

export function upholdCase(staff: ApiClient, caseId: string, fields = {}) {
  return staff.call(consoleRoutes.decideCase, {
    params: { id: caseId },
    body: { state: 'actioned', reason: 'spam', shouldRemoveTarget: true, ...fields },
  });
}

export function dismissCase(staff: ApiClient, caseId: string, reportCount = 1) {
  return staff.call(consoleRoutes.decideCase, {
    params: { id: caseId },
    body: { state: 'dismissed', reportCount },
  });
}

export function suspendMember(staff: ApiClient, userId: string) {
  return staff.call(consoleRoutes.suspendMember, {
    params: { id: userId },
    body: { reason: 'spam', suspensionMessage: 'Repeated spam.' },
  });
}
