import { createHash, randomBytes } from 'node:crypto';
import { SESSION_IDLE_TIMEOUT_DAYS } from '@afterglow/contract/privacy';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../../clock';
import type { ServerContext } from '../../context';
import type { Queryable } from '../../db';
import { AppError } from '../../errors';
import type { Identity } from '../../http';
import { sessionsEndedEvent } from './accounts.events';
import { findSession } from './sessionLoader';
import {
  deleteSession,
  deleteSessionsUnusedSince,
  insertSession,
  touchSession,
  type SessionRow,
} from './sessions.queries';

const SESSION_IDLE_TIMEOUT_MS = SESSION_IDLE_TIMEOUT_DAYS * DAY_MS;
// Avoids a database write on every request.
const LAST_USED_PRECISION_MS = HOUR_MS;

// Hexadecimal, because the phoenix client cannot send a token whose base64 form contains "/".
export function generateToken(): string {
  return randomBytes(32).toString('hex');
}

export function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

/** Returns the session token, which is stored only as a hash. */
export async function createSession(
  context: ServerContext,
  db: Queryable,
  userId: string,
  deviceName?: string,
): Promise<string> {
  const token = generateToken();
  const evictedSessionIds = await insertSession(db, {
    userId,
    tokenHash: hashToken(token),
    deviceName,
    now: context.clock.now(),
  });
  for (const sessionId of evictedSessionIds) {
    await context.bus.publish(db, sessionsEndedEvent, { userId, sessionId });
  }
  return token;
}

async function getValidSession(
  { db, clock }: ServerContext,
  token: string | undefined,
): Promise<SessionRow> {
  const session = token ? await findSession(db, hashToken(token)) : null;
  if (!session) throw new AppError('unauthorized');

  const now = clock.now();
  const idleMs = now.getTime() - Date.parse(session.lastUsedAt);
  if (idleMs >= SESSION_IDLE_TIMEOUT_MS) throw new AppError('unauthorized');
  if (idleMs >= LAST_USED_PRECISION_MS) await touchSession(db, session.sessionId, now);
  return session;
}

export function assertActiveStatus(status: SessionRow['status']): void {
  if (status === 'deleted') throw new AppError('account_deleted');
  if (status === 'suspended') throw new AppError('account_suspended');
}

export async function authenticateAccount(
  context: ServerContext,
  token: string | undefined,
): Promise<Identity> {
  const { userId, sessionId } = await getValidSession(context, token);
  return { userId, sessionId };
}

export async function authenticateMember(
  context: ServerContext,
  token: string | undefined,
): Promise<Identity> {
  const { userId, sessionId, status, isOnboarded } = await getValidSession(context, token);
  assertActiveStatus(status);
  if (!isOnboarded) throw new AppError('onboarding_required');
  return { userId, sessionId };
}

export async function revokeSession({ db, bus }: ServerContext, identity: Identity): Promise<void> {
  if ((await deleteSession(db, identity)) === 0) throw new AppError('not_found');
  await bus.publish(db, sessionsEndedEvent, identity);
}

export async function deleteExpiredSessions({ db, bus, clock }: ServerContext): Promise<void> {
  const identities = await deleteSessionsUnusedSince(
    db,
    addMilliseconds(clock.now(), -SESSION_IDLE_TIMEOUT_MS),
  );
  await Promise.all(identities.map(identity => bus.publish(db, sessionsEndedEvent, identity)));
}
