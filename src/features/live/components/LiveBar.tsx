import type { LiveSession } from '@afterglow/contract/live';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Button, IconButton, Text, Touchable } from '#shared/components';
import { useAppNavigation } from '#shared/navigation';
import { layout } from '#shared/theme';
import { useAction } from '../hooks/useAction';
import { useOwnRunningLive } from '../hooks/useLives';
import { confirmEndSession, hostExistingSession } from '../services/hosting';
import { openSession } from '../services/sessionLinks';
import { leaveRoomAndScreen } from '../services/stageActions';
import { selectConnectionIssue, useRoomStore, type RoomState } from '../store/roomStore';
import { MicrophoneButton } from './room/MicrophoneButton';

interface BarProps {
  session: LiveSession;
  status: string;
  hasConnectionIssue?: boolean;
  children: ReactNode;
}

function Bar({ session, status, hasConnectionIssue = false, children }: BarProps): ReactElement {
  const { t } = useTranslation('live');
  const navigation = useAppNavigation();
  return (
    <View
      className="flex-row items-center rounded-full border border-live-soft bg-surface-high px-2"
      style={{ minHeight: layout.miniBarHeight }}
    >
      <Touchable
        aria-label={`${t('bar.open', { title: session.title })}, ${status}`}
        className="flex-1 flex-row items-center gap-3 pr-2"
        onPress={() => navigation.navigate('LiveRoom', { sessionId: session.id }, { pop: true })}
      >
        <Avatar user={session.host} size={46} ring="live" />
        <View className="flex-1">
          <Text variant="label" numberOfLines={1} className="text-left">
            {session.title}
          </Text>
          <Text variant="caption" color={hasConnectionIssue ? 'muted' : 'live'} numberOfLines={1}>
            {status}
          </Text>
        </View>
      </Touchable>
      {children}
    </View>
  );
}

function selectStatusKey(state: RoomState) {
  const issue = selectConnectionIssue(state);
  if (issue) return `notices.${issue}` as const;
  if (state.participation.isInvited) return 'bar.invited';
  return state.localStream ? 'bar.onAir' : null;
}

function ActiveRoomBar({ session }: { session: LiveSession }): ReactElement {
  const { t } = useTranslation('live');
  const isHost = useRoomStore(state => state.isHost);
  const viewerCount = useRoomStore(state => state.viewerCount);
  const connectionIssue = useRoomStore(selectConnectionIssue);
  const statusKey = useRoomStore(selectStatusKey);

  function openAndEnd(): void {
    openSession(session);
    void confirmEndSession(session);
  }

  return (
    <Bar
      session={session}
      hasConnectionIssue={Boolean(connectionIssue)}
      status={
        statusKey ? t(statusKey) : t(`audience.count.${session.mode}`, { count: viewerCount })
      }
    >
      <MicrophoneButton sessionId={session.id} />
      {isHost ? (
        <IconButton icon="stop" color="danger" label={t('end.confirm')} onPress={openAndEnd} />
      ) : (
        <IconButton icon="close" label={t('room.leave')} onPress={leaveRoomAndScreen} />
      )}
    </Bar>
  );
}

function ResumeBar({ session }: { session: LiveSession }): ReactElement {
  const { t } = useTranslation('live');
  const resumeAction = useAction(async () => {
    const resumedSession = await hostExistingSession(session);
    if (resumedSession) openSession(resumedSession);
  });
  return (
    <Bar session={session} status={t('bar.stillRunning')}>
      <Button label={t('resume.action')} size="small" className="mr-1" {...resumeAction} />
    </Bar>
  );
}

/** The minimized room, or the offer to resume a session that the app was closed during. */
export function LiveBar(): ReactElement | null {
  const activeSession = useRoomStore(state => state.session);
  const ownSession = useOwnRunningLive();
  if (activeSession) return <ActiveRoomBar session={activeSession} />;
  return ownSession && <ResumeBar session={ownSession} />;
}
