import { STAFF_COOKIE_NAME } from '@afterglow/contract/core';
import { consoleRoutes } from '@afterglow/contract/moderation';
import type { ServerContext } from '../../context';
import { handleRoute, type RouteHandler } from '../../http';
import { sendEmailCode } from '../accounts';
import { getStaff, listStaff } from './staff.queries';
import { getCookieOptions, signInStaff, signOutStaff } from './staffSessions.service';

export function createStaffRoutes(context: ServerContext): RouteHandler[] {
  const cookieOptions = getCookieOptions(context);
  return [
    handleRoute(consoleRoutes.requestStaffCode, ({ body }) =>
      sendEmailCode(context, { email: body.email, purpose: 'consoleSignIn', language: 'en' }),
    ),
    handleRoute(consoleRoutes.verifyStaffCode, async ({ body, response }) => {
      const { staff, token } = await signInStaff(context, body);
      response.cookie(STAFF_COOKIE_NAME, token, cookieOptions);
      return staff;
    }),
    handleRoute(consoleRoutes.signOutStaff, async ({ userId, sessionId, response }) => {
      await signOutStaff(context, { userId, sessionId });
      response.clearCookie(STAFF_COOKIE_NAME, cookieOptions);
    }),
    handleRoute(consoleRoutes.getCurrentStaff, ({ userId }) => getStaff(context.db, userId)),
    handleRoute(consoleRoutes.listStaff, async () => ({
      items: await listStaff(context.db),
      nextCursor: null,
    })),
  ];
}
