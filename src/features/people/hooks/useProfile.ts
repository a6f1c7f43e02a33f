import { peopleRoutes, type Profile } from '@afterglow/contract/people';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callApi } from '#shared/api';
import { persistedQueryOptions } from '#shared/query';
import { useCurrentUser } from '#shared/session';
import { peopleKeys, type ProfileReference } from '../services/peopleCache';

export function useProfile(reference: ProfileReference): UseQueryResult<Profile> {
  const currentUser = useCurrentUser();
  const isOwnProfile = 'userId' in reference && reference.userId === currentUser.id;
  return useQuery({
    ...(isOwnProfile ? persistedQueryOptions : {}),
    queryKey: peopleKeys.profile(reference),
    queryFn: ({ signal }) =>
      'userId' in reference
        ? callApi(peopleRoutes.getProfile, { params: { id: reference.userId } }, { signal })
        : callApi(peopleRoutes.getProfileByHandle, { params: reference }, { signal }),
  });
}
