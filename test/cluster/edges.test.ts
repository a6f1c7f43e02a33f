import { randomUUID } from 'node:crypto';
import { type Browser, chromium } from '@playwright/test';
import {
  setUpStreamingServer,
  type TestRoom,
  TestViewer,
  waitUntil,
} from '../../backend/test/relay/support';
import { getChromiumLaunchOptions } from '../browser/support/chromium';
import { startMediaMtx } from '../support/streaming/mediaMtx';
import { StreamPage } from '../support/streaming/streamPage';

const EDGE_HOSTS = ['127.0.0.2', '127.0.0.3'];
const EDGE_USER = { user: 'afterglow', pass: 'edge-password' };
const EDGE_CREDENTIALS = `${EDGE_USER.user}:${EDGE_USER.pass}`;

let browser: Browser;
let edges = [];

// The relay takes no viewer, so every viewer overflows to an edge.
const server = setUpStreamingServer(() => ({
  RELAY_MAX_VIEWERS: '0',
  EDGE_MAX_VIEWERS: '2',
  EDGE_URLS: EDGE_HOSTS.map(host => `http://${EDGE_CREDENTIALS}@${host}:8889`).join(','),
}));

beforeAll(async () => {
  const authInternalUsers = [
    { ...EDGE_USER, permissions: [{ action: 'read' }, { action: 'api' }] },
  ];
  edges = await Promise.all(EDGE_HOSTS.map(host => startMediaMtx(host, { authInternalUsers })));
  browser = await chromium.launch(getChromiumLaunchOptions());
});
afterEach(() => Promise.all(browser.contexts().map(context => context.close())));
afterAll(() => Promise.all([browser?.close(), ...edges.map(edge => edge.stop())]));

async function listEdgeViewerCounts(): Promise<number[]> {
  const headers = { Authorization: `Basic ${btoa(EDGE_CREDENTIALS)}` };
  const responses = await Promise.all(
    EDGE_HOSTS.map(host => fetch(`http://${host}:9997/v3/webrtcsessions/list`, { headers })),
  );
  const lists = await Promise.all(responses.map(response => response.json()));
  return lists.map(list => list.itemCount).sort();
}

async function expectEdgeViewerCounts(expectedCounts: number[]) {
  const hasExpectedCounts = async () =>
    String(await listEdgeViewerCounts()) === String(expectedCounts);
  // Shorter than MediaMTX's own timeouts, which would also end the sessions.
  await waitUntil(hasExpectedCounts, 4000).catch(() => undefined);
  expect(await listEdgeViewerCounts()).toEqual(expectedCounts);
}

function openPage(room: TestRoom, role) {
  const userId = randomUUID();
  return StreamPage.open(browser, {
    pageUrl: server.url,
    requestGrant: () => room.issueGrant(role, { userId }),
  });
}

async function startRoom() {
  const room = server.createRoom('video');
  await (await openPage(room, 'publisher')).publish({ camera: { width: 320, height: 240 } });
  return room;
}

function joinRoom(room: TestRoom, userId?: string) {
  return room.play({ userId, recording: 'none' });
}

test('a viewer sees and hears the host through an edge', async () => {
  const viewer = await (await openPage(await startRoom(), 'viewer')).play();
  await viewer.waitForEvent('frame');
  await viewer.waitForEvent('speakingSeats', { value: '0' });
  await expectEdgeViewerCounts([0, 1]);
});

test('viewers fill one edge before the next', async () => {
  const room = await startRoom();
  for (let count = 0; count < 3; count++) await joinRoom(room);
  await expectEdgeViewerCounts([1, 2]);
});

test('the room is full when every edge is', async () => {
  const room = await startRoom();
  for (let count = 0; count < 4; count++) await joinRoom(room);
  await expect(joinRoom(room)).rejects.toMatchObject({ code: 'room_full' });
});

test('a viewer who leaves is dropped from the edge', async () => {
  const viewer = await joinRoom(await startRoom());
  await viewer.deleteSession();
  await expectEdgeViewerCounts([0, 0]);
});

test('a removal drops only that user from the edge', async () => {
  const room = await startRoom();
  const userId = randomUUID();
  await Promise.all([joinRoom(room, userId), joinRoom(room)]);
  await server.streaming.removeUser(room.id, userId);
  await expectEdgeViewerCounts([0, 1]);
});

test('closing the room drops its edge viewers', async () => {
  const room = await startRoom();
  await joinRoom(room);
  await server.streaming.closeRoom(room.id);
  await expectEdgeViewerCounts([0, 0]);
});

test('an edge does not accept a stream token directly', async () => {
  const room = await startRoom();
  const grant = await room.issueGrant('viewer');
  const videoSourceId = (await joinRoom(room)).sessionUrl.split('_')[2];
  for (const edge of edges) {
    const url = `${edge.url}/${room.id}_${videoSourceId}/whep`;
    await expect(TestViewer.connect({ ...grant, url })).rejects.toThrow(
      /authentication error|not configured/,
    );
  }
});

test('an edge viewer sees the host again after the relay is killed', async () => {
  const room = await startRoom();
  const viewer = await (await openPage(room, 'viewer')).play();
  await viewer.waitForEvent('state', { value: 'connected' });

  const killedAtMs = Date.now();
  process.kill((await room.getRelayLoad()).pid, 'SIGKILL');

  const { atMs } = await viewer.waitForEvent('state', {
    value: 'reconnecting',
    sinceMs: killedAtMs,
  });
  const frame = await viewer.waitForEvent('frame', { sinceMs: atMs });
  expect(frame.value).toBeGreaterThan(0);
});
