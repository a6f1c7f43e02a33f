import { randomUUID } from 'node:crypto';
import { postRoutes } from '@afterglow/contract/posts';
import { CHUNK_BYTES } from '../../src/features/media/services/resumableUpload';
import { waitUntil } from '../support';
import { createPhoto, createVideo, uploadPhoto } from '../support/media';
import { updateAccount } from '../support/people';
import { expect, test } from './support';
import {
  chooseFromLibrary,
  dragHorizontally,
  openComposer,
  toPhotoFile,
  toVideoFile,
} from './support/composer';
import { getButton } from './support/locators';

const getCaptionField = page => page.getByRole('textbox', { name: 'Caption' });
const getUploadList = page => page.getByRole('list', { name: 'Uploads' });

function waitForPublishedPost(user) {
  return waitUntil(async () => {
    const { items } = await user.call(postRoutes.listUserPosts, { params: { id: user.id } });
    return items.find(post => post.status === 'ready');
  });
}

async function composePost(page, photos) {
  await openComposer(page, 'Post');
  await chooseFromLibrary(page, (photos ?? [await createPhoto()]).map(toPhotoFile));
  await getButton(page, 'Next').click();
}

test('acceptance 2: a 200 s reel must be trimmed to 180 s before posting', async ({
  server,
  openPhone,
}) => {
  const user = await server.createUser();
  const { page } = await openPhone({ user });
  await openComposer(page, 'Reel');
  await chooseFromLibrary(page, [
    toVideoFile(await createVideo({ durationSec: 200, frameRate: 2, hasAudio: false })),
  ]);
  await expect(page.getByText('Trim to 3:00 or less to continue')).toBeVisible();
  await expect(getButton(page, 'Next')).toBeDisabled();

  // A pixel of the track is 0.65 s, so each drag can be a second off.
  const { width: trackWidth } = await page.getByTestId('trim-window').boundingBox();
  await dragHorizontally(
    page.getByRole('slider', { name: 'Start of clip' }),
    (trackWidth * 10) / 200,
  );
  await expect(page.getByText(/3:(09|10|11) selected/)).toBeVisible();
  await expect(getButton(page, 'Next')).toBeDisabled();

  await dragHorizontally(
    page.getByRole('slider', { name: 'End of clip' }),
    (trackWidth * -20) / 200,
  );
  await expect(page.getByText(/2:(4[89]|5[012]) selected/)).toBeVisible();
  await getButton(page, 'Next').click();
  await getButton(page, 'Share').click();
  const { durationSec } = await waitForPublishedPost(user);
  expect(Math.abs(durationSec - 170)).toBeLessThanOrEqual(3);
});

test('a post keeps the order in which its items were arranged', async ({ server, openPhone }) => {
  const user = await server.createUser();
  const { page } = await openPhone({ user });
  const photos = await Promise.all([100, 200, 300, 400].map(width => createPhoto({ width })));
  await openComposer(page, 'Post');
  await chooseFromLibrary(page, photos.map(toPhotoFile));

  await getButton(page, 'Move or remove').click();
  await getButton(page, 'Remove').click();
  const lastTile = page.getByRole('tab', { name: 'Photo 3 of 3' });
  const { width: tileWidth } = await lastTile.boundingBox();
  const waitForLift = () => waitUntil(async () => (await lastTile.boundingBox()).width > tileWidth);
  await dragHorizontally(lastTile, -2 * tileWidth, waitForLift);
  await getButton(page, 'Next').click();
  await getButton(page, 'Share').click();

  expect((await waitForPublishedPost(user)).media.map(media => media.width)).toEqual([
    400, 200, 300,
  ]);
});

test('the caption completes tags and mentions', async ({ server, openPhone }) => {
  const peer = await server.createUser({ handle: 'marisol' });
  await peer.call(postRoutes.createPost, {
    body: {
      id: randomUUID(),
      kind: 'post',
      mediaIds: [(await uploadPhoto(peer)).id],
      caption: '#sunset',
    },
  });
  const { page } = await openPhone({ user: await server.createUser() });
  await composePost(page);

  await getCaptionField(page).pressSequentially('A #sun');
  await page.getByRole('button', { name: '#sunset 1 post' }).click();
  await page.keyboard.type('with @mar');
  await page.getByRole('button', { name: '@marisol' }).click();
  await expect(getCaptionField(page)).toHaveValue('A #sunset with @marisol ');
});

test('a private account records a voice note for its followers', async ({ server, openPhone }) => {
  const user = await server.createUser({ isPrivate: true });
  const { page } = await openPhone({ user });
  await openComposer(page, 'Voice note');
  await getButton(page, 'Start recording').click();
  await expect(page.getByRole('timer')).not.toHaveText(/0:0[01]/);
  await getButton(page, 'Stop recording').click();
  await getButton(page, 'Next').click();
  await getButton(page, 'Share').click();

  expect(await waitForPublishedPost(user)).toMatchObject({
    kind: 'voice',
    visibility: 'followers',
    media: [{ waveform: expect.arrayContaining([1]) }],
  });
});

test('denied photo access is explained, and the camera still works', async ({
  server,
  openPhone,
}) => {
  const { page } = await openPhone({
    user: await server.createUser(),
    permissions: { photos: 'denied' },
  });
  await openComposer(page, 'Story');
  await getButton(page, 'Choose from library').click();
  await expect(getButton(page, 'Open settings')).toBeVisible();
  await getButton(page, 'Not now').click();

  await getButton(page, 'Take a photo').click();
  await getButton(page, 'Take photo').click();
  await getButton(page, 'Next').click();
  await getButton(page, 'Share').click();
  await expect(page.getByText('Your story is shared.')).toBeVisible();
});

test('an upload queued offline resumes across app and server restarts', async ({
  server,
  openPhone,
}) => {
  const user = await server.createUser();
  const phone = await openPhone({ user });
  const { page } = phone;
  const chunkOffsets = [];
  await page.route('**/media/*', route => {
    if (route.request().method() !== 'PATCH') return route.continue();
    chunkOffsets.push(Number(route.request().headers()['upload-offset']));
    // The second chunk stays pending until the app is killed.
    if (chunkOffsets.length !== 2) return route.continue();
  });
  await composePost(page, [Buffer.concat([await createPhoto()], CHUNK_BYTES + 1000)]);
  await phone.setOffline(true);
  await getButton(page, 'Share').click();
  await expect(getUploadList(page)).toContainText('Waiting for a connection');

  await phone.setOffline(false);
  await waitUntil(() => chunkOffsets.length === 2);
  await phone.killApp();
  await server.restart();
  await phone.launchApp();
  await waitForPublishedPost(user);
  expect(chunkOffsets).toEqual([0, CHUNK_BYTES, CHUNK_BYTES]);
});

test('a queued public post is for followers if the account goes private first', async ({
  server,
  openPhone,
}) => {
  const user = await server.createUser();
  const phone = await openPhone({ user });
  await composePost(phone.page);
  await phone.setOffline(true);
  await getButton(phone.page, 'Share').click();
  await expect(getUploadList(phone.page)).toContainText('Waiting for a connection');

  await updateAccount(user, { isPrivate: true });
  await phone.setOffline(false);
  expect((await waitForPublishedPost(user)).visibility).toBe('followers');
});

test('Retry publishes an upload that used up its retries', async ({ server, openPhone }) => {
  const user = await server.createUser();
  const { page } = await openPhone({ user });
  await page.route('**/media', route => route.fulfill({ status: 500 }), { times: 4 });
  await composePost(page);
  await getButton(page, 'Share').click();

  await getButton(getUploadList(page), 'Retry').click();
  await waitForPublishedPost(user);
  await expect(getUploadList(page)).toBeHidden();
});

test('a refused item is named, and editing keeps the rest of the post', async ({
  server,
  openPhone,
}) => {
  const user = await server.createUser();
  const { page } = await openPhone({ user });
  const photo = await createPhoto();
  await composePost(page, [photo, photo.subarray(0, 50)]);
  await getCaptionField(page).fill('Two views');
  await getButton(page, 'Share').click();
  await expect(getUploadList(page)).toContainText('Item 2: This file is damaged or incomplete.');

  await getButton(getUploadList(page), 'Edit').click();
  await getButton(page, 'Next').click();
  await getButton(page, 'Share').click();
  expect(await waitForPublishedPost(user)).toMatchObject({
    caption: 'Two views',
    media: [{ width: 96 }],
  });
  await expect(getUploadList(page)).toBeHidden();
});

test('Discard removes a failed upload', async ({ server, openPhone }) => {
  const user = await server.createUser();
  const { page } = await openPhone({ user });
  await composePost(page, [Buffer.from('Not a picture.')]);
  await getButton(page, 'Share').click();

  await getButton(getUploadList(page), 'Discard').click();
  await getButton(page.getByRole('dialog'), 'Discard').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getUploadList(page)).toBeHidden();
  expect((await user.call(postRoutes.listUserPosts, { params: { id: user.id } })).items).toEqual(
    [],
  );
});
