import type { Post } from '@afterglow/contract/posts';
import { useRecyclingState } from '@shopify/flash-list';
import { clsx } from 'clsx';
import { useRef, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { getAspectRatio } from '#features/media';
import { getFrameHeight } from '../../services/mediaLayout';
import { HeartBurst, type HeartBurstHandle } from '../HeartBurst';
import { MediaBadge } from '../MediaBadge';
import { MediaSlide } from './MediaSlide';

interface MediaCarouselProps {
  post: Post;
  width: number;
  isActive: boolean;
  onDoubleTap: () => void;
}

function PageDots({ count, currentIndex }: { count: number; currentIndex: number }): ReactElement {
  return (
    <View pointerEvents="none" className="absolute inset-x-0 bottom-3 items-center">
      <View className="flex-row gap-1 rounded-full bg-scrim p-1.5">
        {Array.from({ length: count }, (_value, index) => (
          <View
            key={index}
            className={clsx(
              'h-1.5 rounded-full bg-white',
              index === currentIndex ? 'w-4' : 'w-1.5 opacity-50',
            )}
          />
        ))}
      </View>
    </View>
  );
}

/** The post's photos and videos, in a frame that has the shape of the first. */
export function MediaCarousel({
  post,
  width,
  isActive,
  onDoubleTap,
}: MediaCarouselProps): ReactElement | null {
  const { height: windowHeight } = useWindowDimensions();
  const [currentIndex, setCurrentIndex] = useRecyclingState(0, [post.id]);
  const heartBurstRef = useRef<HeartBurstHandle>(null);
  const [firstMedia] = post.media;
  if (!firstMedia) return null;

  const height = getFrameHeight(getAspectRatio(firstMedia), width, windowHeight);
  const slideProps = {
    post,
    frameAspectRatio: width / height,
    onDoubleTap(): void {
      heartBurstRef.current?.play();
      onDoubleTap();
    },
  };

  return (
    <View className="select-none bg-background-deep" style={{ width, height }}>
      {post.media.length === 1 ? (
        <MediaSlide {...slideProps} media={firstMedia} isActive={isActive} />
      ) : (
        <>
          <ScrollView
            // The key resets the scroll position when the list recycles this card.
            key={post.id}
            horizontal
            pagingEnabled
            showsHorizontalScrollIndicator={false}
            scrollEventThrottle={32}
            onScroll={({ nativeEvent }) =>
              setCurrentIndex(Math.round(nativeEvent.contentOffset.x / width))
            }
          >
            {post.media.map((media, index) => (
              <View key={media.id} style={{ width, height }}>
                {Math.abs(index - currentIndex) <= 1 && (
                  <MediaSlide
                    {...slideProps}
                    media={media}
                    isActive={isActive && index === currentIndex}
                  />
                )}
              </View>
            ))}
          </ScrollView>
          <MediaBadge
            label={`${currentIndex + 1}/${post.media.length}`}
            className="right-3 top-3"
          />
          <PageDots count={post.media.length} currentIndex={currentIndex} />
        </>
      )}
      <HeartBurst ref={heartBurstRef} />
    </View>
  );
}
