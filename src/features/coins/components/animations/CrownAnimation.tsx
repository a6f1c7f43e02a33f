import type { ReactElement } from 'react';
import { Crown, CrownRays } from '../artwork/Crown';
import { Glow, Twinkle } from '../artwork/effects';
import { Layer, type AnimationProps } from './Layer';
import { RadialParticles, Ripple } from './particles';

const JEWEL_GLINTS = [
  { x: -88, y: -36, peakPercent: 42 },
  { x: 0, y: -74, peakPercent: 52 },
  { x: 88, y: -36, peakPercent: 62 },
  { x: 0, y: 2, peakPercent: 74 },
];

/** Descends into turning rays of light, then its jewels glint one by one. */
export function CrownAnimation({ progress }: AnimationProps): ReactElement {
  return (
    <>
      <Layer
        progress={progress}
        opacity={{ 14: 0, 28: 1, 86: 1, 100: 0 }}
        scale={{ 14: 0.4, 32: 1 }}
      >
        <Glow size={380} color="#ffb347" />
        <Layer progress={progress} rotation={{ 0: 0, 100: 100 }}>
          <CrownRays size={400} />
        </Layer>
      </Layer>
      <Ripple progress={progress} startPercent={17} color="#ffe27a" />
      <RadialParticles progress={progress} startPercent={18} count={14} color="#ffe9a8" />
      <RadialParticles progress={progress} startPercent={50} count={10} color="#ffc9d9" />
      <Layer
        progress={progress}
        opacity={{ 0: 0, 8: 1, 90: 1, 100: 0 }}
        y={{ 0: -230, 19: 14, 26: -10, 33: 0 }}
        rotation={{ 0: -24, 19: 6, 27: -3, 35: 0 }}
        scale={{ 0: 0.5, 19: 1, 88: 1, 100: 1.2 }}
      >
        <Crown size={210} />
        {JEWEL_GLINTS.map(({ x, y, peakPercent }) => (
          <Layer
            key={peakPercent}
            progress={progress}
            x={x}
            y={y}
            opacity={{ [peakPercent - 8]: 0, [peakPercent]: 1, [peakPercent + 8]: 0 }}
            rotation={{ [peakPercent - 8]: -45, [peakPercent + 8]: 45 }}
          >
            <Twinkle size={60} color="#fff" />
          </Layer>
        ))}
      </Layer>
    </>
  );
}
