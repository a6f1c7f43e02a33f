import { DELETION_GRACE_PERIOD_DAYS } from '@afterglow/contract/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, confirmAction, ListRow, Screen, ScreenHeader } from '#shared/components';
import type { ScreenProps } from '#shared/navigation';
import { useSession } from '#shared/session';
import { useDeleteAccount } from '../hooks/useDeleteAccount';

const DELETION_STAGES = [
  { name: 'now', icon: 'eye-off-outline' },
  { name: 'gracePeriod', icon: 'arrow-undo-outline' },
  { name: 'purge', icon: 'trash-outline' },
] as const;

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactElement {
  const { t } = useTranslation(['settings', 'coins', 'common']);
  const coinBalance = useSession(state => state.user?.coinBalance ?? 0);
  const deletion = useDeleteAccount();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('deletion.confirmTitle'),
      message: t('deletion.confirmMessage', { days: DELETION_GRACE_PERIOD_DAYS }),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return (
    <Screen
      isScrollable
      header={<ScreenHeader title={t('deletion.title')} />}
      footer={
        <Button
          label={t('deletion.action')}
          variant="danger"
          size="large"
          isLoading={deletion.isPending}
          onPress={confirmDeletion}
        />
      }
    >
      <Card padding="rows" className="mb-4">
        {DELETION_STAGES.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            label={t(`deletion.${name}.label`, { days: DELETION_GRACE_PERIOD_DAYS })}
            description={t(`deletion.${name}.description`)}
          />
        ))}
        {coinBalance > 0 && (
          <ListRow
            icon="wallet-outline"
            label={t('coins:coinCount', { count: coinBalance })}
            description={t('deletion.coins')}
          />
        )}
      </Card>
      <Button
        icon="download-outline"
        label={t('deletion.downloadFirst')}
        variant="glass"
        onPress={() => navigation.navigate('YourData')}
      />
    </Screen>
  );
}
