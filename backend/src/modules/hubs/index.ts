import type { ServerContext, ServerModule } from '../../context';

export function createHubsModule(_context: ServerContext): ServerModule {
  return {};
}
