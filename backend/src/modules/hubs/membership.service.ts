import type { MemberRole } from '@afterglow/contract/chat';
import { MAX_JOINED_HUB_COUNT } from '@afterglow/contract/hubs';
import type { ServerContext } from '../../context';
import type { Transaction } from '../../db';
import { AppError } from '../../errors';
import {
  accessChangedEvent,
  accountDeactivatedEvent,
  accountDeletedEvent,
  accountReactivatedEvent,
} from '../accounts';
import {
  deleteConversation,
  deleteMember,
  findMemberRole,
  insertMember,
  updateMemberRole,
} from '../chat';
import { lockOpenHub } from './authorization';
import { hubClosingEvent, hubMemberRemovedEvent } from './hubs.events';
import { deleteHubRow, lockOwnedHubs, updateOwner, type HubRecord } from './hubs.queries';
import {
  adjustMemberCounts,
  findSuccessorId,
  isBanned,
  listMemberships,
  lockAccount,
} from './members.queries';

export async function addMember(
  { bus, clock }: ServerContext,
  transaction: Transaction,
  hubId: string,
  { userId, role }: { userId: string; role: MemberRole },
): Promise<void> {
  const account = await lockAccount(transaction, userId);
  if (!account?.isActive) throw new AppError('forbidden');
  const memberships = await listMemberships(transaction, userId);
  if (memberships.filter(({ isOpen }) => isOpen).length >= MAX_JOINED_HUB_COUNT) {
    throw new AppError('hub_limit_reached');
  }
  await insertMember(transaction, hubId, { userId, role, joinedAt: clock.now() });
  await adjustMemberCounts(transaction, [hubId], 1);
  await bus.publish(transaction, accessChangedEvent, { userIds: [userId] });
}

export async function removeMember(
  { bus, events }: ServerContext,
  transaction: Transaction,
  hubId: string,
  userId: string,
): Promise<void> {
  const account = await lockAccount(transaction, userId);
  await deleteMember(transaction, hubId, userId);
  if (account?.isActive) await adjustMemberCounts(transaction, [hubId], -1);
  await events.emit(transaction, hubMemberRemovedEvent, { hubId, userId });
  await bus.publish(transaction, accessChangedEvent, { userIds: [userId] });
}

export async function transferOwnership(
  { bus }: ServerContext,
  transaction: Transaction,
  hub: HubRecord,
  { newOwnerId, formerOwnerRole }: { newOwnerId: string; formerOwnerRole: MemberRole },
): Promise<void> {
  await updateMemberRole(transaction, hub.id, hub.ownerId, formerOwnerRole);
  await updateMemberRole(transaction, hub.id, newOwnerId, 'owner');
  await updateOwner(transaction, hub.id, newOwnerId);
  await bus.publish(transaction, accessChangedEvent, { userIds: [hub.ownerId, newOwnerId] });
}

export async function removeHub(
  context: ServerContext,
  transaction: Transaction,
  hubId: string,
): Promise<void> {
  await context.events.emit(transaction, hubClosingEvent, { hubId });
  await deleteHubRow(transaction, hubId);
  await deleteConversation(context, transaction, hubId);
}

/** Hands the hub to its successor, or removes it when there is none. */
async function replaceOwner(
  context: ServerContext,
  transaction: Transaction,
  hub: HubRecord,
): Promise<void> {
  const newOwnerId = await findSuccessorId(transaction, hub.id);
  if (newOwnerId)
    await transferOwnership(context, transaction, hub, { newOwnerId, formerOwnerRole: 'member' });
  else await removeHub(context, transaction, hub.id);
}

export function joinHub(context: ServerContext, userId: string, hubId: string): Promise<void> {
  return context.db.runTransaction(async transaction => {
    await lockOpenHub(transaction, hubId);
    if (await findMemberRole(transaction, hubId, userId)) return;
    if (await isBanned(transaction, hubId, userId)) throw new AppError('banned_from_hub');
    await addMember(context, transaction, hubId, { userId, role: 'member' });
  });
}

export function leaveHub(context: ServerContext, userId: string, hubId: string): Promise<void> {
  return context.db.runTransaction(async transaction => {
    const hub = await lockOpenHub(transaction, hubId);
    if (!(await findMemberRole(transaction, hubId, userId))) return;
    await removeMember(context, transaction, hubId, userId);
    if (hub.ownerId === userId) await replaceOwner(context, transaction, hub);
  });
}

/** A deleted account keeps its memberships until the purge, so that restoring it restores them. */
export function subscribeToAccountEvents(context: ServerContext): void {
  async function adjustJoinedHubs(
    transaction: Transaction,
    userId: string,
    delta: number,
  ): Promise<void> {
    const memberships = await listMemberships(transaction, userId);
    await adjustMemberCounts(
      transaction,
      memberships.map(({ hubId }) => hubId),
      delta,
    );
  }

  const { events } = context;
  events.subscribe(accountDeactivatedEvent, (transaction, { userId }) =>
    adjustJoinedHubs(transaction, userId, -1),
  );
  events.subscribe(accountReactivatedEvent, (transaction, { userId }) =>
    adjustJoinedHubs(transaction, userId, 1),
  );
  events.subscribe(accountDeletedEvent, async (transaction, { userId }) => {
    for (const hub of await lockOwnedHubs(transaction, userId))
      await replaceOwner(context, transaction, hub);
  });
}
