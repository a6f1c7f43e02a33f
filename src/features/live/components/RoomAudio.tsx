import type { ReactElement } from 'react';
import { getDevice } from '#shared/device';
import { useRoomStore } from '../store/roomStore';

/** Plays the room on every screen. */
export function RoomAudio(): ReactElement | null {
  const { StreamAudio } = getDevice();
  const stream = useRoomStore(state => state.remoteStream);
  return stream && <StreamAudio stream={stream} testID="live-audio" />;
}
