import type { ServerContext, ServerModule } from '../../context';
import { createDiscoverRoutes } from './discover.router';

export function createDiscoverModule(context: ServerContext): ServerModule {
  return { routes: createDiscoverRoutes(context) };
}
