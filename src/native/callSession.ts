import notifee, { AndroidForegroundServiceType, AndroidImportance } from '@notifee/react-native';
import { Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { PERMISSIONS, request } from 'react-native-permissions';
import type { CallSession, CallSessionOptions } from '#shared/device';
import { useAudioSessionStore } from './audioSessionStore';
import { ANDROID_NOTIFICATION_DEFAULTS, formatNotificationText } from './notificationContent';

const FIRST_BLUETOOTH_CONNECT_API_LEVEL = 31;

async function startForegroundService({ usesMicrophone, notification }: CallSessionOptions) {
  const channelId = await notifee.createChannel({
    id: 'live-room',
    name: notification.channelName,
    importance: AndroidImportance.LOW,
  });
  // Android throws if the microphone type is claimed without the microphone permission.
  const serviceTypes = [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MEDIA_PLAYBACK];
  if (usesMicrophone) {
    serviceTypes.push(AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE);
  }
  await notifee.displayNotification({
    id: 'live-room',
    ...formatNotificationText(notification),
    android: {
      ...ANDROID_NOTIFICATION_DEFAULTS,
      channelId,
      ongoing: true,
      asForegroundService: true,
      foregroundServiceTypes: serviceTypes,
    },
  });
}

async function startSession(options: CallSessionOptions): Promise<void> {
  useAudioSessionStore.setState({ isCallActive: true });
  if (Platform.OS === 'android' && Platform.Version >= FIRST_BLUETOOTH_CONNECT_API_LEVEL) {
    // Without it, sound goes to the speaker although a Bluetooth headset is connected.
    await request(PERMISSIONS.ANDROID.BLUETOOTH_CONNECT);
  }
  // 'video' selects the headset or else the speaker, and keeps the screen on. 'audio' would
  // select the earpiece.
  InCallManager.start({ media: 'video' });
  if (Platform.OS === 'android') await startForegroundService(options);
}

async function stopSession(): Promise<void> {
  InCallManager.stop();
  useAudioSessionStore.setState({ isCallActive: false });
  await notifee.stopForegroundService();
}

export function createCallSession(): CallSession {
  // The service runs until stopForegroundService(), so its task never resolves.
  notifee.registerForegroundService(() => new Promise(() => {}));

  // Changes run in order, so that a stop never runs before a start that awaits a prompt.
  let lastChange = Promise.resolve();
  function enqueueChange(change: () => Promise<void>): Promise<void> {
    lastChange = lastChange.then(change, change);
    return lastChange;
  }

  return {
    start: options => enqueueChange(() => startSession(options)),
    stop: () => enqueueChange(stopSession),
  };
}
