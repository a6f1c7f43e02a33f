import type { LedgerEntry } from '@afterglow/contract/coins';
import type { Page, PageQuery } from '@afterglow/contract/core';
import { z } from 'zod';
import { buildPage, decodeCursor, emptySql, sql, type Queryable, type Transaction } from '../../db';
import { selectUserSummary, type UserSummaryRow } from '../accounts';

export interface BalanceChange {
  userId: string;
  purchaseId: string;
  kind: Exclude<LedgerEntry['kind'], 'gift'>;
  amount: number;
}

type LedgerEntryRow = Omit<LedgerEntry, 'gift' | 'host'> & {
  giftId: string | null;
  host: UserSummaryRow | null;
};

/** Returns null if the account has been purged. */
export async function lockCoinBalance(
  transaction: Transaction,
  userId: string | null,
): Promise<{ userId: string; coinBalance: number } | null> {
  return transaction.queryOptional(
    sql`SELECT id AS user_id, coin_balance FROM users WHERE id = ${userId} FOR NO KEY UPDATE`,
  );
}

export async function insertBalanceChange(
  transaction: Transaction,
  { userId, purchaseId, kind, amount }: BalanceChange,
  now: Date,
): Promise<void> {
  await transaction.execute(sql`
    WITH account AS (
      UPDATE users SET coin_balance = coin_balance + ${amount} WHERE id = ${userId}
      RETURNING id, coin_balance)
    INSERT INTO coin_ledger (user_id, kind, amount, balance_after, purchase_id, created_at)
    SELECT id, ${kind}, ${amount}, coin_balance, ${purchaseId}, ${now} FROM account`);
}

export async function listLedgerRows(
  db: Queryable,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<LedgerEntryRow>> {
  const cursorCondition = cursor ? sql`AND entry.id < ${decodeCursor(cursor, z.int())}` : emptySql;
  const rows = await db.queryRows<LedgerEntryRow>(sql`
    SELECT entry.id, entry.kind, entry.amount, entry.balance_after, entry.created_at AS at,
      gift_send.gift_id,
      (SELECT ${selectUserSummary(sql`host`)} FROM live_sessions AS live
       JOIN visible_users(${userId}) AS host ON host.id = live.host_id
       WHERE live.id = gift_send.session_id) AS host
    FROM coin_ledger AS entry
    LEFT JOIN gift_sends AS gift_send ON gift_send.id = entry.gift_send_id
    WHERE entry.user_id = ${userId} ${cursorCondition}
    ORDER BY entry.id DESC LIMIT ${limit + 1}`);
  return buildPage(rows, limit, row => row.id);
}
