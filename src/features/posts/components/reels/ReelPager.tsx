import type { Post } from '@afterglow/contract/posts';
import { useState, type ReactElement } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { useReels } from '../../hooks/useReels';
import { FullScreenVideo } from './FullScreenVideo';

export function ReelPager({
  firstReel,
  isAuthorOnly,
}: {
  firstReel: Post;
  isAuthorOnly: boolean;
}): ReactElement {
  const [pageHeight, setPageHeight] = useState(useWindowDimensions().height);
  const [activeIndex, setActiveIndex] = useState(0);
  const reels = useReels(firstReel, isAuthorOnly, activeIndex);

  function renderPage({ item: reel, index }: { item: Post; index: number }): ReactElement {
    const [media] = reel.media;
    const isActive = index === activeIndex;
    return (
      <View aria-hidden={!isActive} style={{ height: pageHeight }}>
        {media && (
          <FullScreenVideo
            post={reel}
            media={media}
            isActive={isActive}
            shouldPreload={index === activeIndex + 1}
          />
        )}
      </View>
    );
  }

  return (
    <FlatList
      data={reels}
      keyExtractor={reel => reel.id}
      renderItem={renderPage}
      getItemLayout={(_reels, index) => ({ index, length: pageHeight, offset: pageHeight * index })}
      pagingEnabled
      decelerationRate="fast"
      showsVerticalScrollIndicator={false}
      initialNumToRender={2}
      maxToRenderPerBatch={2}
      windowSize={5}
      scrollEventThrottle={32}
      // A screen that another one covers can report a height of 0.
      onLayout={({ nativeEvent }) => setPageHeight(nativeEvent.layout.height || pageHeight)}
      onScroll={({ nativeEvent }) =>
        setActiveIndex(Math.round(nativeEvent.contentOffset.y / pageHeight))
      }
    />
  );
}
