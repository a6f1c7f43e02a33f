import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState, Icon, IconButton, SectionLabel, Text, Touchable } from '#shared/components';
import type { RecentSearchList } from '../hooks/useRecentSearches';

interface RecentSearchesProps {
  list: RecentSearchList;
  onSelect: (text: string) => void;
}

export function RecentSearches({ list, onSelect }: RecentSearchesProps): ReactElement {
  const { t } = useTranslation('discover');
  if (list.searches.length === 0) {
    return (
      <EmptyState
        illustration="search"
        title={t('recent.emptyTitle')}
        message={t('recent.emptyMessage')}
        isCompact
      />
    );
  }
  return (
    <View>
      <SectionLabel
        label={t('recent.title')}
        action={{ label: t('recent.clear'), onPress: list.clearSearches }}
      />
      {list.searches.map(text => (
        <View key={text} className="flex-row items-center">
          <Touchable
            onPress={() => onSelect(text)}
            className="flex-1 flex-row items-center gap-3 py-3"
          >
            <Icon name="time-outline" size={20} color="muted" />
            <Text numberOfLines={1} className="flex-1 text-left">
              {text}
            </Text>
          </Touchable>
          <IconButton
            icon="close"
            size="small"
            color="muted"
            label={t('recent.remove', { text })}
            className="-mr-3"
            onPress={() => list.removeSearch(text)}
          />
        </View>
      ))}
    </View>
  );
}
