import { useEffect, useEffectEvent, useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  PLAYBACK_PROGRESS_INTERVAL_MS,
  type AudioPlayerProps,
  type VideoViewProps,
} from '#shared/device';
import { readDurationSec } from './mediaMetadata';
import { startPlayback } from './startPlayback';
import { FILL_PARENT_STYLE, styles } from './viewStyles';

function useMediaElementProps({ ref, uri, paused, ...props }: AudioPlayerProps) {
  const mediaRef = useRef<HTMLVideoElement>(null);

  useImperativeHandle(ref, () => ({
    seek(positionSec) {
      const media = mediaRef.current;
      if (!media) return;
      // Phones resume when an unpaused player seeks back from its end.
      const shouldResume = media.ended && !paused;
      media.currentTime = positionSec;
      if (shouldResume) startPlayback(media);
    },
  }));

  const reportProgress = useEffectEvent((media: HTMLMediaElement) => {
    if (!media.paused && !media.seeking) props.onProgress?.(media.currentTime);
  });

  useEffect(() => {
    const media = mediaRef.current;
    if (!media || paused) return;
    const stopPlayback = startPlayback(media);
    const progressTimer = setInterval(() => reportProgress(media), PLAYBACK_PROGRESS_INTERVAL_MS);
    return () => {
      clearInterval(progressTimer);
      stopPlayback();
    };
  }, [uri, paused]);

  return {
    ref: mediaRef,
    src: uri,
    muted: props.muted,
    loop: props.loop,
    preload: 'auto',
    'data-testid': props.testID,
    async onLoadedMetadata() {
      if (!mediaRef.current) return;
      const durationSec = await readDurationSec(mediaRef.current);
      props.onLoad?.({ durationSec });
    },
    onWaiting: () => props.onBufferingChange?.(true),
    onCanPlay: () => props.onBufferingChange?.(false),
    onEnded: () => props.onEnd?.(),
    onError: () => props.onError?.(new Error(mediaRef.current?.error?.message)),
  };
}

export function AudioPlayer(props: AudioPlayerProps): ReactElement {
  return <audio {...useMediaElementProps(props)} hidden />;
}

export function VideoView({
  fit = 'cover',
  style = StyleSheet.absoluteFill,
  ...playerProps
}: VideoViewProps): ReactElement {
  const elementProps = useMediaElementProps(playerProps);
  return (
    <View style={[styles.surface, style]}>
      <video {...elementProps} playsInline style={{ ...FILL_PARENT_STYLE, objectFit: fit }} />
    </View>
  );
}
