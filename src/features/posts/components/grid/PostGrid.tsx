import type { Post } from '@afterglow/contract/posts';
import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PagedList, Skeleton, SkeletonGroup, type PagedQuery } from '#shared/components';
import { PostTile } from './PostTile';

const COLUMN_COUNT = 3;
const GRID_PADDING = 10;

const styles = StyleSheet.create({
  content: { paddingHorizontal: GRID_PADDING },
  header: { marginHorizontal: -GRID_PADDING },
});

interface PostGridProps<Item> {
  query: PagedQuery<Item>;
  /** Spans the whole width of the screen. */
  header?: ReactElement;
  empty: ReactElement;
  onRefresh?: () => unknown;
  onOpenPost: (post: Item) => void;
}

function GridSkeleton(): ReactElement {
  return (
    <SkeletonGroup className="flex-row flex-wrap">
      {Array.from({ length: 3 * COLUMN_COUNT }, (_value, index) => (
        <View key={index} className="w-[33.3%] p-0.5">
          <Skeleton className="aspect-[4/5]" />
        </View>
      ))}
    </SkeletonGroup>
  );
}

export function PostGrid<Item extends Post>({
  header,
  onOpenPost,
  ...listProps
}: PostGridProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);
  return (
    <PagedList
      {...listProps}
      ref={listRef}
      numColumns={COLUMN_COUNT}
      keyExtractor={post => post.id}
      renderItem={({ item }) => <PostTile post={item} onPress={() => onOpenPost(item)} />}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      contentContainerStyle={styles.content}
      skeleton={<GridSkeleton />}
    />
  );
}
