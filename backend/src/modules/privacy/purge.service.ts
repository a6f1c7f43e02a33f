import type { ServerContext } from '../../context';
import { accountPurgingEvent, getPurgeCutoff } from '../accounts';
import { deleteMediaOfOwner } from '../media';
import { removeExportOfUser } from './exports.service';
import { deleteUser, listDueUserIds, lockDueUser } from './purge.queries';

function purgeAccount(context: ServerContext, userId: string, cutoff: Date): Promise<void> {
  return context.db.runTransaction(async transaction => {
    if (!(await lockDueUser(transaction, userId, cutoff))) return;
    await context.events.emit(transaction, accountPurgingEvent, { userId });
    await removeExportOfUser(transaction, userId);
    await deleteMediaOfOwner(context, transaction, userId);
    await deleteUser(transaction, userId);
  });
}

/** An account whose purge fails does not block the others, and the next sweep retries it. */
export async function purgeDueAccounts(context: ServerContext): Promise<void> {
  const cutoff = getPurgeCutoff(context);
  for (const userId of await listDueUserIds(context.db, cutoff)) {
    try {
      await purgeAccount(context, userId, cutoff);
    } catch (error) {
      context.logger.error('Account purge failed', { userId, error });
    }
  }
}
