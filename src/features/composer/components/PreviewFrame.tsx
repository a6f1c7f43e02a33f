import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text } from '#shared/components';

interface PreviewFrameProps {
  /** The phone cannot decode the file. The server reads more formats, so it can still be shared. */
  isUnavailable: boolean;
  children: ReactNode;
}

export function PreviewFrame({ isUnavailable, children }: PreviewFrameProps): ReactElement {
  const { t } = useTranslation('composer');
  return (
    <View className="mx-gutter flex-1 items-center justify-center overflow-hidden rounded-card bg-background-deep">
      {isUnavailable && (
        <View className="items-center gap-2 px-gutter">
          <Icon name="eye-off-outline" size={28} color="muted" />
          <Text variant="caption" color="muted" className="text-center">
            {t('preview.unavailable')}
          </Text>
        </View>
      )}
      {children}
    </View>
  );
}
