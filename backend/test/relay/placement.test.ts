import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { forkEntryPoint } from '../../src/entryPoints';
import {
  getRelayLoad,
  waitUntil,
  MemoryRoomStore,
  RELAY_SECRET,
  setUpStreamingServer,
  startStandaloneRelay,
  type TestRoom,
} from './support';

async function expectRoomToPlay(hostRoom: TestRoom, viewerRoom = hostRoom) {
  const [host, viewer] = await Promise.all([hostRoom.publish(), viewerRoom.play()]);
  expect(await viewer.waitForVideo(host)).toMatchObject({ isKeyframe: true });
}

describe('child relays', () => {
  const rooms = new MemoryRoomStore();
  const server = setUpStreamingServer(() => ({ RELAY_PROCESS_COUNT: '2' }), rooms);
  const otherServer = setUpStreamingServer(() => ({}), rooms);

  test('two rooms are placed on two processes', async () => {
    const [firstRoom, secondRoom] = [server.createRoom('audio'), server.createRoom('audio')];
    await firstRoom.publish();
    await secondRoom.publish();
    expect(await secondRoom.findRelayUrl()).not.toBe(await firstRoom.findRelayUrl());
  });

  test('a host and a viewer who arrive together on different servers share a relay', async () => {
    const room = server.createRoom('video');
    await expectRoomToPlay(room, room.switchServer(otherServer));
  });

  test('a server removes a viewer from the relay of another server', async () => {
    const room = server.createRoom('video');
    const userId = randomUUID();
    await room.play({ userId });
    await otherServer.streaming.removeUser(room.id, userId);
    expect(await room.getRelayLoad()).toMatchObject({ sessionCount: 0 });
  });

  test('a room plays again after its relay is killed', async () => {
    const room = otherServer.createRoom('video');
    await room.publish();
    process.kill((await room.getRelayLoad()).pid, 'SIGKILL');
    await expectRoomToPlay(room);
  });

  test('a relay exits when its parent disconnects', async () => {
    const env = { RELAY_SECRET, RELAY_PUBLIC_ADDRESS: 'localhost', RELAY_CONTROL_PORT: '0' };
    const child = forkEntryPoint('relay/relay', { env });
    await once(child, 'message');
    child.disconnect();
    expect(await once(child, 'exit')).toEqual([0, null]);
  });
});

describe('standalone relays', () => {
  let relays;
  beforeAll(async () => {
    relays = await Promise.all([startStandaloneRelay(), startStandaloneRelay()]);
  });
  afterAll(() => Promise.all(relays.map(relay => relay.kill())));
  const server = setUpStreamingServer(() => ({
    RELAY_URLS: relays.map(relay => relay.url).join(','),
  }));

  test('a relay that resumes after its room has moved drops the peers of that room', async () => {
    const room = server.createRoom('video');
    await room.play();
    const previousUrl = await room.findRelayUrl();
    const { pid } = await room.getRelayLoad();

    process.kill(pid, 'SIGSTOP');
    await room.publish();
    process.kill(pid, 'SIGCONT');

    await waitUntil(async () => (await getRelayLoad(previousUrl)).sessionCount === 0);
    expect(await room.findRelayUrl()).not.toBe(previousUrl);
  });

  test('a room moves to another relay when its own is killed', async () => {
    const room = server.createRoom('video');
    await room.publish();
    const relayUrl = await room.findRelayUrl();
    await relays.find(relay => relay.url === relayUrl).kill();
    await expectRoomToPlay(room);
  });
});
