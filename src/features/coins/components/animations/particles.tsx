import type { ComponentType, ReactElement } from 'react';
import { Ring, Twinkle, type TintedArtworkProps } from '../artwork/effects';
import { Layer, type AnimationProps } from './Layer';

const GOLDEN_RATIO_CONJUGATE = 0.618;

interface EffectProps extends AnimationProps {
  startPercent: number;
  color: string;
}

interface ParticleProps extends EffectProps {
  count: number;
  Particle?: ComponentType<TintedArtworkProps>;
}

/** Evenly scattered values from 0 to 1, the same on every device. */
function listVariations(count: number): number[] {
  return Array.from({ length: count }, (_, index) => (index * GOLDEN_RATIO_CONJUGATE) % 1);
}

export function RadialParticles({
  progress,
  startPercent,
  color,
  count,
  Particle = Twinkle,
}: ParticleProps): ReactElement[] {
  return listVariations(count).map((variation, index) => {
    const angle = (2 * Math.PI * index) / count + startPercent;
    const distance = 110 + 55 * variation;
    const peakPercent = startPercent + 20;
    const endPercent = startPercent + 42;
    const y = distance * Math.sin(angle);
    return (
      <Layer
        key={index}
        progress={progress}
        x={{ [startPercent]: 0, [peakPercent]: distance * Math.cos(angle) }}
        y={{ [startPercent]: 0, [peakPercent]: y, [endPercent]: y + 18 }}
        rotation={{ [startPercent]: 0, [endPercent]: 135 }}
        scale={{ [peakPercent]: 1, [endPercent]: 0.3 }}
        opacity={{
          [startPercent]: 0,
          [startPercent + 6]: 1,
          [peakPercent + 6]: 1,
          [endPercent]: 0,
        }}
      >
        <Particle size={28 - 14 * variation} color={color} />
      </Layer>
    );
  });
}

export function RisingParticles({
  progress,
  startPercent,
  color,
  count,
  Particle = Twinkle,
}: ParticleProps): ReactElement[] {
  return listVariations(count).map((variation, index) => {
    const x = 280 * ((index + 0.5) / count - 0.5);
    const fromPercent = startPercent + 26 * variation;
    const toPercent = fromPercent + 46;
    return (
      <Layer
        key={index}
        progress={progress}
        x={{ [fromPercent]: x * 0.5, [toPercent - 14]: x }}
        y={{ [fromPercent]: 30, [toPercent]: -190 + 60 * variation }}
        rotation={x / 6}
        opacity={{ [fromPercent]: 0, [fromPercent + 10]: 1, [toPercent - 18]: 1, [toPercent]: 0 }}
      >
        <Particle size={16 + 16 * variation} color={color} />
      </Layer>
    );
  });
}

export function Ripple({ progress, startPercent, color }: EffectProps): ReactElement {
  const endPercent = startPercent + 32;
  return (
    <Layer
      progress={progress}
      scale={{ [startPercent]: 0.3, [endPercent]: 1 }}
      opacity={{ [startPercent]: 0, [startPercent + 8]: 0.9, [endPercent]: 0 }}
    >
      <Ring size={320} color={color} />
    </Layer>
  );
}
