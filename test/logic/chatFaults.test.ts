import { chatRoutes } from '@afterglow/contract/chat';
import fc from 'fast-check';
import { sql } from '../../backend/src/db';
import { startServerProcess, waitUntil } from '../support';
import { createHub } from '../support/chat';
import { ChatClient } from './support/chatClient';

const CLIENT_COUNT = 3;
const STEP_COUNT = 200;
const SERVER_KILL_INTERVAL = 120;
const TEST_TIMEOUT_MS = 120_000;

let server, clients, hub;

beforeAll(async () => {
  server = await startServerProcess();
});
afterAll(() => server.stop());

beforeEach(async () => {
  const users = await server.createUsers(CLIENT_COUNT);
  hub = await createHub(users[0], users.slice(1));
  clients = users.map(user => new ChatClient(server.url, user, hub.id));
  await Promise.all(clients.map(client => client.startApp()));
});
afterEach(() => Promise.all(clients.map(client => client.stopApp())));

const ACTION_WEIGHTS = {
  send: 12,
  waitForOutbox: 4,
  dropConnection: 2,
  lostAcknowledgement: 2,
  lostPush: 1,
  lostResponse: 1,
  deleteMessage: 1,
  restartApp: 1,
};

function generateSteps(seed) {
  const actions = Object.entries(ACTION_WEIGHTS).map(([action, weight]) => ({
    arbitrary: fc.constant(action),
    weight,
  }));
  const step = fc.record({ action: fc.oneof(...actions), clientIndex: fc.nat(CLIENT_COUNT - 1) });
  return fc.sample(step, { seed, numRuns: STEP_COUNT });
}

const getTimeline = client => client.session.store.getState().snapshot?.timeline;
const waitForOutbox = client => waitUntil(() => client.outbox.getItems().length === 0);

/** Returns the messages in the order in which they were queued. */
async function runSteps(steps) {
  const queuedMessages = [];
  for (const [stepIndex, { action, clientIndex }] of steps.entries()) {
    const client = clients[clientIndex];
    if (action === 'send') {
      queuedMessages.push({ authorId: client.user.id, body: `step ${stepIndex}` });
      await client.queueMessage(`step ${stepIndex}`);
    } else if (action === 'waitForOutbox') {
      await waitForOutbox(client);
    } else if (action === 'dropConnection') {
      client.dropConnection();
    } else if (action === 'restartApp') {
      await client.stopApp();
      await client.startApp();
    } else if (action === 'deleteMessage') {
      await deleteLatestMessage(client, queuedMessages);
    } else {
      client.armedFaults.add(action);
    }

    if ((stepIndex + 1) % SERVER_KILL_INTERVAL === 0) {
      await server.kill();
      await server.start();
    }
  }
  return queuedMessages;
}

async function deleteLatestMessage(client, queuedMessages) {
  const message = getTimeline(client)?.messages.at(-1);
  const queuedMessage = queuedMessages.find(({ body }) => body === message?.body);
  if (!queuedMessage) return;
  await clients[0].user.call(chatRoutes.deleteMessage, { params: { id: message.id } });
  queuedMessage.body = '';
}

/** Scrolls to both ends as a reader would, and waits for the conversation's last event. */
async function readWholeTimeline(client, { lastSequence, revision }) {
  client.armedFaults.clear();
  await waitUntil(() => client.session.store.getState().isLive);
  while (getTimeline(client).hasNewer) await client.session.loadAdjacentPage('newer');
  while (getTimeline(client).hasOlder) await client.session.loadAdjacentPage('older');
  await waitUntil(() => {
    const { syncedSequence, syncedRevision } = getTimeline(client);
    return syncedSequence === lastSequence && syncedRevision === revision;
  });
  return getTimeline(client).messages;
}

const listStoredMessages = () =>
  server.db.queryRows(
    sql`SELECT author_id, body FROM messages WHERE conversation_id = ${hub.id} ORDER BY sequence`,
  );

test.each([1, 2])(
  'seed %i: drops, lost acknowledgements and restarts lose, double and reorder nothing',
  async seed => {
    const queuedMessages = await runSteps(generateSteps(seed));
    await Promise.all(clients.map(waitForOutbox));
    const storedMessages = await listStoredMessages();
    const version = await server.db.queryOne(
      sql`SELECT last_sequence, revision FROM conversations WHERE id = ${hub.id}`,
    );

    for (const client of clients) {
      const isOwn = message => message.authorId === client.user.id;
      expect(storedMessages.filter(isOwn)).toEqual(queuedMessages.filter(isOwn));

      const displayedMessages = await readWholeTimeline(client, version);
      expect(displayedMessages).toMatchObject(
        storedMessages.filter(message => message.body !== ''),
      );
      for (const sequences of client.displayedSequenceLists) {
        expect(sequences).toEqual([...new Set(sequences)].sort((first, second) => first - second));
      }
    }
    expect(clients.some(client => client.lostAcknowledgementCount > 0)).toBe(true);
  },
  TEST_TIMEOUT_MS,
);

test('a resend after a lost acknowledgement and a server restart stores nothing twice', async () => {
  const [client] = clients;
  client.armedFaults.add('lostAcknowledgement');
  await client.queueMessage('once');
  client.outbox.pause();
  await waitUntil(() => client.lostAcknowledgementCount === 1);
  await server.kill();
  await server.start();

  client.outbox.resume();
  await waitForOutbox(client);
  expect(await listStoredMessages()).toEqual([{ authorId: client.user.id, body: 'once' }]);
});
