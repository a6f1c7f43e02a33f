import type {
  AuditAction,
  Justification,
  RemovableTarget,
  RestorableTarget,
} from '@afterglow/contract/moderation';
import { AppError } from '../../errors';
import { setMessageHidden } from '../chat';
import { setHubClosed } from '../hubs';
import { endLive } from '../live';
import { sendModerationNotice } from '../notifications';
import { hideComment, hidePost, restoreComment, restorePost } from '../posts';
import { publishHiddenContent } from './moderation.channel';
import { recordAuditEntry, type StaffAction } from './staffAction';
import { findTarget, type Target } from './targets.service';

const REMOVAL_ACTIONS: Record<RemovableTarget['targetType'], AuditAction> = {
  post: 'hideContent',
  comment: 'hideContent',
  message: 'hideContent',
  hub: 'closeHub',
  session: 'endLive',
};

/** Returns whether the target changed. */
async function applyRemoval(
  { context, transaction }: StaffAction,
  { targetType, targetId }: RemovableTarget,
  reason: string,
): Promise<boolean> {
  switch (targetType) {
    case 'post':
      return hidePost(context, transaction, targetId, reason);
    case 'comment':
      return hideComment(transaction, targetId, reason);
    case 'message':
      return setMessageHidden(context, transaction, targetId, true);
    case 'hub':
      return setHubClosed(context, transaction, targetId, true);
    case 'session':
      return (await endLive(context, transaction, targetId, 'moderation')).state === 'ended';
  }
}

/** Returns whether the target changed. */
function applyRestoration(
  { context, transaction }: StaffAction,
  { targetType, targetId }: RestorableTarget,
): Promise<boolean> {
  switch (targetType) {
    case 'post':
      return restorePost(context, transaction, targetId);
    case 'comment':
      return restoreComment(transaction, targetId);
    case 'message':
      return setMessageHidden(context, transaction, targetId, false);
    case 'hub':
      return setHubClosed(context, transaction, targetId, false);
  }
}

/** Throws `forbidden` for the moderator's own content. */
async function findModeratedTarget(
  { context, transaction, staffId }: StaffAction,
  reference: RemovableTarget,
): Promise<Target | null> {
  const target = await findTarget(context, transaction, reference);
  if (target?.authorId === staffId) {
    throw new AppError('forbidden', { message: 'Moderators cannot act on their own content.' });
  }
  return target;
}

/** Does nothing to a target that is already removed, ended or deleted. */
export async function removeTarget(
  staffAction: StaffAction,
  reference: RemovableTarget,
  { reason, note }: Justification,
): Promise<void> {
  const target = await findModeratedTarget(staffAction, reference);
  if (!target?.authorId || target.status === 'ended') return;
  if (!(await applyRemoval(staffAction, reference, reason))) return;

  await publishHiddenContent(staffAction, reference);
  await sendModerationNotice(staffAction.context, staffAction.transaction, [target.authorId], {
    kind: 'contentRemoved',
    ...reference,
    reason,
  });
  const action = REMOVAL_ACTIONS[reference.targetType];
  await recordAuditEntry(staffAction, {
    ...reference,
    action,
    subjectId: target.authorId,
    reason,
    note,
  });
}

export async function restoreTarget(
  staffAction: StaffAction,
  reference: RestorableTarget,
): Promise<void> {
  const target = await findModeratedTarget(staffAction, reference);
  if (!target?.authorId) throw new AppError('not_found');
  if (!(await applyRestoration(staffAction, reference))) return;

  await sendModerationNotice(staffAction.context, staffAction.transaction, [target.authorId], {
    kind: 'contentRestored',
    ...reference,
  });
  const action = reference.targetType === 'hub' ? 'reopenHub' : 'restoreContent';
  await recordAuditEntry(staffAction, { ...reference, action, subjectId: target.authorId });
}
