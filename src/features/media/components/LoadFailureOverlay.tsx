import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Text } from '#shared/components';

interface LoadFailureOverlayProps {
  message: string;
  onRetry?: () => void;
}

/** Covers a photo or video that failed to load. */
export function LoadFailureOverlay({ message, onRetry }: LoadFailureOverlayProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-0 items-center justify-center gap-2 bg-scrim px-gutter"
    >
      <View pointerEvents="none">
        <Text variant="label" className="text-center">
          {message}
        </Text>
      </View>
      {onRetry && (
        <Button
          label={t('actions.retry')}
          variant="glass"
          size="small"
          icon="refresh"
          onPress={onRetry}
        />
      )}
    </View>
  );
}
