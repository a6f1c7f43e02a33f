import { accountRoutes } from '@afterglow/contract/accounts';
import type { ServerContext } from '../../context';
import { handleRoute, type RouteHandler } from '../../http';
import { deleteAccount, restoreAccount } from './accountStatus.service';
import { sendEmailCode } from './emailCodes.service';
import { listSessions } from './sessions.queries';
import { revokeSession } from './sessions.service';
import { signInWithApple, signInWithEmailCode, signInWithGoogle } from './signIn.service';
import { isHandleAvailable } from './users.queries';
import { changeEmail, getUser, updateUser } from './users.service';

export function createAccountRoutes(context: ServerContext): RouteHandler[] {
  return [
    handleRoute(accountRoutes.requestCode, ({ body }) =>
      sendEmailCode(context, { ...body, purpose: 'signIn' }),
    ),
    handleRoute(accountRoutes.verifyCode, ({ body }) => signInWithEmailCode(context, body)),
    handleRoute(accountRoutes.signInWithApple, ({ body }) => signInWithApple(context, body)),
    handleRoute(accountRoutes.signInWithGoogle, ({ body }) => signInWithGoogle(context, body)),
    handleRoute(accountRoutes.signOut, ({ userId, sessionId }) =>
      revokeSession(context, { userId, sessionId }),
    ),

    handleRoute(accountRoutes.checkHandle, async ({ params, userId }) => ({
      isAvailable: await isHandleAvailable(context.db, params.handle, userId),
    })),
    handleRoute(accountRoutes.completeOnboarding, ({ userId, body }) =>
      updateUser(context, userId, body),
    ),
    handleRoute(accountRoutes.getMe, ({ userId }) => getUser(context, context.db, userId)),
    handleRoute(accountRoutes.updateMe, ({ userId, body }) => updateUser(context, userId, body)),
    handleRoute(accountRoutes.deleteMe, ({ userId }) => deleteAccount(context, userId)),
    handleRoute(accountRoutes.restoreMe, ({ userId }) => restoreAccount(context, userId)),
    handleRoute(accountRoutes.requestEmailChange, ({ body }) =>
      sendEmailCode(context, { ...body, purpose: 'emailChange' }),
    ),
    handleRoute(accountRoutes.changeEmail, ({ userId, body }) =>
      changeEmail(context, userId, body),
    ),

    handleRoute(accountRoutes.listSessions, async ({ userId, sessionId }) => ({
      items: await listSessions(context.db, { userId, sessionId }),
      nextCursor: null,
    })),
    handleRoute(accountRoutes.revokeSession, ({ userId, params }) =>
      revokeSession(context, { userId, sessionId: params.id }),
    ),
  ];
}
