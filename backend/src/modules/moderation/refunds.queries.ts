import type { CoinPurchase } from '@afterglow/contract/coins';
import { sql, type Queryable } from '../../db';

export function findRefundedPurchase(
  db: Queryable,
  purchaseId: string,
): Promise<Pick<CoinPurchase, 'userId' | 'refundedCoins' | 'excessCoins'> | null> {
  return db.queryOptional(sql`
    SELECT user_id, refunded_coins, excess_coins FROM coin_purchases WHERE id = ${purchaseId}`);
}
