import type { FlashListRef, ListRenderItem } from '@shopify/flash-list';
import { useCallback, type ReactElement, type RefObject } from 'react';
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

interface PostFeedProps {
  listRef: RefObject<FlashListRef<FeedPost> | null>;
  query: PagedQuery<FeedPost>;
  header: ReactElement;
  empty: ReactElement;
  onRefresh: () => Promise<unknown>;
}

export function PostFeed({
  listRef,
  query,
  header,
  empty,
  onRefresh,
}: PostFeedProps): ReactElement {
  const { activePostIds, updateActivePostIds } = useActivePostIds(listRef);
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
        onScroll={updateActivePostIds}
        onCommitLayoutEffect={updateActivePostIds}
      />
    </PostSheetProvider>
  );
}
