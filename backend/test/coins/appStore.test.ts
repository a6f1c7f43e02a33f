import { randomInt } from 'node:crypto';
import { coinRoutes } from '@afterglow/contract/coins';
import { setUpTestServer, type TestUser } from '../../../test/support';
import { getCoinBalance, verifyReceipt } from '../../../test/support/coins';
import { createAppStoreVerifier } from '../../src/adapters/storeReceipts/appStore';
import { createCertificateChain } from './support/certificateChain';

const APP = { bundleId: 'app.afterglow.test', appAppleId: 1234 };
const PURCHASED_AT_MS = Date.UTC(2026, 0, 1);

const trustedChain = createCertificateChain();
const untrustedChain = createCertificateChain();

const server = setUpTestServer(() => ({
  environment: { STORE_SANDBOX_EMAILS: 'Review@Example.com, refund.review@example.com' },
  adapters: {
    storeReceipts: {
      apple: createAppStoreVerifier({
        ...APP,
        rootCertificates: [trustedChain.rootCertificate],
        enableOnlineChecks: false,
      }),
      google: null,
    },
  },
}));

let buyer: TestUser;
beforeEach(async () => {
  buyer = await server.createUser();
});

function createTransaction(overrides = {}) {
  return {
    transactionId: String(randomInt(2 ** 47)),
    bundleId: APP.bundleId,
    productId: 'coins_100',
    type: 'Consumable',
    quantity: 1,
    appAccountToken: buyer.id,
    environment: 'Production',
    signedDate: PURCHASED_AT_MS,
    ...overrides,
  };
}

async function submitTransaction(transaction: object, chain = trustedChain) {
  const receipt = await chain.signPayload(transaction);
  return verifyReceipt(buyer, { store: 'apple', productId: 'coins_100', receipt });
}

async function createCreditedTransaction(overrides = {}) {
  const transaction = createTransaction(overrides);
  await submitTransaction(transaction);
  return transaction;
}

async function sendNotification(
  notificationType: string,
  transaction,
  { delayMs = 1000, chain = trustedChain } = {},
) {
  const { environment } = transaction;
  const signedDate = PURCHASED_AT_MS + delayMs;
  const revocationDate = notificationType === 'REFUND' ? signedDate : undefined;
  const signedPayload = await chain.signPayload({
    notificationType,
    signedDate,
    data: {
      bundleId: APP.bundleId,
      appAppleId: environment === 'Production' ? APP.appAppleId : undefined,
      environment,
      signedTransactionInfo: await trustedChain.signPayload({ ...transaction, revocationDate }),
    },
  });
  await server.anonymous.call(coinRoutes.receiveAppStoreNotification, { body: { signedPayload } });
}

describe('a signed transaction', () => {
  test('credits its own product times its quantity, whatever the request names', async () => {
    await submitTransaction(createTransaction({ productId: 'coins_550', quantity: 2 }));
    expect(await getCoinBalance(buyer)).toBe(1100);
  });

  test('matches an uppercase appAccountToken', async () => {
    await submitTransaction(createTransaction({ appAccountToken: buyer.id.toUpperCase() }));
    expect(await getCoinBalance(buyer)).toBe(100);
  });

  test('is not credited again when Apple signs it again', async () => {
    const transaction = await createCreditedTransaction();
    await submitTransaction({ ...transaction, signedDate: PURCHASED_AT_MS + 1 });
    expect(await getCoinBalance(buyer)).toBe(100);
  });

  test.each(['Production', 'Sandbox', 'Xcode', 'LocalTesting'])(
    'from an untrusted chain is refused in %s',
    async environment => {
      await expect(
        submitTransaction(createTransaction({ environment }), untrustedChain),
      ).rejects.toMatchObject({ code: 'invalid_receipt' });
    },
  );

  test('is refused when its payload was edited', async () => {
    const [header, , signature] = (await trustedChain.signPayload(createTransaction())).split('.');
    const [, payload] = (
      await untrustedChain.signPayload(createTransaction({ quantity: 9 }))
    ).split('.');
    const receipt = [header, payload, signature].join('.');
    await expect(
      verifyReceipt(buyer, { store: 'apple', productId: 'coins_100', receipt }),
    ).rejects.toMatchObject({ code: 'invalid_receipt' });
  });

  test.each([
    [{ bundleId: 'app.other' }, 'invalid_receipt'],
    [{ quantity: 0 }, 'invalid_receipt'],
    [{ productId: 'subscription' }, 'unknown_product'],
    [{ appAccountToken: undefined }, 'receipt_account_mismatch'],
    [{ environment: 'Sandbox' }, 'sandbox_not_allowed'],
  ])('with %p is refused as %s', async (overrides, code) => {
    await expect(submitTransaction(createTransaction(overrides))).rejects.toMatchObject({ code });
    expect(await getCoinBalance(buyer)).toBe(0);
  });

  test('with a revocationDate credits nothing', async () => {
    const purchase = await submitTransaction(
      createTransaction({ revocationDate: PURCHASED_AT_MS }),
    );
    expect(purchase.state).toBe('refunded');
    expect(await getCoinBalance(buyer)).toBe(0);
  });

  test('from the sandbox credits an account named in the settings', async () => {
    buyer = await server.createUser({ email: 'review@example.com' });
    await submitTransaction(createTransaction({ environment: 'Sandbox' }));
    expect(await getCoinBalance(buyer)).toBe(100);
  });
});

describe('a notification', () => {
  test('of a refund debits once, however often it repeats', async () => {
    await createCreditedTransaction();
    const transaction = await createCreditedTransaction();
    await Promise.all(Array.from({ length: 3 }, () => sendNotification('REFUND', transaction)));
    expect(await getCoinBalance(buyer)).toBe(100);
  });

  test('of a partial refund debits its revocationPercentage', async () => {
    const transaction = await createCreditedTransaction();
    await sendNotification('REFUND', { ...transaction, revocationPercentage: 40_000 });
    expect(await getCoinBalance(buyer)).toBe(60);
  });

  test('of a refund that precedes the purchase prevents the credit', async () => {
    const transaction = createTransaction();
    await sendNotification('REFUND', transaction);
    await submitTransaction(transaction);
    expect(await getCoinBalance(buyer)).toBe(0);
  });

  test('of a reversal returns the coins', async () => {
    const transaction = await createCreditedTransaction();
    await sendNotification('REFUND', transaction);
    await sendNotification('REFUND_REVERSED', transaction, { delayMs: 2000 });
    expect(await getCoinBalance(buyer)).toBe(100);
  });

  test('of a refund is ignored when it arrives after its reversal', async () => {
    const transaction = await createCreditedTransaction();
    await sendNotification('REFUND_REVERSED', transaction, { delayMs: 2000 });
    await sendNotification('REFUND', transaction);
    expect(await getCoinBalance(buyer)).toBe(100);
  });

  test('from the sandbox refunds only the sandbox transaction with its id', async () => {
    buyer = await server.createUser({ email: 'refund.review@example.com' });
    const { transactionId } = await createCreditedTransaction({ productId: 'coins_550' });
    const sandboxTransaction = await createCreditedTransaction({
      transactionId,
      environment: 'Sandbox',
    });
    await sendNotification('REFUND', sandboxTransaction);
    expect(await getCoinBalance(buyer)).toBe(550);
  });

  test.each(['REFUND_DECLINED', 'CONSUMPTION_REQUEST'])(
    'of type %s changes nothing',
    async notificationType => {
      await sendNotification(notificationType, await createCreditedTransaction());
      expect(await getCoinBalance(buyer)).toBe(100);
    },
  );

  test('from an untrusted chain is refused', async () => {
    const transaction = await createCreditedTransaction();
    await expect(
      sendNotification('REFUND', transaction, { chain: untrustedChain }),
    ).rejects.toMatchObject({ code: 'invalid_receipt' });
    expect(await getCoinBalance(buyer)).toBe(100);
  });
});

test('a store that is not configured has no products', async () => {
  const { items } = await buyer.call(coinRoutes.listProducts, { query: { store: 'google' } });
  expect(items).toEqual([]);
});
