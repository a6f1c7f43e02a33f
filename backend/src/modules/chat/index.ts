import type { ServerContext, ServerModule } from '../../context';

export function createChatModule(_context: ServerContext): ServerModule {
  return {};
}
