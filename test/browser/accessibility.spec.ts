import { accountRoutes } from '@afterglow/contract/accounts';
import { companionRoutes } from '@afterglow/contract/companion';
import axe from 'axe-core';
import { createHub, openDirectConversation, sendText } from '../support/chat';
import { startLive } from '../support/live';
import { uploadPhoto, uploadVideo } from '../support/media';
import { followUser, setSuspended } from '../support/people';
import { createComment, createPost } from '../support/posts';
import { expect, test } from './support';

const TAB_NAMES = ['Home', 'Discover', 'Hubs', 'Profile'];
const FAILING_IMPACTS = ['serious', 'critical'];

/** Gives `member` content to show, and returns the params of each route that requires some. */
async function createRouteParams(server, member) {
  const peer = await server.createUser();
  await followUser(member, peer);
  await followUser(peer, member);
  const [photo, storyPhoto, video] = await Promise.all([
    uploadPhoto(member),
    uploadPhoto(peer, 'story'),
    uploadVideo(peer),
  ]);
  const post = await createPost(server, member, { mediaIds: [photo.id], caption: 'At #dusk' });
  const story = await createPost(server, peer, { kind: 'story', mediaIds: [storyPhoto.id] });
  const reel = await createPost(server, peer, { kind: 'reel', mediaIds: [video.id] });
  const hub = await createHub(member, [peer]);
  const conversation = await openDirectConversation(peer, member);
  const live = await startLive(peer, { mode: 'audio' });
  await peer.join(live.topic);
  await createComment(peer, post);
  await sendText(peer, hub.id, 'Welcome');
  await sendText(peer, conversation.id, 'Hello');
  await member.call(companionRoutes.sendMessage, { body: { text: 'Hello' } });

  return {
    ArchivedStory: { storyId: story.id },
    ChatPhoto: { url: photo.url, authorName: 'Friend', createdAt: post.createdAt },
    CodeEntry: { email: member.email },
    Composer: { kind: 'post' },
    ConfirmEmail: { email: member.email },
    DirectChat: { userId: peer.id },
    EditPost: { postId: post.id },
    FollowList: { userId: member.id, list: 'followers' },
    HubBans: { hubId: hub.id },
    HubChat: { hubId: hub.id },
    HubInfo: { hubId: hub.id },
    Legal: { document: 'terms' },
    LiveList: { state: 'live' },
    LiveRoom: { sessionId: live.id },
    PermissionExplanation: { permission: 'camera' },
    PostDetail: { postId: post.id, showComments: true },
    PostVideo: { postId: reel.id, mediaId: video.id },
    Reels: { postId: reel.id },
    Report: { targetType: 'user', targetId: peer.id },
    StoryViewer: { authorId: peer.id },
    TagPosts: { tag: 'dusk' },
    UserProfile: { userId: peer.id },
  };
}

function listRouteNames(page) {
  return page.evaluate(() => window.phoneControls.navigation.getRootState()?.routeNames ?? []);
}

async function showRoute(page, route) {
  await page.evaluate(async route => {
    window.phoneControls.navigation.resetRoot({ routes: [route] });
    await new Promise(requestAnimationFrame);
  }, route);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
}

async function listViolations(page) {
  const violations = await page.evaluate(
    async () => (await window.axe.run({ resultTypes: ['violations'], preload: false })).violations,
  );
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
}

test('axe finds no serious violation on any screen', async ({ server, openPhone }) => {
  test.slow();
  const [member, suspendedUser, deletedUser] = await server.createUsers(3);
  await setSuspended(server, suspendedUser, true);
  await deletedUser.call(accountRoutes.deleteMe);
  const paramsByRouteName = await createRouteParams(server, member);
  const { page } = await openPhone({ permissions: { camera: 'denied' } });
  // Injected once. AxeBuilder would parse its source again for each screen.
  await page.evaluate(axe.source);

  // Each session phase has its own navigator.
  const sessionPhases = [
    { firstRouteName: 'Welcome' },
    { firstRouteName: 'OnboardingIdentity', email: 'new@example.com' },
    { firstRouteName: 'AccountSuspended', email: suspendedUser.email },
    { firstRouteName: 'AccountDeleted', email: deletedUser.email },
    { firstRouteName: 'Tabs', email: member.email },
  ];
  for (const { firstRouteName, email } of sessionPhases) {
    if (email) await page.evaluate(email => window.phoneControls.signInWithInboxCode(email), email);
    await expect.poll(() => listRouteNames(page)).toContain(firstRouteName);
    const routes = (await listRouteNames(page)).flatMap(name =>
      name === 'Tabs'
        ? TAB_NAMES.map(screen => ({ name, params: { screen } }))
        : { name, params: paramsByRouteName[name] ?? {} },
    );
    for (const route of routes) {
      await showRoute(page, route);
      expect.soft(await listViolations(page), JSON.stringify(route)).toEqual([]);
    }
  }
});
