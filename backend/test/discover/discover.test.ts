import { discoverRoutes } from '@afterglow/contract/discover';
import { hubRoutes } from '@afterglow/contract/hubs';
import { setUpTestServer } from '../../../test/support';
import { blockUser, followUser } from '../../../test/support/people';
import { createPost } from '../../../test/support/posts';

const server = setUpTestServer();
let viewer;

function runSearch(user, q, options = {}) {
  return user.call(discoverRoutes.search, { query: { q, ...options } });
}

async function searchHandles(user, q) {
  return (await runSearch(user, q)).people.map(person => person.handle);
}

beforeAll(async () => {
  viewer = await server.createUser();
  await server.createUser({ handle: 'zoe.m', displayName: 'Zoë Müller' });
  await server.createUser({ handle: 'yamada', displayName: '山田太郎' });
  await server.createUser({ handle: 'olga_p', displayName: 'Ольга Петрова' });
  await server.createUser({ handle: 'layla', displayName: 'ليلى حداد' });
  await server.createUser({ handle: 'sean', displayName: "Sean O'Neill" });
});

describe('people search', () => {
  test.each([
    ['zoe', 'zoe.m'],
    ['  ZOË   MULLER ', 'zoe.m'],
    ['Zoe\u0308', 'zoe.m'],
    ['@Zoe.M', 'zoe.m'],
    ['＠ｚｏｅ', 'zoe.m'],
    ['\u200e@zoe\u200b', 'zoe.m'],
    ['mu', 'zoe.m'],
    ['ller', 'zoe.m'],
    ['Mullerr', 'zoe.m'],
    ['muller zoe', 'zoe.m'],
    ['太郎', 'yamada'],
    ['ПЕТРОВ', 'olga_p'],
    ['حداد', 'layla'],
    ['o’neill', 'sean'],
  ])('%j finds %s', async (q, expectedHandle) => {
    expect(await searchHandles(viewer, q)).toEqual([expectedHandle]);
  });

  test.each(['', '   ', '%', '%%%', 'z_e', '\\', "' OR 1=1 --", '\u0000'])(
    '%j matches nothing',
    async q => {
      expect(await runSearch(viewer, q)).toEqual({ people: [], hubs: [], tags: [] });
    },
  );

  test('ranks the exact handle first, then followed people', async () => {
    await server.createUser({ handle: 'kimberly' });
    await server.createUser({ handle: 'kim' });
    await followUser(viewer, await server.createUser({ handle: 'joakim' }));
    expect(await searchHandles(viewer, 'kim')).toEqual(['kim', 'joakim', 'kimberly']);
  });

  test('lists followed people for a lone @', async () => {
    const [follower, followee] = await server.createUsers(2);
    await followUser(follower, followee);
    expect(await searchHandles(follower, '@')).toEqual([followee.handle]);
  });

  test('hides a blocker from a misspelled search too', async () => {
    const blocked = await server.createUser();
    await blockUser(await server.createUser({ handle: 'bartholomew' }), blocked);
    expect(await searchHandles(viewer, 'bartholomeu')).toEqual(['bartholomew']);
    expect(await searchHandles(blocked, 'bartholomeu')).toEqual([]);
  });

  test('rejects a text of more than 100 characters', async () => {
    await expect(runSearch(viewer, 'a'.repeat(101))).rejects.toMatchObject({ status: 400 });
  });
});

describe('a text that matches every type', () => {
  beforeAll(async () => {
    const author = await server.createUser({ handle: 'crepe.chef' });
    await author.call(hubRoutes.createHub, { body: { name: 'Crêpe Club', topic: 'lifestyle' } });
    await createPost(server, author, { caption: '#Crêpe #crepeparty' });
    await createPost(server, author, { caption: '#crepeparty' });
  });

  test('returns people, hubs and tags, the exact tag first', async () => {
    expect(await runSearch(viewer, 'CREPE')).toMatchObject({
      people: [{ handle: 'crepe.chef' }],
      hubs: [{ name: 'Crêpe Club' }],
      tags: [
        { name: 'crêpe', postCount: 1 },
        { name: 'crepeparty', postCount: 2 },
      ],
    });
  });

  test('returns only tags after a #', async () => {
    expect(await runSearch(viewer, '#crepe', { limit: 1 })).toEqual({
      people: [],
      hubs: [],
      tags: [{ name: 'crêpe', postCount: 1 }],
    });
  });

  test('lists the most used tag first for a lone #', async () => {
    expect((await runSearch(viewer, '#')).tags[0]).toEqual({ name: 'crepeparty', postCount: 2 });
  });
});

describe('suggested people', () => {
  test('are ranked by the number of shared interests', async () => {
    const member = await server.createUser({ interests: ['pets', 'books', 'food'] });
    const partialMatch = await server.createUser({ interests: ['pets', 'tech', 'film'] });
    const fullMatch = await server.createUser({ interests: ['pets', 'books', 'food'] });
    await followUser(viewer, partialMatch);
    const { items } = await member.call(discoverRoutes.listSuggestedPeople, {
      query: { limit: 2 },
    });
    expect(items).toMatchObject([
      { id: fullMatch.id, sharedInterests: ['pets', 'books', 'food'] },
      { id: partialMatch.id, sharedInterests: ['pets'] },
    ]);
  });

  test('omit followed, requested and blocked people', async () => {
    const interests = ['anime', 'dance', 'comedy'];
    const member = await server.createUser({ interests });
    await followUser(member, await server.createUser({ interests }));
    await followUser(member, await server.createUser({ interests, isPrivate: true }));
    await blockUser(await server.createUser({ interests }), member);
    const { items } = await member.call(discoverRoutes.listSuggestedPeople);
    expect(items[0].sharedInterests).toEqual([]);
  });
});
