import type { Page, PageQuery } from '@afterglow/contract/core';
import type {
  CaseDetail,
  CaseQuery,
  CaseSummary,
  Evidence,
  TargetStatus,
} from '@afterglow/contract/moderation';
import type { ServerContext } from '../../context';
import { mapPage } from '../../db';
import { AppError } from '../../errors';
import { toUserSummary } from '../accounts';
import { listStaffMedia } from '../media';
import { listCaseHistory } from './audit.queries';
import { listEvidence, type EvidenceRow } from './evidence.queries';
import { findMemberRecord } from './members.service';
import { getReasonRank } from './priority';
import {
  findCaseSummaryRow,
  listAuthorCaseRows,
  listQueueRows,
  type CaseSummaryRow,
} from './queue.queries';
import { listCaseReports } from './reports.queries';
import { findTarget, type Target } from './targets.service';

function toCaseSummary(context: ServerContext, row: CaseSummaryRow): CaseSummary {
  const { sortKey, author, reasons, ...summary } = row;
  return {
    ...summary,
    author: author && toUserSummary(context, author),
    reasons: reasons.toSorted(
      (first, second) =>
        getReasonRank(first.reason) - getReasonRank(second.reason) ||
        second.reportCount - first.reportCount,
    ),
  };
}

export async function listCases(
  context: ServerContext,
  staffId: string,
  query: CaseQuery,
): Promise<Page<CaseSummary>> {
  const page = await listQueueRows(context.db, staffId, query);
  return mapPage(page, row => toCaseSummary(context, row));
}

export async function listMemberCases(
  context: ServerContext,
  staffId: string,
  memberId: string,
  query: PageQuery,
): Promise<Page<CaseSummary>> {
  const page = await listAuthorCaseRows(context.db, staffId, memberId, query);
  return mapPage(page, row => toCaseSummary(context, row));
}

async function resolveEvidenceMedia(
  context: ServerContext,
  rows: EvidenceRow[],
): Promise<Evidence[]> {
  const allMediaIds = rows.flatMap(row => row.snapshot.items.flatMap(item => item.mediaIds));
  const mediaById = new Map(
    (await listStaffMedia(context, allMediaIds)).map(media => [media.id, media]),
  );
  return rows.map(({ capturedAt, snapshot }) => ({
    capturedAt,
    hubName: snapshot.hubName,
    items: snapshot.items.map(({ mediaIds, ...item }) => ({
      ...item,
      media: mediaIds.flatMap(mediaId => mediaById.get(mediaId) ?? []),
    })),
  }));
}

/** A decided case shows its target without the context, which staff no longer need. */
function buildDecidedEvidence({ clock }: ServerContext, target: Target | null): EvidenceRow[] {
  if (!target) return [];
  const items = target.snapshot.items.filter(item => item.isTarget);
  return [{ capturedAt: clock.now().toISOString(), snapshot: { ...target.snapshot, items } }];
}

function getTargetStatus({ targetType }: CaseSummaryRow, target: Target | null): TargetStatus {
  // Staff cannot look into a companion conversation, not even to see whether it was cleared.
  if (targetType === 'aiMessage') return 'visible';
  return target?.status ?? 'deleted';
}

export async function getCaseDetail(
  context: ServerContext,
  staffId: string,
  caseId: string,
): Promise<CaseDetail> {
  const { db } = context;
  const row = await findCaseSummaryRow(db, staffId, caseId);
  if (!row) throw new AppError('not_found');

  const { targetType, targetId, author, state } = row;
  const [target, storedEvidence, reports, authorRecord, history] = await Promise.all([
    findTarget(context, db, { targetType, targetId, userId: author?.id }),
    listEvidence(db, caseId),
    listCaseReports(db, caseId),
    author && findMemberRecord(context, author.id),
    listCaseHistory(db, caseId, targetId),
  ]);
  const evidenceRows = state === 'open' ? storedEvidence : buildDecidedEvidence(context, target);
  return {
    ...toCaseSummary(context, row),
    targetStatus: getTargetStatus(row, target),
    evidence: await resolveEvidenceMedia(context, evidenceRows),
    reports: reports.map(report => ({
      ...report,
      reporter: report.reporter && toUserSummary(context, report.reporter),
    })),
    authorRecord,
    history,
  };
}
