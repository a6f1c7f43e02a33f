import { randomUUID } from 'node:crypto';
import {
  liveCommentPushSchema,
  liveReactionPushSchema,
  type LiveComment,
  type LiveJoinReply,
} from '@afterglow/contract/live';
import type { ServerContext } from '../../context';
import { AppError, parseInput } from '../../errors';
import { UserRateLimiter, type JoinRequest } from '../../socket';
import { accessChangedEvent } from '../accounts';
import { listBlockedUserIds } from '../people';
import { requireLiveAccess } from './access.service';
import { postComment } from './comments.service';
import {
  audienceRestrictedEvent,
  participantChangedEvent,
  roomClosedEvent,
  roomItemEvent,
  roomReactionEvent,
} from './live.events';
import { getParticipation } from './participants.service';
import { RoomRegistry } from './room/roomRegistry';
import type { LiveChannel, LiveSubscription, SubscriberState } from './room/types';
import { getLive } from './sessions.service';
import { getStage, hideBlockedUsers } from './stage.service';

const COMMENT_BURST_COUNT = 50;
const COMMENTS_PER_SECOND = 2;
const NO_USER_IDS: ReadonlySet<string> = new Set();

async function authorizeSubscriber(
  { db }: ServerContext,
  { resourceId: sessionId, userId }: JoinRequest,
): Promise<SubscriberState> {
  const { hostId } = await requireLiveAccess(db, { sessionId, userId });
  const blockedUserIds = await listBlockedUserIds(db, userId);
  return {
    isHost: hostId === userId,
    blockedUserIds: blockedUserIds.length > 0 ? new Set(blockedUserIds) : NO_USER_IDS,
  };
}

async function buildJoinReply(
  context: ServerContext,
  { resourceId: sessionId, userId, state }: LiveSubscription,
): Promise<LiveJoinReply> {
  const session = await getLive(context, context.db, sessionId);
  if (session.state === 'ended') throw new AppError('live_ended');
  const [stage, participation] = await Promise.all([
    getStage(context, sessionId),
    getParticipation(context.db, { sessionId, userId }),
  ]);
  return { session, stage: hideBlockedUsers(stage, state.blockedUserIds), participation };
}

function handleCommentPush(
  context: ServerContext,
  commentLimiter: UserRateLimiter,
  { resourceId: sessionId, userId }: LiveSubscription,
  payload: unknown,
): Promise<LiveComment> {
  const { id = randomUUID(), text } = parseInput(liveCommentPushSchema, payload);
  if (!commentLimiter.takeToken(userId)) throw new AppError('rate_limited');
  return postComment(context, { id, sessionId, userId, text });
}

function forwardBusEvents({ bus }: ServerContext, channel: LiveChannel, rooms: RoomRegistry): void {
  bus.subscribe(roomItemEvent, item => rooms.findRoom(item.sessionId)?.feed.addItem(item));
  bus.subscribe(roomReactionEvent, ({ sessionId, kind, count }) =>
    rooms.findRoom(sessionId)?.feed.addReactions(kind, count),
  );
  bus.subscribe(participantChangedEvent, ({ sessionId, userId }) =>
    rooms.findRoom(sessionId)?.refreshParticipant(userId),
  );
  bus.subscribe(audienceRestrictedEvent, ({ sessionId }) => channel.reauthorize(sessionId));

  // A block changes which speakers each of the two users sees.
  bus.subscribe(accessChangedEvent, ({ userIds }) => {
    const refreshes = rooms.listRooms().flatMap(room => {
      const presentUserIds = userIds.filter(userId => room.presence.hasUser(userId));
      return presentUserIds.map(userId => room.refreshParticipant(userId));
    });
    return Promise.all(refreshes);
  });

  bus.subscribe(roomClosedEvent, session => {
    rooms.findRoom(session.id)?.feed.flush();
    channel.broadcast(session.id, 'live:ended', session);
    for (const subscription of channel.listSubscriptions(session.id)) subscription.close();
  });
}

export function registerLiveChannel(context: ServerContext): RoomRegistry {
  const commentLimiter = new UserRateLimiter(COMMENT_BURST_COUNT, COMMENTS_PER_SECOND);
  const channel: LiveChannel = context.sockets.registerChannel<SubscriberState>({
    prefix: 'live',
    authorize: request => authorizeSubscriber(context, request),
    async onJoin(subscription) {
      const room = await rooms.addSubscription(subscription);
      const reply = await buildJoinReply(context, subscription);
      room.clearSentState();
      return reply;
    },
    onLeave: subscription => rooms.removeSubscription(subscription),
    pushHandlers: {
      'live:comment': (subscription, payload) =>
        handleCommentPush(context, commentLimiter, subscription, payload),
      'live:reaction': ({ resourceId: sessionId }, payload) =>
        context.bus.publish(context.db, roomReactionEvent, {
          sessionId,
          ...parseInput(liveReactionPushSchema, payload),
        }),
    },
  });
  const rooms = new RoomRegistry(context, channel);
  forwardBusEvents(context, channel, rooms);
  return rooms;
}
