import type { ServerContext, ServerModule } from '../../context';

export function createPrivacyModule(_context: ServerContext): ServerModule {
  return {};
}
