import type {
  CaseReason,
  CaseTargetType,
  EvidenceItem,
  Priority,
  ReportState,
} from '@afterglow/contract/moderation';

export const REASON_LABELS: Record<CaseReason, string> = {
  spam: 'Spam',
  harassment: 'Harassment',
  hate: 'Hate speech',
  violence: 'Violence',
  sexualContent: 'Sexual content',
  childSafety: 'Child safety',
  selfHarm: 'Self-harm',
  scam: 'Scam or illegal goods',
  impersonation: 'Impersonation',
  privacy: 'Private information',
  other: 'Other',
  wordFilter: 'Word filter',
};

export const CONTENT_LABELS: Record<CaseTargetType | EvidenceItem['kind'], string> = {
  post: 'Post',
  reel: 'Reel',
  story: 'Story',
  voice: 'Voice note',
  comment: 'Comment',
  message: 'Message',
  user: 'Account',
  hub: 'Hub',
  session: 'Live',
  liveComment: 'Live comment',
  aiMessage: 'Wisp reply',
};

export const STATE_LABELS: Record<ReportState, string> = {
  open: 'Open',
  actioned: 'Actioned',
  dismissed: 'Dismissed',
};

export const PRIORITY_LABELS: Record<Priority, string> = {
  urgent: 'Urgent',
  high: 'High priority',
  medium: 'Medium priority',
  low: 'Low priority',
};

export interface Option<Value extends string> {
  value: Value;
  label: string;
}

export function buildOptions<Value extends string>(
  values: readonly Value[],
  labels: Record<NoInfer<Value>, string>,
): Option<Value>[] {
  return values.map(value => ({ value, label: labels[value] }));
}
