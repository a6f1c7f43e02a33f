import type { DeviceSession } from '@afterglow/contract/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmAction, IconButton, ListRow } from '#shared/components';
import { formatDate } from '#shared/format';
import { useRevokeDevice } from '../hooks/useDevices';

export function DeviceRow({ device }: { device: DeviceSession }): ReactElement {
  const { t } = useTranslation('settings');
  const revocation = useRevokeDevice(device.id);
  const name = device.deviceName ?? t('devices.unnamed');

  async function confirmRevocation(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('devices.confirmTitle', { name }),
      message: t('devices.confirmMessage'),
      confirmLabel: t('devices.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) revocation.mutate();
  }

  if (device.isCurrent) {
    return <ListRow icon="phone-portrait" label={name} description={t('devices.current')} />;
  }
  return (
    <ListRow
      icon="phone-portrait-outline"
      label={name}
      description={t('devices.lastUsed', { date: formatDate(device.lastUsedAt) })}
      trailing={
        <IconButton
          icon="log-out-outline"
          color="danger"
          label={t('devices.signOut', { name })}
          isLoading={revocation.isPending}
          onPress={confirmRevocation}
        />
      }
    />
  );
}
