import type { Page } from '@afterglow/contract/core';
import type { Person } from '@afterglow/contract/people';
import type { ServerContext } from '../../context';
import { mapPage, type Transaction } from '../../db';
import { AppError } from '../../errors';
import { accessChangedEvent } from '../accounts';
import {
  activateFollows,
  deleteFollow,
  insertFollow,
  isProfileOpen,
  listFollowRows,
  listRequesterIds,
  type FollowListQuery,
  type FollowPair,
  type StoredFollowState,
} from './follows.queries';
import { followChangedEvent, publishRelationshipsChanged } from './people.events';
import { toPerson } from './person';
import { findPerson, lockUsers } from './profiles.queries';

export async function followUser(
  context: ServerContext,
  pair: FollowPair,
): Promise<{ state: StoredFollowState }> {
  const { followerId, followeeId } = pair;
  if (followerId === followeeId) throw new AppError('cannot_follow_self');

  return context.db.runTransaction(async transaction => {
    await lockUsers(transaction, [followerId, followeeId]);
    const followee = await findPerson(transaction, followerId, followeeId);
    if (!followee) throw new AppError('not_found');
    if (followee.followState !== 'none') return { state: followee.followState };

    const state = followee.isPrivate ? 'requested' : 'active';
    const change = followee.isPrivate ? 'requested' : 'followed';
    await insertFollow(transaction, pair, state, context.clock.now());
    await context.events.emit(transaction, followChangedEvent, { ...pair, change });
    await publishRelationshipsChanged(context, transaction, [followerId, followeeId]);
    return { state };
  });
}

/** Makes the servers authorize the users' channels again, and their devices refetch. */
export async function announceAccessChange(
  context: ServerContext,
  transaction: Transaction,
  userIds: string[],
): Promise<void> {
  await context.bus.publish(transaction, accessChangedEvent, { userIds });
  await publishRelationshipsChanged(context, transaction, userIds);
}

/** Removes the follow if it is in one of `states`. */
export function removeFollow(
  context: ServerContext,
  pair: FollowPair,
  states: StoredFollowState[],
): Promise<void> {
  const userIds = [pair.followerId, pair.followeeId];
  return context.db.runTransaction(async transaction => {
    await lockUsers(transaction, userIds);
    if (!(await deleteFollow(transaction, pair, states, context.clock.now()))) return;
    await context.events.emit(transaction, followChangedEvent, { ...pair, change: 'removed' });
    await announceAccessChange(context, transaction, userIds);
  });
}

async function acceptRequests(
  context: ServerContext,
  transaction: Transaction,
  followeeId: string,
  followerIds: string[],
): Promise<void> {
  const userIds = [followeeId, ...followerIds];
  await lockUsers(transaction, userIds);
  const pairs = await activateFollows(transaction, followeeId, followerIds, context.clock.now());
  for (const pair of pairs) {
    await context.events.emit(transaction, followChangedEvent, { ...pair, change: 'accepted' });
  }
  if (pairs.length > 0) await publishRelationshipsChanged(context, transaction, userIds);
}

/** Succeeds again for an accepted request, and fails for one that was withdrawn. */
export function acceptFollowRequest(
  context: ServerContext,
  { followerId, followeeId }: FollowPair,
): Promise<void> {
  return context.db.runTransaction(async transaction => {
    await acceptRequests(context, transaction, followeeId, [followerId]);
    const follower = await findPerson(transaction, followeeId, followerId);
    if (!follower?.followsViewer) throw new AppError('not_found');
  });
}

export async function acceptAllFollowRequests(
  context: ServerContext,
  transaction: Transaction,
  followeeId: string,
): Promise<void> {
  const followerIds = await listRequesterIds(transaction, followeeId);
  await acceptRequests(context, transaction, followeeId, followerIds);
}

export async function listFollows(
  context: ServerContext,
  query: FollowListQuery,
): Promise<Page<Person>> {
  const { db } = context;
  if (!(await isProfileOpen(db, query.viewerId, query.ownerId))) {
    const owner = await findPerson(db, query.viewerId, query.ownerId);
    throw new AppError(owner ? 'forbidden' : 'not_found');
  }
  return mapPage(await listFollowRows(db, query), row => toPerson(context, row));
}
