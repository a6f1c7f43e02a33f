import { accountRoutes } from '@afterglow/contract/accounts';
import { sql } from '../support';
import { expect, test } from './support';
import { getButton } from './support/locators';

const getHomeTab = page => page.getByRole('tab', { name: 'Home' });

async function requestCode(page, email) {
  await getButton(page, 'Continue with e-mail').click();
  await page.getByLabel('E-mail address').fill(email);
  await getButton(page, 'Send code').click();
}

async function enterInboxCode(page, server, email) {
  await page.getByLabel('Six-digit code').waitFor();
  await page.getByLabel('Six-digit code').fill(await server.anonymous.readLatestEmailCode(email));
}

async function enterIdentity(page, handle) {
  await page.getByLabel('Display name').fill('New Member');
  await page.getByLabel('Handle').fill(handle);
  await expect(page.getByText('is available')).toBeVisible();
  await getButton(page, 'Continue').click();
}

async function selectInterests(page, names) {
  for (const name of names) await page.getByRole('checkbox', { name, exact: true }).click();
}

async function signInWithProvider(page, provider, email) {
  await getButton(page, `Continue with ${provider}`).click();
  await page.getByLabel('Account e-mail').fill(email);
  await getButton(page, 'Sign in').click();
}

test('acceptance 1: Finish stays disabled until a third interest is chosen', async ({
  server,
  openPhone,
}) => {
  const { page } = await openPhone();
  await requestCode(page, 'new@example.com');
  await enterInboxCode(page, server, 'new@example.com');
  await enterIdentity(page, '@New.Member');
  await selectInterests(page, ['Music', 'Film']);
  await getButton(page, 'Continue').click();
  await expect(getButton(page, 'Finish')).toBeDisabled();

  await selectInterests(page, ['Books']);
  await getButton(page, 'Finish').click();

  await expect(getHomeTab(page)).toBeVisible();
  const { user } = await server.anonymous.signIn('new@example.com');
  expect(user).toMatchObject({ handle: 'new.member', interests: ['music', 'film', 'books'] });
});

test('onboarding stores the privacy and notification choices', async ({ server, openPhone }) => {
  const user = await server.signIn('new@example.com');
  const { page } = await openPhone({ user });
  await enterIdentity(page, 'new.member');
  await selectInterests(page, ['Music', 'Film', 'Books']);
  await getButton(page, 'Continue').click();
  await page.getByRole('switch', { name: 'Private account' }).click();
  await page.getByRole('radio', { name: 'No one' }).click();
  await page.getByRole('switch', { name: 'Likes' }).click();
  await getButton(page, 'Finish').click();

  await expect
    .poll(() => user.call(accountRoutes.getMe))
    .toMatchObject({
      isPrivate: true,
      dmPolicy: 'none',
      trackingConsent: false,
      notificationPrefs: { likes: false, comments: true },
    });
});

test('a taken handle is reported while typing', async ({ server, openPhone }) => {
  await server.createUser({ handle: 'taken' });
  const { page } = await openPhone({ user: await server.signIn('new@example.com') });
  await page.getByLabel('Handle').fill('Taken');
  await expect(page.getByRole('alert')).toHaveText('That handle is taken. Try another.');
});

test('a handle taken during onboarding returns to the first step', async ({
  server,
  openPhone,
}) => {
  const { page } = await openPhone({ user: await server.signIn('new@example.com') });
  await enterIdentity(page, 'contested');
  await selectInterests(page, ['Music', 'Film', 'Books']);
  await getButton(page, 'Continue').click();
  await server.createUser({ handle: 'contested' });
  await getButton(page, 'Finish').click();
  await expect(page.getByRole('alert')).toHaveText('That handle is taken. Try another.');
  await expect(page.getByLabel('Display name')).toHaveValue('New Member');
});

test('a wrong code is explained and the right one still works', async ({ server, openPhone }) => {
  const { email } = await server.createUser();
  const { page } = await openPhone();
  await requestCode(page, ` ${email.toUpperCase()} `);
  await page.getByLabel('Six-digit code').waitFor();
  const code = await server.anonymous.readLatestEmailCode(email);

  await page.getByLabel('Six-digit code').fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText('That code is wrong');
  await page.getByLabel('Six-digit code').pressSequentially(code);
  await expect(getHomeTab(page)).toBeVisible();
});

test('a new code can be requested after the cooldown', async ({ server, openPhone }) => {
  const { page } = await openPhone();
  await requestCode(page, 'new@example.com');
  await page.getByLabel('Six-digit code').waitFor();
  await page.clock.setFixedTime(Date.now() + 60_000);
  await getButton(page, 'Send a new code').click();
  await expect(page.getByText('A new code is on its way.')).toBeVisible();
  expect((await server.http.get('/dev/mail')).body).toHaveLength(2);
});

test('Apple sign-in leads a new user to onboarding', async ({ openPhone }) => {
  const { page } = await openPhone();
  await signInWithProvider(page, 'Apple', 'new@example.com');
  await expect(page.getByRole('heading', { name: 'Introduce yourself' })).toBeVisible();
});

test('Google sign-in confirms a non-Gmail address with a code', async ({ server, openPhone }) => {
  const { email } = await server.createUser();
  const { page } = await openPhone();
  await signInWithProvider(page, 'Google', email);
  await enterInboxCode(page, server, email);
  await expect(getHomeTab(page)).toBeVisible();
});

test('the terms open before sign-in and name the operator', async ({ openPhone }) => {
  const { page } = await openPhone();
  await page.getByRole('link', { name: 'Terms' }).click();
  await expect(page.getByText('between you and Afterglow (development)')).toBeVisible();
});

test('the language, time zone and region reach the server', async ({ server, openPhone }) => {
  const user = await server.createUser();
  await openPhone({ user, language: 'fr', timeZone: 'Europe/Paris' });
  await expect
    .poll(() => user.call(accountRoutes.getMe))
    .toMatchObject({ language: 'fr', timeZone: 'Europe/Paris', region: 'FR' });
});

test('a revoked token returns a running app to Welcome', async ({ server, openPhone }) => {
  const user = await server.createUser();
  const { page } = await openPhone({ user });
  await user.call(accountRoutes.signOut);
  await expect(page.getByText('You were signed out.')).toBeVisible();
});

test('a cold start offline stays signed in, with the banner until it reconnects', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone({ user: await server.createUser() });
  await phone.setOffline(true);
  await phone.launchApp();
  await expect(phone.page.getByText('No connection')).toBeVisible();
  await expect(getHomeTab(phone.page)).toBeVisible();

  await phone.setOffline(false);
  await expect(phone.page.getByText('No connection')).toBeHidden();
});

test('the banner shows while the server is down', async ({ server, openPhone }) => {
  const { page } = await openPhone({ user: await server.createUser() });
  await server.restart(() => expect(page.getByText('No connection')).toBeVisible());
  await expect(page.getByText('No connection')).toBeHidden();
});

test('a suspended account sees the reason and the contact address', async ({
  server,
  openPhone,
}) => {
  const user = await server.createUser();
  await server.db.execute(
    sql`UPDATE users SET suspended_at = now(), suspension_reason = 'Repeated spam'`,
  );
  const { page } = await openPhone({ user });
  await expect(page.getByText('Repeated spam')).toBeVisible();
  await expect(page.getByText('support@afterglow.example')).toBeVisible();
});

async function signInToDeletedAccount(server) {
  const user = await server.createUser();
  await user.call(accountRoutes.deleteMe);
  return server.signIn(user.email);
}

test('a deleted account can be restored', async ({ server, openPhone }) => {
  const { page } = await openPhone({ user: await signInToDeletedAccount(server) });
  await getButton(page, 'Restore my account').click();
  await expect(getHomeTab(page)).toBeVisible();
});

test('signing out leaves nothing of the account on the phone', async ({ server, openPhone }) => {
  const user = await signInToDeletedAccount(server);
  const { page } = await openPhone({ user });
  await getButton(page, 'Sign out').click();
  await getButton(page.getByRole('dialog'), 'Sign out').click();

  await expect(getButton(page, 'Continue with e-mail')).toBeVisible();
  const storedData = await page.evaluate(() => JSON.stringify(localStorage));
  for (const value of [user.id, user.token, user.handle]) expect(storedData).not.toContain(value);
});

async function relaunchWithQueuedPreference(phone, user) {
  const item = {
    id: '1',
    kind: 'accounts.preferences',
    lane: 'preferences',
    payload: { isPrivate: true },
    createdAt: '2027-01-01T00:00:00.000Z',
    status: 'queued',
    retryCount: 0,
    progress: 0,
  };
  await phone.setStorageItem(
    `account:${user.id}:outbox`,
    JSON.stringify({ version: 1, items: [item] }),
  );
  await phone.launchApp();
}

test('a write stored in the outbox is sent when the connection returns', async ({
  server,
  openPhone,
}) => {
  const user = await server.createUser();
  const phone = await openPhone({ user });
  await phone.setOffline(true);
  await relaunchWithQueuedPreference(phone, user);
  await phone.setOffline(false);
  await expect.poll(() => user.call(accountRoutes.getMe)).toMatchObject({ isPrivate: true });
});

test('signing out warns about unsent items', async ({ server, openPhone }) => {
  const user = await signInToDeletedAccount(server);
  const phone = await openPhone({ user });
  await relaunchWithQueuedPreference(phone, user);
  await getButton(phone.page, 'Sign out').click();
  await expect(phone.page.getByRole('dialog')).toContainText('1 item hasn’t been sent yet');
});
