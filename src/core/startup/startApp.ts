import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { configureApi } from '#shared/api';
import { setDevice, type Device } from '#shared/device';
import { restoreLanguage } from '#shared/i18n';
import { openLink } from '#shared/navigation';
import {
  handleSessionError,
  refreshCurrentUser,
  restoreSession,
  sessionStore,
} from '#shared/session';
import { createAccountLifecycle } from './accountLifecycle';
import { handleObservedReachability, monitorReachability } from './reachability';
import { startServerSync } from './serverSync';

interface RunningApp {
  /** Resolves when the stored state is loaded. It never waits for the network. */
  ready: Promise<void>;
  stop: () => void;
}

async function restoreState(device: Device): Promise<void> {
  const [initialUrl] = await Promise.all([
    device.links.getInitialUrl(),
    restoreLanguage(),
    restoreSession(createAccountLifecycle()),
  ]);
  if (initialUrl) openLink(initialUrl);
  void refreshCurrentUser();
}

export function startApp(device: Device): RunningApp {
  const { serverUrl } = device;
  setDevice(device);
  configureApi({
    serverUrl,
    getToken: () => sessionStore.getState().token,
    onAuthenticatedError: handleSessionError,
    onReachabilityObserved: handleObservedReachability,
  });
  monitorReachability(serverUrl);
  focusManager.setEventListener(setFocused => {
    const subscription = AppState.addEventListener('change', state =>
      setFocused(state !== 'background'),
    );
    return () => subscription.remove();
  });
  const stopServerSync = startServerSync(serverUrl);
  const stopLinkListener = device.links.onUrl(openLink);

  return {
    ready: restoreState(device),
    stop() {
      stopServerSync();
      stopLinkListener();
    },
  };
}
