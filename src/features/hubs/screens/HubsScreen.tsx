import type { JoinedHub } from '@afterglow/contract/hubs';
import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConversationCard, ConversationListSkeleton } from '#features/chat';
import {
  Button,
  EmptyState,
  IconButton,
  QueryFallback,
  Screen,
  ScreenHeader,
  useBottomInset,
  useRefreshControl,
} from '#shared/components';
import { useAppNavigation } from '#shared/navigation';
import { queryClient } from '#shared/query';
import { layout } from '#shared/theme';
import { HubIcon } from '../components/HubIcon';
import { SuggestedHubs } from '../components/SuggestedHubs';
import { useJoinedHubs } from '../hooks/useHubQueries';
import { hubKeys } from '../services/hubCache';

export function HubsScreen(): ReactElement {
  const { t } = useTranslation('hubs');
  const navigation = useAppNavigation();
  const query = useJoinedHubs();
  const paddingBottom = useBottomInset() + layout.gutter;
  const refreshControl = useRefreshControl(() =>
    queryClient.invalidateQueries({ queryKey: hubKeys.all }, { throwOnError: true }),
  );
  const listRef = useRef<FlashListRef<JoinedHub>>(null);
  useScrollToTop(listRef);
  const browseAction = {
    label: t('browse.title'),
    onPress: () => navigation.navigate('BrowseHubs', {}),
  };

  const headerActions = (
    <>
      <IconButton icon="search" {...browseAction} />
      <Button
        label={t('form.create')}
        size="small"
        className="mr-3"
        onPress={() => navigation.navigate('HubForm', {})}
      />
    </>
  );

  return (
    <Screen header={<ScreenHeader isLarge title={t('title')} actions={headerActions} />}>
      <FlashList
        ref={listRef}
        data={query.data}
        keyExtractor={hub => hub.id}
        renderItem={({ item: hub }) => (
          <ConversationCard
            showsAuthor
            conversation={hub}
            icon={<HubIcon hub={hub} />}
            title={hub.name}
            onPress={() => navigation.navigate('HubChat', { hubId: hub.id })}
          />
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        contentContainerStyle={{ paddingHorizontal: layout.gutter, paddingBottom }}
        ListEmptyComponent={
          query.data ? (
            <EmptyState
              illustration="hubs"
              title={t('empty.title')}
              message={t('empty.message')}
              action={{ ...browseAction, variant: 'glass' }}
            />
          ) : (
            <QueryFallback query={query} skeleton={<ConversationListSkeleton />} />
          )
        }
        ListFooterComponent={query.data && <SuggestedHubs />}
      />
    </Screen>
  );
}
