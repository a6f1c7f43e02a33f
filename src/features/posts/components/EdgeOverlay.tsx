import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gradient } from '#shared/components';
import { colors, gradients } from '#shared/theme';

const FADE_COLORS = [gradients.scrim[0], colors.scrim];

interface EdgeOverlayProps {
  edge: 'top' | 'bottom';
  className?: string;
  children: ReactNode;
}

/** Holds controls at an edge of full-screen media, on a scrim that keeps text legible over white. */
export function EdgeOverlay({ edge, className, children }: EdgeOverlayProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isTop = edge === 'top';
  return (
    <View
      pointerEvents="box-none"
      className={clsx('absolute inset-x-0', isTop ? 'top-0 pb-16' : 'bottom-0 pt-16', className)}
      style={isTop ? { paddingTop: insets.top } : { paddingBottom: insets.bottom }}
    >
      <View pointerEvents="none" className={clsx('absolute inset-0', isTop && 'flex-col-reverse')}>
        <View className="h-20">
          <Gradient colors={FADE_COLORS} direction={isTop ? 'up' : 'down'} />
        </View>
        <View className="flex-1 bg-scrim" />
      </View>
      {children}
    </View>
  );
}
