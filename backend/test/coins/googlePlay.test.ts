import { randomUUID } from 'node:crypto';
import { setUpTestServer, sql, waitUntil, type TestUser } from '../../../test/support';
import { getCoinBalance, verifyReceipt } from '../../../test/support/coins';
import { FakeGooglePlay, type FakePurchase } from './support/fakeGooglePlay';

const googlePlay = new FakeGooglePlay();
beforeAll(() => googlePlay.start());
const server = setUpTestServer(() => ({
  environment: { LOG_LEVEL: 'silent' },
  adapters: { storeReceipts: { apple: null, google: googlePlay.createVerifier() } },
}));
afterAll(() => googlePlay.stop());

let buyer: TestUser;
beforeEach(async () => {
  buyer = await server.createUser();
  googlePlay.voidedPurchases = [];
});

/** The resource has no orderId and no quantity unless `overrides` adds them. */
function createPurchase(overrides = {}) {
  const purchase: FakePurchase & { purchaseToken: string } = {
    purchaseToken: `token.${randomUUID()}`,
    productId: 'coins_100',
    resource: {
      purchaseState: 0,
      consumptionState: 0,
      obfuscatedExternalAccountId: buyer.id,
      ...overrides,
    },
    failureStatuses: { GET: [], POST: [] },
    consumeRequestCount: 0,
  };
  googlePlay.purchasesByToken.set(purchase.purchaseToken, purchase);
  return purchase;
}

function submitPurchase({ productId, purchaseToken }) {
  return verifyReceipt(buyer, { store: 'google', productId, receipt: purchaseToken });
}

async function pollVoidedPurchases() {
  await server.advanceClock(0);
  await server.waitForJobs();
}

describe('a purchase token', () => {
  test.each([
    [{}, 100],
    [{ quantity: 3 }, 300],
    [{ quantity: 3, refundableQuantity: 2 }, 200],
    [{ purchaseType: 1 }, 100],
    [{ purchaseState: 1 }, 0],
  ])('with %p credits %i coins', async (overrides, expectedBalance) => {
    await submitPurchase(createPurchase(overrides));
    expect(await getCoinBalance(buyer)).toBe(expectedBalance);
  });

  test.each([
    [{ obfuscatedExternalAccountId: 'another-account' }, 'receipt_account_mismatch'],
    [{ purchaseType: 0 }, 'sandbox_not_allowed'],
  ])('with %p is refused as %s', async (overrides, code) => {
    await expect(submitPurchase(createPurchase(overrides))).rejects.toMatchObject({ code });
  });

  test.each([
    { productId: 'coins_2500' },
    { purchaseToken: 'unknown' },
    { purchaseToken: '../../../voidedpurchases' },
  ])('submitted with %p is refused', async overrides => {
    await expect(submitPurchase({ ...createPurchase(), ...overrides })).rejects.toMatchObject({
      code: 'invalid_receipt',
    });
  });

  test('credits nothing while its payment is pending', async () => {
    const { state } = await submitPurchase(createPurchase({ purchaseState: 2 }));
    expect(state).toBe('pending');
    expect(await getCoinBalance(buyer)).toBe(0);
  });

  test('is credited once its pending payment completes', async () => {
    const purchase = createPurchase({ purchaseState: 2 });
    await submitPurchase(purchase);
    purchase.resource.purchaseState = 0;
    await submitPurchase(purchase);
    expect(await getCoinBalance(buyer)).toBe(100);
  });

  test.each([403, 503])('gets a retryable error when Google answers %i', async status => {
    const purchase = createPurchase();
    purchase.failureStatuses.GET.push(status);
    await expect(submitPurchase(purchase)).rejects.toMatchObject({
      status: 503,
      code: 'store_unavailable',
    });
  });
});

describe('consumption', () => {
  test('is requested once for a repeated submission', async () => {
    const purchase = createPurchase();
    await Promise.all([submitPurchase(purchase), submitPurchase(purchase)]);
    await server.waitForJobs();
    expect(purchase).toMatchObject({ consumeRequestCount: 1, resource: { consumptionState: 1 } });
  });

  test('is retried after a failure', async () => {
    const purchase = createPurchase();
    purchase.failureStatuses.POST.push(503);
    await submitPurchase(purchase);
    await waitUntil(() => purchase.resource.consumptionState === 1);
    expect(purchase.consumeRequestCount).toBe(2);
  });

  test('is skipped when the app has consumed the purchase', async () => {
    const purchase = createPurchase({ consumptionState: 1 });
    await submitPurchase(purchase);
    await server.waitForJobs();
    expect(purchase.consumeRequestCount).toBe(0);
  });
});

describe('a voided purchase', () => {
  test('is debited once, however many polls list it', async () => {
    const purchase = createPurchase();
    await Promise.all([submitPurchase(purchase), submitPurchase(createPurchase())]);
    googlePlay.voidedPurchases = [{ purchaseToken: purchase.purchaseToken }];
    await pollVoidedPurchases();
    await pollVoidedPurchases();
    expect(await getCoinBalance(buyer)).toBe(100);
  });

  test('is found behind a full page of recorded ones', async () => {
    const purchase = createPurchase();
    await submitPurchase(purchase);
    const recordedRefunds = await server.db.queryRows<{ purchaseToken: string }>(sql`
      INSERT INTO store_refunds (store, store_transaction_id, refunded_fraction, revision)
      SELECT 'google', 'old.' || generate_series(1, 1000), 1, 1
      RETURNING store_transaction_id AS purchase_token`);
    googlePlay.voidedPurchases = [...recordedRefunds, { purchaseToken: purchase.purchaseToken }];
    await pollVoidedPurchases();
    expect(await getCoinBalance(buyer)).toBe(0);
  });

  test('that is partial debits every unit refunded so far', async () => {
    const purchase = createPurchase({ quantity: 3 });
    await submitPurchase(purchase);
    purchase.resource.refundableQuantity = 1;
    googlePlay.voidedPurchases = [{ purchaseToken: purchase.purchaseToken, voidedQuantity: 1 }];
    await pollVoidedPurchases();
    expect(await getCoinBalance(buyer)).toBe(100);
  });

  test('credits nothing when it is submitted afterwards', async () => {
    const purchase = createPurchase();
    googlePlay.voidedPurchases = [{ purchaseToken: purchase.purchaseToken }];
    await pollVoidedPurchases();
    await submitPurchase(purchase);
    expect(await getCoinBalance(buyer)).toBe(0);
  });
});
