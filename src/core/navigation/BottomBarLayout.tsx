import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BottomOverlayProvider } from '#shared/components';
import { layout } from '#shared/theme';
import { FEATURES } from '../features';

const BAR_MARGIN = 8;

const styles = StyleSheet.create({
  bars: { position: 'absolute', left: layout.gutter, right: layout.gutter },
});

interface BottomBarLayoutProps {
  /** The space that the tab bar occupies above the bottom inset. */
  offset?: number;
  children: ReactNode;
}

/** Floats the features' bars over a screen, and tells the screen how much space to leave. */
export function BottomBarLayout({ offset = 0, children }: BottomBarLayoutProps): ReactElement {
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const [barsHeight, setBarsHeight] = useState(0);
  const overlayHeight = barsHeight > 0 ? offset + BAR_MARGIN + barsHeight : offset;

  return (
    <View className="flex-1">
      <BottomOverlayProvider height={overlayHeight}>{children}</BottomOverlayProvider>
      {isFocused && (
        <View
          style={[styles.bars, { bottom: insets.bottom + offset + BAR_MARGIN }]}
          onLayout={event => setBarsHeight(event.nativeEvent.layout.height)}
        >
          {FEATURES.map(({ BottomBar }, index) => BottomBar && <BottomBar key={index} />)}
        </View>
      )}
    </View>
  );
}
