import type { UserSummary } from '@afterglow/contract/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, PagedList, Screen, ScreenHeader, UserRow } from '#shared/components';
import { useBlockedUsers, useUnblockUser } from '../hooks/useBlocks';

function UnblockButton({ user }: { user: UserSummary }): ReactElement {
  const { t } = useTranslation('people');
  const { unblockUser, isUnblocking } = useUnblockUser(user);
  return (
    <Button
      label={t('unblock.action')}
      aria-label={t('unblock.label', { name: user.displayName })}
      variant="outline"
      size="small"
      isLoading={isUnblocking}
      onPress={unblockUser}
    />
  );
}

export function BlockedUsersScreen(): ReactElement {
  const { t } = useTranslation('people');
  const query = useBlockedUsers();
  return (
    <Screen header={<ScreenHeader title={t('blocked.title')} />}>
      <PagedList
        query={query}
        keyExtractor={user => user.id}
        renderItem={({ item }) => <UserRow user={item} trailing={<UnblockButton user={item} />} />}
        empty={
          <EmptyState
            illustration="shield"
            title={t('blocked.emptyTitle')}
            message={t('blocked.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
