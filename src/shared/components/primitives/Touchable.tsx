import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** The base of every control: a button role, a 44-point target and a pressed state. */
export function Touchable({ className, disabled, ...props }: PressableProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Pressable
      role="button"
      disabled={disabled}
      className={clsx(
        'min-h-touch min-w-touch',
        isMotionReduced ? 'active:opacity-70' : 'active:pressed',
        disabled && !props['aria-busy'] && 'opacity-40',
        className,
      )}
      {...props}
    />
  );
}
