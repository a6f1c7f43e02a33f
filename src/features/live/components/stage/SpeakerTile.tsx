import type { Speaker } from '@afterglow/contract/live';
import { HOST_SEAT } from '@afterglow/contract/streaming';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Icon, Pulse, Text, Touchable } from '#shared/components';
import { formatShortName } from '#shared/format';
import { useCurrentUser } from '#shared/session';
import { useRoomStore } from '../../store/roomStore';

export const RING_INSET = 5;

interface SpeakerTileProps {
  speaker: Speaker;
  size: number;
  onPress: () => void;
}

export function SpeakerTile({ speaker, size, onPress }: SpeakerTileProps): ReactElement {
  const { t } = useTranslation('live');
  const { user, seat } = speaker;
  const isSelf = useCurrentUser().id === user.id;
  const isHost = seat === HOST_SEAT;
  const isSelfMuted = useRoomStore(state => (isSelf ? !state.isMicrophoneOn : speaker.isSelfMuted));
  const hasSound = useRoomStore(state =>
    isSelf ? state.isSpeaking : state.speakingSeats.includes(seat),
  );
  const isMuted = isSelfMuted || speaker.isMutedByHost;
  const ringSize = size + 2 * RING_INSET;
  const labelParts = [user.displayName, t(isHost ? 'stage.host' : 'stage.speaker')];

  return (
    <Touchable
      aria-label={(isMuted ? [...labelParts, t('stage.muted')] : labelParts).join(', ')}
      className="items-center"
      onPress={onPress}
    >
      <View style={{ padding: RING_INSET }}>
        {hasSound && !isMuted && (
          <View testID={`speaking-ring-${seat}`} className="absolute left-0 top-0">
            <Pulse>
              <View
                className="rounded-full border-[3px] border-live"
                style={{ width: ringSize, height: ringSize }}
              />
            </Pulse>
          </View>
        )}
        <Avatar user={user} size={size} />
        {(isMuted || isHost) && (
          <View
            className={clsx(
              'absolute -right-0.5 bottom-0 h-[22px] w-[22px] items-center justify-center rounded-full border-2 border-background',
              isMuted ? 'bg-surface-highest' : 'bg-accent',
            )}
          >
            <Icon
              name={isMuted ? 'mic-off' : 'star'}
              size={11}
              color={isMuted ? 'danger' : 'onAccent'}
            />
          </View>
        )}
      </View>
      <Text
        variant="label"
        color={isHost ? 'accent' : 'foreground'}
        numberOfLines={1}
        className="max-w-full px-0.5"
      >
        {isSelf ? t('stage.you') : formatShortName(user.displayName)}
      </Text>
    </Touchable>
  );
}
