import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, EmptyState, ListRow } from '#shared/components';
import { BlockOffer } from './BlockOffer';

interface ReportConfirmationProps {
  isDuplicate: boolean;
  authorId?: string;
  onBlocked: () => void;
  onViewReports: () => void;
}

export function ReportConfirmation({
  isDuplicate,
  authorId,
  onBlocked,
  onViewReports,
}: ReportConfirmationProps): ReactElement {
  const { t } = useTranslation('moderation');
  return (
    <View aria-live="polite">
      <EmptyState
        isCompact
        illustration="shield"
        title={t(isDuplicate ? 'sent.duplicateTitle' : 'sent.title')}
        message={t(isDuplicate ? 'sent.duplicateMessage' : 'sent.message')}
      />
      <Card padding="rows">
        {authorId ? <BlockOffer userId={authorId} onBlocked={onBlocked} /> : null}
        <ListRow icon="flag-outline" label={t('sent.viewReports')} onPress={onViewReports} />
      </Card>
    </View>
  );
}
