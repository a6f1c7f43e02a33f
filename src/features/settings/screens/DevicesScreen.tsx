import { SESSION_IDLE_TIMEOUT_DAYS } from '@afterglow/contract/privacy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, QueryView, Screen, ScreenHeader, SkeletonRows, Text } from '#shared/components';
import { DeviceRow } from '../components/DeviceRow';
import { useDevices } from '../hooks/useDevices';

export function DevicesScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const query = useDevices();

  return (
    <Screen
      isScrollable
      header={<ScreenHeader title={t('devices.title')} />}
      onRefresh={query.refetch}
    >
      <Text color="secondary" className="pb-4">
        {t('devices.description', { days: SESSION_IDLE_TIMEOUT_DAYS })}
      </Text>
      <QueryView query={query} skeleton={<SkeletonRows count={2} />}>
        {devices => (
          <Card padding="rows">
            {devices.map(device => (
              <DeviceRow key={device.id} device={device} />
            ))}
          </Card>
        )}
      </QueryView>
    </Screen>
  );
}
