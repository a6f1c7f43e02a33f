import type { LiveSession } from '@afterglow/contract/live';
import { Play, Square } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { Link } from 'react-router';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { QueryView } from '../../components/QueryView';
import { ScrollRegion } from '../../components/ScrollRegion';
import { Section } from '../../components/Section';
import { formatQuantity } from '../../format';
import { LivePlayer } from './LivePlayer';
import { useLiveActivity } from './useLiveActivity';

function Stage({ session }: { session: LiveSession }): ReactElement {
  const [isWatching, setIsWatching] = useState(false);
  if (session.state !== 'live') return <p className="text-muted">This live isn’t running.</p>;
  if (isWatching) {
    return (
      <>
        <LivePlayer sessionId={session.id} mode={session.mode} />
        <Button
          icon={Square}
          shortcut="w"
          className="absolute right-3 top-3 !bg-surface"
          onClick={() => setIsWatching(false)}
        >
          Stop
        </Button>
      </>
    );
  }
  return (
    <div className="grid justify-items-center gap-2">
      <Button icon={Play} shortcut="w" onClick={() => setIsWatching(true)}>
        {session.mode === 'video' ? 'Watch' : 'Listen'}
      </Button>
      <p className="text-xs text-muted">This is recorded in the audit log.</p>
    </div>
  );
}

export function LiveMonitor({ sessionId }: { sessionId: string }): ReactElement {
  const query = useLiveActivity(sessionId);
  return (
    <QueryView query={query}>
      {({ session, comments }) => (
        <Section
          title="The room now"
          controls={
            session.state === 'live' && (
              <Badge tone="live">Live · {formatQuantity(session.viewerCount, 'viewer')}</Badge>
            )
          }
        >
          <div className="card overflow-hidden">
            <div className="relative grid aspect-video place-items-center bg-background-deep">
              <Stage session={session} />
            </div>
            {comments.length > 0 && (
              <ScrollRegion
                label="Recent comments"
                className="flex max-h-44 flex-col-reverse px-4 py-3"
              >
                <ol className="space-y-1">
                  {comments.map(({ id, author, text }) => (
                    <li key={`${author.id}:${id}`} className="user-text text-secondary">
                      <Link to={`/people/${author.id}`} className="link">
                        @{author.handle}
                      </Link>{' '}
                      <bdi>{text}</bdi>
                    </li>
                  ))}
                </ol>
              </ScrollRegion>
            )}
          </div>
        </Section>
      )}
    </QueryView>
  );
}
