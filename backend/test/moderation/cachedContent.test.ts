import { getModerationTopic, moderationRoutes } from '@afterglow/contract/moderation';
import { createHub, sendText } from '../../../test/support/chat';
import { submitReport, suspendMember, upholdCase } from '../../../test/support/moderation';
import { blockUser } from '../../../test/support/people';
import { createPost } from '../../../test/support/posts';
import { setUpModeration } from './support';

const { server, staff, createReportedPost, getLatestCase } = setUpModeration();
let reader, author;

beforeEach(async () => {
  [reader, author] = await server.createUsers(2);
});

describe('a connected member is told', () => {
  let channel;
  beforeEach(async () => {
    channel = await reader.join(getModerationTopic(reader.id));
  });

  test('of a suspended author', async () => {
    await suspendMember(staff, author.id);
    expect(await channel.waitForEvent('user:hidden')).toEqual({ userId: author.id });
  });

  test('of a deleted author', async () => {
    await author.http.delete('/me').expect(200);
    expect(await channel.waitForEvent('user:hidden')).toEqual({ userId: author.id });
  });

  test('to check its cache after a block, without the name of the blocker', async () => {
    await blockUser(author, reader);
    expect(await channel.waitForEvent('access:changed')).toEqual({});
  });

  test('of a hidden message', async () => {
    const hub = await createHub(author, [reader]);
    const { id: messageId } = await sendText(author, hub.id, 'Spam');
    await submitReport(reader, 'message', messageId);
    await upholdCase(staff, (await getLatestCase(messageId)).id);
    expect(await channel.waitForEvent('message:hidden')).toEqual({ messageId });
  });
});

describe('a check of cached content', () => {
  function checkContent(user, body) {
    return user.call(moderationRoutes.checkContent, { body });
  }

  test('returns nothing that is still visible', async () => {
    const post = await createPost(server, author);
    const message = await sendText(author, (await createHub(author, [reader])).id, 'Hello');
    const ids = { userIds: [author.id], postIds: [post.id], messageIds: [message.id] };
    expect(await checkContent(reader, ids)).toEqual({ userIds: [], postIds: [], messageIds: [] });
  });

  test.each([
    ['was suspended', () => suspendMember(staff, author.id)],
    ['blocked the reader', () => blockUser(author, reader)],
    ['was blocked by the reader', () => blockUser(reader, author)],
  ])('returns an author who %s', async (_name, hideAuthor) => {
    await hideAuthor();
    expect((await checkContent(reader, { userIds: [author.id] })).userIds).toEqual([author.id]);
  });

  test.each([
    ['its deletion', ({ id }) => author.http.delete(`/messages/${id}`)],
    ['a block by its author', () => blockUser(author, reader)],
    [
      'leaving its hub',
      ({ conversationId }) => reader.http.delete(`/hubs/${conversationId}/membership`),
    ],
  ])('returns a message after %s', async (_name, hideMessage) => {
    const message = await sendText(author, (await createHub(author, [reader])).id, 'Hello');
    await hideMessage(message);
    const messageIds = [message.id];
    expect(await checkContent(reader, { messageIds })).toMatchObject({ messageIds });
  });

  test("does not return a blocked author's message to the hub's owner", async () => {
    const message = await sendText(author, (await createHub(reader, [author])).id, 'Hello');
    await blockUser(reader, author);
    expect((await checkContent(reader, { messageIds: [message.id] })).messageIds).toEqual([]);
  });

  test('returns a hidden post', async () => {
    const { post, caseId } = await createReportedPost();
    await upholdCase(staff, caseId);
    expect((await checkContent(reader, { postIds: [post.id] })).postIds).toEqual([post.id]);
  });

  test('does not return a hidden post to its author', async () => {
    const { author: owner, post, caseId } = await createReportedPost();
    await upholdCase(staff, caseId);
    expect((await checkContent(owner, { postIds: [post.id] })).postIds).toEqual([]);
  });
});
