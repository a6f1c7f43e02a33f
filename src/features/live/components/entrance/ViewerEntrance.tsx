import type { LiveSession } from '@afterglow/contract/live';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Screen, ScreenHeader } from '#shared/components';
import { enterAsViewer } from '../../services/activeRoom';
import { openSession } from '../../services/sessionLinks';
import { leaveRoom } from '../../services/stageActions';
import { useRoomStore } from '../../store/roomStore';
import { RoomSkeleton } from './RoomSkeleton';
import { SessionPage } from './SessionPage';

/** Enters at once, unless that would stop the user's published stream in another room. */
export function ViewerEntrance({ session }: { session: LiveSession }): ReactElement {
  const { t } = useTranslation('live');
  const isFocused = useIsFocused();
  const isHostingOtherRoom = useRoomStore(state => state.isHost);
  const publishingSession = useRoomStore(state => (state.localStream ? state.session : null));

  useEffect(() => {
    if (!isFocused || publishingSession) return;
    leaveRoom();
    enterAsViewer(session);
  }, [isFocused, publishingSession, session]);

  if (!publishingSession) {
    return (
      <Screen header={<ScreenHeader leading="close" />}>
        <RoomSkeleton />
      </Screen>
    );
  }
  return (
    <SessionPage
      session={session}
      title={session.title}
      message={t(isHostingOtherRoom ? 'busy.hosting' : 'busy.speaking', {
        title: publishingSession.title,
      })}
      footer={
        <>
          <Button label={t('busy.return')} onPress={() => openSession(publishingSession)} />
          {!isHostingOtherRoom && (
            <Button label={t('busy.switch')} variant="glass" onPress={leaveRoom} />
          )}
        </>
      }
    />
  );
}
