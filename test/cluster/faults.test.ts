import { readFile } from 'node:fs/promises';
import { liveRoutes } from '@afterglow/contract/live';
import { MAX_RETRY_COUNT } from '#shared/outbox';
import {
  getRelayLoad,
  RELAY_SECRET,
  TestPeer,
  TestPublisher,
  TestViewer,
} from '../../backend/test/relay/support';
import { sql, startServerProcess, waitUntil } from '../support';
import { createHub } from '../support/chat';
import { buyCoins } from '../support/coins';
import { startLive } from '../support/live';
import { createPhoto, createVideo, listStoredFiles, startUpload } from '../support/media';
import { createPost } from '../support/posts';
import { LoadClient } from './support/loadClient';
import { startPostgresServer } from './support/postgresServer';
import { startRedisServer } from './support/redisServer';

const COINS_PER_PURCHASE = 100;
const COINS_PER_GIFT = 1;
const INITIAL_COIN_BALANCE = 2500;
const JOB_RECOVERY_TIMEOUT_MS = 120_000;

let postgres, redis, servers, worker, photo, video;
let host, live, clients;

beforeAll(async () => {
  postgres = await startPostgresServer();
  redis = await startRedisServer();
  const startProcess = RUN_JOBS =>
    startServerProcess({
      storage: postgres.storage,
      environment: { REDIS_URL: redis.url, RELAY_SECRET, RUN_JOBS, LOG_LEVEL: 'silent' },
    });
  [worker, ...servers] = await Promise.all(['true', 'false', 'false'].map(startProcess));
  photo = await createPhoto();
  // Noise keeps the encoder busy for long enough to be found.
  video = await createVideo({
    durationSec: 4,
    width: 360,
    height: 640,
    frameRate: 30,
    outputOptions: '-vf noise=alls=40:allf=t -c:v mpeg4 -q:v 12',
  });
});

afterAll(async () => {
  await Promise.all([worker, ...(servers ?? [])].map(server => server?.stop()));
  await redis?.stop();
  await postgres?.storage.remove();
});

beforeEach(async () => {
  host = await servers[1].createUser();
  live = await startLive(host);
  await host.join(live.topic);
  const users = (await Promise.all(servers.map(server => server.createUsers(2)))).flat();
  const hub = await createHub(host, users);
  for (const user of users) await buyCoins(user, `coins_${INITIAL_COIN_BALANCE}`);

  clients = users.map(user => new LoadClient(user, { hubId: hub.id, liveId: live.id, photo }));
  await Promise.all(clients.map(client => client.open()));
  await waitForProgress();
});

afterEach(async () => {
  TestPeer.closeAll();
  await Promise.all(clients.map(client => client.close()));
});

function waitForProgress() {
  return Promise.all(clients.map(client => client.waitForProgress()));
}

async function waitForMoreFailuresThanRetries() {
  const initialCounts = clients.map(client => client.giftFailureCount);
  await waitUntil(() =>
    clients.every(
      (client, index) => client.giftFailureCount > initialCounts[index] + MAX_RETRY_COUNT,
    ),
  );
}

async function findEncoderPid(parentPid: number): Promise<number | undefined> {
  const childPids = await readFile(`/proc/${parentPid}/task/${parentPid}/children`, 'utf8');
  for (const pid of childPids.match(/\d+/g) ?? []) {
    const commandLine = await readFile(`/proc/${pid}/cmdline`, 'utf8').catch(() => '');
    if (commandLine.includes('libx264')) return Number(pid);
  }
}

/** Posts a reel, and suspends the worker's ffmpeg process while it transcodes that reel. */
async function startSuspendedTranscode() {
  const suspendEncoder = async () => {
    const pid = await waitUntil(() => findEncoderPid(worker.child.pid));
    process.kill(pid, 'SIGSTOP');
    return pid;
  };
  const [mediaId, encoderPid] = await Promise.all([
    startUpload(host, video, { purpose: 'reel' }),
    suspendEncoder(),
  ]);
  await createPost(worker, host, { kind: 'reel', mediaIds: [mediaId] });
  return { mediaId, encoderPid };
}

function readStoredWrites({ user }: LoadClient) {
  return worker.db.queryOne(sql`
    SELECT coin_balance,
      (SELECT sum(amount)::int FROM coin_ledger WHERE user_id = users.id) AS ledger_total,
      ARRAY(SELECT body FROM messages WHERE author_id = users.id ORDER BY sequence) AS bodies,
      ARRAY(SELECT id::text FROM posts WHERE author_id = users.id ORDER BY id) AS post_ids,
      ARRAY(SELECT id::text FROM gift_sends WHERE sender_id = users.id ORDER BY id) AS gift_ids
    FROM users WHERE id = ${user.id}`);
}

function getExpectedWrites({ queuedIds: { message, post, gift, purchase } }: LoadClient) {
  const coinBalance =
    INITIAL_COIN_BALANCE + purchase.length * COINS_PER_PURCHASE - gift.length * COINS_PER_GIFT;
  return {
    coinBalance,
    ledgerTotal: coinBalance,
    bodies: message,
    postIds: post.toSorted(),
    giftIds: gift.toSorted(),
  };
}

function waitForLastMessage({ chat: { session } }: LoadClient, lastSequence: number) {
  return waitUntil(async () => {
    const { timeline } = session.store.getState().snapshot;
    if (timeline.hasNewer) await session.loadAdjacentPage('newer');
    return timeline.syncedSequence === lastSequence;
  });
}

function waitUntilPostsArePublished() {
  const selectUnpublishedPosts = sql`SELECT FROM posts WHERE status <> 'ready'`;
  return waitUntil(
    async () => (await worker.db.execute(selectUnpublishedPosts)) === 0,
    JOB_RECOVERY_TIMEOUT_MS,
  );
}

/** Clients write and read again, each write is stored once, and every process is still running. */
async function expectRecoveryWithoutLoss() {
  await waitForProgress();
  await Promise.all(clients.map(client => client.drainOutboxes()));
  const messageCount = clients.flatMap(client => client.queuedIds.message).length;
  for (const client of clients) {
    expect(await readStoredWrites(client)).toEqual(getExpectedWrites(client));
    await waitForLastMessage(client, messageCount);
  }
  for (const { child } of [worker, ...servers])
    expect(child.exitCode ?? child.signalCode).toBeNull();
  await waitUntilPostsArePublished();
  expect(await live.getSession()).toMatchObject({ state: 'live' });
}

/** Requests new grants and sends new offers, as the app does after it has lost a connection. */
async function expectRoomToPlay() {
  const hostConnection = await host.call(liveRoutes.publishLive, live.request);
  const viewerConnection = await clients[0].user.call(liveRoutes.joinLive, live.request);
  const publisher = await TestPublisher.connect(hostConnection.stream);
  const viewer = await TestViewer.connect(viewerConnection.stream);
  expect(await viewer.waitForVideo(publisher)).toMatchObject({ isKeyframe: true });
}

describe('under mixed load, nothing is lost or doubled when', () => {
  test('a relay is killed', async () => {
    await expectRoomToPlay();
    const { relayUrl } = await worker.db.queryOne(
      sql`SELECT relay_url FROM live_sessions WHERE id = ${live.id}`,
    );

    process.kill((await getRelayLoad(relayUrl)).pid, 'SIGKILL');

    await expectRoomToPlay();
    await expectRecoveryWithoutLoss();
  });

  test('Redis restarts', async () => {
    await redis.stop('SIGKILL');
    await waitForProgress();
    await redis.start();

    await expectRecoveryWithoutLoss();
  });

  test.each([
    ['a fast shutdown', 'SIGINT'],
    ['a crash', 'SIGQUIT'],
  ])('a transcode ends while PostgreSQL is down after %s', async (_cause, signal) => {
    const { mediaId, encoderPid } = await startSuspendedTranscode();
    const countFiles = async () => (await listStoredFiles(postgres.storage, mediaId)).length;
    const uploadFileCount = await countFiles();

    await postgres.stop(signal);
    process.kill(encoderPid, 'SIGCONT');
    await waitUntil(async () => (await countFiles()) > uploadFileCount);
    await waitForMoreFailuresThanRetries();
    await postgres.start();

    await expectRecoveryWithoutLoss();
  });

  test('a server is killed', async () => {
    await servers[0].kill();
    await servers[0].start();

    await expectRecoveryWithoutLoss();
  });

  test('the job worker is killed during a transcode', async () => {
    const { encoderPid } = await startSuspendedTranscode();

    await worker.kill();
    process.kill(encoderPid, 'SIGKILL');
    await worker.start();

    await expectRecoveryWithoutLoss();
  });
});
