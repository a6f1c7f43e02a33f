import type { LiveSession } from '@afterglow/contract/live';
import { HOST_SEAT, type StreamGrant } from '@afterglow/contract/streaming';
import { isApiError } from '#shared/api';
import { showToast } from '#shared/components';
import { i18n } from '#shared/i18n';
import { navigationRef } from '#shared/navigation';
import { queryClient } from '#shared/query';
import { registerSessionReset } from '#shared/session';
import { resetRoomStore, useRoomStore, type RoomState } from '../store/roomStore';
import type { Capture } from './capture';
import { cacheSessionChange, liveKeys } from './liveCache';
import { RoomConnection } from './roomConnection';
import type { RoomListener } from './roomMedia';

let activeRoom: RoomConnection | null = null;

export function getActiveRoom(): RoomConnection | null {
  return activeRoom;
}

export function listRoomCommenterIds(): string[] {
  return useRoomStore.getState().comments.map(comment => comment.userId);
}

export function removeRoomCommentsOf(userId: string): void {
  activeRoom?.comments.removeCommentsOf(userId);
}

export function closeRoom(exit: RoomState['exit'] = null): void {
  activeRoom?.close();
  activeRoom = null;
  resetRoomStore({ exit });
}

registerSessionReset(() => closeRoom());

function showToastIfMinimized(message: string): void {
  if (navigationRef.getCurrentRoute()?.name !== 'LiveRoom') showToast(message);
}

function isInRoom(sessionId: string): boolean {
  return useRoomStore.getState().session?.id === sessionId;
}

export function applySessionEnd(session: LiveSession): void {
  cacheSessionChange(session);
  if (!isInRoom(session.id)) return;
  closeRoom();
  showToastIfMinimized(i18n.t('live:ended.title'));
}

function createListener(session: LiveSession): RoomListener {
  const listener: RoomListener = {
    onEnded: applySessionEnd,

    onExit(reason) {
      if (!isInRoom(session.id)) return;
      closeRoom({ sessionId: session.id, reason });
      showToastIfMinimized(i18n.t(`live:exit.${reason}.title`));
    },

    onRefused(error) {
      if (!isInRoom(session.id)) return;
      if (isApiError(error, 'live_ended')) {
        applySessionEnd({ ...session, state: 'ended' });
        void queryClient.invalidateQueries({ queryKey: liveKeys.session(session.id) });
      } else {
        listener.onExit(isApiError(error, 'removed_from_live') ? 'removed' : 'unavailable');
      }
    },
  };
  return listener;
}

function openRoom(session: LiveSession, isHost: boolean): RoomConnection {
  closeRoom();
  const host = { user: session.host, seat: HOST_SEAT, isSelfMuted: false, isMutedByHost: false };
  useRoomStore.setState(({ stage }) => ({
    session,
    isHost,
    viewerCount: session.viewerCount,
    stage: { ...stage, speakers: [host] },
  }));
  activeRoom = new RoomConnection(session, createListener(session));
  return activeRoom;
}

export function enterAsViewer(session: LiveSession): void {
  openRoom(session, false).media.startPlayback();
}

export function enterAsHost(session: LiveSession, capture: Capture, grant: StreamGrant): void {
  const { media } = openRoom(session, true);
  media.startPublishing(capture, grant);
  if (session.mode === 'audio') media.startPlayback();
}
