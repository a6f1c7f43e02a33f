import type { AuditAction, AuditEntry } from '@afterglow/contract/moderation';
import { CONTENT_LABELS } from '../../labels';

export const ACTION_LABELS: Record<AuditAction, string> = {
  upholdCase: 'Upheld report',
  dismissCase: 'Dismissed report',
  hideContent: 'Hid content',
  restoreContent: 'Restored content',
  suspendMember: 'Suspended member',
  reinstateMember: 'Reinstated member',
  closeHub: 'Closed hub',
  reopenHub: 'Reopened hub',
  watchLive: 'Watched live',
  endLive: 'Ended live',
  reviewRefund: 'Reviewed refund',
  addWords: 'Added words',
  removeWord: 'Removed word',
  signIn: 'Signed in',
  signOut: 'Signed out',
  grantRole: 'Granted staff role',
  revokeRole: 'Revoked staff role',
};

export function formatAction({ action, targetType }: AuditEntry): string {
  const label = ACTION_LABELS[action];
  return targetType ? label.replace('content', CONTENT_LABELS[targetType].toLowerCase()) : label;
}

export function formatActor({ action, staff }: AuditEntry): string {
  if (action === 'grantRole' || action === 'revokeRole') return 'Operator';
  return staff?.name ?? 'Former moderator';
}
