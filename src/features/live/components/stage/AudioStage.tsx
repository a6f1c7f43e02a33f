import type { UserSummary } from '@afterglow/contract/accounts';
import type { LiveSession } from '@afterglow/contract/live';
import { SEAT_COUNT } from '@afterglow/contract/streaming';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Icon, showErrorToast, Text, Touchable } from '#shared/components';
import type { AudienceGroup } from '../../services/liveCache';
import { setHandRaised } from '../../services/stageActions';
import { useRoomStore } from '../../store/roomStore';
import { RaisedHandsRow } from './RaisedHandsRow';
import { RING_INSET, SpeakerTile } from './SpeakerTile';

const SEATS = Array.from({ length: SEAT_COUNT }, (_, seat) => seat);
const MIN_REGULAR_WINDOW_HEIGHT = 760;
const LAYOUTS = {
  regular: { seatClassName: 'w-1/3', avatarSize: 62, titleVariant: 'title' },
  compact: { seatClassName: 'w-1/5', avatarSize: 42, titleVariant: 'heading' },
} as const;

interface EmptySeatProps {
  sessionId: string;
  size: number;
  onInvite: () => void;
}

function EmptySeat({ sessionId, size, onInvite }: EmptySeatProps): ReactElement {
  const { t } = useTranslation('live');
  const isHost = useRoomStore(state => state.isHost);
  const isSpeaker = useRoomStore(state => !state.isHost && state.participation.seat !== null);
  const circle = (
    <View
      className="items-center justify-center self-center rounded-full border border-dashed border-outline bg-glass"
      style={{ width: size, height: size, margin: RING_INSET }}
    >
      <Icon name={isSpeaker ? 'mic-outline' : 'add'} size={size / 3} color="muted" />
    </View>
  );

  if (isSpeaker) return circle;
  return (
    <Touchable
      aria-label={t(isHost ? 'stage.emptySeatHost' : 'stage.emptySeatListener')}
      onPress={isHost ? onInvite : () => setHandRaised(sessionId, true).catch(showErrorToast)}
    >
      {circle}
    </Touchable>
  );
}

interface AudioStageProps {
  session: LiveSession;
  onPressUser: (user: UserSummary) => void;
  onOpenAudience: (group: AudienceGroup) => void;
}

export function AudioStage({
  session,
  onPressUser,
  onOpenAudience,
}: AudioStageProps): ReactElement {
  const { speakers, raisedHandCount } = useRoomStore(state => state.stage);
  const { height } = useWindowDimensions();
  const { seatClassName, avatarSize, titleVariant } =
    LAYOUTS[height < MIN_REGULAR_WINDOW_HEIGHT ? 'compact' : 'regular'];

  function renderSeat(seat: number): ReactElement {
    const speaker = speakers.find(candidate => candidate.seat === seat);
    return speaker ? (
      <SpeakerTile speaker={speaker} size={avatarSize} onPress={() => onPressUser(speaker.user)} />
    ) : (
      <EmptySeat
        sessionId={session.id}
        size={avatarSize}
        onInvite={() => onOpenAudience(raisedHandCount > 0 ? 'raisedHands' : 'viewers')}
      />
    );
  }

  return (
    <ScrollView className="shrink grow-0" alwaysBounceVertical={false}>
      <View className="gap-3 px-4 py-2">
        <View>
          {session.hubName ? (
            <Text variant="overline" color="accent" numberOfLines={1}>
              {session.hubName}
            </Text>
          ) : null}
          <Text role="heading" variant={titleVariant} color="white" numberOfLines={2}>
            {session.title}
          </Text>
        </View>
        <View className="flex-row flex-wrap justify-center gap-y-2">
          {SEATS.map(seat => (
            <View key={seat} className={seatClassName}>
              {renderSeat(seat)}
            </View>
          ))}
        </View>
        <RaisedHandsRow onPress={() => onOpenAudience('raisedHands')} />
      </View>
    </ScrollView>
  );
}
