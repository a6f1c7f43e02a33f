import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GradientViewProps } from '#shared/device';
import { FILL_PARENT_STYLE, styles } from './viewStyles';

export function GradientView({
  colors,
  locations,
  start = { x: 0.5, y: 0 },
  end = { x: 0.5, y: 1 },
  style,
}: GradientViewProps): ReactElement {
  const gradientId = useId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.surface, style]}>
      <svg style={FILL_PARENT_STYLE}>
        <linearGradient id={gradientId} x1={start.x} y1={start.y} x2={end.x} y2={end.y}>
          {colors.map((color, index) => (
            <stop
              key={index}
              offset={locations?.[index] ?? index / Math.max(1, colors.length - 1)}
              stopColor={color}
            />
          ))}
        </linearGradient>
        <rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </svg>
    </View>
  );
}
