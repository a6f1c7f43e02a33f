import { HOUR_MS } from '../../clock';
import type { ServerContext, ServerModule } from '../../context';
import { createCompanionRoutes } from './companion.router';
import { deleteExpiredReservations } from './quota.queries';

export { findCompanionReply } from './messages.queries';

export function createCompanionModule(context: ServerContext): ServerModule {
  return {
    routes: createCompanionRoutes(context),
    sweeps: [
      {
        name: 'companion.deleteExpiredReservations',
        intervalMs: HOUR_MS,
        run: () => deleteExpiredReservations(context.db, context.clock.now()),
      },
    ],
  };
}
