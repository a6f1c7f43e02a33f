import type { CoinPurchase, ReceiptSubmission } from '@afterglow/contract/coins';
import type { VerifiedReceipt } from '../../adapters/storeReceipts';
import type { ServerContext } from '../../context';
import type { Transaction } from '../../db';
import { AppError } from '../../errors';
import { enqueueJob } from '../../jobs';
import { getUser } from '../accounts';
import { findCoinProduct } from './catalog';
import { consumePurchaseJob } from './coins.jobs';
import { changeBalance } from './ledger.service';
import {
  findPurchase,
  insertPendingPurchase,
  lockPurchaseKey,
  markPurchaseSettled,
} from './purchases.queries';
import { getReportedRefundCoins } from './refunds.queries';
import { applyStoreRefund } from './refunds.service';

async function assertRedeemableByUser(
  context: ServerContext,
  userId: string,
  receipt: VerifiedReceipt,
): Promise<void> {
  if (receipt.accountId !== userId) throw new AppError('receipt_account_mismatch');
  if (!receipt.isSandbox) return;
  const { email } = await getUser(context, context.db, userId);
  if (!email || !context.settings.STORE_SANDBOX_EMAILS.includes(email)) {
    throw new AppError('sandbox_not_allowed');
  }
}

/** Credits the coins, less any refund that the store reported earlier. */
async function settlePurchase(
  context: ServerContext,
  transaction: Transaction,
  userId: string,
  purchase: CoinPurchase,
): Promise<CoinPurchase> {
  const refundedCoins = await getReportedRefundCoins(transaction, purchase);
  await changeBalance(context, transaction, {
    userId,
    purchaseId: purchase.id,
    kind: 'purchase',
    amount: purchase.coins - refundedCoins,
  });
  return markPurchaseSettled(transaction, purchase.id, refundedCoins);
}

export async function verifyPurchase(
  context: ServerContext,
  userId: string,
  submission: ReceiptSubmission,
): Promise<CoinPurchase> {
  const { store } = submission;
  const verifier = context.adapters.storeReceipts?.[store];
  if (!verifier) throw new AppError('store_unavailable');

  const receipt = await verifier.verifyReceipt(submission).catch((error: unknown) => {
    // A wrong store setting shows only as refused receipts, so the operator needs to see them.
    context.logger.warn('Receipt verification failed', { store, error });
    throw error;
  });
  const { transactionId, productId } = receipt;
  await assertRedeemableByUser(context, userId, receipt);
  const product = findCoinProduct(productId);
  if (!product) throw new AppError('unknown_product');
  if (receipt.refund) await applyStoreRefund(context, store, receipt.refund);

  const key = { store, storeTransactionId: transactionId };
  const newPurchase = { ...key, userId, productId, coins: product.coins * receipt.quantity };
  return context.db.runTransaction(async transaction => {
    await lockPurchaseKey(transaction, key);
    const purchase =
      (await findPurchase(transaction, key)) ??
      (await insertPendingPurchase(transaction, newPurchase, context.clock.now()));
    if (purchase.userId !== userId) throw new AppError('receipt_account_mismatch');
    if (purchase.state !== 'pending' || receipt.isPending) return purchase;

    if (verifier.consumePurchase) {
      await enqueueJob(transaction, consumePurchaseJob, { store, productId, transactionId });
    }
    return settlePurchase(context, transaction, userId, purchase);
  });
}
