import type { CoinPurchase, FlaggedRefund, StoreName } from '@afterglow/contract/coins';
import type { Page, PageQuery } from '@afterglow/contract/core';
import type { StoreRefund } from '../../adapters/storeReceipts';
import {
  buildBeforeCursorCondition,
  buildPage,
  sql,
  type Queryable,
  type Transaction,
} from '../../db';
import { selectUserSummary, type UserSummaryRow } from '../accounts';
import { PURCHASE_COLUMNS } from './purchases.queries';

type FlaggedRefundRow = Omit<FlaggedRefund, 'user'> & { user: UserSummaryRow | null };

/** Keeps the stored report unless `refund` has a higher revision. */
export async function upsertStoreRefund(
  transaction: Transaction,
  store: StoreName,
  { transactionId, refundedFraction, revision }: StoreRefund,
): Promise<void> {
  await transaction.execute(sql`
    INSERT INTO store_refunds (store, store_transaction_id, refunded_fraction, revision)
    VALUES (${store}, ${transactionId}, ${refundedFraction}, ${revision})
    ON CONFLICT (store, store_transaction_id) DO UPDATE
    SET refunded_fraction = excluded.refunded_fraction, revision = excluded.revision
    WHERE excluded.revision > store_refunds.revision`);
}

/** The number of the purchase's coins that the store's latest report refunds. */
export async function getReportedRefundCoins(
  transaction: Transaction,
  { store, storeTransactionId, coins }: CoinPurchase,
): Promise<number> {
  const report = await transaction.queryOptional<{ refundedFraction: number }>(sql`
    SELECT refunded_fraction FROM store_refunds
    WHERE store = ${store} AND store_transaction_id = ${storeTransactionId}`);
  return report ? Math.round(coins * report.refundedFraction) : 0;
}

export async function filterUnrecordedRefunds(
  db: Queryable,
  store: StoreName,
  refunds: StoreRefund[],
): Promise<StoreRefund[]> {
  const transactionIds = refunds.map(refund => refund.transactionId);
  const rows = await db.queryRows<{ storeTransactionId: string; revision: number }>(sql`
    SELECT store_transaction_id, revision FROM store_refunds
    WHERE store = ${store} AND store_transaction_id = ANY(${transactionIds})`);
  const revisionsById = new Map(rows.map(row => [row.storeTransactionId, row.revision]));
  return refunds.filter(refund => refund.revision !== revisionsById.get(refund.transactionId));
}

/** A larger excess raises the flag, also after staff dismissed it. No excess clears it. */
export async function updateRefundedCoins(
  transaction: Transaction,
  { id, refundedCoins, excessCoins }: Pick<CoinPurchase, 'id' | 'refundedCoins' | 'excessCoins'>,
  now: Date,
): Promise<void> {
  await transaction.execute(sql`
    UPDATE coin_purchases SET refunded_coins = ${refundedCoins}, excess_coins = ${excessCoins},
      flagged_at = CASE WHEN ${excessCoins} > excess_coins THEN ${now}
                        WHEN ${excessCoins} > 0 THEN flagged_at END
    WHERE id = ${id}`);
}

export async function listFlaggedRefundRows(
  db: Queryable,
  { cursor, limit }: PageQuery,
): Promise<Page<FlaggedRefundRow>> {
  const rows = await db.queryRows<FlaggedRefundRow>(sql`
    SELECT ${PURCHASE_COLUMNS}, purchase.flagged_at,
      (SELECT ${selectUserSummary(sql`buyer`)} FROM users AS buyer
       WHERE buyer.id = purchase.user_id) AS "user"
    FROM coin_purchases AS purchase
    WHERE flagged_at IS NOT NULL AND ${buildBeforeCursorCondition(sql`flagged_at, id`, cursor)}
    ORDER BY flagged_at DESC, id DESC LIMIT ${limit + 1}`);
  return buildPage(rows, limit, row => [row.flaggedAt, row.id]);
}

/** Returns false if the purchase was not flagged. */
export async function dismissRefundFlag(db: Queryable, purchaseId: string): Promise<boolean> {
  const rowCount = await db.execute(sql`
    UPDATE coin_purchases SET flagged_at = NULL WHERE id = ${purchaseId} AND flagged_at IS NOT NULL`);
  return rowCount > 0;
}
