import { useState, type ReactElement, type ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import { PreviewFrame } from './PreviewFrame';

export function PhotoPreview({ uri, overlay }: { uri: string; overlay: ReactNode }): ReactElement {
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <PreviewFrame isUnavailable={hasFailed}>
      {!hasFailed && (
        <Image
          accessibilityIgnoresInvertColors
          source={{ uri }}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
          onError={() => setHasFailed(true)}
        />
      )}
      {overlay}
    </PreviewFrame>
  );
}
