import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View, type PressableProps } from 'react-native';
import { Gradient } from '../primitives/Gradient';
import { Icon, type IconName } from '../primitives/Icon';
import { Spinner } from '../primitives/Spinner';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { BUTTON_VARIANTS, type ButtonVariant } from './variants';

const SIZE_CLASSES = { small: 'min-h-9 px-4', medium: 'min-h-12 px-5', large: 'min-h-14 px-6' };

export interface ButtonProps extends Omit<PressableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  size?: keyof typeof SIZE_CLASSES;
  icon?: IconName;
  isLoading?: boolean;
}

export function Button({
  label,
  variant = 'gradient',
  size = 'medium',
  icon,
  isLoading = false,
  disabled,
  className,
  ...props
}: ButtonProps): ReactElement {
  const { className: variantClassName, contentColor } = BUTTON_VARIANTS[variant];
  const isSmall = size === 'small';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      className={clsx('justify-center rounded-full', className)}
      {...props}
    >
      <View
        className={clsx(
          'justify-center overflow-hidden rounded-full py-1',
          SIZE_CLASSES[size],
          variantClassName,
        )}
      >
        {variant === 'gradient' && <Gradient />}
        <View
          className={clsx('flex-row items-center justify-center gap-2', isLoading && 'opacity-0')}
        >
          {icon && <Icon name={icon} size={isSmall ? 16 : 20} color={contentColor} />}
          <Text
            variant={isSmall ? 'label' : 'bodyStrong'}
            color={contentColor}
            className="shrink text-center"
          >
            {label}
          </Text>
        </View>
        {isLoading && (
          <View aria-hidden className="absolute inset-0 items-center justify-center">
            <Spinner color={contentColor} />
          </View>
        )}
      </View>
    </Touchable>
  );
}
