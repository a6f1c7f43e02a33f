import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text } from '#shared/components';

export function AiNotice(): ReactElement {
  const { t } = useTranslation('companion');
  return (
    <View className="flex-row items-center gap-3 rounded-card bg-surface-low px-4 py-3">
      <Icon name="information-circle-outline" size={20} color="accent" />
      <Text variant="caption" color="secondary" className="flex-1">
        {t('notice')}
      </Text>
    </View>
  );
}
