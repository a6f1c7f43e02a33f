import type { ServerContext, ServerModule } from '../../context';
import { busGapEvent } from '../../events';
import { startPeriodicTask } from '../../jobs';
import { accessChangedEvent, accountDeactivatedEvent, privacyChangedEvent } from '../accounts';
import { hubClosingEvent, hubMemberRemovedEvent } from '../hubs';
import { endLivesOfHost } from './lifecycle.service';
import { registerLiveChannel } from './live.channel';
import { createLiveJobs, createLiveSweeps } from './live.jobs';
import { createLiveRoutes } from './live.router';
import { getStreaming, syncBlockedSpeakers } from './media.service';
import { enforceAccess, restrictAudiences } from './participants.service';
import { HEARTBEAT_INTERVAL_MS } from './presence.service';
import { detachSessionsFromHub, listOpenSessionsOfHost } from './sessions.queries';

export { selectJoinableLive } from './access.queries';
export { requireLiveAccess } from './access.service';
export { listRecentLiveComments } from './comments.service';
export { endLive } from './lifecycle.service';
export { liveEndedEvent, liveStartedEvent, roomItemEvent } from './live.events';
export { connectObserver, disconnectObserversExcept } from './media.service';
export { getLive, getVisibleLive, listLives } from './sessions.service';

function subscribeToAccessChanges(context: ServerContext): void {
  const { db, bus, events } = context;
  events.subscribe(accountDeactivatedEvent, (transaction, { userId }) =>
    endLivesOfHost(context, transaction, userId),
  );
  events.subscribe(privacyChangedEvent, async (transaction, { userId, isPrivate }) => {
    if (!isPrivate) return;
    await restrictAudiences(
      context,
      transaction,
      await listOpenSessionsOfHost(transaction, userId),
    );
  });
  events.subscribe(hubClosingEvent, async (transaction, { hubId }) => {
    await restrictAudiences(context, transaction, await detachSessionsFromHub(transaction, hubId));
  });
  events.subscribe(hubMemberRemovedEvent, async (transaction, { hubId, userId }) => {
    const sessions = await detachSessionsFromHub(transaction, hubId, userId);
    await restrictAudiences(context, transaction, sessions);
  });
  bus.subscribe(accessChangedEvent, ({ userIds }) =>
    db.runTransaction(transaction => enforceAccess(context, transaction, { userIds })),
  );
  bus.subscribe(busGapEvent, () =>
    db.runTransaction(transaction => enforceAccess(context, transaction, {})),
  );
  bus.subscribe(accessChangedEvent, ({ userIds }) => syncBlockedSpeakers(context, userIds));
  bus.subscribe(busGapEvent, () => syncBlockedSpeakers(context));
}

export function createLiveModule(context: ServerContext): ServerModule {
  const streaming = getStreaming(context);
  const rooms = registerLiveChannel(context);
  subscribeToAccessChanges(context);
  const stopHeartbeats = startPeriodicTask(context.logger, {
    name: 'live.heartbeats',
    intervalMs: HEARTBEAT_INTERVAL_MS,
    run: () => rooms.sendHeartbeats(),
  });

  return {
    routes: createLiveRoutes(context),
    routers: [streaming.router],
    jobs: createLiveJobs(context),
    sweeps: createLiveSweeps(context),
    async close() {
      await stopHeartbeats();
      await streaming.close();
    },
  };
}
