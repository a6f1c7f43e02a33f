import { liveRoutes, type LiveViewer } from '@afterglow/contract/live';
import { callApi } from '#shared/api';
import { usePagedQuery, type PagedQueryResult } from '#shared/query';
import { liveKeys, type AudienceGroup } from '../services/liveCache';

const REFRESH_INTERVAL_MS = 5000;
const ROUTES_BY_GROUP = {
  viewers: liveRoutes.listViewers,
  raisedHands: liveRoutes.listRaisedHands,
};

export function useAudience(sessionId: string, group: AudienceGroup): PagedQueryResult<LiveViewer> {
  return usePagedQuery({
    queryKey: liveKeys.audience(sessionId, group),
    gcTime: 0,
    refetchInterval: REFRESH_INTERVAL_MS,
    fetchPage: (cursor, signal) =>
      callApi(ROUTES_BY_GROUP[group], { params: { id: sessionId }, query: { cursor } }, { signal }),
  });
}
