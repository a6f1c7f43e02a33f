import { accountRoutes } from '@afterglow/contract/accounts';
import { setUpTestServer } from '../../../test/support';
import { hashToken, resolveMentions, setAccountSuspension } from '../../src/modules/accounts';
import { findSession } from '../../src/modules/accounts/sessionLoader';

const DAY_SECONDS = 86_400;
const server = setUpTestServer();

function suspendUser(user) {
  return server.db.runTransaction(transaction =>
    setAccountSuspension(server.context, transaction, user.id, 'Spam'),
  );
}

describe('onboarding', () => {
  test('normalizes a handle typed with @, capitals and spaces', async () => {
    const user = await server.createUser({ handle: ' @First.User ' });
    expect(await user.call(accountRoutes.getMe)).toMatchObject({
      handle: 'first.user',
      isOnboarded: true,
    });
  });

  test.each([[['music', 'art']], [['music', 'art', 'art']]])(
    'rejects the interests %j',
    async interests => {
      await expect(server.createUser({ interests })).rejects.toMatchObject({
        fields: [{ path: 'interests' }],
      });
    },
  );

  test('gives a handle to one of two parallel requests', async () => {
    const results = await Promise.allSettled(
      [1, 2].map(() => server.createUser({ handle: 'contested' })),
    );
    expect(results.map(result => result.reason?.code).sort()).toEqual(['handle_taken', undefined]);
  });

  test("reports another user's handle as unavailable", async () => {
    const [owner, user] = await server.createUsers(2);
    const params = { handle: owner.handle.toUpperCase() };
    expect(await user.call(accountRoutes.checkHandle, { params })).toEqual({ isAvailable: false });
  });

  test('is required for member routes', async () => {
    const user = await server.signIn('not.onboarded@example.com');
    await expect(user.call(accountRoutes.listSessions)).rejects.toMatchObject({
      code: 'onboarding_required',
    });
  });
});

describe('PATCH /me', () => {
  test('keeps the notification switches that the request omits', async () => {
    const user = await server.createUser({ notificationPrefs: { dms: false } });
    const updated = await user.call(accountRoutes.updateMe, {
      body: { notificationPrefs: { likes: false } },
    });
    expect(updated.notificationPrefs).toMatchObject({ dms: false, likes: false, follows: true });
  });

  test('ignores coinBalance', async () => {
    const user = await server.createUser();
    expect(
      (await user.call(accountRoutes.updateMe, { body: { coinBalance: 500 } })).coinBalance,
    ).toBe(0);
  });

  test('stores a bio of 160 flag emoji', async () => {
    const user = await server.createUser();
    const bio = '🇨🇦'.repeat(160);
    expect((await user.call(accountRoutes.updateMe, { body: { bio } })).bio).toBe(bio);
  });
});

test('a confirmed e-mail change moves sign-in to the new address', async () => {
  const user = await server.createUser();
  const email = 'changed@example.com';
  await user.call(accountRoutes.requestEmailChange, { body: { email } });
  await user.call(accountRoutes.changeEmail, {
    body: { email, code: await user.readLatestEmailCode(email) },
  });
  expect((await server.signIn(email)).id).toBe(user.id);
});

test('a mention with a trailing dot prefers the handle that has the dot', async () => {
  const handles = ['dotted', 'dotted.', 'plain'];
  const [author] = await Promise.all(handles.map(handle => server.createUser({ handle })));
  const mentions = await resolveMentions(server.db, author.id, 'thanks @dotted. and @plain.');
  expect(mentions.map(mention => mention.handle).sort()).toEqual(['dotted.', 'plain']);
});

describe('sessions', () => {
  test('concurrent lookups each return the session of their own token', async () => {
    const [firstUser, secondUser] = await server.createUsers(2);
    const tokens = [secondUser.token, 'unknown', firstUser.token, secondUser.token];

    const sessions = await Promise.all(
      tokens.map(token => findSession(server.db, hashToken(token))),
    );

    expect(sessions).toMatchObject([
      { userId: secondUser.id },
      null,
      { userId: firstUser.id },
      { userId: secondUser.id },
    ]);
  });

  test('signing out revokes only that token', async () => {
    const firstDevice = await server.createUser();
    const secondDevice = await server.signIn(firstDevice.email);
    await firstDevice.call(accountRoutes.signOut);
    await firstDevice.http.get('/me').expect(401);
    await secondDevice.http.get('/me').expect(200);
  });

  test('signing out closes the socket', async () => {
    const user = await server.createUser();
    const channel = await user.join(`user:${user.id}`);
    await user.call(accountRoutes.signOut);
    await expect(channel.waitForEvent('phx_error')).resolves.toBeDefined();
  });

  test("a user cannot revoke another user's session", async () => {
    const [owner, user] = await server.createUsers(2);
    const { items } = await owner.call(accountRoutes.listSessions);
    await user.http.delete(`/me/sessions/${items[0].id}`).expect(404);
  });

  test('a session expires after 90 days without use', async () => {
    const [activeUser, idleUser] = await server.createUsers(2);
    await server.advanceClock(50 * DAY_SECONDS);
    await activeUser.call(accountRoutes.getMe);
    await server.advanceClock(50 * DAY_SECONDS);
    await activeUser.http.get('/me').expect(200);
    await idleUser.http.get('/me').expect(401);
  });
});

describe('deletion and suspension', () => {
  test('deleting the account revokes its tokens', async () => {
    const user = await server.createUser();
    await user.call(accountRoutes.deleteMe);
    await user.http.get('/me').expect(401);
  });

  test('signing in again allows restoring the account', async () => {
    const user = await server.createUser();
    await user.call(accountRoutes.deleteMe);
    const returningUser = await server.signIn(user.email);
    expect(await returningUser.call(accountRoutes.restoreMe)).toMatchObject({
      id: user.id,
      status: 'active',
    });
  });

  test('a suspension outlasts deleting and restoring', async () => {
    const user = await server.createUser();
    await suspendUser(user);
    await user.call(accountRoutes.deleteMe);
    const returningUser = await server.signIn(user.email);
    expect(await returningUser.call(accountRoutes.restoreMe)).toMatchObject({
      status: 'suspended',
      suspensionReason: 'Spam',
    });
  });

  test('a suspended user cannot edit the profile through onboarding', async () => {
    const user = await server.createUser();
    await suspendUser(user);
    const body = { handle: 'renamed', displayName: 'Renamed', interests: ['art', 'film', 'pets'] };
    await expect(user.call(accountRoutes.completeOnboarding, { body })).rejects.toMatchObject({
      code: 'account_suspended',
    });
  });
});
