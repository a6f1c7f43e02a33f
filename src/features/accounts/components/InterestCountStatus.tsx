import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '#shared/components';

export function InterestCountStatus({
  missingCount,
}: {
  missingCount: number;
}): ReactElement | null {
  const { t } = useTranslation('accounts');
  if (missingCount === 0) return null;
  return (
    <Text aria-live="polite" variant="label" color="accent" className="text-center">
      {t('onboarding.missingInterests', { count: missingCount })}
    </Text>
  );
}
