import type { LiveSession } from '@afterglow/contract/live';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#shared/components';
import { useIsOnline } from '#shared/connectivity';
import { useAction } from '../../hooks/useAction';
import { confirmEndSession, hostExistingSession } from '../../services/hosting';
import { MODE_ICONS } from '../modeIcons';

/** Starts or cancels a scheduled session; resumes or ends a running one. */
export function HostButtons({ session }: { session: LiveSession }): ReactElement {
  const { t } = useTranslation('live');
  const isOnline = useIsOnline();
  const isScheduled = session.state === 'scheduled';
  const hostAction = useAction(() => hostExistingSession(session));
  const endAction = useAction(() => confirmEndSession(session));
  return (
    <>
      <Button
        label={t(isScheduled ? 'scheduled.startNow' : 'resume.action')}
        icon={MODE_ICONS[session.mode]}
        size="large"
        disabled={!isOnline}
        {...hostAction}
      />
      <Button
        label={t(isScheduled ? 'cancel.confirm' : 'end.confirm')}
        variant="danger"
        disabled={!isOnline}
        {...endAction}
      />
    </>
  );
}
