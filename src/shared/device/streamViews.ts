import type { StyleProp, ViewStyle } from 'react-native';
import type { RtcStream } from './rtc';

/** Shows a stream's picture without its sound. Fills its parent unless `style` is given. */
export interface StreamViewProps {
  stream: RtcStream;
  /** 'cover' by default. */
  fit?: 'cover' | 'contain';
  mirrored?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** Plays every audio track of a remote stream while mounted, and draws nothing. */
export interface StreamAudioProps {
  stream: RtcStream;
  testID?: string;
}
