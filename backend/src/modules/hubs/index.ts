import type { ServerContext, ServerModule } from '../../context';
import { registerJoinedHubsChannel } from './hubs.channel';
import { createHubRoutes } from './hubs.router';
import { subscribeToAccountEvents } from './membership.service';

export { searchHubs } from './discovery.queries';
export { hubClosingEvent, hubMemberRemovedEvent } from './hubs.events';
export { findHub } from './hubs.queries';
export { setHubClosed } from './hubs.service';
export { isHubMember } from './members.queries';

export function createHubsModule(context: ServerContext): ServerModule {
  registerJoinedHubsChannel(context);
  subscribeToAccountEvents(context);
  return { routes: createHubRoutes(context) };
}
