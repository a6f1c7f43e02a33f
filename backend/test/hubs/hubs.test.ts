import { accountRoutes } from '@afterglow/contract/accounts';
import { chatRoutes, getConversationTopic, MAX_UNREAD_COUNT } from '@afterglow/contract/chat';
import { getJoinedHubsTopic, hubRoutes, MAX_JOINED_HUB_COUNT } from '@afterglow/contract/hubs';
import { peopleRoutes } from '@afterglow/contract/people';
import { setUpTestServer } from '../../../test/support';
import {
  createHub,
  insertMessages,
  listMessageBodies,
  sendText,
  setHubRole,
} from '../../../test/support/chat';
import { sql } from '../../src/db';
import { setAccountSuspension } from '../../src/modules/accounts';
import { setHubClosed } from '../../src/modules/hubs';

const server = setUpTestServer();
let owner, member, moderator, hub, params;

beforeEach(async () => {
  [owner, member, moderator] = await server.createUsers(3);
  hub = await createHub(owner, [member, moderator]);
  params = { id: hub.id };
  await setHubRole(owner, hub.id, moderator, 'moderator');
});

const getHub = user => user.call(hubRoutes.getHub, { params });
const joinHub = user => user.call(hubRoutes.joinHub, { params });
const leaveHub = user => user.call(hubRoutes.leaveHub, { params });
const banMember = (actor, target) =>
  actor.call(hubRoutes.banHubMember, { params: { ...params, userId: target.id } });
const listJoinedHubs = async user => (await user.call(hubRoutes.listJoinedHubs)).items;

describe('editing', () => {
  test('a name is unique whatever its case, spacing or Unicode form', async () => {
    await createHub(owner, [], { name: 'Café Nights' });
    await expect(createHub(member, [], { name: ' CAFE\u0301  nights ' })).rejects.toMatchObject({
      code: 'hub_name_taken',
    });
  });

  test('an edit keeps the fields that it omits', async () => {
    expect(
      await owner.call(hubRoutes.updateHub, { params, body: { rules: 'Be kind' } }),
    ).toMatchObject({ name: hub.name, rules: 'Be kind' });
  });

  test.each([
    ['edit', () => moderator.call(hubRoutes.updateHub, { params, body: { rules: '' } })],
    ['delete', () => moderator.call(hubRoutes.deleteHub, { params })],
    ['promote', () => setHubRole(moderator, hub.id, member, 'moderator')],
  ])('a moderator cannot %s', async (_name, sendRequest) => {
    await expect(sendRequest()).rejects.toMatchObject({ code: 'role_too_low' });
  });

  test('deleting a hub deletes all its messages', async () => {
    await insertMessages(server.db, hub.id, [owner.id], 5001);
    await owner.call(hubRoutes.deleteHub, { params });
    await server.waitForJobs();
    expect(await server.db.execute(sql`SELECT FROM conversations WHERE id = ${hub.id}`)).toBe(0);
  });

  test('a hub that staff closed is unavailable until it is reopened', async () => {
    const setClosed = isClosed =>
      server.db.runTransaction(transaction =>
        setHubClosed(server.context, transaction, hub.id, isClosed),
      );
    await sendText(member, hub.id, 'kept');
    await setClosed(true);
    await expect(listMessageBodies(member, hub.id)).rejects.toMatchObject({ code: 'not_found' });
    expect(await listJoinedHubs(member)).toEqual([]);

    await setClosed(false);
    expect(await listMessageBodies(member, hub.id)).toEqual(['kept']);
  });
});

describe('membership', () => {
  test('concurrent joins of one user count once', async () => {
    const newMember = await server.createUser();
    await Promise.all([joinHub(newMember), joinHub(newMember), joinHub(newMember)]);
    expect(await getHub(newMember)).toMatchObject({ memberCount: 4, role: 'member' });
  });

  test('members are paged by role with their shared interests', async () => {
    const visitor = await server.createUser({ interests: ['art', 'books', 'pets'] });
    const listMembers = cursor =>
      visitor.call(hubRoutes.listHubMembers, { params, query: { limit: 2, cursor } });
    const firstPage = await listMembers(undefined);
    const secondPage = await listMembers(firstPage.nextCursor);
    expect([...firstPage.items, ...secondPage.items]).toMatchObject(
      [owner, moderator, member].map(({ id }) => ({ id, sharedInterests: ['art'] })),
    );
  });

  test('a removed member receives nothing more on an open channel', async () => {
    const topic = getConversationTopic(hub.id);
    const [removedChannel, ownerChannel] = await Promise.all([
      member.join(topic),
      owner.join(topic),
    ]);
    await banMember(moderator, member);
    await sendText(owner, hub.id, 'after');

    await Promise.all([
      removedChannel.waitForEvent('phx_error'),
      ownerChannel.waitForEvent('message:new'),
    ]);
    expect(removedChannel.listPayloads('message:new')).toEqual([]);
  });

  test('a removed member can rejoin only after a moderator allows it', async () => {
    await banMember(moderator, member);
    await expect(joinHub(member)).rejects.toMatchObject({ code: 'banned_from_hub' });
    await moderator.call(hubRoutes.unbanHubMember, { params: { ...params, userId: member.id } });
    expect(await joinHub(member)).toMatchObject({ role: 'member', memberCount: 3 });
  });

  test('joining past the limit of hubs is refused', async () => {
    const collector = await server.createUser();
    for (let index = 0; index < MAX_JOINED_HUB_COUNT; index++)
      await createHub(collector, [], { topic: 'other' });
    await expect(joinHub(collector)).rejects.toMatchObject({ code: 'hub_limit_reached' });
  });

  test('leaving does not evade a removal', async () => {
    await sendText(member, hub.id, 'insult');
    await leaveHub(member);
    await banMember(moderator, member);
    expect(await getHub(member)).toMatchObject({ isBanned: true, memberCount: 2 });
  });

  test('a moderator can remove neither the owner nor another moderator', async () => {
    await setHubRole(owner, hub.id, member, 'moderator');
    for (const target of [owner, member]) {
      await expect(banMember(moderator, target)).rejects.toMatchObject({ code: 'role_too_low' });
    }
  });

  test('a member who is suspended and then removed is subtracted once', async () => {
    await server.db.runTransaction(transaction =>
      setAccountSuspension(server.context, transaction, member.id, 'spam'),
    );
    await banMember(owner, member);
    expect(await getHub(owner)).toMatchObject({ memberCount: 2 });
  });
});

describe('ownership', () => {
  test('handing over makes the former owner a moderator', async () => {
    await setHubRole(owner, hub.id, member, 'owner');
    expect(await getHub(owner)).toMatchObject({ ownerId: member.id, role: 'moderator' });
  });

  test('a moderator succeeds a leaving owner before a longer-standing member', async () => {
    await leaveHub(owner);
    expect(await getHub(moderator)).toMatchObject({ ownerId: moderator.id, role: 'owner' });
  });

  test('without moderators, the longest-standing member succeeds a deleted owner', async () => {
    await setHubRole(owner, hub.id, moderator, 'member');
    await owner.call(accountRoutes.deleteMe);
    expect(await getHub(member)).toMatchObject({ role: 'owner', memberCount: 2 });
  });

  test('a hub is removed when all its members leave at once', async () => {
    await Promise.all([owner, moderator, member].map(leaveHub));
    await expect(getHub(owner)).rejects.toMatchObject({ code: 'not_found' });
  });
});

describe('unread counts', () => {
  const getUnreadCount = async user => (await listJoinedHubs(user))[0].unreadCount;

  test('own and deleted messages are not counted', async () => {
    await sendText(owner, hub.id, 'unread');
    const { id } = await sendText(owner, hub.id, 'deleted');
    await sendText(member, hub.id, 'own', { readSequence: 0 });
    await owner.call(chatRoutes.deleteMessage, { params: { id } });
    expect(await getUnreadCount(member)).toBe(1);
  });

  test('messages from before joining are not counted', async () => {
    await sendText(owner, hub.id, 'earlier');
    const newMember = await server.createUser();
    await joinHub(newMember);
    expect(await getUnreadCount(newMember)).toBe(0);
  });

  test('counting stops at the limit', async () => {
    await insertMessages(server.db, hub.id, [owner.id], MAX_UNREAD_COUNT + 50);
    expect(await getUnreadCount(member)).toBe(MAX_UNREAD_COUNT);
  });

  test('activity events cover every message once and leave out blocked authors', async () => {
    await member.call(peopleRoutes.blockUser, { params: { id: moderator.id } });
    const channel = await member.join(getJoinedHubsTopic(member.id));
    for (const author of [owner, member, owner, moderator]) await sendText(author, hub.id, 'hi');
    await channel.waitForEvent('hub:activity', activity => activity.lastSequence === 4);

    const activities = channel.listPayloads('hub:activity');
    expect(activities.flatMap(activity => activity.receivedSequences)).toEqual([1, 3]);
    expect(activities.map(activity => activity.lastMessage?.sequence)).not.toContain(4);
  });

  test("another user's hubs channel is refused", async () => {
    await expect(member.join(getJoinedHubsTopic(owner.id))).rejects.toMatchObject({
      code: 'forbidden',
    });
  });
});

describe('discovery', () => {
  const searchHubs = query => member.call(hubRoutes.searchHubs, { query });
  const listNames = page => page.items.map(item => item.name);

  test('search ignores accents and pages names before descriptions', async () => {
    await createHub(owner, [member], { name: 'Bakers', description: 'Éclair recipes' });
    await createHub(owner, [], { name: 'Mini éclairs' });
    await createHub(owner, [], { name: 'Éclair' });
    const firstPage = await searchHubs({ q: ' ECLAIR ', limit: 2 });
    const secondPage = await searchHubs({ q: ' ECLAIR ', cursor: firstPage.nextCursor });
    expect([firstPage, secondPage].map(listNames)).toEqual([
      ['Éclair', 'Mini éclairs'],
      ['Bakers'],
    ]);
  });

  test('a percent sign is searched literally', async () => {
    await createHub(owner, [], { name: '100% vinyl' });
    expect(listNames(await searchHubs({ q: '%' }))).toEqual(['100% vinyl']);
  });

  test('a topic lists its hubs by size', async () => {
    await createHub(owner, [], { name: 'Small team', topic: 'sports' });
    await createHub(owner, [member], { name: 'Large team', topic: 'sports' });
    expect(listNames(await searchHubs({ topic: 'sports' }))).toEqual(['Large team', 'Small team']);
  });

  test('suggestions rank unjoined hubs by shared interests', async () => {
    const viewer = await server.createUser({ interests: ['food', 'travel', 'science'] });
    await createHub(owner, [member], { name: 'One shared', topic: 'tech' });
    await createHub(owner, [], { name: 'Two shared', topic: 'lifestyle' });
    await createHub(owner, [viewer], { name: 'Joined', topic: 'lifestyle' });
    expect(
      listNames(await viewer.call(hubRoutes.listSuggestedHubs, { query: { limit: 2 } })),
    ).toEqual(['Two shared', 'One shared']);
  });
});
