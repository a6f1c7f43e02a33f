import type { ReactElement } from 'react';
import { createOscillation } from '../../services/keyframes';
import { Butterfly } from '../artwork/Butterfly';
import { Glow } from '../artwork/effects';
import { Layer, type AnimationProps } from './Layer';
import { Trail } from './Trail';

const FLIGHT_PATH = {
  x: { 0: -170, 24: 70, 44: 0, 66: 0, 80: -50, 100: 160 },
  y: { 0: 170, 16: 70, 26: 50, 42: -10, 54: 4, 66: -6, 100: -210 },
};
const WING_BEAT = createOscillation(1, 0.35, 5);

/** Flutters in, hovers, and leaves a trail of sparkles. */
export function ButterflyAnimation({ progress }: AnimationProps): ReactElement {
  return (
    <>
      <Trail
        progress={progress}
        path={FLIGHT_PATH}
        emitPercents={[6, 9, 12, 15, 19, 25, 31, 35, 72, 78, 83]}
        color="#b5ecff"
      />
      <Layer
        progress={progress}
        {...FLIGHT_PATH}
        opacity={{ 0: 0, 8: 1, 90: 1, 100: 0 }}
        rotation={{ 0: 55, 18: 45, 32: -30, 48: 6, 62: -4, 74: -22, 88: 40 }}
        scale={{ 0: 0.35, 44: 1, 68: 1, 100: 0.45 }}
      >
        <Glow size={280} color="#558dff" />
        <Layer progress={progress} scaleX={WING_BEAT}>
          <Butterfly size={180} />
        </Layer>
      </Layer>
    </>
  );
}
