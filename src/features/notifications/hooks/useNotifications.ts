import { notificationRoutes, type Notification } from '@afterglow/contract/notifications';
import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { callApi } from '#shared/api';
import { queryClient, usePagedQuery, type PagedQueryResult } from '#shared/query';

const notificationKeys = {
  all: ['notifications'],
  list: ['notifications', 'list'],
  unreadCount: ['notifications', 'unreadCount'],
} as const;

export function refreshNotifications(): void {
  // Invalidation alone does not restart a first fetch, whose reply may predate the change.
  void queryClient.cancelQueries({ queryKey: notificationKeys.all });
  void queryClient.invalidateQueries({ queryKey: notificationKeys.all });
}

export function useNotifications(): PagedQueryResult<Notification> {
  return usePagedQuery({
    queryKey: notificationKeys.list,
    isPersisted: true,
    fetchPage: (cursor, signal) =>
      callApi(notificationRoutes.listNotifications, { query: { cursor } }, { signal }),
  });
}

export function useUnreadNotificationCount(): number {
  const { data } = useQuery({
    queryKey: notificationKeys.unreadCount,
    queryFn: () => callApi(notificationRoutes.getUnreadCount),
  });
  return data?.unreadCount ?? 0;
}

/** Marks the listed notifications as read. Returns the ids that were unread during this visit. */
export function useMarkNotificationsRead(notifications: Notification[]): ReadonlySet<string> {
  const isFocused = useIsFocused();
  const [newIds, setNewIds] = useState<ReadonlySet<string>>(new Set());
  const { mutate: markRead } = useMutation({
    mutationFn: (upTo: string) => callApi(notificationRoutes.markRead, { body: { upTo } }),
  });

  useEffect(() => {
    const unreadIds = notifications.filter(item => !item.isRead).map(item => item.id);
    const [newest] = notifications;
    if (!isFocused || !newest || unreadIds.length === 0) return;
    setNewIds(ids => new Set([...ids, ...unreadIds]));
    markRead(newest.createdAt);
  }, [isFocused, markRead, notifications]);

  return newIds;
}
