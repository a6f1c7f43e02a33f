import { restorePurchases } from '../../src/features/coins/services/purchases';
import { createApiError, UnreachableError } from '../../src/shared/api';

const VERIFIED_PURCHASE = { state: 'verified', coins: 100, refundedCoins: 0 };

/** Restores one purchase for each key. Its value is the server's reply or error. */
async function restoreWithReplies(repliesByReceipt: Record<string, object>) {
  const unfinishedReceipts = new Set(Object.keys(repliesByReceipt));
  const billing = {
    restore: async () => [...unfinishedReceipts].map(receipt => ({ receipt })),
    finish: async ({ receipt }) => unfinishedReceipts.delete(receipt),
  };
  const result = await restorePurchases(billing, async (_route, { body }) => {
    const reply = repliesByReceipt[body.receipt];
    if (reply instanceof Error) throw reply;
    return reply;
  });
  return { ...result, unfinishedReceipts: [...unfinishedReceipts] };
}

test('a failed verification leaves only that purchase unfinished', async () => {
  const error = new UnreachableError();
  expect(await restoreWithReplies({ first: error, second: VERIFIED_PURCHASE })).toEqual({
    creditedCoins: 100,
    errors: [error],
    unfinishedReceipts: ['first'],
  });
});

test.each([
  ['a pending purchase', { ...VERIFIED_PURCHASE, state: 'pending' }],
  ["another account's purchase", createApiError('receipt_account_mismatch')],
])('%s stays unfinished without an error', async (_description, reply) => {
  expect(await restoreWithReplies({ first: reply })).toEqual({
    creditedCoins: 0,
    errors: [],
    unfinishedReceipts: ['first'],
  });
});

test('a refunded purchase is finished without a credit', async () => {
  const reply = { state: 'refunded', coins: 100, refundedCoins: 100 };
  expect(await restoreWithReplies({ first: reply })).toEqual({
    creditedCoins: 0,
    errors: [],
    unfinishedReceipts: [],
  });
});
