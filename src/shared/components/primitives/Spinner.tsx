import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { colors, type ColorName } from '#shared/theme';

interface SpinnerProps {
  color?: ColorName;
  size?: 'small' | 'large';
}

export function Spinner({ color = 'accent', size = 'small' }: SpinnerProps): ReactElement {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t('states.loading')} color={colors[color]} size={size} />;
}
