import type { Gift } from '@afterglow/contract/coins';
import { memo, useEffect, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import {
  cancelAnimation,
  Easing,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { getGiftDesign, getGiftName } from './giftDesigns';

/** The animations' coordinates assume a square of this many points. */
const STAGE_SIZE = 400;
const STATIC_ARTWORK_SIZE = 170;
const BACKLOG_DURATION_FACTOR = 0.6;

interface GiftPlayerProps {
  gift: Gift;
  /** Shortens the animation. Read once, on mount. */
  hasBacklog: boolean;
  onFinish: () => void;
}

/** Plays the gift's animation once. With reduced motion, it shows the artwork for the same time. */
export const GiftPlayer = memo(function GiftPlayer({
  gift,
  hasBacklog,
  onFinish,
}: GiftPlayerProps): ReactElement {
  const { Animation, Artwork, durationMs: fullDurationMs } = getGiftDesign(gift);
  const [durationMs] = useState(fullDurationMs * (hasBacklog ? BACKLOG_DURATION_FACTOR : 1));
  const { width, height } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(100, { duration: durationMs, easing: Easing.linear }));
    // Not the animation's callback, which fires at once under reduced motion.
    const finishTimer = setTimeout(onFinish, durationMs);
    return () => {
      clearTimeout(finishTimer);
      cancelAnimation(progress);
    };
  }, [durationMs, onFinish, progress]);

  const scale = Math.min(width, height / 2) / STAGE_SIZE;
  return (
    <View
      role="img"
      aria-label={getGiftName(gift)}
      className="items-center justify-center"
      style={{ width: STAGE_SIZE, height: STAGE_SIZE, transform: [{ scale }] }}
    >
      {isMotionReduced ? <Artwork size={STATIC_ARTWORK_SIZE} /> : <Animation progress={progress} />}
    </View>
  );
});
