import { peopleRoutes, type Person } from '@afterglow/contract/people';
import { callApi } from '#shared/api';
import { usePagedQuery, type PagedQueryResult } from '#shared/query';
import { peopleKeys, type FollowListName } from '../services/peopleCache';

export function useFollowList(userId: string, list: FollowListName): PagedQueryResult<Person> {
  const route = list === 'followers' ? peopleRoutes.listFollowers : peopleRoutes.listFollowing;
  return usePagedQuery({
    queryKey: peopleKeys.followList(userId, list),
    fetchPage: (cursor, signal) =>
      callApi(route, { params: { id: userId }, query: { cursor } }, { signal }),
  });
}
