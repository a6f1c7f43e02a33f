import { liveRoutes } from '@afterglow/contract/live';
import type { ServerContext } from '../../context';
import { handleRoute, type RouteHandler } from '../../http';
import type { ParticipantKey } from './access.queries';
import { endOwnLive, scheduleLive, startLive, startScheduledLive } from './lifecycle.service';
import { connectPublisher, connectViewer } from './media.service';
import {
  getParticipation,
  listAudience,
  removeViewer,
  requireHostOf,
  setCommentMuted,
} from './participants.service';
import { getVisibleLive, listVisibleLives } from './sessions.service';
import {
  inviteSpeaker,
  leaveStage,
  setHandRaised,
  setSpeakerMuted,
  takeSeat,
} from './stage.service';

interface SessionRequest<Params = unknown> {
  userId: string;
  params: { id: string } & Params;
}

function getCaller({ userId, params }: SessionRequest): ParticipantKey {
  return { sessionId: params.id, userId };
}

function createSessionRoutes(context: ServerContext): RouteHandler[] {
  return [
    handleRoute(liveRoutes.startLive, ({ userId, body }) => startLive(context, userId, body)),
    handleRoute(liveRoutes.scheduleLive, ({ userId, body }) =>
      scheduleLive(context, userId, body, new Date(body.scheduledAt)),
    ),
    handleRoute(liveRoutes.listLives, ({ userId, query }) =>
      listVisibleLives(context, userId, query),
    ),
    handleRoute(liveRoutes.getLive, ({ userId, params }) =>
      getVisibleLive(context, userId, params.id),
    ),
    handleRoute(liveRoutes.startScheduledLive, ({ userId, params }) =>
      startScheduledLive(context, userId, params.id),
    ),
    handleRoute(liveRoutes.endLive, ({ userId, params }) => endOwnLive(context, userId, params.id)),
  ];
}

function createParticipantRoutes(context: ServerContext): RouteHandler[] {
  return [
    handleRoute(liveRoutes.joinLive, request => connectViewer(context, getCaller(request))),
    handleRoute(liveRoutes.publishLive, request => connectPublisher(context, getCaller(request))),
    handleRoute(liveRoutes.listViewers, request =>
      listAudience(context, getCaller(request), 'viewers', request.query),
    ),
    handleRoute(liveRoutes.listRaisedHands, request =>
      listAudience(context, getCaller(request), 'raisedHands', request.query),
    ),
    handleRoute(liveRoutes.raiseHand, request => setHandRaised(context, getCaller(request), true)),
    handleRoute(liveRoutes.lowerHand, request => setHandRaised(context, getCaller(request), false)),
    handleRoute(liveRoutes.takeSeat, request => takeSeat(context, getCaller(request))),
    handleRoute(liveRoutes.leaveStage, request => leaveStage(context, getCaller(request))),
    handleRoute(liveRoutes.setSelfMuted, request =>
      setSpeakerMuted(context, getCaller(request), 'isSelfMuted', request.body.isSelfMuted),
    ),
  ];
}

function createHostRoutes(context: ServerContext): RouteHandler[] {
  function createHostHandler<Reply>(action: (target: ParticipantKey) => Promise<Reply>) {
    return async ({ userId, params }: SessionRequest<{ userId: string }>): Promise<Reply> => {
      const target = { sessionId: params.id, userId: params.userId };
      await requireHostOf(context, userId, target);
      return action(target);
    };
  }

  return [
    handleRoute(
      liveRoutes.getParticipation,
      createHostHandler(target => getParticipation(context.db, target)),
    ),
    handleRoute(
      liveRoutes.removeViewer,
      createHostHandler(target => removeViewer(context, target)),
    ),
    handleRoute(
      liveRoutes.muteCommenter,
      createHostHandler(target => setCommentMuted(context, target, true)),
    ),
    handleRoute(
      liveRoutes.unmuteCommenter,
      createHostHandler(target => setCommentMuted(context, target, false)),
    ),
    handleRoute(
      liveRoutes.inviteSpeaker,
      createHostHandler(target => inviteSpeaker(context, target)),
    ),
    handleRoute(
      liveRoutes.removeSpeaker,
      createHostHandler(target => leaveStage(context, target)),
    ),
    handleRoute(
      liveRoutes.muteSpeaker,
      createHostHandler(target => setSpeakerMuted(context, target, 'isMutedByHost', true)),
    ),
    handleRoute(
      liveRoutes.unmuteSpeaker,
      createHostHandler(target => setSpeakerMuted(context, target, 'isMutedByHost', false)),
    ),
  ];
}

export function createLiveRoutes(context: ServerContext): RouteHandler[] {
  return [
    ...createSessionRoutes(context),
    ...createParticipantRoutes(context),
    ...createHostRoutes(context),
  ];
}
