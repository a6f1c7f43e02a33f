import { STAFF_COOKIE_NAME } from '@afterglow/contract/core';
import { CONSOLE_API_PATH, type StaffSummary } from '@afterglow/contract/moderation';
import { parseCookie } from 'cookie';
import type { CookieOptions, Request } from 'express';
import { addMilliseconds, HOUR_MS } from '../../clock';
import type { ServerContext } from '../../context';
import { AppError } from '../../errors';
import type { Identity } from '../../http';
import { consumeEmailCode, generateToken, hashToken } from '../accounts';
import {
  deleteExpiredStaffSessions,
  deleteStaffSession,
  findStaffByEmail,
  findStaffSession,
  insertStaffSession,
} from './staff.queries';
import { recordAuditEntry, runStaffAction } from './staffAction';

const SESSION_LIFETIME_MS = 12 * HOUR_MS;

export function getCookieOptions({ settings }: ServerContext): CookieOptions {
  return {
    httpOnly: true,
    sameSite: 'strict',
    secure: settings.PUBLIC_URL.startsWith('https:'),
    path: CONSOLE_API_PATH,
    maxAge: SESSION_LIFETIME_MS,
  };
}

// SameSite still sends the cookie from a sibling subdomain or another port.
function isCrossOriginRequest({ settings }: ServerContext, request: Request): boolean {
  const fetchSite = request.get('Sec-Fetch-Site');
  if (fetchSite) return fetchSite !== 'same-origin' && fetchSite !== 'none';
  const origin = request.get('Origin');
  return origin !== undefined && origin !== new URL(settings.PUBLIC_URL).origin;
}

export async function authenticateStaff(
  context: ServerContext,
  request: Request,
): Promise<Identity> {
  const token = parseCookie(request.get('Cookie') ?? '')[STAFF_COOKIE_NAME];
  const identity =
    token && (await findStaffSession(context.db, hashToken(token), context.clock.now()));
  if (!identity) throw new AppError('unauthorized');
  if (isCrossOriginRequest(context, request)) {
    throw new AppError('forbidden', { message: 'The console API refuses cross-origin requests.' });
  }
  return identity;
}

export async function signInStaff(
  context: ServerContext,
  { email, code }: { email: string; code: string },
): Promise<{ staff: StaffSummary; token: string }> {
  // The code is checked first, so that only the owner of an address learns whether it has the role.
  await consumeEmailCode(context, { email, code, purpose: 'consoleSignIn' });
  const staff = await findStaffByEmail(context.db, email);
  if (!staff) throw new AppError('not_staff');

  const token = generateToken();
  const now = context.clock.now();
  const expiresAt = addMilliseconds(now, SESSION_LIFETIME_MS);
  await deleteExpiredStaffSessions(context.db, now);
  await runStaffAction(context, staff.id, async staffAction => {
    await insertStaffSession(staffAction.transaction, staff.id, hashToken(token), expiresAt);
    await recordAuditEntry(staffAction, { action: 'signIn' });
  });
  return { staff, token };
}

export function signOutStaff(
  context: ServerContext,
  { userId, sessionId }: Identity,
): Promise<void> {
  return runStaffAction(context, userId, async staffAction => {
    await deleteStaffSession(staffAction.transaction, sessionId);
    await recordAuditEntry(staffAction, { action: 'signOut' });
  });
}
