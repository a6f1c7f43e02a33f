import type { ReactElement } from 'react';
import { Glow } from '../artwork/effects';
import { FlatHeart, Heart } from '../artwork/Heart';
import { Layer, type AnimationProps } from './Layer';
import { Ripple, RisingParticles } from './particles';

/** Beats twice and releases small hearts. */
export function HeartAnimation({ progress }: AnimationProps): ReactElement {
  return (
    <>
      <Layer progress={progress} opacity={{ 0: 0, 28: 1, 46: 0.5, 58: 1, 100: 0 }}>
        <Glow size={300} color="#ff5c95" />
      </Layer>
      <Ripple progress={progress} startPercent={20} color="#ff8fb8" />
      <Ripple progress={progress} startPercent={50} color="#ff8fb8" />
      <RisingParticles
        progress={progress}
        startPercent={20}
        count={9}
        color="#ff8fb8"
        Particle={FlatHeart}
      />
      <Layer
        progress={progress}
        opacity={{ 0: 0, 8: 1, 86: 1, 100: 0 }}
        y={{ 78: 0, 100: -50 }}
        scale={{
          0: 0.2,
          14: 0.9,
          22: 0.82,
          27: 1,
          32: 0.86,
          37: 0.96,
          46: 0.82,
          52: 0.82,
          57: 1,
          62: 0.86,
          67: 0.96,
          78: 0.82,
        }}
      >
        <Heart size={180} />
      </Layer>
    </>
  );
}
