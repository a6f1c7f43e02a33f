import type { NotificationUserEvents } from '@afterglow/contract/notifications';
import type { PeopleUserEvents } from '@afterglow/contract/people';
import { useUserChannel } from '#shared/socket';
import { refreshNotifications } from '../hooks/useNotifications';
import { usePush } from '../hooks/usePush';

export function NotificationsRuntime(): null {
  usePush();
  useUserChannel<NotificationUserEvents & PeopleUserEvents>({
    events: {
      'notifications:changed': refreshNotifications,
      'relationships:changed': refreshNotifications,
    },
    onJoin: refreshNotifications,
  });
  return null;
}
