import { chatRoutes, getConversationTopic, MAX_CHANGE_COUNT } from '@afterglow/contract/chat';
import { setUpTestServer } from '../../../test/support';
import {
  createHub,
  getConversation,
  insertMessages,
  listMessageBodies,
  listMessages,
  sendText,
  sendTexts,
  setHubRole,
} from '../../../test/support/chat';
import { sql } from '../../src/db';
import { listMessageWithContext, setMessageHidden } from '../../src/modules/chat';

const server = setUpTestServer();
let owner, moderator, member, hub, topic;

beforeAll(async () => {
  [owner, moderator, member] = await server.createUsers(3);
});

beforeEach(async () => {
  hub = await createHub(owner, [moderator, member]);
  await setHubRole(owner, hub.id, moderator, 'moderator');
  topic = getConversationTopic(hub.id);
});

const pinMessage = (user, { id }) => user.call(chatRoutes.pinMessage, { params: { id } });
const deleteMessage = (user, { id }) => user.call(chatRoutes.deleteMessage, { params: { id } });
const addReaction = (user, { id }, emoji) =>
  user.call(chatRoutes.addReaction, { params: { id, emoji } });
const listPinBodies = async () => (await getConversation(member, hub.id)).pins.map(pin => pin.body);
const listChanges = afterRevision =>
  member.call(chatRoutes.listMessageChanges, { params: { id: hub.id }, query: { afterRevision } });

describe('changes', () => {
  test('changes list the latest state of each changed message', async () => {
    const [reacted, deleted] = await sendTexts(member, hub.id, ['reacted', 'deleted', 'unchanged']);
    await pinMessage(owner, deleted);
    await addReaction(owner, reacted, '🔥');
    await deleteMessage(member, deleted);

    expect((await listChanges(0)).changes).toEqual([
      expect.objectContaining({ id: reacted.id, revision: 2 }),
      { id: deleted.id, revision: 3 },
    ]);
  });

  test('changes past the limit are reported as incomplete', async () => {
    await insertMessages(server.db, hub.id, [owner.id], MAX_CHANGE_COUNT + 1);
    await server.db.execute(
      sql`UPDATE messages SET revision = sequence WHERE conversation_id = ${hub.id}`,
    );
    expect(await listChanges(0)).toMatchObject({ changes: [], isComplete: false });
  });
});

describe('pins', () => {
  test('a member cannot pin', async () => {
    await expect(pinMessage(member, await sendText(member, hub.id, 'a'))).rejects.toMatchObject({
      code: 'role_too_low',
    });
  });

  test('a fourth pin unpins the one that was pinned first', async () => {
    const messages = await sendTexts(member, hub.id, [...'abcd']);
    for (const index of [2, 0, 1, 3]) await pinMessage(moderator, messages[index]);
    expect(await listPinBodies()).toEqual([...'dba']);
  });

  test('concurrent pins by two moderators leave three', async () => {
    const messages = await sendTexts(member, hub.id, [...'abcdefgh']);
    await Promise.all(
      messages.map((message, index) => pinMessage(index % 2 ? owner : moderator, message)),
    );
    expect(await listPinBodies()).toHaveLength(3);
  });

  test('a pin is broadcast as message:pin', async () => {
    const message = await sendText(member, hub.id, 'a');
    const channel = await member.join(topic);
    await pinMessage(owner, message);
    expect(await channel.waitForEvent('message:pin')).toMatchObject({
      id: message.id,
      pinned: true,
    });
  });

  test('a deleted message leaves the pins', async () => {
    const message = await sendText(member, hub.id, 'a');
    await pinMessage(owner, message);
    await deleteMessage(member, message);
    expect(await listPinBodies()).toEqual([]);
  });
});

describe('deleting', () => {
  test('a deleted message leaves its quotes', async () => {
    const message = await sendText(member, hub.id, 'secret');
    await sendText(owner, hub.id, 'reply', { replyToId: message.id });
    await deleteMessage(member, message);
    expect((await listMessages(owner, hub.id)).items).toMatchObject([
      { replyToId: message.id, replyTo: null },
    ]);
  });

  test.each([
    ["a member cannot delete a moderator's message", () => [member, moderator]],
    ["a moderator cannot delete the owner's message", () => [moderator, owner]],
  ])('%s', async (_name, getUsers) => {
    const [actor, author] = getUsers();
    await expect(deleteMessage(actor, await sendText(author, hub.id, 'a'))).rejects.toMatchObject({
      code: 'role_too_low',
    });
  });
});

describe('reactions', () => {
  test('a repeated reaction counts once', async () => {
    const message = await sendText(member, hub.id, 'a');
    await addReaction(owner, message, '❤️');
    expect((await addReaction(owner, message, '❤️')).reactions).toEqual([
      { emoji: '❤️', count: 1, includesViewer: true },
    ]);
  });

  test('each subscriber is told whether the reaction is theirs', async () => {
    const message = await sendText(member, hub.id, 'a');
    const channels = await Promise.all([owner.join(topic), member.join(topic)]);
    await addReaction(owner, message, '👍');
    const updates = await Promise.all(
      channels.map(channel => channel.waitForEvent('message:update')),
    );
    expect(updates.map(update => update.reactions[0].includesViewer)).toEqual([true, false]);
  });
});

describe('staff moderation', () => {
  const setHidden = ({ id }, isHidden) =>
    server.db.runTransaction(transaction =>
      setMessageHidden(server.context, transaction, id, isHidden),
    );

  test('hiding removes a message from open channels', async () => {
    const message = await sendText(member, hub.id, 'a');
    const channel = await owner.join(topic);
    await setHidden(message, true);
    expect(await channel.waitForEvent('message:remove')).toEqual({ id: message.id, revision: 1 });
  });

  test('a restored message is listed again', async () => {
    const message = await sendText(member, hub.id, 'a');
    await setHidden(message, true);
    expect(await listMessageBodies(owner, hub.id)).toEqual([]);
    await setHidden(message, false);
    expect(await listMessageBodies(owner, hub.id)).toEqual(['a']);
  });

  test('the context is the message and the five before it', async () => {
    const messages = await sendTexts(member, hub.id, [...'abcdefgh']);
    const context = await listMessageWithContext(server.db, messages[6].id);
    expect(context.map(message => message.body)).toEqual([...'bcdefg']);
  });
});
