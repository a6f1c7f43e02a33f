import type { LiveSession, LiveViewer, Participation } from '@afterglow/contract/live';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, UserRow } from '#shared/components';
import { useAction } from '../../hooks/useAction';
import { runHostCommand } from '../../services/hostCommands';

interface ViewerRowProps {
  session: LiveSession;
  viewer: LiveViewer;
  onPress: () => void;
}

function getStatus(
  participation: Participation,
): 'onStage' | 'invited' | 'handRaised' | 'commentsMuted' | null {
  if (participation.seat !== null) return 'onStage';
  if (participation.isInvited) return 'invited';
  if (participation.isHandRaised) return 'handRaised';
  return participation.isCommentMuted ? 'commentsMuted' : null;
}

export function ViewerRow({ session, viewer, onPress }: ViewerRowProps): ReactElement {
  const { t } = useTranslation('live');
  const { user, participation } = viewer;
  const inviteAction = useAction(() => runHostCommand('invite', session.id, user));
  const status = participation && getStatus(participation);
  const canInvite =
    session.mode === 'audio' && participation?.seat === null && !participation.isInvited;

  return (
    <UserRow
      user={user}
      description={status ? t(`audience.status.${status}`) : undefined}
      trailing={
        canInvite && (
          <Button
            label={t('audience.invite')}
            aria-label={t('audience.inviteLabel', { name: user.displayName })}
            variant="glass"
            size="small"
            {...inviteAction}
          />
        )
      }
      onPress={onPress}
    />
  );
}
