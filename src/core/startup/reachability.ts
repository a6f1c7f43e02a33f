import { systemRoutes } from '@afterglow/contract/system';
import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { isOnline } from '#shared/connectivity';

/** Makes the server's health check the only source of the online state. */
export function monitorReachability(serverUrl: string): void {
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: `${serverUrl}${systemRoutes.getHealth.path}`,
    reachabilityTest: async response => response.ok,
    reachabilityShortTimeout: 3000,
    reachabilityLongTimeout: 60_000,
    reachabilityRequestTimeout: 10_000,
  });
  onlineManager.setEventListener(setOnline =>
    NetInfo.addEventListener(({ isInternetReachable }) => {
      // The value is null while a check is running.
      if (typeof isInternetReachable === 'boolean') setOnline(isInternetReachable);
    }),
  );
}

/** A request that contradicts the online state triggers a health check ahead of schedule. */
export function handleObservedReachability(isReachable: boolean): void {
  if (isReachable !== isOnline()) void NetInfo.refresh();
}
