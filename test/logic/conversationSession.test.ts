import { chatRoutes, getConversationTopic } from '@afterglow/contract/chat';
import { peopleRoutes } from '@afterglow/contract/people';
import { ConversationSession } from '../../src/features/chat/services/conversationSession';
import { createApiClient, UnreachableError } from '../../src/shared/api';
import { setUpTestServer, waitUntil } from '../support';
import { createHub, insertMessages, sendText } from '../support/chat';
import { EchoChannels } from './support/echoChannels';

// HTTP goes to the real server. Each test decides which channel events arrive, and when.
const server = setUpTestServer();
let owner, reader, hub, channels, session, disconnect, interceptResponse;

beforeEach(async () => {
  [owner, reader] = await server.createUsers(2);
  hub = await createHub(owner, [reader]);
  channels = new EchoChannels();
  interceptResponse = null;
});

afterEach(() => disconnect());

const waitUntilLive = () => waitUntil(() => session.store.getState().isLive);
const getSnapshot = () => session.store.getState().snapshot;
const listSequences = () => getSnapshot().timeline.messages.map(message => message.sequence);
const createRange = length => Array.from({ length }, (_value, index) => index + 1);
const deliverEvent = (event, payload) =>
  channels.push(getConversationTopic(hub.id), event, payload);
const waitForSequence = sequence =>
  waitUntil(() => getSnapshot().timeline.syncedSequence === sequence);

async function openSession() {
  const { callApi } = createApiClient({ serverUrl: server.url, getToken: () => reader.token });
  session = new ConversationSession({
    conversationId: hub.id,
    channels,
    getRetryDelayMs: () => 1,
    async callApi(route, input, options) {
      const response = await callApi(route, input, options);
      await interceptResponse?.(input.query ?? {});
      return response;
    },
  });
  disconnect = session.connect();
  await waitUntilLive();
}

async function rejoinChannel() {
  channels.rejoinAll();
  await waitUntilLive();
}

test('120 missed messages and one that arrives during the catch-up show once, in order', async () => {
  await sendText(owner, hub.id, 'before the drop');
  await openSession();
  await insertMessages(server.db, hub.id, [owner.id], 120);
  interceptResponse = async ({ after }) => {
    if (!after) return;
    interceptResponse = null;
    await deliverEvent('message:new', await sendText(owner, hub.id, 'during the catch-up'));
  };

  await rejoinChannel();
  expect(listSequences()).toEqual(createRange(122));
});

test('a gap in the events is filled from the server', async () => {
  await sendText(owner, hub.id, 'first');
  await openSession();
  await sendText(owner, hub.id, 'lost');
  await deliverEvent('message:new', await sendText(owner, hub.id, 'third'));

  await waitForSequence(3);
  expect(listSequences()).toEqual([1, 2, 3]);
});

test('an early acknowledgement does not make the catch-up skip the gap before it', async () => {
  await sendText(owner, hub.id, 'first');
  await openSession();
  await sendText(owner, hub.id, 'missed');
  session.applyReply(await sendText(reader, hub.id, 'own'));
  expect(listSequences()).toEqual([1, 3]);

  await rejoinChannel();
  expect(listSequences()).toEqual([1, 2, 3]);
});

test('a failed catch-up is retried', async () => {
  await openSession();
  await sendText(owner, hub.id, 'missed');
  interceptResponse = () => {
    interceptResponse = null;
    throw new UnreachableError();
  };

  await rejoinChannel();
  expect(listSequences()).toEqual([1]);
});

test('a deletion and a pin made during a drop are applied', async () => {
  const deleted = await sendText(owner, hub.id, 'deleted');
  const reply = await sendText(owner, hub.id, 'reply', { replyToId: deleted.id });
  await openSession();
  await owner.call(chatRoutes.deleteMessage, { params: { id: deleted.id } });
  await owner.call(chatRoutes.pinMessage, { params: { id: reply.id } });

  await rejoinChannel();
  expect(getSnapshot()).toMatchObject({
    timeline: { messages: [{ id: reply.id, replyTo: null, pinned: true }] },
    conversation: { pins: [{ id: reply.id }] },
  });
});

test('a late event does not restore a message that the catch-up found deleted', async () => {
  await openSession();
  const deleted = await sendText(owner, hub.id, 'deleted');
  const reacted = await owner.call(chatRoutes.addReaction, {
    params: { id: deleted.id, emoji: '👍' },
  });
  await owner.call(chatRoutes.deleteMessage, { params: { id: deleted.id } });
  await rejoinChannel();

  await deliverEvent('message:new', deleted);
  await deliverEvent('message:update', reacted);
  await deliverEvent('message:new', await sendText(owner, hub.id, 'next'));
  await waitForSequence(2);
  expect(listSequences()).toEqual([2]);
});

test("a block removes the author's loaded messages", async () => {
  await sendText(owner, hub.id, 'hidden');
  await sendText(reader, hub.id, 'own');
  await openSession();
  await reader.call(peopleRoutes.blockUser, { params: { id: owner.id } });

  await rejoinChannel();
  expect(listSequences()).toEqual([2]);
});

test('after a jump, newer pages lead back to the latest message without a gap', async () => {
  const first = await sendText(reader, hub.id, 'first');
  await insertMessages(server.db, hub.id, [reader.id], 150);
  await openSession();
  await session.jumpToMessage(first.id);
  await deliverEvent('message:new', await sendText(owner, hub.id, 'while scrolled up'));

  while (getSnapshot().timeline.hasNewer) await session.loadAdjacentPage('newer');
  expect(listSequences()).toEqual(createRange(152));
});

test('scrolling far back unloads the newest messages', async () => {
  await insertMessages(server.db, hub.id, [reader.id], 1000);
  await openSession();
  while (getSnapshot().timeline.hasOlder) {
    session.setVisibleMessage(getSnapshot().timeline.messages[0].id);
    await session.loadAdjacentPage('older');
  }

  expect(listSequences()).toEqual(createRange(400));
  expect(getSnapshot().timeline.hasNewer).toBe(true);
});
