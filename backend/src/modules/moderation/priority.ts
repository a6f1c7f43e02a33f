import {
  PRIORITIES,
  type CaseReason,
  type Priority,
  type TargetStatus,
} from '@afterglow/contract/moderation';

const REASON_PRIORITIES: Record<CaseReason, Priority> = {
  childSafety: 'urgent',
  selfHarm: 'urgent',
  violence: 'high',
  sexualContent: 'high',
  hate: 'high',
  harassment: 'medium',
  privacy: 'medium',
  scam: 'medium',
  impersonation: 'medium',
  spam: 'low',
  other: 'low',
  wordFilter: 'low',
};

/** 0 is the most urgent. */
export function getReasonRank(reason: CaseReason): number {
  return PRIORITIES.indexOf(REASON_PRIORITIES[reason]);
}

/** A case's priority after one more report. A running live session counts one level higher. */
export function raisePriority(
  current: Priority,
  reason: CaseReason,
  targetStatus: TargetStatus,
): Priority {
  const reportRank = Math.max(0, getReasonRank(reason) - (targetStatus === 'running' ? 1 : 0));
  return PRIORITIES[Math.min(reportRank, PRIORITIES.indexOf(current))] ?? current;
}
