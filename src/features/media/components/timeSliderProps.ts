import type { ViewProps } from 'react-native';
import { formatDuration } from '#shared/format';

export interface TimeSliderOptions {
  label: string;
  positionSec: number;
  durationSec: number;
  stepSec: number;
  /** The position can lie outside the duration. */
  onChange: (positionSec: number) => void;
}

/** Lets a screen reader read and adjust a position that sighted users drag. */
export function buildTimeSliderProps({
  label,
  positionSec,
  durationSec,
  stepSec,
  onChange,
}: TimeSliderOptions): ViewProps {
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': Math.round(durationSec),
    'aria-valuenow': Math.round(positionSec),
    'aria-valuetext': formatDuration(positionSec),
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) =>
      onChange(positionSec + (nativeEvent.actionName === 'increment' ? stepSec : -stepSec)),
  };
}
