import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { colors } from '#shared/theme';

// More bars would be too thin to read, so a longer sequence is shown in groups.
const MAX_BAR_COUNT = 24;

const styles = StyleSheet.create({
  fill: { flex: 1, backgroundColor: colors.white, transformOrigin: 'left' },
});

interface StoryProgressProps {
  storyCount: number;
  currentIndex: number;
  progress: SharedValue<number>;
}

export function StoryProgress({
  storyCount,
  currentIndex,
  progress,
}: StoryProgressProps): ReactElement {
  const currentStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));
  const currentBarIndex = currentIndex % MAX_BAR_COUNT;
  const barCount = Math.min(MAX_BAR_COUNT, storyCount - (currentIndex - currentBarIndex));
  return (
    <View className="flex-row gap-1 px-3 py-2">
      {Array.from({ length: barCount }, (_value, barIndex) => (
        <View key={barIndex} className="h-[3px] flex-1 overflow-hidden rounded-full bg-white/30">
          {barIndex < currentBarIndex && <View style={styles.fill} />}
          {barIndex === currentBarIndex && <Animated.View style={[styles.fill, currentStyle]} />}
        </View>
      ))}
    </View>
  );
}
