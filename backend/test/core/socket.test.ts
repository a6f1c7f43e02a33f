import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import fc from 'fast-check';
import { WebSocket } from 'ws';
import { setUpTestServer, sql, startTestServer, waitUntil } from '../../../test/support';
import { AppError } from '../../src/errors';
import { publishUserEvent } from '../../src/modules/accounts';

const server = setUpTestServer(() => ({ rateLimits: { framesPerSecondPerUser: 30 } }));

async function openRawSocket(token, serverUrl = server.url) {
  const encodedToken = btoa(token).replaceAll('=', '');
  const socket = new WebSocket(`${serverUrl}/socket/websocket?vsn=2.0.0`, [
    'phoenix',
    `base64url.bearer.phx.${encodedToken}`,
  ]);
  await once(socket, 'open');
  return socket;
}

function sendFrame(socket, topic, event, ref = '1') {
  socket.send(JSON.stringify(['1', ref, topic, event, {}]));
}

test('a handshake with an unknown token is refused', async () => {
  await expect(openRawSocket('0123abcd')).rejects.toThrow('401');
});

test('a handshake accepts the token in an Authorization header', async () => {
  const { token } = await server.createUser();
  const socket = new WebSocket(`${server.url}/socket/websocket?vsn=2.0.0`, {
    headers: { Authorization: `Bearer ${token}` },
  });
  await expect(once(socket, 'open')).resolves.toEqual([]);
  socket.close();
});

test("joining another user's channel is refused", async () => {
  const [user, otherUser] = await server.createUsers(2);
  await expect(user.join(`user:${otherUser.id}`)).rejects.toMatchObject({ code: 'forbidden' });
});

test('an event named like an Object property is unknown', async () => {
  const user = await server.createUser();
  const channel = await user.join(`user:${user.id}`);
  await expect(channel.push('constructor')).rejects.toMatchObject({ code: 'invalid_request' });
});

test('a broadcast that follows a loss of access is not delivered', async () => {
  let hasAccess = true;
  const serverChannel = server.context.sockets.registerChannel({
    prefix: 'restricted',
    async authorize() {
      await server.db.execute(sql`SELECT 1`);
      if (!hasAccess) throw new AppError('forbidden');
    },
  });
  const resourceId = randomUUID();
  const channel = await (await server.createUser()).join(`restricted:${resourceId}`);

  hasAccess = false;
  serverChannel.reauthorize(resourceId);
  serverChannel.broadcast(resourceId, 'secret', {});

  await channel.waitForEvent('phx_error');
  expect(channel.listPayloads('secret')).toEqual([]);
});

test('a connection survives malformed frames', async () => {
  const user = await server.createUser();
  const socket = await openRawSocket(user.token);
  const replyRefs = [];
  socket.on('message', data => replyRefs.push(JSON.parse(data)[1]));
  const frameArbitrary = fc.tuple(
    fc.jsonValue(),
    fc.string(),
    fc.constantFrom('user:', `user:${user.id}`, '__proto__:1'),
    fc.constantFrom('phx_join', 'phx_leave', ''),
    fc.jsonValue(),
  );
  const dataArbitrary = fc.oneof(
    fc.json(),
    fc.uint8Array(),
    frameArbitrary.map(frame => JSON.stringify(frame)),
  );

  for (const data of fc.sample(dataArbitrary, { seed: 1, numRuns: 90 })) socket.send(data);
  sendFrame(socket, `user:${user.id}`, 'phx_join', 'last');

  await expect(waitUntil(() => replyRefs.includes('last'))).resolves.toBe(true);
  socket.close();
});

test('a frame over 64 KB closes the connection', async () => {
  const socket = await openRawSocket((await server.createUser()).token);
  socket.send('x'.repeat(64 * 1024 + 1));
  expect((await once(socket, 'close'))[0]).toBe(1009);
});

test('a flooding connection is closed', async () => {
  const socket = await openRawSocket((await server.createUser()).token);
  for (let index = 0; index < 3000; index++) sendFrame(socket, 'phoenix', 'heartbeat');
  expect((await once(socket, 'close'))[0]).toBe(1008);
});

describe('the limits of one user', () => {
  const limitedServer = setUpTestServer(() => ({
    rateLimits: { framesPerSecondPerUser: 0.1, socketsPerUser: 2 },
  }));
  const openSocket = user => openRawSocket(user.token, limitedServer.url);

  async function requestHeartbeatStatus(socket) {
    sendFrame(socket, 'phoenix', 'heartbeat');
    const [reply] = await once(socket, 'message');
    return JSON.parse(reply)[4].status;
  }

  test('refuse a socket beyond socketsPerUser', async () => {
    const user = await limitedServer.createUser();
    await Promise.all([user, user].map(openSocket));
    await expect(openSocket(user)).rejects.toThrow('429');
  });

  test('count the frames of all their sockets together', async () => {
    const user = await limitedServer.createUser();
    const sockets = await Promise.all([user, user].map(openSocket));
    const statuses = await Promise.all(sockets.map(requestHeartbeatStatus));
    expect(statuses.toSorted()).toEqual(['error', 'ok']);
  });

  test('do not apply to another user', async () => {
    const sockets = await Promise.all((await limitedServer.createUsers(2)).map(openSocket));
    expect(await Promise.all(sockets.map(requestHeartbeatStatus))).toEqual(['ok', 'ok']);
  });
});

test('a connection that stops reading is dropped', async () => {
  const serverChannel = server.context.sockets.registerChannel({
    prefix: 'bulk',
    authorize: async () => null,
  });
  const resourceId = randomUUID();
  const socket = await openRawSocket((await server.createUser()).token);
  sendFrame(socket, `bulk:${resourceId}`, 'phx_join');
  await once(socket, 'message');

  socket.pause();
  for (let index = 0; index < 400; index++)
    serverChannel.broadcast(resourceId, 'data', { text: 'x'.repeat(60_000) });

  await expect(waitUntil(() => !serverChannel.hasSubscriptions(resourceId))).resolves.toBe(true);
  socket.terminate();
});

describe('the PostgreSQL event bus', () => {
  let otherServer;
  beforeAll(async () => {
    otherServer = await startTestServer({ storage: server.storage });
  });
  afterAll(() => otherServer.stop());

  function publishFromOtherServer(db, user, payload) {
    return publishUserEvent(otherServer.context, db, {
      userIds: [user.id],
      event: 'sample',
      payload,
    });
  }

  test('carries a payload larger than one NOTIFY', async () => {
    const user = await server.createUser();
    const channel = await user.join(`user:${user.id}`);
    const payload = { text: '🌅'.repeat(10_000) };
    await publishFromOtherServer(otherServer.db, user, payload);
    expect(await channel.waitForEvent('sample')).toEqual(payload);
  });

  test('drops the events of a rolled-back transaction', async () => {
    const user = await server.createUser();
    const channel = await user.join(`user:${user.id}`);
    const rolledBack = otherServer.db.runTransaction(async transaction => {
      await publishFromOtherServer(transaction, user, { isCommitted: false });
      throw new Error('rollback');
    });
    await expect(rolledBack).rejects.toThrow('rollback');
    await publishFromOtherServer(otherServer.db, user, { isCommitted: true });
    expect(await channel.waitForEvent('sample')).toEqual({ isCommitted: true });
  });

  test('makes channels rejoin after its connection was lost', async () => {
    const user = await server.createUser();
    const channel = await user.join(`user:${user.id}`);
    await server.db.execute(sql`
      SELECT pg_terminate_backend(pid) FROM pg_stat_activity
      WHERE datname = current_database() AND application_name = 'afterglow_events'`);
    await channel.waitForEvent('phx_error');
    await expect(waitUntil(() => channel.channel.state === 'joined')).resolves.toBe(true);
  });
});
