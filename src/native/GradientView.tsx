import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import type { GradientViewProps } from '#shared/device';

export function GradientView({
  colors,
  locations,
  start,
  end,
  style,
}: GradientViewProps): ReactElement {
  return (
    <LinearGradient
      pointerEvents="none"
      colors={[...colors]}
      locations={locations && [...locations]}
      start={start}
      end={end}
      style={[StyleSheet.absoluteFill, style]}
    />
  );
}
