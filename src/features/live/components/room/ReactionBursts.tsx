import type { ReactionKind } from '@afterglow/contract/live';
import { memo, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { getActiveRoom } from '../../services/activeRoom';
import type { ReactionBurst } from '../../services/reactionExchange';
import { ReactionDisc } from './ReactionDisc';

const FLIGHT_MS = 2000;
const MAX_PARTICLES_PER_BURST = 3;
const STAGGER_MS = 160;
// The user's own taps have a higher limit, so that they show in a busy room.
const MAX_PARTICLE_COUNT = { own: 24, others: 12 };

interface Particle {
  id: number;
  kind: ReactionKind;
  delayMs: number;
  expiresAtMs: number;
  rise: number;
  drift: number;
}

const styles = StyleSheet.create({
  origin: { position: 'absolute', top: -8, right: 12, pointerEvents: 'none' },
  particle: { position: 'absolute', right: 0, bottom: 0 },
});

let nextParticleId = 0;

function addParticles(particles: Particle[], { kind, count, isOwn }: ReactionBurst): Particle[] {
  const nowMs = Date.now();
  const activeParticles = particles.filter(particle => particle.expiresAtMs > nowMs);
  const freeCount = MAX_PARTICLE_COUNT[isOwn ? 'own' : 'others'] - activeParticles.length;
  if (freeCount <= 0) return particles;

  const newParticles = Array.from(
    { length: Math.min(count, freeCount, MAX_PARTICLES_PER_BURST) },
    (_, index) => ({
      id: nextParticleId++,
      kind,
      delayMs: index * STAGGER_MS,
      expiresAtMs: nowMs + index * STAGGER_MS + FLIGHT_MS,
      rise: 160 + Math.random() * 200,
      drift: 10 - Math.random() * 60,
    }),
  );
  return [...activeParticles, ...newParticles];
}

const FloatingReaction = memo(function FloatingReaction({
  kind,
  delayMs,
  rise,
  drift,
}: Particle): ReactElement {
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);

  useEffect(() => {
    // With reduced motion the reaction still fades, but does not move.
    const timing = {
      duration: FLIGHT_MS,
      easing: Easing.out(Easing.quad),
      reduceMotion: ReduceMotion.Never,
    };
    progress.set(withDelay(delayMs, withTiming(1, timing), ReduceMotion.Never));
  }, [delayMs, progress]);

  const style = useAnimatedStyle(() => {
    const position = isMotionReduced ? 0.5 : progress.get();
    return {
      opacity: interpolate(progress.get(), [0, 0.08, 0.75, 1], [0, 1, 1, 0]),
      transform: [
        { translateY: -rise * position },
        { translateX: drift * Math.sin(position * 2.4) },
        { scale: interpolate(position, [0, 0.2, 1], [0.4, 1.25, 0.9]) },
      ],
    };
  });

  return (
    <Animated.View testID={`reaction-${kind}`} style={[styles.particle, style]}>
      <ReactionDisc kind={kind} />
    </Animated.View>
  );
});

/** Reactions that float up from the top right corner of the parent. */
export function ReactionBursts(): ReactElement {
  const [particles, setParticles] = useState<Particle[]>([]);

  useEffect(
    () =>
      getActiveRoom()?.reactions.subscribe(burst =>
        setParticles(current => addParticles(current, burst)),
      ),
    [],
  );

  return (
    <View style={styles.origin}>
      {particles.map(particle => (
        <FloatingReaction key={particle.id} {...particle} />
      ))}
    </View>
  );
}
