import { DAILY_AI_MESSAGE_LIMIT } from '@afterglow/contract/companion';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text } from '#shared/components';
import { formatDateTime } from '#shared/format';

export function LimitNotice({ resetsAt }: { resetsAt: string }): ReactElement {
  const { t } = useTranslation('companion');
  return (
    <View
      role="status"
      className="flex-row items-center gap-3 rounded-card bg-surface-high px-4 py-3"
    >
      <Icon name="moon" size={20} color="accent" />
      <View className="flex-1">
        <Text variant="label">{t('limit.title', { limit: DAILY_AI_MESSAGE_LIMIT })}</Text>
        <Text variant="caption" color="secondary">
          {t('limit.resets', { time: formatDateTime(resetsAt) })}
        </Text>
      </View>
    </View>
  );
}
