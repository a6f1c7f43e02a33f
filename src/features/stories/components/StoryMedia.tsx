import type { Media } from '@afterglow/contract/media';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import {
  getAspectRatio,
  LoadFailureOverlay,
  MediaImage,
  useExclusivePlayback,
  VideoPlayer,
} from '#features/media';
import { chooseMediaFit, MediaBackdrop, useIsMuted } from '#features/posts';
import { Spinner } from '#shared/components';
import { PLAYBACK_PROGRESS_INTERVAL_MS, type PlayerHandle } from '#shared/device';

const PHOTO_DURATION_MS = 6000;

interface StoryMediaProps {
  media: Media;
  /** Inactive media is invisible and loads ahead. */
  isActive: boolean;
  isPaused: boolean;
  /** Driven from 0 to 1 while active. */
  progress: SharedValue<number>;
  onEnd: () => void;
}

type PlaybackProps = StoryMediaProps & { fit: 'cover' | 'contain' };

function animateProgress(progress: SharedValue<number>, target: number, duration: number): void {
  // The bar shows the time that remains, so reduced motion must not skip it to the end.
  progress.set(
    withTiming(target, { duration, easing: Easing.linear, reduceMotion: ReduceMotion.Never }),
  );
}

function PhotoPlayback({
  media,
  fit,
  isActive,
  isPaused,
  progress,
  onEnd,
}: PlaybackProps): ReactElement {
  const { t } = useTranslation('stories');
  const [loadState, setLoadState] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const [retryCount, setRetryCount] = useState(0);
  const elapsedMsRef = useRef(0);
  const isRunning = useExclusivePlayback(isActive && loadState === 'loaded' && !isPaused, {
    isSilent: true,
  });
  const handleEnd = useEffectEvent(onEnd);

  useEffect(() => {
    if (!isActive) elapsedMsRef.current = 0;
    if (!isRunning) return;
    const startedAtMs = Date.now();
    const remainingMs = PHOTO_DURATION_MS - elapsedMsRef.current;
    const endTimer = setTimeout(() => handleEnd(), remainingMs);
    animateProgress(progress, 1, remainingMs);
    return () => {
      elapsedMsRef.current += Date.now() - startedAtMs;
      clearTimeout(endTimer);
      cancelAnimation(progress);
    };
  }, [isActive, isRunning, progress]);

  function retryLoad(): void {
    setLoadState('loading');
    setRetryCount(retryCount + 1);
  }

  return (
    <>
      <MediaImage
        key={retryCount}
        url={media.url}
        placeholder={media.placeholder}
        fit={fit}
        onLoad={() => setLoadState('loaded')}
        onFailure={() => setLoadState('failed')}
      />
      {isActive && loadState === 'loading' && (
        <View pointerEvents="none">
          <Spinner size="large" color="white" />
        </View>
      )}
      {isActive && loadState === 'failed' && (
        <LoadFailureOverlay message={t('viewer.photoFailed')} onRetry={retryLoad} />
      )}
    </>
  );
}

function VideoPlayback({ progress, ...playerProps }: PlaybackProps): ReactElement {
  const { media, isActive } = playerProps;
  const playerRef = useRef<PlayerHandle>(null);
  const isMuted = useIsMuted('fullScreen');

  useEffect(() => {
    if (!isActive) playerRef.current?.seek(0);
  }, [isActive]);

  function handleProgress(positionSec: number): void {
    if (isActive)
      animateProgress(
        progress,
        positionSec / (media.durationSec ?? 1),
        PLAYBACK_PROGRESS_INTERVAL_MS,
      );
  }

  return (
    <VideoPlayer
      {...playerProps}
      ref={playerRef}
      shouldPreload
      muted={isMuted}
      onProgress={handleProgress}
    />
  );
}

export function StoryMedia(props: StoryMediaProps): ReactElement {
  const { media, isActive, progress } = props;
  const { width, height } = useWindowDimensions();
  const fit = chooseMediaFit(getAspectRatio(media), width / height);
  const Playback = media.kind === 'video' ? VideoPlayback : PhotoPlayback;

  useEffect(() => {
    if (isActive) return () => progress.set(0);
  }, [isActive, progress]);

  return (
    <View
      aria-hidden={!isActive}
      pointerEvents={isActive ? 'box-none' : 'none'}
      className="absolute inset-0 items-center justify-center"
      // Android's video surface ignores opacity, and a preloaded one would cover the active one.
      style={{ opacity: isActive ? 1 : 0, transform: [{ translateX: isActive ? 0 : 2 * width }] }}
    >
      {fit === 'contain' && <MediaBackdrop media={media} />}
      <Playback {...props} fit={fit} />
    </View>
  );
}
