import { SEARCH_TYPES, type SearchResults, type SearchType } from '@afterglow/contract/discover';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HubCard } from '#features/hubs';
import { PersonRow } from '#features/people';
import {
  EmptyState,
  QueryView,
  SectionLabel,
  SegmentedControl,
  SkeletonRows,
  useDebouncedValue,
} from '#shared/components';
import { PREVIEW_RESULT_COUNT, useSearch } from '../hooks/useDiscoverQueries';
import { TagRow } from './TagRow';

const FILTERS = ['all', ...SEARCH_TYPES] as const;

export function SearchResultsView({ text }: { text: string }): ReactElement {
  const { t } = useTranslation(['discover', 'common']);
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const debouncedText = useDebouncedValue(text);
  const query = useSearch(debouncedText, filter === 'all' ? undefined : filter);

  function renderSection(type: SearchType, rows: ReactElement[]): ReactNode {
    if (rows.length === 0) return null;
    const seeAllAction = { label: t('common:actions.seeAll'), onPress: () => setFilter(type) };
    const mayHaveMore = filter === 'all' && rows.length >= PREVIEW_RESULT_COUNT;
    return (
      <View>
        <SectionLabel
          label={t(`filters.${type}`)}
          action={mayHaveMore ? seeAllAction : undefined}
        />
        <View className={type === 'hubs' ? 'gap-3' : undefined}>{rows}</View>
      </View>
    );
  }

  function renderResults({ people, hubs, tags }: SearchResults): ReactElement {
    if (people.length + hubs.length + tags.length === 0) {
      if (query.isPlaceholderData) return <SkeletonRows />;
      return (
        <EmptyState
          illustration="search"
          title={t('noResults.title')}
          message={t('noResults.message', { text: debouncedText })}
        />
      );
    }
    return (
      <>
        {renderSection(
          'people',
          people.map(person => <PersonRow key={person.id} person={person} />),
        )}
        {renderSection(
          'hubs',
          hubs.map(hub => <HubCard key={hub.id} hub={hub} />),
        )}
        {renderSection(
          'tags',
          tags.map(tag => <TagRow key={tag.name} tag={tag} />),
        )}
      </>
    );
  }

  return (
    <View className="gap-2">
      <SegmentedControl
        options={FILTERS.map(value => ({ value, label: t(`filters.${value}`) }))}
        value={filter}
        onChange={setFilter}
      />
      <QueryView query={query} skeleton={<SkeletonRows />}>
        {renderResults}
      </QueryView>
    </View>
  );
}
