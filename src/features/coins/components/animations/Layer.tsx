import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { sampleTrack, toKeyframes, type Track } from '../../services/keyframes';

export interface AnimationProps {
  /** Runs linearly from 0 to 100. */
  progress: SharedValue<number>;
}

interface LayerProps extends AnimationProps {
  opacity?: Track;
  /** Points from the center of the parent. */
  x?: Track;
  y?: Track;
  /** Degrees, clockwise. */
  rotation?: Track;
  scale?: Track;
  scaleX?: Track;
  scaleY?: Track;
  children: ReactNode;
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
  },
});

/** Centers its children in the parent, and animates their opacity and transform on the UI thread. */
export function Layer({ progress, children, ...tracks }: LayerProps): ReactElement {
  const opacity = toKeyframes(tracks.opacity ?? 1);
  const x = toKeyframes(tracks.x ?? 0);
  const y = toKeyframes(tracks.y ?? 0);
  const rotation = toKeyframes(tracks.rotation ?? 0);
  const scale = toKeyframes(tracks.scale ?? 1);
  const scaleX = toKeyframes(tracks.scaleX ?? 1);
  const scaleY = toKeyframes(tracks.scaleY ?? 1);

  const animatedStyle = useAnimatedStyle(() => {
    const percent = progress.get();
    const uniformScale = sampleTrack(scale, percent);
    return {
      opacity: sampleTrack(opacity, percent),
      transform: [
        { translateX: sampleTrack(x, percent) },
        { translateY: sampleTrack(y, percent) },
        { rotate: `${sampleTrack(rotation, percent)}deg` },
        { scaleX: uniformScale * sampleTrack(scaleX, percent) },
        { scaleY: uniformScale * sampleTrack(scaleY, percent) },
      ],
    };
  });
  return <Animated.View style={[styles.layer, animatedStyle]}>{children}</Animated.View>;
}
