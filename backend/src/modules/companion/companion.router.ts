import { companionRoutes } from '@afterglow/contract/companion';
import type { ServerContext } from '../../context';
import { handleRoute, type RouteHandler } from '../../http';
import { sendCompanionMessage } from './companion.service';
import { deleteMessages, listMessages } from './messages.queries';
import { getCompanionStatus } from './quota.service';

export function createCompanionRoutes(context: ServerContext): RouteHandler[] {
  return [
    handleRoute(companionRoutes.sendMessage, ({ userId, body }) =>
      sendCompanionMessage(context, userId, body),
    ),
    handleRoute(companionRoutes.listMessages, ({ userId, query }) =>
      listMessages(context.db, userId, query),
    ),
    handleRoute(companionRoutes.clearMessages, ({ userId }) => deleteMessages(context.db, userId)),
    handleRoute(companionRoutes.getStatus, ({ userId }) => getCompanionStatus(context, userId)),
  ];
}
