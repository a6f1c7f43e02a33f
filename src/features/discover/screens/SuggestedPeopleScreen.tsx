import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PersonRow } from '#features/people';
import { EmptyState, PagedList, Screen, ScreenHeader } from '#shared/components';
import type { ScreenProps } from '#shared/navigation';
import { useSuggestedPeople } from '../hooks/useDiscoverQueries';

export function SuggestedPeopleScreen({
  navigation,
}: ScreenProps<'SuggestedPeople'>): ReactElement {
  const { t } = useTranslation(['discover', 'common']);
  const query = useSuggestedPeople();
  return (
    <Screen header={<ScreenHeader title={t('people.title')} subtitle={t('people.subtitle')} />}>
      <PagedList
        query={query}
        keyExtractor={person => person.id}
        renderItem={({ item }) => (
          <PersonRow
            person={item}
            description={item.sharedInterests
              .map(interest => t(`common:interests.${interest}`))
              .join(' · ')}
          />
        )}
        empty={
          <EmptyState
            illustration="people"
            title={t('people.emptyTitle')}
            message={t('people.emptyMessage')}
            action={{
              label: t('people.browseHubs'),
              onPress: () => navigation.navigate('BrowseHubs', {}),
            }}
          />
        }
      />
    </Screen>
  );
}
