import { accountRoutes } from '@afterglow/contract/accounts';
import { liveRoutes, liveSessionSchema, MAX_SCHEDULED_LIVE_COUNT } from '@afterglow/contract/live';
import { peopleRoutes } from '@afterglow/contract/people';
import { setUpTestServer } from '../../../test/support';
import { startLive } from '../../../test/support/live';
import { addMilliseconds, HOUR_MS } from '../../src/clock';
import { endLive, liveStartedEvent } from '../../src/modules/live';

const server = setUpTestServer();

function scheduleLive(host, hoursFromNow = 1) {
  const scheduledAt = addMilliseconds(server.context.clock.now(), hoursFromNow * HOUR_MS);
  return host.call(liveRoutes.scheduleLive, {
    body: { title: 'Later', mode: 'audio', scheduledAt: scheduledAt.toISOString() },
  });
}

async function listSessionIds(viewer, query = {}) {
  const page = await viewer.call(liveRoutes.listLives, { query });
  return page.items.map(session => session.id);
}

describe('starting and ending', () => {
  test('the host gets a WHIP address and a viewer a WHEP address', async () => {
    const [host, viewer] = await server.createUsers(2);
    const live = await startLive(host);
    const { stream } = await viewer.call(liveRoutes.joinLive, live.request);

    expect(live.stream.url).toMatch(/\/whip$/);
    expect(stream.url).toMatch(/\/whep$/);
  });

  test('a session holds exactly the fields of the contract', async () => {
    const { session } = await startLive(await server.createUser());

    expect(liveSessionSchema.strict().parse(session).state).toBe('live');
  });

  test('parallel starts create one session and emit one event', async () => {
    const host = await server.createUser();
    const startedIds = [];
    server.context.events.subscribe(liveStartedEvent, async (_transaction, event) => {
      if (event.hostId === host.id) startedIds.push(event.sessionId);
    });

    const results = await Promise.allSettled([1, 2, 3].map(() => startLive(host)));

    expect(results.flatMap(result => result.reason?.code ?? [])).toEqual([
      'already_live',
      'already_live',
    ]);
    expect(await listSessionIds(host, { hostId: host.id })).toEqual(startedIds);
  });

  test('only the host can end a session', async () => {
    const [host, viewer] = await server.createUsers(2);
    const live = await startLive(host);

    await expect(viewer.call(liveRoutes.endLive, live.request)).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  test('an ended session reports its peak and its comment count', async () => {
    const [host, first, second] = await server.createUsers(3);
    const live = await startLive(host);
    const [channel] = await Promise.all([first, second, host].map(user => user.join(live.topic)));
    await channel.push('live:comment', { text: 'Hello' });
    await channel.leave();

    expect(await host.call(liveRoutes.endLive, live.request)).toMatchObject({
      state: 'ended',
      endReason: 'host',
      viewerPeak: 2,
      commentCount: 1,
    });
  });

  test('an ended session refuses joins', async () => {
    const [host, viewer] = await server.createUsers(2);
    const live = await startLive(host);
    await host.call(liveRoutes.endLive, live.request);

    const expectedError = { code: 'live_ended' };
    await expect(viewer.call(liveRoutes.joinLive, live.request)).rejects.toMatchObject(
      expectedError,
    );
    await expect(viewer.join(live.topic)).rejects.toMatchObject(expectedError);
  });

  test('ending again keeps the first reason', async () => {
    const host = await server.createUser();
    const live = await startLive(host);
    await server.db.runTransaction(transaction =>
      endLive(server.context, transaction, live.id, 'moderation'),
    );

    expect((await host.call(liveRoutes.endLive, live.request)).endReason).toBe('moderation');
  });

  test("deleting the host's account ends the session", async () => {
    const [host, viewer] = await server.createUsers(2);
    const live = await startLive(host);
    const channel = await viewer.join(live.topic);

    await host.http.delete('/me');

    expect(await channel.waitForEvent('live:ended')).toMatchObject({ state: 'ended' });
  });
});

describe('visibility', () => {
  test("a private account's session is listed only for its followers", async () => {
    const [host, follower, unrelatedUser] = await server.createUsers(3);
    await follower.call(peopleRoutes.followUser, { params: { id: host.id } });
    await host.call(accountRoutes.updateMe, { body: { isPrivate: true } });
    const live = await startLive(host);

    expect(await listSessionIds(follower)).toContain(live.id);
    expect(await listSessionIds(unrelatedUser)).not.toContain(live.id);
  });

  test('a blocked user gets 404 for the session', async () => {
    const [host, viewer] = await server.createUsers(2);
    const live = await startLive(host);
    await host.call(peopleRoutes.blockUser, { params: { id: viewer.id } });

    for (const route of [liveRoutes.getLive, liveRoutes.joinLive]) {
      await expect(viewer.call(route, live.request)).rejects.toMatchObject({ status: 404 });
    }
  });
});

describe('scheduled sessions', () => {
  test('they are paged soonest first', async () => {
    const host = await server.createUser();
    const laterLive = await scheduleLive(host, 5);
    const earlierLive = await scheduleLive(host, 2);
    const query = { state: 'scheduled', hostId: host.id, limit: 1 };

    const firstPage = await host.call(liveRoutes.listLives, { query });

    expect(firstPage.items).toEqual([earlierLive]);
    expect(await listSessionIds(host, { ...query, cursor: firstPage.nextCursor })).toEqual([
      laterLive.id,
    ]);
  });

  test('one can be joined only after its host starts it', async () => {
    const [host, viewer] = await server.createUsers(2);
    const request = { params: { id: (await scheduleLive(host)).id } };
    await expect(viewer.call(liveRoutes.joinLive, request)).rejects.toMatchObject({
      code: 'live_not_started',
    });

    await host.call(liveRoutes.startScheduledLive, request);

    expect((await viewer.call(liveRoutes.joinLive, request)).session.state).toBe('live');
  });

  test('a cancelled one cannot be started', async () => {
    const host = await server.createUser();
    const request = { params: { id: (await scheduleLive(host)).id } };
    await host.call(liveRoutes.endLive, request);

    await expect(host.call(liveRoutes.startScheduledLive, request)).rejects.toMatchObject({
      code: 'live_ended',
    });
  });

  test.each([-1, 31 * 24])('a start in %d hours is refused', async hoursFromNow => {
    await expect(scheduleLive(await server.createUser(), hoursFromNow)).rejects.toMatchObject({
      code: 'invalid_schedule_time',
    });
  });

  test('their number is limited per host', async () => {
    const host = await server.createUser();
    for (let index = 0; index < MAX_SCHEDULED_LIVE_COUNT; index++) await scheduleLive(host);

    await expect(scheduleLive(host)).rejects.toMatchObject({ code: 'too_many_scheduled_lives' });
  });

  test('one that is two hours overdue is cancelled', async () => {
    const host = await server.createUser();
    const { id } = await scheduleLive(host);

    await server.advanceClock(3 * 3600 + 60);

    expect((await host.call(liveRoutes.getLive, { params: { id } })).endReason).toBe('cancelled');
  });
});
