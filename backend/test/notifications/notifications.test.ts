import { accountRoutes } from '@afterglow/contract/accounts';
import { liveRoutes } from '@afterglow/contract/live';
import { notificationRoutes } from '@afterglow/contract/notifications';
import { peopleRoutes } from '@afterglow/contract/people';
import { postRoutes } from '@afterglow/contract/posts';
import express from 'express';
import { setUpTestServer, sql, waitUntil } from '../../../test/support';
import { createHub, openDirectConversation, sendText } from '../../../test/support/chat';
import { startLive } from '../../../test/support/live';
import { acceptFollowRequest, blockUser, followUser } from '../../../test/support/people';
import { createComment, createPost, likePost } from '../../../test/support/posts';
import { createPushSender } from '../../src/adapters/pushSender';
import { drainHttpServer, listenHttp } from '../../src/http';

// The production push sender posts to this local gateway.
let gateway;
const receivedPushes = [];
beforeAll(async () => {
  gateway = await listenHttp('127.0.0.1', 0);
  gateway.on(
    'request',
    express().post('/', express.json(), ({ body, headers }, response) => {
      if (headers.authorization !== 'Bearer gateway-token') return response.sendStatus(401);
      receivedPushes.push(...body.pushes);
      response.json({ invalidTokens: ['uninstalled'] });
    }),
  );
});
afterAll(() => drainHttpServer(gateway, 0));

const server = setUpTestServer(() => ({
  adapters: {
    pushSender: createPushSender({
      PUSH_GATEWAY_URL: `http://127.0.0.1:${gateway.address().port}`,
      PUSH_GATEWAY_TOKEN: 'gateway-token',
    }),
  },
}));

function registerToken(user, token) {
  return user.call(notificationRoutes.registerPushToken, { body: { token } });
}

/** The recipient's push token is its id. */
async function createRecipientAndActor(recipientOverrides = {}) {
  const recipient = await server.createUser(recipientOverrides);
  await registerToken(recipient, recipient.id);
  return [recipient, await server.createUser()];
}

async function listPushes(token) {
  await server.waitForJobs();
  return receivedPushes.filter(push => push.token === token).map(push => push.message);
}

async function listNotifications(user) {
  await server.waitForJobs();
  return (await user.call(notificationRoutes.listNotifications)).items;
}

async function getUnreadCount(user) {
  return (await user.call(notificationRoutes.getUnreadCount)).unreadCount;
}

/** Each action returns the request that removes what it created. */
const ACTIONS_BY_PREFERENCE = {
  async likes(recipient, actor) {
    const post = await createPost(server, recipient);
    await likePost(actor, post);
    return () => recipient.http.delete(`/posts/${post.id}`);
  },
  async comments(recipient, actor) {
    const comment = await createComment(actor, await createPost(server, recipient));
    return () => actor.http.delete(`/comments/${comment.id}`);
  },
  async follows(recipient, actor) {
    await followUser(actor, recipient);
    return () => actor.http.delete(`/users/${recipient.id}/follow`);
  },
  async liveStarts(recipient, actor) {
    await followUser(recipient, actor);
    const live = await startLive(actor);
    return () => actor.http.post(`/live/${live.id}/end`);
  },
  async hubMentions(recipient, actor) {
    const hub = await createHub(actor, [recipient]);
    await sendText(actor, hub.conversationId, `Hello @${recipient.handle}`);
    return () => recipient.http.delete(`/hubs/${hub.id}/membership`);
  },
  async dms(recipient, actor) {
    await sendText(actor, (await openDirectConversation(actor, recipient)).id, 'Hello');
  },
};

describe.each(Object.entries(ACTIONS_BY_PREFERENCE))('%s', (preference, runAction) => {
  test('is pushed with its switch on', async () => {
    const [recipient, actor] = await createRecipientAndActor();
    await runAction(recipient, actor);
    expect(await listPushes(recipient.id)).toMatchObject([
      { title: expect.stringContaining(actor.displayName) },
    ]);
  });

  test('is not pushed with its switch off, which the list ignores', async () => {
    const [recipient, actor] = await createRecipientAndActor({
      notificationPrefs: { [preference]: false },
    });
    await runAction(recipient, actor);
    expect(await listPushes(recipient.id)).toEqual([]);
    expect(await listNotifications(recipient)).toHaveLength(preference === 'dms' ? 0 : 1);
  });
});

describe.each(Object.entries(ACTIONS_BY_PREFERENCE).filter(([preference]) => preference !== 'dms'))(
  'listed %s',
  (_preference, runAction) => {
    test('leave the list and the badge after a block', async () => {
      const [recipient, actor] = await createRecipientAndActor();
      await runAction(recipient, actor);
      await server.waitForJobs();
      await blockUser(recipient, actor);
      expect([await listNotifications(recipient), await getUnreadCount(recipient)]).toEqual([
        [],
        0,
      ]);
    });

    test('leave the list with their target', async () => {
      const [recipient, actor] = await createRecipientAndActor();
      const removeTarget = await runAction(recipient, actor);
      await server.waitForJobs();
      await removeTarget();
      expect(await listNotifications(recipient)).toEqual([]);
    });
  },
);

test("likes of one post are grouped, without the author's own", async () => {
  const [author, ...likers] = await server.createUsers(4);
  const post = await createPost(server, author);
  for (const user of [...likers, author]) await likePost(user, post);
  expect(await listNotifications(author)).toMatchObject([
    { kind: 'like', actorCount: 3, actor: { id: likers[2].id } },
  ]);
});

test('liking, unliking and liking again pushes once', async () => {
  const [recipient, actor] = await createRecipientAndActor();
  const post = await createPost(server, recipient);
  await likePost(actor, post);
  await server.waitForJobs();
  await actor.http.delete(`/posts/${post.id}/like`);
  await likePost(actor, post);
  expect(await listPushes(recipient.id)).toHaveLength(1);
});

test("a comment that mentions the post's author notifies them once", async () => {
  const [author, commenter] = await server.createUsers(2);
  await createComment(commenter, await createPost(server, author), `Nice, @${author.handle}`);
  expect(await listNotifications(author)).toMatchObject([{ kind: 'comment' }]);
});

test('a mention in a caption notifies the mentioned user', async () => {
  const [author, mentionedUser] = await server.createUsers(2);
  const post = await createPost(server, author, { caption: `With @${mentionedUser.handle}` });
  expect(await listNotifications(mentionedUser)).toMatchObject([
    { kind: 'mention', link: `afterglow://p/${post.id}` },
  ]);
});

test('accepting turns a follow request into a follow and notifies the requester', async () => {
  const [recipient, actor] = await createRecipientAndActor({ isPrivate: true });
  await followUser(actor, recipient);
  expect(await listNotifications(recipient)).toMatchObject([{ kind: 'followRequest' }]);
  await acceptFollowRequest(recipient, actor);
  expect(await listNotifications(recipient)).toMatchObject([{ kind: 'follow' }]);
  expect(await listNotifications(actor)).toMatchObject([{ kind: 'followAccepted' }]);
});

test('a mention in a muted hub is not pushed', async () => {
  const [recipient, actor] = await createRecipientAndActor();
  const hub = await createHub(actor, [recipient]);
  await server.db.execute(
    sql`UPDATE conversation_members SET muted = true WHERE user_id = ${recipient.id}`,
  );
  await sendText(actor, hub.conversationId, `@${recipient.handle}`);
  expect(await listPushes(recipient.id)).toEqual([]);
});

test('marking as read leaves later notifications unread', async () => {
  const [recipient, firstFollower, secondFollower] = await server.createUsers(3);
  await followUser(firstFollower, recipient);
  const [{ createdAt }] = await listNotifications(recipient);
  await followUser(secondFollower, recipient);
  await recipient.call(notificationRoutes.markRead, { body: { upTo: createdAt } });
  expect(await getUnreadCount(recipient)).toBe(1);
});

test('a live start reaches every follower across batches', async () => {
  const host = await server.createUser();
  await server.db.execute(sql`
    WITH followers AS (
      INSERT INTO users (handle, display_name, created_at)
      SELECT 'follower_' || index, 'Follower', now() FROM generate_series(1, 2500) AS index
      RETURNING id)
    INSERT INTO follows (follower_id, followee_id, state, created_at)
    SELECT id, ${host.id}, 'active', now() FROM followers`);
  const live = await startLive(host);
  await server.waitForJobs();
  expect(
    await server.db.execute(sql`SELECT FROM notifications WHERE live_session_id = ${live.id}`),
  ).toBe(2500);
});

describe('push tokens', () => {
  test("a push is in the recipient's language", async () => {
    const [recipient, actor] = await createRecipientAndActor({ language: 'fr' });
    await followUser(actor, recipient);
    expect(await listPushes(recipient.id)).toMatchObject([{ body: 'Vous suit désormais' }]);
  });

  test('signing out withdraws the token', async () => {
    const [recipient, actor] = await createRecipientAndActor();
    await recipient.call(accountRoutes.signOut);
    await followUser(actor, recipient);
    expect(await listPushes(recipient.id)).toEqual([]);
  });

  test('a token moves to the account that registered it last', async () => {
    const [recipient, actor] = await createRecipientAndActor();
    await registerToken(await server.createUser(), recipient.id);
    await followUser(actor, recipient);
    expect(await listPushes(recipient.id)).toEqual([]);
  });

  test('a token that the gateway rejects is not used again', async () => {
    const [recipient, ...followers] = await server.createUsers(3);
    await registerToken(recipient, 'uninstalled');
    for (const follower of followers) {
      await followUser(follower, recipient);
      await server.waitForJobs();
    }
    expect(await listPushes('uninstalled')).toHaveLength(1);
  });
});

function waitForChangeCount(channel, changeCount) {
  return waitUntil(() => channel.listPayloads('notifications:changed').length === changeCount);
}

test.each([
  [
    'a like is withdrawn',
    async (recipient, actor) => {
      const post = await createPost(server, recipient);
      await likePost(actor, post);
      return () => actor.call(postRoutes.unlikePost, { params: { id: post.id } });
    },
  ],
  [
    'a comment is deleted',
    async (recipient, actor) => {
      const comment = await createComment(actor, await createPost(server, recipient));
      return () => actor.call(postRoutes.deleteComment, { params: { id: comment.id } });
    },
  ],
  [
    'a live ends',
    async (recipient, actor) => {
      await followUser(recipient, actor);
      const live = await startLive(actor);
      return () => actor.call(liveRoutes.endLive, live.request);
    },
  ],
])('the badge is updated when %s', async (_description, createTarget) => {
  const [recipient, actor] = await createRecipientAndActor();
  const channel = await recipient.join(`user:${recipient.id}`);
  const removeTarget = await createTarget(recipient, actor);
  await waitForChangeCount(channel, 1);
  await removeTarget();
  await waitForChangeCount(channel, 2);
  expect(await recipient.call(notificationRoutes.getUnreadCount)).toEqual({ unreadCount: 0 });
});

test.each([
  [1, 0],
  [24, 1],
])('following again after %i hours leaves %i unread', async (elapsedHours, unreadCount) => {
  const [recipient, actor] = await createRecipientAndActor();
  await followUser(actor, recipient);
  const [{ createdAt }] = await listNotifications(recipient);
  await recipient.call(notificationRoutes.markRead, { body: { upTo: createdAt } });
  await actor.call(peopleRoutes.unfollowUser, { params: { id: recipient.id } });
  await server.advanceClock(elapsedHours * 3600);
  await followUser(actor, recipient);
  expect(await recipient.call(notificationRoutes.getUnreadCount)).toEqual({ unreadCount });
});
