import { coinRoutes, type SessionGifts } from '@afterglow/contract/coins';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callApi } from '#shared/api';
import { coinKeys } from '../services/coinKeys';

export function useSessionGifts(
  sessionId: string,
  { refetchIntervalMs }: { refetchIntervalMs?: number } = {},
): UseQueryResult<SessionGifts> {
  return useQuery({
    queryKey: coinKeys.sessionGifts(sessionId),
    queryFn: ({ signal }) =>
      callApi(coinRoutes.getSessionGifts, { params: { id: sessionId } }, { signal }),
    staleTime: 0,
    refetchInterval: refetchIntervalMs,
  });
}
