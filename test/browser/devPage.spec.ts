import { accountRoutes } from '@afterglow/contract/accounts';
import { systemRoutes } from '@afterglow/contract/system';
import { expect, test } from './support';

test.use({ viewport: { width: 1600, height: 950 } });

const getPhoneFrame = (page, label) => page.frameLocator(`iframe[title="${label}"]`);
const getWelcomeButton = frame => frame.getByRole('button', { name: 'Continue with e-mail' });

test('a sample account signs in on one phone only', async ({ page, server }) => {
  const { email, handle, displayName } = await server.createUser();
  await page.route('**/dev/accounts', route =>
    route.fulfill({ json: [{ email, handle, displayName }] }),
  );
  await page.goto(server.url);
  await page.getByRole('switch', { name: 'Second phone' }).check();
  await page.getByRole('button', { name: `Sign in as ${displayName} on Phone 2` }).click();
  await expect(getPhoneFrame(page, 'Phone 2').getByRole('tab', { name: 'Home' })).toBeVisible();

  await page.reload();
  await expect(getWelcomeButton(getPhoneFrame(page, 'Phone 1'))).toBeVisible();
});

test('the inbox shows a requested code', async ({ page, server }) => {
  await page.goto(server.url);
  await server.anonymous.call(accountRoutes.requestCode, { body: { email: 'new@example.com' } });
  const code = await server.anonymous.readLatestEmailCode('new@example.com');
  await expect(page.getByRole('button', { name: code, exact: true })).toBeVisible();
});

test('the offline switch disconnects the phone', async ({ page, server }) => {
  await page.goto(server.url);
  await getWelcomeButton(getPhoneFrame(page, 'Phone 1')).waitFor();
  await page.getByRole('switch', { name: 'Offline' }).check();
  await expect(getPhoneFrame(page, 'Phone 1').getByText('No connection')).toBeVisible();
});

test('a clock button advances the server clock', async ({ page, server }) => {
  const tomorrowMs = Date.now() + 24 * 60 * 60 * 1000;
  await page.goto(server.url);
  await page.getByRole('button', { name: '+1 day' }).click();
  await expect
    .poll(async () => Date.parse((await server.anonymous.call(systemRoutes.getConfig)).serverTime))
    .toBeGreaterThanOrEqual(tomorrowMs);
});

test('the app fills the window at phone width', async ({ page, server }) => {
  await page.setViewportSize({ width: 390, height: 844 });
  await page.goto(server.url);
  await expect(getWelcomeButton(page)).toBeVisible();
});
