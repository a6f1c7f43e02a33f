import type { ServerContext } from '../../context';
import type { Queryable } from '../../db';
import { AppError } from '../../errors';
import { defineBusEvent } from '../../events';
import { accessChangedEvent, sessionsEndedEvent } from './accounts.events';

interface UserEvent {
  userIds: string[];
  event: string;
  payload: object;
}

const userChannelEvent = defineBusEvent<UserEvent>('user.event');

/** Sends an event on each user's `user:<id>` channel, on any server, once `db` commits. */
export function publishUserEvent(
  context: ServerContext,
  db: Queryable,
  userEvent: UserEvent,
): Promise<void> {
  return context.bus.publish(db, userChannelEvent, userEvent);
}

/** Tells the user's devices to fetch GET /me again. */
export function publishMeChanged(
  context: ServerContext,
  db: Queryable,
  userId: string,
): Promise<void> {
  return publishUserEvent(context, db, { userIds: [userId], event: 'me:changed', payload: {} });
}

export function registerUserChannel({ sockets, bus }: ServerContext): void {
  const channel = sockets.registerChannel({
    prefix: 'user',
    async authorize({ resourceId, userId }) {
      if (resourceId !== userId) throw new AppError('forbidden');
    },
  });

  bus.subscribe(userChannelEvent, ({ userIds, event, payload }) => {
    for (const userId of userIds) {
      if (channel.hasSubscriptions(userId)) channel.broadcast(userId, event, payload);
    }
  });
  bus.subscribe(accessChangedEvent, ({ userIds }) => {
    for (const userId of userIds) sockets.reauthorizeUser(userId);
  });
  bus.subscribe(sessionsEndedEvent, ({ userId, sessionId }) =>
    sockets.disconnectUser(userId, sessionId),
  );
}
