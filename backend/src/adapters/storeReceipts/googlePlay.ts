import { gaxios, type AuthClient } from 'google-auth-library';
import { z } from 'zod';
import { AppError } from '../../errors';
import type { ProductIdLookup, StoreRefund, StoreVerifier } from './storeVerifier';

const VOIDED_PURCHASES_PAGE_SIZE = 1000;
const PURCHASE_STATES = { purchased: 0, cancelled: 1, pending: 2 } as const;
const CONSUMED_STATE = 1;
const TEST_PURCHASE_TYPE = 0;
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];
// Excludes "/", "?" and dot segments, which would change the request's path.
const PATH_SEGMENT_PATTERN = /^[\w-][\w.-]{0,1999}$/;

const productPurchaseSchema = z.object({
  purchaseState: z.enum(PURCHASE_STATES),
  consumptionState: z.int().optional(),
  purchaseType: z.int().optional(),
  productId: z.string().optional(),
  quantity: z.int().positive().default(1),
  refundableQuantity: z.int().optional(),
  obfuscatedExternalAccountId: z.string().optional(),
});
type ProductPurchase = z.output<typeof productPurchaseSchema>;

const voidedPurchaseSchema = z.object({
  purchaseToken: z.string(),
  /** Present only for a partial refund. */
  voidedQuantity: z.int().optional(),
});

const voidedPurchasePageSchema = z.object({
  voidedPurchases: z.array(voidedPurchaseSchema).default([]),
  tokenPagination: z.object({ nextPageToken: z.string().optional() }).optional(),
});

interface GooglePlayOptions {
  baseUrl: string;
  packageName: string;
  authClient: AuthClient;
}

// Google never reverses a refund, so the larger fraction is the later report.
function createRefund(purchaseToken: string, refundedFraction: number): StoreRefund {
  return { transactionId: purchaseToken, refundedFraction, revision: refundedFraction };
}

function readRefund(purchaseToken: string, purchase: ProductPurchase): StoreRefund | null {
  const { purchaseState, quantity, refundableQuantity = quantity } = purchase;
  if (purchaseState === PURCHASE_STATES.cancelled) return createRefund(purchaseToken, 1);
  if (purchaseState === PURCHASE_STATES.pending || refundableQuantity >= quantity) return null;
  return createRefund(purchaseToken, 1 - refundableQuantity / quantity);
}

function buildPurchasePath(productId: string, purchaseToken: string): string {
  if (!PATH_SEGMENT_PATTERN.test(productId) || !PATH_SEGMENT_PATTERN.test(purchaseToken)) {
    throw new AppError('invalid_receipt');
  }
  return `products/${productId}/tokens/${purchaseToken}`;
}

function getResponseStatus(error: unknown): number | undefined {
  return error instanceof gaxios.GaxiosError ? error.status : undefined;
}

// The original error is dropped, because its URL contains the purchase token.
function throwStoreUnavailable(error: unknown): never {
  const message = `The Google Play request failed (HTTP status: ${getResponseStatus(error) ?? 'none'}).`;
  throw new AppError('store_unavailable', { message });
}

export function createGooglePlayVerifier(options: GooglePlayOptions): StoreVerifier {
  const { baseUrl, packageName, authClient } = options;
  const purchasesUrl = `${baseUrl}/androidpublisher/v3/applications/${packageName}/purchases`;

  async function getPurchase(productId: string, purchaseToken: string): Promise<ProductPurchase> {
    const url = `${purchasesUrl}/${buildPurchasePath(productId, purchaseToken)}`;
    // Fetched separately, so that a 400 for rejected credentials is not reported as `invalid_receipt`.
    await authClient.getAccessToken().catch(throwStoreUnavailable);
    const response = await authClient.request({ url }).catch((error: unknown) => {
      const status = getResponseStatus(error);
      if (status && UNKNOWN_TOKEN_STATUSES.includes(status)) throw new AppError('invalid_receipt');
      return throwStoreUnavailable(error);
    });
    return productPurchaseSchema.parse(response.data);
  }

  async function resolveRefund(
    { purchaseToken, voidedQuantity }: z.output<typeof voidedPurchaseSchema>,
    findProductId: ProductIdLookup,
  ): Promise<StoreRefund | null> {
    if (voidedQuantity === undefined) return createRefund(purchaseToken, 1);
    // Earlier partial refunds may have left the list, so the total is read from the purchase.
    const productId = await findProductId(purchaseToken);
    if (productId === null) return null;
    try {
      return readRefund(purchaseToken, await getPurchase(productId, purchaseToken));
    } catch (error) {
      // A token that Google no longer serves must not block the other refunds.
      if (error instanceof AppError && error.code === 'invalid_receipt') return null;
      throw error;
    }
  }

  return {
    async verifyReceipt({ productId, receipt }) {
      const purchase = await getPurchase(productId, receipt);
      return {
        transactionId: receipt,
        // Google refuses a token that is requested under another product's id.
        productId: purchase.productId ?? productId,
        quantity: purchase.quantity,
        accountId: purchase.obfuscatedExternalAccountId ?? null,
        isSandbox: purchase.purchaseType === TEST_PURCHASE_TYPE,
        isPending: purchase.purchaseState === PURCHASE_STATES.pending,
        refund: readRefund(receipt, purchase),
      };
    },

    async consumePurchase({ productId, transactionId }) {
      const { purchaseState, consumptionState } = await getPurchase(productId, transactionId);
      if (purchaseState !== PURCHASE_STATES.purchased || consumptionState === CONSUMED_STATE)
        return;
      const url = `${purchasesUrl}/${buildPurchasePath(productId, transactionId)}:consume`;
      await authClient.request({ url, method: 'POST' }).catch(throwStoreUnavailable);
    },

    async *listRefunds(findProductId) {
      let pageToken: string | undefined;
      do {
        // Without startTime, the list covers the longest period that Google allows: 30 days.
        const params = {
          maxResults: VOIDED_PURCHASES_PAGE_SIZE,
          includeQuantityBasedPartialRefund: true,
          ...(pageToken ? { token: pageToken } : {}),
        };
        const response = await authClient
          .request({ url: `${purchasesUrl}/voidedpurchases`, params })
          .catch(throwStoreUnavailable);
        const page = voidedPurchasePageSchema.parse(response.data);
        const refunds = await Promise.all(
          page.voidedPurchases.map(voidedPurchase => resolveRefund(voidedPurchase, findProductId)),
        );
        yield refunds.filter(refund => refund !== null);
        pageToken = page.tokenPagination?.nextPageToken;
      } while (pageToken);
    },
  };
}
