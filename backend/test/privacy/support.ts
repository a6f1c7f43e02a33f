import { randomUUID } from 'node:crypto';
import { chatRoutes } from '@afterglow/contract/chat';
import { companionRoutes } from '@afterglow/contract/companion';
import { hubRoutes } from '@afterglow/contract/hubs';
import { notificationRoutes } from '@afterglow/contract/notifications';
import { postRoutes } from '@afterglow/contract/posts';
import { sql } from '../../../test/support';
import { createHub, openDirectConversation, sendText } from '../../../test/support/chat';
import { buyCoins, sendGift } from '../../../test/support/coins';
import { startLive } from '../../../test/support/live';
import { uploadPhoto } from '../../../test/support/media';
import {
  createStaff,
  dismissCase,
  listCaseIds,
  submitReport,
} from '../../../test/support/moderation';
import { blockUser, followUser, updateAccount } from '../../../test/support/people';
import { createComment, createPost, likePost } from '../../../test/support/posts';

/** Every text that the member writes contains this marker. */
export const MEMBER_TEXT = 'member_marker';

async function addPostActivity(server, member, peer) {
  const [photo, avatar] = await Promise.all([uploadPhoto(member), uploadPhoto(member, 'avatar')]);
  await updateAccount(member, { avatarMediaId: avatar.id, bio: MEMBER_TEXT });
  const post = await createPost(server, member, {
    caption: `#${MEMBER_TEXT}`,
    mediaIds: [photo.id],
  });
  await likePost(peer, post);
  await createComment(peer, post);

  const peerPost = await createPost(server, peer);
  await likePost(member, peerPost);
  await member.call(postRoutes.unlikePost, { params: { id: peerPost.id } });
  await likePost(member, peerPost);
  await likePost(peer, peerPost);
  await createComment(member, peerPost, MEMBER_TEXT);
  const story = await createPost(server, peer, { kind: 'story' });
  await member.call(postRoutes.viewStory, { params: { id: story.id } });
  return { photo, avatar, peerPost };
}

async function addChatActivity(member, peer) {
  const hub = await createHub(member, [peer]);
  await sendText(member, hub.id, `${MEMBER_TEXT} @${peer.handle}`);
  const peerMessage = await sendText(peer, hub.id, 'Message of the friend');
  await member.call(chatRoutes.addReaction, { params: { id: peerMessage.id, emoji: '👍' } });
  await createHub(member, [], { name: `${MEMBER_TEXT} ${member.handle}`.slice(0, 30) });
  const peerHub = await createHub(peer, [member]);
  await peer.call(hubRoutes.banHubMember, { params: { id: peerHub.id, userId: member.id } });

  const conversation = await openDirectConversation(member, peer);
  const chatPhoto = await uploadPhoto(member, 'chat');
  await sendText(member, conversation.id, MEMBER_TEXT, { kind: 'image', mediaId: chatPhoto.id });
  await sendText(peer, conversation.id, 'Message of the friend');
  return { hub, chatPhoto };
}

async function addLiveActivity(member, peer) {
  await Promise.all([buyCoins(member), buyCoins(peer)]);
  const [live, peerLive] = await Promise.all([
    startLive(member, { title: MEMBER_TEXT }),
    startLive(peer),
  ]);
  await sendGift(peer, live, 'heart');
  await sendGift(member, peerLive, 'comet');
  await (await member.join(peerLive.topic)).push('live:comment', { text: MEMBER_TEXT });
  return { peerLive };
}

async function addModerationActivity(server, member, peer) {
  const [reporter, blocker, blocked] = await server.createUsers(3);
  await submitReport(member, 'user', peer.id, { note: MEMBER_TEXT });
  await submitReport(reporter, 'user', member.id, { note: 'Note of the reporter' });
  await dismissCase(await createStaff(server), (await listCaseIds(server, member.id))[0]);
  await blockUser(blocker, member);
  await blockUser(member, blocked);
  return { reporter, blocker };
}

/** Creates a member who has rows in every exported table. */
export async function createMemberWithAllData(server) {
  const [member, peer] = await server.createUsers(2);
  await Promise.all([followUser(member, peer), followUser(peer, member)]);
  await member.call(companionRoutes.sendMessage, { body: { text: MEMBER_TEXT } });
  await member.call(notificationRoutes.registerPushToken, { body: { token: randomUUID() } });
  await server.db.execute(sql`
    INSERT INTO user_identities (provider, subject, user_id, created_at)
    VALUES ('google', ${randomUUID()}, ${member.id}, now())`);
  return {
    member,
    peer,
    ...(await addPostActivity(server, member, peer)),
    ...(await addChatActivity(member, peer)),
    ...(await addModerationActivity(server, member, peer)),
    ...(await addLiveActivity(member, peer)),
  };
}
