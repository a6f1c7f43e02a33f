import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { Touchable } from '../primitives/Touchable';

const PADDING_CLASSES = { normal: 'p-4', rows: 'px-4 py-1.5', none: '' };

interface CardProps extends ViewProps {
  /** Use `rows` around ListRow, SwitchRow and OptionGroup. */
  padding?: keyof typeof PADDING_CLASSES;
  onPress?: () => void;
}

export function Card({
  padding = 'normal',
  className,
  onPress,
  ...props
}: CardProps): ReactElement {
  const cardClassName = clsx(
    'overflow-hidden rounded-card bg-glass',
    PADDING_CLASSES[padding],
    className,
  );
  if (!onPress) return <View className={cardClassName} {...props} />;
  return <Touchable className={cardClassName} onPress={() => onPress()} {...props} />;
}
