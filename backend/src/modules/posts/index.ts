import type { ServerContext, ServerModule } from '../../context';

export function createPostsModule(_context: ServerContext): ServerModule {
  return {};
}
