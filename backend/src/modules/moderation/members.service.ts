import type { Page } from '@afterglow/contract/core';
import type {
  Justification,
  MemberListing,
  MemberQuery,
  MemberRecord,
} from '@afterglow/contract/moderation';
import type { ServerContext } from '../../context';
import { mapPage } from '../../db';
import { AppError } from '../../errors';
import { setAccountSuspension, toUserSummary } from '../accounts';
import { findMemberRecordRow, lockMember, searchMemberRows } from './members.queries';
import { recordAuditEntry, type StaffAction } from './staffAction';

export async function searchMembers(
  context: ServerContext,
  query: MemberQuery,
): Promise<Page<MemberListing>> {
  const page = await searchMemberRows(context.db, query);
  return mapPage(page, ({ summary, ...row }) => ({ ...toUserSummary(context, summary), ...row }));
}

export async function findMemberRecord(
  context: ServerContext,
  userId: string,
): Promise<MemberRecord | null> {
  const row = await findMemberRecordRow(context.db, userId);
  if (!row) return null;
  const { summary, ...record } = row;
  return { ...toUserSummary(context, summary), ...record };
}

export async function getMemberRecord(
  context: ServerContext,
  userId: string,
): Promise<MemberRecord> {
  const record = await findMemberRecord(context, userId);
  if (!record) throw new AppError('not_found');
  return record;
}

export async function suspendMember(
  staffAction: StaffAction,
  userId: string,
  { reason, note, suspensionMessage }: Justification & { suspensionMessage: string },
): Promise<void> {
  const { context, transaction } = staffAction;
  const member = await lockMember(transaction, userId);
  if (!member) throw new AppError('not_found');
  if (member.isStaff) throw new AppError('cannot_suspend_staff');
  if (member.isSuspended) return;

  await setAccountSuspension(context, transaction, userId, suspensionMessage);
  await recordAuditEntry(staffAction, { action: 'suspendMember', subjectId: userId, reason, note });
}

export async function reinstateMember(staffAction: StaffAction, userId: string): Promise<void> {
  const { context, transaction } = staffAction;
  const member = await lockMember(transaction, userId);
  if (!member) throw new AppError('not_found');
  if (!member.isSuspended) return;

  await setAccountSuspension(context, transaction, userId, null);
  await recordAuditEntry(staffAction, { action: 'reinstateMember', subjectId: userId });
}
