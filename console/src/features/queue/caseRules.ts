import {
  removableTargetSchema,
  restorableTargetSchema,
  type CaseDetail,
  type RemovableTarget,
  type ReportReason,
  type RestorableTarget,
} from '@afterglow/contract/moderation';

export function findRemovableTarget(detail: CaseDetail): RemovableTarget | undefined {
  const isShown = detail.targetStatus === 'visible' || detail.targetStatus === 'running';
  return isShown ? removableTargetSchema.safeParse(detail).data : undefined;
}

export function findRestorableTarget(detail: CaseDetail): RestorableTarget | undefined {
  return detail.targetStatus === 'removed'
    ? restorableTargetSchema.safeParse(detail).data
    : undefined;
}

/** The most severe reason that a member gave. */
export function findDefaultReason({ reasons }: CaseDetail): ReportReason | undefined {
  return reasons.map(({ reason }) => reason).find(reason => reason !== 'wordFilter');
}
