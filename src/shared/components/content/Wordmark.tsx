import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../primitives/Text';
import { Logo } from './Logo';

/** The logo beside the app's name. `size` is the font size. */
export function Wordmark({ size = 22 }: { size?: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2">
      <Logo size={size * 1.25} />
      <Text
        variant="title"
        allowFontScaling={false}
        style={{ fontSize: size, lineHeight: size * 1.35 }}
      >
        {t('appName')}
      </Text>
    </View>
  );
}
