import { hubRoutes, type Hub, type HubFields } from '@afterglow/contract/hubs';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { callApi } from '#shared/api';
import { showErrorToast, triggerHaptic } from '#shared/components';
import { useAppNavigation } from '#shared/navigation';
import { queryClient } from '#shared/query';
import { hubKeys, refreshHub, storeHub } from '../services/hubCache';

export function useJoinHub(): UseMutationResult<Hub, Error, string> {
  return useMutation<Hub, Error, string>({
    mutationFn: id => callApi(hubRoutes.joinHub, { params: { id } }),
    onSuccess(hub) {
      triggerHaptic('success');
      return storeHub(hub);
    },
    onError(error, hubId) {
      showErrorToast(error);
      void refreshHub(hubId);
    },
  });
}

/** Creates a hub when `hubId` is undefined. */
export function useSaveHub(hubId: string | undefined): UseMutationResult<Hub, Error, HubFields> {
  return useMutation({
    mutationFn: body =>
      hubId
        ? callApi(hubRoutes.updateHub, { params: { id: hubId }, body })
        : callApi(hubRoutes.createHub, { body }),
    onSuccess: storeHub,
  });
}

/** Leaves or deletes the hub, and then closes its screens. */
export function useExitHub(
  hubId: string,
): UseMutationResult<void, Error, 'leaveHub' | 'deleteHub'> {
  const navigation = useAppNavigation();
  return useMutation<void, Error, 'leaveHub' | 'deleteHub'>({
    mutationFn: routeName => callApi(hubRoutes[routeName], { params: { id: hubId } }),
    onSuccess() {
      navigation.popToTop();
      void queryClient.invalidateQueries({ queryKey: hubKeys.all });
    },
    onError: showErrorToast,
  });
}
