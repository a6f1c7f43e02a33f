import { accountRoutes, getUserTopic } from '@afterglow/contract/accounts';
import { getConversationTopic } from '@afterglow/contract/chat';
import { hubRoutes } from '@afterglow/contract/hubs';
import { consoleRoutes, reportRoutes } from '@afterglow/contract/moderation';
import { notificationRoutes } from '@afterglow/contract/notifications';
import { postRoutes } from '@afterglow/contract/posts';
import { waitUntil } from '../../../test/support';
import { createHub, listMessageBodies, sendText } from '../../../test/support/chat';
import { buyCoins, refundReceipt, sendGift, verifyReceipt } from '../../../test/support/coins';
import { startLive } from '../../../test/support/live';
import { uploadPhoto } from '../../../test/support/media';
import {
  createStaff,
  dismissCase,
  submitReport,
  suspendMember,
  upholdCase,
} from '../../../test/support/moderation';
import {
  createComment,
  createPost,
  getIds,
  getPost,
  listAllItems,
} from '../../../test/support/posts';
import { setUpModeration } from './support';

const { server, staff, getLatestCase, createReportedPost } = setUpModeration();

function removeTarget(targetType, targetId, client = staff) {
  return client.call(consoleRoutes.removeTarget, {
    params: { targetType, targetId },
    body: { reason: 'hate' },
  });
}

function restoreTarget(targetType, targetId, client = staff) {
  return client.call(consoleRoutes.restoreTarget, { params: { targetType, targetId } });
}

/** Oldest first. */
async function listAuditActions(subject) {
  const entries = await listAllItems(staff, consoleRoutes.listAuditEntries, {
    query: { subjectId: subject.id, limit: 2 },
  });
  return entries.map(entry => entry.action).toReversed();
}

describe('deciding', () => {
  test('only one of two concurrent decisions is applied', async () => {
    const otherStaff = await createStaff(server);
    const { caseId } = await createReportedPost();
    const results = await Promise.allSettled([
      upholdCase(staff, caseId),
      dismissCase(otherStaff, caseId),
    ]);
    expect(results.map(result => result.reason?.code ?? 'applied').toSorted()).toEqual([
      'applied',
      'case_already_decided',
    ]);
  });

  test('a dismissal is refused when a report arrived after the moderator read the case', async () => {
    const { post, caseId } = await createReportedPost();
    await submitReport(await server.createUser(), 'post', post.id, { reason: 'childSafety' });
    await expect(dismissCase(staff, caseId, 1)).rejects.toMatchObject({
      code: 'case_has_new_reports',
    });
  });

  test('the reporter’s list shows the outcome', async () => {
    const { reporter, report, caseId } = await createReportedPost();
    await upholdCase(staff, caseId);
    expect(await listAllItems(reporter, reportRoutes.listOwnReports)).toMatchObject([
      { id: report.id, state: 'actioned' },
    ]);
  });

  test('a refused suspension rolls the whole decision back', async () => {
    const { author, post, caseId } = await createReportedPost();
    await createStaff(server, author.email);
    await expect(upholdCase(staff, caseId, { suspensionMessage: 'Spam' })).rejects.toMatchObject({
      code: 'cannot_suspend_staff',
    });
    expect(await getLatestCase(post.id)).toMatchObject({
      state: 'open',
      targetStatus: 'visible',
      history: [],
    });
  });

  test('a report about deleted content can be upheld', async () => {
    const { author, post, caseId } = await createReportedPost();
    await author.call(postRoutes.deletePost, { params: { id: post.id } });
    await upholdCase(staff, caseId);
    expect((await getLatestCase(post.id)).state).toBe('actioned');
  });

  test('the author’s record counts the decision', async () => {
    const { post, caseId } = await createReportedPost();
    await upholdCase(staff, caseId, { suspensionMessage: 'Spam' });
    expect((await getLatestCase(post.id)).authorRecord).toMatchObject({
      caseCounts: { open: 0, actioned: 1, dismissed: 0 },
      suspensionCount: 1,
    });
  });

  test('every change has one audit entry', async () => {
    const { author, post, caseId } = await createReportedPost();
    await upholdCase(staff, caseId, { suspensionMessage: 'Spam' });
    await removeTarget('post', post.id);
    await restoreTarget('post', post.id);
    await staff.call(consoleRoutes.reinstateMember, { params: { id: author.id } });
    expect(await listAuditActions(author)).toEqual([
      'upholdCase',
      'hideContent',
      'suspendMember',
      'restoreContent',
      'reinstateMember',
    ]);
  });
});

describe('notices', () => {
  const listNotifications = user => listAllItems(user, notificationRoutes.listNotifications);

  test.each([
    ['reportActioned', upholdCase],
    ['reportDismissed', dismissCase],
  ])('the reporter gets %s', async (kind, decideCase) => {
    const { reporter, caseId } = await createReportedPost();
    await decideCase(staff, caseId);
    expect(await listNotifications(reporter)).toMatchObject([{ notice: { kind } }]);
  });

  test('the author gets the reason, and nothing about the reporter', async () => {
    const { author, reporter, post, caseId } = await createReportedPost();
    await upholdCase(staff, caseId, { reason: 'scam' });
    const notifications = await listNotifications(author);
    expect(notifications).toMatchObject([
      { actor: null, notice: { kind: 'contentRemoved', targetId: post.id, reason: 'scam' } },
    ]);
    expect(JSON.stringify(notifications)).not.toContain(reporter.id);
  });

  test('the author is not notified of a dismissed report', async () => {
    const { author, caseId } = await createReportedPost();
    await dismissCase(staff, caseId);
    expect(await listNotifications(author)).toEqual([]);
  });

  test('the author is notified of a restoration', async () => {
    const { author, post } = await createReportedPost();
    await removeTarget('post', post.id);
    await restoreTarget('post', post.id);
    expect((await listNotifications(author))[0].notice.kind).toBe('contentRestored');
  });
});

describe('hiding', () => {
  test('a hidden post is gone for others and shows its author the reason', async () => {
    const { author, reporter, post, caseId } = await createReportedPost();
    await upholdCase(staff, caseId, { reason: 'scam' });
    await expect(getPost(reporter, post)).rejects.toMatchObject({ status: 404 });
    expect(await getPost(author, post)).toMatchObject({ status: 'hidden', hiddenReason: 'scam' });
  });

  test('a media URL that was handed out stops working until the post is restored', async () => {
    const author = await server.createUser();
    const post = await createPost(server, author, { mediaIds: [(await uploadPhoto(author)).id] });
    await removeTarget('post', post.id);
    expect((await fetch(post.media[0].url)).status).toBe(404);
    await restoreTarget('post', post.id);
    expect((await fetch(post.media[0].url)).status).toBe(200);
  });

  test('a comment leaves its post until it is restored', async () => {
    const [author, viewer] = await server.createUsers(2);
    const post = await createPost(server, viewer);
    const comment = await createComment(author, post);
    const listComments = () =>
      listAllItems(viewer, postRoutes.listComments, { params: { id: post.id } });
    await removeTarget('comment', comment.id);
    expect(await listComments()).toEqual([]);
    await restoreTarget('comment', comment.id);
    expect(getIds(await listComments())).toEqual([comment.id]);
  });

  test('a message leaves open chats until it is restored', async () => {
    const [author, viewer] = await server.createUsers(2);
    const hub = await createHub(author, [viewer]);
    const message = await sendText(author, hub.id, 'Abuse');
    const channel = await viewer.join(getConversationTopic(hub.id));
    await removeTarget('message', message.id);
    await channel.waitForEvent('message:remove');
    expect(await listMessageBodies(viewer, hub.id)).toEqual([]);
    await restoreTarget('message', message.id);
    expect(await listMessageBodies(viewer, hub.id)).toEqual(['Abuse']);
  });

  test('a closed hub is gone until it is reopened', async () => {
    const [owner, member] = await server.createUsers(2);
    const { id } = await createHub(owner, [member]);
    await removeTarget('hub', id);
    await expect(member.call(hubRoutes.getHub, { params: { id } })).rejects.toMatchObject({
      status: 404,
    });
    await restoreTarget('hub', id);
    expect(await member.call(hubRoutes.getHub, { params: { id } })).toMatchObject({ id });
  });

  test('a moderator cannot restore their own post', async () => {
    const { author, post, caseId } = await createReportedPost();
    await upholdCase(staff, caseId);
    await expect(
      restoreTarget('post', post.id, await createStaff(server, author.email)),
    ).rejects.toMatchObject({ code: 'forbidden' });
  });
});

describe('suspension', () => {
  test('shows the member the message', async () => {
    const member = await server.createUser();
    await suspendMember(staff, member.id);
    expect(await member.call(accountRoutes.getMe)).toMatchObject({
      status: 'suspended',
      suspensionReason: 'Repeated spam.',
    });
  });

  test('closes the member’s socket', async () => {
    const member = await server.createUser();
    const connection = member.connectSocket();
    await connection.join(getUserTopic(member.id));
    await suspendMember(staff, member.id);
    await expect(waitUntil(() => !connection.socket.isConnected())).resolves.toBe(true);
  });

  test('ends the member’s live session', async () => {
    const [host, viewer] = await server.createUsers(2);
    const channel = await viewer.join((await startLive(host)).topic);
    await suspendMember(staff, host.id);
    await expect(channel.waitForEvent('live:ended')).resolves.toBeDefined();
  });

  test('is lifted by reinstatement', async () => {
    const member = await server.createUser();
    await suspendMember(staff, member.id);
    await staff.call(consoleRoutes.reinstateMember, { params: { id: member.id } });
    expect(await member.call(accountRoutes.getMe)).toMatchObject({
      status: 'active',
      suspensionReason: null,
    });
  });
});

test('watching and ending a live session are audited once each', async () => {
  const host = await server.createUser();
  const live = await startLive(host);
  await staff.call(consoleRoutes.watchLive, live.request);
  await removeTarget('session', live.id);
  await removeTarget('session', live.id);
  expect(await live.getSession()).toMatchObject({ state: 'ended', endReason: 'moderation' });
  expect(await listAuditActions(host)).toEqual(['watchLive', 'endLive']);
});

test('a refund of spent coins is listed until it is reviewed', async () => {
  const [buyer, host] = await server.createUsers(2);
  const receipt = await buyCoins(buyer);
  const { items: gifts } = (await buyer.http.get('/gifts')).body;
  await sendGift(buyer, await startLive(host), gifts[0].id);
  await refundReceipt(buyer, receipt);

  const refunds = await listAllItems(staff, consoleRoutes.listFlaggedRefunds);
  expect(refunds).toMatchObject([{ user: { id: buyer.id }, excessCoins: gifts[0].coinPrice }]);
  await staff.call(consoleRoutes.reviewRefund, { params: { id: refunds[0].id } });
  expect(await listAllItems(staff, consoleRoutes.listFlaggedRefunds)).toEqual([]);
  expect(await listAuditActions(buyer)).toEqual(['reviewRefund']);
});

test('a moderator cannot review their own refund', async () => {
  const [host, buyer] = await server.createUsers(2);
  const receipt = await buyCoins(buyer);
  await sendGift(buyer, await startLive(host), 'comet');
  await refundReceipt(buyer, receipt);
  const { id } = await verifyReceipt(buyer, receipt);
  const buyerAsStaff = await createStaff(server, buyer.email);

  const review = buyerAsStaff.call(consoleRoutes.reviewRefund, { params: { id } });

  await expect(review).rejects.toMatchObject({ code: 'forbidden' });
});
