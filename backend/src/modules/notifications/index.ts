import type { ServerContext, ServerModule } from '../../context';

export function createNotificationsModule(_context: ServerContext): ServerModule {
  return {};
}
