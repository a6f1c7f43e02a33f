import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { QueryView, SectionLabel } from '#shared/components';
import { useAppNavigation } from '#shared/navigation';
import { useSuggestedHubs } from '../hooks/useHubQueries';
import { HubCard, HubCardsSkeleton } from './HubCard';

export function SuggestedHubs(): ReactElement | null {
  const { t } = useTranslation(['hubs', 'common']);
  const navigation = useAppNavigation();
  const query = useSuggestedHubs();
  if (query.data ? query.data.length === 0 : query.isPaused) return null;

  return (
    <View>
      <SectionLabel
        label={t('suggested')}
        action={{
          label: t('common:actions.seeAll'),
          onPress: () => navigation.push('BrowseHubs', {}),
        }}
      />
      <QueryView query={query} skeleton={<HubCardsSkeleton />} isCompact>
        {hubs => (
          <View className="gap-3">
            {hubs.map(hub => (
              <HubCard key={hub.id} hub={hub} />
            ))}
          </View>
        )}
      </QueryView>
    </View>
  );
}
