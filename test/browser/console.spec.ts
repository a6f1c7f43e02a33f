import { randomUUID } from 'node:crypto';
import { consoleRoutes } from '@afterglow/contract/moderation';
import { grantStaffRole, revokeStaffRole } from '../../backend/src/modules/moderation';
import { createHub, sendText } from '../support/chat';
import { startLive } from '../support/live';
import { uploadVideo, uploadVoice } from '../support/media';
import {
  createStaff,
  dismissCase,
  listCaseIds,
  submitReport,
  upholdCase,
} from '../support/moderation';
import { createComment, createPost } from '../support/posts';
import { expect } from './support';
import { confirmConsoleAction, expectNoAxeViolations, test } from './support/console';
import { getButton } from './support/locators';

const MARKUP = '<img src=x><b>bold</b>';

test('a moderator signs in with a code, and is signed out when the role is revoked', async ({
  server,
  page,
}) => {
  const email = 'new.moderator@example.com';
  await grantStaffRole(server.context, email);
  await page.goto(`${server.url}/console/audit`);
  await page.getByLabel('E-mail address').fill('New.Moderator@example.com');
  await expectNoAxeViolations(page);
  await page.keyboard.press('Enter');
  await page.getByLabel('Code').waitFor();
  await page.getByLabel('Code').fill(await server.anonymous.readLatestEmailCode(email));
  await page.keyboard.press('Enter');
  await expect(page.getByRole('table')).toContainText('Signed in');
  expect(await page.context().cookies()).toMatchObject([{ httpOnly: true, sameSite: 'Strict' }]);

  await revokeStaffRole(server.context, email);
  await page.keyboard.press('3');
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});

test('the keyboard moves through the queue, and a decision opens the next case', async ({
  server,
  author,
  follower,
  consolePage: page,
}) => {
  for (const caption of ['First', 'Second', 'Third']) {
    await submitReport(follower, 'post', (await createPost(server, author, { caption })).id);
  }
  await page.goto('/console');
  const content = page.getByRole('region', { name: 'Content as reported' });
  for (const [expectedCaption, key] of [
    ['First', 'j'],
    ['Second', 'd'],
    ['Third', 'k'],
    ['First', 'd'],
    ['Third', 'd'],
  ]) {
    await expect(content).toContainText(expectedCaption);
    await page.keyboard.press(key);
  }
  await expect(page.getByText('All clear')).toBeVisible();
});

test('the second of two moderators is told that the case is decided', async ({
  server,
  author,
  follower,
  consolePage: page,
}) => {
  await submitReport(follower, 'user', author.id);
  await page.goto('/console');
  await getButton(page, 'Suspend').click();
  const [caseId] = await listCaseIds(server, author.id);
  await dismissCase(await createStaff(server, 'colleague@example.com'), caseId);

  await getButton(page, `Suspend @${author.handle}`).click();
  await expect(page.getByRole('alert')).toHaveText('Another moderator has decided this case.');
  await page.keyboard.press('Escape');
  await expect(page.getByText('Dismissed by colleague@example.com')).toBeVisible();
});

for (const [kind, uploadFile, label] of [
  ['reel', uploadVideo, 'Attached video'],
  ['voice', uploadVoice, 'Voice recording'],
]) {
  test(`a reported ${kind} post still plays after its deletion`, async ({
    server,
    author,
    follower,
    consolePage: page,
  }) => {
    const post = await createPost(server, author, {
      kind,
      mediaIds: [(await uploadFile(author)).id],
    });
    await submitReport(follower, 'post', post.id);
    await author.http.delete(`/posts/${post.id}`).expect(204);

    await page.goto('/console');
    const player = page.getByLabel(label);
    await player.evaluate(element => element.play());
    await expect.poll(() => player.evaluate(element => element.currentTime)).toBeGreaterThan(0);
  });
}

test('markup in every reported field stays text', async ({ server, staff, consolePage: page }) => {
  const author = await server.createUser({ displayName: MARKUP, bio: MARKUP });
  const reporter = await server.createUser({ displayName: MARKUP });
  const post = await createPost(server, author, { caption: MARKUP });
  const hub = await createHub(author, [reporter], {
    name: MARKUP,
    description: MARKUP,
    rules: MARKUP,
  });
  const session = await startLive(author, { title: MARKUP });
  await (await author.join(session.topic)).push('live:comment', { id: randomUUID(), text: MARKUP });
  const comment = await createComment(author, post, MARKUP);
  const message = await sendText(author, hub.id, MARKUP);

  async function expectMarkupAsText(path: string) {
    await page.goto(`/console/${path}`);
    await expect(page.getByRole(path.startsWith('queue') ? 'article' : 'main')).toContainText(
      MARKUP,
    );
    await expect(page.locator('img[src="x"], b')).toHaveCount(0);
  }

  for (const [targetType, { id }] of Object.entries({
    post,
    comment,
    message,
    hub,
    session,
    user: author,
  })) {
    await submitReport(reporter, targetType, id, { note: MARKUP });
    await expectMarkupAsText(`queue/${(await listCaseIds(server, id))[0]}`);
  }
  for (const path of ['people', 'hubs', 'lives']) await expectMarkupAsText(path);

  const [caseId] = await listCaseIds(server, post.id);
  await upholdCase(staff, caseId, { note: MARKUP, suspensionMessage: MARKUP });
  await staff.call(consoleRoutes.addFilterWords, { body: { words: [MARKUP] } });
  for (const path of [`people/${author.id}`, 'audit', 'words']) await expectMarkupAsText(path);
});

test('a word added in the console sends a caption to the queue', async ({
  server,
  author,
  consolePage: page,
}) => {
  await page.goto('/console/words');
  await page.getByLabel('Words or phrases').fill('free coins,\nlottery, ');
  await getButton(page, 'Add to list').click();
  await expect(page.getByRole('heading', { name: '2 words' })).toBeVisible();

  await createPost(server, author, { caption: 'FREE COINS for everyone' });
  await page.getByRole('link', { name: 'Queue' }).click();
  await page.getByLabel('Filter by reason').selectOption('Word filter');
  await expect(page.getByRole('article')).toContainText('Matched: free coins');
});

test('a hub found through the command menu is closed and reopened', async ({
  author,
  consolePage: page,
}) => {
  await createHub(author, [], { name: 'Crypto doublers' });
  await createHub(author, [], { name: 'Jazz' });
  await page.goto('/console');
  await getButton(page, 'Search').click();
  await page.keyboard.type('crypto');
  await page.getByRole('option', { name: 'Search hubs' }).click();
  await confirmConsoleAction(page, 'Close hub');
  await expect(page.getByRole('cell', { name: 'Closed' })).toBeVisible();
  await confirmConsoleAction(page, 'Reopen hub');
  await expect(page.getByRole('cell', { name: 'Open', exact: true })).toBeVisible();
});

test('every page and dialog passes axe', async ({
  server,
  author,
  follower,
  consolePage: page,
}) => {
  const hub = await createHub(author, [follower]);
  await sendText(follower, hub.id, 'Hello');
  const message = await sendText(author, hub.id, 'A threat');
  await submitReport(follower, 'message', message.id, { reason: 'childSafety', note: 'Urgent' });
  const live = await startLive(author);
  const [caseId] = await listCaseIds(server, message.id);

  const paths = [
    'lives',
    `lives/${live.id}`,
    'people',
    `people/${author.id}`,
    'hubs',
    'refunds',
    'words',
    'overview',
    'audit',
    `queue/${caseId}`,
  ];
  for (const path of paths) {
    await page.goto(`/console/${path}`);
    await page.getByRole('navigation').waitFor();
    await expect(page.getByRole('status', { name: 'Loading' })).toHaveCount(0);
    if (path === 'overview') await page.getByLabel('Reports by day').waitFor();
    await expectNoAxeViolations(page);
  }
  for (const key of ['s', 'd', '?', 'ControlOrMeta+k']) {
    await page.keyboard.press(key);
    await page.getByRole('dialog').waitFor();
    await expectNoAxeViolations(page);
    await page.keyboard.press('Escape');
    await page.locator('dialog').waitFor({ state: 'detached' });
  }
});
