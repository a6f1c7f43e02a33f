import { randomUUID } from 'node:crypto';
import { accountRoutes } from '@afterglow/contract/accounts';
import { chatRoutes } from '@afterglow/contract/chat';
import { companionRoutes } from '@afterglow/contract/companion';
import { hubRoutes } from '@afterglow/contract/hubs';
import { sql, type TestServer, type TestUser } from '../../support';
import { createHub, openDirectConversation, sendText } from '../../support/chat';
import { buyCoins, sendGift } from '../../support/coins';
import { startLive } from '../../support/live';
import {
  createAudio,
  createVideo,
  uploadPhoto,
  uploadVideo,
  uploadVoice,
} from '../../support/media';
import { submitReport } from '../../support/moderation';
import { blockUser, followUser, setSuspended, updateAccount } from '../../support/people';
import { createComment, createPost, likePost } from '../../support/posts';

async function getSession(account: TestUser) {
  return { token: account.token, user: await account.call(accountRoutes.getMe) };
}

async function seedPosts(server: TestServer, member: TestUser, peer: TestUser) {
  async function publishPost(author, kind, caption, uploaders) {
    const media = await Promise.all(uploaders.map(uploadFile => uploadFile(author, kind)));
    return createPost(server, author, { kind, caption, mediaIds: media.map(({ id }) => id) });
  }
  const [carousel, reel, ownPost, archivedStory] = await Promise.all([
    publishPost(peer, 'post', 'Harbour at dusk #sunset', [uploadPhoto, uploadVideo]),
    publishPost(peer, 'reel', 'Rooftop rehearsal', [uploadVideo]),
    publishPost(member, 'post', 'First sketch', [uploadPhoto]),
    publishPost(member, 'story', 'Last week’s hike', [uploadPhoto]),
    publishPost(peer, 'story', 'Backstage', [uploadVideo]),
    publishPost(peer, 'voice', 'A new chorus', [uploadVoice]),
  ]);
  await server.db.execute(sql`
    UPDATE posts
    SET created_at = created_at - interval '7 days', expires_at = expires_at - interval '7 days'
    WHERE id = ${archivedStory.id}`);
  await likePost(peer, ownPost);
  await createComment(peer, carousel, 'Taken from the pier');
  return { carousel, reel, ownPost, archivedStory };
}

async function seedChats(server: TestServer, member: TestUser, peer: TestUser) {
  const bannedUser = await server.createUser({ displayName: 'Banned member' });
  const hub = await createHub(member, [peer, bannedUser], {
    name: 'Night synths',
    rules: 'Credit your samples',
  });
  await member.call(hubRoutes.banHubMember, { params: { id: hub.id, userId: bannedUser.id } });

  const pinnedMessage = await sendText(member, hub.id, 'Read the rules first');
  await member.call(chatRoutes.pinMessage, { params: { id: pinnedMessage.id } });
  const [photo, voice] = await Promise.all([uploadPhoto(peer, 'chat'), uploadVoice(peer, 'chat')]);
  const photoMessage = await sendText(peer, hub.id, '', { kind: 'image', mediaId: photo.id });
  await sendText(peer, hub.id, '', { kind: 'voice', mediaId: voice.id });
  await sendText(peer, hub.id, 'Who is playing tonight?', { replyToId: pinnedMessage.id });

  const conversation = await openDirectConversation(peer, member);
  await sendText(peer, conversation.id, 'See you at eight');
  return { hub, photoMessage };
}

async function seedLive(server: TestServer, setup) {
  const host = await server.createUser();
  const live = await startLive(host, setup);
  // The session ends a minute after its host has disconnected.
  await host.join(live.topic);
  return live.session;
}

async function seedInactiveSessions(server: TestServer) {
  const [suspendedUser, deletedUser] = await server.createUsers(2);
  await setSuspended(server, suspendedUser, true);
  await deletedUser.call(accountRoutes.deleteMe);
  return {
    onboarding: await server.anonymous.signIn('onboarding@example.com'),
    suspended: await server.anonymous.signIn(suspendedUser.email),
    deleted: await server.anonymous.signIn(deletedUser.email),
  };
}

/** Gives every screen content to show. Both platforms' tests share it and run concurrently. */
export async function seedFixtures(server: TestServer) {
  const [member, peer, requester, blockedUser, iosAuthor, androidAuthor] = await Promise.all(
    ['Member', 'Friend', 'Requester', 'Blocked member', 'iOS author', 'Android author'].map(
      displayName => server.createUser({ displayName }),
    ),
  );
  await followUser(member, peer);
  await followUser(peer, member);
  await updateAccount(member, { isPrivate: true, bio: 'Draws on trains' });
  await followUser(requester, member);
  await submitReport(member, 'user', blockedUser.id, { note: 'Sends the same link daily' });
  await blockUser(member, blockedUser);
  await member.call(companionRoutes.sendMessage, {
    body: { id: randomUUID(), text: 'What should I draw next?' },
  });

  const [posts, chats, videoLive, audioLive, inactiveSessions, video, audio] = await Promise.all([
    seedPosts(server, member, peer),
    seedChats(server, member, peer),
    seedLive(server, { title: 'Studio tour', mode: 'video' }),
    seedLive(server, { title: 'Open mic', mode: 'audio' }),
    seedInactiveSessions(server),
    createVideo(),
    createAudio(),
  ]);
  await buyCoins(member);
  await sendGift(member, videoLive, 'spark');
  await server.waitForJobs();

  return {
    serverUrl: server.url,
    sessions: { member: await getSession(member), ...inactiveSessions },
    /** For tests that create content, so that the platforms do not affect each other. */
    authorSessions: { ios: await getSession(iosAuthor), android: await getSession(androidAuthor) },
    peerId: peer.id,
    ...posts,
    ...chats,
    videoLive,
    audioLive,
    fileContents: { video: video.toString('base64'), audio: audio.toString('base64') },
  };
}
