import type { UserSummary } from '@afterglow/contract/accounts';
import { canModerate, hasHigherRole, type MemberRole } from '@afterglow/contract/chat';
import type { Page, PageQuery } from '@afterglow/contract/core';
import type { HubMember } from '@afterglow/contract/hubs';
import type { ServerContext } from '../../context';
import { buildPage, mapPage } from '../../db';
import { AppError } from '../../errors';
import { accessChangedEvent, toUserSummary } from '../accounts';
import { findMemberRole, updateMemberRole } from '../chat';
import { toPerson } from '../people';
import { lockOpenHub, requireRole } from './authorization';
import { getHub } from './hubs.service';
import {
  deleteBan,
  hasWrittenInHub,
  insertBan,
  isBanned,
  listBanRows,
  listMemberRows,
  lockAccount,
} from './members.queries';
import { removeMember, transferOwnership } from './membership.service';

export interface MemberAction {
  actorId: string;
  hubId: string;
  targetId: string;
}

export async function listHubMembers(
  context: ServerContext,
  viewerId: string,
  hubId: string,
  query: PageQuery,
): Promise<Page<HubMember>> {
  const { role } = await getHub(context.db, viewerId, hubId);
  const viewer = { id: viewerId, canSeeBlockedUsers: canModerate(role ?? 'member') };
  const rows = await listMemberRows(context.db, viewer, hubId, query);
  const page = buildPage(rows, query.limit, row => [row.role, row.joinedAt, row.summary.id]);
  return mapPage(page, row => ({
    ...toPerson(context, row),
    role: row.role,
    sharedInterests: row.sharedInterests,
    joinedAt: row.joinedAt,
  }));
}

/** The role `owner` hands the hub over, and makes the actor a moderator. */
export function setMemberRole(
  context: ServerContext,
  { actorId, hubId, targetId }: MemberAction,
  role: MemberRole,
): Promise<void> {
  return context.db.runTransaction(async transaction => {
    const hub = await lockOpenHub(transaction, hubId);
    await requireRole(transaction, hubId, actorId, 'owner');
    if (targetId === actorId)
      throw new AppError('role_too_low', { message: 'An owner cannot change their own role.' });
    const account = await lockAccount(transaction, targetId);
    if (!account?.isActive || !(await findMemberRole(transaction, hubId, targetId)))
      throw new AppError('not_found');

    if (role === 'owner') {
      await transferOwnership(context, transaction, hub, {
        newOwnerId: targetId,
        formerOwnerRole: 'moderator',
      });
    } else {
      await updateMemberRole(transaction, hubId, targetId, role);
      await context.bus.publish(transaction, accessChangedEvent, { userIds: [targetId] });
    }
  });
}

/** Also bans a former member who wrote in the hub, so that leaving first does not evade it. */
export function banMember(
  context: ServerContext,
  { actorId, hubId, targetId }: MemberAction,
): Promise<void> {
  return context.db.runTransaction(async transaction => {
    await lockOpenHub(transaction, hubId);
    const actorRole = await requireRole(transaction, hubId, actorId, 'moderator');
    if (await isBanned(transaction, hubId, targetId)) return;

    const targetRole = await findMemberRole(transaction, hubId, targetId);
    if (targetRole) {
      if (!hasHigherRole(actorRole, targetRole)) throw new AppError('role_too_low');
      await removeMember(context, transaction, hubId, targetId);
    } else if (!(await hasWrittenInHub(transaction, hubId, targetId))) {
      throw new AppError('not_found');
    }
    await insertBan(transaction, hubId, targetId, context.clock.now());
  });
}

export async function unbanMember(
  { db }: ServerContext,
  { actorId, hubId, targetId }: MemberAction,
): Promise<void> {
  await requireRole(db, hubId, actorId, 'moderator');
  await deleteBan(db, hubId, targetId);
}

export async function listBannedUsers(
  context: ServerContext,
  viewerId: string,
  hubId: string,
  query: PageQuery,
): Promise<Page<UserSummary>> {
  await requireRole(context.db, hubId, viewerId, 'moderator');
  const rows = await listBanRows(context.db, hubId, query);
  const page = buildPage(rows, query.limit, row => [row.createdAt, row.summary.id]);
  return mapPage(page, row => toUserSummary(context, row.summary));
}
