import type { AppFeature } from '#shared/feature';
import { NotificationsRuntime } from './components/NotificationsRuntime';
import { NotificationsScreen } from './screens/NotificationsScreen';

export { PushPermissionCard } from './components/PushPermissionCard';
export { useUnreadNotificationCount } from './hooks/useNotifications';

export const notificationsFeature: AppFeature = {
  screens: { Notifications: { getComponent: () => NotificationsScreen } },
  Runtime: NotificationsRuntime,
};
