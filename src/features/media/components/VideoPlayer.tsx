import type { Media } from '@afterglow/contract/media';
import { useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Spinner, useDebouncedValue, useRenewableUrl } from '#shared/components';
import { useIsOnline } from '#shared/connectivity';
import { getDevice, type PlayerHandle, type VideoViewProps } from '#shared/device';
import { useExclusivePlayback } from '../hooks/useExclusivePlayback';
import { useVideoUrl } from '../hooks/useVideoUrl';
import { LoadFailureOverlay } from './LoadFailureOverlay';
import { MediaImage } from './MediaImage';

type ForwardedProp =
  'ref' | 'muted' | 'loop' | 'fit' | 'testID' | 'onProgress' | 'onEnd' | 'onBufferingChange';

interface VideoPlayerProps extends Pick<VideoViewProps, ForwardedProp> {
  media: Media;
  /** An inactive player shows its poster and holds no decoder. */
  isActive: boolean;
  isPaused?: boolean;
  /** Buffers while inactive. */
  shouldPreload?: boolean;
}

function PlaybackFailure({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation('media');
  const isOnline = useIsOnline();
  return (
    <LoadFailureOverlay
      message={t(isOnline ? 'video.failed' : 'video.offline')}
      onRetry={isOnline ? onRetry : undefined}
    />
  );
}

function VideoSurface({
  ref,
  url,
  media,
  isActive,
  isPaused,
  onProgress,
  onBufferingChange,
  ...viewProps
}: VideoPlayerProps & { url: string }): ReactElement {
  const { VideoView } = getDevice();
  const playerRef = useRef<PlayerHandle>(null);
  const positionRef = useRef(0);
  const [isBuffering, setIsBuffering] = useState(true);
  const isPlaying = useExclusivePlayback(isActive && !isPaused, { isSilent: viewProps.muted });
  const isStalled = isPlaying && isBuffering;
  const isSpinnerVisible = useDebouncedValue(isStalled) && isStalled;
  const { uri, handleError, retry } = useRenewableUrl(useVideoUrl(url, media.lowUrl, isStalled));

  function seekToPosition(positionSec: number): void {
    positionRef.current = positionSec;
    playerRef.current?.seek(positionSec);
  }
  useImperativeHandle(ref, () => ({ seek: seekToPosition }));

  if (uri === null) return <PlaybackFailure onRetry={retry} />;
  return (
    <View pointerEvents="none" className="absolute inset-0 items-center justify-center">
      <VideoView
        {...viewProps}
        key={uri}
        ref={playerRef}
        uri={uri}
        paused={!isPlaying}
        // A renewed or smaller rendition continues where the previous one stopped.
        onLoad={() => positionRef.current > 0 && seekToPosition(positionRef.current)}
        onProgress={positionSec => {
          if (positionSec === 0 || positionSec === positionRef.current) return;
          positionRef.current = positionSec;
          setIsBuffering(false);
          onProgress?.(positionSec);
        }}
        onBufferingChange={isNowBuffering => {
          setIsBuffering(isNowBuffering);
          onBufferingChange?.(isNowBuffering);
        }}
        onError={handleError}
      />
      {isSpinnerVisible && <Spinner size="large" color="white" />}
    </View>
  );
}

/**
 * Fills its parent, and passes touches to a sibling beneath it. Inside a Pressable, its retry
 * button would be unreachable for VoiceOver.
 */
export function VideoPlayer({ shouldPreload = false, ...props }: VideoPlayerProps): ReactElement {
  const { media, isActive, fit } = props;
  return (
    <View pointerEvents="box-none" className="absolute inset-0">
      <MediaImage url={media.posterUrl} placeholder={media.placeholder} fit={fit} />
      {media.url && (isActive || shouldPreload) ? (
        <VideoSurface key={media.id} url={media.url} {...props} />
      ) : null}
    </View>
  );
}
