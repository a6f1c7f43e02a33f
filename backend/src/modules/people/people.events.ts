import type { PeopleUserEvents } from '@afterglow/contract/people';
import type { ServerContext } from '../../context';
import type { Transaction } from '../../db';
import { defineDomainEvent } from '../../events';
import { publishUserEvent } from '../accounts';

// Keeps each event within the size limit of a NOTIFY payload.
const MAX_USER_IDS_PER_EVENT = 100;

export interface FollowChange {
  /** `removed` covers an unfollow, a removed follower, a withdrawn or declined request and a block. */
  change: 'requested' | 'followed' | 'accepted' | 'removed';
  followerId: string;
  followeeId: string;
}

export const followChangedEvent = defineDomainEvent<FollowChange>('follow.changed');

export interface BlockPair {
  blockerId: string;
  blockedId: string;
}

export const userBlockedEvent = defineDomainEvent<BlockPair>('user.blocked');

export async function publishRelationshipsChanged(
  context: ServerContext,
  transaction: Transaction,
  userIds: string[],
): Promise<void> {
  for (let offset = 0; offset < userIds.length; offset += MAX_USER_IDS_PER_EVENT) {
    await publishUserEvent(context, transaction, {
      userIds: userIds.slice(offset, offset + MAX_USER_IDS_PER_EVENT),
      event: 'relationships:changed' satisfies keyof PeopleUserEvents,
      payload: {},
    });
  }
}
