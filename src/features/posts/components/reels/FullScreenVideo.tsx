import type { Media } from '@afterglow/contract/media';
import { memo, useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { getAspectRatio, VideoPlayer } from '#features/media';
import { Icon } from '#shared/components';
import type { PlayerHandle } from '#shared/device';
import { useDoubleTap } from '../../hooks/useDoubleTap';
import { useLike } from '../../hooks/useLike';
import { chooseMediaFit } from '../../services/mediaLayout';
import type { FeedPost } from '../../services/postCache';
import { useIsMuted } from '../../store/soundStore';
import { AuthorLink } from '../AuthorLink';
import { EdgeOverlay } from '../EdgeOverlay';
import { HeartBurst, type HeartBurstHandle } from '../HeartBurst';
import { MediaBackdrop } from '../MediaBackdrop';
import { OverlayCaption } from '../PostCaption';
import { FollowPrompt } from './FollowPrompt';
import { SeekBar, type SeekBarHandle } from './SeekBar';
import { VideoActions } from './VideoActions';

interface FullScreenVideoProps {
  post: FeedPost;
  media: Media;
  isActive: boolean;
  shouldPreload?: boolean;
}

export const FullScreenVideo = memo(function FullScreenVideo({
  post,
  media,
  isActive,
  shouldPreload,
}: FullScreenVideoProps): ReactElement {
  const { t } = useTranslation('posts');
  const { width, height } = useWindowDimensions();
  const playerRef = useRef<PlayerHandle>(null);
  const seekBarRef = useRef<SeekBarHandle>(null);
  const heartBurstRef = useRef<HeartBurstHandle>(null);
  const [isPaused, setIsPaused] = useState(false);
  const isMuted = useIsMuted('fullScreen');
  const like = useLike(post);
  const fit = chooseMediaFit(getAspectRatio(media), width / height);

  function likeWithBurst(): void {
    heartBurstRef.current?.play();
    like.setLiked(true);
  }
  const handlePress = useDoubleTap(likeWithBurst, () => setIsPaused(!isPaused));

  // A reel that is swiped away starts over when it returns.
  useEffect(() => {
    if (isActive) return;
    setIsPaused(false);
    playerRef.current?.seek(0);
    seekBarRef.current?.setPositionSec(0);
  }, [isActive]);

  return (
    <View className="flex-1 overflow-hidden bg-background-deep">
      {fit === 'contain' && <MediaBackdrop media={media} />}
      <Pressable
        role="button"
        aria-label={t(isPaused ? 'media.play' : 'media.pause')}
        className="flex-1 select-none"
        onPress={handlePress}
      />
      <VideoPlayer
        ref={playerRef}
        media={media}
        fit={fit}
        isActive={isActive}
        isPaused={isPaused}
        shouldPreload={shouldPreload}
        muted={isMuted}
        loop
        onProgress={positionSec => seekBarRef.current?.setPositionSec(positionSec)}
      />
      {isPaused && (
        <View pointerEvents="none" className="absolute inset-0 items-center justify-center">
          <View className="size-20 items-center justify-center rounded-full bg-scrim pl-1">
            <Icon name="play" size={38} color="white" />
          </View>
        </View>
      )}
      <HeartBurst ref={heartBurstRef} />
      <EdgeOverlay edge="bottom" className="px-4">
        <View pointerEvents="box-none" className="gap-2 pr-14">
          <View pointerEvents="box-none" className="flex-row items-center gap-3">
            <AuthorLink post={post} isOverMedia />
            <FollowPrompt userId={post.authorId} />
          </View>
          <OverlayCaption caption={post.caption} />
        </View>
        <SeekBar
          ref={seekBarRef}
          durationSec={media.durationSec ?? 1}
          onSeek={positionSec => playerRef.current?.seek(positionSec)}
        />
      </EdgeOverlay>
      <VideoActions post={post} like={like} />
    </View>
  );
});
