import { DELETION_GRACE_PERIOD_DAYS, type User } from '@afterglow/contract/accounts';
import { addMilliseconds, DAY_MS } from '../../clock';
import type { ServerContext } from '../../context';
import type { Transaction } from '../../db';
import { AppError } from '../../errors';
import { enqueueJob } from '../../jobs';
import {
  accessChangedEvent,
  accountDeactivatedEvent,
  accountDeletedEvent,
  accountReactivatedEvent,
  sessionsEndedEvent,
} from './accounts.events';
import { revokeAppleTokensJob } from './accounts.jobs';
import { deleteUserSessions } from './sessions.queries';
import { updateDeletedAt, updateSuspension, type UserRow } from './users.queries';
import { getLockedUser, toUser } from './users.service';

/** Accounts deleted at or before this time can no longer be restored. */
export function getPurgeCutoff({ clock }: ServerContext): Date {
  return addMilliseconds(clock.now(), -DELETION_GRACE_PERIOD_DAYS * DAY_MS);
}

async function announceStatusChange(
  { events, bus }: ServerContext,
  transaction: Transaction,
  previous: UserRow,
  updated: UserRow,
): Promise<void> {
  const wasActive = previous.status === 'active';
  const isActive = updated.status === 'active';
  if (wasActive === isActive) return;

  const userId = updated.id;
  await events.emit(transaction, isActive ? accountReactivatedEvent : accountDeactivatedEvent, {
    userId,
  });
  await bus.publish(transaction, accessChangedEvent, { userIds: [userId] });
  if (!isActive) await bus.publish(transaction, sessionsEndedEvent, { userId });
}

/** Hides the account and revokes its sessions. Its data is purged after the grace period. */
export function deleteAccount(context: ServerContext, userId: string): Promise<User> {
  return context.db.runTransaction(async transaction => {
    const previous = await getLockedUser(transaction, userId);
    await deleteUserSessions(transaction, userId);
    await enqueueJob(transaction, revokeAppleTokensJob, { userId });
    if (previous.deletedAt) return toUser(context, previous);

    const updated = await updateDeletedAt(transaction, userId, context.clock.now());
    await announceStatusChange(context, transaction, previous, updated);
    await context.events.emit(transaction, accountDeletedEvent, { userId });
    return toUser(context, updated);
  });
}

export function restoreAccount(context: ServerContext, userId: string): Promise<User> {
  return context.db.runTransaction(async transaction => {
    const previous = await getLockedUser(transaction, userId);
    if (previous.deletedAt && new Date(previous.deletedAt) <= getPurgeCutoff(context)) {
      throw new AppError('account_deleted');
    }
    const updated = await updateDeletedAt(transaction, userId, null);
    await announceStatusChange(context, transaction, previous, updated);
    return toUser(context, updated);
  });
}

/**
 * Suspends the account, or reinstates it when `reason` is null. Its sessions stay valid for
 * `account` routes, so that the member can read the reason.
 */
export async function setAccountSuspension(
  context: ServerContext,
  transaction: Transaction,
  userId: string,
  reason: string | null,
): Promise<void> {
  const previous = await getLockedUser(transaction, userId);
  const suspension = reason === null ? null : { reason, suspendedAt: context.clock.now() };
  const updated = await updateSuspension(transaction, userId, suspension);
  await announceStatusChange(context, transaction, previous, updated);
}
