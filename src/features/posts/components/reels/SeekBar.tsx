import { useImperativeHandle, useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';
import { SeekTrack } from '#features/media';
import { Text } from '#shared/components';
import { formatDuration } from '#shared/format';

/** The position arrives through a handle, so that playback re-renders only the bar. */
export interface SeekBarHandle {
  setPositionSec(positionSec: number): void;
}

interface SeekBarProps {
  ref: Ref<SeekBarHandle>;
  durationSec: number;
  onSeek: (positionSec: number) => void;
}

export function SeekBar({ ref, durationSec, onSeek }: SeekBarProps): ReactElement {
  const { t } = useTranslation('posts');
  const [width, setWidth] = useState(1);
  const [playedSec, setPlayedSec] = useState(0);
  const [draggedSec, setDraggedSec] = useState<number | null>(null);
  useImperativeHandle(ref, () => ({ setPositionSec: setPlayedSec }), []);

  const positionSec = draggedSec ?? playedSec;
  const getTouchedSec = ({ x }: { x: number }): number => clamp(x / width, 0, 1) * durationSec;

  function seekToPosition(targetSec: number): void {
    const clampedSec = clamp(targetSec, 0, durationSec);
    setPlayedSec(clampedSec);
    onSeek(clampedSec);
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .activeOffsetX([-6, 6])
      .runOnJS(true)
      .onUpdate(touch => setDraggedSec(getTouchedSec(touch)))
      .onEnd(touch => seekToPosition(getTouchedSec(touch)))
      .onFinalize(() => setDraggedSec(null)),
    Gesture.Tap()
      .runOnJS(true)
      .onStart(touch => seekToPosition(getTouchedSec(touch))),
  );

  return (
    <View className="select-none flex-row items-center gap-3">
      <SeekTrack
        label={t('media.seek')}
        positionSec={positionSec}
        durationSec={durationSec}
        gesture={gesture}
        onChange={seekToPosition}
        onWidthChange={setWidth}
      >
        <View
          className="overflow-hidden rounded-full bg-white/30"
          style={{ height: draggedSec === null ? 3 : 8 }}
        >
          <View
            className="h-full bg-white"
            style={{ width: `${(positionSec / durationSec) * 100}%` }}
          />
        </View>
      </SeekTrack>
      <Text aria-hidden variant="small" color="white" style={{ fontVariant: ['tabular-nums'] }}>
        {formatDuration(positionSec)} / {formatDuration(Math.round(durationSec))}
      </Text>
    </View>
  );
}
