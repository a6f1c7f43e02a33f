import { contentCheckRoutes } from '@afterglow/contract/moderation';
import type { ServerContext } from '../../context';
import { handleRoute, type RouteHandler } from '../../http';
import { filterHiddenIds } from './contentCheck.queries';

export function createContentCheckRoute({ db, clock }: ServerContext): RouteHandler {
  return handleRoute(contentCheckRoutes.checkContent, ({ userId, body }) =>
    filterHiddenIds(db, userId, body, clock.now()),
  );
}
