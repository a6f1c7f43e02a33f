import type { ServerContext, ServerModule } from '../../context';
import { privacyChangedEvent } from '../accounts';
import { acceptAllFollowRequests } from './follows.service';
import { createEndedFollowsSweep } from './people.jobs';
import { createPeopleRoutes } from './people.router';

export { listBlockedUserIds } from './blocks.queries';
export { followChangedEvent } from './people.events';
export { selectFollowState, selectPersonColumns, toPerson, type PersonRow } from './person';
export { buildDmPolicyCondition } from './profiles.queries';

export function createPeopleModule(context: ServerContext): ServerModule {
  context.events.subscribe(privacyChangedEvent, async (transaction, { userId, isPrivate }) => {
    if (!isPrivate) await acceptAllFollowRequests(context, transaction, userId);
  });
  return { routes: createPeopleRoutes(context), sweeps: [createEndedFollowsSweep(context)] };
}
