import { useScrollToTop } from '@react-navigation/native';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { UploadProgressList } from '#features/composer';
import { PostFeed, refreshFeed, type FeedName, type PostFeedHandle } from '#features/posts';
import { invalidateStories, StoryRail } from '#features/stories';
import { Screen, showErrorToast } from '#shared/components';
import { isOnline } from '#shared/connectivity';
import { EmptyFeed } from '../components/EmptyFeed';
import { HomeHeader } from '../components/HomeHeader';
import { useSelectedFeed } from '../hooks/useSelectedFeed';

export function HomeScreen(): ReactElement {
  const feedRef = useRef<PostFeedHandle>(null);
  const isScrolledToTop = (): boolean => feedRef.current?.isScrolledToTop() ?? true;
  const { feedName, selectFeed, feedQuery } = useSelectedFeed(isScrolledToTop);
  const refreshHome = (): Promise<unknown> =>
    Promise.all([refreshFeed(feedName), invalidateStories()]);

  // Pressing the Home tab scrolls to the top, and refreshes when already there.
  const tabPressTargetRef = useRef<{ scrollToTop(): void }>(null);
  useScrollToTop(tabPressTargetRef);
  useImperativeHandle(tabPressTargetRef, () => ({
    scrollToTop() {
      if (isScrolledToTop() && isOnline()) refreshHome().catch(showErrorToast);
      else feedRef.current?.scrollToTop({ animated: true });
    },
  }));

  function switchFeed(selectedFeedName: FeedName): void {
    feedRef.current?.scrollToTop({ animated: false });
    selectFeed(selectedFeedName);
  }

  return (
    <Screen header={<HomeHeader feedName={feedName} onSelect={switchFeed} />}>
      <PostFeed
        ref={feedRef}
        query={feedQuery}
        header={
          <View className="gap-3 pb-2">
            <StoryRail />
            <UploadProgressList />
          </View>
        }
        empty={<EmptyFeed feedName={feedName} />}
        onRefresh={refreshHome}
      />
    </Screen>
  );
}
