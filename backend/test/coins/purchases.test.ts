import { getUserTopic } from '@afterglow/contract/accounts';
import { coinRoutes } from '@afterglow/contract/coins';
import { setUpTestServer, sql, type TestUser } from '../../../test/support';
import {
  buyCoins,
  createReceipt,
  getCoinBalance,
  listLedgerEntries,
  refundReceipt,
  sendGift,
  verifyReceipt,
} from '../../../test/support/coins';
import { startLive } from '../../../test/support/live';
import { dismissRefundFlag, listFlaggedRefunds } from '../../src/modules/coins';

const server = setUpTestServer();

let buyer: TestUser;
beforeEach(async () => {
  buyer = await server.createUser();
});

/** Buys 100 coins and spends 50 of them. */
async function createHalfSpentPurchase() {
  const receipt = await createReceipt(buyer);
  const { id } = await verifyReceipt(buyer, receipt);
  await sendGift(buyer, await startLive(await server.createUser()), 'comet');
  return { id, receipt };
}

async function findFlaggedRefund(purchaseId: string) {
  const { items } = await listFlaggedRefunds(server.context, { limit: 100 });
  return items.find(refund => refund.id === purchaseId);
}

describe('a receipt', () => {
  test('credits its own product, whatever the request names', async () => {
    const receipt = await createReceipt(buyer);
    const purchase = await verifyReceipt(buyer, { ...receipt, productId: 'coins_2500' });
    expect(purchase).toMatchObject({
      userId: buyer.id,
      productId: 'coins_100',
      coins: 100,
      state: 'verified',
    });
    expect(await getCoinBalance(buyer)).toBe(100);
  });

  test('sent 20 times at once credits once', async () => {
    const receipt = await createReceipt(buyer);
    const purchases = await Promise.all(
      Array.from({ length: 20 }, () => verifyReceipt(buyer, receipt)),
    );
    expect(purchases).toEqual(Array(20).fill(purchases[0]));
    expect(await getCoinBalance(buyer)).toBe(100);
  });

  test('is refused for another account and stays redeemable by its buyer', async () => {
    const receipt = await createReceipt(buyer);
    await expect(verifyReceipt(await server.createUser(), receipt)).rejects.toMatchObject({
      code: 'receipt_account_mismatch',
    });
    expect((await verifyReceipt(buyer, receipt)).state).toBe('verified');
  });

  test.each([{ store: 'google' as const }, { receipt: 'not a receipt' }])(
    'is refused when resent with %p',
    async overrides => {
      const receipt = await buyCoins(buyer);
      await expect(verifyReceipt(buyer, { ...receipt, ...overrides })).rejects.toMatchObject({
        code: 'invalid_receipt',
      });
    },
  );

  test('credits nothing after its refund', async () => {
    const receipt = await buyCoins(buyer);
    await refundReceipt(buyer, receipt);
    expect((await verifyReceipt(buyer, receipt)).state).toBe('refunded');
    expect(await getCoinBalance(buyer)).toBe(0);
  });

  test('from the local store survives a restart', async () => {
    const receipt = await createReceipt(buyer);
    await server.restart();
    expect((await verifyReceipt(buyer, receipt)).state).toBe('verified');
  });
});

describe('a refund', () => {
  test("notifies the buyer's devices", async () => {
    const receipt = await buyCoins(buyer);
    const channel = await buyer.join(getUserTopic(buyer.id));
    await refundReceipt(buyer, receipt);
    expect(await channel.waitForEvent('me:changed')).toEqual({});
  });

  test('that the balance covers is not flagged', async () => {
    const { id, receipt } = await createHalfSpentPurchase();
    await refundReceipt(buyer, receipt, 40);
    expect(await getCoinBalance(buyer)).toBe(10);
    expect(await findFlaggedRefund(id)).toBeUndefined();
  });

  test('stops at a balance of 0 and flags the excess', async () => {
    const { id, receipt } = await createHalfSpentPurchase();
    await refundReceipt(buyer, receipt);
    expect(await getCoinBalance(buyer)).toBe(0);
    expect(await findFlaggedRefund(id)).toMatchObject({
      user: { id: buyer.id },
      refundedCoins: 100,
      excessCoins: 50,
    });
  });

  test('does not debit later coins when it repeats', async () => {
    const { receipt } = await createHalfSpentPurchase();
    await refundReceipt(buyer, receipt);
    await buyCoins(buyer);
    await refundReceipt(buyer, receipt);
    expect(await getCoinBalance(buyer)).toBe(100);
  });

  test('leaves the flagged list once dismissed', async () => {
    const { id, receipt } = await createHalfSpentPurchase();
    await refundReceipt(buyer, receipt);
    expect(await dismissRefundFlag(server.db, id)).toBe(true);
    expect(await findFlaggedRefund(id)).toBeUndefined();
  });

  test("is flagged without an owner after the buyer's row is deleted", async () => {
    const { id, receipt } = await createHalfSpentPurchase();
    await server.db.execute(sql`DELETE FROM users WHERE id = ${buyer.id}`);
    await refundReceipt(buyer, receipt);
    expect(await findFlaggedRefund(id)).toMatchObject({
      userId: null,
      user: null,
      excessCoins: 100,
    });
  });
});

describe('a reversal', () => {
  test('returns only what was debited, and clears the flag', async () => {
    const { id, receipt } = await createHalfSpentPurchase();
    await refundReceipt(buyer, receipt);
    await refundReceipt(buyer, receipt, 0);
    expect(await getCoinBalance(buyer)).toBe(50);
    expect(await findFlaggedRefund(id)).toBeUndefined();
  });

  test('credits a purchase that was refunded before its verification', async () => {
    const receipt = await createReceipt(buyer);
    await refundReceipt(buyer, receipt);
    await verifyReceipt(buyer, receipt);
    await refundReceipt(buyer, receipt, 0);
    expect(await getCoinBalance(buyer)).toBe(100);
  });
});

describe('the ledger', () => {
  test('lists every change, newest first', async () => {
    const receipt = await buyCoins(buyer);
    await refundReceipt(buyer, receipt, 40);
    await refundReceipt(buyer, receipt, 0);
    expect(await listLedgerEntries(buyer)).toMatchObject([
      { kind: 'refund_reversal', amount: 40, balanceAfter: 100 },
      { kind: 'refund', amount: -40, balanceAfter: 60 },
      { kind: 'purchase', amount: 100, balanceAfter: 100 },
    ]);
  });

  test('continues from a cursor', async () => {
    await buyCoins(buyer);
    await buyCoins(buyer, 'coins_550');
    const { nextCursor } = await buyer.call(coinRoutes.listLedgerEntries, { query: { limit: 1 } });
    const nextPage = await buyer.call(coinRoutes.listLedgerEntries, {
      query: { cursor: nextCursor },
    });
    expect(nextPage).toMatchObject({ items: [{ amount: 100 }], nextCursor: null });
  });

  test.each([
    ['UPDATE', sql`UPDATE coin_ledger SET amount = 1`],
    ['DELETE', sql`DELETE FROM coin_ledger`],
  ])('rejects %s', async (_command, statement) => {
    await buyCoins(buyer);
    await expect(server.db.execute(statement)).rejects.toThrow('append-only');
  });
});
