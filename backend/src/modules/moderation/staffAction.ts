import type { ServerContext } from '../../context';
import type { Transaction } from '../../db';
import { insertAuditEntry, type NewAuditEntry } from './audit.queries';

/** One transaction on behalf of a staff member, so that a change and its audit entry commit together. */
export interface StaffAction {
  context: ServerContext;
  transaction: Transaction;
  staffId: string;
  /** The case whose decision causes the change. */
  caseId?: string;
}

export function runStaffAction<Result>(
  context: ServerContext,
  staffId: string,
  operation: (staffAction: StaffAction) => Promise<Result>,
): Promise<Result> {
  return context.db.runTransaction(transaction => operation({ context, transaction, staffId }));
}

export function recordAuditEntry(
  { context, transaction, staffId, caseId }: StaffAction,
  entry: Omit<NewAuditEntry, 'staffId' | 'caseId'>,
): Promise<void> {
  return insertAuditEntry(transaction, context.clock.now(), { ...entry, staffId, caseId });
}
