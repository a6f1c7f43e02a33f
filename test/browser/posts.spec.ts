import { postRoutes } from '@afterglow/contract/posts';
import type { Page } from '@playwright/test';
import { hidePost } from '../../backend/src/modules/posts';
import { uploadPhoto, uploadVideo } from '../support/media';
import { createComment, createPost, getPost, listAllItems } from '../support/posts';
import { expect } from './support';
import { getButton } from './support/locators';
import { test } from './support/posts';

async function scrollDown(page: Page, distance: number): Promise<void> {
  await page.mouse.move(195, 400);
  await page.mouse.wheel(0, distance);
}

/** Lists the mounted video players as "<media id> playing" or "<media id> paused". */
function listPlayers(page: Page): Promise<string[]> {
  return page
    .locator('video:visible')
    .evaluateAll(videos =>
      videos.map(
        video =>
          `${new URL(video.src).pathname.split('/')[2]} ${video.paused ? 'paused' : 'playing'}`,
      ),
    );
}

/** Returns the media ids, newest first. */
async function createReels(server, author, reelCount: number): Promise<string[]> {
  const videos = await Promise.all(
    Array.from({ length: reelCount }, () => uploadVideo(author, 'reel')),
  );
  for (const { id } of videos) await createPost(server, author, { kind: 'reel', mediaIds: [id] });
  return videos.map(({ id }) => id).reverse();
}

test('a double tap likes a post once, and the likers list shows it', async ({
  server,
  openPhone,
  author,
  follower,
}) => {
  const post = await createPost(server, author);
  const { page } = await openPhone({ user: follower });

  const photo = page.getByRole('img', { name: 'Photo by Ana' });
  // Four clicks in one task, so that a busy machine cannot separate them into single taps.
  await photo.evaluate(element => [1, 2, 3, 4].forEach(() => element.click()));
  await expect.poll(async () => (await getPost(author, post)).likeCount).toBe(1);
  await getButton(page, '1 like').click();
  await expect(page.getByRole('dialog').getByText('Ben')).toBeVisible();
});

test('a like and a comment made offline survive a restart and apply once', async ({
  server,
  openPhone,
  author,
  follower,
}) => {
  const post = await createPost(server, author);
  const phone = await openPhone({ user: follower });
  const { page } = phone;
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain(post.id);

  await phone.setOffline(true);
  await getButton(page, 'Like').click();
  await getButton(page, 'Comment').click();
  await page.getByRole('textbox').fill('From the tunnel');
  await getButton(page, 'Post comment').click();
  await expect(page.getByText('Will be sent when you’re back online')).toBeVisible();

  await phone.launchApp();
  await expect(getButton(page, '1 like')).toBeVisible();
  await phone.setOffline(false);
  await expect.poll(() => getPost(author, post)).toMatchObject({ likeCount: 1, commentCount: 1 });
  await expect(getButton(page, '1 comment')).toBeVisible();
});

test('a comment draft outlives closing the sheet', async ({ server, openPhone, author }) => {
  await createPost(server, author);
  const { page } = await openPhone({ user: author });

  await getButton(page, 'Comment').click();
  await page.getByRole('textbox').fill('Half a thought');
  await getButton(page, 'Close').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await getButton(page, 'Comment').click();
  await expect(page.getByRole('textbox')).toHaveValue('Half a thought');
});

test("an author deletes someone's comment", async ({ server, openPhone, author, follower }) => {
  const post = await createPost(server, author);
  await createComment(follower, post);
  const { page } = await openPhone({ user: author });

  await getButton(page, '1 comment').click();
  await getButton(page, 'Options for the comment by Ben').click();
  await getButton(page, 'Delete').click();
  await page
    .getByRole('dialog')
    .filter({ hasText: 'Delete this comment?' })
    .getByRole('button', { name: 'Delete' })
    .click();
  await expect(page.getByText('No comments yet')).toBeVisible();
  expect(await listAllItems(author, postRoutes.listComments, { params: post })).toEqual([]);
});

test('an author edits the caption and visibility', async ({ server, openPhone, author }) => {
  const post = await createPost(server, author, { caption: 'First try' });
  const { page } = await openPhone({ user: author });

  await getButton(page, 'More options').click();
  await getButton(page, 'Edit').click();
  await page.getByRole('textbox').fill('Second try');
  await page.getByRole('radio', { name: /Followers/ }).click();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('article')).toContainText('Second try');
  expect((await getPost(author, post)).visibility).toBe('followers');
});

test('a deleted post leaves the feed', async ({ server, openPhone, author }) => {
  await createPost(server, author);
  const { page } = await openPhone({ user: author });

  await getButton(page, 'More options').click();
  await getButton(page, 'Delete').click();
  await page
    .getByRole('dialog')
    .filter({ hasText: 'Delete this post?' })
    .getByRole('button', { name: 'Delete' })
    .click();
  await expect(page.getByText('Your people will be here')).toBeVisible();
});

test('a shared link opens the post, and its tag opens the tag page', async ({
  server,
  openPhone,
  author,
  follower,
}) => {
  await createPost(server, author, { caption: 'Evening #Été' });
  const phone = await openPhone({ user: follower });
  const { page } = phone;

  await getButton(page, 'Share').click();
  await phone.launchApp(await page.getByRole('textbox', { name: 'Link' }).inputValue());
  await expect(page.getByRole('heading', { name: 'Post', exact: true })).toBeVisible();
  await page.getByRole('link', { name: '#Été' }).click();
  await expect(getButton(page, 'Post by Ana, Evening #Été')).toBeVisible();
});

test('the title of Home switches the feed', async ({ server, openPhone, author, follower }) => {
  await createPost(server, author, { caption: 'From a friend' });
  await createPost(server, await server.createUser(), { caption: 'From a stranger' });
  const { page } = await openPhone({ user: follower });
  await expect(page.getByRole('article')).toContainText('From a friend');

  await getButton(page, 'Following, change feed').click();
  await page.getByRole('radio', { name: 'For you' }).click();

  await expect(page.getByText('From a stranger')).toBeVisible();
});

test('a new member opens on For you and can ask why a post is there', async ({
  server,
  openPhone,
  author,
}) => {
  await createPost(server, author);
  const { page } = await openPhone({
    user: await server.createUser({ interests: ['art', 'food', 'pets'] }),
  });

  await getButton(page, 'More options').click();
  await getButton(page, 'Why am I seeing this?').click();
  await expect(page.getByText('matches your interests: Art.')).toBeVisible();
});

test("a new member's first post appears on their empty Home", async ({
  server,
  openPhone,
  author,
}) => {
  const { page } = await openPhone({ user: author });
  await expect(page.getByText('It’s quiet for now')).toBeVisible();

  // Repeated, because the first post can be published before the app has joined its channel.
  await expect(async () => {
    await createPost(server, author);
    await expect(page.getByRole('article').first()).toBeVisible({ timeout: 2000 });
  }).toPass();
});

test('the author sees why a post was hidden', async ({ server, openPhone, author }) => {
  const { id } = await createPost(server, author);
  await server.db.runTransaction(transaction =>
    hidePost(server.context, transaction, id, 'Repeated advertising'),
  );
  const { page } = await openPhone({ user: author, link: `/p/${id}` });
  await expect(page.getByText('Reason: Repeated advertising')).toBeVisible();
});

test('the feed loads further pages, and the Home tab returns to the top', async ({
  server,
  openPhone,
  author,
}) => {
  for (let number = 1; number <= 23; number++)
    await createPost(server, author, { caption: `Number ${number}.` });
  const { page } = await openPhone({ user: author });

  await expect(async () => {
    await scrollDown(page, 4000);
    await expect(page.getByText('Number 1.')).toBeInViewport({ timeout: 250 });
  }).toPass({ intervals: [0] });
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(page.getByText('Number 23.')).toBeInViewport();
});

test('the Home tab refreshes a feed that is at the top', async ({
  server,
  openPhone,
  author,
  follower,
}) => {
  await createPost(server, author);
  const { page } = await openPhone({ user: follower });
  await expect(page.getByRole('article')).toBeVisible();

  await createPost(server, author, { caption: 'Just now' });
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(page.getByText('Just now')).toBeInViewport();
});

test('a carousel swipes to its next photo', async ({ server, openPhone, author }) => {
  const photos = await Promise.all([uploadPhoto(author), uploadPhoto(author)]);
  await createPost(server, author, { mediaIds: photos.map(({ id }) => id) });
  const { page } = await openPhone({ user: author });

  await page.getByRole('img', { name: 'Photo by Ana, 1 of 2' }).hover();
  await page.mouse.wheel(366, 0);
  await expect(page.getByText('2/2')).toBeVisible();
});

test('only the video in view plays', async ({ server, openPhone, author }) => {
  const [firstId, secondId] = await createReels(server, author, 2);
  const { page } = await openPhone({ user: author });

  await expect.poll(() => listPlayers(page)).toEqual([`${firstId} playing`]);
  await scrollDown(page, 2000);
  await expect.poll(() => listPlayers(page)).toEqual([`${secondId} playing`]);
});

test('full-screen reels preload the next one and swipe to it', async ({
  server,
  openPhone,
  author,
  follower,
}) => {
  const [firstId, secondId] = await createReels(server, author, 2);
  const { page } = await openPhone({ user: follower });

  await page.getByRole('link', { name: 'Watch the reel by Ana' }).first().click();
  await expect.poll(() => listPlayers(page)).toEqual([`${firstId} playing`, `${secondId} paused`]);
  await scrollDown(page, 844);
  await expect.poll(() => listPlayers(page)).toEqual([`${secondId} playing`]);
});
