import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, PanResponder, View } from 'react-native';
import { Icon, triggerHaptic } from '#shared/components';
import { durations } from '#shared/theme';

const ACTIVATION_DISTANCE = 12;
const REPLY_DISTANCE = 56;

interface SwipeToReplyProps {
  /** Swiping is disabled without it. */
  onReply?: () => void;
  children: ReactNode;
}

/** The swipe goes left, because iOS uses the other direction to go back. */
export function SwipeToReply({ onReply, children }: SwipeToReplyProps): ReactElement {
  const [translateX] = useState(() => new Animated.Value(0));
  const [isSwiping, setIsSwiping] = useState(false);
  const onReplyRef = useRef(onReply);
  useEffect(() => {
    onReplyRef.current = onReply;
  });

  const [panResponder] = useState(() => {
    function resetPosition(): void {
      Animated.timing(translateX, {
        toValue: 0,
        duration: durations.fast,
        useNativeDriver: true,
      }).start(() => setIsSwiping(false));
    }
    return PanResponder.create({
      onMoveShouldSetPanResponder: (_event, { dx, dy }) =>
        onReplyRef.current !== undefined && -dx > Math.max(ACTIVATION_DISTANCE, 2 * Math.abs(dy)),
      onPanResponderGrant: () => setIsSwiping(true),
      onPanResponderMove: (_event, { dx }) =>
        translateX.setValue(Math.max(-REPLY_DISTANCE, Math.min(0, dx))),
      onPanResponderRelease(_event, { dx }) {
        resetPosition();
        if (-dx < REPLY_DISTANCE) return;
        triggerHaptic('selection');
        onReplyRef.current?.();
      },
      onPanResponderTerminate: resetPosition,
    });
  });

  return (
    <Animated.View style={{ transform: [{ translateX }] }} {...panResponder.panHandlers}>
      {children}
      {isSwiping && (
        <View className="absolute bottom-0 left-full top-0 w-14 items-center justify-center">
          <Icon name="arrow-undo" color="accent" />
        </View>
      )}
    </Animated.View>
  );
}
