import type { ReactElement } from 'react';
import { createOscillation } from '../../services/keyframes';
import { Glow } from '../artwork/effects';
import { RocketFlame, RocketShip, RocketSmoke } from '../artwork/Rocket';
import { Layer, type AnimationProps } from './Layer';
import { RadialParticles, Ripple } from './particles';

const ROCKET_SIZE = 200;
const NOZZLE_OFFSET = 48;
const SMOKE_OFFSETS = [-130, 130, -90, 90, -45, 45, 0];
const VIBRATION = createOscillation(-1.5, 1.5, 1.5);
const FLAME_FLICKER = createOscillation(1, 1.2, 2);

/** Ignites in smoke, lifts off, and ends in fireworks. */
export function RocketAnimation({ progress }: AnimationProps): ReactElement {
  return (
    <>
      {SMOKE_OFFSETS.map(offset => (
        <Layer
          key={offset}
          progress={progress}
          x={{ 12: 0, 48: offset }}
          y={{ 12: 120, 66: 125 + Math.abs(offset) / 10 }}
          scale={{ 12: 0.3, 56: 1.2 }}
          opacity={{ 12: 0, 24: 0.9, 48: 0.9, 70: 0 }}
        >
          <RocketSmoke size={110 - Math.abs(offset) / 3} />
        </Layer>
      ))}
      <Layer
        progress={progress}
        x={VIBRATION}
        y={{ 0: 70, 12: 30, 34: 36, 66: -460 }}
        scale={{ 0: 0.5, 12: 1, 42: 1, 62: 0.6 }}
        opacity={{ 0: 0, 8: 1, 54: 1, 60: 0 }}
      >
        <Layer
          progress={progress}
          y={NOZZLE_OFFSET}
          opacity={{ 10: 0, 16: 1 }}
          scaleY={{ 10: 0.2, 30: 1, 46: 2.2 }}
        >
          <Glow size={200} color="#ff8a3d" />
          <Layer progress={progress} scaleY={FLAME_FLICKER}>
            <RocketFlame size={ROCKET_SIZE} />
          </Layer>
        </Layer>
        <Layer progress={progress}>
          <RocketShip size={ROCKET_SIZE} />
        </Layer>
      </Layer>
      <Layer progress={progress} y={-50}>
        <Layer progress={progress} opacity={{ 54: 0, 62: 1, 96: 0 }}>
          <Glow size={340} color="#ff8fb8" />
        </Layer>
        <Ripple progress={progress} startPercent={54} color="#ffe9a8" />
        <RadialParticles progress={progress} startPercent={54} count={14} color="#ffe27a" />
        <Layer progress={progress} scale={0.6}>
          <RadialParticles progress={progress} startPercent={58} count={10} color="#9ff0ff" />
        </Layer>
      </Layer>
    </>
  );
}
