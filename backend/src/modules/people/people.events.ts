import type { PeopleUserEvents } from '@afterglow/contract/people';
import type { ServerContext } from '../../context';
import type { Transaction } from '../../db';
import { defineDomainEvent } from '../../events';
import { publishUserEvent } from '../accounts';

interface FollowChange {
  /** `removed` covers an unfollow, a removed follower, a withdrawn or declined request and a block. */
  change: 'requested' | 'followed' | 'accepted' | 'removed';
  followerId: string;
  followeeId: string;
}

export const followChangedEvent = defineDomainEvent<FollowChange>('follow.changed');

export function publishRelationshipsChanged(
  context: ServerContext,
  transaction: Transaction,
  userIds: string[],
): Promise<void> {
  const event: keyof PeopleUserEvents = 'relationships:changed';
  return publishUserEvent(context, transaction, { userIds, event, payload: {} });
}
