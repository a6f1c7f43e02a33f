import type { ComponentType } from 'react';
import type { Billing } from './billing';
import type { CallSession } from './callSession';
import type { Clipboard } from './clipboard';
import type { Files } from './files';
import type { GradientViewProps } from './gradient';
import type { Links } from './links';
import type { MediaPicker } from './mediaPicker';
import type { Notifications } from './notifications';
import type { Permissions } from './permissions';
import type { AudioPlayerProps, VideoViewProps } from './playback';
import type { PushChannel } from './push';
import type { Rtc } from './rtc';
import type { ShareSheet } from './shareSheet';
import type { AppleSignIn, GoogleSignIn } from './signIn';
import type { Keychain, KeyValueStorage } from './storage';
import type { StreamAudioProps, StreamViewProps } from './streamViews';
import type { VideoFrames } from './videoFrames';
import type { VoiceRecorder } from './voiceRecorder';

export type DevicePlatform = 'ios' | 'android' | 'web';

/** Everything that can't run on every platform. An entry point builds it and passes it to <App>. */
export interface Device {
  /** The server's origin, without a trailing slash. */
  serverUrl: string;
  /** The label in the list of signed-in devices. */
  name: string;
  platform: DevicePlatform;
  storage: KeyValueStorage;
  keychain: Keychain;
  permissions: Permissions;
  mediaPicker: MediaPicker;
  videoFrames: VideoFrames;
  files: Files;
  voiceRecorder: VoiceRecorder;
  rtc: Rtc;
  callSession: CallSession;
  shareSheet: ShareSheet;
  clipboard: Clipboard;
  links: Links;
  notifications: Notifications;
  GradientView: ComponentType<GradientViewProps>;
  VideoView: ComponentType<VideoViewProps>;
  AudioPlayer: ComponentType<AudioPlayerProps>;
  StreamView: ComponentType<StreamViewProps>;
  StreamAudio: ComponentType<StreamAudioProps>;
  /** Absent on Android. */
  appleSignIn?: AppleSignIn;
  /** Absent when the build has no Google client ids. */
  googleSignIn?: GoogleSignIn;
  billing?: Billing;
  pushChannel?: PushChannel;
}

let currentDevice: Device | undefined;

/** <App> calls this with its `device` prop before it renders any child. */
export function setDevice(device: Device): void {
  currentDevice = device;
}

/** The device never changes while the app runs, so components can call this as they render. */
export function getDevice(): Device {
  if (!currentDevice) throw new Error('getDevice() was called before setDevice().');
  return currentDevice;
}
