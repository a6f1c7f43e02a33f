import { REPORT_REASONS, type ReportReason } from '@afterglow/contract/moderation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Card, ListRow, Text } from '#shared/components';

export function ReasonList({
  onSelect,
}: {
  onSelect: (reason: ReportReason) => void;
}): ReactElement {
  const { t } = useTranslation('moderation');
  return (
    <ScrollView contentContainerClassName="gap-1 px-gutter pb-3">
      <Text variant="bodyStrong">{t('reasonStep.question')}</Text>
      <Text variant="caption" color="muted" className="mb-2">
        {t('reasonStep.anonymity')}
      </Text>
      <Card padding="rows">
        {REPORT_REASONS.map(reason => (
          <ListRow key={reason} label={t(`reasons.${reason}`)} onPress={() => onSelect(reason)} />
        ))}
      </Card>
    </ScrollView>
  );
}
