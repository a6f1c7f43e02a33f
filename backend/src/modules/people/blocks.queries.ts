import type { Page, PageQuery } from '@afterglow/contract/core';
import { buildBeforeCursorCondition, buildPage, sql, type Queryable } from '../../db';
import { selectUserSummary, type UserSummaryRow } from '../accounts';

export interface BlockPair {
  blockerId: string;
  blockedId: string;
}

export async function hasBlock(
  db: Queryable,
  { blockerId, blockedId }: BlockPair,
): Promise<boolean> {
  const rowCount = await db.execute(
    sql`SELECT FROM blocks WHERE blocker_id = ${blockerId} AND blocked_id = ${blockedId}`,
  );
  return rowCount > 0;
}

/** Lists the users on the other side of a block with `userId`, whoever created it. */
export async function listBlockedUserIds(db: Queryable, userId: string): Promise<string[]> {
  const rows = await db.queryRows<{ userId: string }>(
    sql`SELECT user_id FROM blocked_user_ids(${userId})`,
  );
  return rows.map(row => row.userId);
}

export async function insertBlock(
  db: Queryable,
  { blockerId, blockedId }: BlockPair,
  now: Date,
): Promise<void> {
  await db.execute(sql`
    INSERT INTO blocks (blocker_id, blocked_id, created_at)
    VALUES (${blockerId}, ${blockedId}, ${now})`);
}

/** Returns whether the block existed. */
export async function deleteBlock(
  db: Queryable,
  { blockerId, blockedId }: BlockPair,
): Promise<boolean> {
  const rowCount = await db.execute(
    sql`DELETE FROM blocks WHERE blocker_id = ${blockerId} AND blocked_id = ${blockedId}`,
  );
  return rowCount > 0;
}

export async function listBlockedRows(
  db: Queryable,
  blockerId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<{ summary: UserSummaryRow }>> {
  // The null viewer has no blocks, so only suspended and deleted accounts are filtered out.
  const rows = await db.queryRows<{ summary: UserSummaryRow; createdAt: string }>(sql`
    SELECT ${selectUserSummary(sql`person`)} AS summary, block.created_at
    FROM blocks AS block
    JOIN visible_users(NULL) AS person ON person.id = block.blocked_id
    WHERE block.blocker_id = ${blockerId}
      AND ${buildBeforeCursorCondition(sql`block.created_at, block.blocked_id`, cursor)}
    ORDER BY block.created_at DESC, block.blocked_id DESC
    LIMIT ${limit + 1}`);
  return buildPage(rows, limit, row => [row.createdAt, row.summary.id]);
}
