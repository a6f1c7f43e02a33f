import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { setUpTestServer, sql, type TestUser } from '../../../test/support';
import { createReceipt, refundReceipt, sendGift, verifyReceipt } from '../../../test/support/coins';
import { startLive } from '../../../test/support/live';

const BUYER_COUNT = 2;
const RECEIPT_COUNT = 5;
const GIFT_SEND_ID_COUNT = 15;

const firstServer = setUpTestServer();

// The small ranges make receipts and gift ids collide.
const operationArbitrary = fc.record({
  kind: fc.constantFrom('purchase', 'gift', 'refund'),
  serverIndex: fc.nat(1),
  buyerIndex: fc.nat(BUYER_COUNT - 1),
  receiptIndex: fc.nat(RECEIPT_COUNT - 1),
  giftSendIndex: fc.nat(GIFT_SEND_ID_COUNT - 1),
  giftId: fc.constantFrom('heart', 'butterfly', 'comet', 'lantern'),
  refundPercent: fc.constantFrom(0, 40, 100),
});

async function createBuyer() {
  const user = await firstServer.createUser();
  return {
    user,
    receipts: await Promise.all(Array.from({ length: RECEIPT_COUNT }, () => createReceipt(user))),
    giftSendIds: Array.from({ length: GIFT_SEND_ID_COUNT }, () => randomUUID()),
  };
}

function runOperation(operation, { servers, buyers, live }) {
  const buyer = buyers[operation.buyerIndex];
  const user = buyer.user.switchServer(servers[operation.serverIndex]);
  const receipt = buyer.receipts[operation.receiptIndex];
  if (operation.kind === 'purchase') return verifyReceipt(user, receipt);
  if (operation.kind === 'refund') return refundReceipt(user, receipt, operation.refundPercent);
  return sendGift(user, live, operation.giftId, buyer.giftSendIds[operation.giftSendIndex]).catch(
    error => expect(error.code).toBe('not_enough_coins'),
  );
}

async function expectConsistentBalance({ id }: TestUser) {
  const { balance, ...derivedValues } = await firstServer.db.queryOne<{ balance: number }>(sql`
    WITH entries AS (
      SELECT amount, balance_after, sum(amount) OVER (ORDER BY id) AS running_total
      FROM coin_ledger WHERE user_id = ${id})
    SELECT coin_balance AS balance,
      (SELECT coalesce(sum(amount), 0) FROM entries) AS ledger_total,
      (SELECT count(*) FROM entries WHERE running_total < 0 OR running_total <> balance_after)
        AS invalid_entry_count,
      (SELECT coalesce(sum(coins - refunded_coins + excess_coins), 0)
       FROM coin_purchases WHERE user_id = users.id)
        - (SELECT coalesce(sum(coins), 0) FROM gift_sends WHERE sender_id = users.id)
        AS purchases_less_gifts
    FROM users WHERE id = ${id}`);
  expect(derivedValues).toEqual({
    ledgerTotal: balance,
    purchasesLessGifts: balance,
    invalidEntryCount: 0,
  });
}

describe('on two servers', () => {
  const servers = [firstServer, setUpTestServer(() => ({ storage: firstServer.storage }))];

  test('concurrent purchases, gifts and refunds keep each balance at or above 0 and equal to its ledger', async () => {
    const host = await firstServer.createUser();
    const live = await startLive(host);
    await host.join(live.topic);
    const batchArbitrary = fc.array(operationArbitrary, { minLength: 25, maxLength: 25 });

    await fc.assert(
      fc.asyncProperty(fc.array(batchArbitrary, { minLength: 4, maxLength: 4 }), async batches => {
        const buyers = await Promise.all(Array.from({ length: BUYER_COUNT }, createBuyer));
        for (const batch of batches) {
          await Promise.all(
            batch.map(operation => runOperation(operation, { servers, buyers, live })),
          );
          await Promise.all(buyers.map(buyer => expectConsistentBalance(buyer.user)));
        }
      }),
      { seed: 20270108, numRuns: 6, unbiased: true, endOnFailure: true },
    );

    // Shows that the seed exercises every kind of entry.
    expect(await firstServer.db.execute(sql`SELECT DISTINCT kind FROM coin_ledger`)).toBe(4);
  });
});
