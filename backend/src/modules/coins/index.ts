import type { ServerContext, ServerModule } from '../../context';
import { createCoinJobs, createCoinSweeps } from './coins.jobs';
import { createCoinRoutes } from './coins.router';

export { COIN_PRODUCTS } from './catalog';
export { dismissRefundFlag } from './refunds.queries';
export { applyStoreRefund, listFlaggedRefunds } from './refunds.service';

export function createCoinsModule(context: ServerContext): ServerModule {
  return {
    routes: createCoinRoutes(context),
    jobs: createCoinJobs(context),
    sweeps: createCoinSweeps(context),
  };
}
