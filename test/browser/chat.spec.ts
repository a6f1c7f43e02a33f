import { chatRoutes } from '@afterglow/contract/chat';
import {
  createHub,
  getConversation,
  insertMessages,
  listMessageBodies,
  sendText,
  setHubRole,
} from '../support/chat';
import { createPhoto } from '../support/media';
import { expect, test } from './support';
import {
  getComposer,
  getMessage,
  listDisplayedMessages,
  openHubChat,
  openMessageMenu,
  sendMessage,
} from './support/chat';

const HUB_NAME = 'Night Owls';
let owner, member, hub;

test.beforeEach(async ({ server }) => {
  owner = await server.createUser({ handle: 'hub_owner', displayName: 'Hub Owner' });
  member = await server.createUser({ handle: 'hub_member', displayName: 'Hub Member' });
  hub = await createHub(owner, [member], { name: HUB_NAME });
});

test('acceptance 4: texts sent in airplane mode show a clock, then send once, in order', async ({
  openPhone,
}) => {
  const phone = await openPhone({ user: member });
  const { page } = phone;
  await openHubChat(page, HUB_NAME);
  await expect(page.getByRole('heading', { name: 'No messages yet' })).toBeVisible();

  await phone.setOffline(true);
  for (const text of ['one', 'two', 'three']) await sendMessage(page, text);
  await expect(page.getByRole('img', { name: 'Waiting to send' })).toHaveCount(3);
  await sendText(owner, hub.id, 'meanwhile');
  await phone.setOffline(false);

  const expectedBodies = ['meanwhile', 'one', 'two', 'three'];
  await expect(page.getByRole('img', { name: /Sent$/ })).toHaveCount(3);
  await expect.poll(() => listDisplayedMessages(page)).toEqual(expectedBodies);
  expect(await listMessageBodies(owner, hub.id)).toEqual(expectedBodies);
});

test('Copy puts the text of a message on the clipboard', async ({ openPhone }) => {
  const { id: hubId } = await createHub(owner, [member], { name: 'Recipes' });
  await sendText(owner, hubId, 'Two eggs');
  const { page } = await openPhone({ user: member });
  await openHubChat(page, 'Recipes');

  const menu = await openMessageMenu(page, 'Two eggs');
  await menu.getByRole('button', { name: 'Copy' }).click();

  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('Two eggs');
});

test('acceptance 7: a member has no Pin option, and a fourth pin unpins the oldest', async ({
  server,
  openPhone,
}) => {
  const moderator = await server.createUser();
  const { id: hubId } = await createHub(owner, [member, moderator], { name: 'Pins' });
  await setHubRole(owner, hubId, moderator, 'moderator');
  for (const text of ['first', 'second', 'third']) {
    const { id } = await sendText(owner, hubId, text);
    await owner.call(chatRoutes.pinMessage, { params: { id } });
  }
  await sendText(owner, hubId, 'fourth');

  const { page: memberPage } = await openPhone({ user: member });
  await openHubChat(memberPage, 'Pins');
  const memberMenu = await openMessageMenu(memberPage, 'fourth');
  await expect(memberMenu.getByRole('button', { name: 'Reply' })).toBeVisible();
  await expect(memberMenu.getByRole('button', { name: 'Pin' })).toHaveCount(0);
  await memberMenu.getByRole('button', { name: 'Reply' }).click();

  const { page: moderatorPage } = await openPhone({ user: moderator });
  await openHubChat(moderatorPage, 'Pins');
  await (
    await openMessageMenu(moderatorPage, 'fourth')
  )
    .getByRole('button', { name: 'Pin' })
    .click();

  await expect(
    memberPage.getByRole('button', { name: 'Pinned message 1 of 3 fourth' }),
  ).toBeVisible();
  await expect(getMessage(memberPage, 'first').getByRole('img', { name: 'Pinned' })).toHaveCount(0);
  const { pins } = await getConversation(member, hubId);
  expect(pins.map(pin => pin.body)).toEqual(['fourth', 'third', 'second']);
});

test('a cold start offline shows cached hubs, messages, queued messages and the draft', async ({
  openPhone,
}) => {
  await sendText(owner, hub.id, 'cached message');
  const phone = await openPhone({ user: member });
  const { page } = phone;
  await openHubChat(page, HUB_NAME);
  await page.waitForFunction(() =>
    Object.values(localStorage).some(value => value.includes('syncedSequence')),
  );
  await phone.setOffline(true);
  await sendMessage(page, 'queued message');
  await getComposer(page).fill('unfinished');

  await phone.launchApp();
  await openHubChat(page, HUB_NAME);
  await expect(page.getByText('No connection')).toBeVisible();
  await expect
    .poll(() => listDisplayedMessages(page))
    .toEqual(['cached message', 'queued message']);
  await expect(getComposer(page)).toHaveValue('unfinished');

  await phone.setOffline(false);
  await expect
    .poll(() => listMessageBodies(owner, hub.id))
    .toEqual(['cached message', 'queued message']);
});

test('a chat opens on its unread marker, and reading to the end clears the count', async ({
  server,
  openPhone,
}) => {
  await insertMessages(server.db, hub.id, [owner.id], 300);
  const { page } = await openPhone({ user: member });
  await openHubChat(page, HUB_NAME);
  await expect(page.getByText('New messages')).toBeInViewport();

  await page.getByRole('button', { name: 'Go to latest messages' }).click();
  await expect(getMessage(page, 'Message 300')).toBeInViewport();
  await expect.poll(async () => (await getConversation(member, hub.id)).readSequence).toBe(300);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('tab', { name: 'Hubs', exact: true })).toBeVisible();
});

test('the list stays at its end through a burst of messages', async ({ openPhone }) => {
  await sendText(owner, hub.id, 'first');
  const { page } = await openPhone({ user: member });
  await openHubChat(page, HUB_NAME);
  await getMessage(page, 'first').hover();

  await Promise.all(
    Array.from({ length: 40 }, (_value, index) =>
      sendText(owner, hub.id, 'word '.repeat(index + 1)),
    ),
  );
  await sendText(owner, hub.id, 'last');
  await expect(getMessage(page, 'last')).toBeInViewport();
});

test('a quote jumps to a source that is not loaded', async ({ server, openPhone }) => {
  const source = await sendText(member, hub.id, 'the source');
  await insertMessages(server.db, hub.id, [member.id], 300);
  await sendText(member, hub.id, 'the reply', { replyToId: source.id });
  const { page } = await openPhone({ user: member });
  await openHubChat(page, HUB_NAME);

  await getMessage(page, 'the reply').getByRole('button', { name: 'the source' }).click();
  await expect(getMessage(page, 'the source')).toBeInViewport();
});

test('an older page loads without moving the messages in view', async ({ server, openPhone }) => {
  await insertMessages(server.db, hub.id, [member.id], 100);
  const { page } = await openPhone({ user: member });
  const olderPageRoute = new Promise(resolve => page.route(/before=/, resolve));
  await openHubChat(page, HUB_NAME);
  const message = getMessage(page, 'Message 53');
  await expect(async () => {
    await page.getByTestId('message-list').evaluate(list => (list.scrollTop = 0));
    await expect(message).toBeInViewport({ timeout: 1000 });
  }).toPass();
  await message.hover();
  const initialBox = await message.boundingBox();

  await (await olderPageRoute).continue();
  await expect(getMessage(page, 'Message 50')).toBeAttached();
  await expect
    .poll(async () => Math.abs((await message.boundingBox()).y - initialBox.y))
    .toBeLessThan(2);
});

test('a reply, its reaction and the deletion of its source reach another phone', async ({
  openPhone,
}) => {
  await sendText(owner, hub.id, 'question');
  const [{ page }, { page: ownerPage }] = await Promise.all(
    [member, owner].map(user => openPhone({ user })),
  );
  await Promise.all([openHubChat(page, HUB_NAME), openHubChat(ownerPage, HUB_NAME)]);

  await (await openMessageMenu(page, 'question')).getByRole('button', { name: 'Reply' }).click();
  await page.getByText('Replying to Hub Owner').waitFor();
  await sendMessage(page, 'answer');
  await (await openMessageMenu(ownerPage, 'answer')).getByRole('checkbox', { name: '🔥' }).click();
  await expect(page.getByRole('checkbox', { name: '🔥, 1 reaction' })).not.toBeChecked();

  await (
    await openMessageMenu(ownerPage, 'question')
  )
    .getByRole('button', { name: 'Delete' })
    .click();
  await ownerPage
    .getByRole('dialog')
    .filter({ hasText: 'Delete this message?' })
    .getByRole('button', { name: 'Delete' })
    .click();
  await expect(getMessage(page, 'answer')).toContainText('Message unavailable');
  await expect(getMessage(page, 'question')).toHaveCount(0);
});

test('typing @ suggests members and completes the mention', async ({ openPhone }) => {
  const { page } = await openPhone({ user: member });
  await openHubChat(page, HUB_NAME);
  await getComposer(page).pressSequentially('hi @hub');
  await page.getByRole('button', { name: '@hub_owner' }).click();
  await expect(getComposer(page)).toHaveValue('hi @hub_owner ');
});

test('a photo with a caption and a voice message are sent', async ({ openPhone }) => {
  const { page } = await openPhone({ user: member });
  await openHubChat(page, HUB_NAME);
  await page.getByRole('button', { name: 'Add a photo' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'library' }).click();
  await (
    await fileChooser
  ).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await createPhoto() });
  await page.getByRole('button', { name: 'Remove photo' }).waitFor();
  await sendMessage(page, 'caption');

  await page.getByRole('button', { name: 'Record a voice message' }).click();
  await expect(page.getByRole('timer')).not.toHaveText('0:00');
  await page.getByRole('button', { name: /^Send/ }).click();

  await expect(page.getByRole('img', { name: /Sent$/ })).toHaveCount(2);
  await expect(page.getByRole('button', { name: /^Play/ })).toBeEnabled();
  await getMessage(page, 'caption').getByRole('button', { name: 'Open photo' }).click();
  await expect(page.getByRole('img', { name: 'Photo from Hub Member' })).toBeVisible();
});

test('swiping a message to the left starts a reply', async ({ openPhone }) => {
  await sendText(member, hub.id, 'swiped');
  const { page } = await openPhone({ user: member });
  await openHubChat(page, HUB_NAME);
  const message = getMessage(page, 'swiped').getByTestId('message-body');
  await message.hover();
  const { x, y } = await message.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x - 150, y, { steps: 4 });
  await page.mouse.up();
  await expect(page.getByText('Replying to Hub Member')).toBeVisible();
});
