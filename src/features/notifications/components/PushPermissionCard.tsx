import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListRow } from '#shared/components';
import { getDevice } from '#shared/device';

/** Shown while the system blocks this app's notifications. */
export function PushPermissionCard(): ReactElement | null {
  const { t } = useTranslation('notifications');
  const { permissions, pushChannel } = getDevice();
  // Refetched whenever the app returns to the foreground, as it does from the system settings.
  const { data: status, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => permissions.check('notifications'),
    networkMode: 'always',
    staleTime: 0,
  });
  if (!pushChannel || !status || status === 'granted') return null;

  async function enableNotifications(): Promise<void> {
    if ((await permissions.request('notifications')) === 'denied') await permissions.openSettings();
    await refetch();
  }

  return (
    <Card padding="rows" className="mb-3">
      <ListRow
        icon="notifications-off-outline"
        label={t('permission.title')}
        description={t('permission.message')}
        onPress={enableNotifications}
      />
    </Card>
  );
}
