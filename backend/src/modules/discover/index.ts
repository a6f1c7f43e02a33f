import type { ServerContext, ServerModule } from '../../context';

export function createDiscoverModule(_context: ServerContext): ServerModule {
  return {};
}
