import { clsx } from 'clsx';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { removeSignature } from '#shared/api';
import { IconButton, Text, useRenewableUrl } from '#shared/components';
import { getDevice, type PlayerHandle } from '#shared/device';
import { formatDuration } from '#shared/format';
import { useExclusivePlayback } from '../hooks/useExclusivePlayback';
import { SeekableWaveform } from './SeekableWaveform';

const VARIANTS = {
  card: { className: 'gap-3 rounded-card bg-glass p-4', buttonSize: 'large', waveformHeight: 56 },
  bubble: { className: 'w-56 max-w-full gap-2', buttonSize: 'small', waveformHeight: 28 },
} as const;

interface VoiceNotePlayerProps {
  /** A media URL, or the URI of a local file. */
  url: string | null;
  durationSec: number | null;
  waveform: number[] | null;
  variant?: keyof typeof VARIANTS;
  /** Playback stops when this turns false, for example when the note scrolls out of view. */
  isActive?: boolean;
}

function VoiceNoteControls({
  url,
  durationSec,
  waveform,
  variant = 'card',
  isActive = true,
}: VoiceNotePlayerProps): ReactElement {
  const { t } = useTranslation('media');
  const { AudioPlayer } = getDevice();
  const { className, buttonSize, waveformHeight } = VARIANTS[variant];
  const playerRef = useRef<PlayerHandle>(null);
  const [isRequested, setIsRequested] = useState(false);
  const [positionSec, setPositionSec] = useState(0);
  const { uri, handleError, retry } = useRenewableUrl(url ?? '');
  const hasFailed = uri === null;
  const isPlaying = useExclusivePlayback(isRequested, {
    onInterrupted: () => setIsRequested(false),
  });

  useEffect(() => {
    if (hasFailed || !isActive) setIsRequested(false);
  }, [hasFailed, isActive]);

  function seekToPosition(targetSec: number): void {
    setPositionSec(targetSec);
    playerRef.current?.seek(targetSec);
  }

  function togglePlayback(): void {
    if (hasFailed) retry();
    setIsRequested(!isPlaying);
  }

  function handleEnd(): void {
    setIsRequested(false);
    setPositionSec(0);
  }

  return (
    <View className={clsx('flex-row items-center', className)}>
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        label={t(isPlaying ? 'voice.pause' : 'voice.play')}
        variant="glass"
        color="accent"
        size={buttonSize}
        disabled={!url}
        onPress={togglePlayback}
      />
      {hasFailed ? (
        <Text role="alert" variant="caption" color="danger" className="flex-1">
          {t('voice.failed')}
        </Text>
      ) : (
        <SeekableWaveform
          waveform={waveform ?? []}
          positionSec={positionSec}
          durationSec={durationSec ?? 1}
          height={waveformHeight}
          onSeek={seekToPosition}
        />
      )}
      <Text variant="small" color="secondary" style={{ fontVariant: ['tabular-nums'] }}>
        {formatDuration(positionSec > 0 ? positionSec : Math.round(durationSec ?? 0))}
      </Text>
      {/* Mounted only while playing, so that a long chat holds at most one decoder. */}
      {isPlaying && uri ? (
        <AudioPlayer
          key={uri}
          ref={playerRef}
          uri={uri}
          paused={false}
          onLoad={() => positionSec > 0 && seekToPosition(positionSec)}
          onProgress={playedSec => playedSec > 0 && setPositionSec(playedSec)}
          onEnd={handleEnd}
          onError={handleError}
        />
      ) : null}
    </View>
  );
}

export function VoiceNotePlayer(props: VoiceNotePlayerProps): ReactElement {
  // The key resets the state when a list recycles the row for another note.
  return <VoiceNoteControls key={removeSignature(props.url ?? '')} {...props} />;
}
