import type { LiveComment, LiveConnection, LiveSession } from '@afterglow/contract/live';
import type { ServerContext } from '../../context';
import { connectObserver, getLive, listRecentLiveComments } from '../live';
import { insertAuditEntry } from './audit.queries';

export async function getLiveActivity(
  context: ServerContext,
  sessionId: string,
): Promise<{ session: LiveSession; comments: LiveComment[] }> {
  const session = await getLive(context, context.db, sessionId);
  const comments =
    session.state === 'live' ? await listRecentLiveComments(context, context.db, sessionId) : [];
  return { session, comments };
}

export async function watchLive(
  context: ServerContext,
  staffId: string,
  sessionId: string,
): Promise<LiveConnection> {
  const connection = await connectObserver(context, sessionId);
  await insertAuditEntry(context.db, context.clock.now(), {
    action: 'watchLive',
    staffId,
    subjectId: connection.session.hostId,
    targetType: 'session',
    targetId: sessionId,
  });
  return connection;
}
