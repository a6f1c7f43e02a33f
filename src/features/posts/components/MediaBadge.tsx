import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Text, type IconName } from '#shared/components';

interface MediaBadgeProps {
  icon?: IconName;
  label: string;
  /** Positions the badge in its parent. */
  className: string;
}

export function MediaBadge({ icon, label, className }: MediaBadgeProps): ReactElement {
  return (
    <View
      aria-hidden
      pointerEvents="none"
      className={clsx(
        'absolute flex-row items-center gap-1 rounded-full bg-scrim px-2 py-1',
        className,
      )}
    >
      {icon && <Icon name={icon} size={12} color="white" />}
      <Text variant="small" color="white" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </View>
  );
}
