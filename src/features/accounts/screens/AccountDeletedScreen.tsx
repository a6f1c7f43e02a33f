import { DELETION_GRACE_PERIOD_DAYS } from '@afterglow/contract/accounts';
import { addDays } from 'date-fns/addDays';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen } from '#shared/components';
import { formatDate } from '#shared/format';
import { useSession } from '#shared/session';
import { useAccountStatusMutation } from '../hooks/useAccountStatusMutation';
import { confirmSignOut } from '../services/confirmSignOut';

export function AccountDeletedScreen(): ReactElement {
  const { t } = useTranslation('accounts');
  const deletedAt = useSession(state => state.user?.deletedAt);
  const restoration = useAccountStatusMutation('restoreMe');
  const message = deletedAt
    ? t('deleted.message', { date: formatDate(addDays(deletedAt, DELETION_GRACE_PERIOD_DAYS)) })
    : undefined;

  const footer = (
    <>
      <Button
        label={t('deleted.restore')}
        size="large"
        isLoading={restoration.isPending}
        onPress={() => restoration.mutate()}
      />
      <Button label={t('signOut.action')} variant="plain" onPress={confirmSignOut} />
    </>
  );

  return (
    <Screen isScrollable footer={footer}>
      <EmptyState illustration="lock" title={t('deleted.title')} message={message} />
    </Screen>
  );
}
