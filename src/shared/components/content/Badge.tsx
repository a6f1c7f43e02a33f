import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../primitives/Text';

const MAX_DISPLAYED_COUNT = 99;

interface BadgeProps {
  count: number;
  isMuted?: boolean;
  className?: string;
}

export function Badge({ count, isMuted = false, className }: BadgeProps): ReactElement | null {
  if (count <= 0) return null;
  return (
    <View
      className={clsx(
        'min-h-5 min-w-5 items-center justify-center rounded-full px-1.5',
        isMuted ? 'bg-surface-highest' : 'bg-accent',
        className,
      )}
    >
      <Text variant="small" color={isMuted ? 'secondary' : 'onAccent'} maxFontSizeMultiplier={1.3}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}
