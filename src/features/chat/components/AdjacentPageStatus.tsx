import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Spinner, Text } from '#shared/components';
import { useIsOnline } from '#shared/connectivity';
import type { AdjacentPage } from '../hooks/useAdjacentPage';

export function AdjacentPageStatus({ page }: { page: AdjacentPage }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!isOnline)
    return (
      <Text variant="caption" color="muted">
        {t('states.offlineMore')}
      </Text>
    );
  if (page.hasFailed)
    return (
      <Button label={t('actions.retry')} variant="glass" size="small" onPress={page.loadPage} />
    );
  return <Spinner />;
}
