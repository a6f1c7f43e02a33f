import type { ServerContext, ServerModule } from '../../context';

export function createLiveModule(_context: ServerContext): ServerModule {
  return {};
}
