import { useImperativeHandle, type ReactElement, type Ref } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { Icon } from '#shared/components';
import { durations } from '#shared/theme';

export interface HeartBurstHandle {
  play(): void;
}

/** The large heart that confirms a double tap, centred in its parent. */
export function HeartBurst({ ref }: { ref: Ref<HeartBurstHandle> }): ReactElement {
  const scale = useSharedValue(0);
  const style = useAnimatedStyle(() => ({
    opacity: Math.min(1, scale.get()),
    transform: [{ scale: scale.get() }],
  }));

  useImperativeHandle(ref, () => ({
    play() {
      scale.set(
        withSequence(
          withTiming(1.2, { duration: durations.fast }),
          withTiming(1, { duration: durations.fast }),
          withDelay(durations.slow, withTiming(0, { duration: durations.normal })),
        ),
      );
    },
  }));

  return (
    <View pointerEvents="none" className="absolute inset-0 items-center justify-center">
      <Animated.View style={style}>
        <Icon name="heart" size={104} color="like" />
      </Animated.View>
    </View>
  );
}
