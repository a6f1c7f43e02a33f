import type { ReactElement } from 'react';
import { createOscillation } from '../../services/keyframes';
import { Glow } from '../artwork/effects';
import { Lantern } from '../artwork/Lantern';
import { Layer, type AnimationProps } from './Layer';

const DISTANT_LANTERNS = [
  { x: -130, y: 10, size: 62, startPercent: 4 },
  { x: 125, y: -30, size: 54, startPercent: 10 },
  { x: -80, y: -90, size: 36, startPercent: 16 },
  { x: 75, y: -110, size: 30, startPercent: 20 },
  { x: 110, y: 90, size: 74, startPercent: 14 },
  { x: -100, y: 130, size: 46, startPercent: 24 },
  { x: 160, y: 50, size: 26, startPercent: 28 },
  { x: -160, y: -50, size: 24, startPercent: 30 },
  { x: 20, y: 190, size: 40, startPercent: 34 },
];
const SWAY = createOscillation(-5, 5, 22);
const FLICKER = createOscillation(1, 0.75, 7);

/** Sways upward among a sky of smaller lanterns. */
export function LanternAnimation({ progress }: AnimationProps): ReactElement {
  return (
    <>
      {DISTANT_LANTERNS.map(({ x, y, size, startPercent }) => (
        <Layer
          key={x}
          progress={progress}
          x={createOscillation(x - 6, x + 6, 20 + size / 4)}
          y={{ 0: y + 1.5 * size, 100: y - 2.5 * size }}
          opacity={{ [startPercent]: 0, [startPercent + 16]: 0.9, 82: 0.9, 100: 0 }}
        >
          <Lantern size={size} />
        </Layer>
      ))}
      <Layer
        progress={progress}
        opacity={{ 0: 0, 14: 1, 86: 1, 100: 0 }}
        y={{ 0: 170, 40: 0, 62: -14, 100: -170 }}
        scale={{ 0: 0.7, 40: 1, 62: 1, 100: 0.55 }}
        rotation={SWAY}
      >
        <Layer progress={progress} opacity={FLICKER}>
          <Glow size={360} color="#ff9a45" />
        </Layer>
        <Layer progress={progress}>
          <Lantern size={190} />
        </Layer>
      </Layer>
    </>
  );
}
