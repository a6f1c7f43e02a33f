import { HOST_SEAT, type StreamMode } from '@afterglow/contract/streaming';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Spinner, Text } from '#shared/components';
import { selectConnectionIssue, useRoomStore, type RoomState } from '../../store/roomStore';
import { SURFACE_CLASSES } from './surfaces';

function selectVideoNotice(state: RoomState): 'connecting' | 'selfMuted' | 'hostMuted' | null {
  if ((state.publishState ?? state.playbackState) === 'connecting') return 'connecting';
  if (state.isHost) return state.isMicrophoneOn ? null : 'selfMuted';
  const host = state.stage.speakers.find(speaker => speaker.seat === HOST_SEAT);
  return host?.isSelfMuted ? 'hostMuted' : null;
}

/** Says why there is no picture or no sound. */
export function ConnectionNotice({ mode }: { mode: StreamMode }): ReactElement | null {
  const { t } = useTranslation('live');
  const issue = useRoomStore(selectConnectionIssue);
  const videoNotice = useRoomStore(selectVideoNotice);
  const notice = issue ?? (mode === 'video' ? videoNotice : null);
  if (!notice) return null;

  const isMuteNotice = notice === 'selfMuted' || notice === 'hostMuted';
  return (
    <View
      role="status"
      aria-live="polite"
      className={clsx(
        'mx-4 my-2 flex-row items-center gap-3 self-center rounded-card px-4 py-2',
        SURFACE_CLASSES[mode],
      )}
    >
      {isMuteNotice ? <Icon name="mic-off" size={16} color="white" /> : <Spinner color="white" />}
      <View className="max-w-56">
        <Text variant="label" color="white">
          {t(`notices.${notice}`)}
        </Text>
        {issue && <Text variant="caption">{t(`notices.${issue}Hint`)}</Text>}
      </View>
    </View>
  );
}
