import { reportRoutes, type ReportTargetType } from '@afterglow/contract/moderation';
import { HOUR_MS } from '../../../../backend/src/clock';
import type { Community } from '../community';
import type { SampleReport } from '../content/postTypes';

export async function submitReport(
  community: Community,
  targetType: ReportTargetType,
  targetId: string,
  { reporter, reason, note }: SampleReport,
): Promise<void> {
  await community
    .getClient(reporter, HOUR_MS)
    .call(reportRoutes.createReport, { body: { targetType, targetId, reason, note } });
}
