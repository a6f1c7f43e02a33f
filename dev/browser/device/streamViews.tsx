import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RtcTrack, StreamAudioProps, StreamViewProps } from '#shared/device';
import { startPlayback } from './startPlayback';
import { FILL_PARENT_STYLE, styles } from './viewStyles';

export function StreamView({
  stream,
  fit = 'cover',
  mirrored = false,
  style = StyleSheet.absoluteFill,
  testID,
}: StreamViewProps): ReactElement {
  const attachStream = useCallback(
    (video: HTMLVideoElement) => {
      video.srcObject = stream as MediaStream;
      return startPlayback(video);
    },
    [stream],
  );
  return (
    <View style={[styles.surface, style]}>
      <video
        ref={attachStream}
        muted
        playsInline
        data-testid={testID}
        style={{ ...FILL_PARENT_STYLE, objectFit: fit, scale: mirrored ? '-1 1' : undefined }}
      />
    </View>
  );
}

function TrackAudio({ track, testID }: { track: RtcTrack; testID?: string }): ReactElement {
  const attachTrack = useCallback(
    (audio: HTMLAudioElement) => {
      audio.srcObject = new MediaStream([track as MediaStreamTrack]);
      return startPlayback(audio);
    },
    [track],
  );
  return <audio ref={attachTrack} data-testid={testID} hidden />;
}

/** A media element plays only the first audio track of its stream, so each track gets its own. */
export function StreamAudio({ stream, testID }: StreamAudioProps): ReactElement[] {
  return stream
    .getAudioTracks()
    .map(track => <TrackAudio key={track.id} track={track} testID={testID} />);
}
