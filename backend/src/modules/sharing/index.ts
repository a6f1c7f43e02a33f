import type { ServerContext, ServerModule } from '../../context';

export function createSharingModule(_context: ServerContext): ServerModule {
  return {};
}
