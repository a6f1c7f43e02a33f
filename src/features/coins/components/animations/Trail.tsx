import type { ReactElement } from 'react';
import { sampleTrack, toKeyframes, type Track } from '../../services/keyframes';
import { Twinkle } from '../artwork/effects';
import { Layer, type AnimationProps } from './Layer';

const LIFETIME_PERCENT = 36;

interface TrailProps extends AnimationProps {
  path: { x: Track; y: Track };
  emitPercents: number[];
  color: string;
}

/** Leaves a falling sparkle at the position of `path` at each of `emitPercents`. */
export function Trail({ progress, path, emitPercents, color }: TrailProps): ReactElement[] {
  return emitPercents.map((emitPercent, index) => {
    const endPercent = Math.min(100, emitPercent + LIFETIME_PERCENT);
    const y = sampleTrack(toKeyframes(path.y), emitPercent) + (index % 2 === 0 ? 22 : -22);
    return (
      <Layer
        key={emitPercent}
        progress={progress}
        x={sampleTrack(toKeyframes(path.x), emitPercent)}
        y={{ [emitPercent]: y, [endPercent]: y + 36 }}
        rotation={{ [emitPercent]: 0, [endPercent]: 120 }}
        opacity={{ [emitPercent]: 0, [emitPercent + 4]: 1, [endPercent]: 0 }}
      >
        <Twinkle size={12 + 6 * (index % 3)} color={color} />
      </Layer>
    );
  });
}
