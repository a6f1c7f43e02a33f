import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { Icon, Text } from '#shared/components';
import { useStillUri } from '../hooks/useStillUri';
import type { DraftItem } from '../services/draft';

const BACKDROP_BLUR_RADIUS = 32;
const BACKDROP_STYLE = [StyleSheet.absoluteFill, { opacity: 0.4 }];

interface PreviewFrameProps {
  item: DraftItem;
  /** The phone cannot decode the file. The server reads more formats, so it can still be shared. */
  isUnavailable: boolean;
  children: ReactNode;
}

export function PreviewFrame({ item, isUnavailable, children }: PreviewFrameProps): ReactElement {
  const { t } = useTranslation('composer');
  const stillUri = useStillUri(item, item.uri);
  return (
    <View className="mx-gutter flex-1 items-center justify-center overflow-hidden rounded-card bg-background-deep">
      {stillUri ? (
        <Image
          source={{ uri: stillUri }}
          blurRadius={BACKDROP_BLUR_RADIUS}
          style={BACKDROP_STYLE}
        />
      ) : null}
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
