import { MINUTE_MS } from '../../clock';
import type { ServerContext, ServerModule } from '../../context';
import { handleJob } from '../../jobs';
import { createDeletionRouter } from './deletion.router';
import { createArchiveRouter, createExportRoutes } from './exports.router';
import {
  buildExport,
  buildExportJob,
  deleteArchive,
  deleteArchiveJob,
  removeExpiredExports,
} from './exports.service';
import { createLegalRouter } from './legal.router';
import { purgeDueAccounts } from './purge.service';

export function createPrivacyModule(context: ServerContext): ServerModule {
  return {
    routes: createExportRoutes(context),
    routers: [
      createArchiveRouter(context),
      createLegalRouter(context),
      createDeletionRouter(context),
    ],
    jobs: [
      handleJob(buildExportJob, (payload, attempt) => buildExport(context, payload, attempt)),
      handleJob(deleteArchiveJob, ({ exportId }) => deleteArchive(context, exportId)),
    ],
    sweeps: [
      {
        name: 'privacy.removeExpiredExports',
        intervalMs: 10 * MINUTE_MS,
        run: () => removeExpiredExports(context),
      },
      {
        name: 'privacy.purgeAccounts',
        intervalMs: MINUTE_MS,
        run: () => purgeDueAccounts(context),
      },
    ],
  };
}
