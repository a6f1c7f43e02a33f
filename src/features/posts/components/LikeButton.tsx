import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { Icon, Touchable } from '#shared/components';
import { durations } from '#shared/theme';
import type { LikeState } from '../hooks/useLike';

interface LikeButtonProps {
  like: LikeState;
  isOverMedia?: boolean;
  /** Rendered below the heart. */
  children?: ReactNode;
}

export function LikeButton({
  like: { isLiked, setLiked },
  isOverMedia = false,
  children,
}: LikeButtonProps): ReactElement {
  const { t } = useTranslation('posts');
  const scale = useSharedValue(1);
  const style = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const idleColor = isOverMedia ? 'white' : 'foreground';

  function toggleLike(): void {
    setLiked(!isLiked);
    if (isLiked) return;
    scale.set(
      withSequence(
        withTiming(1.3, { duration: durations.fast }),
        withTiming(1, { duration: durations.normal }),
      ),
    );
  }

  return (
    <Touchable
      aria-label={t(isLiked ? 'unlike' : 'like')}
      className="items-center justify-center"
      onPress={toggleLike}
    >
      <Animated.View style={style}>
        <Icon
          name={isLiked || isOverMedia ? 'heart' : 'heart-outline'}
          size={isOverMedia ? 28 : 25}
          color={isLiked ? 'like' : idleColor}
        />
      </Animated.View>
      {children}
    </Touchable>
  );
}
