import type { PostUserEvents } from '@afterglow/contract/posts';
import { useState } from 'react';
import { useFeed, type FeedName, type FeedPost } from '#features/posts';
import type { PagedQueryResult } from '#shared/query';
import { useUserChannel } from '#shared/socket';

interface SelectedFeed {
  feedName: FeedName;
  selectFeed: (feedName: FeedName) => void;
  feedQuery: PagedQueryResult<FeedPost>;
}

/** Home opens on Following, or on For you when Following is empty. */
export function useSelectedFeed(isScrolledToTop: () => boolean): SelectedFeed {
  const [selectedFeedName, selectFeed] = useState<FeedName | null>(null);
  const feedName = selectedFeedName ?? 'following';
  const feedQuery = useFeed(feedName);

  // An empty list from the cache decides nothing while its refetch runs.
  if (selectedFeedName === null && feedQuery.data && !feedQuery.isFetching) {
    selectFeed(feedQuery.items.length > 0 ? 'following' : 'forYou');
  }

  // Only Following holds own posts. A reader who has scrolled is not interrupted.
  useUserChannel<PostUserEvents>({
    events: {
      'post:changed': ({ kind, status }) => {
        if (kind !== 'story' && status === 'ready' && isScrolledToTop()) selectFeed('following');
      },
    },
  });

  return { feedName, selectFeed, feedQuery };
}
