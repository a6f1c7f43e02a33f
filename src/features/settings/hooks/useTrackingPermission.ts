import { useQuery } from '@tanstack/react-query';
import { getDevice } from '#shared/device';
import { queryClient } from '#shared/query';
import { settingsKeys } from './settingsKeys';

/** The answer to the iOS tracking prompt, read again whenever the app returns to the foreground. */
export function useTrackingPermission(): { isGranted: boolean; isDenied: boolean } {
  const { data: status } = useQuery({
    queryKey: settingsKeys.trackingPermission,
    queryFn: () => getDevice().permissions.check('tracking'),
    networkMode: 'always',
    staleTime: 0,
  });
  return { isGranted: status === 'granted', isDenied: status === 'denied' };
}

export function recordTrackingPermissionGranted(): void {
  queryClient.setQueryData(settingsKeys.trackingPermission, 'granted');
}
