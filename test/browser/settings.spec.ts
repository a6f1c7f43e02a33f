import { accountRoutes } from '@afterglow/contract/accounts';
import { blockUser, setSuspended } from '../support/people';
import { createPost } from '../support/posts';
import { extractZip, parseRecords } from '../support/privacy';
import { expect, test } from './support';

function clickButton(page, name) {
  return page.getByRole('button', { name }).click();
}

async function openSettings(page) {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await clickButton(page, 'Settings');
}

function pollAccount(user) {
  return expect.poll(() => user.call(accountRoutes.getMe));
}

async function downloadRecordFile(page, name) {
  await clickButton(page, /^Your data/);
  await clickButton(page, 'Download my data');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    clickButton(page, 'Save to this phone'),
  ]);
  return parseRecords(await extractZip(await download.createReadStream()), name);
}

test('the e-mail address changes after its code is entered', async ({ server, openPhone }) => {
  const { page } = await openPhone({ user: await server.createUser() });
  await openSettings(page);
  await clickButton(page, /^E-mail/);
  await page.getByLabel('E-mail address').fill(' Changed@Example.com ');
  await clickButton(page, 'Send code');
  const codeField = page.getByLabel('Six-digit code');
  await codeField.waitFor();
  await codeField.fill(await server.anonymous.readLatestEmailCode('changed@example.com'));
  await expect(page.getByRole('button', { name: /^E-mail.*changed@example.com/ })).toBeVisible();
});

test('preferences changed offline are sent in one request after a restart', async ({
  server,
  openPhone,
}) => {
  const user = await server.createUser({ interests: ['music', 'art', 'tech'] });
  const phone = await openPhone({ user });
  const { page } = phone;
  await openSettings(page);
  await phone.setOffline(true);
  await clickButton(page, /^Interests/);
  await page.getByRole('checkbox', { name: 'Gaming' }).click();
  await clickButton(page, 'Done');
  await clickButton(page, /^Privacy.*account/);
  await page.getByRole('switch', { name: /^Private account/ }).click();
  await page.getByRole('radio', { name: 'No one' }).click();
  await expect(page.getByRole('radio', { name: 'No one' })).toBeChecked();

  let updateCount = 0;
  page.on('response', response => {
    if (response.request().postData()?.includes('isPrivate')) updateCount++;
  });
  await phone.launchApp();
  await phone.setOffline(false);
  await pollAccount(user).toMatchObject({
    isPrivate: true,
    dmPolicy: 'none',
    interests: expect.arrayContaining(['gaming']),
  });
  await expect.poll(() => updateCount).toBe(1);
});

test('tracking consent needs the system permission', async ({ server, openPhone }) => {
  const user = await server.createUser();
  const phone = await openPhone({ user, permissions: { tracking: 'denied' } });
  const trackingSwitch = phone.page.getByRole('switch', { name: /^Allow tracking/ });
  await openSettings(phone.page);
  await clickButton(phone.page, /^Privacy.*account/);
  await trackingSwitch.click();
  await expect(phone.page.getByText('Tracking is turned off')).toBeVisible();
  await expect(trackingSwitch).not.toBeChecked();

  await phone.setPermission('tracking', 'granted');
  await trackingSwitch.click();
  await pollAccount(user).toMatchObject({ trackingConsent: true });
  await expect(trackingSwitch).toBeChecked();
});

test('refusing tracking in the system settings withdraws the consent', async ({
  server,
  openPhone,
}) => {
  const user = await server.createUser({ trackingConsent: true });
  await openPhone({ user, permissions: { tracking: 'denied' } });
  await pollAccount(user).toMatchObject({ trackingConsent: false });
});

test('a language applies at once and reaches the server', async ({ server, openPhone }) => {
  const user = await server.createUser();
  const { page } = await openPhone({ user });
  await openSettings(page);
  await clickButton(page, /^Language/);
  await page.getByRole('radio', { name: 'Français' }).click();
  await expect(page.getByRole('heading', { name: 'Réglages' })).toBeVisible();
  await pollAccount(user).toMatchObject({ language: 'fr' });
});

test('signing out another device revokes its token', async ({ server, openPhone }) => {
  const user = await server.createUser();
  const otherSession = await server.signIn(user.email);
  const { page } = await openPhone({ user });
  await openSettings(page);
  await clickButton(page, 'Signed-in devices');
  await clickButton(page, /^Sign out ./);
  await clickButton(page.getByRole('dialog'), 'Sign out');
  await expect(page.getByText(/^Last used/)).toBeHidden();
  await expect(otherSession.call(accountRoutes.getMe)).rejects.toMatchObject({ status: 401 });
});

test('a blocked member is unblocked from Settings', async ({ server, openPhone }) => {
  const [user, blocked] = await server.createUsers(2);
  await blockUser(user, blocked);
  const { page } = await openPhone({ user });
  await openSettings(page);
  await clickButton(page, 'Blocked people');
  await clickButton(page, /^Unblock ./);
  await clickButton(page.getByRole('dialog'), 'Unblock');
  await expect(page.getByText('You haven’t blocked anyone')).toBeVisible();
});

test('a member downloads their data', async ({ server, openPhone }) => {
  const user = await server.createUser();
  await createPost(server, user, { caption: 'Exported caption' });
  const { page } = await openPhone({ user });
  await openSettings(page);
  expect(await downloadRecordFile(page, 'posts')).toMatchObject([{ caption: 'Exported caption' }]);
});

test('a suspended member downloads their data', async ({ server, openPhone }) => {
  const user = await server.createUser();
  await setSuspended(server, user, true);
  const { page } = await openPhone({ user });
  expect(await downloadRecordFile(page, 'account')).toMatchObject([{ id: user.id }]);
});

test('deleting the account signs out and erases its data from the phone', async ({
  server,
  openPhone,
}) => {
  const user = await server.createUser();
  const { page } = await openPhone({ user });
  await openSettings(page);
  await clickButton(page, 'Delete account');
  await clickButton(page, 'Delete my account');
  await clickButton(page.getByRole('dialog'), 'Delete');
  await expect(page.getByText('Your account is deleted.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Continue with e-mail' })).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(user.id);
  await expect(user.call(accountRoutes.getMe)).rejects.toMatchObject({ status: 401 });
});

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false });

  test('the web page deletes an account', async ({ server, page }) => {
    const user = await server.createUser();
    await page.goto(`${server.url}/delete-account`);
    await page.getByLabel('E-mail address').fill(user.email);
    await clickButton(page, 'Send code');
    const codeField = page.getByLabel('Six-digit code');
    await codeField.waitFor();
    await codeField.fill(await server.anonymous.readLatestEmailCode(user.email));
    await clickButton(page, 'Delete my account');
    await expect(page.getByRole('heading', { name: 'Your account is deleted' })).toBeVisible();
  });
});
