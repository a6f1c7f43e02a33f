import type { ServerContext, ServerModule } from '../../context';
import { createAppLinkRouter } from './appLinks.router';
import { createPreviewRouter } from './previews.router';

export function createSharingModule(context: ServerContext): ServerModule {
  return { routers: [createPreviewRouter(context), createAppLinkRouter(context.settings)] };
}
