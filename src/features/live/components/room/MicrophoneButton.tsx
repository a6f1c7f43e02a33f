import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, type IconButtonProps } from '#shared/components';
import { useAction } from '../../hooks/useAction';
import { toggleMicrophone } from '../../services/stageActions';
import { useRoomStore } from '../../store/roomStore';

interface MicrophoneButtonProps extends Pick<IconButtonProps, 'variant'> {
  sessionId: string;
}

/** Renders nothing for a user who is not on stage. */
export function MicrophoneButton({
  sessionId,
  variant,
}: MicrophoneButtonProps): ReactElement | null {
  const { t } = useTranslation('live');
  const isOnStage = useRoomStore(state => state.isHost || state.participation.seat !== null);
  const isOn = useRoomStore(state => state.isMicrophoneOn);
  const toggleAction = useAction(() => toggleMicrophone(sessionId));
  if (!isOnStage) return null;
  return (
    <IconButton
      icon={isOn ? 'mic' : 'mic-off'}
      color={isOn ? 'white' : 'danger'}
      label={t(isOn ? 'room.mute' : 'room.unmute')}
      variant={variant}
      {...toggleAction}
    />
  );
}
