import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NotificationPreferences, updatePreferences, usePreferences } from '#features/accounts';
import { PushPermissionCard } from '#features/notifications';
import { Screen, ScreenHeader, Text } from '#shared/components';

export function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const preferences = usePreferences();

  return (
    <Screen isScrollable header={<ScreenHeader title={t('notifications.title')} />}>
      <Text color="secondary" className="pb-4">
        {t('notifications.description')}
      </Text>
      <PushPermissionCard />
      <NotificationPreferences value={preferences} onChange={updatePreferences} />
    </Screen>
  );
}
