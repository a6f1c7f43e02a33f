import { hubRoutes } from '@afterglow/contract/hubs';
import { createHub, sendText } from '../support/chat';
import { expect, test } from './support';
import { getComposer, openHubChat } from './support/chat';

const HUB_NAME = 'Night Owls';
let owner, member, hub;

test.beforeEach(async ({ server }) => {
  owner = await server.createUser({ displayName: 'Hub Owner' });
  member = await server.createUser({ displayName: 'Hub Member' });
  hub = await createHub(owner, [member], { name: HUB_NAME, rules: 'Be kind.' });
});

test('creating a hub reports a taken name and then opens its chat', async ({ openPhone }) => {
  const { page } = await openPhone({ user: member });
  const createButton = page.getByRole('button', { name: 'Create hub' });
  await page.getByRole('tab', { name: 'Hubs' }).click();
  await createButton.click();
  await page.getByRole('textbox', { name: 'Name' }).fill('night owls');
  await page.getByRole('radio', { name: 'Art' }).click();
  await createButton.click();
  await expect(page.getByRole('alert')).toContainText('Another hub already has this name.');

  await page.getByRole('textbox', { name: 'Name' }).fill('Early Birds');
  await createButton.click();
  await expect(page.getByRole('button', { name: 'Early Birds Art · 1 member' })).toBeVisible();
});

test('a shared link previews a hub, which can then be joined', async ({ server, openPhone }) => {
  const visitor = await server.createUser({ interests: ['art', 'books', 'pets'] });
  const { page } = await openPhone({ user: visitor, link: `/h/${hub.id}` });
  await expect(page.getByText('Be kind.')).toBeVisible();
  await expect(page.getByText('In common: Art')).toHaveCount(2);

  await page.getByRole('button', { name: 'Join hub' }).click();
  await expect(getComposer(page)).toBeVisible();
});

test('the list and the tab count new messages live', async ({ openPhone }) => {
  const { page } = await openPhone({ user: member });
  const hubsTab = page.getByRole('tab', { name: 'Hubs' });
  await hubsTab.click();
  await page.getByText('No messages yet').waitFor();
  for (const text of ['one', 'two']) await sendText(owner, hub.id, text);

  await expect(page.getByRole('button', { name: `${HUB_NAME}, 2 unread, Hub: two` })).toBeVisible();
  await expect(hubsTab).toContainText('2');
});

test('a removed member loses the open chat, and can rejoin once allowed back', async ({
  openPhone,
}) => {
  const [{ page }, { page: memberPage }] = await Promise.all(
    [owner, member].map(user => openPhone({ user })),
  );
  await Promise.all([openHubChat(page, HUB_NAME), openHubChat(memberPage, HUB_NAME)]);
  await page.getByRole('heading', { name: HUB_NAME }).click();
  await page.getByRole('button', { name: 'Manage Hub Member' }).click();
  await page.getByRole('button', { name: 'Remove from hub' }).click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();
  await expect(memberPage.getByText('You’re not a member of this hub.')).toBeVisible();

  await page.getByRole('button', { name: 'Removed members' }).click();
  await page.getByRole('button', { name: 'Allow back' }).click();
  await page.getByText('Nobody has been removed').waitFor();
  await member.call(hubRoutes.joinHub, { params: { id: hub.id } });
  await expect(getComposer(memberPage)).toBeVisible();
});

test('leaving a hub returns to the list without it', async ({ openPhone }) => {
  const { page } = await openPhone({ user: member });
  await openHubChat(page, HUB_NAME);
  await page.getByRole('heading', { name: HUB_NAME }).click();
  await page.getByRole('button', { name: 'Leave hub' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Leave hub' }).click();
  await expect(page.getByRole('heading', { name: 'Find your people' })).toBeVisible();
});
