import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type PressableProps } from 'react-native';
import type { ColorName } from '#shared/theme';
import { Badge } from '../content/Badge';
import { Gradient } from '../primitives/Gradient';
import { Icon, type IconName } from '../primitives/Icon';
import { Spinner } from '../primitives/Spinner';
import { Touchable } from '../primitives/Touchable';
import { BUTTON_VARIANTS, type ButtonVariant } from './variants';

const SIZES = {
  small: { className: 'h-9 w-9', iconSize: 18 },
  medium: { className: 'h-11 w-11', iconSize: 22 },
  large: { className: 'h-14 w-14', iconSize: 28 },
};

export interface IconButtonProps extends Omit<PressableProps, 'children'> {
  icon: IconName;
  /** The accessible name. */
  label: string;
  variant?: ButtonVariant;
  size?: keyof typeof SIZES;
  color?: ColorName;
  badgeCount?: number;
  isLoading?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  size = 'medium',
  color,
  badgeCount = 0,
  isLoading = false,
  disabled,
  className,
  ...props
}: IconButtonProps): ReactElement {
  const { t } = useTranslation();
  const { className: variantClassName, contentColor } = BUTTON_VARIANTS[variant];
  const iconColor = color ?? (variant === 'plain' ? 'foreground' : contentColor);
  return (
    <Touchable
      aria-label={badgeCount > 0 ? t('badgeLabel', { label, count: badgeCount }) : label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      className={clsx('items-center justify-center rounded-full', className)}
      {...props}
    >
      <View
        aria-hidden
        className={clsx(
          'items-center justify-center overflow-hidden rounded-full',
          SIZES[size].className,
          variantClassName,
        )}
      >
        {variant === 'gradient' && <Gradient />}
        {isLoading ? (
          <Spinner color={iconColor} />
        ) : (
          <Icon name={icon} size={SIZES[size].iconSize} color={iconColor} />
        )}
      </View>
      <Badge count={badgeCount} className="absolute right-0 top-0" />
    </Touchable>
  );
}
