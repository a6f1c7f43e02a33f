export interface StoreRefund {
  transactionId: string;
  /** The total refunded so far, from 0 (the refund was reversed) to 1. */
  refundedFraction: number;
  /** Orders the reports about one transaction. The highest is current. */
  revision: number;
}

export interface VerifiedReceipt {
  transactionId: string;
  productId: string;
  quantity: number;
  /** The user id that the app passed to the store with the purchase. */
  accountId: string | null;
  /** A test purchase, for which nothing was charged. */
  isSandbox: boolean;
  /** The buyer has not paid yet. */
  isPending: boolean;
  refund: StoreRefund | null;
}

export type ProductIdLookup = (transactionId: string) => Promise<string | null>;

/** Each method throws the AppError `invalid_receipt` or `store_unavailable`. */
export interface StoreVerifier {
  verifyReceipt(submission: { productId: string; receipt: string }): Promise<VerifiedReceipt>;
  /** For a store that pushes refunds. Returns null for any other kind of notification. */
  verifyNotification?(signedPayload: string): Promise<StoreRefund | null>;
  /** For a store that is polled for refunds. Yields one page at a time. */
  listRefunds?(findProductId: ProductIdLookup): AsyncIterable<StoreRefund[]>;
  /** For a store that must be told of the delivery. Idempotent. */
  consumePurchase?(purchase: { productId: string; transactionId: string }): Promise<void>;
}
