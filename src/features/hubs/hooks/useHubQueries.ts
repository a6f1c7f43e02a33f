import type { UserSummary } from '@afterglow/contract/accounts';
import { hubRoutes, type Hub, type HubMember, type JoinedHub } from '@afterglow/contract/hubs';
import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callApi } from '#shared/api';
import { persistedQueryOptions, usePagedQuery, type PagedQueryResult } from '#shared/query';
import { hubKeys, type HubFilter } from '../services/hubCache';

const SUGGESTED_HUB_COUNT = 3;

const joinedHubsOptions = queryOptions({
  ...persistedQueryOptions,
  queryKey: hubKeys.joined,
  queryFn: async ({ signal }) => (await callApi(hubRoutes.listJoinedHubs, {}, { signal })).items,
});

export function useJoinedHubs(): UseQueryResult<JoinedHub[]> {
  return useQuery(joinedHubsOptions);
}

/** Counts the unread messages of all unmuted hubs. */
export function useHubUnreadCount(): number {
  const { data: unreadCount = 0 } = useQuery({
    ...joinedHubsOptions,
    select: hubs => hubs.reduce((sum, hub) => sum + (hub.muted ? 0 : hub.unreadCount), 0),
  });
  return unreadCount;
}

export function useHub(hubId: string): UseQueryResult<Hub> {
  return useQuery({
    ...persistedQueryOptions,
    queryKey: hubKeys.hub(hubId),
    queryFn: ({ signal }) => callApi(hubRoutes.getHub, { params: { id: hubId } }, { signal }),
    staleTime: 0,
  });
}

export function useSuggestedHubs(): UseQueryResult<Hub[]> {
  return useQuery({
    queryKey: hubKeys.suggested,
    queryFn: async ({ signal }) =>
      (
        await callApi(
          hubRoutes.listSuggestedHubs,
          { query: { limit: SUGGESTED_HUB_COUNT } },
          { signal },
        )
      ).items,
  });
}

export function useHubSearch(filter: HubFilter): PagedQueryResult<Hub> {
  return usePagedQuery({
    queryKey: hubKeys.search(filter),
    fetchPage: (cursor, signal) =>
      callApi(hubRoutes.searchHubs, { query: { ...filter, cursor } }, { signal }),
  });
}

export function useHubMembers(hubId: string): PagedQueryResult<HubMember> {
  return usePagedQuery({
    queryKey: hubKeys.members(hubId),
    fetchPage: (cursor, signal) =>
      callApi(hubRoutes.listHubMembers, { params: { id: hubId }, query: { cursor } }, { signal }),
  });
}

export function useHubBans(hubId: string): PagedQueryResult<UserSummary> {
  return usePagedQuery({
    queryKey: hubKeys.bans(hubId),
    fetchPage: (cursor, signal) =>
      callApi(hubRoutes.listHubBans, { params: { id: hubId }, query: { cursor } }, { signal }),
  });
}
