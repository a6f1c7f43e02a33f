import type { CoinPurchase } from '@afterglow/contract/coins';
import { sql, type Queryable, type Transaction } from '../../db';

type PurchaseKey = Pick<CoinPurchase, 'store' | 'storeTransactionId'>;

export const PURCHASE_COLUMNS = sql`
  purchase.id, purchase.user_id, purchase.store, purchase.store_transaction_id, purchase.product_id,
  purchase.coins, purchase.state, purchase.refunded_coins, purchase.excess_coins,
  purchase.created_at AS at`;

/** Serializes the credits and refunds of one store transaction, which may have no row yet. */
export async function lockPurchaseKey(
  transaction: Transaction,
  { store, storeTransactionId }: PurchaseKey,
): Promise<void> {
  const lockName = `coins:${store}:${storeTransactionId}`;
  await transaction.execute(sql`SELECT pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`);
}

export function findPurchase(
  db: Queryable,
  { store, storeTransactionId }: PurchaseKey,
): Promise<CoinPurchase | null> {
  return db.queryOptional(sql`
    SELECT ${PURCHASE_COLUMNS} FROM coin_purchases AS purchase
    WHERE store = ${store} AND store_transaction_id = ${storeTransactionId}`);
}

export function insertPendingPurchase(
  transaction: Transaction,
  purchase: PurchaseKey & Pick<CoinPurchase, 'userId' | 'productId' | 'coins'>,
  now: Date,
): Promise<CoinPurchase> {
  const { userId, store, storeTransactionId, productId, coins } = purchase;
  return transaction.queryOne(sql`
    INSERT INTO coin_purchases AS purchase
      (user_id, store, store_transaction_id, product_id, coins, created_at)
    VALUES (${userId}, ${store}, ${storeTransactionId}, ${productId}, ${coins}, ${now})
    RETURNING ${PURCHASE_COLUMNS}`);
}

export function markPurchaseSettled(
  transaction: Transaction,
  purchaseId: string,
  refundedCoins: number,
): Promise<CoinPurchase> {
  return transaction.queryOne(sql`
    UPDATE coin_purchases AS purchase SET is_pending = false, refunded_coins = ${refundedCoins}
    WHERE id = ${purchaseId} RETURNING ${PURCHASE_COLUMNS}`);
}
