import { discoverRoutes } from '@afterglow/contract/discover';
import type { ServerContext } from '../../context';
import { handleRoute, type RouteHandler } from '../../http';
import { listSuggestedPeople, runSearch } from './discover.service';

export function createDiscoverRoutes(context: ServerContext): RouteHandler[] {
  return [
    handleRoute(discoverRoutes.search, ({ userId, query }) => runSearch(context, userId, query)),
    handleRoute(discoverRoutes.listSuggestedPeople, ({ userId, query }) =>
      listSuggestedPeople(context, userId, query.limit),
    ),
  ];
}
