import type { LiveComment, LiveSession, Participation, Stage } from '@afterglow/contract/live';
import { create } from 'zustand';
import type { CameraFacing, RtcStream } from '#shared/device';
import type { StreamState } from '#shared/streaming';

export type RoomExitReason = 'removed' | 'unavailable' | 'replaced' | 'unsupported';

/** The one room that this device is in. It outlives the room's screen. */
export interface RoomState {
  session: LiveSession | null;
  isHost: boolean;
  viewerCount: number;
  stage: Stage;
  participation: Participation;
  /** Newest first. */
  comments: LiveComment[];
  playbackState: StreamState | null;
  publishState: StreamState | null;
  remoteStream: RtcStream | null;
  localStream: RtcStream | null;
  cameraFacing: CameraFacing;
  isMicrophoneOn: boolean;
  isSpeaking: boolean;
  speakingSeats: number[];
  /** Why the previous room closed while its session was still running. */
  exit: { sessionId: string; reason: RoomExitReason } | null;
}

export const useRoomStore = create<RoomState>(() => ({
  session: null,
  isHost: false,
  viewerCount: 0,
  stage: { speakers: [], raisedHands: [], raisedHandCount: 0 },
  participation: {
    seat: null,
    isHandRaised: false,
    isInvited: false,
    isMutedByHost: false,
    isCommentMuted: false,
  },
  comments: [],
  playbackState: null,
  publishState: null,
  remoteStream: null,
  localStream: null,
  cameraFacing: 'user',
  isMicrophoneOn: false,
  isSpeaking: false,
  speakingSeats: [],
  exit: null,
}));

export function resetRoomStore(overrides: Partial<RoomState> = {}): void {
  useRoomStore.setState({ ...useRoomStore.getInitialState(), ...overrides });
}

export function selectConnectionIssue({
  playbackState,
  publishState,
}: RoomState): 'full' | 'reconnecting' | null {
  const streamStates = [playbackState, publishState];
  if (streamStates.includes('full')) return 'full';
  // Playback also reports a silent host. To someone who is publishing, only their own link matters.
  return (publishState ?? playbackState) === 'reconnecting' ? 'reconnecting' : null;
}
