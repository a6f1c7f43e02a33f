import { accountRoutes } from '@afterglow/contract/accounts';
import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { createPhoto } from '../support/media';
import { followUser, getProfile, updateAccount } from '../support/people';
import { expect, test } from './support';
import { getButton } from './support/locators';

const ANA = { handle: 'ana', displayName: 'Ana Álvarez' };
const BEN = { handle: 'ben', displayName: 'Ben Brooks' };

function pressDialogButton(page: Page, dialogName: string, name: string) {
  return page
    .getByRole('dialog', { name: dialogName, exact: true })
    .getByRole('button', { name, exact: true })
    .click();
}

async function searchFor(page: Page, text: string) {
  await page.getByRole('tab', { name: 'Discover' }).click();
  await page.getByRole('searchbox').fill(text);
}

async function openEditProfile(page: Page) {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await getButton(page, 'Edit profile').click();
}

test('acceptance 10: a blocked member cannot find the blocker', async ({ server, openPhone }) => {
  const ana = await server.createUser(ANA);
  const benPhone = await openPhone({ user: await server.createUser(BEN) });
  await searchFor(benPhone.page, 'alvarez');
  await expect(getButton(benPhone.page, /@ana/)).toBeVisible();

  const { page } = await openPhone({ user: ana, link: '/u/ben' });
  await getButton(page, 'More options').click();
  await pressDialogButton(page, 'Ben Brooks', 'Block');
  await pressDialogButton(page, 'Block Ben Brooks?', 'Block');
  await expect(page.getByRole('alert')).toContainText('You blocked Ben Brooks');

  await benPhone.page.getByRole('searchbox').fill('@ana');
  await expect(benPhone.page.getByText('No results')).toBeVisible();
  await benPhone.openLink('/u/ana');
  await expect(benPhone.page.getByText('Not available')).toBeVisible();
});

test('an accepted request opens a private profile on the phone of the requester', async ({
  server,
  openPhone,
}) => {
  const anaPhone = await openPhone({ user: await server.createUser({ ...ANA, isPrivate: true }) });
  const { page } = await openPhone({ user: await server.createUser(BEN), link: '/u/ana' });
  await expect(page.getByText('This account is private')).toBeVisible();
  await getButton(page, 'Follow, Ana Álvarez').click();
  await expect(getButton(page, 'Requested, Ana Álvarez')).toBeVisible();

  await anaPhone.page.getByRole('tab', { name: 'Profile' }).click();
  await getButton(anaPhone.page, /Follow requests/).click();
  await getButton(anaPhone.page, 'Accept Ben Brooks').click();

  await expect(getButton(page, 'Following, Ana Álvarez')).toBeVisible();
  await expect(page.getByText('This account is private')).toBeHidden();
});

test('a follow made offline is sent after reconnecting', async ({ server, openPhone }) => {
  const ana = await server.createUser(ANA);
  const phone = await openPhone({ user: await server.createUser(BEN), link: '/u/ana' });
  await expect(getButton(phone.page, '0 Followers')).toBeVisible();
  await phone.setOffline(true);
  await getButton(phone.page, 'Follow, Ana Álvarez').click();
  await expect(getButton(phone.page, 'Following, Ana Álvarez')).toBeVisible();
  expect((await getProfile(ana, ana)).followerCount).toBe(0);

  await phone.setOffline(false);
  await expect(getButton(phone.page, '1 Follower')).toBeVisible();
});

test('a member removes a follower', async ({ server, openPhone }) => {
  const ana = await server.createUser(ANA);
  await followUser(await server.createUser(BEN), ana);
  const { page } = await openPhone({ user: ana, link: '/u/ana' });
  await getButton(page, '1 Follower').click();
  await getButton(page, 'Remove Ben Brooks from your followers').click();
  await pressDialogButton(page, 'Remove Ben Brooks?', 'Remove');
  await expect(page.getByText('No followers yet')).toBeVisible();
  expect((await getProfile(ana, ana)).followerCount).toBe(0);
});

test('a bio of 160 flag emoji is saved and one of 161 is refused', async ({
  server,
  openPhone,
}) => {
  const ana = await server.createUser(ANA);
  const { page } = await openPhone({ user: ana });
  await openEditProfile(page);
  await page.getByLabel('Bio').fill('🇫🇷'.repeat(161));
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Use 160 characters or fewer.');

  await page.getByLabel('Bio').fill('🇫🇷'.repeat(160));
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Edit profile')).toBeVisible();
  expect((await ana.call(accountRoutes.getMe)).bio).toBe('🇫🇷'.repeat(160));
});

test('closing an edited profile asks first and keeps the text', async ({ server, openPhone }) => {
  const { page } = await openPhone({ user: await server.createUser(ANA) });
  await openEditProfile(page);
  await page.getByLabel('Bio').fill('Unsaved');
  await getButton(page, 'Close').click();
  await pressDialogButton(page, 'Discard your changes?', 'Keep editing');
  await expect(page.getByLabel('Bio')).toHaveValue('Unsaved');
});

test('a photo from the library becomes the avatar', async ({ server, openPhone }) => {
  const ana = await server.createUser(ANA);
  const { page } = await openPhone({ user: ana });
  await openEditProfile(page);
  await getButton(page, 'Change photo').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, /library/i).click();
  await (
    await fileChooser
  ).setFiles({ name: 'avatar.jpg', mimeType: 'image/jpeg', buffer: await createPhoto() });
  await expect
    .poll(async () => (await getProfile(ana, ana)).avatarUrl)
    .toEqual(expect.stringContaining('http'));
});

test('a bio links only the tags and mentions that the server recognizes', async ({
  server,
  openPhone,
}) => {
  const ana = await server.createUser(ANA);
  await server.createUser(BEN);
  await updateAccount(ana, { bio: '#one#two mail@example.com C# #été, thanks @ben.' });
  const { page } = await openPhone({ user: ana, link: '/u/ana' });
  await expect(page.getByRole('link')).toHaveText(['#one', '#été', '@ben.']);
  await page.getByRole('link', { name: '@ben.' }).click();
  await expect(page.getByRole('heading', { name: 'Ben Brooks' })).toBeVisible();
});

test('a recent search survives a restart', async ({ server, openPhone }) => {
  await server.createUser(BEN);
  const phone = await openPhone({ user: await server.createUser(ANA) });
  await searchFor(phone.page, 'brooks');
  await getButton(phone.page, /@ben/).click();
  await expect(phone.page.getByRole('heading', { name: 'Ben Brooks' })).toBeVisible();

  await phone.launchApp();
  await searchFor(phone.page, '');
  await getButton(phone.page, 'brooks').click();
  await expect(getButton(phone.page, /@ben/)).toBeVisible();
});

test('a profile and its menu have no serious accessibility violation', async ({
  server,
  openPhone,
}) => {
  await server.createUser(BEN);
  const { page } = await openPhone({ user: await server.createUser(ANA), link: '/u/ben' });
  await getButton(page, 'More options').click();
  await getButton(page, 'Block').click({ trial: true });
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations.filter(({ impact }) => impact === 'serious' || impact === 'critical')).toEqual(
    [],
  );
});
