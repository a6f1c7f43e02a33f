import { createHmac, randomUUID } from 'node:crypto';
import {
  coinRoutes,
  storeNameSchema,
  type ReceiptSubmission,
  type StoreName,
} from '@afterglow/contract/coins';
import { idSchema } from '@afterglow/contract/core';
import { Router } from 'express';
import { jwtVerify, SignJWT } from 'jose';
import { z } from 'zod';
import type { StoreReceipts, StoreVerifier } from '../../../backend/src/adapters/storeReceipts';
import type { Settings } from '../../../backend/src/config';
import { AppError, parseInput } from '../../../backend/src/errors';
import { applyStoreRefund, COIN_PRODUCTS } from '../../../backend/src/modules/coins';
import type { StandIn } from './standIn';

const purchaseRequestSchema = z.object({
  store: storeNameSchema.default('apple'),
  userId: idSchema,
  productId: z.enum(COIN_PRODUCTS.map(product => product.productId)),
});

const refundRequestSchema = coinRoutes.verifyPurchase.body.extend({
  /** The total refunded so far. 0 reverses an earlier refund. */
  percent: z.number().min(0).max(100).default(100),
});

interface ReceiptClaims {
  transactionId: string;
  productId: string;
  accountId: string;
}

function createLocalVerifier(store: StoreName, signingKey: Uint8Array): StoreVerifier {
  return {
    async verifyReceipt({ receipt }) {
      // The issuer check keeps one receipt from being credited once for each store.
      const { payload } = await jwtVerify<ReceiptClaims>(receipt, signingKey, {
        issuer: store,
      }).catch(() => {
        throw new AppError('invalid_receipt');
      });
      return { ...payload, quantity: 1, isSandbox: false, isPending: false, refund: null };
    },
  };
}

/** Stands in for both stores. Its key derives from SERVER_SECRET, so receipts survive a restart. */
export function createLocalStore(settings: Settings): StandIn<StoreReceipts> {
  const signingKey = createHmac('sha256', settings.SERVER_SECRET).update('localStore').digest();
  const verifiers = {
    apple: createLocalVerifier('apple', signingKey),
    google: createLocalVerifier('google', signingKey),
  };

  return {
    adapter: verifiers,
    createRouter: ({ context }) =>
      Router()
        .post('/store/purchases', async (request, response) => {
          const { store, userId, productId } = parseInput(purchaseRequestSchema, request.body);
          const claims = { transactionId: randomUUID(), productId, accountId: userId };
          const receipt = await new SignJWT(claims satisfies ReceiptClaims)
            .setProtectedHeader({ alg: 'HS256' })
            .setIssuer(store)
            .sign(signingKey);
          response.json({ store, productId, receipt } satisfies ReceiptSubmission);
        })
        .post('/store/refunds', async (request, response) => {
          const { store, percent, ...submission } = parseInput(refundRequestSchema, request.body);
          const { transactionId } = await verifiers[store].verifyReceipt(submission);
          await applyStoreRefund(context, store, {
            transactionId,
            refundedFraction: percent / 100,
            revision: performance.timeOrigin + performance.now(),
          });
          response.status(204).end();
        }),
  };
}
