import type { LiveSession } from '@afterglow/contract/live';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, showActionSheet, showErrorToast } from '#shared/components';
import { navigate } from '#shared/navigation';
import { useAction } from '../../hooks/useAction';
import { getActiveRoom } from '../../services/activeRoom';
import { shareSession } from '../../services/sessionLinks';
import { leaveStage, setHandRaised } from '../../services/stageActions';
import { useRoomStore } from '../../store/roomStore';
import { MicrophoneButton } from './MicrophoneButton';
import { CONTROL_VARIANTS } from './surfaces';

interface RoomControlsProps {
  session: LiveSession;
  onPressGift: () => void;
}

export function RoomControls({ session, onPressGift }: RoomControlsProps): ReactElement {
  const { t } = useTranslation(['live', 'common']);
  const { id: sessionId, hostId, hubId, hubName, mode } = session;
  const isHost = useRoomStore(state => state.isHost);
  const { seat, isHandRaised } = useRoomStore(state => state.participation);
  const flipAction = useAction(async () => getActiveRoom()?.media.flipCamera());
  const isSpeaker = !isHost && seat !== null;
  const variant = CONTROL_VARIANTS[mode];

  function openMenu(): void {
    showActionSheet({
      title: session.title,
      actions: [
        isSpeaker && {
          label: t('stage.stepDown'),
          icon: 'arrow-down-circle-outline',
          onPress: () => leaveStage(sessionId).catch(showErrorToast),
        },
        {
          label: t('common:actions.share'),
          icon: 'share-outline',
          onPress: () => shareSession(session),
        },
        hubId !== null &&
          hubName !== null && {
            label: t('room.openHub', { name: hubName }),
            icon: 'people-outline',
            onPress: () => navigate('HubInfo', { hubId }),
          },
        !isHost && {
          label: t('room.report'),
          icon: 'flag-outline',
          onPress: () =>
            navigate('Report', { targetType: 'session', targetId: sessionId, authorId: hostId }),
        },
      ],
    });
  }

  return (
    <View className="flex-row gap-1.5">
      <MicrophoneButton sessionId={sessionId} variant={variant} />
      {isHost && mode === 'video' && (
        <IconButton
          icon="camera-reverse"
          label={t('room.flipCamera')}
          variant={variant}
          {...flipAction}
        />
      )}
      {!isHost && !isSpeaker && mode === 'audio' && (
        <IconButton
          icon="hand-left"
          label={t(isHandRaised ? 'stage.lowerHand' : 'stage.raiseHand')}
          variant={isHandRaised ? 'gradient' : variant}
          onPress={() => setHandRaised(sessionId, !isHandRaised).catch(showErrorToast)}
        />
      )}
      {!isHost && (
        <IconButton
          icon="gift"
          color="coin"
          label={t('room.gift')}
          variant={variant}
          onPress={onPressGift}
        />
      )}
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common:actions.more')}
        variant={variant}
        onPress={openMenu}
      />
    </View>
  );
}
