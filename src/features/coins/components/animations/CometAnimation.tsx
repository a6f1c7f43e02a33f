import type { ReactElement } from 'react';
import { Comet } from '../artwork/Comet';
import { Glow } from '../artwork/effects';
import { Layer, type AnimationProps } from './Layer';
import { RadialParticles, Ripple } from './particles';
import { Trail } from './Trail';

const FLIGHT_PATH = {
  x: { 0: 280, 26: 30, 72: 0, 96: -320 },
  y: { 0: -280, 26: -30, 72: 0, 96: 320 },
};

const METEORS = [
  { offset: -110, startPercent: 8, size: 56 },
  { offset: 95, startPercent: 22, size: 70 },
  { offset: -75, startPercent: 38, size: 44 },
  { offset: 120, startPercent: 50, size: 48 },
];

/** Crosses the room in a meteor shower, and flares as it slows at the center. */
export function CometAnimation({ progress }: AnimationProps): ReactElement {
  return (
    <>
      {METEORS.map(({ offset, startPercent, size }) => (
        <Layer
          key={offset}
          progress={progress}
          x={{ [startPercent]: offset + 200, [startPercent + 44]: offset - 200 }}
          y={{ [startPercent]: offset - 200, [startPercent + 44]: offset + 200 }}
          opacity={{ [startPercent + 6]: 0, [startPercent + 22]: 0.9, [startPercent + 38]: 0 }}
        >
          <Comet size={size} />
        </Layer>
      ))}
      <Layer progress={progress} x={-24} y={24}>
        <Layer progress={progress} opacity={{ 14: 0, 30: 1, 70: 0.7, 88: 0 }}>
          <Glow size={340} color="#558dff" />
        </Layer>
        <Ripple progress={progress} startPercent={22} color="#9ff0ff" />
        <RadialParticles progress={progress} startPercent={24} count={10} color="#b5ecff" />
      </Layer>
      <Trail
        progress={progress}
        path={FLIGHT_PATH}
        emitPercents={[11, 14, 17, 76, 79, 81, 83]}
        color="#ffc9d9"
      />
      <Layer
        progress={progress}
        {...FLIGHT_PATH}
        opacity={{ 0: 0, 10: 1, 86: 1, 94: 0 }}
        scale={{ 0: 0.5, 28: 1, 50: 0.94, 72: 1 }}
      >
        <Comet size={240} />
      </Layer>
    </>
  );
}
