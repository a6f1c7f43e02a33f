import { z } from 'zod';
import { userSummarySchema } from '../accounts';
import { createPageSchema, defineRoute, idSchema, pageQuerySchema, timestampSchema } from '../core';
import { giftSchema } from './gifts';

const MAX_RECEIPT_LENGTH = 20_000;

export const STORE_NAMES = ['apple', 'google'] as const;
export const storeNameSchema = z.enum(STORE_NAMES);
export type StoreName = z.output<typeof storeNameSchema>;

const coinProductSchema = z.object({ productId: z.string(), coins: z.int() });
export type CoinProduct = z.output<typeof coinProductSchema>;

const receiptSubmissionSchema = z.object({
  store: storeNameSchema,
  productId: z.string().min(1).max(100),
  receipt: z.string().min(1).max(MAX_RECEIPT_LENGTH),
});
export type ReceiptSubmission = z.output<typeof receiptSubmissionSchema>;

const coinPurchaseSchema = z.object({
  id: idSchema,
  /** Null once the buyer's account has been purged. */
  userId: idSchema.nullable(),
  store: storeNameSchema,
  storeTransactionId: z.string(),
  productId: z.string(),
  coins: z.int(),
  /** A partly refunded purchase stays `verified`. */
  state: z.enum(['pending', 'verified', 'refunded']),
  refundedCoins: z.int(),
  /** The part of `refundedCoins` that had been spent and could not be debited. */
  excessCoins: z.int(),
  at: timestampSchema,
});
export type CoinPurchase = z.output<typeof coinPurchaseSchema>;

export const flaggedRefundSchema = coinPurchaseSchema.extend({
  user: userSummarySchema.nullable(),
  flaggedAt: timestampSchema,
});
export type FlaggedRefund = z.output<typeof flaggedRefundSchema>;

const ledgerEntrySchema = z.object({
  id: z.int(),
  kind: z.enum(['purchase', 'gift', 'refund', 'refund_reversal']),
  /** Negative for a debit. */
  amount: z.int(),
  balanceAfter: z.int(),
  gift: giftSchema.nullable(),
  /** The recipient of the gift, if the member may still see them. */
  host: userSummarySchema.nullable(),
  at: timestampSchema,
});
export type LedgerEntry = z.output<typeof ledgerEntrySchema>;

export const walletRoutes = {
  listProducts: defineRoute({
    method: 'get',
    path: '/coins/products',
    summary:
      "List the coin packs, smallest first. Empty if the store's receipts cannot be verified",
    access: 'member',
    query: z.object({ store: storeNameSchema }),
    response: createPageSchema(coinProductSchema),
  }),
  verifyPurchase: defineRoute({
    method: 'post',
    path: '/coins/verify',
    summary: 'Verify a store receipt and credit its coins once',
    access: 'member',
    body: receiptSubmissionSchema,
    response: coinPurchaseSchema,
  }),
  listLedgerEntries: defineRoute({
    method: 'get',
    path: '/coins/ledger',
    summary: 'List the changes to the coin balance, newest first',
    access: 'member',
    query: pageQuerySchema,
    response: createPageSchema(ledgerEntrySchema),
  }),
  receiveAppStoreNotification: defineRoute({
    method: 'post',
    path: '/coins/notifications/apple',
    summary: 'Receive an App Store Server Notification, version 2',
    access: 'public',
    body: z.object({ signedPayload: z.string().min(1) }),
  }),
};
