import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import {
  Chip,
  EmptyState,
  PagedList,
  Screen,
  ScreenHeader,
  SearchField,
  useDebouncedValue,
} from '#shared/components';
import type { ScreenProps } from '#shared/navigation';
import { HubCard, HubCardsSkeleton } from '../components/HubCard';
import { TopicChips } from '../components/TopicChips';
import { useHubSearch } from '../hooks/useHubQueries';

export function BrowseHubsScreen({ route, navigation }: ScreenProps<'BrowseHubs'>): ReactElement {
  const { t } = useTranslation(['hubs', 'common']);
  const [topic, setTopic] = useState(route.params.topic);
  const [typedText, setTypedText] = useState(route.params.query ?? '');
  const query = useHubSearch({ q: useDebouncedValue(typedText.trim()), topic });

  return (
    <Screen
      header={
        <ScreenHeader title={t('browse.title')} subtitle={topic && t(`common:topics.${topic}`)} />
      }
    >
      <View className="px-gutter pt-1">
        <SearchField
          placeholder={t('browse.search')}
          value={typedText}
          onChangeText={setTypedText}
        />
      </View>
      <View role="radiogroup" aria-label={t('form.topic')}>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-2 px-gutter py-2"
        >
          <Chip
            role="radio"
            label={t('browse.allTopics')}
            isSelected={!topic}
            onPress={() => setTopic(undefined)}
          />
          <TopicChips selectedTopic={topic ?? null} onSelect={setTopic} />
        </ScrollView>
      </View>
      <PagedList
        query={query}
        keyExtractor={hub => hub.id}
        renderItem={({ item }) => (
          <View className="pb-3">
            <HubCard hub={item} />
          </View>
        )}
        skeleton={<HubCardsSkeleton />}
        empty={
          <EmptyState
            illustration="search"
            title={t('browse.empty.title')}
            message={t('browse.empty.message')}
            action={{ label: t('form.create'), onPress: () => navigation.navigate('HubForm', {}) }}
          />
        }
      />
    </Screen>
  );
}
