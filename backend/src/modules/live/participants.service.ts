import type { Page, PageQuery } from '@afterglow/contract/core';
import type { LiveViewer, Participation } from '@afterglow/contract/live';
import type { StreamMode } from '@afterglow/contract/streaming';
import type { ServerContext } from '../../context';
import { buildPage, mapPage, type Queryable, type Transaction } from '../../db';
import { AppError } from '../../errors';
import { accessChangedEvent, toUserSummary } from '../accounts';
import type { ParticipantKey } from './access.queries';
import { requireLiveAccess } from './access.service';
import { audienceRestrictedEvent, participantChangedEvent } from './live.events';
import { scheduleMediaSync } from './media.service';
import {
  listParticipations,
  listRaisedHandRows,
  listViewerRows,
  markRemoved,
  revokeLostAdmissions,
  updateFlag,
  type ParticipantFilter,
} from './participants.queries';
import { lockRunningSession } from './sessions.queries';

type ParticipantUpdate = (
  transaction: Transaction,
  current: Participation,
  mode: StreamMode,
) => Promise<void>;

export async function getParticipation(
  db: Queryable,
  { sessionId, userId }: ParticipantKey,
): Promise<Participation> {
  const [row] = await listParticipations(db, sessionId, [userId]);
  if (!row) throw new AppError('not_found', { message: 'The user has not joined the session.' });
  return row.participation;
}

export async function requireHostOf(
  { db }: ServerContext,
  actorId: string,
  target: ParticipantKey,
): Promise<void> {
  const { hostId } = await requireLiveAccess(db, { sessionId: target.sessionId, userId: actorId });
  if (hostId !== actorId || target.userId === hostId) throw new AppError('forbidden');
}

/** Runs `update` under the session's lock, then informs the room and the relay. */
export function changeParticipant(
  context: ServerContext,
  participant: ParticipantKey,
  update: ParticipantUpdate,
): Promise<void> {
  return context.db.runTransaction(async transaction => {
    await lockRunningSession(transaction, participant.sessionId);
    const { mode } = await requireLiveAccess(transaction, participant);
    const current = await getParticipation(transaction, participant);
    await update(transaction, current, mode);
    await context.bus.publish(transaction, participantChangedEvent, participant);
    if (current.seat !== null) await scheduleMediaSync(context, transaction, participant);
  });
}

export function setCommentMuted(
  context: ServerContext,
  viewer: ParticipantKey,
  isMuted: boolean,
): Promise<void> {
  return changeParticipant(context, viewer, transaction =>
    updateFlag(transaction, viewer, 'isCommentMuted', isMuted),
  );
}

/** Informs the room and the relay that the participant lost their seat or their access. */
export async function announceRevocation(
  context: ServerContext,
  transaction: Transaction,
  participant: ParticipantKey,
): Promise<void> {
  await context.bus.publish(transaction, participantChangedEvent, participant);
  await scheduleMediaSync(context, transaction, participant);
}

export function removeViewer(context: ServerContext, viewer: ParticipantKey): Promise<void> {
  return context.db.runTransaction(async transaction => {
    if (!(await lockRunningSession(transaction, viewer.sessionId)))
      throw new AppError('live_ended');
    await markRemoved(transaction, viewer, context.clock.now());
    await context.bus.publish(transaction, accessChangedEvent, { userIds: [viewer.userId] });
    await announceRevocation(context, transaction, viewer);
  });
}

/** Takes the seat and the media from participants who lost access, with or without a socket. */
export async function enforceAccess(
  context: ServerContext,
  transaction: Transaction,
  filter: ParticipantFilter,
): Promise<void> {
  for (const participant of await revokeLostAdmissions(transaction, filter)) {
    await announceRevocation(context, transaction, participant);
  }
}

/** For sessions that fewer people may now see. */
export async function restrictAudiences(
  context: ServerContext,
  transaction: Transaction,
  sessions: { id: string }[],
): Promise<void> {
  for (const { id: sessionId } of sessions) {
    await context.bus.publish(transaction, audienceRestrictedEvent, { sessionId });
    await enforceAccess(context, transaction, { sessionId });
  }
}

export async function listAudience(
  context: ServerContext,
  requester: ParticipantKey,
  group: 'viewers' | 'raisedHands',
  query: PageQuery,
): Promise<Page<LiveViewer>> {
  const { hostId } = await requireLiveAccess(context.db, requester);
  const listRows = group === 'viewers' ? listViewerRows : listRaisedHandRows;
  const rows = await listRows(context.db, requester, query);
  const page = buildPage(rows, query.limit, row => [row.sortedAt, row.user.id]);
  return mapPage(page, row => ({
    user: toUserSummary(context, row.user),
    participation: hostId === requester.userId ? row.participation : null,
  }));
}
