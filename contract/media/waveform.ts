export const WAVEFORM_PEAK_COUNT = 64;

/** Resamples amplitudes to `peakCount` maxima, scaled so that the largest is 1. */
export function computePeaks(amplitudes: ArrayLike<number>, peakCount: number): number[] {
  const peaks = Array.from({ length: peakCount }, (_value, peakIndex) => {
    const startIndex = Math.floor((peakIndex * amplitudes.length) / peakCount);
    const endIndex = Math.floor(((peakIndex + 1) * amplitudes.length) / peakCount);
    let peak = Math.abs(amplitudes[startIndex] ?? 0);
    for (let index = startIndex + 1; index < endIndex; index++) {
      peak = Math.max(peak, Math.abs(amplitudes[index] ?? 0));
    }
    return peak;
  });
  const largestPeak = Math.max(...peaks) || 1;
  return peaks.map(peak => Math.round((peak / largestPeak) * 100) / 100);
}
