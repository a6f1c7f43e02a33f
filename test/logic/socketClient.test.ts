import { once } from 'node:events';
import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { WebSocket, WebSocketServer } from 'ws';
import { UnreachableError } from '#shared/api';
import { SocketClient } from '#shared/socket';
import { waitUntil } from '../support/waitUntil';

const TOPIC = 'conversation:1';

let webSocketServer;
let client;
/** Scripts the server: each returns the reply to one frame, or null for no reply. */
let replyToJoin;
let replyToPush;

const createOkReply = (response = {}) => ({ status: 'ok', response });
const createErrorReply = code => ({ status: 'error', response: { code, message: code } });
const waitForCalls = (mock, callCount = 1) => waitUntil(() => mock.mock.calls.length >= callCount);

function broadcastEvent(event, payload = {}) {
  for (const connection of webSocketServer.clients) {
    connection.send(JSON.stringify([null, null, TOPIC, event, payload]));
  }
}

function dropConnections() {
  for (const connection of webSocketServer.clients) connection.terminate();
}

function openClient(retryDelayMs) {
  client.open({
    serverUrl: `http://127.0.0.1:${webSocketServer.address().port}`,
    token: 'token',
    transport: WebSocket,
    getRetryDelayMs: () => retryDelayMs,
  });
}

function joinTopic() {
  const listeners = { onJoin: jest.fn(), onDrop: jest.fn(), onRefused: jest.fn() };
  const onMessage = jest.fn();
  const subscription = client.join(TOPIC, { ...listeners, events: { 'message:new': onMessage } });
  return { ...listeners, ...subscription, onMessage };
}

beforeEach(async () => {
  // Phoenix keeps a timer for each unanswered push, which would outlive the test.
  jest.useFakeTimers({ advanceTimers: true, doNotFake: ['nextTick', 'setImmediate'] });
  replyToJoin = jest.fn(createOkReply);
  replyToPush = jest.fn(createOkReply);
  webSocketServer = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  webSocketServer.on('connection', connection =>
    connection.on('message', frame => {
      const [joinRef, ref, topic, event, payload] = JSON.parse(frame);
      const reply = { phx_join: replyToJoin, 'message:new': replyToPush }[event]?.(payload);
      if (reply) connection.send(JSON.stringify([joinRef, ref, topic, 'phx_reply', reply]));
    }),
  );
  await once(webSocketServer, 'listening');
  client = new SocketClient();
  openClient(10);
});

afterEach(() => {
  client.close();
  dropConnections();
  webSocketServer.close();
  jest.useRealTimers();
});

test('a push waits for the join and resolves with the reply', async () => {
  await expect(client.push(TOPIC, 'message:new', { id: 1 })).resolves.toEqual({ id: 1 });
});

test('an error reply rejects with its code and the status from the contract', async () => {
  replyToPush.mockReturnValue(createErrorReply('forbidden'));
  await expect(client.push(TOPIC, 'message:new', {})).rejects.toMatchObject({
    code: 'forbidden',
    status: 403,
  });
});

test('a push to a refused topic rejects with the refusal', async () => {
  replyToJoin.mockReturnValue(createErrorReply('not_found'));
  await expect(client.push(TOPIC, 'message:new', {})).rejects.toMatchObject({ code: 'not_found' });
});

test('a drop rejects an unanswered push, which is not sent again', async () => {
  const channel = joinTopic();
  replyToPush.mockImplementationOnce(dropConnections);
  await expect(channel.push('message:new', { id: 1 })).rejects.toBeInstanceOf(UnreachableError);
  await waitForCalls(channel.onJoin, 2);
  await channel.push('message:new', { id: 2 });
  expect(replyToPush.mock.calls).toEqual([[{ id: 1 }], [{ id: 2 }]]);
});

test('subscribers share one join, and one leaving does not affect the other', async () => {
  const first = joinTopic();
  await waitForCalls(first.onJoin);
  const second = joinTopic();
  await waitForCalls(second.onJoin);
  first.leave();
  broadcastEvent('message:new');
  await waitForCalls(second.onMessage);
  expect(first.onMessage).not.toHaveBeenCalled();
  expect(replyToJoin).toHaveBeenCalledTimes(1);
});

test('a transient join error is retried', async () => {
  replyToJoin.mockReturnValueOnce(createErrorReply('internal_error'));
  const channel = joinTopic();
  await waitForCalls(channel.onJoin);
  expect(channel.onRefused).not.toHaveBeenCalled();
});

test('a refused rejoin after phx_error ends the subscription', async () => {
  const channel = joinTopic();
  await waitForCalls(channel.onJoin);
  replyToJoin.mockReturnValueOnce(createErrorReply('forbidden'));
  broadcastEvent('phx_error');
  await waitForCalls(channel.onRefused);

  await waitForCalls(joinTopic().onJoin);
  expect(channel.onRefused.mock.calls).toMatchObject([[{ code: 'forbidden' }]]);
  expect(channel.onJoin).toHaveBeenCalledTimes(1);
});

test('reconnectIfClosed() skips the backoff delay', async () => {
  openClient(60 * 60 * 1000);
  const channel = joinTopic();
  await waitForCalls(channel.onJoin);
  dropConnections();
  await waitForCalls(channel.onDrop);
  client.reconnectIfClosed();
  await expect(channel.push('message:new', { id: 1 })).resolves.toEqual({ id: 1 });
});
