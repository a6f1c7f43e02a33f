import { randomUUID } from 'node:crypto';
import { liveRoutes } from '@afterglow/contract/live';
import { peopleRoutes } from '@afterglow/contract/people';
import { SEAT_COUNT } from '@afterglow/contract/streaming';
import { setUpTestServer, waitUntil } from '../../../test/support';
import { listCommentTexts, startLive, waitForComment } from '../../../test/support/live';
import { listRecentLiveComments, roomItemEvent } from '../../src/modules/live';

const server = setUpTestServer();

async function openRoom(mode = 'video') {
  const [host, viewer] = await server.createUsers(2);
  const live = await startLive(host, { mode });
  const [hostChannel, viewerChannel] = await Promise.all(
    [host, viewer].map(user => user.join(live.topic)),
  );
  return { host, viewer, live, hostChannel, viewerChannel };
}

function expectRefusal(request, code) {
  return expect(request).rejects.toMatchObject({ code });
}

describe('comments and reactions', () => {
  test('a comment reaches the room with its author', async () => {
    const { viewer, hostChannel, viewerChannel } = await openRoom();

    await viewerChannel.push('live:comment', { text: ' Hello\nthere ' });

    const { items } = await hostChannel.waitForEvent('live:comment');
    expect(items).toMatchObject([{ text: 'Hello there', author: { handle: viewer.handle } }]);
  });

  test('the items of one tick share one event', async () => {
    const { viewer, live, hostChannel } = await openRoom();
    const gifts = [{ coins: 1 }, { coins: 50 }];
    const item = { sessionId: live.id, event: 'live:gift', authorId: viewer.id };

    await Promise.all(
      gifts.map(content =>
        server.context.bus.publish(server.db, roomItemEvent, { ...item, content }),
      ),
    );

    expect(await hostChannel.waitForEvent('live:gift')).toEqual({ items: gifts });
  });

  test('a late joiner gets only later comments', async () => {
    const { live, viewerChannel } = await openRoom();
    const lateSocket = (await server.createUser()).connectSocket();
    await viewerChannel.push('live:comment', { text: 'Earlier' });

    const lateChannel = await lateSocket.join(live.topic);
    await viewerChannel.push('live:comment', { text: 'Later' });

    await waitForComment(lateChannel, 'Later');
    expect(listCommentTexts(lateChannel)).toEqual(['Later']);
  });

  test('a repeated id is delivered once', async () => {
    const { hostChannel, viewerChannel } = await openRoom();
    const comment = { id: randomUUID(), text: 'Once' };

    const firstReply = await viewerChannel.push('live:comment', comment);
    expect(await viewerChannel.push('live:comment', comment)).toEqual(firstReply);
    await viewerChannel.push('live:comment', { text: 'Last' });

    await waitForComment(hostChannel, 'Last');
    expect(listCommentTexts(hostChannel)).toEqual(['Once', 'Last']);
  });

  test('the limit is 200 characters as people count them', async () => {
    const { viewerChannel } = await openRoom();

    await viewerChannel.push('live:comment', { text: '🇫🇷'.repeat(200) });
    await expectRefusal(
      viewerChannel.push('live:comment', { text: 'a'.repeat(201) }),
      'invalid_request',
    );
  });

  test('a comment padded with combining marks is refused', async () => {
    const { viewerChannel } = await openRoom();
    const text = `a${'\u0301'.repeat(5000)}`;

    await expectRefusal(viewerChannel.push('live:comment', { text }), 'invalid_request');
  });

  test('a block between two viewers hides their comments from each other only', async () => {
    const { viewer, live, hostChannel, viewerChannel } = await openRoom();
    const blocker = await server.createUser();
    const blockerChannel = await blocker.join(live.topic);
    await blocker.call(peopleRoutes.blockUser, { params: { id: viewer.id } });

    await viewerChannel.push('live:comment', { text: 'Blocked' });
    await blockerChannel.push('live:comment', { text: 'Blocker' });
    await hostChannel.push('live:comment', { text: 'Host' });

    const channels = [hostChannel, viewerChannel, blockerChannel];
    await Promise.all(channels.map(channel => waitForComment(channel, 'Host')));
    expect(channels.map(listCommentTexts)).toEqual([
      ['Blocked', 'Blocker', 'Host'],
      ['Blocked', 'Host'],
      ['Blocker', 'Host'],
    ]);
  });

  test('a muted viewer cannot comment, even after rejoining, until unmuted', async () => {
    const { host, viewer, live } = await openRoom();
    await host.call(liveRoutes.muteCommenter, live.buildUserRequest(viewer));
    const channel = await viewer.join(live.topic);
    await expectRefusal(channel.push('live:comment', { text: 'Hi' }), 'comments_muted');

    await host.call(liveRoutes.unmuteCommenter, live.buildUserRequest(viewer));

    expect(await channel.push('live:comment', { text: 'Hi' })).toMatchObject({ text: 'Hi' });
  });

  test("the comment rate limit covers all of a viewer's sockets", async () => {
    const { viewer, live } = await openRoom();
    const channels = await Promise.all(Array.from({ length: 4 }, () => viewer.join(live.topic)));

    const results = await Promise.allSettled(
      channels.flatMap(channel =>
        Array.from({ length: 50 }, () => channel.push('live:comment', { text: 'Hello' })),
      ),
    );

    expect(results.map(result => result.reason?.code)).toContain('rate_limited');
  });

  test('reactions reach the room as counts', async () => {
    const { hostChannel, viewerChannel } = await openRoom();

    await viewerChannel.push('live:reaction', { kind: 'fire', count: 3 });

    expect(await hostChannel.waitForEvent('live:reaction')).toEqual({ counts: { fire: 3 } });
  });

  test('comments stay available to staff for seven days', async () => {
    const { host, live, viewerChannel } = await openRoom();
    await viewerChannel.push('live:comment', { text: 'Evidence' });
    await host.call(liveRoutes.endLive, live.request);
    const listComments = () => listRecentLiveComments(server.context, server.db, live.id);
    expect(await listComments()).toMatchObject([{ text: 'Evidence' }]);

    await server.advanceClock(7 * 24 * 3600 + 1);

    expect(await listComments()).toEqual([]);
  });
});

describe('host controls', () => {
  test('a viewer can use none of them', async () => {
    const { viewer, live } = await openRoom('audio');
    const hostRoutes = Object.values(liveRoutes).filter(route => route.path.includes(':userId'));

    for (const route of hostRoutes) {
      await expectRefusal(viewer.call(route, live.buildUserRequest(viewer)), 'forbidden');
    }
  });

  test('only the host sees who is muted', async () => {
    const { host, viewer, live } = await openRoom();
    await host.call(liveRoutes.muteCommenter, live.buildUserRequest(viewer));
    const listViewers = user => user.call(liveRoutes.listViewers, { ...live.request, query: {} });

    expect((await listViewers(host)).items).toMatchObject([
      { participation: { isCommentMuted: true } },
    ]);
    expect((await listViewers(viewer)).items).toMatchObject([{ participation: null }]);
  });
});

describe('the stage', () => {
  test('the room sees a raised hand', async () => {
    const { viewer, live, hostChannel } = await openRoom('audio');

    await viewer.call(liveRoutes.raiseHand, live.request);

    expect(await hostChannel.waitForEvent('live:stage')).toMatchObject({
      raisedHands: [{ id: viewer.id }],
      raisedHandCount: 1,
    });
  });

  test('a video session has none', async () => {
    const { host, viewer, live } = await openRoom();

    await expectRefusal(viewer.call(liveRoutes.raiseHand, live.request), 'stage_unavailable');
    await expectRefusal(
      host.call(liveRoutes.inviteSpeaker, live.buildUserRequest(viewer)),
      'stage_unavailable',
    );
  });

  test('an invited listener cannot publish before accepting', async () => {
    const { host, viewer, live, viewerChannel } = await openRoom('audio');

    await host.call(liveRoutes.inviteSpeaker, live.buildUserRequest(viewer));

    await viewerChannel.waitForEvent('live:participation', ({ isInvited }) => isInvited);
    await expectRefusal(viewer.call(liveRoutes.publishLive, live.request), 'not_on_stage');
  });

  test('a declined invitation cannot be accepted later', async () => {
    const { host, viewer, live } = await openRoom('audio');
    await host.call(liveRoutes.inviteSpeaker, live.buildUserRequest(viewer));

    await viewer.call(liveRoutes.leaveStage, live.request);

    await expectRefusal(viewer.call(liveRoutes.takeSeat, live.request), 'not_invited');
  });

  test('parallel acceptances fill each free seat once', async () => {
    const { host, live } = await openRoom('audio');
    const listeners = await server.createUsers(SEAT_COUNT);
    for (const listener of listeners) {
      await listener.call(liveRoutes.joinLive, live.request);
      await host.call(liveRoutes.inviteSpeaker, live.buildUserRequest(listener));
    }

    const results = await Promise.allSettled(
      listeners.map(listener => listener.call(liveRoutes.takeSeat, live.request)),
    );

    const outcomes = results.map(result => result.value?.seat ?? result.reason.code);
    expect(outcomes.sort()).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 'stage_full']);
  });

  test('a listener who blocks a speaker no longer sees them', async () => {
    const { host, viewer, live, viewerChannel } = await openRoom('audio');
    const speaker = await server.createUser();
    await live.addSpeaker(speaker);
    await viewerChannel.waitForEvent('live:stage', ({ speakers }) => speakers.length === 2);
    const listSpeakers = () => viewerChannel.listPayloads('live:stage').at(-1).speakers;

    await viewer.call(peopleRoutes.blockUser, { params: { id: speaker.id } });

    await waitUntil(() => listSpeakers().length === 1);
    expect(listSpeakers()).toMatchObject([{ user: { id: host.id } }]);
  });
});
