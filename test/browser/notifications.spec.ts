import { accountRoutes } from '@afterglow/contract/accounts';
import { sql, waitUntil } from '../support';
import { openDirectConversation, sendText } from '../support/chat';
import { followUser } from '../support/people';
import { createComment, createPost, likePost } from '../support/posts';
import { expect, test } from './support';

async function openRegisteredPhone(server, openPhone, user) {
  const phone = await openPhone({ user });
  const { page } = phone;
  await waitUntil(() => server.db.execute(sql`SELECT FROM push_tokens`));
  return { phone, page, pushBanners: page.getByRole('log', { name: 'System notifications' }) };
}

test('acceptance 12: with likes switched off, a like is listed but not pushed', async ({
  server,
  openPhone,
}) => {
  const [author, liker] = await server.createUsers(2);
  const firstPost = await createPost(server, author, { caption: 'First caption' });
  const secondPost = await createPost(server, author, { caption: 'Second caption' });
  const { phone, page, pushBanners } = await openRegisteredPhone(server, openPhone, author);

  await likePost(liker, firstPost);
  await expect(pushBanners).toContainText('Liked your post · First caption');

  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Notifications/ }).click();
  await page.getByRole('switch', { name: /^Likes/ }).click();
  await waitUntil(async () => !(await author.call(accountRoutes.getMe)).notificationPrefs.likes);

  // The comment's push shows that a push for the earlier like would have arrived by then.
  await likePost(liker, secondPost);
  await server.waitForJobs();
  await createComment(liker, firstPost, 'Later comment');
  await expect(pushBanners).toContainText('Later comment');
  expect(await pushBanners.textContent()).not.toContain('Second caption');

  await phone.launchApp();
  await page.getByRole('button', { name: /^Notifications/ }).click();
  await expect(page.getByRole('button', { name: /liked your post.*Second caption/ })).toBeVisible();
});

test('tapping the push of a direct message opens the chat', async ({ server, openPhone }) => {
  const [recipient, sender] = await server.createUsers(2);
  const { page, pushBanners } = await openRegisteredPhone(server, openPhone, recipient);
  await sendText(sender, (await openDirectConversation(sender, recipient)).id, 'Are you free?');
  await pushBanners.getByText('Are you free?').click();
  await expect(page.getByText(`@${sender.handle}`).first()).toBeVisible();
});

test('a follow request raises the badge and is accepted from the list', async ({
  server,
  openPhone,
}) => {
  const recipient = await server.createUser({ isPrivate: true });
  const { page } = await openRegisteredPhone(server, openPhone, recipient);
  await followUser(await server.createUser(), recipient);
  await page.getByRole('button', { name: /^Notifications.*1/ }).click();
  await page.getByRole('button', { name: /^Accept/ }).click();
  await expect(page.getByText('started following you')).toBeVisible();
});
