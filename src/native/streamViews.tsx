import { useEffect, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import Video from 'react-native-video';
import { RTCView, type MediaStream } from 'react-native-webrtc';
import type { RtcTrack, StreamAudioProps, StreamViewProps } from '#shared/device';
import { ZERO_SIZE_STYLE } from './players';

export function StreamView({
  stream,
  fit = 'cover',
  mirrored = false,
  style = StyleSheet.absoluteFill,
  testID,
}: StreamViewProps): ReactElement {
  return (
    <RTCView
      streamURL={(stream as MediaStream).toURL()}
      objectFit={fit}
      mirror={mirrored}
      style={style}
      testID={testID}
    />
  );
}

function setTracksEnabled(tracks: RtcTrack[], isEnabled: boolean): void {
  for (const track of tracks) track.enabled = isEnabled;
}

/** react-native-webrtc plays every enabled remote audio track by itself. */
export function StreamAudio({ stream }: StreamAudioProps): ReactElement | null {
  useEffect(() => {
    const tracks = stream.getAudioTracks();
    setTracksEnabled(tracks, true);
    return () => setTracksEnabled(tracks, false);
  }, [stream]);

  // On iOS, react-native-video deactivates the shared audio session when its last player unmounts,
  // which would silence the room. An empty player keeps its count above zero.
  return Platform.OS === 'ios' ? (
    <Video paused disableAudioSessionManagement style={ZERO_SIZE_STYLE} />
  ) : null;
}
