import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmSignOut, usePreferences } from '#features/accounts';
import { Card, IconButton, ListRow, Screen, ScreenHeader, UserRow } from '#shared/components';
import { formatNumber } from '#shared/format';
import type { ScreenProps } from '#shared/navigation';
import { useCurrentUser } from '#shared/session';
import { AboutSection } from '../components/AboutSection';
import { LanguageRow } from '../components/LanguageRow';
import { SettingsSection } from '../components/SettingsSection';

export function SettingsScreen({
  navigation: { navigate },
}: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation(['settings', 'accounts', 'coins']);
  const user = useCurrentUser();
  const { interests, isPrivate } = usePreferences();

  return (
    <Screen isScrollable header={<ScreenHeader title={t('title')} />}>
      <Card padding="rows">
        <UserRow
          user={user}
          trailing={
            <IconButton
              icon="create-outline"
              label={t('editProfile')}
              variant="glass"
              onPress={() => navigate('EditProfile')}
            />
          }
        />
      </Card>

      <SettingsSection label={t('sections.account')}>
        <ListRow
          icon="mail-outline"
          label={t('email.label')}
          description={user.email ?? t('email.none')}
          onPress={() => navigate('ChangeEmail')}
        />
        <ListRow
          icon="sparkles-outline"
          label={t('interests.title')}
          value={formatNumber(interests.length)}
          onPress={() => navigate('EditInterests')}
        />
        <LanguageRow />
        <ListRow
          icon="phone-portrait-outline"
          label={t('devices.title')}
          onPress={() => navigate('Devices')}
        />
      </SettingsSection>

      <SettingsSection label={t('sections.preferences')}>
        <ListRow
          icon="lock-closed-outline"
          label={t('privacy.title')}
          description={t(isPrivate ? 'privacy.private' : 'privacy.public')}
          onPress={() => navigate('PrivacySettings')}
        />
        <ListRow
          icon="notifications-outline"
          label={t('notifications.title')}
          onPress={() => navigate('NotificationSettings')}
        />
        <ListRow
          icon="ban-outline"
          label={t('rows.blocked')}
          onPress={() => navigate('BlockedUsers')}
        />
      </SettingsSection>

      <SettingsSection label={t('sections.activity')}>
        <ListRow
          icon="wallet-outline"
          label={t('rows.wallet')}
          description={t('coins:coinCount', { count: user.coinBalance })}
          onPress={() => navigate('Wallet')}
        />
        <ListRow
          icon="time-outline"
          label={t('rows.storyArchive')}
          onPress={() => navigate('StoryArchive')}
        />
        <ListRow
          icon="flag-outline"
          label={t('rows.reports')}
          onPress={() => navigate('OwnReports')}
        />
        <ListRow
          icon="download-outline"
          label={t('data.title')}
          description={t('data.description')}
          onPress={() => navigate('YourData')}
        />
      </SettingsSection>

      <AboutSection />

      <Card padding="rows" className="mt-6">
        <ListRow
          icon="log-out-outline"
          label={t('accounts:signOut.action')}
          trailing={null}
          onPress={confirmSignOut}
        />
        <ListRow
          icon="trash-outline"
          label={t('deletion.title')}
          isDestructive
          onPress={() => navigate('DeleteAccount')}
        />
      </Card>
    </Screen>
  );
}
