import { MINUTE_MS } from '../../clock';
import type { ServerContext } from '../../context';
import { defineJob, handleJob, type JobHandler, type Sweep } from '../../jobs';
import { deleteExpiredCodes } from './emailCodes.queries';
import { listAppleRefreshTokens, setAppleRefreshToken } from './identities.queries';
import { deleteExpiredSessions } from './sessions.service';

// An authorization code expires after five minutes, which five attempts with backoff fit into.
export const exchangeAppleCodeJob = defineJob<{ subject: string; authorizationCode: string }>(
  'accounts.exchangeAppleCode',
  { maxAttempts: 5 },
);
export const revokeAppleTokensJob = defineJob<{ userId: string }>('accounts.revokeAppleTokens');

export function createAccountJobs({ db, adapters }: ServerContext): JobHandler[] {
  const { apple } = adapters.identity;
  return [
    handleJob(exchangeAppleCodeJob, async ({ subject, authorizationCode }) => {
      if (!apple) return;
      await setAppleRefreshToken(
        db,
        subject,
        await apple.exchangeAuthorizationCode(authorizationCode),
      );
    }),
    handleJob(revokeAppleTokensJob, async ({ userId }) => {
      if (!apple) return;
      for (const { subject, refreshToken } of await listAppleRefreshTokens(db, userId)) {
        await apple.revokeRefreshToken(refreshToken);
        await setAppleRefreshToken(db, subject, null);
      }
    }),
  ];
}

export function createAccountSweeps(context: ServerContext): Sweep[] {
  return [
    {
      name: 'accounts.deleteExpiredCredentials',
      intervalMs: 10 * MINUTE_MS,
      async run() {
        await deleteExpiredCodes(context.db, context.clock.now());
        await deleteExpiredSessions(context);
      },
    },
  ];
}
