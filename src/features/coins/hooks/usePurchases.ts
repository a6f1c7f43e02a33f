import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { callApi, isRefusal } from '#shared/api';
import { showErrorToast, showToast, triggerHaptic } from '#shared/components';
import type { Billing } from '#shared/device';
import { i18n } from '#shared/i18n';
import { getCurrentUser, refreshCurrentUser } from '#shared/session';
import {
  countCreditedCoins,
  redeemPurchase,
  restorePurchases,
  type RestoreResult,
} from '../services/purchases';

// Mutations in one scope run serially. A store's payment sheet returns the app to the foreground,
// which starts a restore that would otherwise announce the same purchase again.
const BILLING_SCOPE = { id: 'coins.billing' };

async function announceCredit(creditedCoins: number): Promise<void> {
  await refreshCurrentUser();
  triggerHaptic('success');
  showToast(i18n.t('coins:purchase.credited', { count: creditedCoins }), { kind: 'success' });
}

/** Returns the number of coins credited. */
async function buyCoins(billing: Billing, productId: string): Promise<number> {
  const result = await billing.buy(productId, { accountId: getCurrentUser().id });
  if (result.status === 'pending') showToast(i18n.t('coins:purchase.pending'), { kind: 'info' });
  if (result.status !== 'purchased') return 0;

  try {
    const purchase = await redeemPurchase(billing, callApi, result.purchase);
    const creditedCoins = countCreditedCoins(purchase);
    if (purchase.state === 'verified') await announceCredit(creditedCoins);
    else showToast(i18n.t(`coins:purchase.${purchase.state}`), { kind: 'info' });
    return creditedCoins;
  } catch (error) {
    if (isRefusal(error)) showErrorToast(error);
    else showToast(i18n.t('coins:purchase.interrupted'), { kind: 'info' });
    return 0;
  }
}

function showStoreError(): void {
  showToast(i18n.t('coins:errors.store_unavailable'), { kind: 'error' });
}

export function useBuyCoins(billing: Billing): UseMutationResult<number, Error, string> {
  return useMutation({
    scope: BILLING_SCOPE,
    mutationFn: (productId: string) => buyCoins(billing, productId),
    onError: showStoreError,
  });
}

/** With `isSilent`, only credited coins are announced. */
export function useRestorePurchases(
  billing: Billing,
  { isSilent }: { isSilent: boolean },
): UseMutationResult<RestoreResult, Error, void> {
  return useMutation({
    scope: BILLING_SCOPE,
    mutationFn: () => restorePurchases(billing, callApi),
    async onSuccess({ creditedCoins, errors }) {
      if (creditedCoins > 0) await announceCredit(creditedCoins);
      if (creditedCoins > 0 || isSilent) return;
      if (errors.length > 0) showErrorToast(errors[0]);
      else showToast(i18n.t('coins:purchase.nothingToRestore'), { kind: 'info' });
    },
    onError: isSilent ? undefined : showStoreError,
  });
}
