import type { ServerContext, ServerModule } from '../../context';

export function createPeopleModule(_context: ServerContext): ServerModule {
  return {};
}
