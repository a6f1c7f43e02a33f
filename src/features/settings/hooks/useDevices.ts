import { accountRoutes, type DeviceSession } from '@afterglow/contract/accounts';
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

export function useDevices(): UseQueryResult<DeviceSession[]> {
  return useQuery({
    queryKey: settingsKeys.devices,
    queryFn: async () => (await callApi(accountRoutes.listSessions)).items,
    staleTime: 0,
  });
}

export function useRevokeDevice(id: string): UseMutationResult<void, Error, void> {
  return useMutation<void>({
    mutationFn: () => callApi(accountRoutes.revokeSession, { params: { id } }),
    onError: showErrorToast,
    onSettled: () => queryClient.invalidateQueries({ queryKey: settingsKeys.devices }),
  });
}
