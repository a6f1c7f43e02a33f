import { randomUUID } from 'node:crypto';
import { accountRoutes } from '@afterglow/contract/accounts';
import { peopleRoutes } from '@afterglow/contract/people';
import { setUpTestServer, sql } from '../../../test/support';
import {
  acceptFollowRequest,
  blockUser,
  followUser,
  getProfile,
  setSuspended,
  updateAccount,
} from '../../../test/support/people';

const server = setUpTestServer();

async function createPendingRequest() {
  const [requester, owner] = [
    await server.createUser(),
    await server.createUser({ isPrivate: true }),
  ];
  await followUser(requester, owner);
  return { requester, owner };
}

describe('profiles', () => {
  test('omit private account fields', async () => {
    const [viewer, owner] = await server.createUsers(2);
    const profile = await getProfile(viewer, owner);
    expect(peopleRoutes.getProfile.response.strict().parse(profile).handle).toBe(owner.handle);
  });

  test('resolve a mention to the longest existing handle', async () => {
    const viewer = await server.createUser({ handle: 'ana' });
    const resolveMention = () =>
      viewer.call(peopleRoutes.getProfileByHandle, { params: { handle: '@Ana.' } });
    expect((await resolveMention()).handle).toBe('ana');
    await server.createUser({ handle: 'ana.' });
    expect((await resolveMention()).handle).toBe('ana.');
  });

  test('with dmPolicy following admit only people whom the recipient follows', async () => {
    const [recipient, follower, followee] = await server.createUsers(3);
    await updateAccount(recipient, { dmPolicy: 'following' });
    await followUser(follower, recipient);
    await followUser(recipient, followee);
    expect((await getProfile(follower, recipient)).canMessage).toBe(false);
    expect((await getProfile(followee, recipient)).canMessage).toBe(true);
  });
});

describe('follows', () => {
  test('count once when repeated in parallel', async () => {
    const [follower, followee] = await server.createUsers(2);
    await Promise.all(Array.from({ length: 5 }, () => followUser(follower, followee)));
    expect(await getProfile(follower, followee)).toMatchObject({
      followState: 'active',
      followerCount: 1,
    });
  });

  test('reject the own account', async () => {
    const user = await server.createUser();
    await expect(followUser(user, user)).rejects.toMatchObject({ code: 'cannot_follow_self' });
  });

  test('reach the channel of the followee', async () => {
    const [follower, followee] = await server.createUsers(2);
    const channel = await followee.join(`user:${followee.id}`);
    await followUser(follower, followee);
    expect(await channel.waitForEvent('relationships:changed')).toEqual({});
  });

  test('are paged without repeats or gaps when timestamps are equal', async () => {
    const owner = await server.createUser({ isPrivate: true });
    const followers = await server.createUsers(5);
    await Promise.all(followers.map(follower => followUser(follower, owner)));
    await updateAccount(owner, { isPrivate: false });

    const listedIds = [];
    let cursor;
    do {
      const page = await owner.call(peopleRoutes.listFollowers, {
        params: { id: owner.id },
        query: { cursor, limit: 2 },
      });
      listedIds.push(...page.items.map(person => person.id));
      cursor = page.nextCursor;
    } while (cursor);
    expect(listedIds.sort()).toEqual(followers.map(follower => follower.id).sort());
  });

  test('are subtracted once when an account is suspended, deleted and purged', async () => {
    const [owner, purgedUser, remainingUser] = await server.createUsers(3);
    await followUser(purgedUser, owner);
    await followUser(owner, purgedUser);
    await followUser(remainingUser, owner);
    await setSuspended(server, purgedUser, true);
    await purgedUser.call(accountRoutes.deleteMe);
    await server.db.execute(sql`DELETE FROM users WHERE id = ${purgedUser.id}`);
    expect(await getProfile(owner, owner)).toMatchObject({ followerCount: 1, followingCount: 0 });
  });
});

describe('a follow request', () => {
  test('grants nothing until it is accepted', async () => {
    const { requester, owner } = await createPendingRequest();
    expect(await getProfile(requester, owner)).toMatchObject({
      followState: 'requested',
      canViewContent: false,
      followerCount: 0,
    });
    await acceptFollowRequest(owner, requester);
    expect(await getProfile(requester, owner)).toMatchObject({
      followState: 'active',
      canViewContent: true,
      followerCount: 1,
    });
  });

  test('cannot be accepted after it was withdrawn', async () => {
    const { requester, owner } = await createPendingRequest();
    await requester.call(peopleRoutes.unfollowUser, { params: { id: owner.id } });
    await expect(acceptFollowRequest(owner, requester)).rejects.toMatchObject({ status: 404 });
  });

  test('stays accepted when a late decline arrives', async () => {
    const { requester, owner } = await createPendingRequest();
    await acceptFollowRequest(owner, requester);
    await owner.call(peopleRoutes.declineFollowRequest, { params: { id: requester.id } });
    expect((await getProfile(requester, owner)).followState).toBe('active');
  });

  test('is not left pending when it races with going public', async () => {
    const owner = await server.createUser({ isPrivate: true });
    const requesters = await server.createUsers(6);
    const requests = requesters.map(requester => followUser(requester, owner));
    await Promise.all([updateAccount(owner, { isPrivate: false }), ...requests]);
    expect((await getProfile(owner, owner)).followerCount).toBe(6);
  });
});

describe('a block', () => {
  test.each(['getProfile', 'followUser', 'listFollowers', 'listFollowing', 'blockUser'])(
    'makes %s reply as for a nonexistent user',
    async routeName => {
      const [blocker, blocked] = await server.createUsers(2);
      await blockUser(blocker, blocked);
      const captureError = id =>
        blocked
          .call(peopleRoutes[routeName], { params: { id } })
          .catch(({ status, code, message }) => ({ status, code, message }));
      expect(await captureError(blocker.id)).toEqual({
        ...(await captureError(randomUUID())),
        status: 404,
      });
    },
  );

  test('leaves no follow when it races with one', async () => {
    const [blocker, ...followers] = await server.createUsers(7);
    await Promise.allSettled(
      followers.flatMap(user => [blockUser(blocker, user), followUser(user, blocker)]),
    );
    expect(
      await server.db.execute(sql`SELECT FROM follows WHERE followee_id = ${blocker.id}`),
    ).toBe(0);
  });

  test('cannot be lifted by the blocked user', async () => {
    const [blocker, blocked] = await server.createUsers(2);
    await blockUser(blocker, blocked);
    await blocked.call(peopleRoutes.unblockUser, { params: { id: blocker.id } });
    await expect(getProfile(blocked, blocker)).rejects.toMatchObject({ status: 404 });
  });

  test('is listed once, and only for the blocker', async () => {
    const [blocker, blocked] = await server.createUsers(2);
    await blockUser(blocker, blocked);
    await blockUser(blocker, blocked);
    expect((await blocker.call(peopleRoutes.listBlockedUsers)).items).toMatchObject([
      { id: blocked.id },
    ]);
    expect((await blocked.call(peopleRoutes.listBlockedUsers)).items).toEqual([]);
  });

  test('rejects the own account', async () => {
    const user = await server.createUser();
    await expect(blockUser(user, user)).rejects.toMatchObject({ code: 'cannot_block_self' });
  });
});
