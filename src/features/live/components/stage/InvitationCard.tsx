import type { LiveSession } from '@afterglow/contract/live';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Text } from '#shared/components';
import { useAction } from '../../hooks/useAction';
import { leaveStage, startSpeaking } from '../../services/stageActions';
import { useRoomStore } from '../../store/roomStore';

export function InvitationCard({ session }: { session: LiveSession }): ReactElement | null {
  const { t } = useTranslation('live');
  const isInvited = useRoomStore(state => state.participation.isInvited);
  const acceptAction = useAction(() => startSpeaking(session.id));
  const declineAction = useAction(() => leaveStage(session.id));
  if (!isInvited) return null;

  return (
    <View
      aria-live="assertive"
      className="absolute inset-x-4 bottom-0 gap-1 rounded-card border border-outline bg-surface-high px-4 pb-2 pt-3"
    >
      <Text variant="bodyStrong" numberOfLines={2}>
        {t('invitation.title', { name: session.host.displayName })}
      </Text>
      <Text variant="caption" color="secondary">
        {t('invitation.message')}
      </Text>
      <View className="flex-row gap-2">
        <Button
          label={t('invitation.decline')}
          variant="glass"
          size="small"
          className="flex-1"
          {...declineAction}
        />
        <Button
          label={t('invitation.accept')}
          icon="mic"
          size="small"
          className="flex-1"
          {...acceptAction}
        />
      </View>
    </View>
  );
}
