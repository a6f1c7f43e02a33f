import type { ReactElement } from 'react';
import { getAccessibleData, QueryFallback, Screen, ScreenHeader } from '#shared/components';
import { useCurrentUser } from '#shared/session';
import { useLiveSession } from '../../hooks/useLives';
import { EndedSession } from './EndedSession';
import { HostSummary } from './HostSummary';
import { ResumeOffer } from './ResumeOffer';
import { RoomSkeleton } from './RoomSkeleton';
import { ScheduledSession } from './ScheduledSession';
import { ViewerEntrance } from './ViewerEntrance';

/** Loads a session, and enters it or shows why it cannot be entered. */
export function RoomEntrance({ sessionId }: { sessionId: string }): ReactElement {
  const currentUser = useCurrentUser();
  const query = useLiveSession(sessionId);
  const session = getAccessibleData(query);

  if (!session) {
    return (
      <Screen header={<ScreenHeader leading="close" />}>
        <QueryFallback query={query} skeleton={<RoomSkeleton />} />
      </Screen>
    );
  }

  const isHost = session.hostId === currentUser.id;
  if (session.state === 'scheduled') return <ScheduledSession session={session} isHost={isHost} />;
  if (session.state === 'live') {
    return isHost ? <ResumeOffer session={session} /> : <ViewerEntrance session={session} />;
  }
  return isHost && session.startedAt ? (
    <HostSummary session={session} />
  ) : (
    <EndedSession session={session} />
  );
}
