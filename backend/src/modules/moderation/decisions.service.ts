import { removableTargetSchema, type Decision } from '@afterglow/contract/moderation';
import { AppError, parseInput } from '../../errors';
import { releaseMedia } from '../media';
import { sendModerationNotice } from '../notifications';
import { lockCase, markCaseDecided, type CaseRow } from './cases.queries';
import { deleteEvidence } from './evidence.queries';
import { suspendMember } from './members.service';
import { removeTarget } from './removals.service';
import { listReporterIds } from './reports.queries';
import { recordAuditEntry, type StaffAction } from './staffAction';

async function dismissCase(
  staffAction: StaffAction,
  reportCase: CaseRow,
  reviewedReportCount: number,
): Promise<void> {
  const { targetType, authorId, reportCount } = reportCase;
  if (reportCount > reviewedReportCount) throw new AppError('case_has_new_reports');
  await recordAuditEntry(staffAction, { action: 'dismissCase', targetType, subjectId: authorId });
}

async function upholdCase(
  staffAction: StaffAction,
  reportCase: CaseRow,
  { reason, note, shouldRemoveTarget, suspensionMessage }: Extract<Decision, { state: 'actioned' }>,
): Promise<void> {
  const { targetType, authorId } = reportCase;
  await recordAuditEntry(staffAction, {
    action: 'upholdCase',
    targetType,
    subjectId: authorId,
    reason,
    note,
  });
  if (shouldRemoveTarget) {
    await removeTarget(staffAction, parseInput(removableTargetSchema, reportCase), {
      reason,
      note: '',
    });
  }
  if (suspensionMessage) {
    if (!authorId) {
      throw new AppError('invalid_request', {
        message: 'suspensionMessage: the case has no author',
      });
    }
    await suspendMember(staffAction, authorId, { reason, note: '', suspensionMessage });
  }
}

async function notifyReporters(
  { context, transaction }: StaffAction,
  { id, targetType }: CaseRow,
  { state }: Decision,
): Promise<void> {
  // Only the word filter reports this type.
  if (targetType === 'liveComment') return;
  const kind = state === 'actioned' ? 'reportActioned' : 'reportDismissed';
  await sendModerationNotice(context, transaction, await listReporterIds(transaction, id), {
    kind,
    targetType,
  });
}

export async function decideCase(
  staffAction: StaffAction,
  caseId: string,
  decision: Decision,
): Promise<void> {
  const { context, transaction, staffId } = staffAction;
  const reportCase = await lockCase(transaction, caseId);
  if (!reportCase || reportCase.authorId === staffId) throw new AppError('not_found');
  if (reportCase.state !== 'open') throw new AppError('case_already_decided');

  const caseAction = { ...staffAction, caseId };
  if (decision.state === 'actioned') await upholdCase(caseAction, reportCase, decision);
  else await dismissCase(caseAction, reportCase, decision.reportCount);

  await markCaseDecided(
    transaction,
    caseId,
    { state: decision.state, staffId },
    context.clock.now(),
  );
  await deleteEvidence(transaction, caseId);
  await releaseMedia(transaction, caseId);
  await notifyReporters(staffAction, reportCase, decision);
}
