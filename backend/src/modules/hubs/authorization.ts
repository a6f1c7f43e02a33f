import { hasHigherRole, type MemberRole } from '@afterglow/contract/chat';
import type { Queryable, Transaction } from '../../db';
import { AppError } from '../../errors';
import { findMemberRole } from '../chat';
import { lockHub, type HubRecord } from './hubs.queries';

export async function lockOpenHub(transaction: Transaction, hubId: string): Promise<HubRecord> {
  const hub = await lockHub(transaction, hubId);
  if (!hub || hub.closedAt) throw new AppError('not_found');
  return hub;
}

/** Returns the user's role, and throws unless it is at least `minimumRole`. */
export async function requireRole(
  db: Queryable,
  hubId: string,
  userId: string,
  minimumRole: MemberRole,
): Promise<MemberRole> {
  const role = await findMemberRole(db, hubId, userId);
  if (!role) throw new AppError('not_a_member');
  if (hasHigherRole(minimumRole, role)) throw new AppError('role_too_low');
  return role;
}
