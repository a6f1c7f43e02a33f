import { accountRoutes } from '@afterglow/contract/accounts';
import { companionRoutes } from '@afterglow/contract/companion';
import { expect, test } from './support';

const LIMIT_NOTICE = 'You’ve used today’s 50 messages';

async function openCompanion(openPhone, user) {
  const phone = await openPhone({ user });
  await phone.page.getByRole('button', { name: /Wisp/ }).click();
  await expect(phone.page.getByText(/left today/)).toBeVisible();
  return phone;
}

async function sendMessage(page, text) {
  await page.getByLabel('Message Wisp').fill(text);
  await page.getByRole('button', { name: 'Send' }).click();
}

async function advanceToNextDay(server, user) {
  const { resetsAt } = await user.call(companionRoutes.getStatus);
  await server.advanceClock((Date.parse(resetsAt) - server.context.clock.now()) / 1000 + 1);
}

test('acceptance 9: the 51st message is refused until the next day', async ({
  server,
  openPhone,
}) => {
  const user = await server.createUser();
  await advanceToNextDay(server, user);
  await Promise.all(
    Array.from({ length: 49 }, () =>
      user.call(companionRoutes.sendMessage, { body: { text: 'Hello' } }),
    ),
  );
  const { page } = await openCompanion(openPhone, user);

  await sendMessage(page, 'Message fifty');
  await expect(page.getByText(LIMIT_NOTICE)).toBeVisible();
  await sendMessage(page, 'Message fifty-one');
  await expect(page.getByRole('alert')).toContainText('all your messages with Wisp for today');
  await expect(page.getByLabel('Message Wisp')).toHaveValue('Message fifty-one');

  await advanceToNextDay(server, user);
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(page.getByText('49 left today')).toBeVisible();
  await expect(page.getByText(LIMIT_NOTICE)).toBeHidden();
});

test('the suggestions follow the mood, which is sent with the message', async ({
  server,
  openPhone,
}) => {
  const { page } = await openCompanion(openPhone, await server.createUser());
  await page.getByRole('button', { name: 'Add mood' }).click();
  await page.getByRole('radio', { name: 'Stressed' }).click();
  await page.getByRole('button', { name: 'I have too much to do' }).click();
  await expect(page.getByText('Take one slow breath')).toBeVisible();
});

test('the crisis card shows while the phone is offline', async ({ server, openPhone }) => {
  const phone = await openCompanion(openPhone, await server.createUser({ region: 'US' }));
  await phone.setOffline(true);
  await sendMessage(phone.page, 'I hope I never wake up');
  await expect(phone.page.getByRole('button', { name: /Call 988/ })).toBeVisible();
});

test('clearing the history returns to the greeting', async ({ server, openPhone }) => {
  const user = await server.createUser();
  await user.call(companionRoutes.sendMessage, { body: { text: 'Hello' } });
  const { page } = await openCompanion(openPhone, user);
  await expect(page.getByText('Hello')).toBeVisible();

  await page.getByRole('button', { name: /^More/ }).click();
  await page.getByRole('button', { name: 'Clear history' }).click();
  await page
    .getByRole('dialog')
    .filter({ hasText: 'deleted for good' })
    .getByRole('button', { name: 'Clear history' })
    .click();
  await expect(page.getByText('Hi, I’m Wisp')).toBeVisible();
});

test("a message that fails after its session ends is not in the next account's draft", async ({
  server,
  openPhone,
}) => {
  const [user, nextUser] = await server.createUsers(2);
  const { page } = await openCompanion(openPhone, user);
  const pendingRoute = new Promise(
    resolve =>
      void page.route('**/ai/messages', route =>
        route.request().method() === 'POST' ? resolve(route) : route.continue(),
      ),
  );
  await sendMessage(page, 'Something private');
  const route = await pendingRoute;
  await user.call(accountRoutes.signOut);
  await page.getByRole('button', { name: 'Continue with e-mail' }).click();
  await Promise.all([page.waitForResponse('**/ai/messages'), route.continue()]);

  await page.getByLabel('E-mail address').fill(nextUser.email);
  await page.getByRole('button', { name: 'Send code' }).click();
  const codeField = page.getByLabel('Six-digit code');
  await codeField.waitFor();
  await codeField.fill(await server.anonymous.readLatestEmailCode(nextUser.email));
  await page.getByRole('button', { name: /Wisp/ }).click();
  await expect(page.getByLabel('Message Wisp')).toHaveValue('');
});
