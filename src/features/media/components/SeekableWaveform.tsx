import { computePeaks } from '@afterglow/contract/media';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Gesture } from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';
import { SeekTrack } from './SeekTrack';
import { countBars, Waveform } from './Waveform';

interface SeekableWaveformProps {
  waveform: number[];
  positionSec: number;
  durationSec: number;
  height: number;
  onSeek: (positionSec: number) => void;
}

export function SeekableWaveform({
  waveform,
  positionSec,
  durationSec,
  height,
  onSeek,
}: SeekableWaveformProps): ReactElement {
  const { t } = useTranslation('media');
  const [width, setWidth] = useState(0);
  const barCount = countBars(width);
  const seekToPosition = (targetSec: number): void => onSeek(clamp(targetSec, 0, durationSec));
  const seekToTouch = ({ x }: { x: number }): void => seekToPosition((x / width) * durationSec);

  const gesture = Gesture.Race(
    Gesture.Pan().activeOffsetX([-6, 6]).failOffsetY([-12, 12]).runOnJS(true).onUpdate(seekToTouch),
    Gesture.Tap().maxDistance(12).runOnJS(true).onStart(seekToTouch),
  );

  return (
    <SeekTrack
      label={t('voice.position')}
      positionSec={positionSec}
      durationSec={durationSec}
      gesture={gesture}
      onChange={seekToPosition}
      onWidthChange={setWidth}
    >
      <Waveform
        peaks={computePeaks(waveform, barCount)}
        highlightedCount={Math.ceil((positionSec / durationSec) * barCount)}
        height={height}
      />
    </SeekTrack>
  );
}
