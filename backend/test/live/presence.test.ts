import { liveRoutes } from '@afterglow/contract/live';
import { setUpTestServer, startServerProcess, waitUntil } from '../../../test/support';
import { startLive, waitForComment } from '../../../test/support/live';

const server = setUpTestServer();

async function getState(live) {
  return (await live.getSession()).state;
}

describe('the 60-second rule', () => {
  test('a session whose host never connected ends', async () => {
    const [host, viewer] = await server.createUsers(2);
    const viewerChannel = await viewer.join((await startLive(host)).topic);

    await server.advanceClock(70);

    expect(await viewerChannel.waitForEvent('live:ended')).toMatchObject({
      endReason: 'disconnected',
    });
  });

  test('a host who returns sooner gets a new minute', async () => {
    const host = await server.createUser();
    const live = await startLive(host);
    await server.advanceClock(35);
    await (await host.join(live.topic)).leave();

    await server.advanceClock(35);

    expect(await getState(live)).toBe('live');
  });

  test("the late close of the host's old socket ends nothing", async () => {
    const host = await server.createUser();
    const live = await startLive(host);
    const oldChannel = await host.join(live.topic);
    await host.join(live.topic);

    await oldChannel.leave();
    await server.advanceClock(70);

    expect(await getState(live)).toBe('live');
  });

  test('an open socket that answers no ping does not count', async () => {
    const host = await server.createUser();
    const live = await startLive(host);
    const hostSocket = host.connectSocket();
    await hostSocket.join(live.topic);

    hostSocket.socket.conn.pause();
    await server.advanceClock(70);
    hostSocket.socket.conn.resume();

    expect(await getState(live)).toBe('ended');
  });

  test('the deadline survives a restart', async () => {
    const live = await startLive(await server.createUser());
    await server.advanceClock(35);

    await server.restart();
    await server.advanceClock(35);

    expect(await getState(live)).toBe('ended');
  });

  test('a disconnected speaker loses their seat', async () => {
    const [host, speaker] = await server.createUsers(2);
    const live = await startLive(host, { mode: 'audio' });
    await host.join(live.topic);
    await live.addSpeaker(speaker);

    await (await speaker.join(live.topic)).leave();
    await waitUntil(async () => (await live.getSession()).viewerCount === 0);
    await server.advanceClock(70);

    expect(
      await host.call(liveRoutes.getParticipation, live.buildUserRequest(speaker)),
    ).toMatchObject({
      seat: null,
    });
  });
});

describe('with a second server', () => {
  let secondServer;
  beforeAll(async () => {
    secondServer = await startServerProcess({ storage: server.storage });
  });
  beforeEach(async () => {
    if (secondServer.child.killed) await secondServer.start();
  });
  afterAll(() => secondServer.stop());

  test('a comment crosses servers', async () => {
    const [host, viewer] = await server.createUsers(2);
    const live = await startLive(host);
    const hostChannel = await host.join(live.topic);
    const viewerChannel = await viewer.switchServer(secondServer).join(live.topic);

    await viewerChannel.push('live:comment', { text: 'From afar' });

    expect((await waitForComment(hostChannel, 'From afar')).items[0].userId).toBe(viewer.id);
  });

  test('a viewer who is connected to both is counted once', async () => {
    const [host, viewer, otherViewer] = await server.createUsers(3);
    const live = await startLive(host);
    const hostChannel = await host.join(live.topic);

    await viewer.join(live.topic);
    await viewer.switchServer(secondServer).join(live.topic);
    await otherViewer.switchServer(secondServer).join(live.topic);

    await hostChannel.waitForEvent('live:viewers', ({ viewerCount }) => viewerCount === 2);
    expect(await live.getSession()).toMatchObject({ viewerCount: 2, viewerPeak: 2 });
  });

  test('a clock step drops neither its host nor its viewers', async () => {
    const [host, viewer] = await server.createUsers(2);
    const live = await startLive(host);
    for (const user of [host, viewer]) await user.switchServer(secondServer).join(live.topic);

    await server.advanceClock(3600);

    expect(await live.getSession()).toMatchObject({ state: 'live', viewerCount: 1 });
  });

  test('its viewers and hosts are dropped after it is killed', async () => {
    const [localHost, remoteHost] = await server.createUsers(2);
    const [localLive, remoteLive] = await Promise.all([
      startLive(localHost),
      startLive(remoteHost),
    ]);
    await localHost.join(localLive.topic);
    for (const { topic } of [localLive, remoteLive])
      await remoteHost.switchServer(secondServer).join(topic);

    await secondServer.kill();
    await server.advanceClock(70);

    expect(await localLive.getSession()).toMatchObject({ state: 'live', viewerCount: 0 });
    expect(await getState(remoteLive)).toBe('ended');
  });
});
