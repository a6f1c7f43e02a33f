import type { PeopleUserEvents } from '@afterglow/contract/people';
import type { PostUserEvents } from '@afterglow/contract/posts';
import { useState } from 'react';
import { postKeys, useFeed, type FeedName, type FeedPost } from '#features/posts';
import { queryClient, type PagedQueryResult } from '#shared/query';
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

  // New posts would push the list down under a reader who has scrolled.
  function invalidateFollowingFeed(): void {
    const refetchType = isScrolledToTop() ? 'active' : 'none';
    void queryClient.invalidateQueries({ queryKey: postKeys.feed('following'), refetchType });
  }

  useUserChannel<PostUserEvents & PeopleUserEvents>({
    events: {
      'post:changed': ({ kind, status }) => {
        if (kind === 'story') return;
        invalidateFollowingFeed();
        // Only Following holds own posts.
        if (status === 'ready' && isScrolledToTop()) selectFeed('following');
      },
      'relationships:changed': invalidateFollowingFeed,
    },
    // A post can be published while the socket is down.
    onJoin: () => !feedQuery.isFetching && invalidateFollowingFeed(),
  });

  return { feedName, selectFeed, feedQuery };
}
