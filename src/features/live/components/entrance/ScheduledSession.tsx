import type { LiveSession } from '@afterglow/contract/live';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, IconButton } from '#shared/components';
import { formatDateTime } from '#shared/format';
import { shareSession } from '../../services/sessionLinks';
import { MODE_ICONS } from '../modeIcons';
import { HostButtons } from './HostButtons';
import { HostCard } from './HostCard';
import { SessionPage } from './SessionPage';

interface ScheduledSessionProps {
  session: LiveSession;
  isHost: boolean;
}

export function ScheduledSession({ session, isHost }: ScheduledSessionProps): ReactElement {
  const { t } = useTranslation(['live', 'common']);
  const { host, hubName, mode, scheduledAt } = session;
  return (
    <SessionPage
      session={session}
      title={session.title}
      message={
        isHost
          ? t('scheduled.hostMessage')
          : t('scheduled.viewerMessage', { name: host.displayName })
      }
      headerActions={
        <IconButton
          icon="share-outline"
          label={t('common:actions.share')}
          onPress={() => shareSession(session)}
        />
      }
      footer={isHost && <HostButtons session={session} />}
    >
      <View className="flex-row flex-wrap justify-center gap-2">
        {scheduledAt ? <Chip icon="calendar" label={formatDateTime(scheduledAt)} /> : null}
        <Chip icon={MODE_ICONS[mode]} label={t(`modes.${mode}`)} />
        {hubName ? <Chip icon="people" label={hubName} className="max-w-full" /> : null}
      </View>
      {!isHost && <HostCard host={host} />}
    </SessionPage>
  );
}
