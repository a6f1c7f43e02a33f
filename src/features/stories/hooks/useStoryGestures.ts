import { useState } from 'react';
import { useWindowDimensions, type PressableProps, type ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { durations, radii } from '#shared/theme';

const HOLD_DELAY_MS = 300;
const PREVIOUS_ZONE_SHARE = 0.3;
const SWIPE_DISTANCE = 90;
const SWIPE_VELOCITY = 900;

interface StoryGestureHandlers {
  /** `step` is 1 for forward and -1 for back. */
  onTap: (step: number) => void;
  onHorizontalSwipe: (step: number) => void;
  onSwipeDown: () => void;
}

interface StoryGestures {
  panGesture: PanGesture;
  /** Taps go through a Pressable, so that a button above the story takes its own presses. */
  pressableProps: PressableProps;
  dragStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  /** A finger rests on the story or drags it. */
  isHeld: boolean;
}

export function useStoryGestures({
  onTap,
  onHorizontalSwipe,
  onSwipeDown,
}: StoryGestureHandlers): StoryGestures {
  const { width, height } = useWindowDimensions();
  const [isPressed, setIsPressed] = useState(false);
  const [isDragged, setIsDragged] = useState(false);
  const hasTouchMoved = useSharedValue(false);
  const offsetY = useSharedValue(0);

  const panGesture = Gesture.Pan()
    .minDistance(12)
    .onBegin(() => {
      hasTouchMoved.set(false);
    })
    .onStart(() => {
      hasTouchMoved.set(true);
      scheduleOnRN(setIsDragged, true);
    })
    .onUpdate(({ translationY }) => {
      offsetY.set(Math.max(0, translationY));
    })
    .onEnd(({ translationX, translationY, velocityY }) => {
      const isHorizontal = Math.abs(translationX) > Math.abs(translationY);
      if (!isHorizontal && (translationY > SWIPE_DISTANCE || velocityY > SWIPE_VELOCITY)) {
        scheduleOnRN(onSwipeDown);
        return;
      }
      offsetY.set(withTiming(0, { duration: durations.fast }));
      scheduleOnRN(setIsDragged, false);
      if (isHorizontal && Math.abs(translationX) > SWIPE_DISTANCE) {
        scheduleOnRN(onHorizontalSwipe, -Math.sign(translationX));
      }
    });

  const pressableProps: PressableProps = {
    delayLongPress: HOLD_DELAY_MS,
    onLongPress: () => setIsPressed(true),
    onPressOut: () => setIsPressed(false),
    onPress: ({ nativeEvent }) => {
      if (!hasTouchMoved.get()) onTap(nativeEvent.pageX < width * PREVIOUS_ZONE_SHARE ? -1 : 1);
    },
  };

  const dragStyle = useAnimatedStyle<ViewStyle>(() => ({
    borderRadius: Math.min(radii.sheet, offsetY.get() / 2),
    transform: [{ translateY: offsetY.get() }, { scale: 1 - offsetY.get() / (3 * height) }],
  }));

  return { panGesture, pressableProps, dragStyle, isHeld: isPressed || isDragged };
}
