import { createHub, sendText } from '../support/chat';
import { createStaff, suspendMember } from '../support/moderation';
import { blockUser } from '../support/people';
import { createComment, createPost } from '../support/posts';
import { getMessage, openHubChat, openMessageMenu } from './support/chat';
import { confirmConsoleAction, test } from './support/console';
import { expect } from './support';
import { getButton } from './support/locators';

async function completeReportSheet(page, reason: string, note = '') {
  await getButton(page, reason).click();
  await page.getByLabel('Anything we should know?').fill(note);
  await getButton(page, 'Send report').click();
  await expect(page.getByText('Thanks for telling us')).toBeVisible();
}

async function openReportSheet(page) {
  await getButton(page, 'More options').click();
  await page.getByRole('button', { name: /^Report/ }).click();
}

test('a reported post is hidden from an open feed, and its author and reporter are told', async ({
  server,
  author,
  follower,
  openPhone,
  consolePage,
}) => {
  const post = await createPost(server, author, { caption: 'Send me your card number' });
  const { page: reporterPage } = await openPhone({ user: follower });
  const { page: authorPage } = await openPhone({ user: author, link: `/p/${post.id}` });
  await openReportSheet(reporterPage);
  await completeReportSheet(reporterPage, 'Scam or illegal goods', 'Asked my sister too');
  await getButton(reporterPage, 'Done').click();

  await consolePage.goto('/console');
  await expect(consolePage.getByRole('article')).toContainText('Asked my sister too');
  await expect(reporterPage.getByText(post.caption)).toBeVisible();
  await consolePage.keyboard.press('h');
  await consolePage.getByRole('dialog', { name: 'Hide post' }).waitFor();
  await consolePage.keyboard.press('Enter');

  await expect(consolePage.getByText('All clear')).toBeVisible();
  await expect(reporterPage.getByText(post.caption)).toBeHidden();
  await expect(authorPage.getByText('Reason: Scam or illegal goods')).toBeVisible();
  await reporterPage.getByRole('button', { name: /^Notifications/ }).click();
  await reporterPage
    .getByRole('button', { name: /took action/ })
    .first()
    .click();
  await expect(reporterPage.getByText('Action taken')).toBeVisible();
});

test('a reported message leaves an open chat, and returns when it is restored', async ({
  author,
  follower,
  openPhone,
  consolePage,
}) => {
  const hub = await createHub(author, [follower], { name: 'Jazz' });
  await sendText(author, hub.id, 'An insult');
  const { page } = await openPhone({ user: follower });
  await openHubChat(page, 'Jazz');
  await (await openMessageMenu(page, 'An insult')).getByRole('button', { name: 'Report' }).click();
  await completeReportSheet(page, 'Hate speech');
  await getButton(page, 'Done').click();

  await consolePage.goto('/console');
  await confirmConsoleAction(consolePage, 'Hide message');
  await expect(getMessage(page, 'An insult')).toBeHidden();

  await getButton(consolePage, 'Actioned').click();
  await confirmConsoleAction(consolePage, 'Restore message');
  await expect(getMessage(page, 'An insult')).toBeVisible();
});

test('a member who is reported, blocked and suspended sees why and whom to contact', async ({
  author,
  follower,
  openPhone,
  consolePage,
}) => {
  const { page: authorPage } = await openPhone({ user: author });
  const { page: reporterPage } = await openPhone({ user: follower, link: `/u/${author.handle}` });
  await openReportSheet(reporterPage);
  await completeReportSheet(reporterPage, 'Bullying or harassment');
  await reporterPage.getByRole('button', { name: 'Block Ana' }).click();
  await getButton(reporterPage, 'Block').click();
  await expect(reporterPage.getByText('Thanks for telling us')).toBeHidden();
  await author.http.get(`/users/${follower.id}`).expect(404);

  await consolePage.goto('/console');
  await confirmConsoleAction(consolePage, 'Suspend');
  await expect(authorPage.getByText('suspended for bullying or harassment')).toBeVisible();
  await expect(authorPage.getByText('support@afterglow.example')).toBeVisible();

  await consolePage.getByRole('link', { name: 'People' }).click();
  await consolePage.getByRole('searchbox').fill(author.email);
  await consolePage.getByRole('link', { name: author.handle }).click();
  await confirmConsoleAction(consolePage, 'Reinstate');
  await getButton(authorPage, 'Check again').click();
  await expect(authorPage.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test("a suspended member's posts leave an open feed", async ({
  server,
  author,
  follower,
  openPhone,
}) => {
  const post = await createPost(server, author, { caption: 'Never reported' });
  const { page } = await openPhone({ user: follower });
  await expect(page.getByText(post.caption)).toBeVisible();

  await suspendMember(await createStaff(server), author.id);

  await expect(page.getByText(post.caption)).toBeHidden();
});

test('a closed chat opens from its cache without a newly blocked author', async ({
  author,
  follower,
  openPhone,
}) => {
  const hub = await createHub(author, [follower], { name: 'Jazz' });
  const insult = await sendText(author, hub.id, 'An insult');
  await sendText(follower, hub.id, 'Please stop', { replyToId: insult.id });
  const { page } = await openPhone({ user: follower });
  await openHubChat(page, 'Jazz');
  await expect(page.getByText('An insult')).toHaveCount(2);
  await getButton(page, 'Back').click();

  const contentCheck = page.waitForResponse(
    async response =>
      response.url().endsWith('/content/check') && (await response.text()).includes(insult.id),
  );
  await blockUser(follower, author);
  await contentCheck;
  await page.route('**/conversations/**', route => route.abort());
  await openHubChat(page, 'Jazz');

  await expect(getMessage(page, 'Please stop')).toBeVisible();
  await expect(page.getByText('An insult')).toHaveCount(0);
});

test('a reported comment leaves the open comment list', async ({
  server,
  author,
  follower,
  openPhone,
  consolePage,
}) => {
  await createComment(author, await createPost(server, author), 'Buy followers');
  const { page } = await openPhone({ user: follower });
  await page
    .getByRole('button', { name: /comment/i })
    .first()
    .click();
  await getButton(page, 'Options for the comment by Ana').click();
  await page.getByRole('button', { name: /^Report/ }).click();
  await completeReportSheet(page, 'Spam');
  await getButton(page, 'Done').click();
  await page
    .getByRole('button', { name: /comment/i })
    .first()
    .click();
  await expect(page.getByText('Buy followers')).toBeVisible();

  await consolePage.goto('/console');
  await confirmConsoleAction(consolePage, 'Hide comment');
  await expect(page.getByText('Buy followers')).toBeHidden();
});

test('a report that fails offline keeps its note and can be sent later', async ({
  author,
  follower,
  openPhone,
}) => {
  const phone = await openPhone({ user: follower, link: `/u/${author.handle}` });
  const { page } = phone;
  await openReportSheet(page);
  await getButton(page, 'Spam').click();
  await page.getByLabel('Anything we should know?').fill('Sells followers');
  await phone.setOffline(true);
  await getButton(page, 'Send report').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();

  await phone.setOffline(false);
  await getButton(page, 'Send report').click();
  await getButton(page, 'See your reports').click();
  await expect(page.getByText('In review')).toBeVisible();
  await expect(page.getByText('Sells followers')).toBeVisible();
});

test('a moderator watches a running live and ends it', async ({
  author,
  openPhone,
  consolePage,
}) => {
  const { page } = await openPhone({ user: author });
  await getButton(page, 'Create').click();
  await page.getByRole('button', { name: 'Go live' }).click();
  await page.getByTestId('camera-preview').waitFor();
  await page.getByLabel('Title').fill('Night show');
  await getButton(page, 'Go live').click();

  await consolePage.goto('/console/lives');
  await consolePage.getByRole('link', { name: 'Night show' }).click();
  await getButton(consolePage, 'Watch').click();
  const video = consolePage.getByLabel('Live video');
  await expect.poll(() => video.evaluate(element => element.videoWidth)).toBeGreaterThan(0);

  await confirmConsoleAction(consolePage, 'End live');
  await expect(page.getByText('Our moderators ended it')).toBeVisible();
});
