import { clsx } from 'clsx';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';
import { buildTimeSliderProps } from '#features/media';
import { layout } from '#shared/theme';
import { moveTrimTarget, type TrimRange, type TrimTarget } from '../services/trimRange';
import { Filmstrip } from './Filmstrip';

const HANDLE_WIDTH = 16;
// The handles lie outside the range, so they never overlap however short it is.
const TRACK_INSET = layout.gutter + HANDLE_WIDTH;
const ADJUSTMENT_STEP_SEC = 1;

interface TrimBarProps {
  uri: string;
  durationSec: number;
  range: TrimRange;
  positionSec: number;
  isTooLong: boolean;
  onChange: (range: TrimRange, target: TrimTarget) => void;
  onChangeEnd: () => void;
}

export function TrimBar({
  uri,
  durationSec,
  range,
  positionSec,
  isTooLong,
  onChange,
  onChangeEnd,
}: TrimBarProps): ReactElement {
  const { t } = useTranslation('composer');
  const [trackWidth, setTrackWidth] = useState(0);
  const dragOriginRef = useRef({ range, absoluteX: 0 });
  const pointsPerSecond = trackWidth / durationSec;
  const startX = range.startSec * pointsPerSecond;
  const endX = range.endSec * pointsPerSecond;

  function createDragGesture(target: TrimTarget): PanGesture {
    return Gesture.Pan()
      .minDistance(0)
      .runOnJS(true)
      .onBegin(({ absoluteX }) => {
        dragOriginRef.current = { range, absoluteX };
      })
      .onUpdate(({ absoluteX }) => {
        const origin = dragOriginRef.current;
        const deltaSec = (absoluteX - origin.absoluteX) / pointsPerSecond;
        onChange(moveTrimTarget(origin.range, target, deltaSec, durationSec), target);
      })
      .onEnd(onChangeEnd);
  }

  function renderHandle(target: 'start' | 'end'): ReactElement {
    const isStart = target === 'start';
    const handleSec = isStart ? range.startSec : range.endSec;
    const sliderProps = buildTimeSliderProps({
      label: t(`trim.${target}`),
      positionSec: handleSec,
      durationSec,
      stepSec: ADJUSTMENT_STEP_SEC,
      onChange(targetSec) {
        onChange(moveTrimTarget(range, target, targetSec - handleSec, durationSec), target);
        onChangeEnd();
      },
    });
    return (
      <GestureDetector gesture={createDragGesture(target)}>
        <View
          {...sliderProps}
          className={clsx('absolute inset-y-0 flex-row', isStart && 'justify-end')}
          style={{
            width: layout.touchTarget,
            left: TRACK_INSET + (isStart ? startX - layout.touchTarget : endX),
          }}
        >
          <View
            className={clsx(
              'items-center justify-center',
              isStart ? 'rounded-l-lg' : 'rounded-r-lg',
              isTooLong ? 'bg-danger' : 'bg-accent',
            )}
            style={{ width: HANDLE_WIDTH }}
          >
            <View className="h-5 w-[3px] rounded-full bg-on-accent" />
          </View>
        </View>
      </GestureDetector>
    );
  }

  return (
    <View className="h-14 overflow-hidden">
      <View
        className="flex-1 overflow-hidden rounded bg-surface-highest"
        style={{ marginHorizontal: TRACK_INSET }}
        onLayout={event => setTrackWidth(event.nativeEvent.layout.width)}
      >
        <Filmstrip uri={uri} durationSec={durationSec} />
        <View className="absolute inset-y-0 left-0 bg-scrim" style={{ width: startX }} />
        <View className="absolute inset-y-0 right-0 bg-scrim" style={{ left: endX }} />
      </View>
      <GestureDetector gesture={createDragGesture('window')}>
        <View
          testID="trim-window"
          className={clsx(
            'absolute inset-y-0 border-y-[3px]',
            isTooLong ? 'border-danger' : 'border-accent',
          )}
          style={{ left: TRACK_INSET + startX, width: endX - startX }}
        >
          <View
            className="absolute inset-y-0 w-0.5 bg-white"
            style={{ left: clamp(positionSec * pointsPerSecond, startX, endX) - startX }}
          />
        </View>
      </GestureDetector>
      {renderHandle('start')}
      {renderHandle('end')}
    </View>
  );
}
