import type { User, UserUpdate } from '@afterglow/contract/accounts';
import type { ServerContext } from '../../context';
import { isUniqueViolation, type Queryable, type Transaction } from '../../db';
import { AppError } from '../../errors';
import { attachMedia, deleteMedia } from '../media';
import { publishMeChanged } from './accounts.channel';
import { accessChangedEvent, privacyChangedEvent, textPostedEvent } from './accounts.events';
import { consumeEmailCode } from './emailCodes.service';
import { assertActiveStatus } from './sessions.service';
import { findUser, lockUser, updateEmail, updateUserRow, type UserRow } from './users.queries';
import { buildAvatarUrl } from './userSummary';

export function toUser(context: ServerContext, { avatarMediaId, ...user }: UserRow): User {
  return { ...user, avatarUrl: buildAvatarUrl(context, avatarMediaId) };
}

export async function getUser(
  context: ServerContext,
  db: Queryable,
  userId: string,
): Promise<User> {
  const row = await findUser(db, userId);
  if (!row) throw new AppError('not_found');
  return toUser(context, row);
}

export async function getLockedUser(transaction: Transaction, userId: string): Promise<UserRow> {
  const row = await lockUser(transaction, userId);
  if (!row) throw new AppError('not_found');
  return row;
}

async function replaceAvatarMedia(
  context: ServerContext,
  transaction: Transaction,
  user: UserRow,
  mediaId: string | null | undefined,
): Promise<void> {
  if (mediaId === undefined || mediaId === user.avatarMediaId) return;
  if (mediaId)
    await attachMedia(transaction, { ownerId: user.id, mediaIds: [mediaId], purpose: 'avatar' });
  if (user.avatarMediaId) await deleteMedia(context, transaction, [user.avatarMediaId]);
}

function getProfileText({ handle, displayName, bio }: UserRow): string {
  return [handle, displayName, bio].join('\n');
}

async function announceUserUpdate(
  context: ServerContext,
  transaction: Transaction,
  previous: UserRow,
  updated: UserRow,
): Promise<void> {
  const { id: userId, isPrivate } = updated;
  if (isPrivate !== previous.isPrivate) {
    await context.events.emit(transaction, privacyChangedEvent, { userId, isPrivate });
    await context.bus.publish(transaction, accessChangedEvent, { userIds: [userId] });
  }
  const text = getProfileText(updated);
  if (text !== getProfileText(previous)) {
    await context.events.emit(transaction, textPostedEvent, {
      targetType: 'user',
      targetId: userId,
      authorId: userId,
      text,
    });
  }
  await publishMeChanged(context, transaction, userId);
}

/** Also completes onboarding, which is the update that first sets a handle. */
export async function updateUser(
  context: ServerContext,
  userId: string,
  update: UserUpdate,
): Promise<User> {
  try {
    return await context.db.runTransaction(async transaction => {
      const previous = await getLockedUser(transaction, userId);
      assertActiveStatus(previous.status);
      await replaceAvatarMedia(context, transaction, previous, update.avatarMediaId);
      const updated = await updateUserRow(transaction, userId, update, context.clock.now());
      await announceUserUpdate(context, transaction, previous, updated);
      return toUser(context, updated);
    });
  } catch (error) {
    throw isUniqueViolation(error, 'users_handle_unique') ? new AppError('handle_taken') : error;
  }
}

export async function changeEmail(
  context: ServerContext,
  userId: string,
  { email, code }: { email: string; code: string },
): Promise<User> {
  await consumeEmailCode(context, { email, code, purpose: 'emailChange' });
  const updated = await updateEmail(context.db, userId, email).catch((error: unknown) => {
    throw isUniqueViolation(error, 'users_email_unique') ? new AppError('email_taken') : error;
  });
  await publishMeChanged(context, context.db, userId);
  return toUser(context, updated);
}
