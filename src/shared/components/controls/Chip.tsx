import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View, type PressableProps } from 'react-native';
import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

interface ChipProps extends Omit<PressableProps, 'children'> {
  label: string;
  icon?: IconName;
  /** When set, the chip is a checkbox. Pass `role="radio"` for a single choice. */
  isSelected?: boolean;
}

/** Without `onPress`, a static label. */
export function Chip({ label, icon, isSelected, className, ...props }: ChipProps): ReactElement {
  const color = isSelected ? 'onAccent' : 'secondary';
  const content = (
    <View
      className={clsx(
        'flex-row items-center gap-1.5 rounded-full',
        props.onPress ? 'min-h-9 px-4' : 'min-h-7 px-3',
        isSelected ? 'bg-accent' : 'bg-glass',
      )}
    >
      {icon && <Icon name={icon} size={15} color={isSelected ? 'onAccent' : 'accent'} />}
      <Text
        variant={props.onPress ? 'label' : 'small'}
        color={color}
        numberOfLines={1}
        className="shrink"
      >
        {label}
      </Text>
    </View>
  );
  if (!props.onPress) return <View className={className}>{content}</View>;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={isSelected}
      className={clsx('max-w-full justify-center rounded-full', className)}
      {...props}
    >
      {content}
    </Touchable>
  );
}
