import { memberRoleSchema, type MemberRole } from '@afterglow/contract/chat';
import { idSchema, timestampSchema, type PageQuery } from '@afterglow/contract/core';
import type { HubMember } from '@afterglow/contract/hubs';
import { z } from 'zod';
import {
  buildBeforeCursorCondition,
  decodeCursor,
  emptySql,
  sql,
  type Queryable,
  type Transaction,
} from '../../db';
import { selectUserSummary, type UserSummaryRow } from '../accounts';
import { selectPersonColumns, type PersonRow } from '../people';

const memberCursorSchema = z.tuple([
  memberRoleSchema,
  timestampSchema.transform(text => new Date(text)),
  idSchema,
]);

export async function isHubMember(db: Queryable, hubId: string, userId: string): Promise<boolean> {
  const rowCount = await db.execute(sql`
    SELECT FROM hub_members JOIN hubs ON hubs.id = hub_id
    WHERE hub_id = ${hubId} AND user_id = ${userId} AND closed_at IS NULL`);
  return rowCount > 0;
}

/** Keeps the account's status and memberships from changing until commit. */
export function lockAccount(
  transaction: Transaction,
  userId: string,
): Promise<{ isActive: boolean } | null> {
  return transaction.queryOptional(sql`
    SELECT status = 'active' AS is_active FROM users WHERE id = ${userId} FOR NO KEY UPDATE`);
}

export function listMemberships(
  db: Queryable,
  userId: string,
): Promise<{ hubId: string; role: MemberRole; isOpen: boolean }[]> {
  return db.queryRows(sql`
    SELECT hub_id, role, closed_at IS NULL AS is_open
    FROM hub_members JOIN hubs ON hubs.id = hub_id WHERE user_id = ${userId}`);
}

export async function adjustMemberCounts(
  db: Queryable,
  hubIds: string[],
  delta: number,
): Promise<void> {
  await db.execute(
    sql`UPDATE hubs SET member_count = member_count + ${delta} WHERE id = ANY(${hubIds})`,
  );
}

/** The longest-standing moderator, or else member. A suspended one is chosen only if none is active. */
export async function findSuccessorId(db: Queryable, hubId: string): Promise<string | null> {
  for (const status of ['active', 'suspended']) {
    const successor = await db.queryOptional<{ userId: string }>(sql`
      SELECT user_id FROM hub_members JOIN users ON users.id = user_id
      WHERE hub_id = ${hubId} AND role <> 'owner' AND users.status = ${status}
      ORDER BY role, joined_at, user_id LIMIT 1 FOR SHARE OF users`);
    if (successor) return successor.userId;
  }
  return null;
}

type HubMemberRow = PersonRow & Pick<HubMember, 'role' | 'sharedInterests' | 'joinedAt'>;

export function listMemberRows(
  db: Queryable,
  viewer: { id: string; canSeeBlockedUsers: boolean },
  hubId: string,
  { cursor, limit }: PageQuery,
): Promise<HubMemberRow[]> {
  let cursorCondition = emptySql;
  if (cursor) {
    const [role, joinedAt, userId] = decodeCursor(cursor, memberCursorSchema);
    cursorCondition = sql`AND (member.role, member.joined_at, member.user_id)
      > (${role}::member_role, ${joinedAt}::timestamptz, ${userId}::uuid)`;
  }
  return db.queryRows<HubMemberRow>(sql`
    SELECT ${selectPersonColumns(viewer.id)}, member.role, member.joined_at,
      ARRAY(
        SELECT interest FROM unnest(person.interests) AS interest
        WHERE interest IN (SELECT unnest(interests) FROM users WHERE id = ${viewer.id})
      ) AS shared_interests
    FROM hub_members AS member
    JOIN visible_users(${viewer.canSeeBlockedUsers ? null : viewer.id}) AS person ON person.id = member.user_id
    WHERE member.hub_id = ${hubId} ${cursorCondition}
    ORDER BY member.role, member.joined_at, member.user_id
    LIMIT ${limit + 1}`);
}

export async function isBanned(db: Queryable, hubId: string, userId: string): Promise<boolean> {
  return (
    (await db.execute(sql`SELECT FROM hub_bans WHERE hub_id = ${hubId} AND user_id = ${userId}`)) >
    0
  );
}

export async function insertBan(
  db: Queryable,
  hubId: string,
  userId: string,
  createdAt: Date,
): Promise<void> {
  await db.execute(sql`
    INSERT INTO hub_bans (hub_id, user_id, created_at) VALUES (${hubId}, ${userId}, ${createdAt})
    ON CONFLICT DO NOTHING`);
}

export async function deleteBan(db: Queryable, hubId: string, userId: string): Promise<void> {
  await db.execute(sql`DELETE FROM hub_bans WHERE hub_id = ${hubId} AND user_id = ${userId}`);
}

export async function hasWrittenInHub(
  db: Queryable,
  hubId: string,
  userId: string,
): Promise<boolean> {
  const rowCount = await db.execute(sql`
    SELECT FROM messages WHERE author_id = ${userId} AND conversation_id = ${hubId} LIMIT 1`);
  return rowCount > 0;
}

export function listBanRows(
  db: Queryable,
  hubId: string,
  { cursor, limit }: PageQuery,
): Promise<{ summary: UserSummaryRow; createdAt: string }[]> {
  return db.queryRows(sql`
    SELECT ${selectUserSummary(sql`person`)} AS summary, ban.created_at
    FROM hub_bans AS ban JOIN visible_users(NULL) AS person ON person.id = ban.user_id
    WHERE ban.hub_id = ${hubId} AND ${buildBeforeCursorCondition(sql`ban.created_at, ban.user_id`, cursor)}
    ORDER BY ban.created_at DESC, ban.user_id DESC LIMIT ${limit + 1}`);
}
