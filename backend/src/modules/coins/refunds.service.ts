import type { CoinPurchase, FlaggedRefund, StoreName } from '@afterglow/contract/coins';
import type { Page, PageQuery } from '@afterglow/contract/core';
import type { StoreRefund } from '../../adapters/storeReceipts';
import type { ServerContext } from '../../context';
import { mapPage, type Transaction } from '../../db';
import { AppError } from '../../errors';
import { toUserSummary } from '../accounts';
import { lockCoinBalance } from './ledger.queries';
import { changeBalance } from './ledger.service';
import { findPurchase, lockPurchaseKey } from './purchases.queries';
import {
  filterUnrecordedRefunds,
  getReportedRefundCoins,
  listFlaggedRefundRows,
  updateRefundedCoins,
  upsertStoreRefund,
} from './refunds.queries';

/** Reconciles a credited purchase and its buyer's balance with the store's latest report. */
async function reconcileRefund(
  context: ServerContext,
  transaction: Transaction,
  purchase: CoinPurchase,
): Promise<void> {
  const refundedCoins = await getReportedRefundCoins(transaction, purchase);
  if (refundedCoins === purchase.refundedCoins) return;

  const buyer = await lockCoinBalance(transaction, purchase.userId);
  const isReversal = refundedCoins < purchase.refundedCoins;
  // A reversal debits nothing: it cancels the excess first, then returns what was debited.
  const availableCoins = buyer && !isReversal ? buyer.coinBalance : 0;
  const previousDebit = purchase.refundedCoins - purchase.excessCoins;
  const totalDebit = Math.min(refundedCoins, previousDebit + availableCoins);

  await updateRefundedCoins(
    transaction,
    { id: purchase.id, refundedCoins, excessCoins: refundedCoins - totalDebit },
    context.clock.now(),
  );
  if (!buyer) return;
  await changeBalance(context, transaction, {
    userId: buyer.userId,
    purchaseId: purchase.id,
    kind: isReversal ? 'refund_reversal' : 'refund',
    amount: previousDebit - totalDebit,
  });
}

/** Reports may repeat, arrive out of order, or arrive before the purchase. */
export async function applyStoreRefund(
  context: ServerContext,
  store: StoreName,
  refund: StoreRefund,
): Promise<void> {
  const key = { store, storeTransactionId: refund.transactionId };
  await context.db.runTransaction(async transaction => {
    await lockPurchaseKey(transaction, key);
    await upsertStoreRefund(transaction, store, refund);
    const purchase = await findPurchase(transaction, key);
    if (!purchase || purchase.state === 'pending') return;
    await reconcileRefund(context, transaction, purchase);
  });
}

export async function receiveAppStoreNotification(
  context: ServerContext,
  signedPayload: string,
): Promise<void> {
  const verifier = context.adapters.storeReceipts?.apple;
  if (!verifier?.verifyNotification) throw new AppError('store_unavailable');
  const refund = await verifier.verifyNotification(signedPayload);
  if (refund) await applyStoreRefund(context, 'apple', refund);
}

export async function pollStoreRefunds(context: ServerContext, store: StoreName): Promise<void> {
  const { db, adapters } = context;
  const refundPages = adapters.storeReceipts?.[store]?.listRefunds?.(async storeTransactionId => {
    const purchase = await findPurchase(db, { store, storeTransactionId });
    return purchase?.productId ?? null;
  });
  for await (const refunds of refundPages ?? []) {
    for (const refund of await filterUnrecordedRefunds(db, store, refunds)) {
      await applyStoreRefund(context, store, refund);
    }
  }
}

/** The refunds that exceeded the buyer's balance and await review, newest first. */
export async function listFlaggedRefunds(
  context: ServerContext,
  query: PageQuery,
): Promise<Page<FlaggedRefund>> {
  const page = await listFlaggedRefundRows(context.db, query);
  return mapPage(page, row => ({ ...row, user: row.user && toUserSummary(context, row.user) }));
}
