import type { ReactElement } from 'react';
import { Glow } from '../artwork/effects';
import { Spark } from '../artwork/Spark';
import { Layer, type AnimationProps } from './Layer';
import { RadialParticles } from './particles';

/** Spins in, flares, and scatters. */
export function SparkAnimation({ progress }: AnimationProps): ReactElement {
  return (
    <>
      <Layer progress={progress} opacity={{ 0: 0, 25: 1, 50: 0.5, 66: 1, 100: 0 }}>
        <Glow size={260} color="#ffb347" />
      </Layer>
      <RadialParticles progress={progress} startPercent={12} count={8} color="#ffe9a8" />
      <RadialParticles progress={progress} startPercent={56} count={6} color="#ffc9d9" />
      <Layer
        progress={progress}
        opacity={{ 0: 0, 8: 1, 88: 1, 100: 0 }}
        scale={{ 0: 0.1, 24: 1.15, 42: 0.9, 66: 1.1, 100: 0.1 }}
        rotation={{ 0: -180, 30: 0, 70: 0, 100: 90 }}
      >
        <Spark size={140} />
      </Layer>
    </>
  );
}
