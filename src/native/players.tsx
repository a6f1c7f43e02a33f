import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Video, { type VideoRef } from 'react-native-video';
import {
  PLAYBACK_PROGRESS_INTERVAL_MS,
  type AudioPlayerProps,
  type VideoViewProps,
} from '#shared/device';
import { useAudioSessionStore } from './audioSessionStore';

// With `display: 'none'` the native view, and so the player, would never be created.
export const ZERO_SIZE_STYLE = { position: 'absolute', width: 0, height: 0 } as const;

export function VideoView({
  ref,
  uri,
  paused,
  muted = false,
  loop = false,
  fit = 'cover',
  style = StyleSheet.absoluteFill,
  testID,
  ...listeners
}: VideoViewProps): ReactElement {
  const videoRef = useRef<VideoRef>(null);
  const isAudioSessionTaken = useAudioSessionStore(
    state => state.isCallActive || state.isRecording,
  );
  useImperativeHandle(ref, () => ({ seek: positionSec => videoRef.current?.seek(positionSec) }));

  return (
    <View pointerEvents="none" style={style} testID={testID}>
      <Video
        ref={videoRef}
        source={{ uri }}
        style={StyleSheet.absoluteFill}
        resizeMode={fit}
        paused={paused}
        muted={muted}
        repeat={loop}
        shutterColor="transparent"
        ignoreSilentSwitch="ignore"
        disableFocus={muted || isAudioSessionTaken}
        disableAudioSessionManagement={isAudioSessionTaken}
        progressUpdateInterval={PLAYBACK_PROGRESS_INTERVAL_MS}
        onLoad={({ duration }) => listeners.onLoad?.({ durationSec: duration })}
        onProgress={({ currentTime }) => listeners.onProgress?.(currentTime)}
        onBuffer={({ isBuffering }) => listeners.onBufferingChange?.(isBuffering)}
        // The library also reports the end of each repetition.
        onEnd={loop ? undefined : () => listeners.onEnd?.()}
        onError={({ error }) =>
          listeners.onError?.(new Error(error.localizedDescription ?? error.errorString))
        }
      />
    </View>
  );
}

export function AudioPlayer(props: AudioPlayerProps): ReactElement {
  return <VideoView {...props} style={ZERO_SIZE_STYLE} />;
}
