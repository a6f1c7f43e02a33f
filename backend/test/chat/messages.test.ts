import { randomUUID } from 'node:crypto';
import { accountRoutes } from '@afterglow/contract/accounts';
import { chatRoutes, getConversationTopic } from '@afterglow/contract/chat';
import { hubRoutes } from '@afterglow/contract/hubs';
import { setUpTestServer, startTestServer } from '../../../test/support';
import {
  createHub,
  insertMessages,
  listMessageBodies,
  listMessages,
  openDirectConversation,
  sendText,
  sendTexts,
  setHubRole,
} from '../../../test/support/chat';
import { uploadPhoto, uploadVoice } from '../../../test/support/media';
import { messageSentEvent } from '../../src/modules/chat';

const server = setUpTestServer();
let owner, moderator, member, nonMember, hub, topic;

beforeAll(async () => {
  [owner, moderator, member, nonMember] = await server.createUsers(4);
});

beforeEach(async () => {
  hub = await createHub(owner, [moderator, member]);
  await setHubRole(owner, hub.id, moderator, 'moderator');
  topic = getConversationTopic(hub.id);
});

const deleteMessage = (user, { id }) => user.call(chatRoutes.deleteMessage, { params: { id } });
const createRange = length => Array.from({ length }, (_value, index) => index + 1);

describe('sending', () => {
  test('a push is answered with the stored message and reaches other members', async () => {
    const [sender, receiver] = await Promise.all([member.join(topic), owner.join(topic)]);
    const id = randomUUID();
    const reply = await sender.push('message:new', { id, kind: 'text', body: ' Hello\r\nall ' });

    expect(reply).toMatchObject({
      id,
      authorId: member.id,
      body: 'Hello\nall',
      sequence: 1,
      pinned: false,
    });
    expect(await receiver.waitForEvent('message:new')).toEqual(reply);
  });

  test('concurrent senders on two servers are delivered in one order without gaps', async () => {
    const otherServer = await startTestServer({ storage: server.storage });
    try {
      const senders = [member, moderator.switchServer(otherServer)];
      const receivers = await Promise.all(senders.map(sender => sender.join(topic)));
      await Promise.all(
        createRange(40).map(index => sendText(senders[index % 2], hub.id, `${index}`)),
      );

      for (const receiver of receivers) {
        await receiver.waitForEvent('message:new', message => message.sequence === 40);
        expect(receiver.listPayloads('message:new').map(message => message.sequence)).toEqual(
          createRange(40),
        );
      }
    } finally {
      await otherServer.stop();
    }
  });

  test('concurrent repeats of an id store one message and use one sequence', async () => {
    const id = randomUUID();
    const replies = await Promise.all(
      createRange(5).map(() => sendText(member, hub.id, 'once', { id })),
    );

    expect(replies.map(reply => reply.sequence)).toEqual([1, 1, 1, 1, 1]);
    expect(await sendText(member, hub.id, 'next')).toMatchObject({ sequence: 2 });
  });

  test('a repeated id returns the first body', async () => {
    const { id } = await sendText(member, hub.id, 'first');
    expect(await sendText(member, hub.id, 'second', { id })).toMatchObject({ body: 'first' });
  });

  test('a repeat after removal from the hub returns the first result without its quote', async () => {
    const question = await sendText(owner, hub.id, 'Question');
    const { id, sequence } = await sendText(member, hub.id, 'Answer', { replyToId: question.id });
    await owner.call(hubRoutes.banHubMember, { params: { id: hub.id, userId: member.id } });

    const repeat = await sendText(member, hub.id, 'Answer', { id, replyToId: question.id });

    expect(repeat).toMatchObject({ id, sequence, body: 'Answer', replyTo: null });
  });

  test("another author's id is refused", async () => {
    const { id } = await sendText(member, hub.id, 'first');
    await expect(sendText(owner, hub.id, 'second', { id })).rejects.toMatchObject({
      code: 'message_id_conflict',
    });
  });

  test('a resend does not restore a deleted message', async () => {
    const message = await sendText(member, hub.id, 'regret');
    await deleteMessage(moderator, message);

    expect(await sendText(member, hub.id, 'regret', { id: message.id })).toMatchObject({
      isRemoved: true,
      body: '',
    });
    expect(await listMessageBodies(member, hub.id)).toEqual([]);
  });

  test('4,000 emoji are within the limit', async () => {
    const body = '👍🏽'.repeat(4000);
    expect(await sendText(member, hub.id, body)).toMatchObject({ body });
  });

  test.each([
    ['blank', ' \n\u200b'],
    ['4,001-character', 'a'.repeat(4001)],
  ])('a %s body is refused', async (_name, body) => {
    await expect(sendText(member, hub.id, body)).rejects.toMatchObject({ code: 'invalid_request' });
  });

  test('a malformed push leaves the channel usable', async () => {
    const channel = await member.join(topic);
    await expect(channel.push('message:new', { id: 7, kind: [] })).rejects.toMatchObject({
      code: 'invalid_request',
    });
    expect(
      await channel.push('message:new', { id: randomUUID(), kind: 'text', body: 'ok' }),
    ).toMatchObject({ sequence: 1 });
  });

  test.each([
    ['join', () => nonMember.join(topic)],
    ['read', () => listMessages(nonMember, hub.id)],
    ['send', () => sendText(nonMember, hub.id, 'hi')],
  ])('a non-member cannot %s', async (_name, sendRequest) => {
    await expect(sendRequest()).rejects.toMatchObject({ code: 'not_a_member' });
  });

  test('a message of another conversation cannot be quoted', async () => {
    const otherHub = await createHub(nonMember);
    const secret = await sendText(nonMember, otherHub.id, 'secret');
    await expect(sendText(member, hub.id, 'quote', { replyToId: secret.id })).rejects.toMatchObject(
      { code: 'message_not_found' },
    );
  });

  test('the sent event lists only the other members who are mentioned', async () => {
    const sentMessages = [];
    server.context.events.subscribe(messageSentEvent, async (_transaction, sent) =>
      sentMessages.push(sent),
    );
    await sendText(
      member,
      hub.id,
      `@${member.handle} @${nonMember.handle} thanks @${owner.handle}.`,
    );
    expect(sentMessages).toMatchObject([{ hubId: hub.id, mentionedUserIds: [owner.id] }]);
  });

  test('mention suggestions are other members, recent authors first', async () => {
    await sendText(moderator, hub.id, 'hi');
    const { items } = await member.call(chatRoutes.suggestMentions, {
      params: { id: hub.id },
      query: { q: '@USER_' },
    });
    expect(items.map(user => user.id)).toEqual([moderator.id, owner.id]);
  });

  test('typing stops reaching a peer whose dmPolicy now refuses the sender', async () => {
    const [sender, recipient] = await server.createUsers(2);
    const directTopic = getConversationTopic((await openDirectConversation(sender, recipient)).id);
    const senderChannel = await sender.join(directTopic);
    await recipient.call(accountRoutes.updateMe, { body: { dmPolicy: 'none' } });
    const recipientChannel = await recipient.join(directTopic);

    await senderChannel.push('typing');
    // The reply to this push follows every event that was sent to the recipient before it.
    await recipientChannel.push('typing');

    expect(recipientChannel.listPayloads('typing')).toEqual([]);
  });

  test('typing reaches other members', async () => {
    const [typist, receiver] = await Promise.all([member.join(topic), owner.join(topic)]);
    await typist.push('typing');
    expect(await receiver.waitForEvent('typing')).toEqual({
      id: member.id,
      displayName: member.displayName,
    });
  });
});

describe("the sender's unread count", () => {
  beforeEach(() => sendTexts(owner, hub.id, ['First', 'Second', 'Third']));

  async function getUnreadCount() {
    const { items } = await member.call(hubRoutes.listJoinedHubs);
    return items.find(({ id }) => id === hub.id).unreadCount;
  }

  test('is cleared by sending', async () => {
    await sendText(member, hub.id, 'Reply');
    expect(await getUnreadCount()).toBe(0);
  });

  test('keeps the messages that arrived while the reply was queued', async () => {
    await sendText(member, hub.id, 'Reply', { readSequence: 1 });
    expect(await getUnreadCount()).toBe(2);
  });

  test("is sent to the sender's other devices", async () => {
    const channel = await member.join(`user:${member.id}`);
    await sendText(member, hub.id, 'Reply');
    expect(await channel.waitForEvent('conversation:read')).toMatchObject({ unreadCount: 0 });
  });
});

describe('media', () => {
  const sendMedia = (author, kind, media) =>
    sendText(author, hub.id, '', { kind, mediaId: media.id });

  test('a voice message has its waveform', async () => {
    const message = await sendMedia(member, 'voice', await uploadVoice(member, 'chat'));
    expect(message.media.waveform.length).toBeGreaterThan(0);
  });

  test('deleting an image message stops serving its file', async () => {
    const message = await sendMedia(member, 'image', await uploadPhoto(member, 'chat'));
    expect((await fetch(message.mediaUrl, { method: 'HEAD' })).status).toBe(200);
    await deleteMessage(member, message);
    expect((await fetch(message.mediaUrl, { method: 'HEAD' })).status).toBe(404);
  });

  test('a resent image message returns the first result', async () => {
    const first = await sendMedia(member, 'image', await uploadPhoto(member, 'chat'));
    const repeat = await sendText(member, hub.id, '', {
      id: first.id,
      kind: 'image',
      mediaId: first.media.id,
    });
    expect(repeat).toMatchObject({ sequence: 1, media: { id: first.media.id } });
  });

  test('a photo is refused as a voice message', async () => {
    await expect(
      sendMedia(member, 'voice', await uploadPhoto(member, 'chat')),
    ).rejects.toMatchObject({ code: 'media_no_audio' });
  });

  test("another user's upload is refused", async () => {
    await expect(
      sendMedia(member, 'image', await uploadPhoto(owner, 'chat')),
    ).rejects.toMatchObject({ code: 'not_found' });
  });
});

describe('history', () => {
  async function collectSequences(direction, firstCursor) {
    const pages = [];
    let cursor = firstCursor;
    do {
      const page = await listMessages(member, hub.id, { [direction]: cursor });
      pages.push(page.items.map(message => message.sequence));
      cursor = page.nextCursor;
    } while (cursor);
    return (direction === 'before' ? pages.reverse() : pages).flat();
  }

  test('paging back returns every message once', async () => {
    await insertMessages(server.db, hub.id, [owner.id], 120);
    expect(await collectSequences('before', undefined)).toEqual(createRange(120));
  });

  test('paging after a deleted message returns every later one', async () => {
    const anchor = await sendText(member, hub.id, 'anchor');
    await insertMessages(server.db, hub.id, [owner.id], 120);
    await deleteMessage(member, anchor);
    expect(await collectSequences('after', anchor.id)).toEqual(createRange(121).slice(1));
  });

  test('around returns both sides of a message', async () => {
    const messages = await sendTexts(member, hub.id, [...'abcdefg']);
    expect(await listMessages(member, hub.id, { around: messages[3].id, limit: 4 })).toMatchObject({
      items: [...'cdef'].map(body => ({ body })),
      hasOlder: true,
      hasNewer: true,
    });
  });
});
