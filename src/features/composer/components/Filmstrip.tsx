import { memo, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useVideoFrame } from '../hooks/useVideoFrame';

const FRAME_COUNT = 8;

function Frame({ videoUri, positionSec }: { videoUri: string; positionSec: number }): ReactElement {
  const uri = useVideoFrame(videoUri, positionSec);
  return (
    <View className="flex-1">
      {uri ? (
        <Image accessibilityIgnoresInvertColors source={{ uri }} style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
}

export const Filmstrip = memo(function Filmstrip({
  uri,
  durationSec,
}: {
  uri: string;
  durationSec: number;
}): ReactElement {
  return (
    <View aria-hidden className="absolute inset-0 flex-row">
      {Array.from({ length: FRAME_COUNT }, (_value, index) => (
        <Frame
          key={index}
          videoUri={uri}
          positionSec={((index + 0.5) * durationSec) / FRAME_COUNT}
        />
      ))}
    </View>
  );
});
