import { peopleRoutes, type FollowState } from '@afterglow/contract/people';
import { callApi } from '#shared/api';
import { showErrorToast } from '#shared/components';
import { defineOutboxHandler } from '#shared/outbox';
import { invalidateRelationships, updateCachedPerson } from './peopleCache';

export const followHandler = defineOutboxHandler<
  { userId: string; isFollowing: boolean },
  FollowState
>({
  kind: 'people.follow',
  getLane: ({ userId }) => `follow:${userId}`,
  coalesce: (_queued, next) => next,
  discardOnFailure: true,
  async send({ userId, isFollowing }, { signal }) {
    const input = { params: { id: userId } };
    if (isFollowing) return (await callApi(peopleRoutes.followUser, input, { signal })).state;
    await callApi(peopleRoutes.unfollowUser, input, { signal });
    return 'none';
  },
  onSent(followState, { userId }) {
    updateCachedPerson(userId, { followState });
    invalidateRelationships();
  },
  onFailed: showErrorToast,
});
