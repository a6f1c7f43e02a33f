import { liveRoutes, type LiveSession } from '@afterglow/contract/live';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callApi } from '#shared/api';
import { usePagedQuery, type PagedQueryResult } from '#shared/query';
import { useCurrentUser } from '#shared/session';
import { liveKeys, type LiveFilter } from '../services/liveCache';

const LIST_REFRESH_INTERVAL_MS = { live: 10_000, scheduled: 60_000 };
const SESSION_REFRESH_INTERVAL_MS = 5000;

export function useLives(filter: LiveFilter): PagedQueryResult<LiveSession> {
  return usePagedQuery({
    queryKey: liveKeys.list(filter),
    enabled: useIsFocused(),
    staleTime: 0,
    refetchInterval: LIST_REFRESH_INTERVAL_MS[filter.state],
    fetchPage: (cursor, signal) =>
      callApi(liveRoutes.listLives, { query: { ...filter, cursor } }, { signal }),
  });
}

/** Polls until the session has ended, so that a waiting viewer sees it start. */
export function useLiveSession(sessionId: string): UseQueryResult<LiveSession> {
  return useQuery({
    queryKey: liveKeys.session(sessionId),
    enabled: useIsFocused(),
    queryFn: ({ signal }) => callApi(liveRoutes.getLive, { params: { id: sessionId } }, { signal }),
    refetchInterval: ({ state: { data } }) =>
      data && data.state !== 'ended' ? SESSION_REFRESH_INTERVAL_MS : false,
  });
}

export function useOwnRunningLive(): LiveSession | null {
  const { id: hostId } = useCurrentUser();
  const { data } = useQuery({
    queryKey: liveKeys.ownRunning,
    staleTime: Infinity,
    queryFn: ({ signal }) => callApi(liveRoutes.listLives, { query: { hostId } }, { signal }),
    refetchInterval: ({ state }) =>
      state.data?.items.length ? SESSION_REFRESH_INTERVAL_MS : false,
  });
  return data?.items[0] ?? null;
}
