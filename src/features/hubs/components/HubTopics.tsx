import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SectionLabel } from '#shared/components';
import { useAppNavigation } from '#shared/navigation';
import { TopicChips } from './TopicChips';

export function HubTopics(): ReactElement {
  const { t } = useTranslation('hubs');
  const navigation = useAppNavigation();
  return (
    <View>
      <SectionLabel label={t('browse.byTopic')} />
      <View className="flex-row flex-wrap gap-x-2">
        <TopicChips onSelect={topic => navigation.push('BrowseHubs', { topic })} />
      </View>
    </View>
  );
}
