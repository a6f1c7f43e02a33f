import { consoleRoutes } from '@afterglow/contract/moderation';
import { sql } from '../../../test/support';
import { createHub } from '../../../test/support/chat';
import { startLive } from '../../../test/support/live';
import {
  createStaff,
  dismissCase,
  listCaseIds,
  submitReport,
  upholdCase,
} from '../../../test/support/moderation';
import { getIds, listAllItems } from '../../../test/support/posts';
import { accountPurgingEvent } from '../../src/modules/accounts';
import { listEvidenceTexts, setUpModeration } from './support';

const { server, staff, getLatestCase, createReportedPost } = setUpModeration();

describe('the queue', () => {
  async function listQueuedIds(query, caseIds) {
    const cases = await listAllItems(staff, consoleRoutes.listCases, {
      query: { limit: 3, ...query },
    });
    return getIds(cases).filter(id => caseIds.includes(id));
  }

  test('orders by priority, then report count, then age', async () => {
    const olderSpam = await createReportedPost();
    const newerSpam = await createReportedPost();
    const repeatedSpam = await createReportedPost();
    await submitReport(olderSpam.reporter, 'post', repeatedSpam.post.id);
    const urgent = await createReportedPost({}, { reason: 'childSafety' });
    const expectedIds = [urgent, repeatedSpam, olderSpam, newerSpam].map(({ caseId }) => caseId);
    expect(await listQueuedIds({}, expectedIds)).toEqual(expectedIds);
  });

  test('a milder report does not lower the priority', async () => {
    const { post } = await createReportedPost({}, { reason: 'selfHarm' });
    await submitReport(await server.createUser(), 'post', post.id);
    expect((await getLatestCase(post.id)).priority).toBe('urgent');
  });

  test('a running live session ranks one level higher', async () => {
    const [host, reporter] = await server.createUsers(2);
    const live = await startLive(host);
    await submitReport(reporter, 'session', live.id, { reason: 'violence' });
    expect((await getLatestCase(live.id)).priority).toBe('urgent');
  });

  test('filters by any of the reasons, by type and by state', async () => {
    const {
      author,
      reporter,
      post,
      caseId: postCaseId,
    } = await createReportedPost({}, { reason: 'hate' });
    await submitReport(await server.createUser(), 'post', post.id, { reason: 'scam' });
    const hub = await createHub(author);
    await submitReport(reporter, 'hub', hub.id, { reason: 'scam' });
    const [hubCaseId] = await listCaseIds(server, hub.id);
    const { caseId: dismissedId } = await createReportedPost({}, { reason: 'scam' });
    await dismissCase(staff, dismissedId);
    const caseIds = [postCaseId, hubCaseId, dismissedId];

    expect(await listQueuedIds({ reason: 'scam', limit: 1 }, caseIds)).toEqual([
      postCaseId,
      hubCaseId,
    ]);
    expect(await listQueuedIds({ reason: 'hate' }, caseIds)).toEqual([postCaseId]);
    expect(await listQueuedIds({ targetType: 'hub' }, caseIds)).toEqual([hubCaseId]);
    expect(
      await listQueuedIds({ state: 'dismissed', reason: 'scam', targetType: 'post' }, caseIds),
    ).toEqual([dismissedId]);
  });

  test('withholds a case from the moderator whom it is about', async () => {
    const { author, caseId } = await createReportedPost();
    const reportedStaff = await createStaff(server, author.email);
    expect(getIds(await listAllItems(reportedStaff, consoleRoutes.listCases))).not.toContain(
      caseId,
    );
    await expect(
      reportedStaff.call(consoleRoutes.getCase, { params: { id: caseId } }),
    ).rejects.toMatchObject({ code: 'not_found' });
    await expect(dismissCase(reportedStaff, caseId)).rejects.toMatchObject({ code: 'not_found' });
  });
});

describe('purging an account', () => {
  function purgeAccount({ id: userId }) {
    return server.db.runTransaction(async transaction => {
      await server.context.events.emit(transaction, accountPurgingEvent, { userId });
      await transaction.execute(sql`DELETE FROM users WHERE id = ${userId}`);
    });
  }

  test('keeps the evidence of an open case about it', async () => {
    const { author, post } = await createReportedPost({ caption: 'Evidence' });
    await purgeAccount(author);
    expect(listEvidenceTexts(await getLatestCase(post.id))).toEqual(['Evidence']);
  });

  test('deletes the decided cases about it', async () => {
    const { author, post, caseId } = await createReportedPost();
    await upholdCase(staff, caseId);
    await purgeAccount(author);
    expect(await listCaseIds(server, post.id)).toEqual([]);
  });

  test('anonymizes its reports', async () => {
    const { reporter, post } = await createReportedPost({}, { note: 'Personal details' });
    await purgeAccount(reporter);
    expect((await getLatestCase(post.id)).reports).toMatchObject([{ reporter: null, note: '' }]);
  });
});
