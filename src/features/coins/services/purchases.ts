import { coinRoutes, type CoinPurchase } from '@afterglow/contract/coins';
import { isApiError, type CallApi } from '#shared/api';
import type { Billing, StorePurchase } from '#shared/device';

export interface RestoreResult {
  creditedCoins: number;
  /** One for each purchase that is still unfinished because its verification failed. */
  errors: unknown[];
}

export function countCreditedCoins({ state, coins, refundedCoins }: CoinPurchase): number {
  return state === 'pending' ? 0 : coins - refundedCoins;
}

/** The store keeps the purchase until the server has settled it, so an interruption loses nothing. */
export async function redeemPurchase(
  billing: Billing,
  callApi: CallApi,
  storePurchase: StorePurchase,
): Promise<CoinPurchase> {
  const purchase = await callApi(coinRoutes.verifyPurchase, { body: storePurchase });
  if (purchase.state !== 'pending') await billing.finish(storePurchase);
  return purchase;
}

export async function restorePurchases(billing: Billing, callApi: CallApi): Promise<RestoreResult> {
  const result: RestoreResult = { creditedCoins: 0, errors: [] };
  for (const storePurchase of await billing.restore()) {
    try {
      const purchase = await redeemPurchase(billing, callApi, storePurchase);
      result.creditedCoins += countCreditedCoins(purchase);
    } catch (error) {
      // Another account's purchase waits until that account signs in on this device.
      if (!isApiError(error, 'receipt_account_mismatch')) result.errors.push(error);
    }
  }
  return result;
}
