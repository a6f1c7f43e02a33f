import type { ServerContext, ServerModule } from '../../context';
import { registerUserChannel } from './accounts.channel';
import { createAccountJobs, createAccountSweeps } from './accounts.jobs';
import { createAccountRoutes } from './accounts.router';

export { publishMeChanged, publishUserEvent } from './accounts.channel';
export * from './accounts.events';
export { deleteAccount, getPurgeCutoff, setAccountSuspension } from './accountStatus.service';
export { consumeEmailCode, sendEmailCode } from './emailCodes.service';
export { resolveMentions } from './mentions';
export {
  authenticateAccount,
  authenticateMember,
  createSession,
  generateToken,
  hashToken,
} from './sessions.service';
export { findUserIdByEmail, upsertUserByEmail } from './users.queries';
export { getUser } from './users.service';
export { selectUserSummary, toUserSummary, type UserSummaryRow } from './userSummary';

export function createAccountsModule(context: ServerContext): ServerModule {
  registerUserChannel(context);
  return {
    routes: createAccountRoutes(context),
    jobs: createAccountJobs(context),
    sweeps: createAccountSweeps(context),
  };
}
