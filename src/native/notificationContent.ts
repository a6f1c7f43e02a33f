import { Platform } from 'react-native';

interface NotificationText {
  title: string;
  body: string;
}

export const ANDROID_NOTIFICATION_DEFAULTS = {
  smallIcon: 'ic_notification',
  // Without a press action, a tap doesn't open the app.
  pressAction: { id: 'default' },
};

function escapeHtml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}

/** On Android notifee parses titles and bodies as HTML, and they hold members' text. */
export function formatNotificationText({ title, body }: NotificationText): NotificationText {
  if (Platform.OS === 'android') return { title: escapeHtml(title), body: escapeHtml(body) };
  return { title, body };
}
