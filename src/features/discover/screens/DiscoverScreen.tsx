import { useFocusEffect, useScrollToTop } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, View, type ScrollView } from 'react-native';
import { HubTopics, SuggestedHubs } from '#features/hubs';
import { RunningLives, ScheduledLives } from '#features/live';
import { Screen, ScreenHeader, SearchField, Text, Touchable } from '#shared/components';
import { useAppNavigation } from '#shared/navigation';
import { PopularTags } from '../components/PopularTags';
import { RecentSearches } from '../components/RecentSearches';
import { SearchResultsView } from '../components/SearchResultsView';
import { SuggestedPeople } from '../components/SuggestedPeople';
import { refreshDiscover } from '../hooks/useDiscoverQueries';
import { useRecentSearches } from '../hooks/useRecentSearches';

export function DiscoverScreen(): ReactElement {
  const { t } = useTranslation(['discover', 'common']);
  const navigation = useAppNavigation();
  const recentSearches = useRecentSearches();
  /** Null while the member is browsing rather than searching. */
  const [input, setInput] = useState<string | null>(null);
  const isSearching = input !== null;
  const searchText = input?.trim() ?? '';

  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [input]);

  const endSearch = useCallback(() => {
    Keyboard.dismiss();
    setInput(null);
  }, []);

  function saveRecentSearch(): void {
    if (searchText) recentSearches.addSearch(searchText);
  }

  // Opening a result of any type takes the focus from this screen.
  useEffect(() => navigation.addListener('blur', saveRecentSearch));

  useFocusEffect(useCallback(() => void refreshDiscover({ stale: true }), []));

  useFocusEffect(
    useCallback(() => {
      if (!isSearching) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        endSearch();
        return true;
      });
      return () => subscription.remove();
    }, [isSearching, endSearch]),
  );

  const header = (
    <>
      {!isSearching && <ScreenHeader title={t('title')} isLarge />}
      <View className="flex-row items-center gap-3 px-gutter py-2">
        <SearchField
          placeholder={t('searchPlaceholder')}
          value={input ?? ''}
          className="flex-1"
          onChangeText={setInput}
          onFocus={() => setInput(text => text ?? '')}
          onSubmitEditing={saveRecentSearch}
        />
        {isSearching && (
          <Touchable onPress={endSearch} className="justify-center">
            <Text variant="label" color="accent">
              {t('common:actions.cancel')}
            </Text>
          </Touchable>
        )}
      </View>
    </>
  );

  return (
    <Screen header={header} isScrollable scrollRef={scrollRef} onRefresh={refreshDiscover}>
      {!isSearching && (
        <View className="gap-4">
          <RunningLives />
          <SuggestedPeople />
          <ScheduledLives />
          <SuggestedHubs />
          <PopularTags />
          <HubTopics />
        </View>
      )}
      {isSearching && searchText === '' && (
        <RecentSearches list={recentSearches} onSelect={setInput} />
      )}
      {searchText !== '' && <SearchResultsView text={searchText} />}
    </Screen>
  );
}
