import axios from 'axios';
import type { Billing, Device, StorePurchase } from '#shared/device';
import { waitForDelay } from '#shared/timers';

const UNFINISHED_PURCHASES_KEY = 'localBilling:unfinishedPurchases';
const CONFIRMATION_DELAY_MS = 800;

const STORE_PRODUCTS = [
  { productId: 'coins_100', displayPrice: '$0.99' },
  { productId: 'coins_550', displayPrice: '$4.99' },
  { productId: 'coins_1200', displayPrice: '$9.99' },
  { productId: 'coins_2500', displayPrice: '$19.99' },
];

/** Buys from the dev server's store. Like a real store, it keeps a purchase until it is finished. */
export function createLocalBilling({ serverUrl, storage, platform }: Device): Billing {
  const store = platform === 'android' ? 'google' : 'apple';

  async function loadUnfinishedPurchases(): Promise<StorePurchase[]> {
    return JSON.parse((await storage.getItem(UNFINISHED_PURCHASES_KEY)) ?? '[]');
  }

  function saveUnfinishedPurchases(purchases: StorePurchase[]): Promise<void> {
    return storage.setItem(UNFINISHED_PURCHASES_KEY, JSON.stringify(purchases));
  }

  return {
    store,

    async listProducts(productIds) {
      return STORE_PRODUCTS.filter(product => productIds.includes(product.productId));
    },

    async buy(productId, { accountId }) {
      const { data: purchase } = await axios.post<StorePurchase>(
        `${serverUrl}/dev/store/purchases`,
        { store, userId: accountId, productId },
      );
      await saveUnfinishedPurchases([...(await loadUnfinishedPurchases()), purchase]);
      // Closing the app during this delay leaves a paid purchase that was never verified.
      await waitForDelay(CONFIRMATION_DELAY_MS);
      return { status: 'purchased', purchase };
    },

    restore: loadUnfinishedPurchases,

    async finish({ receipt }) {
      const purchases = await loadUnfinishedPurchases();
      await saveUnfinishedPurchases(purchases.filter(purchase => purchase.receipt !== receipt));
    },
  };
}
