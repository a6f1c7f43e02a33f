import type { ServerContext } from '../../context';
import { insertAuditEntry } from './audit.queries';
import { deleteStaffMembers, insertStaffMember } from './staff.queries';

export type OperatorContext = Pick<ServerContext, 'db' | 'clock'>;

/** Returns false if `email` already had the role. */
export function grantStaffRole({ db, clock }: OperatorContext, email: string): Promise<boolean> {
  return db.runTransaction(async transaction => {
    const granted = await insertStaffMember(transaction, email, clock.now());
    if (!granted) return false;
    await insertAuditEntry(transaction, clock.now(), {
      action: 'grantRole',
      subjectId: granted.userId,
    });
    return true;
  });
}

/** Also ends the console sessions. Returns false if `email` did not have the role. */
export function revokeStaffRole({ db, clock }: OperatorContext, email: string): Promise<boolean> {
  return db.runTransaction(async transaction => {
    const revokedMembers = await deleteStaffMembers(transaction, email);
    for (const { userId } of revokedMembers) {
      await insertAuditEntry(transaction, clock.now(), { action: 'revokeRole', subjectId: userId });
    }
    return revokedMembers.length > 0;
  });
}
