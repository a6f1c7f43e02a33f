import type {
  NewReport,
  Report,
  ReportTargetType,
  SubmittedReport,
} from '@afterglow/contract/moderation';
import { truncateText } from '@afterglow/contract/text';
import type { ServerContext } from '../../context';
import type { Transaction } from '../../db';
import { AppError } from '../../errors';
import { holdMedia } from '../media';
import { incrementReportCount, insertCase, lockOpenCase, type CaseRow } from './cases.queries';
import { insertEvidence } from './evidence.queries';
import { raisePriority } from './priority';
import { canReportTarget } from './reportable.queries';
import { findLatestReport, insertReport, type ReportFields } from './reports.queries';
import { findTarget, type Target, type TargetReference } from './targets.service';

const MAX_EXCERPT_CHARACTERS = 140;

/** These can break the rules again after a decision, so a member may then report them again. */
const ONGOING_TARGET_TYPES: ReportTargetType[] = ['user', 'hub', 'session'];

interface Filing {
  reference: TargetReference;
  target: Target;
  /** The result of `lockOpenCase`. */
  openCase: CaseRow | null;
  report: ReportFields;
}

/** Adds a report and a copy of the target to its open case, and opens one if there is none. */
export async function fileReport(
  { clock }: ServerContext,
  transaction: Transaction,
  { reference, target, openCase, report }: Filing,
): Promise<Pick<Report, 'id' | 'createdAt'>> {
  const now = clock.now();
  const { authorId, status, snapshot } = target;
  const excerpt = truncateText(
    snapshot.items.find(item => item.isTarget)?.text ?? '',
    MAX_EXCERPT_CHARACTERS,
  );
  const reportCase =
    openCase ?? (await insertCase(transaction, reference, { authorId, excerpt }, now));

  await insertEvidence(transaction, reportCase.id, snapshot, now);
  await holdMedia(
    transaction,
    reportCase.id,
    snapshot.items.flatMap(item => item.mediaIds),
  );
  const priority = raisePriority(reportCase.priority, report.reason, status);
  await incrementReportCount(transaction, reportCase, report.reason, priority);
  return insertReport(transaction, reportCase.id, report, now);
}

function allowsAnotherReport({ state, targetType }: Report): boolean {
  return state !== 'open' && ONGOING_TARGET_TYPES.includes(targetType);
}

export function createReport(
  context: ServerContext,
  reporterId: string,
  newReport: NewReport,
): Promise<SubmittedReport> {
  const { targetType, targetId, reason, note } = newReport;
  const reference = { targetType, targetId, userId: reporterId };

  return context.db.runTransaction(async transaction => {
    const openCase = await lockOpenCase(transaction, reference);
    const earlierReport = await findLatestReport(transaction, reporterId, newReport);
    if (earlierReport && !allowsAnotherReport(earlierReport)) {
      return { ...earlierReport, isDuplicate: true };
    }

    const isReportable = await canReportTarget(
      transaction,
      reporterId,
      newReport,
      context.clock.now(),
    );
    const target = isReportable ? await findTarget(context, transaction, reference) : null;
    if (!target) throw new AppError('not_found');
    if (target.authorId === reporterId) throw new AppError('cannot_report_self');

    const report = { reporterId, reason, note };
    const stored = await fileReport(context, transaction, { reference, target, openCase, report });
    return {
      ...stored,
      ...newReport,
      reporterId,
      state: 'open',
      decidedAt: null,
      isDuplicate: false,
    };
  });
}
