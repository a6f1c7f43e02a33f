import { accountRoutes } from '@afterglow/contract/accounts';
import { getConversationTopic } from '@afterglow/contract/chat';
import { ChatClient } from '../logic/support/chatClient';
import { startTestServer, waitUntil } from '../support';
import { createHub, sendText } from '../support/chat';
import { startLive } from '../support/live';
import { uploadPhoto } from '../support/media';
import { createStaff, suspendMember } from '../support/moderation';
import { blockUser } from '../support/people';
import { startRedisServer } from './support/redisServer';

const WRITE_LIMIT = 20;

let redis, worker, firstServer, secondServer;
let firstUser, secondUser;

beforeAll(async () => {
  redis = await startRedisServer();
  worker = await startTestServer({ environment: { REDIS_URL: redis.url } });
  const serverOptions = {
    storage: worker.storage,
    environment: { REDIS_URL: redis.url, RUN_JOBS: 'false' },
    rateLimits: { writesPerMinutePerUser: WRITE_LIMIT },
  };
  firstServer = await startTestServer(serverOptions);
  secondServer = await startTestServer(serverOptions);
});

afterAll(async () => {
  for (const service of [firstServer, secondServer, worker, redis]) await service?.stop();
});

beforeEach(async () => {
  firstUser = await firstServer.createUser();
  secondUser = await secondServer.createUser();
});

async function sendWriteAndGetRemainingCount(user): Promise<number> {
  const { headers } = await user.http.patch('/me').send({ bio: 'Hello' }).expect(200);
  return Number(headers['ratelimit-remaining']);
}

async function waitForRefusedRejoin(channel) {
  const { response } = await channel.waitForEvent('phx_reply', ({ status }) => status === 'error');
  return response;
}

describe('with people on different servers', () => {
  test('a message is delivered', async () => {
    const hub = await createHub(firstUser, [secondUser]);
    const channel = await secondUser.join(getConversationTopic(hub.id));

    const { id } = await sendText(firstUser, hub.id, 'Hello');

    expect(await channel.waitForEvent('message:new')).toMatchObject({ id, body: 'Hello' });
  });

  test('the host sees the viewer count rise and fall', async () => {
    const live = await startLive(firstUser);
    const hostChannel = await firstUser.join(live.topic);
    const getViewerCount = () => hostChannel.listPayloads('live:viewers').at(-1)?.viewerCount;

    const viewerChannel = await secondUser.join(live.topic);
    await waitUntil(() => getViewerCount() === 1);
    await viewerChannel.leave();
    await waitUntil(() => getViewerCount() === 0);

    expect(await live.getSession()).toMatchObject({ viewerCount: 0, viewerPeak: 1 });
  });

  test("a block closes the blocked viewer's channel", async () => {
    const live = await startLive(firstUser);
    const viewerChannel = await secondUser.join(live.topic);

    await blockUser(firstUser, secondUser);

    expect(await waitForRefusedRejoin(viewerChannel)).toMatchObject({ code: 'not_found' });
  });

  test("a suspension closes the member's socket", async () => {
    const channel = await secondUser.join(`user:${secondUser.id}`);

    await suspendMember(await createStaff(firstServer), secondUser.id);

    await waitUntil(() => channel.channel.state !== 'joined');
    await expect(secondUser.call(accountRoutes.listSessions)).rejects.toMatchObject({
      code: 'account_suspended',
    });
  });

  test("another process's sweep keeps the session of a connected host", async () => {
    const live = await startLive(firstUser);
    await firstUser.join(live.topic);

    await worker.advanceClock(70);

    expect(await live.getSession()).toMatchObject({ state: 'live' });
  });

  test('a viewer sees the session end 60 seconds after the host left', async () => {
    const live = await startLive(firstUser);
    const viewerChannel = await secondUser.join(live.topic);
    await (await firstUser.join(live.topic)).leave();

    await worker.advanceClock(70);

    expect(await viewerChannel.waitForEvent('live:ended')).toMatchObject({
      endReason: 'disconnected',
    });
  });

  test('writes on both count towards one rate limit', async () => {
    let remainingCount = WRITE_LIMIT;
    while (remainingCount > 0) remainingCount = await sendWriteAndGetRemainingCount(firstUser);

    await firstUser.switchServer(secondServer).http.patch('/me').send({}).expect(429);
  });
});

test("the worker processes a server's upload", async () => {
  expect(await uploadPhoto(firstUser)).toMatchObject({ status: 'ready' });
});

async function isRateLimitShared(): Promise<boolean> {
  const user = await firstServer.createUser();
  const remainingCount = await sendWriteAndGetRemainingCount(user);
  await sendWriteAndGetRemainingCount(user.switchServer(secondServer));
  return (await sendWriteAndGetRemainingCount(user)) === remainingCount - 2;
}

describe.each([
  ['is down', 'SIGKILL'],
  ['does not answer', 'SIGSTOP'],
])('while Redis %s', (_state, signal) => {
  beforeAll(async () => {
    const users = [await firstServer.createUser(), await secondServer.createUser()];
    const channels = await Promise.all(users.map(user => user.join(`user:${user.id}`)));
    redis.sendSignal(signal);
    // A server notices at its next command, and then makes its sockets reconnect.
    await Promise.all(users.map(sendWriteAndGetRemainingCount));
    await Promise.all(channels.map(channel => channel.waitForEvent('phx_error')));
  });
  afterAll(async () => {
    await redis.stop('SIGKILL');
    await redis.start();
    await waitUntil(isRateLimitShared);
  });

  test('each server enforces the rate limit', async () => {
    while ((await sendWriteAndGetRemainingCount(firstUser)) > 0);

    await firstUser.http.patch('/me').send({}).expect(429);
  });

  test("a block closes the blocked viewer's channel on another server", async () => {
    const live = await startLive(firstUser);
    const viewerChannel = await secondUser.join(live.topic);

    await blockUser(firstUser, secondUser);

    expect(await waitForRefusedRejoin(viewerChannel)).toMatchObject({ code: 'not_found' });
  });
});

describe('after a Redis outage', () => {
  async function runDuringOutage(operation: () => Promise<unknown>) {
    await redis.stop('SIGKILL');
    await operation().finally(() => redis.start());
    await waitUntil(isRateLimitShared);
  }

  test('rate limits are shared again', async () => {
    await runDuringOutage(() => sendWriteAndGetRemainingCount(firstUser));

    expect([
      await sendWriteAndGetRemainingCount(firstUser),
      await sendWriteAndGetRemainingCount(firstUser.switchServer(secondServer)),
    ]).toEqual([WRITE_LIMIT - 1, WRITE_LIMIT - 2]);
  });

  test('an idle reader receives the message that was sent during it', async () => {
    const hub = await createHub(firstUser, [secondUser]);
    const reader = new ChatClient(secondServer.url, secondUser, hub.id);
    await reader.startApp();
    try {
      const { store } = reader.session;
      await waitUntil(() => store.getState().isLive);

      await runDuringOutage(() => sendText(firstUser, hub.id, 'Hello'));

      const message = await waitUntil(() => store.getState().snapshot.timeline.messages[0]);
      expect(message.body).toBe('Hello');
    } finally {
      await reader.stopApp();
    }
  });

  test('a block that was made during it removes the viewer', async () => {
    const live = await startLive(firstUser);
    const viewerChannel = await secondUser.join(live.topic);

    await runDuringOutage(() => blockUser(firstUser, secondUser));

    expect(await waitForRefusedRejoin(viewerChannel)).toMatchObject({ code: 'not_found' });
  });
});
