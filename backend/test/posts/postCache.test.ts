import { postRoutes } from '@afterglow/contract/posts';
import { setUpTestServer, sql } from '../../../test/support';
import { insertReadyMedia } from '../../../test/support/media';
import { updateAccount } from '../../../test/support/people';
import { createPost, getPost, likePost, listAllItems } from '../../../test/support/posts';

const DAY_SEC = 86_400;

const server = setUpTestServer();

let viewer, author, post;

const listPosts = (user = viewer) =>
  listAllItems(user, postRoutes.listUserPosts, { params: { id: author.id } });
const updatePost = body => author.call(postRoutes.updatePost, { params: { id: post.id }, body });

beforeEach(async () => {
  [viewer, author] = await server.createUsers(2);
  post = await createPost(server, author, { caption: 'Café "}," 🌅' });
  await listPosts();
});

describe('a post that was listed before', () => {
  test('equals the post read by id', async () => {
    expect(await listPosts()).toEqual([await getPost(viewer, post)]);
  });

  test('has its edited caption', async () => {
    await updatePost({ caption: 'Edited' });
    expect(await listPosts()).toMatchObject([{ caption: 'Edited' }]);
  });

  test('has its edited visibility', async () => {
    await updatePost({ visibility: 'followers' });
    expect(await listPosts(author)).toMatchObject([{ visibility: 'followers' }]);
  });

  test('is omitted for a viewer who lost access', async () => {
    await updatePost({ visibility: 'followers' });
    expect(await listPosts()).toEqual([]);
  });

  test("has its author's new name", async () => {
    await updateAccount(author, { displayName: 'Renamed' });
    expect(await listPosts()).toMatchObject([{ author: { displayName: 'Renamed' } }]);
  });

  test('is liked only for the viewer who liked it', async () => {
    await likePost(viewer, post);
    expect([...(await listPosts(viewer)), ...(await listPosts(author))]).toMatchObject([
      { likeCount: 1, isLiked: true },
      { likeCount: 1, isLiked: false },
    ]);
  });

  test('has a newly signed URL a day later', async () => {
    await server.advanceClock(DAY_SEC);
    expect((await listPosts())[0].mediaUrls).not.toEqual(post.mediaUrls);
  });

  test('has a 360p rendition that was added since', async () => {
    const mediaId = await insertReadyMedia(server.db, author.id, 'reel');
    const updateMedia = assignments =>
      server.db.execute(sql`UPDATE media SET ${assignments} WHERE id = ${mediaId}`);
    await updateMedia(sql`width = 720, height = 1280`);
    await createPost(server, author, { kind: 'reel', mediaIds: [mediaId] });
    await listPosts();

    await updateMedia(sql`rendition_sizes = '{"lowVideo": 1}'`);

    expect((await listPosts())[0].media[0].lowUrl).toContain('/lowVideo');
  });
});
