import { liveRoutes } from '@afterglow/contract/live';
import { callApi } from '#shared/api';
import { showToast } from '#shared/components';
import { i18n } from '#shared/i18n';
import { useRoomStore } from '../store/roomStore';
import { closeRoom, getActiveRoom } from './activeRoom';
import { releaseCapture, requestCapture } from './capture';
import { closeRoomScreens } from './sessionLinks';

/** Accepts an invitation, or reopens the microphone of a speaker who still has a seat. */
export async function startSpeaking(sessionId: string): Promise<void> {
  const room = getActiveRoom();
  const capture = await requestCapture('audio');
  if (!capture) return;
  try {
    await callApi(liveRoutes.takeSeat, { params: { id: sessionId } });
  } catch (error) {
    releaseCapture(capture);
    throw error;
  }
  if (room && room === getActiveRoom()) room.media.startPublishing(capture);
  else releaseCapture(capture);
}

export async function toggleMicrophone(sessionId: string): Promise<void> {
  const { localStream, isMicrophoneOn, participation } = useRoomStore.getState();
  if (participation.isMutedByHost) showToast(i18n.t('live:stage.mutedByHost'));
  else if (localStream) getActiveRoom()?.media.setMicrophoneOn(!isMicrophoneOn);
  else await startSpeaking(sessionId);
}

/** Steps down, or declines an invitation. */
export function leaveStage(sessionId: string): Promise<void> {
  getActiveRoom()?.media.stopPublishing();
  return callApi(liveRoutes.leaveStage, { params: { id: sessionId } });
}

function storeHandRaised(isHandRaised: boolean): void {
  useRoomStore.setState(({ participation }) => ({
    participation: { ...participation, isHandRaised },
  }));
}

export async function setHandRaised(sessionId: string, isHandRaised: boolean): Promise<void> {
  const route = isHandRaised ? liveRoutes.raiseHand : liveRoutes.lowerHand;
  const wasHandRaised = useRoomStore.getState().participation.isHandRaised;
  storeHandRaised(isHandRaised);
  try {
    await callApi(route, { params: { id: sessionId } });
  } catch (error) {
    storeHandRaised(wasHandRaised);
    throw error;
  }
  if (isHandRaised) showToast(i18n.t('live:stage.handRaised'));
}

export function leaveRoom(): void {
  const { session, participation } = useRoomStore.getState();
  const { seat, isHandRaised, isInvited } = participation;
  closeRoom();
  // If this request fails, the server frees the seat after its timeout.
  if (session && (seat !== null || isHandRaised || isInvited)) {
    leaveStage(session.id).catch(() => undefined);
  }
}

export function leaveRoomAndScreen(): void {
  closeRoomScreens();
  leaveRoom();
}
