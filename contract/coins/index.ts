import type { ErrorDefinitions } from '../core';
import { giftRoutes } from './gifts';
import { walletRoutes } from './wallet';

export * from './gifts';
export * from './wallet';

export const coinRoutes = { ...giftRoutes, ...walletRoutes };

export const coinErrors = {
  not_enough_coins: { status: 402, message: 'Not enough coins.' },
  gift_to_self: { status: 403, message: 'A host cannot send a gift to their own session.' },
  gift_id_taken: { status: 409, message: "The id belongs to another member's gift." },
  invalid_receipt: { status: 400, message: "The store's data failed verification." },
  unknown_product: { status: 400, message: 'The receipt is not for a coin pack.' },
  receipt_account_mismatch: { status: 403, message: 'The receipt belongs to another account.' },
  sandbox_not_allowed: { status: 403, message: 'This account may not redeem sandbox purchases.' },
  store_unavailable: { status: 503, message: 'The store is unreachable or not configured.' },
} as const satisfies ErrorDefinitions;
