import { SECOND_MS } from '../../clock';
import type { ServerContext, ServerModule } from '../../context';
import { accountPurgingEvent } from '../accounts';
import { purgeModerationRecords } from './cases.queries';
import { createConsoleRoutes } from './console.router';
import { createConsolePageRouter } from './consolePages.router';
import { createContentCheckRoute } from './contentCheck.router';
import { disconnectSignedOutStaff } from './lives.service';
import { registerModerationChannel } from './moderation.channel';
import { createReportRoutes } from './reports.router';
import { createStaffRoutes } from './staff.router';
import { subscribeToPostedText } from './textScreening.service';

export { runStaffCommand } from './staffCommand';
export { grantStaffRole, revokeStaffRole } from './staffRole.service';
export { authenticateStaff } from './staffSessions.service';

export function createModerationModule(context: ServerContext): ServerModule {
  registerModerationChannel(context);
  subscribeToPostedText(context);
  context.events.subscribe(accountPurgingEvent, (transaction, { userId }) =>
    purgeModerationRecords(transaction, userId),
  );
  return {
    routes: [
      ...createReportRoutes(context),
      createContentCheckRoute(context),
      ...createStaffRoutes(context),
      ...createConsoleRoutes(context),
    ],
    routers: [createConsolePageRouter()],
    sweeps: [
      {
        name: 'moderation.signedOutStaff',
        intervalMs: SECOND_MS,
        run: () => disconnectSignedOutStaff(context),
      },
    ],
  };
}
