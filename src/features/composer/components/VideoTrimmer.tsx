import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useExclusivePlayback } from '#features/media';
import { IconButton, Text } from '#shared/components';
import { getDevice, type PlayerHandle } from '#shared/device';
import { formatDuration } from '#shared/format';
import { getKeptDuration, getKeptRange, type DraftItem } from '../services/draft';
import type { TrimRange, TrimTarget } from '../services/trimRange';
import { PreviewFrame } from './PreviewFrame';
import { TrimBar } from './TrimBar';

interface VideoTrimmerProps {
  item: DraftItem;
  isTooLong: boolean;
  overlay: ReactNode;
  onChange: (changes: Partial<DraftItem>) => void;
}

/** Loops the kept range. While a handle is dragged, it shows the frame under that handle. */
export function VideoTrimmer({
  item,
  isTooLong,
  overlay,
  onChange,
}: VideoTrimmerProps): ReactElement {
  const { t } = useTranslation('composer');
  const { VideoView } = getDevice();
  const { isMuted = false } = item;
  const range = getKeptRange(item);
  const playerRef = useRef<PlayerHandle>(null);
  const [positionSec, setPositionSec] = useState(range.startSec);
  const [isPaused, setIsPaused] = useState(false);
  const [isDragging, setIsDragging] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const isPlaying = useExclusivePlayback(!isPaused) && !isDragging;

  function seekToPosition(targetSec: number): void {
    setPositionSec(targetSec);
    playerRef.current?.seek(targetSec);
  }
  const seekToStart = (): void => seekToPosition(range.startSec);

  function handleLoad({ durationSec }: { durationSec: number }): void {
    // Android's picker rounds the duration to whole seconds, so the player's value replaces it.
    if (durationSec > 0 && !item.trim) onChange({ durationSec });
    seekToStart();
  }

  function handleTrimChange(trim: TrimRange, target: TrimTarget): void {
    setIsDragging(true);
    onChange({ trim });
    seekToPosition(target === 'end' ? trim.endSec : trim.startSec);
  }

  function handleTrimEnd(): void {
    setIsDragging(false);
    seekToStart();
  }

  return (
    <>
      <PreviewFrame item={item} isUnavailable={hasFailed}>
        {!hasFailed && (
          <>
            <VideoView
              ref={playerRef}
              testID="trim-preview"
              uri={item.uri}
              fit="contain"
              paused={!isPlaying}
              muted={isMuted}
              onLoad={handleLoad}
              onProgress={playedSec =>
                item.trim && playedSec >= range.endSec ? seekToStart() : setPositionSec(playedSec)
              }
              onEnd={() => !isDragging && seekToStart()}
              onError={() => setHasFailed(true)}
            />
            <View className="absolute inset-x-1 bottom-1 flex-row items-center justify-between">
              <IconButton
                icon={isPaused ? 'play' : 'pause'}
                label={t(isPaused ? 'preview.play' : 'preview.pause')}
                variant="scrim"
                size="small"
                onPress={() => setIsPaused(!isPaused)}
              />
              {isMuted && (
                <View className="ml-auto rounded-full bg-scrim px-2.5 py-1">
                  <Text variant="small" color="white">
                    {t('preview.muted')}
                  </Text>
                </View>
              )}
              <IconButton
                icon={isMuted ? 'volume-mute' : 'volume-high'}
                label={t(isMuted ? 'preview.unmute' : 'preview.mute')}
                variant="scrim"
                size="small"
                onPress={() => onChange({ isMuted: !isMuted })}
              />
            </View>
          </>
        )}
        {overlay}
      </PreviewFrame>
      {item.durationSec !== null && (
        <View className="gap-1">
          <TrimBar
            uri={item.uri}
            durationSec={item.durationSec}
            range={range}
            positionSec={positionSec}
            isTooLong={isTooLong}
            onChange={handleTrimChange}
            onChangeEnd={handleTrimEnd}
          />
          <View className="flex-row items-center justify-between px-gutter">
            <Text variant="small" color="muted">
              {formatDuration(Math.round(range.endSec) - getKeptDuration(item))}
            </Text>
            <Text variant="label" color={isTooLong ? 'danger' : 'secondary'}>
              {t('trim.selected', { duration: formatDuration(getKeptDuration(item)) })}
            </Text>
            <Text variant="small" color="muted">
              {formatDuration(Math.round(range.endSec))}
            </Text>
          </View>
        </View>
      )}
    </>
  );
}
