import { systemRoutes, type ServerConfig } from '@afterglow/contract/system';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callApi } from '#shared/api';
import { persistedQueryOptions } from './persistedCache';

const CONFIG_STALE_TIME_MS = 10 * 60 * 1000;

export function useServerConfig(): UseQueryResult<ServerConfig> {
  return useQuery({
    ...persistedQueryOptions,
    queryKey: ['serverConfig'],
    queryFn: () => callApi(systemRoutes.getConfig),
    staleTime: CONFIG_STALE_TIME_MS,
  });
}
