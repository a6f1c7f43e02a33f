import { postRoutes } from '@afterglow/contract/posts';
import type { Page } from '@playwright/test';
import { createPhoto, uploadPhoto, uploadVideo } from '../support/media';
import { followUser } from '../support/people';
import { createPost } from '../support/posts';
import { expect } from './support';
import { getButton } from './support/locators';
import { test } from './support/posts';

/** Without `media`, the story's photo has no file. It never loads, so the story never advances by itself. */
function createStory(server, author, media?) {
  return createPost(server, author, { kind: 'story', mediaIds: media && [media.id] });
}

function getStory(page: Page, name: string) {
  return page.getByRole('slider', { name: `Story ${name}` });
}

async function dragStory(
  page: Page,
  name: string,
  target: { x: number; y: number },
): Promise<void> {
  await getStory(page, name).hover({ position: { x: 195, y: 300 } });
  await page.mouse.down();
  await page.mouse.move(target.x, target.y, { steps: 8 });
  await page.mouse.up();
}

// One event, so that a busy machine cannot stretch the tap into a hold.
function tapStory(page: Page, name: string, clientX: number): Promise<void> {
  return getStory(page, name).dispatchEvent('click', { clientX });
}

test('acceptance 3: after 24 h 1 min a story has left the rail and is in the archive', async ({
  server,
  openPhone,
  author,
  follower,
}) => {
  const { page } = await openPhone({ user: author });
  await getButton(page, 'Add to your story').click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /library/i }).click();
  await (
    await fileChooser
  ).setFiles({ name: 'dusk.jpg', mimeType: 'image/jpeg', buffer: await createPhoto() });
  await getButton(page, 'Next').click();
  await page.getByRole('button', { name: /^Share/ }).click();
  await expect(getButton(page, 'Watch your story')).toBeVisible();

  const { page: followerPage } = await openPhone({ user: follower });
  await expect(getButton(followerPage, 'New story from Ana')).toBeVisible();

  await server.advanceClock(24 * 3600 + 60);

  await followerPage.getByRole('tab', { name: 'Home' }).click();
  await expect(getButton(followerPage, 'New story from Ana')).toBeHidden();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: /archive/i }).click();
  await expect(page.getByRole('button', { name: 'Story by Ana' })).toBeVisible();
});

test('taps move through stories and authors, and the rail marks them seen', async ({
  server,
  openPhone,
  author,
  follower,
}) => {
  const secondAuthor = await server.createUser({ displayName: 'Cleo' });
  await followUser(follower, secondAuthor);
  for (const user of [secondAuthor, author, author]) await createStory(server, user);
  const { page } = await openPhone({ user: follower });
  const tapForward = (name: string) => tapStory(page, name, 300);

  await getButton(page, 'New story from Ana').click();
  await tapForward('1 of 2 by Ana');
  await tapStory(page, '2 of 2 by Ana', 40);
  await tapForward('1 of 2 by Ana');
  await tapForward('2 of 2 by Ana');
  await tapForward('1 of 1 by Cleo');
  await expect(page.getByRole('button', { name: /^Story from (Ana|Cleo), seen$/ })).toHaveCount(2);
});

test('a video story advances when it ends', async ({ server, openPhone, author, follower }) => {
  await createStory(server, author, await uploadVideo(author, 'story'));
  await createStory(server, author);
  const { page } = await openPhone({ user: follower });

  await getButton(page, 'New story from Ana').click();
  await expect(getStory(page, '2 of 2 by Ana')).toBeVisible();
});

test('a photo story waits while it is held, and then advances', async ({
  server,
  openPhone,
  author,
  follower,
}) => {
  const photo = await uploadPhoto(author, 'story');
  await createStory(server, author, photo);
  await createStory(server, author);
  const phone = await openPhone({ user: follower });
  const { page } = phone;
  await page.clock.install();
  // The photo arrives only once the finger is down, so its timer cannot run out first.
  const photoRequest = new Promise(resolve =>
    page.route(`**/media/${photo.id}/**`, resolve, { times: 1 }),
  );

  await getButton(page, 'New story from Ana').click();
  await getStory(page, '1 of 2 by Ana').hover();
  await page.mouse.down();
  await (await photoRequest).continue();
  await page.clock.runFor(10_000);
  await expect(getStory(page, '1 of 2 by Ana')).toBeVisible();

  await page.mouse.up();
  await page.clock.runFor(10_000);
  await expect(getStory(page, '2 of 2 by Ana')).toBeVisible();
});

test("swiping sideways skips the rest of an author's stories", async ({
  server,
  openPhone,
  author,
  follower,
}) => {
  for (const user of [author, author, follower, follower]) await createStory(server, user);
  const { page } = await openPhone({ user: follower });

  await getButton(page, 'Watch your story').click();
  await dragStory(page, '1 of 2 by Ben', { x: 20, y: 300 });
  await expect(getStory(page, '1 of 2 by Ana')).toBeVisible();
});

test('swiping down closes the viewer', async ({ server, openPhone, author, follower }) => {
  await createStory(server, author);
  await createStory(server, author);
  const { page } = await openPhone({ user: follower });

  await getButton(page, 'New story from Ana').click();
  await dragStory(page, '1 of 2 by Ana', { x: 195, y: 640 });
  await expect(getButton(page, 'New story from Ana')).toBeVisible();
});

test('a reply opens the direct chat and quotes the story', async ({
  server,
  openPhone,
  author,
  follower,
}) => {
  await createStory(server, author);
  const { page } = await openPhone({ user: follower });

  await getButton(page, 'New story from Ana').click();
  await getButton(page, 'Reply to Ana').click();
  await page.getByRole('textbox').fill('Where is this?');
  await getButton(page, 'Send').click();
  await page.getByRole('button', { name: 'View story' }).click();
  await expect(getStory(page, '1 of 1 by Ana')).toBeVisible();
});

test('a photo that failed to load is retried without leaving the story', async ({
  server,
  openPhone,
  author,
  follower,
}) => {
  const photo = await uploadPhoto(author, 'story');
  await createStory(server, author, photo);
  const { page } = await openPhone({ user: follower });
  const photoPattern = `**/media/${photo.id}/**`;
  await page.route(photoPattern, route => route.fulfill({ status: 404 }));

  await getButton(page, 'New story from Ana').click();
  await getButton(page, 'Pause').click();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await page.unroute(photoPattern);
  await getButton(page, 'Try again').click();
  await expect(page.locator(`img[src*="${photo.id}"]`)).toBeAttached();
});

test('the author sees who watched', async ({ server, openPhone, author, follower }) => {
  await follower.call(postRoutes.viewStory, { params: await createStory(server, author) });
  const { page } = await openPhone({ user: author });

  await getButton(page, 'Watch your story').click();
  await getButton(page, '1 view').click();
  await expect(page.getByRole('dialog').getByText('Ben')).toBeVisible();
});

test('deleting the last story returns to a rail without it', async ({
  server,
  openPhone,
  author,
}) => {
  await createStory(server, author);
  const { page } = await openPhone({ user: author });

  await getButton(page, 'Watch your story').click();
  await getButton(page, 'Delete story').click();
  await getButton(page, 'Delete').click();
  await expect(getButton(page, 'Add to your story')).toBeVisible();
  await expect(getButton(page, 'Watch your story')).toBeHidden();
});
