import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, PagedList, Screen, ScreenHeader } from '#shared/components';
import { navigateToTab } from '#shared/navigation';
import { FollowRequestActions } from '../components/FollowRequestActions';
import { PersonRow } from '../components/PersonRow';
import { useFollowRequests } from '../hooks/useFollowRequests';

export function FollowRequestsScreen(): ReactElement {
  const { t } = useTranslation('people');
  const query = useFollowRequests();
  return (
    <Screen header={<ScreenHeader title={t('requests.title')} />}>
      <PagedList
        query={query}
        keyExtractor={person => person.id}
        renderItem={({ item }) => (
          <PersonRow person={item} trailing={<FollowRequestActions user={item} />} />
        )}
        empty={
          <EmptyState
            illustration="people"
            title={t('requests.emptyTitle')}
            message={t('requests.emptyMessage')}
            action={{
              label: t('findPeople'),
              variant: 'glass',
              onPress: () => navigateToTab('Discover'),
            }}
          />
        }
      />
    </Screen>
  );
}
