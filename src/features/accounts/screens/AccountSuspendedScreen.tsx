import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  EmptyState,
  ListRow,
  Screen,
  showErrorToast,
  showToast,
  Text,
} from '#shared/components';
import { getDevice } from '#shared/device';
import type { ScreenProps } from '#shared/navigation';
import { useServerConfig } from '#shared/query';
import { useSession } from '#shared/session';
import { useAccountStatusMutation } from '../hooks/useAccountStatusMutation';
import { confirmSignOut } from '../services/confirmSignOut';

export function AccountSuspendedScreen({
  navigation,
}: ScreenProps<'AccountSuspended'>): ReactElement {
  const { t } = useTranslation('accounts');
  const reason = useSession(state => state.user?.suspensionReason);
  const contactEmail = useServerConfig().data?.operator.contactEmail;
  const statusCheck = useAccountStatusMutation('getMe');

  function checkStatus(): void {
    statusCheck.mutate(undefined, {
      onSuccess(user) {
        if (user.status === 'suspended') showToast(t('suspended.unchanged'), { kind: 'info' });
      },
    });
  }

  return (
    <Screen
      isScrollable
      footer={
        <Button
          label={t('suspended.checkAgain')}
          isLoading={statusCheck.isPending}
          onPress={checkStatus}
        />
      }
    >
      <EmptyState
        illustration="lock"
        title={t('suspended.title')}
        message={t('suspended.message')}
      />
      {reason ? (
        <Card className="mb-3 gap-1">
          <Text variant="overline" color="danger">
            {t('suspended.reason')}
          </Text>
          <Text selectable>{reason}</Text>
        </Card>
      ) : null}
      <Card padding="rows">
        {contactEmail !== undefined && (
          <ListRow
            icon="mail-outline"
            label={t('suspended.appeal')}
            description={contactEmail}
            onPress={() =>
              getDevice().links.openUrl(`mailto:${contactEmail}`).catch(showErrorToast)
            }
          />
        )}
        <ListRow
          icon="shield-checkmark-outline"
          label={t('suspended.standards')}
          onPress={() => navigation.navigate('Legal', { document: 'safety' })}
        />
        <ListRow
          icon="download-outline"
          label={t('suspended.yourData')}
          onPress={() => navigation.navigate('YourData')}
        />
        <ListRow icon="log-out-outline" label={t('signOut.action')} onPress={confirmSignOut} />
        <ListRow
          icon="trash-outline"
          label={t('suspended.delete')}
          isDestructive
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Card>
    </Screen>
  );
}
