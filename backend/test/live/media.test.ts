import { accountRoutes } from '@afterglow/contract/accounts';
import { hubRoutes } from '@afterglow/contract/hubs';
import { liveRoutes } from '@afterglow/contract/live';
import { consoleRoutes } from '@afterglow/contract/moderation';
import { peopleRoutes } from '@afterglow/contract/people';
import { HOST_SEAT } from '@afterglow/contract/streaming';
import { jest } from '@jest/globals';
import { setUpTestServer, sql, waitUntil } from '../../../test/support';
import { createHub } from '../../../test/support/chat';
import { startLive } from '../../../test/support/live';
import { createStaff } from '../../../test/support/moderation';
import { setAccountSuspension } from '../../src/modules/accounts';
import { revokeStaffRole } from '../../src/modules/moderation';
import { TestPeer, TestPublisher, TestViewer } from '../relay/support';

const AUDIO = { mode: 'audio' };
const server = setUpTestServer();
afterEach(TestPeer.closeAll);

async function startPublishedLive(host, setup = {}) {
  const live = await startLive(host, { ...AUDIO, ...setup });
  const publisher = await TestPublisher.connect(live.stream, AUDIO);
  return { live, publisher };
}

async function connectListener(user, live) {
  const { stream: grant } = await user.call(liveRoutes.joinLive, live.request);
  const peer = await TestViewer.connect(grant, AUDIO);
  await peer.waitForAudio(HOST_SEAT);
  return { grant, peer };
}

/** A listener who keeps their access when the host goes private. */
async function connectFollower(live) {
  const follower = await server.createUser();
  await server.db.execute(sql`
    INSERT INTO follows (follower_id, followee_id, state, created_at)
    VALUES (${follower.id}, ${live.session.hostId}, 'active', now())`);
  return connectListener(follower, live);
}

/** Counts the `packets` that arrive while `referencePeer` gets ten, after those in flight. */
async function countNewPackets(packets, referencePeer) {
  await referencePeer.waitForAudio(HOST_SEAT, 10);
  const initialCount = packets.length;
  await referencePeer.waitForAudio(HOST_SEAT, 10);
  return packets.length - initialCount;
}

function waitForSilence(packets, referencePeer) {
  return waitUntil(async () => (await countNewPackets(packets, referencePeer)) === 0);
}

function makeAccountPrivate(user) {
  return user.call(accountRoutes.updateMe, { body: { isPrivate: true } });
}

const REVOCATIONS = {
  'a removal': ({ host, viewer, live }) =>
    host.call(liveRoutes.removeViewer, live.buildUserRequest(viewer)),
  'a block by the host': ({ host, viewer }) =>
    host.call(peopleRoutes.blockUser, { params: { id: viewer.id } }),
  'a block of the host': ({ host, viewer }) =>
    viewer.call(peopleRoutes.blockUser, { params: { id: host.id } }),
  'the host going private': ({ host }) => makeAccountPrivate(host),
  'a suspension': ({ viewer }) =>
    server.db.runTransaction(transaction =>
      setAccountSuspension(server.context, transaction, viewer.id, 'spam'),
    ),
};

test.each(Object.entries(REVOCATIONS))(
  '%s cuts media and channel, and voids the token',
  async (_name, revokeAccess) => {
    const [host, viewer] = await server.createUsers(2);
    const { live } = await startPublishedLive(host);
    const follower = await connectFollower(live);
    const { grant, peer } = await connectListener(viewer, live);
    const channel = await viewer.join(live.topic);

    await revokeAccess({ host, viewer, live });

    await channel.waitForEvent('phx_error');
    await waitForSilence(peer.audioPacketsBySeat[HOST_SEAT], follower.peer);
    await expect(TestViewer.connect(grant, AUDIO)).rejects.toMatchObject({
      code: 'stream_access_denied',
    });
  },
);

test('the end of a session cuts its media and voids its tokens', async () => {
  const [host, otherHost, viewer] = await server.createUsers(3);
  const { live } = await startPublishedLive(host);
  const reference = await connectListener(viewer, (await startPublishedLive(otherHost)).live);
  const { peer } = await connectListener(viewer, live);

  await host.call(liveRoutes.endLive, live.request);

  await waitForSilence(peer.audioPacketsBySeat[HOST_SEAT], reference.peer);
  await expect(TestPublisher.connect(live.stream, AUDIO)).rejects.toMatchObject({
    code: 'stream_access_denied',
  });
});

describe('in a hub', () => {
  test('the host must be a member', async () => {
    const [host, owner] = await server.createUsers(2);
    const hub = await createHub(owner);

    await expect(startLive(host, { hubId: hub.id })).rejects.toMatchObject({
      code: 'live_hub_not_joined',
    });
  });

  test("a removed member's session leaves the hub", async () => {
    const [owner, host] = await server.createUsers(2);
    const hub = await createHub(owner, [host]);
    await startLive(host, { hubId: hub.id });

    await owner.call(hubRoutes.banHubMember, { params: { id: hub.id, userId: host.id } });

    const { items } = await owner.call(liveRoutes.listLives, { query: { hubId: hub.id } });
    expect(items).toEqual([]);
  });

  test('a scheduled session can start after its host left the hub', async () => {
    const [owner, host] = await server.createUsers(2);
    const hub = await createHub(owner, [host]);
    const scheduledAt = new Date(server.context.clock.now().getTime() + 3_600_000).toISOString();
    const { id } = await host.call(liveRoutes.scheduleLive, {
      body: { ...AUDIO, title: 'Later', hubId: hub.id, scheduledAt },
    });
    await host.call(hubRoutes.leaveHub, { params: { id: hub.id } });

    const { session } = await host.call(liveRoutes.startScheduledLive, { params: { id } });

    expect(session).toMatchObject({ state: 'live', hubId: null });
  });

  test("a member hears a private account's session until they leave the hub", async () => {
    const [host, member] = await server.createUsers(2);
    const hub = await createHub(host, [member]);
    await makeAccountPrivate(host);
    const { live } = await startPublishedLive(host, { hubId: hub.id });
    const follower = await connectFollower(live);
    const { peer } = await connectListener(member, live);

    await member.call(hubRoutes.leaveHub, { params: { id: hub.id } });

    await waitForSilence(peer.audioPacketsBySeat[HOST_SEAT], follower.peer);
    await expect(member.call(liveRoutes.joinLive, live.request)).rejects.toMatchObject({
      status: 404,
    });
  });
});

test.each(['muteSpeaker', 'removeSpeaker'])(
  '%s silences a speaker who keeps sending',
  async routeName => {
    const [host, speaker] = await server.createUsers(2);
    const { live } = await startPublishedLive(host);
    const { peer } = await connectFollower(live);
    const { seat } = await live.addSpeaker(speaker);
    const { stream } = await speaker.call(liveRoutes.publishLive, live.request);
    await TestPublisher.connect(stream, AUDIO);
    await peer.waitForAudio(seat);

    await host.call(liveRoutes[routeName], live.buildUserRequest(speaker));

    expect(await countNewPackets(peer.audioPacketsBySeat[seat], peer)).toBe(0);
  },
);

describe('a block between a speaker and a listener', () => {
  let speaker, listener, live, seat;
  beforeEach(async () => {
    [speaker, listener] = await server.createUsers(2);
    ({ live } = await startPublishedLive(await server.createUser()));
    ({ seat } = await live.addSpeaker(speaker));
    const { stream } = await speaker.call(liveRoutes.publishLive, live.request);
    await TestPublisher.connect(stream, AUDIO);
  });

  const blockListener = () => speaker.call(peopleRoutes.blockUser, { params: { id: listener.id } });

  test('stops the sound that the listener is playing', async () => {
    const { peer } = await connectListener(listener, live);
    await peer.waitForAudio(seat);
    await blockListener();
    await expect(waitForSilence(peer.audioPacketsBySeat[seat], peer)).resolves.toBe(true);
  });

  test('withholds the sound from a later connection', async () => {
    await blockListener();
    const { peer } = await connectListener(listener, live);
    expect(await countNewPackets(peer.audioPacketsBySeat[seat], peer)).toBe(0);
  });

  test('returns the sound when it is removed', async () => {
    await blockListener();
    const { peer } = await connectListener(listener, live);
    await speaker.call(peopleRoutes.unblockUser, { params: { id: listener.id } });
    await expect(peer.waitForAudio(seat)).resolves.toBeDefined();
  });
});

test("staff can play a private account's session without being counted", async () => {
  const host = await server.createUser();
  await makeAccountPrivate(host);
  const { live, publisher } = await startPublishedLive(host);

  const staff = await createStaff(server);
  const { stream } = await staff.call(consoleRoutes.watchLive, live.request);
  const observer = await TestViewer.connect(stream, AUDIO);

  expect((await observer.waitForAudio(HOST_SEAT)).publisherName).toBe(publisher.name);
  expect((await live.getSession()).viewerCount).toBe(0);
});

const STAFF_SESSION_TERMINATIONS = {
  'revoking the staff role': ({ account }) => revokeStaffRole(server.context, account.email),
  'signing out of the console': ({ staff }) => staff.call(consoleRoutes.signOutStaff),
  'deleting the staff account': ({ account }) => account.http.delete('/me').expect(200),
};

test.each(Object.entries(STAFF_SESSION_TERMINATIONS))(
  '%s cuts the watched media and voids its token',
  async (_name, endStaffSession) => {
    const [host, account] = await server.createUsers(2);
    const staff = await createStaff(server, account.email);
    const { live } = await startPublishedLive(host);
    const follower = await connectFollower(live);
    const { stream: grant } = await staff.call(consoleRoutes.watchLive, live.request);
    const observer = await TestViewer.connect(grant, AUDIO);
    await observer.waitForAudio(HOST_SEAT);

    await endStaffSession({ account, staff });
    await server.advanceClock(1);

    await expect(TestViewer.connect(grant, AUDIO)).rejects.toMatchObject({
      code: 'stream_access_denied',
    });
    await waitForSilence(observer.audioPacketsBySeat[HOST_SEAT], follower.peer);
  },
);

describe('a host without a socket', () => {
  test('stays live while their media arrives', async () => {
    const { live } = await startPublishedLive(await server.createUser());

    await server.advanceClock(70);

    expect((await live.getSession()).state).toBe('live');
  });

  test('is recorded as present by every sweep, so the timeout never starts early', async () => {
    const { live } = await startPublishedLive(await server.createUser());
    await server.advanceClock(10);
    const sweepRequestedAt = server.context.clock.now();

    await server.advanceClock(0);

    const { hostSeenAt } = await server.db.queryOne(
      sql`SELECT host_seen_at FROM live_sessions WHERE id = ${live.id}`,
    );
    expect(Date.parse(hostSeenAt)).toBeGreaterThanOrEqual(sweepRequestedAt.getTime());
  });

  test('is timed out from the moment their media stops', async () => {
    const host = await server.createUser();
    const { live, publisher } = await startPublishedLive(host);
    await connectFollower(live);

    jest.spyOn(publisher, 'sendPayload').mockImplementation(() => {});
    await server.advanceClock(70);

    expect((await live.getSession()).state).toBe('ended');
  });
});
