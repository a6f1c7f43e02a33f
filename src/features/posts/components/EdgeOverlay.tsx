import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gradient } from '#shared/components';
import { colors, gradients } from '#shared/theme';

// The least opacity at which links over a white picture meet WCAG AA contrast.
const CONTENT_ALPHA = 'b8';
// Eased steps, because a linear fade shows a line at each end.
const FADE_COLORS = ['00', '0e', '30', '5c', '88', 'aa', CONTENT_ALPHA].map(
  alpha => colors.backgroundDeep + alpha,
);
const EDGE_COLORS = [colors.backgroundDeep + CONTENT_ALPHA, gradients.scrim[1]];

interface EdgeOverlayProps {
  edge: 'top' | 'bottom';
  className?: string;
  children: ReactNode;
}

/** Holds controls at an edge of full-screen media, on a scrim that keeps text legible over white. */
export function EdgeOverlay({ edge, className, children }: EdgeOverlayProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isTop = edge === 'top';
  const direction = isTop ? 'up' : 'down';
  return (
    <View
      pointerEvents="box-none"
      className={clsx('absolute inset-x-0', isTop ? 'top-0 pb-24' : 'bottom-0 pt-24', className)}
      style={isTop ? { paddingTop: insets.top } : { paddingBottom: insets.bottom }}
    >
      <View pointerEvents="none" className={clsx('absolute inset-0', isTop && 'flex-col-reverse')}>
        <View className="h-24">
          <Gradient colors={FADE_COLORS} direction={direction} />
        </View>
        <View className="flex-1">
          <Gradient colors={EDGE_COLORS} direction={direction} />
        </View>
      </View>
      {children}
    </View>
  );
}
