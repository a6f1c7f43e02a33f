import type { StreamMode } from '@afterglow/contract/streaming';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Text, Touchable, type IconName } from '#shared/components';
import type { ColorName } from '#shared/theme';
import { SURFACE_CLASSES } from './surfaces';

interface HeaderPillProps {
  mode: StreamMode;
  icon: IconName;
  iconColor?: ColorName;
  text: string;
  /** The accessible name, when `text` is not enough. */
  label?: string;
  onPress: () => void;
}

export function HeaderPill({
  mode,
  icon,
  iconColor = 'white',
  text,
  label = text,
  onPress,
}: HeaderPillProps): ReactElement {
  return (
    <Touchable aria-label={label} className="shrink justify-center" onPress={onPress}>
      <View
        className={clsx(
          'flex-row items-center gap-1.5 rounded-full px-2.5 py-1',
          SURFACE_CLASSES[mode],
        )}
      >
        <Icon name={icon} size={14} color={iconColor} />
        <Text variant="label" color="white" numberOfLines={1} className="shrink">
          {text}
        </Text>
      </View>
    </Touchable>
  );
}
