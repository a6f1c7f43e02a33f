import { randomUUID } from 'node:crypto';
import { postRoutes } from '@afterglow/contract/posts';
import { createAudio, createPhoto, createVideo, uploadMedia, uploadPhoto } from '../support/media';
import { updateAccount } from '../support/people';
import { expect, test } from './support';

/** Returns the path of the post's shared link. */
async function publishFile(server, kind, bytes) {
  const author = await server.createUser();
  const { id: mediaId } = await uploadMedia(author, bytes, { purpose: kind });
  const post = await author.call(postRoutes.createPost, {
    body: { id: randomUUID(), kind, mediaIds: [mediaId] },
  });
  await server.waitForJobs();
  return `/p/${post.id}`;
}

async function expireUrlsOnFirstRequest(server, page) {
  let clockChange;
  await page.route(/\/media\/.+\?/, async route => {
    await (clockChange ??= server.advanceClock(13 * 3600));
    await route.continue();
  });
}

test('an avatar whose URL has expired is loaded from a renewed one', async ({
  server,
  openPhone,
}) => {
  const [viewer, owner] = await server.createUsers(2);
  await updateAccount(owner, { avatarMediaId: (await uploadPhoto(owner, 'avatar')).id });
  const phone = await openPhone({ user: viewer });
  await expireUrlsOnFirstRequest(server, phone.page);
  await phone.openLink(`/u/${owner.handle}`);

  const avatar = phone.page.locator('img[src*="/media/"]');
  await expect.poll(() => avatar.evaluate(image => image.naturalWidth)).toBeGreaterThan(0);
});

test('a picture whose URL has expired is loaded from a renewed one', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone({ user: await server.createUser() });
  await expireUrlsOnFirstRequest(server, phone.page);
  await phone.openLink(await publishFile(server, 'post', await createPhoto()));

  await expect(phone.page.locator('img[src*="/image?"]').last()).toHaveJSProperty(
    'naturalWidth',
    96,
  );
});

test('a video that stalls continues at 360p', async ({ server, openPhone }) => {
  const phone = await openPhone({ user: await server.createUser() });
  await phone.page.route(/\/video\?/, () => {});
  await phone.openLink(
    await publishFile(server, 'post', await createVideo({ width: 480, height: 480 })),
  );

  await expect(phone.page.locator('video[src*="/lowVideo?"]').last()).toHaveJSProperty(
    'videoWidth',
    360,
  );
});

test('a failed video has a retry button outside its link, where VoiceOver can reach it', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone({ user: await server.createUser() });
  const { page } = phone;
  await page.route(/\/video\?/, route => route.fulfill({ status: 404 }));
  await phone.openLink(await publishFile(server, 'post', await createVideo()));

  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await expect(page.getByRole('link').getByRole('button')).toHaveCount(0);
});

test('a voice note plays from the tapped point of its waveform', async ({ server, openPhone }) => {
  const link = await publishFile(server, 'voice', await createAudio({ durationSec: 80 }));
  const { page } = await openPhone({ user: await server.createUser(), link });
  await page.getByRole('button', { name: 'Back' }).waitFor();
  await page.getByRole('slider', { name: 'Playback position' }).click();
  await page.getByRole('button', { name: 'Play voice note' }).click();

  const readFirstPlayedSec = () =>
    page
      .locator('audio')
      .evaluate(({ played }) => played.length && played.start(played.length - 1));
  await expect.poll(readFirstPlayedSec).toBeCloseTo(40, -1);
});
