import { privacyRoutes, type DataExport } from '@afterglow/contract/privacy';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { callApi } from '#shared/api';
import { showErrorToast } from '#shared/components';
import { queryClient } from '#shared/query';
import { settingsKeys } from './settingsKeys';

const POLL_INTERVAL_MS = 2000;

export function useDataExport(): UseQueryResult<DataExport | null> {
  return useQuery({
    queryKey: settingsKeys.dataExport,
    queryFn: async () => (await callApi(privacyRoutes.getExport)).dataExport,
    staleTime: 0,
    // Polled, because a suspended member has no socket.
    refetchInterval: query => (query.state.data?.status === 'pending' ? POLL_INTERVAL_MS : false),
  });
}

export function useRequestExport(): UseMutationResult<DataExport, Error, void> {
  return useMutation<DataExport>({
    mutationFn: () => callApi(privacyRoutes.requestExport),
    onSuccess: dataExport => queryClient.setQueryData(settingsKeys.dataExport, dataExport),
    onError: showErrorToast,
  });
}
