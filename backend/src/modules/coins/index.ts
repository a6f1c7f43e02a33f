import type { ServerContext, ServerModule } from '../../context';

export function createCoinsModule(_context: ServerContext): ServerModule {
  return {};
}
