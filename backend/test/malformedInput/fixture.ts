import { randomUUID } from 'node:crypto';
import type { TestServer } from '../../../test/support';
import { createHub, sendText } from '../../../test/support/chat';
import { buyCoins } from '../../../test/support/coins';
import { startLive } from '../../../test/support/live';
import { insertReadyMedia } from '../../../test/support/media';
import { listCaseIds, submitReport } from '../../../test/support/moderation';
import { followUser } from '../../../test/support/people';
import { createComment, createPost } from '../../../test/support/posts';
import { addMilliseconds, HOUR_MS } from '../../src/clock';

/** Creates a member who owns one record of each kind, and valid values that refer to them. */
export async function createFixture(server: TestServer) {
  const [member, peer] = await server.createUsers(2);
  const [hub, live, post, peerPost, story, mediaId, receipt] = await Promise.all([
    createHub(member, [peer]),
    startLive(member, { mode: 'audio' }),
    createPost(server, member, { caption: '#sunset' }),
    createPost(server, peer, { caption: '#sunset' }),
    createPost(server, member, { kind: 'story' }),
    insertReadyMedia(server.db, member.id, 'post'),
    buyCoins(member),
    createPost(server, peer, { kind: 'story' }),
    followUser(member, peer),
  ]);
  const [message, comment] = await Promise.all([
    sendText(member, hub.id, 'Hello'),
    createComment(peer, post),
    submitReport(member, 'post', peerPost.id),
  ]);
  const [caseId] = await listCaseIds(server, peerPost.id);

  return {
    member,
    /** The value of `:id` by the path segment before it. The default is `valuesByField.userId`. */
    idsByCollection: {
      cases: caseId,
      comments: comment.id,
      conversations: hub.id,
      hubs: hub.id,
      live: live.id,
      lives: live.id,
      media: mediaId,
      messages: message.id,
      posts: post.id,
      stories: story.id,
    },
    valuesByField: {
      ...receipt,
      code: '123456',
      email: `${randomUUID()}@example.com`,
      giftId: 'spark',
      handle: member.handle,
      hubId: hub.id,
      interests: ['music', 'art', 'film'],
      mediaIds: [mediaId],
      region: 'FR',
      scheduledAt: addMilliseconds(new Date(), HOUR_MS).toISOString(),
      tag: 'sunset',
      targetId: peerPost.id,
      targetType: 'post',
      timeZone: 'Europe/Paris',
      userId: peer.id,
    },
  };
}
