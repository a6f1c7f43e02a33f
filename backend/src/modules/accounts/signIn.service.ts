import type { SignInResult } from '@afterglow/contract/accounts';
import type { ServerContext } from '../../context';
import type { Transaction } from '../../db';
import { AppError } from '../../errors';
import { enqueueJob } from '../../jobs';
import { exchangeAppleCodeJob } from './accounts.jobs';
import { consumeEmailCode } from './emailCodes.service';
import {
  findUserIdByIdentity,
  insertIdentity,
  lockIdentity,
  type ProviderIdentity,
} from './identities.queries';
import { createSession } from './sessions.service';
import { upsertUserByEmail } from './users.queries';
import { getUser } from './users.service';

async function startSession(
  context: ServerContext,
  transaction: Transaction,
  userId: string,
  deviceName?: string,
): Promise<SignInResult> {
  return {
    token: await createSession(context, transaction, userId, deviceName),
    user: await getUser(context, transaction, userId),
  };
}

/** Links a new identity to the account of `verifiedEmail`, or to a new account. */
async function resolveIdentityUserId(
  context: ServerContext,
  transaction: Transaction,
  identity: ProviderIdentity,
  verifiedEmail: string | null,
): Promise<string> {
  await lockIdentity(transaction, identity);
  const linkedUserId = await findUserIdByIdentity(transaction, identity);
  if (linkedUserId) return linkedUserId;

  const now = context.clock.now();
  const userId = await upsertUserByEmail(transaction, verifiedEmail, now);
  await insertIdentity(transaction, identity, userId, now);
  return userId;
}

export async function signInWithEmailCode(
  context: ServerContext,
  { email, code, deviceName }: { email: string; code: string; deviceName?: string },
): Promise<SignInResult> {
  await consumeEmailCode(context, { email, code, purpose: 'signIn' });
  return context.db.runTransaction(async transaction => {
    const userId = await upsertUserByEmail(transaction, email, context.clock.now());
    return startSession(context, transaction, userId, deviceName);
  });
}

export async function signInWithApple(
  context: ServerContext,
  request: {
    identityToken: string;
    nonce?: string;
    authorizationCode?: string;
    deviceName?: string;
  },
): Promise<SignInResult> {
  const { apple } = context.adapters.identity;
  if (!apple) throw new AppError('provider_unavailable');
  const { subject, email } = await apple.verifyToken(request.identityToken, request.nonce);

  return context.db.runTransaction(async transaction => {
    const userId = await resolveIdentityUserId(
      context,
      transaction,
      { provider: 'apple', subject },
      email,
    );
    const { authorizationCode } = request;
    if (authorizationCode)
      await enqueueJob(transaction, exchangeAppleCodeJob, { subject, authorizationCode });
    return startSession(context, transaction, userId, request.deviceName);
  });
}

export async function signInWithGoogle(
  context: ServerContext,
  request: { identityToken: string; code?: string; deviceName?: string },
): Promise<SignInResult> {
  const { google } = context.adapters.identity;
  if (!google) throw new AppError('provider_unavailable');
  const { subject, email, isEmailTrusted } = await google.verifyToken(request.identityToken);
  const identity: ProviderIdentity = { provider: 'google', subject };

  if (email && !isEmailTrusted && !(await findUserIdByIdentity(context.db, identity))) {
    if (!request.code) throw new AppError('email_code_required', { details: { email } });
    await consumeEmailCode(context, { email, code: request.code, purpose: 'signIn' });
  }
  return context.db.runTransaction(async transaction => {
    const userId = await resolveIdentityUserId(context, transaction, identity, email);
    return startSession(context, transaction, userId, request.deviceName);
  });
}
