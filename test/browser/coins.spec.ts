import { sql, type TestServer } from '../support';
import { buyCoins, createReceipt, getCoinBalance, refundReceipt, sendGift } from '../support/coins';
import { startLive } from '../support/live';
import { expect, test, type Phone } from './support';
import { getButton } from './support/locators';

function getBalance({ page }: Phone, coins: number) {
  return page.getByLabel(`Balance: ${coins} coins`);
}

/** A running session, and a viewer who has bought 100 coins. */
async function createRoom(server: TestServer) {
  const [host, viewer] = await Promise.all(
    ['Host', 'Viewer'].map(displayName => server.createUser({ displayName })),
  );
  const [live, receipt] = await Promise.all([startLive(host, { mode: 'audio' }), buyCoins(viewer)]);
  await host.join(live.topic);
  return { host, viewer, live, receipt, viewerOptions: { user: viewer, link: `/l/${live.id}` } };
}

async function selectComet(phone: Phone) {
  await getButton(phone.page, 'Send a gift').click();
  await phone.page.getByRole('radio', { name: 'Comet, 50 coins' }).click();
}

async function openWallet(phone: Phone) {
  await getButton(phone.page, 'Send a gift').click();
  await getButton(phone.page, /Open wallet/).click();
}

/** Records the overlay as it changes, because an animation can end before an assertion runs. */
async function recordGiftOverlay({ page }: Phone) {
  const recording = await page.evaluateHandle(() => {
    const state = { texts: new Set(), cometFrames: new Set() };
    new MutationObserver(() => {
      const overlay = document.querySelector('[data-testid=gift-overlay]');
      if (!overlay) return;
      const layers = overlay.querySelectorAll<HTMLElement>('[aria-label=Comet] div');
      state.texts.add(overlay.textContent);
      state.cometFrames.add([...layers].map(layer => layer.style.transform).join());
    }).observe(document.body, {
      subtree: true,
      childList: true,
      attributes: true,
      characterData: true,
    });
    return state;
  });
  return {
    getText: () => recording.evaluate(({ texts }) => [...texts].join('\n')),
    countCometFrames: () => recording.evaluate(({ cometFrames }) => cometFrames.size),
  };
}

test('acceptance 5: a 50-coin gift with 10 coins shows "Not enough coins" and costs nothing', async ({
  server,
  openPhone,
}) => {
  const { viewer, live, viewerOptions } = await createRoom(server);
  await Promise.all(
    ['comet', 'butterfly', 'butterfly'].map(giftId => sendGift(viewer, live, giftId)),
  );
  const phone = await openPhone(viewerOptions);

  await selectComet(phone);
  await getButton(phone.page, 'Send Comet').click();
  await expect(phone.page.getByText('Not enough coins')).toBeVisible();
  await expect(getBalance(phone, 10)).toBeVisible();
  expect(await getCoinBalance(viewer)).toBe(10);

  await test.step('Buy returns to the room with the gift still selected', async () => {
    await getButton(phone.page, 'Buy').click();
    await getButton(phone.page, 'Buy 100 coins for $0.99').click();
    await expect(getButton(phone.page, 'Send Comet')).toBeEnabled();
    await expect(getBalance(phone, 110)).toBeVisible();
  });
});

test('acceptance 6: after a 100-coin purchase, a 50-coin gift leaves 50 and plays for the host', async ({
  server,
  openPhone,
}) => {
  const { host, viewer, live, viewerOptions } = await createRoom(server);
  const hostPhone = await openPhone({ user: host });
  await getButton(hostPhone.page, 'Resume').click();
  const viewerPhone = await openPhone(viewerOptions);
  await selectComet(viewerPhone);
  await expect(getButton(hostPhone.page, /^1 listen/)).toBeVisible();
  const hostOverlay = await recordGiftOverlay(hostPhone);

  await getButton(viewerPhone.page, 'Send Comet').click();

  await expect.poll(hostOverlay.getText).toMatch(/Viewer.*sent a Comet/);
  await expect.poll(hostOverlay.countCometFrames).toBeGreaterThan(1);
  await getButton(viewerPhone.page, 'Send a gift').click();
  await expect(getBalance(viewerPhone, 50)).toBeVisible();
  expect(await server.db.queryRows(sql`SELECT * FROM gift_sends`)).toMatchObject([
    { sessionId: live.id, senderId: viewer.id, giftId: 'comet', coins: 50 },
  ]);
});

test('with reduced motion, a burst is counted and its artwork stands still', async ({
  server,
  openPhone,
}) => {
  const { viewer, live, viewerOptions } = await createRoom(server);
  const phone = await openPhone({ user: viewer });
  await phone.page.emulateMedia({ reducedMotion: 'reduce' });
  await phone.launchApp(viewerOptions.link);
  await expect(getButton(phone.page, /^1 listen/)).toBeVisible();
  const overlay = await recordGiftOverlay(phone);

  await Promise.all([sendGift(viewer, live, 'comet'), sendGift(viewer, live, 'comet')]);

  await expect.poll(overlay.getText).toContain('×2');
  await expect(phone.page.getByTestId('gift-overlay')).toBeHidden();
  expect(await overlay.countCometFrames()).toBe(1);
});

test('a gift whose reply was lost is charged once when it is sent again', async ({
  server,
  openPhone,
}) => {
  const { viewer, viewerOptions } = await createRoom(server);
  const phone = await openPhone(viewerOptions);
  await selectComet(phone);
  await phone.page.route('**/live/*/gifts', route => route.fetch().then(() => route.abort()), {
    times: 1,
  });

  await getButton(phone.page, 'Send Comet').click();
  await expect(getBalance(phone, 50)).toBeVisible();
  await getButton(phone.page, 'Send Comet').click();

  await expect(phone.page.getByRole('dialog')).toBeHidden();
  expect(await getCoinBalance(viewer)).toBe(50);
});

test('sending and buying are disabled offline', async ({ server, openPhone }) => {
  const phone = await openPhone((await createRoom(server)).viewerOptions);
  await openWallet(phone);
  await expect(getButton(phone.page, /Buy 100 coins/)).toBeEnabled();

  await phone.setOffline(true);

  await expect(getButton(phone.page, /Buy 100 coins/)).toBeDisabled();
  await getButton(phone.page, 'Back').click();
  await expect(getButton(phone.page, 'Send Spark')).toBeDisabled();
});

test('a purchase cut off before verification is finished at the next launch', async ({
  server,
  openPhone,
}) => {
  const { viewer, viewerOptions } = await createRoom(server);
  const phone = await openPhone(viewerOptions);
  await openWallet(phone);
  await phone.page.route('**/coins/verify', route => route.abort());
  await Promise.all([
    phone.page.waitForRequest('**/coins/verify'),
    getButton(phone.page, /Buy 550 coins/).click(),
  ]);
  await phone.killApp();
  await phone.page.unrouteAll();
  expect(await getCoinBalance(viewer)).toBe(100);

  await phone.launchApp();

  await expect.poll(() => getCoinBalance(viewer)).toBe(650);
});

test('the wallet follows a restored purchase and a refund', async ({ server, openPhone }) => {
  const { viewer, receipt, viewerOptions } = await createRoom(server);
  const phone = await openPhone(viewerOptions);
  await openWallet(phone);
  const unfinishedPurchases = [await createReceipt(viewer, 'coins_550')];
  await phone.setStorageItem(
    'localBilling:unfinishedPurchases',
    JSON.stringify(unfinishedPurchases),
  );

  await getButton(phone.page, 'Restore purchases').click();
  await expect(phone.page.getByText('+550')).toBeVisible();

  await refundReceipt(viewer, receipt);
  await expect(phone.page.getByText('Purchase refunded')).toBeVisible();
  await expect(getBalance(phone, 550)).toBeVisible();
});
