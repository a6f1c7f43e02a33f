import { randomUUID } from 'node:crypto';
import { accountRoutes } from '@afterglow/contract/accounts';
import { chatRoutes, getConversationTopic } from '@afterglow/contract/chat';
import { hubRoutes } from '@afterglow/contract/hubs';
import { peopleRoutes } from '@afterglow/contract/people';
import { setUpTestServer } from '../../../test/support';
import {
  createHub,
  getConversation,
  listMessageBodies,
  listMessages,
  openDirectConversation,
  sendText,
} from '../../../test/support/chat';
import { createPost } from '../../../test/support/posts';
import { sql } from '../../src/db';
import { accountPurgingEvent } from '../../src/modules/accounts';
import { canReportMessage } from '../../src/modules/chat';

const server = setUpTestServer();

const blockUser = (blocker, { id }) => blocker.call(peopleRoutes.blockUser, { params: { id } });

describe('direct conversations', () => {
  let sender, recipient, conversationId;

  beforeEach(async () => {
    [sender, recipient] = await server.createUsers(2);
    conversationId = (await openDirectConversation(sender, recipient)).id;
  });

  const setDmPolicy = dmPolicy => recipient.call(accountRoutes.updateMe, { body: { dmPolicy } });
  const followUser = (follower, { id }) =>
    follower.call(peopleRoutes.followUser, { params: { id } });
  const listConversations = async (user, query = {}) =>
    (await user.call(chatRoutes.listDirectConversations, { query })).items;
  const countUnread = async () => (await recipient.call(chatRoutes.countUnreadConversations)).count;
  const markRead = sequence =>
    recipient.call(chatRoutes.markConversationRead, {
      params: { id: conversationId },
      body: { sequence },
    });

  test('opening from both sides at once gives one conversation', async () => {
    const other = await server.createUser();
    const [first, second] = await Promise.all([
      openDirectConversation(sender, other),
      openDirectConversation(other, sender),
    ]);
    expect(first.id).toBe(second.id);
  });

  test('a third user gets not_found', async () => {
    await expect(listMessages(await server.createUser(), conversationId)).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  test('a conversation is listed from its first message', async () => {
    expect(await listConversations(recipient)).toEqual([]);
    await sendText(sender, conversationId, 'hi');
    expect(await listConversations(recipient)).toMatchObject([
      { peer: { id: sender.id }, unreadCount: 1, lastMessage: { body: 'hi' } },
    ]);
  });

  test('the list is searched without regard to accents', async () => {
    const other = await server.createUser({ displayName: 'Zoé' });
    await sendText(other, (await openDirectConversation(other, recipient)).id, 'hi');
    await sendText(sender, conversationId, 'hi');
    expect(await listConversations(recipient, { q: 'ZOE' })).toMatchObject([
      { peer: { id: other.id } },
    ]);
  });

  test.each([
    ['@ana', 'ana.one'],
    ['＠ana', 'ana.two'],
    ['Lima @ana', 'ana.three'],
  ])('a search for "%s" finds the handle %s', async (q, handle) => {
    const peers = [
      await server.createUser({ displayName: 'Lima', handle }),
      await server.createUser({ displayName: 'Dana' }),
    ];
    for (const peer of peers)
      await sendText(peer, (await openDirectConversation(peer, recipient)).id, 'hi');
    expect(await listConversations(recipient, { q })).toMatchObject([{ peer: { handle } }]);
  });

  test('dmPolicy is checked on each message of an open channel', async () => {
    const channel = await sender.join(getConversationTopic(conversationId));
    await setDmPolicy('none');
    await expect(
      channel.push('message:new', { id: randomUUID(), kind: 'text', body: 'hi' }),
    ).rejects.toMatchObject({ code: 'dm_not_allowed' });
  });

  test('dmPolicy following admits only people whom the recipient follows', async () => {
    await setDmPolicy('following');
    await followUser(sender, recipient);
    await expect(sendText(sender, conversationId, 'hi')).rejects.toMatchObject({
      code: 'dm_not_allowed',
    });
    await followUser(recipient, sender);
    expect(await sendText(sender, conversationId, 'hi')).toMatchObject({ sequence: 1 });
  });

  test('dmPolicy refuses a new conversation', async () => {
    await setDmPolicy('none');
    await expect(
      openDirectConversation(await server.createUser(), recipient),
    ).rejects.toMatchObject({ code: 'dm_not_allowed' });
  });

  test('a resend after dmPolicy changed returns the stored message', async () => {
    const { id } = await sendText(sender, conversationId, 'hi');
    await setDmPolicy('none');
    expect(await sendText(sender, conversationId, 'hi', { id })).toMatchObject({ sequence: 1 });
  });

  test('a block stops messages in both directions', async () => {
    await blockUser(recipient, sender);
    for (const user of [sender, recipient]) {
      await expect(sendText(user, conversationId, 'hi')).rejects.toMatchObject({
        code: 'not_found',
      });
    }
  });

  test('a block hides the conversation from the list and the unread count', async () => {
    await sendText(sender, conversationId, 'hi');
    await blockUser(sender, recipient);
    expect([await listConversations(recipient), await countUnread()]).toEqual([[], 0]);
  });

  test('a received message stays reportable after its author blocks the recipient', async () => {
    const { id } = await sendText(sender, conversationId, 'insult');
    await blockUser(sender, recipient);
    expect(await canReportMessage(server.db, recipient.id, id)).toBe(true);
  });

  test("either person may pin the other's message", async () => {
    for (const [author, pinner] of [
      [sender, recipient],
      [recipient, sender],
    ]) {
      const { id } = await sendText(author, conversationId, 'hi');
      await pinner.call(chatRoutes.pinMessage, { params: { id } });
    }
    expect((await getConversation(sender, conversationId)).pins).toHaveLength(2);
  });

  test("nobody may delete the other's message", async () => {
    const { id } = await sendText(sender, conversationId, 'hi');
    await expect(
      recipient.call(chatRoutes.deleteMessage, { params: { id } }),
    ).rejects.toMatchObject({ status: 403 });
  });

  test('the sender is told how far the recipient has read', async () => {
    const channel = await sender.join(getConversationTopic(conversationId));
    await sendText(sender, conversationId, 'hi');
    await markRead(1);
    expect(await channel.waitForEvent('message:read')).toEqual({
      userId: recipient.id,
      readSequence: 1,
    });
  });

  test('a read position beyond the last message does not cover later ones', async () => {
    await sendText(sender, conversationId, 'first');
    await markRead(1000);
    expect(await countUnread()).toBe(0);
    await sendText(sender, conversationId, 'second');
    expect(await countUnread()).toBe(1);
  });

  test('a muted conversation is left out of the unread count', async () => {
    await sendText(sender, conversationId, 'hi');
    await recipient.call(chatRoutes.setConversationMuted, {
      params: { id: conversationId },
      body: { muted: true },
    });
    expect(await countUnread()).toBe(0);
  });

  test('a story reply refers to the story', async () => {
    const story = await createPost(server, recipient, { kind: 'story' });
    expect(await sendText(sender, conversationId, 'nice', { storyId: story.id })).toMatchObject({
      storyId: story.id,
    });
  });

  test('a reply to a story that the sender may not see is sent without it', async () => {
    const story = await createPost(server, recipient, { kind: 'story', visibility: 'followers' });
    expect(await sendText(sender, conversationId, 'nice', { storyId: story.id })).toMatchObject({
      body: 'nice',
      storyId: null,
    });
  });
});

describe('a block in a shared hub', () => {
  let owner, blocker, blocked, hub;

  beforeEach(async () => {
    [owner, blocker, blocked] = await server.createUsers(3);
    hub = await createHub(owner, [blocker, blocked]);
    await blockUser(blocker, blocked);
  });

  test("neither sees the other's messages", async () => {
    await sendText(blocker, hub.id, 'from blocker');
    await sendText(blocked, hub.id, 'from blocked');
    expect(await listMessageBodies(blocker, hub.id)).toEqual(['from blocker']);
    expect(await listMessageBodies(blocked, hub.id)).toEqual(['from blocked']);
  });

  test('an open channel gets only the sequence of a hidden message, and no quote of it', async () => {
    const channel = await blocked.join(getConversationTopic(hub.id));
    const { id } = await sendText(blocker, hub.id, 'secret');
    await sendText(owner, hub.id, 'reply', { replyToId: id });

    expect(await channel.waitForEvent('message:new')).toMatchObject({
      body: 'reply',
      replyTo: null,
    });
    expect(channel.listPayloads('message:skip')).toEqual([{ sequence: 1 }]);
  });

  test('pins of the other are hidden', async () => {
    const { id } = await sendText(blocker, hub.id, 'secret');
    await owner.call(chatRoutes.pinMessage, { params: { id } });
    expect((await getConversation(blocked, hub.id)).pins).toEqual([]);
  });

  test('reactions of the other are not counted', async () => {
    const { id } = await sendText(owner, hub.id, 'hi');
    await blocker.call(chatRoutes.addReaction, { params: { id, emoji: '👍' } });
    expect((await listMessages(blocked, hub.id)).items[0].reactions).toEqual([]);
  });

  test('the hubs list neither shows nor counts messages of the other', async () => {
    await sendText(owner, hub.id, 'visible');
    await sendText(blocker, hub.id, 'secret');
    expect((await blocked.call(hubRoutes.listJoinedHubs)).items).toMatchObject([
      { unreadCount: 1, lastMessage: { body: 'visible' } },
    ]);
  });

  test('the member list leaves the other out', async () => {
    const { items } = await blocked.call(hubRoutes.listHubMembers, {
      params: { id: hub.id },
      query: {},
    });
    expect(items.map(member => member.id)).toEqual([owner.id, blocked.id]);
  });

  test('a moderator still sees the messages and membership of a member who blocked them', async () => {
    await blockUser(blocker, owner);
    await sendText(blocker, hub.id, 'insult');
    const { items } = await owner.call(hubRoutes.listHubMembers, {
      params: { id: hub.id },
      query: {},
    });

    expect(await listMessageBodies(owner, hub.id)).toEqual(['insult']);
    expect(items.map(member => member.id)).toContain(blocker.id);
  });

  test('unblocking changes the visibility key', async () => {
    const { visibilityKey } = await getConversation(blocked, hub.id);
    await blocker.call(peopleRoutes.unblockUser, { params: { id: blocked.id } });
    expect((await getConversation(blocked, hub.id)).visibilityKey).not.toBe(visibilityKey);
  });
});

test("a deleted account's messages disappear and the visibility key changes", async () => {
  const [owner, member] = await server.createUsers(2);
  const hub = await createHub(owner, [member]);
  await sendText(member, hub.id, 'goodbye');
  const { visibilityKey } = await getConversation(owner, hub.id);
  await member.call(accountRoutes.deleteMe);

  const page = await listMessages(owner, hub.id);
  expect(page.items).toEqual([]);
  expect(page.visibilityKey).not.toBe(visibilityKey);
});

test("purging an account deletes its direct conversations and keeps others' replies to it", async () => {
  const [owner, member] = await server.createUsers(2);
  const hub = await createHub(owner, [member]);
  const { id: replyToId } = await sendText(owner, hub.id, 'question');
  await sendText(member, hub.id, 'answer', { replyToId });
  const conversation = await openDirectConversation(member, owner);
  await sendText(member, conversation.id, 'hi');
  await owner.call(accountRoutes.deleteMe);
  await server.db.runTransaction(async transaction => {
    await server.context.events.emit(transaction, accountPurgingEvent, { userId: owner.id });
    await transaction.execute(sql`DELETE FROM users WHERE id = ${owner.id}`);
  });
  await server.waitForJobs();

  expect(await listMessageBodies(member, hub.id)).toEqual(['answer']);
  expect(
    await server.db.execute(sql`SELECT FROM conversations WHERE id = ${conversation.id}`),
  ).toBe(0);
});
