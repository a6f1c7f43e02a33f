import type { FlashListRef, ListRenderItem } from '@shopify/flash-list';
import { useCallback, useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { PagedList, useRefreshControl, type PagedQuery } from '#shared/components';
import { useActivePostIds } from '../hooks/useActivePostIds';
import type { FeedPost } from '../services/postCache';
import { PostCard } from './card/PostCard';
import { PostCardSkeleton } from './card/PostCardSkeleton';
import { PostSheetProvider } from './PostSheetProvider';

// About one card, so that its picture loads before it scrolls into view.
const DRAW_DISTANCE = 600;

const getPostId = (post: FeedPost): string => post.id;
const getCardType = (post: FeedPost): string => (post.media.length > 1 ? 'carousel' : post.kind);

export interface PostFeedHandle {
  isScrolledToTop(): boolean;
  scrollToTop(options: { animated: boolean }): void;
}

interface PostFeedProps {
  ref: Ref<PostFeedHandle>;
  query: PagedQuery<FeedPost>;
  header: ReactElement;
  empty: ReactElement;
  onRefresh: () => Promise<unknown>;
}

export function PostFeed({ ref, query, header, empty, onRefresh }: PostFeedProps): ReactElement {
  const listRef = useRef<FlashListRef<FeedPost>>(null);
  // FlashList's own offset is wrong for an empty list and after the header changes its height.
  const scrollOffsetRef = useRef(0);
  useImperativeHandle(ref, () => ({
    isScrolledToTop: () => scrollOffsetRef.current < 1,
    scrollToTop: options => listRef.current?.scrollToTop(options),
  }));

  const { activePostIds, updateActivePostIds } = useActivePostIds(listRef, scrollOffsetRef);
  const refreshControl = useRefreshControl(onRefresh);
  const renderCard: ListRenderItem<FeedPost> = useCallback(
    ({ item }) => <PostCard post={item} isActive={activePostIds.includes(item.id)} />,
    [activePostIds],
  );

  return (
    <PostSheetProvider>
      <PagedList
        ref={listRef}
        query={query}
        keyExtractor={getPostId}
        getItemType={getCardType}
        renderItem={renderCard}
        ListHeaderComponent={header}
        empty={empty}
        skeleton={<PostCardSkeleton />}
        hasGutter={false}
        drawDistance={DRAW_DISTANCE}
        refreshControl={refreshControl}
        showsVerticalScrollIndicator={false}
        onScroll={({ nativeEvent }) => {
          scrollOffsetRef.current = nativeEvent.contentOffset.y;
          updateActivePostIds();
        }}
        onCommitLayoutEffect={updateActivePostIds}
      />
    </PostSheetProvider>
  );
}
