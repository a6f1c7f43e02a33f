import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { countBars, Waveform } from './Waveform';

/** Draws the latest microphone levels: it fills from the left, and then scrolls. */
export function RecordingWaveform({
  levels,
  height = 32,
}: {
  levels: number[];
  height?: number;
}): ReactElement {
  const [barCount, setBarCount] = useState(0);
  const latestLevels = levels.slice(Math.max(0, levels.length - barCount));
  // Levels are logarithmic. Squaring them separates speech from room noise.
  const peaks = Array.from(
    { length: barCount },
    (_value, index) => (latestLevels[index] ?? 0) ** 2,
  );
  return (
    <View
      aria-hidden
      testID="recording-waveform"
      className="self-stretch"
      onLayout={event => setBarCount(countBars(event.nativeEvent.layout.width))}
    >
      <Waveform peaks={peaks} highlightedCount={latestLevels.length} height={height} />
    </View>
  );
}
