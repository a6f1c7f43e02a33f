import { notificationRoutes } from '@afterglow/contract/notifications';
import type { ServerContext } from '../../context';
import { handleRoute, type RouteHandler } from '../../http';
import { listNotifications, readNotifications } from './notifications.service';
import { upsertPushToken } from './push.queries';
import { countUnreadNotifications } from './visibleNotifications.queries';

export function createNotificationRoutes(context: ServerContext): RouteHandler[] {
  return [
    handleRoute(notificationRoutes.listNotifications, ({ userId, query }) =>
      listNotifications(context, userId, query),
    ),
    handleRoute(notificationRoutes.getUnreadCount, ({ userId }) =>
      countUnreadNotifications(context.db, userId, context.clock.now()),
    ),
    handleRoute(notificationRoutes.markRead, ({ userId, body }) =>
      readNotifications(context, userId, new Date(body.upTo)),
    ),
    handleRoute(notificationRoutes.registerPushToken, ({ sessionId, body }) =>
      upsertPushToken(context.db, sessionId, body.token),
    ),
  ];
}
