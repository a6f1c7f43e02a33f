import type { Device } from '#shared/device';
import { callSession } from './callSession';
import { createFiles } from './files';
import { GradientView } from './GradientView';
import { links } from './links';
import { mediaPicker } from './mediaPicker';
import { createNotifications } from './notifications';
import { createPermissions } from './permissions';
import { AudioPlayer, VideoView } from './players';
import { rtc } from './rtc';
import { shareSheet } from './shareSheet';
import { createAppleSignIn, createGoogleSignIn } from './signIn';
import { createKeychain, createStorage } from './storage';
import { StreamAudio, StreamView } from './streamViews';
import { videoFrames } from './videoFrames';
import { voiceRecorder } from './voiceRecorder';

interface BrowserDeviceOptions {
  /** Separates the storage, keychain, files and permissions of phones on one origin. */
  namespace: string;
  serverUrl: string;
}

export function createBrowserDevice({ namespace, serverUrl }: BrowserDeviceOptions): Device {
  return {
    serverUrl,
    name: `Browser (${namespace})`,
    platform: 'web',
    storage: createStorage(namespace),
    keychain: createKeychain(namespace),
    permissions: createPermissions(namespace),
    files: createFiles(namespace),
    notifications: createNotifications(namespace),
    appleSignIn: createAppleSignIn(serverUrl),
    googleSignIn: createGoogleSignIn(serverUrl),
    clipboard: { setString: text => void navigator.clipboard.writeText(text) },
    mediaPicker,
    videoFrames,
    voiceRecorder,
    rtc,
    callSession,
    shareSheet,
    links,
    GradientView,
    VideoView,
    AudioPlayer,
    StreamView,
    StreamAudio,
  };
}
