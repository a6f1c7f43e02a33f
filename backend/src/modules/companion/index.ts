import type { ServerContext, ServerModule } from '../../context';

export function createCompanionModule(_context: ServerContext): ServerModule {
  return {};
}
