import { liveRoutes } from '@afterglow/contract/live';
import { HOST_SEAT } from '@afterglow/contract/streaming';
import { startLive } from '../support/live';
import { expect, test, type Phone } from './support';
import { getButton } from './support/locators';

const SPEAKER_SEAT = 1;
// Chromium's fake microphone beeps twice a second.
const LISTENING_MS = 1500;

function countDecodedFrames({ page }: Phone): Promise<number> {
  return page
    .getByTestId('live-video')
    .evaluate(video => video.getVideoPlaybackQuality().totalVideoFrames);
}

async function expectVideoPlayback(phone: Phone): Promise<void> {
  await expect(async () => {
    const initialCount = await countDecodedFrames(phone);
    await expect
      .poll(() => countDecodedFrames(phone), { timeout: 5000 })
      .toBeGreaterThan(initialCount + 2);
  }).toPass({ timeout: 60_000 });
}

/** Samples the decoded sound that the app plays for `seat`. */
function isSeatAudible({ page }: Phone, seat: number): Promise<boolean> {
  return page
    .getByTestId('live-audio')
    .nth(seat)
    .evaluate(async (audio, listeningMs) => {
      const context = new AudioContext();
      const analyser = new AnalyserNode(context, { fftSize: 32768 });
      const samples = new Float32Array(analyser.fftSize);
      context.createMediaStreamSource(audio.srcObject).connect(analyser);
      let isAudible = false;
      while (!isAudible && context.currentTime * 1000 < listeningMs) {
        await new Promise(resolve => setTimeout(resolve, 50));
        analyser.getFloatTimeDomainData(samples);
        isAudible = samples.some(sample => Math.abs(sample) > 0.02);
      }
      await context.close();
      return isAudible && !audio.paused;
    }, LISTENING_MS);
}

async function hostLive(server, openPhone, mode) {
  const [host, viewer] = await Promise.all(
    ['Host', 'Viewer'].map(displayName => server.createUser({ displayName })),
  );
  const live = await startLive(host, { mode });
  const hostPhone = await openPhone({ user: host });
  await getButton(hostPhone.page, 'Resume').click();
  const viewerPhone = await openPhone({ user: viewer, link: `/l/${live.id}` });
  return { host, viewer, live, hostPhone, viewerPhone };
}

test('a viewer finds a live in Discover, sees and hears the host, comments and reacts', async ({
  server,
  openPhone,
}) => {
  const [host, viewer] = await server.createUsers(2);
  const [hostPhone, viewerPhone] = await Promise.all(
    [host, viewer].map(user => openPhone({ user })),
  );

  await getButton(hostPhone.page, 'Create').click();
  await hostPhone.page.getByRole('dialog').getByRole('button', { name: 'Go live' }).click();
  await expect(hostPhone.page.getByTestId('camera-preview')).toBeVisible();
  await hostPhone.page.getByRole('textbox', { name: 'Title' }).fill('Rooftop session');
  await getButton(hostPhone.page, 'Go live').click();
  await expect(getButton(hostPhone.page, 'End')).toBeVisible();

  await viewerPhone.page.getByRole('tab', { name: 'Discover' }).click();
  await getButton(viewerPhone.page, /^Rooftop session/).click();
  await expectVideoPlayback(viewerPhone);
  await expect.poll(() => isSeatAudible(viewerPhone, HOST_SEAT)).toBe(true);
  await expect(getButton(hostPhone.page, '1 watching')).toBeVisible();

  await viewerPhone.page.getByRole('textbox', { name: 'Comment' }).fill('Sounds great');
  await getButton(viewerPhone.page, 'Send').click();
  await expect(hostPhone.page.getByText('Sounds great')).toBeVisible();
  await getButton(viewerPhone.page, 'React with fire').click();
  await expect(hostPhone.page.getByTestId('reaction-fire')).toBeAttached();

  await getButton(hostPhone.page, 'End').click();
  await getButton(hostPhone.page, 'End live').click();
  await expect(viewerPhone.page.getByRole('heading', { name: 'Live has ended' })).toBeVisible();
  await expect(hostPhone.page.getByRole('group', { name: 'Comments: 1' })).toBeVisible();
});

test('acceptance 8: a live ends when its host is gone for 70 seconds', async ({
  server,
  openPhone,
}) => {
  const { live, hostPhone, viewerPhone } = await hostLive(server, openPhone, 'video');
  await expectVideoPlayback(viewerPhone);

  await hostPhone.killApp();
  await server.advanceClock(70);

  expect((await live.getSession()).state).toBe('ended');
  await expect(viewerPhone.page.getByRole('heading', { name: 'Live has ended' })).toBeVisible();
});

test('the picture returns when the host reopens the app in time', async ({ server, openPhone }) => {
  const { hostPhone, viewerPhone } = await hostLive(server, openPhone, 'video');
  await expectVideoPlayback(viewerPhone);
  await hostPhone.killApp();
  await expect(viewerPhone.page.getByText('Reconnecting')).toBeVisible();

  await hostPhone.launchApp();
  await getButton(hostPhone.page, 'Resume').click();
  await getButton(hostPhone.page, 'Flip camera').click();

  await expect(viewerPhone.page.getByText('Reconnecting')).toBeHidden();
  await expectVideoPlayback(viewerPhone);
});

test('acceptance 11: going live without camera access explains why it is needed', async ({
  server,
  openPhone,
}) => {
  const user = await server.createUser();
  const phone = await openPhone({ user, permissions: { camera: 'denied' } });
  await getButton(phone.page, 'Create').click();
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Go live' }).click();

  await getButton(phone.page, 'Go live').click();

  await expect(phone.page.getByRole('heading', { name: 'Allow camera access' })).toBeVisible();
  await getButton(phone.page, 'Open settings').click();
  await expect(phone.page.getByRole('dialog', { name: 'System settings' })).toBeVisible();
  expect((await user.call(liveRoutes.listLives, { query: {} })).items).toEqual([]);
});

test('a listener hears an invited speaker until the host removes them', async ({
  server,
  openPhone,
}) => {
  const { live, hostPhone, viewerPhone: speakerPhone } = await hostLive(server, openPhone, 'audio');
  const listenerPhone = await openPhone({ user: await server.createUser(), link: `/l/${live.id}` });

  await getButton(speakerPhone.page, 'Raise hand').click();
  await getButton(hostPhone.page, '1 hand raised').click();
  await getButton(hostPhone.page, 'Invite Viewer to speak').click();
  await getButton(hostPhone.page, 'Close').click();
  await getButton(speakerPhone.page, 'Accept').click();
  await expect.poll(() => isSeatAudible(listenerPhone, SPEAKER_SEAT)).toBe(true);
  await listenerPhone.page.getByTestId(`speaking-ring-${SPEAKER_SEAT}`).waitFor();

  await getButton(hostPhone.page, 'Viewer, Speaker').click();
  await getButton(hostPhone.page, 'Move to audience').click();

  await expect(getButton(speakerPhone.page, 'Raise hand')).toBeVisible();
  await expect.poll(() => isSeatAudible(listenerPhone, SPEAKER_SEAT)).toBe(false);
  await expect.poll(() => isSeatAudible(listenerPhone, HOST_SEAT)).toBe(true);
});

test('a minimized room keeps playing until the host mutes', async ({ server, openPhone }) => {
  const { hostPhone, viewerPhone } = await hostLive(server, openPhone, 'audio');

  await getButton(viewerPhone.page, 'Minimize').click();
  await expect(getButton(viewerPhone.page, /^Open Evening session/)).toBeVisible();
  await expect.poll(() => isSeatAudible(viewerPhone, HOST_SEAT)).toBe(true);

  await getButton(hostPhone.page, 'Mute microphone').click();
  await expect.poll(() => isSeatAudible(viewerPhone, HOST_SEAT)).toBe(false);
});

test('a room keeps playing below the Wallet', async ({ server, openPhone }) => {
  const { viewerPhone } = await hostLive(server, openPhone, 'audio');

  await getButton(viewerPhone.page, 'Send a gift').click();
  await getButton(viewerPhone.page, /Open wallet/).click();

  await expect(getButton(viewerPhone.page, 'Restore purchases')).toBeVisible();
  await expect.poll(() => isSeatAudible(viewerPhone, HOST_SEAT)).toBe(true);
});

test('a removed viewer is told so', async ({ server, openPhone }) => {
  const [host, viewer] = await server.createUsers(2);
  const live = await startLive(host);
  const phone = await openPhone({ user: viewer, link: `/l/${live.id}` });
  await expect(getButton(phone.page, '1 watching')).toBeVisible();

  await host.call(liveRoutes.removeViewer, live.buildUserRequest(viewer));

  await expect(phone.page.getByRole('heading', { name: 'The host removed you' })).toBeVisible();
});

test('a viewer who leaves is no longer counted', async ({ server, openPhone }) => {
  const [host, viewer] = await server.createUsers(2);
  const live = await startLive(host);
  const phone = await openPhone({ user: viewer, link: `/l/${live.id}` });
  await expect(getButton(phone.page, '1 watching')).toBeVisible();

  await getButton(phone.page, 'Leave the live').click();

  await expect.poll(async () => (await live.getSession()).viewerCount).toBe(0);
  await expect(getButton(phone.page, 'Leave the live')).toBeHidden();
});

test('leaving from the bar also closes the room beneath the screen', async ({
  server,
  openPhone,
}) => {
  const [host, viewer] = await server.createUsers(2);
  const phone = await openPhone({ user: viewer, link: `/l/${(await startLive(host)).id}` });
  await expect(getButton(phone.page, '1 watching')).toBeVisible();
  await phone.openLink(`/u/${host.handle}`);
  await expect(getButton(phone.page, /^Open Evening session/)).toBeVisible();

  await getButton(phone.page, 'Leave the live').click();
  await getButton(phone.page, 'Back').click();

  await expect(phone.page.getByRole('tab', { name: 'Discover' })).toBeVisible();
});

test('a host schedules a live and starts it', async ({ server, openPhone }) => {
  const phone = await openPhone({ user: await server.createUser() });
  const { page } = phone;
  await getButton(phone.page, 'Create').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Go live' }).click();

  await page.getByRole('tab', { name: 'Audio' }).click();
  await getButton(phone.page, /Starts/).click();
  await page.getByRole('radio', { name: 'Tomorrow' }).click();
  await page.getByRole('radio', { name: '8:30 PM' }).click();
  await getButton(phone.page, 'Schedule live').click();
  await expect(page.getByText('Your live is scheduled')).toBeVisible();
  await getButton(phone.page, 'Start now').click();

  await expect(getButton(phone.page, 'Mute microphone')).toBeVisible();
});

test.describe('at capacity', () => {
  test.use({ serverOptions: { environment: { RELAY_MAX_VIEWERS: '0' } } });

  test('a viewer is told that the room is full', async ({ server, openPhone }) => {
    const [host, viewer] = await server.createUsers(2);

    const phone = await openPhone({ user: viewer, link: `/l/${(await startLive(host)).id}` });

    await expect(phone.page.getByText('This room is full')).toBeVisible();
  });
});
