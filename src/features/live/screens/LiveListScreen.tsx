import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, PagedList, Screen, ScreenHeader } from '#shared/components';
import type { ScreenProps } from '#shared/navigation';
import { LiveRow } from '../components/lists/LiveRow';
import { useLives } from '../hooks/useLives';

export function LiveListScreen({ route, navigation }: ScreenProps<'LiveList'>): ReactElement {
  const { t } = useTranslation('live');
  const { state, hubId } = route.params;
  const query = useLives(route.params);
  return (
    <Screen header={<ScreenHeader title={t(`lists.${state}.title`)} />}>
      <PagedList
        query={query}
        keyExtractor={session => session.id}
        renderItem={({ item }) => <LiveRow session={item} />}
        empty={
          <EmptyState
            illustration="live"
            title={t(`lists.${state}.emptyTitle`)}
            message={t('lists.emptyMessage')}
            action={{
              label: t('setup.goLive'),
              onPress: () => navigation.navigate('GoLive', { hubId }),
            }}
          />
        }
      />
    </Screen>
  );
}
