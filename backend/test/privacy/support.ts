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

async function addPostActivity(server, member, friend) {
  const [photo, avatar] = await Promise.all([uploadPhoto(member), uploadPhoto(member, 'avatar')]);
  await updateAccount(member, { avatarMediaId: avatar.id, bio: MEMBER_TEXT });
  const post = await createPost(server, member, {
    caption: `#${MEMBER_TEXT}`,
    mediaIds: [photo.id],
  });
  await likePost(friend, post);
  await createComment(friend, post);

  const friendPost = await createPost(server, friend);
  await likePost(member, friendPost);
  await member.call(postRoutes.unlikePost, { params: { id: friendPost.id } });
  await likePost(member, friendPost);
  await likePost(friend, friendPost);
  await createComment(member, friendPost, MEMBER_TEXT);
  const story = await createPost(server, friend, { kind: 'story' });
  await member.call(postRoutes.viewStory, { params: { id: story.id } });
  return { photo, avatar, friendPost };
}

async function addChatActivity(member, friend) {
  const hub = await createHub(member, [friend]);
  await sendText(member, hub.id, `${MEMBER_TEXT} @${friend.handle}`);
  const friendMessage = await sendText(friend, hub.id, 'Message of the friend');
  await member.call(chatRoutes.addReaction, { params: { id: friendMessage.id, emoji: '👍' } });
  await createHub(member, [], { name: `${MEMBER_TEXT} ${member.handle}`.slice(0, 30) });
  const friendHub = await createHub(friend, [member]);
  await friend.call(hubRoutes.banHubMember, { params: { id: friendHub.id, userId: member.id } });

  const conversation = await openDirectConversation(member, friend);
  const chatPhoto = await uploadPhoto(member, 'chat');
  await sendText(member, conversation.id, MEMBER_TEXT, { kind: 'image', mediaId: chatPhoto.id });
  await sendText(friend, conversation.id, 'Message of the friend');
  return { hub, chatPhoto };
}

async function addLiveActivity(member, friend) {
  await Promise.all([buyCoins(member), buyCoins(friend)]);
  const [live, friendLive] = await Promise.all([
    startLive(member, { title: MEMBER_TEXT }),
    startLive(friend),
  ]);
  await sendGift(friend, live, 'heart');
  await sendGift(member, friendLive, 'comet');
  await (await member.join(friendLive.topic)).push('live:comment', { text: MEMBER_TEXT });
  return { friendLive };
}

async function addModerationActivity(server, member, friend) {
  const [reporter, blocker, blocked] = await server.createUsers(3);
  await submitReport(member, 'user', friend.id, { note: MEMBER_TEXT });
  await submitReport(reporter, 'user', member.id, { note: 'Note of the reporter' });
  await dismissCase(await createStaff(server), (await listCaseIds(server, member.id))[0]);
  await blockUser(blocker, member);
  await blockUser(member, blocked);
  return { reporter, blocker };
}

/** Creates a member who has rows in every exported table. */
export async function createMemberWithAllData(server) {
  const [member, friend] = await server.createUsers(2);
  await Promise.all([followUser(member, friend), followUser(friend, member)]);
  await member.call(companionRoutes.sendMessage, { body: { text: MEMBER_TEXT } });
  await member.call(notificationRoutes.registerPushToken, { body: { token: randomUUID() } });
  await server.db.execute(sql`
    INSERT INTO user_identities (provider, subject, user_id, created_at)
    VALUES ('google', ${randomUUID()}, ${member.id}, now())`);
  return {
    member,
    friend,
    ...(await addPostActivity(server, member, friend)),
    ...(await addChatActivity(member, friend)),
    ...(await addModerationActivity(server, member, friend)),
    ...(await addLiveActivity(member, friend)),
  };
}
