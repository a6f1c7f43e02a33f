import type { Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export const PLAYBACK_PROGRESS_INTERVAL_MS = 100;

export interface PlayerHandle {
  seek(positionSec: number): void;
}

/** A mounted player buffers while paused, so mounting one with `paused` preloads it. */
export interface AudioPlayerProps {
  ref?: Ref<PlayerHandle>;
  /** An absolute URL, or the URI of a local file. */
  uri: string;
  paused: boolean;
  muted?: boolean;
  loop?: boolean;
  onLoad?: (metadata: { durationSec: number }) => void;
  /** Called every PLAYBACK_PROGRESS_INTERVAL_MS while playing. */
  onProgress?: (positionSec: number) => void;
  onBufferingChange?: (isBuffering: boolean) => void;
  /** Never called with `loop`. Seek to 0 before playing again. */
  onEnd?: () => void;
  onError?: (error: Error) => void;
  testID?: string;
}

/** The view fills its parent unless `style` is given, and ignores touches. */
export interface VideoViewProps extends AudioPlayerProps {
  /** 'cover' by default. */
  fit?: 'cover' | 'contain';
  style?: StyleProp<ViewStyle>;
}
