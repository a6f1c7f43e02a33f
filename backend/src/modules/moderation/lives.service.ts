import type { LiveComment, LiveConnection, LiveSession } from '@afterglow/contract/live';
import type { ServerContext } from '../../context';
import type { Identity } from '../../http';
import {
  connectObserver,
  disconnectObserversExcept,
  getLive,
  listRecentLiveComments,
} from '../live';
import { insertAuditEntry } from './audit.queries';
import { selectValidStaffSessionIds } from './staff.queries';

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
  { userId: staffId, sessionId: staffSessionId }: Identity,
  sessionId: string,
): Promise<LiveConnection> {
  const connection = await connectObserver(context, sessionId, staffSessionId);
  await insertAuditEntry(context.db, context.clock.now(), {
    action: 'watchLive',
    staffId,
    subjectId: connection.session.hostId,
    targetType: 'session',
    targetId: sessionId,
  });
  return connection;
}

/** A sweep, because console sessions also end by expiry and by the operator's command. */
export function disconnectSignedOutStaff(context: ServerContext): Promise<void> {
  return disconnectObserversExcept(context, selectValidStaffSessionIds(context.clock.now()));
}
