import { useState } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { durations, radii } from '#shared/theme';

const HOLD_DELAY_MS = 250;
const PREVIOUS_ZONE_SHARE = 0.3;
const SWIPE_DISTANCE = 90;
const SWIPE_VELOCITY = 900;

interface StoryGestureHandlers {
  /** `step` is 1 for forward and -1 for back. */
  onTap: (step: number) => void;
  onSwipeSideways: (step: number) => void;
  onSwipeDown: () => void;
}

interface StoryGestures {
  gesture: ComposedGesture;
  dragStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  /** A finger rests on the story or drags it. */
  isHeld: boolean;
}

export function useStoryGestures({
  onTap,
  onSwipeSideways,
  onSwipeDown,
}: StoryGestureHandlers): StoryGestures {
  const { width, height } = useWindowDimensions();
  const [isPressed, setIsPressed] = useState(false);
  const [isDragged, setIsDragged] = useState(false);
  const offsetY = useSharedValue(0);

  const pan = Gesture.Pan()
    .minDistance(12)
    .onStart(() => {
      scheduleOnRN(setIsDragged, true);
    })
    .onUpdate(({ translationY }) => {
      offsetY.set(Math.max(0, translationY));
    })
    .onEnd(({ translationX, translationY, velocityY }) => {
      const isSideways = Math.abs(translationX) > Math.abs(translationY);
      if (!isSideways && (translationY > SWIPE_DISTANCE || velocityY > SWIPE_VELOCITY)) {
        scheduleOnRN(onSwipeDown);
        return;
      }
      offsetY.set(withTiming(0, { duration: durations.fast }));
      scheduleOnRN(setIsDragged, false);
      if (isSideways && Math.abs(translationX) > SWIPE_DISTANCE)
        scheduleOnRN(onSwipeSideways, -Math.sign(translationX));
    });
  const longPress = Gesture.LongPress()
    .minDuration(HOLD_DELAY_MS)
    .runOnJS(true)
    .onStart(() => setIsPressed(true))
    .onFinalize(() => setIsPressed(false));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x }) => onTap(x < width * PREVIOUS_ZONE_SHARE ? -1 : 1));

  const dragStyle = useAnimatedStyle<ViewStyle>(() => ({
    borderRadius: Math.min(radii.sheet, offsetY.get() / 2),
    transform: [{ translateY: offsetY.get() }, { scale: 1 - offsetY.get() / (3 * height) }],
  }));

  return {
    gesture: Gesture.Race(Gesture.Simultaneous(pan, longPress), tap),
    dragStyle,
    isHeld: isPressed || isDragged,
  };
}
