export interface TrimRange {
  startSec: number;
  endSec: number;
}

/** `window` moves both ends together. */
export type TrimTarget = 'start' | 'end' | 'window';

export const MIN_CLIP_SEC = 1;

function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

export function getRangeDuration({ startSec, endSec }: TrimRange): number {
  return endSec - startSec;
}

/** Moves `target` by `deltaSec`, within the video and without going below MIN_CLIP_SEC. */
export function moveTrimTarget(
  range: TrimRange,
  target: TrimTarget,
  deltaSec: number,
  durationSec: number,
): TrimRange {
  const { startSec, endSec } = range;
  if (target === 'start') {
    return { startSec: clamp(startSec + deltaSec, 0, Math.max(0, endSec - MIN_CLIP_SEC)), endSec };
  }
  if (target === 'end') {
    return { startSec, endSec: clamp(endSec + deltaSec, startSec + MIN_CLIP_SEC, durationSec) };
  }
  const shiftSec = clamp(deltaSec, -startSec, durationSec - endSec);
  return { startSec: startSec + shiftSec, endSec: endSec + shiftSec };
}
