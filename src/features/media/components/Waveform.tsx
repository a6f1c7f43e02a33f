import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { colors } from '#shared/theme';

const BAR_WIDTH = 3;
const BAR_PITCH = 5;

export function countBars(width: number): number {
  return Math.floor(width / BAR_PITCH);
}

interface WaveformProps {
  /** One value from 0 to 1 per bar. */
  peaks: number[];
  /** The number of leading bars that are drawn in the accent colour. */
  highlightedCount: number;
  height: number;
}

export function Waveform({ peaks, highlightedCount, height }: WaveformProps): ReactElement {
  const barCommands = peaks.map((peak, index) => {
    const length = Math.max(0.5, peak * (height - BAR_WIDTH));
    return `M${(index + 0.5) * BAR_PITCH} ${(height - length) / 2}v${length}`;
  });
  const strokeProps = { strokeWidth: BAR_WIDTH, strokeLinecap: 'round' } as const;
  return (
    <Svg width="100%" height={height} pointerEvents="none">
      <Path
        d={barCommands.slice(highlightedCount).join('')}
        stroke={colors.outline}
        {...strokeProps}
      />
      <Path
        d={barCommands.slice(0, highlightedCount).join('')}
        stroke={colors.accent}
        {...strokeProps}
      />
    </Svg>
  );
}
