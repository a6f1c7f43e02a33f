import { coinRoutes, type Gift } from '@afterglow/contract/coins';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callApi } from '#shared/api';
import { persistedQueryOptions } from '#shared/query';
import { coinKeys } from '../services/coinKeys';

export function useGifts(): UseQueryResult<Gift[]> {
  return useQuery({
    ...persistedQueryOptions,
    queryKey: coinKeys.gifts,
    queryFn: async () => (await callApi(coinRoutes.listGifts)).items,
  });
}
