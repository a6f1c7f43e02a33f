import { accountRoutes, DELETION_GRACE_PERIOD_DAYS } from '@afterglow/contract/accounts';
import { coinRoutes } from '@afterglow/contract/coins';
import { hubRoutes } from '@afterglow/contract/hubs';
import { raw } from 'sql-template-tag';
import { setUpTestServer, sql } from '../../../test/support';
import { listMessageBodies } from '../../../test/support/chat';
import { getCoinBalance, listLedgerEntries } from '../../../test/support/coins';
import { listStoredFiles } from '../../../test/support/media';
import { getProfile } from '../../../test/support/people';
import { getPost } from '../../../test/support/posts';
import { createExport } from '../../../test/support/privacy';
import { accountPurgingEvent } from '../../src/modules/accounts';
import { createMemberWithAllData, MEMBER_TEXT } from './support';

const DAY_SECONDS = 86_400;
const GRACE_PERIOD_SECONDS = DELETION_GRACE_PERIOD_DAYS * DAY_SECONDS;

const server = setUpTestServer();

async function hasUserRow({ id }) {
  return (await server.db.execute(sql`SELECT FROM users WHERE id = ${id}`)) === 1;
}

/** Searches the text form of every row, so that JSON and array columns are included. */
async function listTablesContaining(text) {
  const tables = await server.db.queryRows(
    sql`SELECT tablename FROM pg_tables WHERE schemaname = 'public'`,
  );
  const tableNames = [];
  for (const { tablename } of tables) {
    const rowCount = await server.db.execute(
      sql`SELECT FROM ${raw(tablename)} AS record WHERE strpos(record::text, ${text}) > 0`,
    );
    if (rowCount > 0) tableNames.push(tablename);
  }
  return tableNames;
}

describe('the purge of a member who has used every feature', () => {
  let data, storedFileIds;

  beforeAll(async () => {
    data = await createMemberWithAllData(server);
    await data.member.call(accountRoutes.deleteMe);
    await server.advanceClock(GRACE_PERIOD_SECONDS - DAY_SECONDS);
    const dataExport = await createExport(await server.signIn(data.member.email));
    storedFileIds = [data.photo.id, data.avatar.id, data.chatPhoto.id, dataExport.id];
    for (const id of storedFileIds)
      expect(await listStoredFiles(server.storage, id)).not.toEqual([]);
    expect(await listTablesContaining(MEMBER_TEXT)).toContain('messages');

    await server.advanceClock(DAY_SECONDS);
    await server.waitForJobs();
  });

  test.each(['id', 'email', 'handle'])('leaves no row that contains their %s', async field => {
    expect(await listTablesContaining(data.member[field])).toEqual([]);
  });

  test('leaves no row that contains their text', async () => {
    expect(await listTablesContaining(MEMBER_TEXT)).toEqual([]);
  });

  test('leaves none of their files', async () => {
    for (const id of storedFileIds) expect(await listStoredFiles(server.storage, id)).toEqual([]);
  });

  test('keeps the follow counts of others correct', async () => {
    expect(await getProfile(data.peer, data.peer)).toMatchObject({
      followerCount: 0,
      followingCount: 0,
    });
  });

  test('keeps the post counts of others correct', async () => {
    expect(await getPost(data.peer, data.peerPost)).toMatchObject({
      likeCount: 1,
      commentCount: 0,
    });
  });

  test('leaves their hub to the remaining member', async () => {
    const hub = await data.peer.call(hubRoutes.getHub, { params: { id: data.hub.id } });
    expect(hub).toMatchObject({ ownerId: data.peer.id, memberCount: 1 });
    expect(await listMessageBodies(data.peer, hub.id)).toEqual(['Message of the friend']);
  });

  test('keeps the ledger of a member who sent them a gift', async () => {
    expect((await listLedgerEntries(data.peer)).map(entry => entry.amount)).toEqual([-5, 100]);
    expect(await getCoinBalance(data.peer)).toBe(95);
  });

  test('keeps the gift total of a host whom they supported', async () => {
    const gifts = await data.peer.call(coinRoutes.getSessionGifts, data.peerLive.request);
    expect(gifts).toMatchObject({ giftCount: 1, coinTotal: 50 });
  });

  test('keeps their store transaction id without its owner', async () => {
    const purchases = await server.db.queryRows(
      sql`SELECT store_transaction_id FROM coin_purchases WHERE user_id IS NULL`,
    );
    expect(purchases).toEqual([{ storeTransactionId: expect.any(String) }]);
  });
});

test('a restored account is not purged', async () => {
  const user = await server.createUser();
  await user.call(accountRoutes.deleteMe);
  await (await server.signIn(user.email)).call(accountRoutes.restoreMe);
  await server.advanceClock(GRACE_PERIOD_SECONDS);
  expect(await hasUserRow(user)).toBe(true);
});

test('a failing purge does not block other accounts, and the next sweep retries it', async () => {
  const users = await server.createUsers(2);
  let failingUserId = users[0].id;
  server.context.events.subscribe(accountPurgingEvent, async (_transaction, { userId }) => {
    if (userId === failingUserId) throw new Error('Simulated purge failure.');
  });
  for (const user of users) await user.call(accountRoutes.deleteMe);
  await server.advanceClock(GRACE_PERIOD_SECONDS);
  expect(await Promise.all(users.map(hasUserRow))).toEqual([true, false]);

  failingUserId = null;
  await server.advanceClock(60);
  expect(await hasUserRow(users[0])).toBe(false);
});
