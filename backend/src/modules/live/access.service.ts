import type { Queryable } from '../../db';
import { AppError } from '../../errors';
import { findLiveAccess, type LiveAccessRow, type ParticipantKey } from './access.queries';

/** Throws the reason why the user may not take part in the session. */
export async function requireLiveAccess(
  db: Queryable,
  participant: ParticipantKey,
): Promise<LiveAccessRow> {
  const access = await findLiveAccess(db, participant);
  if (!access) throw new AppError('not_found');
  if (access.state === 'ended') throw new AppError('live_ended');
  if (access.state === 'scheduled') throw new AppError('live_not_started');
  if (access.isRemoved) throw new AppError('removed_from_live');
  return access;
}
