import type { StoreName } from '@afterglow/contract/coins';

export interface StoreProduct {
  productId: string;
  /** Formatted by the store in the buyer's currency. */
  displayPrice: string;
}

export interface StorePurchase {
  store: StoreName;
  productId: string;
  /** The App Store's signed transaction, or Google Play's purchase token. */
  receipt: string;
}

/** 'pending' awaits approval or payment, and appears in `restore` once it completes. */
export type PurchaseResult =
  | { status: 'purchased'; purchase: StorePurchase }
  | { status: 'pending' }
  | { status: 'cancelled' };

export interface Billing {
  store: StoreName;
  /** Omits ids that the store doesn't sell. */
  listProducts(productIds: readonly string[]): Promise<StoreProduct[]>;
  /** `accountId` becomes Apple's appAccountToken or Google's obfuscated account id. */
  buy(productId: string, options: { accountId: string }): Promise<PurchaseResult>;
  /** Paid purchases that `finish` hasn't been called for. Never prompts, so it can run at launch. */
  restore(): Promise<StorePurchase[]>;
  /** Call it once the server has credited the purchase. */
  finish(purchase: StorePurchase): Promise<void>;
}
