import {
  MAX_SCHEDULE_DAYS,
  MAX_SCHEDULED_LIVE_COUNT,
  type LiveConnection,
  type LiveEndReason,
  type LiveSession,
  type LiveSetup,
} from '@afterglow/contract/live';
import { HOST_SEAT } from '@afterglow/contract/streaming';
import { addMilliseconds, DAY_MS } from '../../clock';
import type { ServerContext } from '../../context';
import type { Transaction } from '../../db';
import { AppError } from '../../errors';
import { textPostedEvent } from '../accounts';
import { isHubMember } from '../hubs';
import { liveEndedEvent, liveStartedEvent, roomClosedEvent } from './live.events';
import { connectPublisher, scheduleMediaSync } from './media.service';
import { admitParticipant, assignSeat } from './participants.queries';
import {
  deleteAudience,
  insertScheduledSession,
  listOpenSessionsOfHost,
  lockActiveHost,
  markSessionEnded,
  markSessionStarted,
} from './sessions.queries';
import { getLive, getVisibleLive } from './sessions.service';

function runHostTransaction<Result>(
  { db }: ServerContext,
  hostId: string,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return db.runTransaction(async transaction => {
    if (!(await lockActiveHost(transaction, hostId))) throw new AppError('forbidden');
    return operation(transaction);
  });
}

async function requireHubMembership(
  transaction: Transaction,
  hostId: string,
  hubId: string | null | undefined,
): Promise<void> {
  if (hubId && !(await isHubMember(transaction, hubId, hostId))) {
    throw new AppError('live_hub_not_joined');
  }
}

async function getOwnLive(
  context: ServerContext,
  hostId: string,
  sessionId: string,
): Promise<LiveSession> {
  const session = await getVisibleLive(context, hostId, sessionId);
  if (session.hostId !== hostId) throw new AppError('forbidden');
  return session;
}

async function createSession(
  { events }: ServerContext,
  transaction: Transaction,
  hostId: string,
  setup: LiveSetup,
  scheduledAt: Date | null,
): Promise<string> {
  await requireHubMembership(transaction, hostId, setup.hubId);
  const sessionId = await insertScheduledSession(transaction, hostId, setup, scheduledAt);
  await events.emit(transaction, textPostedEvent, {
    targetType: 'session',
    targetId: sessionId,
    authorId: hostId,
    text: setup.title,
  });
  return sessionId;
}

async function startSession(
  { clock, events }: ServerContext,
  transaction: Transaction,
  { id: sessionId, hostId, hubId }: Pick<LiveSession, 'id' | 'hostId' | 'hubId'>,
): Promise<void> {
  const openSessions = await listOpenSessionsOfHost(transaction, hostId);
  const runningSession = openSessions.find(session => session.state === 'live');
  if (runningSession?.id === sessionId) return;
  if (runningSession) {
    throw new AppError('already_live', { details: { sessionId: runningSession.id } });
  }

  const now = clock.now();
  if (!(await markSessionStarted(transaction, sessionId, now))) throw new AppError('live_ended');
  const host = { sessionId, userId: hostId };
  await admitParticipant(transaction, host, now);
  await assignSeat(transaction, host, HOST_SEAT);
  await events.emit(transaction, liveStartedEvent, { sessionId, hostId, hubId });
}

export async function startLive(
  context: ServerContext,
  hostId: string,
  setup: LiveSetup,
): Promise<LiveConnection> {
  const sessionId = await runHostTransaction(context, hostId, async transaction => {
    const id = await createSession(context, transaction, hostId, setup, null);
    await startSession(context, transaction, { id, hostId, hubId: setup.hubId ?? null });
    return id;
  });
  return connectPublisher(context, { sessionId, userId: hostId });
}

export async function startScheduledLive(
  context: ServerContext,
  hostId: string,
  sessionId: string,
): Promise<LiveConnection> {
  const session = await getOwnLive(context, hostId, sessionId);
  await runHostTransaction(context, hostId, async transaction => {
    await requireHubMembership(transaction, hostId, session.hubId);
    await startSession(context, transaction, session);
  });
  return connectPublisher(context, { sessionId, userId: hostId });
}

export function scheduleLive(
  context: ServerContext,
  hostId: string,
  setup: LiveSetup,
  scheduledAt: Date,
): Promise<LiveSession> {
  const now = context.clock.now();
  if (scheduledAt <= now || scheduledAt > addMilliseconds(now, MAX_SCHEDULE_DAYS * DAY_MS)) {
    throw new AppError('invalid_schedule_time');
  }
  return runHostTransaction(context, hostId, async transaction => {
    const openSessions = await listOpenSessionsOfHost(transaction, hostId);
    const scheduledCount = openSessions.filter(session => session.state === 'scheduled').length;
    if (scheduledCount >= MAX_SCHEDULED_LIVE_COUNT) throw new AppError('too_many_scheduled_lives');

    const sessionId = await createSession(context, transaction, hostId, setup, scheduledAt);
    return getLive(context, transaction, sessionId);
  });
}

/** Ends a running session or cancels a scheduled one. An ended session is returned unchanged. */
export async function endLive(
  context: ServerContext,
  transaction: Transaction,
  sessionId: string,
  reason: LiveEndReason,
): Promise<LiveSession> {
  const hasChanged = await markSessionEnded(transaction, sessionId, reason, context.clock.now());
  const session = await getLive(context, transaction, sessionId);
  if (!hasChanged) return session;

  const { hostId, hubId } = session;
  await deleteAudience(transaction, sessionId);
  await context.events.emit(transaction, liveEndedEvent, { sessionId, hostId, hubId });
  await context.bus.publish(transaction, roomClosedEvent, session);
  await scheduleMediaSync(context, transaction, { sessionId });
  return session;
}

export async function endOwnLive(
  context: ServerContext,
  hostId: string,
  sessionId: string,
): Promise<LiveSession> {
  await getOwnLive(context, hostId, sessionId);
  return context.db.runTransaction(transaction => endLive(context, transaction, sessionId, 'host'));
}

export async function endLivesOfHost(
  context: ServerContext,
  transaction: Transaction,
  hostId: string,
): Promise<void> {
  for (const { id } of await listOpenSessionsOfHost(transaction, hostId)) {
    await endLive(context, transaction, id, 'host');
  }
}
