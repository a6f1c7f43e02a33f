import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text } from '#shared/components';
import { CrisisSupport } from './CrisisSupport';

export function CrisisCard(): ReactElement {
  const { t } = useTranslation('companion');
  return (
    <View aria-live="polite" className="gap-2 rounded-card bg-surface-high px-4 pb-1 pt-4">
      <View className="flex-row items-center gap-2">
        <Icon name="heart" size={20} color="accent" />
        <Text role="heading" variant="heading" className="flex-1">
          {t('crisis.title')}
        </Text>
      </View>
      <CrisisSupport />
    </View>
  );
}
