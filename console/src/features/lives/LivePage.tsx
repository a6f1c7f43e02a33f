import type { ReactElement } from 'react';
import { useParams } from 'react-router';
import { MemberLink } from '../../components/MemberLink';
import { Page } from '../../components/Page';
import { RemoveButton } from '../actions/RemoveButton';
import { LiveMonitor } from './LiveMonitor';
import { useLiveActivity } from './useLiveActivity';

export function LivePage(): ReactElement {
  const { sessionId = '' } = useParams();
  const session = useLiveActivity(sessionId).data?.session;
  return (
    <Page
      title="Live"
      controls={
        session?.state === 'live' && (
          <RemoveButton
            variant="danger"
            shortcut="h"
            target={{ targetType: 'session', targetId: sessionId }}
          />
        )
      }
    >
      <div className="mx-auto flex w-full max-w-4xl flex-col gap-5 p-6">
        {session && (
          <div className="flex flex-wrap items-center justify-between gap-3">
            <h2 className="user-text font-display text-xl font-extrabold tracking-tight">
              {session.title}
            </h2>
            <MemberLink user={session.host} />
          </div>
        )}
        <LiveMonitor key={sessionId} sessionId={sessionId} />
      </div>
    </Page>
  );
}
