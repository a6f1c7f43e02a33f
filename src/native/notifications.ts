import notifee, {
  AndroidImportance,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { Notifications, PushMessage } from '#shared/device';
import { ANDROID_NOTIFICATION_DEFAULTS, formatNotificationText } from './notificationContent';

/** Returns null for the ongoing notification of a live room, which has no target. */
function readMessage(notification: Notification | undefined): PushMessage | null {
  const serializedMessage = notification?.data?.message;
  return typeof serializedMessage === 'string' ? JSON.parse(serializedMessage) : null;
}

/** Must run as the bundle loads: notifee reports a tap before any component has mounted. */
export function createNotifications(): Notifications {
  const tapListeners = new Set<(message: PushMessage) => void>();
  let undeliveredTap: PushMessage | null = null;
  let hasReceivedTap = false;

  async function handleEvent({ type, detail }: Event): Promise<void> {
    const message = type === EventType.PRESS ? readMessage(detail.notification) : null;
    if (!message) return;
    hasReceivedTap = true;
    undeliveredTap = tapListeners.size === 0 ? message : null;
    tapListeners.forEach(listener => listener(message));
  }
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    async show(message, { channelName }) {
      const channelId = await notifee.createChannel({
        id: 'activity',
        name: channelName,
        importance: AndroidImportance.HIGH,
        sound: 'default',
      });
      await notifee.displayNotification({
        id: message.id,
        ...formatNotificationText(message),
        data: { message: JSON.stringify(message) },
        android: { ...ANDROID_NOTIFICATION_DEFAULTS, channelId },
        ios: { sound: 'default' },
      });
    },

    onTap(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },

    async takeInitialTap() {
      // iOS always reports the launching tap as an event. Android may report it in both ways.
      const launch = Platform.OS === 'android' ? await notifee.getInitialNotification() : null;
      const tap = hasReceivedTap ? undeliveredTap : readMessage(launch?.notification);
      hasReceivedTap = true;
      undeliveredTap = null;
      return tap;
    },

    dismissAll: () => notifee.cancelDisplayedNotifications(),
  };
}
