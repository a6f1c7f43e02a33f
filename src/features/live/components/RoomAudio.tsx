import { useEffect, type ReactElement } from 'react';
import { getDevice } from '#shared/device';
import { useRoomStore } from '../store/roomStore';

/** Plays the room on every screen. A speaker who is hidden by a block is silenced. */
export function RoomAudio(): ReactElement | null {
  const { StreamAudio } = getDevice();
  const stream = useRoomStore(state => state.remoteStream);
  const hiddenSeats = useRoomStore(state => state.stage.hiddenSeats);

  useEffect(() => {
    stream?.getAudioTracks().forEach((track, seat) => {
      track.enabled = !hiddenSeats.includes(seat);
    });
  }, [stream, hiddenSeats]);

  return stream && <StreamAudio stream={stream} testID="live-audio" />;
}
