import type { Page } from '@afterglow/contract/core';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '#shared/theme';
import { Button } from '../controls/Button';
import { useBottomInset } from '../layout/BottomOverlayProvider';
import { Spinner } from '../primitives/Spinner';
import { Text } from '../primitives/Text';
import { getAccessibleData, QueryFallback } from './QueryFallback';
import { SkeletonRows } from './Skeleton';
import { useRefreshControl } from './useRefreshControl';

export type PagedQuery<Item> = UseInfiniteQueryResult<InfiniteData<Page<Item>>>;

interface PagedListProps<Item> extends Omit<FlashListProps<Item>, 'data' | 'keyExtractor'> {
  ref?: Ref<FlashListRef<Item>>;
  query: PagedQuery<Item>;
  keyExtractor: (item: Item) => string;
  empty: ReactElement;
  skeleton?: ReactElement;
  hasGutter?: boolean;
  /** Refreshes other data on the screen together with the list. */
  onRefresh?: () => unknown;
}

function NextPageStatus<Item>({ query }: { query: PagedQuery<Item> }): ReactElement {
  const { t } = useTranslation();
  if (query.isPaused)
    return (
      <Text variant="caption" color="muted" className="text-center">
        {t('states.offlineMore')}
      </Text>
    );
  if (query.isFetching) return <Spinner />;
  return (
    <Button
      label={t(query.isError ? 'actions.retry' : 'actions.showMore')}
      variant="glass"
      size="small"
      onPress={() => query.fetchNextPage()}
    />
  );
}

export function PagedList<Item>({
  query,
  keyExtractor,
  empty,
  skeleton = <SkeletonRows />,
  hasGutter = true,
  onRefresh,
  contentContainerStyle,
  ...listProps
}: PagedListProps<Item>): ReactElement {
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(() =>
    Promise.all([query.refetch({ throwOnError: true }), onRefresh?.()]),
  );
  const pages = getAccessibleData(query)?.pages;

  // An item that moves between two page requests can arrive in both.
  const items = useMemo(() => {
    const allItems = pages?.flatMap(page => page.items) ?? [];
    return [...new Map(allItems.map(item => [keyExtractor(item), item])).values()];
  }, [pages, keyExtractor]);

  async function loadNextPage(): Promise<void> {
    // Joins a running refetch first, since FlashList reports each end only once.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    if (query.hasNextPage) await query.fetchNextPage({ cancelRefetch: false });
  }

  const hasNextPage = pages !== undefined && query.hasNextPage;
  const placeholder = pages ? empty : <QueryFallback query={query} skeleton={skeleton} />;
  return (
    <FlashList
      data={items}
      keyExtractor={keyExtractor}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1.5}
      ListEmptyComponent={hasNextPage ? null : placeholder}
      ListFooterComponent={
        hasNextPage ? (
          <View className="h-20 items-center justify-center">
            <NextPageStatus query={query} />
          </View>
        ) : null
      }
      contentContainerStyle={[
        {
          paddingHorizontal: hasGutter ? layout.gutter : 0,
          paddingBottom: bottomInset + layout.gutter,
        },
        contentContainerStyle,
      ]}
      {...listProps}
    />
  );
}
