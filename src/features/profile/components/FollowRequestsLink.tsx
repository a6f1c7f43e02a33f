import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFollowRequests } from '#features/people';
import { Card, ListRow } from '#shared/components';
import { useAppNavigation } from '#shared/navigation';

export function FollowRequestsLink(): ReactElement | null {
  const { t } = useTranslation('people');
  const navigation = useAppNavigation();
  const { items, hasNextPage } = useFollowRequests();
  if (items.length === 0) return null;
  return (
    <Card padding="rows">
      <ListRow
        icon="person-add"
        label={t('requests.title')}
        value={`${items.length}${hasNextPage ? '+' : ''}`}
        onPress={() => navigation.navigate('FollowRequests')}
      />
    </Card>
  );
}
