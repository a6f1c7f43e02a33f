import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../controls/IconButton';
import { Text } from '../primitives/Text';

interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  /** The large title of a tab's root screen, which has no back control by default. */
  isLarge?: boolean;
  leading?: 'back' | 'close' | 'none';
  actions?: ReactNode;
  /** Custom content instead of the title. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  isLarge = false,
  leading = isLarge ? 'none' : 'back',
  actions,
  children,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View
      className={clsx(
        'min-h-14 flex-row items-center gap-1 pr-3',
        leading === 'none' ? 'pl-gutter' : 'pl-3',
        isLarge && 'pb-3 pt-4',
      )}
    >
      {leading !== 'none' && (
        <IconButton
          icon={leading === 'back' ? 'arrow-back' : 'close'}
          label={t(`actions.${leading}`)}
          onPress={() => navigation.goBack()}
        />
      )}
      <View className="flex-1">
        {children}
        {title ? (
          <Text
            role="heading"
            variant={isLarge ? 'display' : 'heading'}
            numberOfLines={1}
            className="text-left"
          >
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="caption" color="muted" numberOfLines={1} className="text-left">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
}
