import type { ServerContext, ServerModule } from '../../context';

export * from './posts.events';
export { selectVisibleTagPostCount } from './tags.queries';

export function createPostsModule(_context: ServerContext): ServerModule {
  return {};
}
