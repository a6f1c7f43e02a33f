import { createHmac, randomUUID } from 'node:crypto';
import { jest } from '@jest/globals';
import { createEdgeToken } from '../../src/relay/protocol';
import {
  postOffer,
  RELAY_SECRET,
  setUpStreamingServer,
  TestPublisher,
  TestViewer,
} from './support';

const MAX_VIEWER_COUNT = 4;
const TURN_URL = 'turn:127.0.0.1:3478';
const TURN_SECRET = 'turn-secret-for-tests';
const server = setUpStreamingServer(() => ({
  RELAY_MAX_VIEWERS: String(MAX_VIEWER_COUNT),
  TURN_URLS: TURN_URL,
  TURN_SECRET,
}));

afterEach(() => {
  server.clockOffsetMs = 0;
  jest.restoreAllMocks();
});

describe('a stream token', () => {
  const invalidToken = { code: 'invalid_stream_token' };

  test('expires after a minute', async () => {
    const grant = await server.createRoom('video').issueGrant('viewer');
    server.clockOffsetMs = 61_000;
    await expect(TestViewer.connect(grant)).rejects.toMatchObject(invalidToken);
  });

  test('of a viewer cannot publish', async () => {
    const room = server.createRoom('video');
    const userId = randomUUID();
    const grant = await room.issueGrant('publisher', { userId });
    const { token } = await room.issueGrant('viewer', { userId });
    await expect(TestPublisher.connect({ ...grant, token })).rejects.toMatchObject(invalidToken);
  });

  test('opens no other room', async () => {
    const userId = randomUUID();
    const grant = await server.createRoom('video').issueGrant('viewer', { userId });
    const { token } = await server.createRoom('video').issueGrant('viewer', { userId });
    await expect(TestViewer.connect({ ...grant, token })).rejects.toMatchObject(invalidToken);
  });

  test('is refused without its signature', async () => {
    const grant = await server.createRoom('video').issueGrant('viewer');
    const token = grant.token.replace(/[^.]+$/, '');
    await expect(TestViewer.connect({ ...grant, token })).rejects.toMatchObject(invalidToken);
  });

  test('is refused once its user has lost access', async () => {
    const room = server.createRoom('video');
    const userId = randomUUID();
    const grant = await room.issueGrant('viewer', { userId });
    server.rooms.setAccess({ roomId: room.id, userId, role: 'viewer' }, null);
    await expect(TestViewer.connect(grant)).rejects.toMatchObject({ code: 'stream_access_denied' });
  });
});

describe('disconnecting', () => {
  test('a removal that commits during the offer leaves no session', async () => {
    const room = server.createRoom('video');
    jest
      .spyOn(server.rooms, 'findAccess')
      .mockResolvedValueOnce({ mode: 'video' })
      .mockResolvedValueOnce(null);
    await expect(room.play()).rejects.toMatchObject({ code: 'stream_access_denied' });
    expect(await room.getRelayLoad()).toMatchObject({ sessionCount: 0 });
  });

  test('removing a user closes all of their sessions and no other', async () => {
    const room = server.createRoom('audio');
    const userId = randomUUID();
    await room.play();
    await Promise.all([room.play({ userId }), room.play({ userId }), room.publish({ userId })]);

    await server.streaming.removeUser(room.id, userId);

    expect(await room.getRelayLoad()).toMatchObject({ sessionCount: 1 });
  });

  test('closing a room closes all of its sessions and no other', async () => {
    const room = server.createRoom('video');
    await server.createRoom('video').publish();
    await Promise.all([room.publish(), room.play()]);

    await server.streaming.closeRoom(room.id);

    expect(await room.getRelayLoad()).toMatchObject({ sessionCount: 1 });
  });

  test('DELETE drops a viewer before it replies', async () => {
    const room = server.createRoom('video');
    const viewer = await room.play();
    await viewer.deleteSession();
    expect(await room.getRelayLoad()).toMatchObject({ sessionCount: 0 });
  });
});

describe('a full relay', () => {
  async function startFullRoom() {
    const room = server.createRoom('audio');
    const viewerIds = Array.from({ length: MAX_VIEWER_COUNT }, () => randomUUID());
    const viewers = await Promise.all(viewerIds.map(userId => room.play({ userId })));
    const hostId = randomUUID();
    const host = await room.publish({ userId: hostId });
    return { room, viewers, viewerIds, host, hostId };
  }

  test('refuses a further viewer', async () => {
    const { room } = await startFullRoom();
    await expect(room.play()).rejects.toMatchObject({
      code: 'room_full',
      message: 'This room is full.',
    });
  });

  test('admits a viewer when another has left', async () => {
    const { room, viewers, host } = await startFullRoom();
    await viewers[0].deleteSession();
    expect(await (await room.play()).waitForAudio(0)).toMatchObject({ publisherName: host.name });
  });

  test('lets a viewer reconnect in place of their previous session', async () => {
    const { room, viewerIds } = await startFullRoom();
    await room.play({ userId: viewerIds[0] });
    expect(await room.getRelayLoad()).toMatchObject({ sessionCount: MAX_VIEWER_COUNT + 1 });
  });

  test('lets a speaker listen', async () => {
    const { room, hostId } = await startFullRoom();
    await room.play({ userId: hostId });
    expect(await room.getRelayLoad()).toMatchObject({ sessionCount: MAX_VIEWER_COUNT + 2 });
  });

  test('cannot be caused by one account', async () => {
    const room = server.createRoom('video');
    const userId = randomUUID();
    for (let count = 0; count <= MAX_VIEWER_COUNT; count++) await room.play({ userId });
    expect(await room.getRelayLoad()).toMatchObject({ sessionCount: 3 });
  });
});

describe('the control port', () => {
  test('refuses a command without the relay secret', async () => {
    const room = server.createRoom('video');
    await room.publish();
    const url = `${await room.findRelayUrl()}/commands/closeRoom`;
    const response = await fetch(url, {
      method: 'POST',
      body: JSON.stringify({ roomId: room.id }),
    });
    expect(response.status).toBe(401);
  });

  test('refuses the edge token of another room', async () => {
    const room = server.createRoom('video');
    await room.publish();
    const url = `${await room.findRelayUrl()}/rooms/${room.id}/whep`;
    const token = createEdgeToken(RELAY_SECRET, randomUUID());
    const response = await postOffer(
      { url, token, iceServers: [] },
      new TestViewer().createOffer(),
    );
    expect(response.status).toBe(401);
  });
});

test('a grant carries coturn credentials that expire within an hour', async () => {
  const userId = randomUUID();
  const { iceServers } = await server.createRoom('video').issueGrant('viewer', { userId });

  const expirySeconds = Number.parseInt(iceServers[0].username);
  const username = `${expirySeconds}:${userId}`;
  const credential = createHmac('sha1', TURN_SECRET).update(username).digest('base64');
  expect(iceServers).toEqual([{ urls: [TURN_URL], username, credential }]);
  expect(Math.ceil((expirySeconds - Date.now() / 1000) / 3600)).toBe(1);
});
