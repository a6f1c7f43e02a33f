import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gradient } from '#shared/components';
import { gradients } from '#shared/theme';

interface EdgeOverlayProps {
  edge: 'top' | 'bottom';
  className?: string;
  children: ReactNode;
}

/** Holds controls at an edge of full-screen media, inside the safe area and over a dark fade. */
export function EdgeOverlay({ edge, className, children }: EdgeOverlayProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isTop = edge === 'top';
  return (
    <View
      pointerEvents="box-none"
      className={clsx('absolute inset-x-0', isTop ? 'top-0 pb-24' : 'bottom-0 pt-28', className)}
      style={isTop ? { paddingTop: insets.top } : { paddingBottom: insets.bottom }}
    >
      <View pointerEvents="none" className="absolute inset-0">
        <Gradient colors={gradients.scrim} direction={isTop ? 'up' : 'down'} />
      </View>
      {children}
    </View>
  );
}
