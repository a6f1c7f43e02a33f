/** A constant, or values keyed by percent of the animation, as in CSS keyframes. */
export type Track = number | Record<number, number>;

interface Keyframe {
  percent: number;
  value: number;
}

export function toKeyframes(track: Track): Keyframe[] {
  if (typeof track === 'number') return [{ percent: 0, value: track }];
  return Object.entries(track)
    .map(([percent, value]) => ({ percent: Number(percent), value }))
    .sort((first, second) => first.percent - second.percent);
}

/** Alternates between two values every `stepPercent`. */
export function createOscillation(first: number, second: number, stepPercent: number): Track {
  const stepCount = Math.ceil(100 / stepPercent) + 1;
  return Object.fromEntries(
    Array.from({ length: stepCount }, (_, index) => [
      index * stepPercent,
      index % 2 === 0 ? first : second,
    ]),
  );
}

/** Eases in and out between keyframes, and holds the first and last values outside them. */
export function sampleTrack(keyframes: Keyframe[], percent: number): number {
  'worklet';
  let previous: Keyframe | undefined;
  for (const next of keyframes) {
    if (percent < next.percent) {
      if (!previous) return next.value;
      const fraction = (percent - previous.percent) / (next.percent - previous.percent);
      const easedFraction = (1 - Math.cos(Math.PI * fraction)) / 2;
      return previous.value + (next.value - previous.value) * easedFraction;
    }
    previous = next;
  }
  return previous?.value ?? 0;
}
