import {
  MAX_NOTE_CHARACTERS,
  type newReportSchema,
  type NewReport,
} from '@afterglow/contract/moderation';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { z } from 'zod';
import { Card, FormField, Icon, ListRow, Text } from '#shared/components';

const EMERGENCY_REASONS: NewReport['reason'][] = ['childSafety', 'selfHarm'];

interface ReportDetailsProps {
  control: Control<z.input<typeof newReportSchema>, unknown, NewReport>;
  onChangeReason: () => void;
}

export function ReportDetails({ control, onChangeReason }: ReportDetailsProps): ReactElement {
  const { t } = useTranslation('moderation');
  const [reason, targetType] = useWatch({ control, name: ['reason', 'targetType'] });
  return (
    <View className="gap-4">
      <Card padding="rows">
        <ListRow
          label={t(`reasons.${reason}`)}
          value={t('noteStep.changeReason')}
          onPress={onChangeReason}
        />
      </Card>
      {EMERGENCY_REASONS.includes(reason) && (
        <View className="rounded-card bg-danger-soft p-4">
          <Text variant="caption" color="danger">
            {t('noteStep.emergency')}
          </Text>
        </View>
      )}
      <FormField
        control={control}
        name="note"
        label={t('noteStep.label')}
        maxCharacters={MAX_NOTE_CHARACTERS}
        multiline
      />
      <View className="flex-row gap-2">
        <Icon name="lock-closed-outline" size={16} color="muted" />
        <Text variant="caption" color="muted" className="flex-1">
          {t(`noteStep.evidence.${targetType}`)}
        </Text>
      </View>
    </View>
  );
}
