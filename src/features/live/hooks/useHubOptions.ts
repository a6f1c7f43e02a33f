import { hubRoutes, type JoinedHub } from '@afterglow/contract/hubs';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callApi } from '#shared/api';
import { liveKeys } from '../services/liveCache';

/** The hubs in which the user can go live. */
export function useHubOptions(): UseQueryResult<JoinedHub[]> {
  return useQuery({
    queryKey: liveKeys.hubOptions,
    staleTime: 0,
    queryFn: async ({ signal }) => (await callApi(hubRoutes.listJoinedHubs, {}, { signal })).items,
  });
}
