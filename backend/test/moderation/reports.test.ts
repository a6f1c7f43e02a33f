import { randomUUID } from 'node:crypto';
import { companionRoutes } from '@afterglow/contract/companion';
import {
  caseDetailSchema,
  REPORT_TARGET_TYPES,
  reportSchema,
} from '@afterglow/contract/moderation';
import { postRoutes } from '@afterglow/contract/posts';
import { createHub, openDirectConversation, sendText } from '../../../test/support/chat';
import { startLive } from '../../../test/support/live';
import { listStoredFiles, uploadPhoto } from '../../../test/support/media';
import { dismissCase, listCaseIds, submitReport } from '../../../test/support/moderation';
import { blockUser } from '../../../test/support/people';
import { createComment, createPost } from '../../../test/support/posts';
import { listEvidenceTexts, setUpModeration } from './support';

const { server, staff, getLatestCase, createReportedPost } = setUpModeration();
const NOT_FOUND = { status: 404, code: 'not_found' };

async function requestCompanionReply(user) {
  const { messages } = await user.call(companionRoutes.sendMessage, { body: { text: 'Hello' } });
  return messages.at(-1);
}

describe('submitting', () => {
  test('returns an open report', async () => {
    const { report, reporter, post } = await createReportedPost({}, { note: ' Sells followers ' });
    expect(reportSchema.parse(report)).toMatchObject({
      reporterId: reporter.id,
      targetId: post.id,
      reason: 'spam',
      note: 'Sells followers',
      state: 'open',
    });
  });

  test('concurrent repeats store one report', async () => {
    const [reported, reporter] = await server.createUsers(2);
    const reports = await Promise.all(
      [1, 2, 3].map(() => submitReport(reporter, 'user', reported.id)),
    );
    expect(reports.filter(report => !report.isDuplicate)).toHaveLength(1);
    expect((await getLatestCase(reported.id)).reportCount).toBe(1);
  });

  test('concurrent reports about one target share a case', async () => {
    const [reported, ...reporters] = await server.createUsers(6);
    await Promise.all(reporters.map(reporter => submitReport(reporter, 'user', reported.id)));
    expect(await getLatestCase(reported.id)).toMatchObject({
      reportCount: 5,
      reasons: [{ reason: 'spam', reportCount: 5 }],
    });
  });

  test('a member cannot report a post again after its dismissal', async () => {
    const { reporter, post, report, caseId } = await createReportedPost();
    await dismissCase(staff, caseId);
    expect(await submitReport(reporter, 'post', post.id)).toMatchObject({
      id: report.id,
      state: 'dismissed',
      isDuplicate: true,
    });
  });

  test('a member can report an account again after its dismissal', async () => {
    const [reported, reporter] = await server.createUsers(2);
    await submitReport(reporter, 'user', reported.id);
    await dismissCase(staff, (await getLatestCase(reported.id)).id);
    await submitReport(reporter, 'user', reported.id);
    expect(await listCaseIds(server, reported.id)).toHaveLength(2);
  });

  test('refuses the own content', async () => {
    const { author, post } = await createReportedPost();
    await expect(submitReport(author, 'post', post.id)).rejects.toMatchObject({
      code: 'cannot_report_self',
    });
  });

  test('refuses a note above the limit', async () => {
    await expect(createReportedPost({}, { note: 'a'.repeat(501) })).rejects.toMatchObject({
      code: 'invalid_request',
    });
  });
});

describe('what is reportable', () => {
  let author, reporter;
  beforeEach(async () => {
    [author, reporter] = await server.createUsers(2);
  });

  test.each(REPORT_TARGET_TYPES)('not an unknown %s', async targetType => {
    await expect(submitReport(reporter, targetType, randomUUID())).rejects.toMatchObject(NOT_FOUND);
  });

  test('not a followers-only post or its comments, for a non-follower', async () => {
    const post = await createPost(server, author, { visibility: 'followers' });
    const comment = await createComment(author, post);
    await expect(submitReport(reporter, 'post', post.id)).rejects.toMatchObject(NOT_FOUND);
    await expect(submitReport(reporter, 'comment', comment.id)).rejects.toMatchObject(NOT_FOUND);
  });

  test('not a message between two other members', async () => {
    const conversation = await openDirectConversation(author, await server.createUser());
    const message = await sendText(author, conversation.id, 'Private');
    await expect(submitReport(reporter, 'message', message.id)).rejects.toMatchObject(NOT_FOUND);
  });

  test('not the live session of a private account, for a non-follower', async () => {
    const live = await startLive(await server.createUser({ isPrivate: true }));
    await expect(submitReport(reporter, 'session', live.id)).rejects.toMatchObject(NOT_FOUND);
  });

  test('not a companion reply to another member', async () => {
    const reply = await requestCompanionReply(author);
    await expect(submitReport(reporter, 'aiMessage', reply.id)).rejects.toMatchObject(NOT_FOUND);
  });

  test('not an unrelated user who blocked the reporter', async () => {
    await blockUser(author, reporter);
    await expect(submitReport(reporter, 'user', author.id)).rejects.toMatchObject(NOT_FOUND);
  });

  test('not a hub message that an earlier block hid from the reporter', async () => {
    const [hubOwner, hubMember] = await server.createUsers(2);
    const hub = await createHub(hubOwner, [hubMember]);
    await blockUser(hubOwner, hubMember);
    const message = await sendText(hubOwner, hub.id, 'Never delivered');
    await expect(submitReport(hubMember, 'message', message.id)).rejects.toMatchObject(NOT_FOUND);
  });

  test('a member whom the reporter blocked', async () => {
    await blockUser(reporter, author);
    expect((await submitReport(reporter, 'user', author.id)).state).toBe('open');
  });

  test('a received message and its sender, after the sender blocked the reporter', async () => {
    const conversation = await openDirectConversation(author, reporter);
    const message = await sendText(author, conversation.id, 'Abuse');
    await blockUser(author, reporter);
    expect((await submitReport(reporter, 'message', message.id)).state).toBe('open');
    expect((await submitReport(reporter, 'user', author.id)).state).toBe('open');
  });

  test('a comment on the own post, after its author blocked the reporter', async () => {
    const comment = await createComment(author, await createPost(server, reporter));
    await blockUser(author, reporter);
    expect((await submitReport(reporter, 'comment', comment.id)).state).toBe('open');
  });

  test('a joined live session, after its host blocked the reporter', async () => {
    const live = await startLive(author);
    await reporter.join(live.topic);
    await blockUser(author, reporter);
    expect((await submitReport(reporter, 'session', live.id)).state).toBe('open');
  });
});

describe('evidence', () => {
  async function reportAndDeletePhotoPost() {
    const [author, reporter] = await server.createUsers(2);
    const photo = await uploadPhoto(author);
    const post = await createPost(server, author, { caption: 'Evidence', mediaIds: [photo.id] });
    await submitReport(reporter, 'post', post.id);
    await author.call(postRoutes.deletePost, { params: { id: post.id } });
    await server.waitForJobs();
    return { photo, detail: await getLatestCase(post.id) };
  }

  test('keeps the text and media of a deleted post', async () => {
    const { detail } = await reportAndDeletePhotoPost();
    expect(caseDetailSchema.parse(detail)).toEqual(detail);
    expect(detail.targetStatus).toBe('deleted');
    expect(listEvidenceTexts(detail)).toEqual(['Evidence']);
    expect((await fetch(detail.evidence[0].items[0].media[0].url)).status).toBe(200);
  });

  test('is not served to members', async () => {
    const { photo } = await reportAndDeletePhotoPost();
    expect((await fetch(photo.url)).status).toBe(404);
  });

  test('is erased by the decision', async () => {
    const { photo, detail } = await reportAndDeletePhotoPost();
    await dismissCase(staff, detail.id);
    await server.waitForJobs();
    expect(await getLatestCase(detail.targetId)).toMatchObject({ evidence: [], excerpt: '' });
    expect(await listStoredFiles(server.storage, photo.id)).toEqual([]);
  });

  test('holds each reported version of an edited caption once', async () => {
    const { author, post } = await createReportedPost({ caption: 'First' });
    await author.call(postRoutes.updatePost, {
      params: { id: post.id },
      body: { caption: 'Second' },
    });
    for (const reporter of await server.createUsers(2))
      await submitReport(reporter, 'post', post.id);
    expect(listEvidenceTexts(await getLatestCase(post.id))).toEqual(['First', 'Second']);
  });

  async function reportSeventhOfEightMessages() {
    const [author, reporter] = await server.createUsers(2);
    const conversation = await openDirectConversation(author, reporter);
    const messages = [];
    for (const body of '12345678') messages.push(await sendText(author, conversation.id, body));
    await submitReport(reporter, 'message', messages[6].id);
    return getLatestCase(messages[6].id);
  }

  test('of a direct message is that message and the five before it', async () => {
    expect(listEvidenceTexts(await reportSeventhOfEightMessages())).toEqual([...'234567']);
  });

  test('of a decided direct message has no other message', async () => {
    const { id, targetId } = await reportSeventhOfEightMessages();
    await dismissCase(staff, id);
    expect(listEvidenceTexts(await getLatestCase(targetId))).toEqual(['7']);
  });

  test('of a live session is its title and recent comments', async () => {
    const [host, reporter] = await server.createUsers(2);
    const live = await startLive(host, { title: 'Title' });
    await (
      await reporter.join(live.topic)
    ).push('live:comment', { id: randomUUID(), text: 'Stop' });
    await submitReport(reporter, 'session', live.id);
    expect(listEvidenceTexts(await getLatestCase(live.id))).toEqual(['Title', 'Stop']);
  });

  test('of a companion reply is that reply alone', async () => {
    const reporter = await server.createUser();
    const reply = await requestCompanionReply(reporter);
    await submitReport(reporter, 'aiMessage', reply.id);
    expect(listEvidenceTexts(await getLatestCase(reply.id))).toEqual([reply.text]);
  });
});
