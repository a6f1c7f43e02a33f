import AsyncStorage from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import { Platform } from 'react-native';
import type { Device } from '#shared/device';
import { googleIosClientId, googleWebClientId } from '../../app.json';
import { createAppleSignIn } from './appleSignIn';
import { createCallSession } from './callSession';
import { files } from './files';
import { createGoogleSignIn } from './googleSignIn';
import { GradientView } from './GradientView';
import { keychain } from './keychain';
import { links } from './links';
import { mediaPicker } from './mediaPicker';
import { createNotifications } from './notifications';
import { permissions } from './permissions';
import { AudioPlayer, VideoView } from './players';
import { rtc } from './rtc';
import { shareSheet } from './shareSheet';
import { StreamAudio, StreamView } from './streamViews';
import { videoFrames } from './videoFrames';
import { voiceRecorder } from './voiceRecorder';

export function createNativeDevice(serverUrl: string): Device {
  return {
    serverUrl: serverUrl.replace(/\/$/, ''),
    name: Platform.OS === 'android' ? Platform.constants.Model : 'iPhone',
    platform: Platform.OS === 'android' ? 'android' : 'ios',
    storage: AsyncStorage,
    clipboard: Clipboard,
    callSession: createCallSession(),
    notifications: createNotifications(),
    appleSignIn: createAppleSignIn(),
    googleSignIn: createGoogleSignIn({
      webClientId: googleWebClientId,
      iosClientId: googleIosClientId,
    }),
    keychain,
    permissions,
    mediaPicker,
    videoFrames,
    files,
    voiceRecorder,
    rtc,
    shareSheet,
    links,
    GradientView,
    VideoView,
    AudioPlayer,
    StreamView,
    StreamAudio,
  };
}
