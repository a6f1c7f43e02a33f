import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector, type ComposedGesture } from 'react-native-gesture-handler';
import { buildTimeSliderProps, type TimeSliderOptions } from './timeSliderProps';

const SEEK_STEP_SEC = 5;

interface SeekTrackProps extends Omit<TimeSliderOptions, 'stepSec'> {
  gesture: ComposedGesture;
  onWidthChange: (width: number) => void;
  children: ReactNode;
}

/** The touch target and screen reader control around a drawing of the playback position. */
export function SeekTrack({
  gesture,
  onWidthChange,
  children,
  ...slider
}: SeekTrackProps): ReactElement {
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        {...buildTimeSliderProps({ ...slider, stepSec: SEEK_STEP_SEC })}
        className="min-h-touch flex-1 justify-center"
        onLayout={event => onWidthChange(event.nativeEvent.layout.width)}
      >
        {children}
      </View>
    </GestureDetector>
  );
}
