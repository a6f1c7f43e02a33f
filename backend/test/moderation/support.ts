import { consoleRoutes } from '@afterglow/contract/moderation';
import { setUpTestServer } from '../../../test/support';
import { createStaff, listCaseIds, submitReport } from '../../../test/support/moderation';
import { createPost } from '../../../test/support/posts';

/** A server and a signed-in moderator for the enclosing Jest scope. */
export function setUpModeration() {
  const server = setUpTestServer();
  let staffClient;
  beforeAll(async () => {
    staffClient = await createStaff(server);
  });
  const staff = { call: (route, input?) => staffClient.call(route, input) };

  async function getLatestCase(targetId) {
    const [id] = await listCaseIds(server, targetId);
    return staff.call(consoleRoutes.getCase, { params: { id } });
  }

  async function createReportedPost(postFields = {}, reportFields = {}) {
    const [author, reporter] = await server.createUsers(2);
    const post = await createPost(server, author, postFields);
    const report = await submitReport(reporter, 'post', post.id, reportFields);
    const [caseId] = await listCaseIds(server, post.id);
    return { author, reporter, post, report, caseId };
  }

  return { server, staff, getLatestCase, createReportedPost };
}

export function listEvidenceTexts({ evidence }) {
  return evidence.flatMap(version => version.items.map(item => item.text));
}
