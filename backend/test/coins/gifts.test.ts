import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { coinRoutes } from '@afterglow/contract/coins';
import { liveRoutes } from '@afterglow/contract/live';
import { setUpTestServer, sql, type TestUser } from '../../../test/support';
import { buyCoins, getCoinBalance, listLedgerEntries, sendGift } from '../../../test/support/coins';
import { startLive } from '../../../test/support/live';
import { blockUser, updateAccount } from '../../../test/support/people';

const server = setUpTestServer();

let host: TestUser;
let sender: TestUser;
let live: Awaited<ReturnType<typeof startLive>>;

beforeEach(async () => {
  [host, sender] = await server.createUsers(2);
  [live] = await Promise.all([startLive(host), buyCoins(sender)]);
});

function endLive() {
  return host.call(liveRoutes.endLive, live.request);
}

function getSessionGifts(viewer: TestUser) {
  return viewer.call(coinRoutes.getSessionGifts, live.request);
}

function deleteUserRow(user: TestUser) {
  return server.db.execute(sql`DELETE FROM users WHERE id = ${user.id}`);
}

test('the catalog has eight gifts, cheapest first', async () => {
  const { items } = await sender.call(coinRoutes.listGifts);
  expect(items.map(gift => gift.coinPrice)).toEqual([1, 5, 10, 20, 50, 100, 250, 500]);
});

describe('a gift', () => {
  test('debits its price and returns the GiftSend', async () => {
    expect(await sendGift(sender, live, 'comet')).toMatchObject({
      sessionId: live.id,
      senderId: sender.id,
      hostId: host.id,
      giftId: 'comet',
      coins: 50,
      coinBalance: 50,
    });
    expect(await getCoinBalance(sender)).toBe(50);
  });

  test('earns the host no coins', async () => {
    await sendGift(sender, live, 'comet');
    expect(await getCoinBalance(host)).toBe(0);
  });

  test('appears in the ledger with its recipient', async () => {
    await sendGift(sender, live, 'comet');
    const [entry] = await listLedgerEntries(sender);
    expect(entry).toMatchObject({
      kind: 'gift',
      amount: -50,
      gift: { id: 'comet' },
      host: { id: host.id },
    });
  });

  test('reaches the room once, also when its id is repeated', async () => {
    const channel = await host.join(live.topic);
    const { id } = await sendGift(sender, live, 'comet');
    await sendGift(sender, live, 'comet', id);
    await sendGift(sender, live, 'spark');
    await channel.waitForEvent('live:gift', ({ items }) => items.at(-1).gift.id === 'spark');
    expect(channel.listPayloads('live:gift').flatMap(({ items }) => items)).toMatchObject([
      { id, sender: { id: sender.id }, gift: { animationKey: 'comet' } },
      { gift: { animationKey: 'spark' } },
    ]);
  });

  test('does not wait for a lock on the session or the host', async () => {
    const giftSend = await server.db.runTransaction(async transaction => {
      await transaction.execute(sql`
        SELECT FROM live_sessions AS live JOIN users ON users.id = live.host_id
        WHERE live.id = ${live.id} FOR UPDATE`);
      return sendGift(sender, live, 'comet');
    });
    expect(giftSend.coinBalance).toBe(50);
  });

  test('sent 20 times at once cannot overdraw the balance', async () => {
    const results = await Promise.allSettled(
      Array.from({ length: 20 }, () => sendGift(sender, live, 'comet')),
    );
    expect(results.filter(result => result.status === 'fulfilled')).toHaveLength(2);
    expect(await getCoinBalance(sender)).toBe(0);
  });
});

describe('a repeated id', () => {
  test.each([
    ['lotus', 90],
    ['lantern', 0],
  ])('for a %s charges once when sent 20 times at once', async (giftId, expectedBalance) => {
    const id = randomUUID();
    const replies = await Promise.all(
      Array.from({ length: 20 }, () => sendGift(sender, live, giftId, id)),
    );
    expect(replies).toEqual(Array(20).fill(replies[0]));
    expect(await getCoinBalance(sender)).toBe(expectedBalance);
  });

  test('returns the first result after the session has ended', async () => {
    const giftSend = await sendGift(sender, live, 'comet');
    await endLive();
    expect(await sendGift(sender, live, 'comet', giftSend.id)).toEqual(giftSend);
  });

  test("does not reveal another member's gift", async () => {
    const { id } = await sendGift(sender, live, 'comet');
    await expect(sendGift(await server.createUser(), live, 'comet', id)).rejects.toMatchObject({
      code: 'gift_id_taken',
    });
  });
});

describe('a gift is refused and costs nothing', () => {
  test.each([
    ['above the balance', 'rocket', { status: 402, code: 'not_enough_coins' }],
    ['outside the catalog', 'pony', { status: 404, code: 'not_found' }],
  ])('when it is %s', async (_description, giftId, expectedError) => {
    await expect(sendGift(sender, live, giftId)).rejects.toMatchObject(expectedError);
    expect(await getCoinBalance(sender)).toBe(100);
  });

  test.each([
    ['the session has ended', 'live_ended', endLive],
    ['the host blocked the sender', 'not_found', () => blockUser(host, sender)],
    ['the sender blocked the host', 'not_found', () => blockUser(sender, host)],
    ['the host went private', 'not_found', () => updateAccount(host, { isPrivate: true })],
    [
      'the sender was removed',
      'removed_from_live',
      () => host.call(liveRoutes.removeViewer, live.buildUserRequest(sender)),
    ],
  ])('when %s', async (_description, code, revokeAccess) => {
    await sender.join(live.topic);
    await revokeAccess();
    await expect(sendGift(sender, live, 'comet')).rejects.toMatchObject({ code });
    expect(await getCoinBalance(sender)).toBe(100);
  });

  test('when the sender is the host', async () => {
    await buyCoins(host);
    await expect(sendGift(host, live, 'comet')).rejects.toMatchObject({ code: 'gift_to_self' });
    expect(await getCoinBalance(host)).toBe(100);
  });
});

describe("a session's gifts", () => {
  test('start at zero', async () => {
    expect(await getSessionGifts(sender)).toEqual({ giftCount: 0, coinTotal: 0, supporters: [] });
  });

  test('rank supporters by coins, also after the end', async () => {
    const topSender = await server.createUser();
    await buyCoins(topSender);
    await Promise.all([
      sendGift(sender, live, 'heart'),
      sendGift(sender, live, 'lotus'),
      sendGift(topSender, live, 'comet'),
    ]);
    await endLive();
    expect(await getSessionGifts(host)).toMatchObject({
      giftCount: 3,
      coinTotal: 65,
      supporters: [
        { user: { id: topSender.id }, giftCount: 1, coinTotal: 50 },
        { user: { id: sender.id }, giftCount: 2, coinTotal: 15 },
      ],
    });
  });

  test('keep the totals that precede the gift_room_totals migration', async () => {
    await sendGift(sender, live, 'comet');
    await server.db.pool.query('DROP TABLE gift_room_totals; DROP INDEX gift_totals_ranking');
    const migrationUrl = new URL('../../migrations/015_gift_room_totals.sql', import.meta.url);

    await server.db.pool.query(await readFile(migrationUrl, 'utf8'));

    expect(await getSessionGifts(host)).toMatchObject({ giftCount: 1, coinTotal: 50 });
  });

  test('omit a supporter whom the viewer blocked', async () => {
    const viewer = await server.createUser();
    await Promise.all([sendGift(sender, live, 'comet'), blockUser(viewer, sender)]);
    expect((await getSessionGifts(viewer)).supporters).toEqual([]);
  });

  test('are hidden from a member whom the host blocked', async () => {
    await blockUser(host, sender);
    await expect(getSessionGifts(sender)).rejects.toMatchObject({ code: 'not_found' });
  });

  test("keep their totals after a sender's row is deleted", async () => {
    await sendGift(sender, live, 'comet');
    await deleteUserRow(sender);
    expect(await getSessionGifts(host)).toEqual({ giftCount: 1, coinTotal: 50, supporters: [] });
  });
});

test("the sender's ledger outlives the host's row", async () => {
  await sendGift(sender, live, 'comet');
  await endLive();
  await deleteUserRow(host);
  expect(await listLedgerEntries(sender)).toMatchObject([
    { amount: -50, gift: { id: 'comet' }, host: null },
    { amount: 100 },
  ]);
});
