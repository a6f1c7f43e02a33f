import { systemRoutes, type ServerConfig } from '@afterglow/contract/system';
import { useQuery } from '@tanstack/react-query';
import axios from 'axios';

export function useServerTime(): string | undefined {
  return useQuery({
    queryKey: ['serverTime'],
    queryFn: async () => (await axios.get<ServerConfig>(systemRoutes.getConfig.path)).data,
    refetchInterval: 15_000,
  }).data?.serverTime;
}
