import type { Report } from '@afterglow/contract/moderation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Icon, Text } from '#shared/components';
import { formatDate } from '#shared/format';

const STATE_STYLES = {
  open: { icon: 'time-outline', color: 'secondary' },
  actioned: { icon: 'shield-checkmark', color: 'accent' },
  dismissed: { icon: 'remove-circle-outline', color: 'muted' },
} as const;

export function ReportCard({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation('moderation');
  const { targetType, reason, note, state, createdAt } = report;
  const { icon, color } = STATE_STYLES[state];
  return (
    <Card className="mb-3 gap-3">
      <View>
        <Text variant="bodyStrong">{t(`reasons.${reason}`)}</Text>
        <Text variant="caption" color="muted">
          {t(`targets.${targetType}`)} · {formatDate(createdAt)}
        </Text>
      </View>
      {note ? <Text color="secondary">{note}</Text> : null}
      <View className="flex-row gap-2 rounded-field bg-glass p-3">
        <Icon name={icon} size={18} color={color} />
        <View className="flex-1 gap-0.5">
          <Text variant="label" color={color}>
            {t(`ownReports.states.${state}`)}
          </Text>
          <Text variant="caption" color="secondary">
            {t(`ownReports.outcomes.${state}`)}
          </Text>
        </View>
      </View>
    </Card>
  );
}
