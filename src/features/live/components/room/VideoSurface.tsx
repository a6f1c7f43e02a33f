import type { UserSummary } from '@afterglow/contract/accounts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar, Gradient, Pulse } from '#shared/components';
import { getDevice } from '#shared/device';
import { gradients } from '#shared/theme';
import { useRoomStore } from '../../store/roomStore';

export function VideoSurface({ host }: { host: UserSummary }): ReactElement {
  const { StreamView } = getDevice();
  const stream = useRoomStore(state => state.localStream ?? state.remoteStream);
  const isMirrored = useRoomStore(state => state.isHost && state.cameraFacing === 'user');
  const isInterrupted = useRoomStore(state => state.playbackState === 'reconnecting');

  return (
    <View className="absolute inset-0">
      {stream && <StreamView stream={stream} mirrored={isMirrored} testID="live-video" />}
      {(!stream || isInterrupted) && (
        <View className="absolute inset-0 items-center justify-center bg-scrim pb-32">
          <Pulse>
            <Avatar user={host} size={112} ring="muted" />
          </Pulse>
        </View>
      )}
      <View className="absolute inset-x-0 top-0 h-44 opacity-70">
        <Gradient colors={gradients.scrim} direction="up" />
      </View>
      <View className="absolute inset-x-0 bottom-0 h-2/5 opacity-70">
        <Gradient colors={gradients.scrim} direction="down" />
      </View>
    </View>
  );
}
