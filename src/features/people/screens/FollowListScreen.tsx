import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, PagedList, Screen, ScreenHeader, SegmentedControl } from '#shared/components';
import { navigateToTab, type ScreenProps } from '#shared/navigation';
import { useCurrentUser } from '#shared/session';
import { OwnFollowerActions } from '../components/OwnFollowerActions';
import { PersonRow } from '../components/PersonRow';
import { useFollowList } from '../hooks/useFollowList';
import { useProfile } from '../hooks/useProfile';

const LIST_NAMES = ['followers', 'following'] as const;

export function FollowListScreen({ route, navigation }: ScreenProps<'FollowList'>): ReactElement {
  const { userId, list } = route.params;
  const { t } = useTranslation('people');
  const isOwnList = useCurrentUser().id === userId;
  const { data: profile } = useProfile({ userId });
  const query = useFollowList(userId, list);
  const canRemove = isOwnList && list === 'followers';

  return (
    <Screen header={<ScreenHeader title={profile?.displayName} />}>
      <SegmentedControl
        options={LIST_NAMES.map(value => ({ value, label: t(`${value}.title`) }))}
        value={list}
        onChange={value => navigation.setParams({ list: value })}
        className="mx-gutter mb-3"
      />
      <PagedList
        key={list}
        query={query}
        keyExtractor={person => person.id}
        renderItem={({ item }) => (
          <PersonRow
            person={item}
            trailing={canRemove ? <OwnFollowerActions follower={item} /> : undefined}
          />
        )}
        empty={
          <EmptyState
            illustration="people"
            title={t(`${list}.emptyTitle`)}
            message={isOwnList ? t(`${list}.emptyMessage`) : undefined}
            action={{ label: t('findPeople'), onPress: () => navigateToTab('Discover') }}
          />
        }
      />
    </Screen>
  );
}
