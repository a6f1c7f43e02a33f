import type { ViewStyle } from 'react-native';
import { useEffect, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { durations } from '#shared/theme';

const CLOSE_DISTANCE = 80;
const CLOSE_VELOCITY = 800;

interface DragToClose {
  gesture: PanGesture;
  style: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
}

/** A drag on the sheet's header. The modal's own swipe would capture the content's scrolling. */
export function useDragToClose(isVisible: boolean, onClose: () => void): DragToClose {
  const offsetY = useSharedValue(0);
  const [releaseCount, setReleaseCount] = useState(0);

  // Also runs when the owner keeps the sheet open after `onClose`, for example to ask first.
  useEffect(() => {
    if (isVisible) offsetY.set(withTiming(0, { duration: durations.fast }));
  }, [isVisible, releaseCount, offsetY]);

  function handleRelease(shouldClose: boolean): void {
    if (shouldClose) onClose();
    setReleaseCount(count => count + 1);
  }

  const gesture = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => {
      offsetY.set(Math.max(0, translationY));
    })
    .onEnd(({ translationY, velocityY }) => {
      scheduleOnRN(handleRelease, translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY);
    });
  const style = useAnimatedStyle<ViewStyle>(() => ({ transform: [{ translateY: offsetY.get() }] }));

  return { gesture, style };
}
