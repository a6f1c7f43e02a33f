import type { RouteResponse } from '@afterglow/contract/core';
import { consoleRoutes } from '@afterglow/contract/moderation';
import type { UseQueryResult } from '@tanstack/react-query';
import { useRouteQuery } from '../../api/hooks';

const REFRESH_MS = 2000;

export function useLiveActivity(
  sessionId: string,
): UseQueryResult<RouteResponse<typeof consoleRoutes.getLiveActivity>> {
  return useRouteQuery(
    consoleRoutes.getLiveActivity,
    { params: { id: sessionId } },
    { refetchInterval: REFRESH_MS },
  );
}
