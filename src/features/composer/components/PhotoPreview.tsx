import { useState, type ReactElement, type ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import type { DraftItem } from '../services/draft';
import { PreviewFrame } from './PreviewFrame';

export function PhotoPreview({
  item,
  overlay,
}: {
  item: DraftItem;
  overlay: ReactNode;
}): ReactElement {
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <PreviewFrame item={item} isUnavailable={hasFailed}>
      {!hasFailed && (
        <Image
          accessibilityIgnoresInvertColors
          source={{ uri: item.uri }}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
          onError={() => setHasFailed(true)}
        />
      )}
      {overlay}
    </PreviewFrame>
  );
}
