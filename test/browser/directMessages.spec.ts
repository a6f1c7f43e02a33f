import { accountRoutes } from '@afterglow/contract/accounts';
import { peopleRoutes } from '@afterglow/contract/people';
import { openDirectConversation, sendText } from '../support/chat';
import { createPost } from '../support/posts';
import { expect, test } from './support';
import { getComposer, getMessage, sendMessage } from './support/chat';

let sender, recipient;

test.beforeEach(async ({ server }) => {
  sender = await server.createUser({ handle: 'sender', displayName: 'Sender' });
  recipient = await server.createUser({ handle: 'recipient', displayName: 'Recipient' });
});

async function openDirectChat(openPhone, user, peer) {
  const { page } = await openPhone({ user, link: `/u/${peer.handle}` });
  await page.getByRole('button', { name: 'Message', exact: true }).click();
  await getComposer(page).waitFor();
  return page;
}

test('acceptance 10: a blocked user can neither find nor message the blocker', async ({
  openPhone,
}) => {
  const conversation = await openDirectConversation(sender, recipient);
  const { page } = await openPhone({ user: sender });
  const searchField = page.getByRole('searchbox');
  const searchResult = page.getByRole('button', { name: '@recipient' });
  await page.getByRole('tab', { name: 'Discover' }).click();
  await searchField.fill('recipi');
  await searchResult.click();
  await page.getByRole('button', { name: 'Message', exact: true }).click();
  await sendMessage(page, 'hello');

  const blockerPage = await openDirectChat(openPhone, recipient, sender);
  await expect(getMessage(blockerPage, 'hello')).toBeVisible();
  await blockerPage.getByRole('button', { name: 'More' }).click();
  await blockerPage.getByRole('button', { name: 'Block' }).click();
  await blockerPage
    .getByRole('dialog')
    .filter({ hasText: 'Block Sender?' })
    .getByRole('button', { name: 'Block' })
    .click();

  await expect(page.getByRole('heading', { name: 'This chat isn’t available' })).toBeVisible();
  await expect(getComposer(page)).toHaveCount(0);
  await expect(sendText(sender, conversation.id, 'again')).rejects.toMatchObject({ status: 404 });

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await searchField.fill('recipient');
  await expect(page.getByRole('heading', { name: 'No results' })).toBeVisible();
  await expect(searchResult).toHaveCount(0);
});

test('a direct chat shows typing and read state', async ({ openPhone }) => {
  const senderPage = await openDirectChat(openPhone, sender, recipient);
  await sendMessage(senderPage, 'hello');
  await expect(senderPage.getByRole('img', { name: /Sent$/ })).toBeVisible();

  const { page } = await openPhone({ user: recipient });
  await page.getByRole('button', { name: /^Messages.*1/ }).click();
  await page.getByRole('button', { name: 'Sender, 1 unread, hello' }).click();
  await expect(senderPage.getByRole('img', { name: /Read$/ })).toBeVisible();
  await sendMessage(senderPage, 'while the chat is open');
  await expect(senderPage.getByRole('img', { name: /Read$/ })).toHaveCount(2);
  await getComposer(page).fill('h');
  await expect(senderPage.getByText('Recipient is typing…')).toBeVisible();
});

test('a refused message keeps its text, says why and can be retried', async ({ openPhone }) => {
  const page = await openDirectChat(openPhone, sender, recipient);
  await page.getByRole('heading', { name: 'No messages yet' }).waitFor();
  await recipient.call(accountRoutes.updateMe, { body: { dmPolicy: 'none' } });
  await sendMessage(page, 'refused');
  await expect(getMessage(page, 'refused').getByRole('alert')).toHaveText(
    'This person isn’t accepting messages from you.',
  );

  await recipient.call(accountRoutes.updateMe, { body: { dmPolicy: 'everyone' } });
  await sendMessage(page, 'later');
  await getMessage(page, 'later').getByRole('img', { name: /Sent$/ }).waitFor();
  await getMessage(page, 'refused').getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByRole('img', { name: /Sent$/ })).toHaveCount(2);
});

test('a story reply shows the story', async ({ server, openPhone }) => {
  await sender.call(peopleRoutes.followUser, { params: { id: recipient.id } });
  const story = await createPost(server, recipient, { kind: 'story', caption: 'Sunset' });
  const { page } = await openPhone({ user: sender, link: `/p/${story.id}` });
  await page.getByRole('button', { name: /^Reply/ }).click();
  await sendMessage(page, 'beautiful');

  await expect(getMessage(page, 'beautiful').getByRole('img', { name: /Sent$/ })).toBeVisible();
  await expect(
    getMessage(page, 'beautiful').getByRole('button', { name: 'Story reply Sunset' }),
  ).toBeVisible();
});

test('a new conversation starts from the list of messages', async ({ openPhone }) => {
  const { page } = await openPhone({ user: sender });
  await page.getByRole('button', { name: 'Messages' }).click();
  await page.getByRole('button', { name: 'New message' }).first().click();
  await page.getByPlaceholder('Search people').fill('recip');
  await page.getByRole('button', { name: '@recipient' }).click();
  await expect(page.getByText('Say hello to Recipient.')).toBeVisible();
});
