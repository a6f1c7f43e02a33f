import { clsx } from 'clsx';
import { useCallback, useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useRenewableUrl } from '#shared/components';
import { createImageSource } from '#shared/device';

const PLACEHOLDER_BLUR_RADIUS = 12;

interface MediaImageProps {
  url: string | null;
  placeholder?: string | null;
  fit?: 'cover' | 'contain';
  /** The accessible name. Without it the picture is decorative. */
  label?: string;
  /** Without `className` and `style`, the picture fills its parent. */
  className?: string;
  style?: StyleProp<ViewStyle>;
  onLoad?: () => void;
  /** Called when the picture fails to load, also with a renewed URL. */
  onFailure?: () => void;
}

export function MediaImage({
  url,
  placeholder,
  fit = 'cover',
  label,
  className,
  style,
  onLoad,
  onFailure,
}: MediaImageProps): ReactElement {
  const { uri, handleError } = useRenewableUrl(url ?? '');
  const [loadedUri, setLoadedUri] = useState<string | null>(null);
  const isLoaded = uri !== null && loadedUri === uri;
  const handleLoad = useCallback(() => setLoadedUri(uri), [uri]);

  const reportLoad = useEffectEvent(() => onLoad?.());
  useEffect(() => {
    if (loadedUri) reportLoad();
  }, [loadedUri]);

  const reportFailure = useEffectEvent(() => onFailure?.());
  useEffect(() => {
    if (uri === null) reportFailure();
  }, [uri]);

  return (
    <View
      pointerEvents="none"
      accessible={label !== undefined}
      role={label ? 'img' : undefined}
      aria-label={label}
      className={clsx('overflow-hidden', className ?? (!style && 'absolute inset-0'))}
      style={style}
    >
      {placeholder && !isLoaded ? (
        <Image
          source={{ uri: placeholder }}
          blurRadius={PLACEHOLDER_BLUR_RADIUS}
          resizeMode={fit}
          fadeDuration={0}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {uri ? (
        // The key stops a recycled list row from showing its previous picture.
        <Image
          key={uri}
          accessibilityIgnoresInvertColors
          source={createImageSource(uri)}
          resizeMode={fit}
          fadeDuration={0}
          style={StyleSheet.absoluteFill}
          onLoad={handleLoad}
          onError={handleError}
        />
      ) : null}
    </View>
  );
}
