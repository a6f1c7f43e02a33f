import { notificationRoutes, type PushMessage } from '@afterglow/contract/notifications';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { callApi } from '#shared/api';
import { getDevice, type PushChannel } from '#shared/device';
import { i18n } from '#shared/i18n';
import { openLink } from '#shared/navigation';
import { getAccountStorage, registerSessionReset } from '#shared/session';

const PERMISSION_REQUESTED_KEY = 'notifications:permissionRequested';

registerSessionReset(() => void getDevice().notifications.dismissAll());

async function registerPushToken(pushChannel: PushChannel): Promise<string> {
  const token = await pushChannel.register();
  await callApi(notificationRoutes.registerPushToken, { body: { token } });
  return token;
}

// An account's first run on a phone directly follows onboarding or sign-in, never a launch.
async function requestPermissionOnFirstRun(): Promise<void> {
  const storage = getAccountStorage();
  if (await storage.getItem(PERMISSION_REQUESTED_KEY)) return;
  await storage.setItem(PERMISSION_REQUESTED_KEY, 'true');
  await getDevice().permissions.request('notifications');
}

function showPush(message: PushMessage): void {
  void getDevice().notifications.show(message, {
    channelName: i18n.t('notifications:channelName'),
  });
}

function openPushTarget(message: PushMessage | null): void {
  if (message) openLink(message.link);
}

/** Registers this installation, shows the pushes that arrive, and opens the ones that are tapped. */
export function usePush(): void {
  const { pushChannel, notifications } = getDevice();

  // As a query, a failed registration is retried when the phone reconnects.
  useQuery({
    queryKey: ['pushToken'],
    queryFn: pushChannel ? () => registerPushToken(pushChannel) : skipToken,
    staleTime: Infinity,
  });

  useEffect(() => {
    if (!pushChannel) return;
    void requestPermissionOnFirstRun();
    return pushChannel.onMessage(showPush);
  }, [pushChannel]);

  useEffect(() => {
    const unsubscribe = notifications.onTap(openPushTarget);
    void notifications.takeInitialTap().then(openPushTarget);
    return unsubscribe;
  }, [notifications]);
}
