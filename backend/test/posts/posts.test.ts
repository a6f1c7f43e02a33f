import { randomUUID } from 'node:crypto';
import { accountRoutes } from '@afterglow/contract/accounts';
import { postRoutes } from '@afterglow/contract/posts';
import { setUpTestServer, sql } from '../../../test/support';
import { blockUser, followUser, setSuspended, updateAccount } from '../../../test/support/people';
import {
  createPhoto,
  createUpload,
  insertReadyMedia,
  listStoredFiles,
  sendChunk,
  uploadPhoto,
} from '../../../test/support/media';
import {
  createComment,
  createPost,
  getIds,
  getPost,
  likePost,
  listAllItems,
} from '../../../test/support/posts';
import {
  hideComment,
  hidePost,
  postLikedEvent,
  postMentionEvent,
  restoreComment,
  restorePost,
} from '../../src/modules/posts';

const server = setUpTestServer();
const NOT_FOUND = { status: 404, code: 'not_found' };

let author, viewer, thirdUser;
beforeEach(async () => {
  [author, viewer, thirdUser] = await server.createUsers(3);
});

function recordEvents(event) {
  const payloads = [];
  server.context.events.subscribe(event, async (_transaction, payload) => payloads.push(payload));
  return payloads;
}

function runInTransaction(operation, ...parameters) {
  return server.db.runTransaction(transaction =>
    operation(server.context, transaction, ...parameters),
  );
}

function updatePost(user, { id }, body) {
  return user.call(postRoutes.updatePost, { params: { id }, body });
}

function listComments(user, { id }) {
  return listAllItems(user, postRoutes.listComments, { params: { id }, query: { limit: 2 } });
}

describe('creating a post', () => {
  async function createPostBeforeUploads(files: Buffer[]) {
    const mediaIds = await Promise.all(
      files.map(file => createUpload(author, file.length, { purpose: 'post' })),
    );
    const post = await createPost(server, author, { mediaIds });
    async function finishUploads() {
      await Promise.all(files.map((file, index) => sendChunk(author, mediaIds[index], 0, file)));
      await server.waitForJobs();
    }
    return { post, finishUploads };
  }

  test('keeps the order of its media', async () => {
    const mediaIds = await Promise.all(
      Array.from({ length: 10 }, () => insertReadyMedia(server.db, author.id, 'post')),
    );
    const post = await createPost(server, author, { mediaIds });
    expect(getIds(post.media)).toEqual(mediaIds);
  });

  test('extracts distinct lowercase tags from the caption', async () => {
    const post = await createPost(server, author, { caption: '#Été and #東京 and #été' });
    expect(post.tags).toEqual(['été', '東京']);
  });

  test('accepts a tag of the maximum length that normalization expands', async () => {
    const post = await createPost(server, author, { caption: `#${'\uFDFA'.repeat(100)}` });
    expect(post.tags).toHaveLength(1);
  });

  test('defaults to followers for a private account', async () => {
    const privateUser = await server.createUser({ isPrivate: true });
    expect((await createPost(server, privateUser)).visibility).toBe('followers');
  });

  test('is invisible to others while its media uploads', async () => {
    const { post } = await createPostBeforeUploads([await createPhoto()]);
    expect(post.status).toBe('uploading');
    await expect(getPost(viewer, post)).rejects.toMatchObject(NOT_FOUND);
  });

  test('is published when all its media is ready', async () => {
    const photo = await createPhoto();
    const { post, finishUploads } = await createPostBeforeUploads([photo, photo, photo]);
    await finishUploads();
    expect((await getPost(viewer, post)).mediaUrls).toHaveLength(3);
  });

  test('fails with the reason of a media item that fails', async () => {
    const { post, finishUploads } = await createPostBeforeUploads([
      await createPhoto(),
      Buffer.from('This is plain text.'),
    ]);
    await finishUploads();
    expect(await getPost(author, post)).toMatchObject({
      status: 'failed',
      failureCode: 'media_unsupported',
    });
  });

  test("announces its publication on the author's channel", async () => {
    const channel = await author.join(`user:${author.id}`);
    const post = await createPost(server, author);
    expect(await channel.waitForEvent('post:changed')).toEqual({
      postId: post.id,
      kind: 'post',
      status: 'ready',
    });
  });

  test('stores one post for concurrent repeats', async () => {
    const fields = {
      id: randomUUID(),
      mediaIds: [await insertReadyMedia(server.db, author.id, 'post')],
    };
    const [first, second] = await Promise.all([
      createPost(server, author, fields),
      createPost(server, author, fields),
    ]);
    expect(second).toEqual(first);
  });

  test('does not recreate a deleted post on a late repeat', async () => {
    const { id, media } = await createPost(server, author);
    await author.call(postRoutes.deletePost, { params: { id } });
    const repeat = await createPost(server, author, { id, mediaIds: getIds(media) });
    expect(repeat.status).toBe('deleted');
  });

  test("refuses the id of another author's post", async () => {
    const { id } = await createPost(server, author);
    await expect(createPost(server, viewer, { id })).rejects.toMatchObject({
      code: 'post_id_taken',
    });
  });

  test("refuses another user's media", async () => {
    const mediaIds = [await insertReadyMedia(server.db, author.id, 'post')];
    await expect(createPost(server, viewer, { mediaIds })).rejects.toMatchObject(NOT_FOUND);
  });

  test('accepts a caption of 2,200 flag emoji', async () => {
    const caption = '🇫🇷'.repeat(2200);
    expect((await createPost(server, author, { caption })).caption).toBe(caption);
  });

  test.each([
    ['no media', { mediaIds: [] }],
    ['11 media items', { mediaIds: Array.from({ length: 11 }, () => randomUUID()) }],
    ['a reel with two videos', { kind: 'reel', mediaIds: [randomUUID(), randomUUID()] }],
    ['a caption of 2,201 characters', { caption: 'a'.repeat(2201) }],
  ])('refuses %s', async (_description, fields) => {
    await expect(createPost(server, author, fields)).rejects.toMatchObject({ status: 400 });
  });
});

describe('reading a post again', () => {
  test("shows the author's new name", async () => {
    const post = await createPost(server, author);
    await updateAccount(author, { displayName: 'Renamed' });
    expect((await getPost(viewer, post)).author.displayName).toBe('Renamed');
  });

  test('gives a valid media URL after the first one has expired', async () => {
    const post = await createPost(server, author, { mediaIds: [(await uploadPhoto(author)).id] });
    await server.advanceClock(24 * 3600);
    const { mediaUrls } = await getPost(viewer, post);
    expect((await fetch(mediaUrls[0], { method: 'HEAD' })).status).toBe(200);
  });
});

describe('editing and deleting', () => {
  test('a new caption moves the post between tag pages', async () => {
    const post = await createPost(server, author, { caption: '#before' });
    await updatePost(author, post, { caption: '#after' });
    const listTagPosts = tag => listAllItems(viewer, postRoutes.listTagPosts, { params: { tag } });
    expect(await listTagPosts('before')).toEqual([]);
    expect(getIds(await listTagPosts('#AFTER'))).toEqual([post.id]);
  });

  test('restricting a post to followers hides it from others', async () => {
    const post = await createPost(server, author);
    await updatePost(author, post, { visibility: 'followers' });
    await expect(getPost(viewer, post)).rejects.toMatchObject(NOT_FOUND);
  });

  test('an edit does not expose a post from before the account went private', async () => {
    const post = await createPost(server, author);
    await updateAccount(author, { isPrivate: true });
    await updatePost(author, post, { caption: 'Edited', visibility: 'public' });
    await expect(getPost(viewer, post)).rejects.toMatchObject(NOT_FOUND);
  });

  test.each(['updatePost', 'deletePost'])('%s is only for the author', async routeName => {
    const { id } = await createPost(server, author);
    const request = viewer.call(postRoutes[routeName], {
      params: { id },
      body: { caption: 'Mine' },
    });
    await expect(request).rejects.toMatchObject(NOT_FOUND);
  });

  test('deleting removes every file of the post', async () => {
    const media = await uploadPhoto(author, 'post');
    const { id } = await createPost(server, author, { mediaIds: [media.id] });
    expect(await listStoredFiles(server.storage, media.id)).not.toEqual([]);
    await author.call(postRoutes.deletePost, { params: { id } });
    await server.waitForJobs();
    expect(await listStoredFiles(server.storage, media.id)).toEqual([]);
  });
});

describe('mentions', () => {
  test('reach only users who may see the post', async () => {
    await followUser(viewer, author);
    const mentions = recordEvents(postMentionEvent);
    const caption = `@${viewer.handle} @${thirdUser.handle} @${author.handle}`;
    await createPost(server, author, { caption, visibility: 'followers' });
    expect(mentions).toMatchObject([{ commentId: null, userIds: [viewer.id] }]);
  });

  test('are not repeated by an edit', async () => {
    const post = await createPost(server, author, { caption: `@${viewer.handle}` });
    const mentions = recordEvents(postMentionEvent);
    await updatePost(author, post, { caption: `@${viewer.handle} and @${thirdUser.handle}.` });
    expect(mentions).toMatchObject([{ userIds: [thirdUser.id] }]);
  });
});

describe('likes and comments', () => {
  let post;
  beforeEach(async () => {
    post = await createPost(server, author);
  });

  test('concurrent repeats of a like count once', async () => {
    const likeEvents = recordEvents(postLikedEvent);
    await Promise.all([likePost(viewer, post), likePost(viewer, post), likePost(viewer, post)]);
    expect(await getPost(viewer, post)).toMatchObject({ likeCount: 1, isLiked: true });
    expect(likeEvents).toHaveLength(1);
  });

  test('a withdrawn like leaves the count', async () => {
    await likePost(viewer, post);
    await viewer.call(postRoutes.unlikePost, { params: post });
    expect(await getPost(viewer, post)).toMatchObject({ likeCount: 0, isLiked: false });
  });

  test('likers are listed newest first', async () => {
    await likePost(viewer, post);
    await likePost(thirdUser, post);
    const likers = await listAllItems(author, postRoutes.listLikers, {
      params: post,
      query: { limit: 1 },
    });
    expect(getIds(likers)).toEqual([thirdUser.id, viewer.id]);
  });

  test('comments are listed newest first', async () => {
    for (const text of ['one', 'two', 'three']) await createComment(viewer, post, text);
    expect((await listComments(author, post)).map(comment => comment.text)).toEqual([
      'three',
      'two',
      'one',
    ]);
  });

  test('a repeated comment is stored once', async () => {
    const input = { params: post, body: { id: randomUUID(), text: 'Once' } };
    await Promise.all([
      viewer.call(postRoutes.createComment, input),
      viewer.call(postRoutes.createComment, input),
    ]);
    expect((await getPost(viewer, post)).commentCount).toBe(1);
  });

  test('a late repeat does not recreate a deleted comment', async () => {
    const { id, text } = await createComment(viewer, post);
    await author.call(postRoutes.deleteComment, { params: { id } });
    await viewer.call(postRoutes.createComment, { params: post, body: { id, text } });
    expect(await listComments(author, post)).toEqual([]);
  });

  test("the id of another user's comment is refused", async () => {
    const { id } = await createComment(viewer, post);
    const request = thirdUser.call(postRoutes.createComment, {
      params: post,
      body: { id, text: 'Mine' },
    });
    await expect(request).rejects.toMatchObject({ code: 'comment_id_taken' });
  });

  test.each([
    ['blank', ' \n'],
    ['501-character', 'a'.repeat(501)],
  ])('a %s comment is refused', async (_description, text) => {
    await expect(createComment(viewer, post, text)).rejects.toMatchObject({ status: 400 });
  });

  test('the writer can delete a comment', async () => {
    await viewer.call(postRoutes.deleteComment, { params: await createComment(viewer, post) });
    expect((await getPost(viewer, post)).commentCount).toBe(0);
  });

  test('a third user cannot delete a comment', async () => {
    const request = thirdUser.call(postRoutes.deleteComment, {
      params: await createComment(viewer, post),
    });
    await expect(request).rejects.toMatchObject(NOT_FOUND);
  });

  test.each([
    ['like', likePost],
    ['comment', createComment],
  ])('a blocked user cannot %s', async (_action, engage) => {
    await blockUser(author, viewer);
    await expect(engage(viewer, post)).rejects.toMatchObject(NOT_FOUND);
  });

  describe('counts', () => {
    beforeEach(async () => {
      for (const user of [viewer, thirdUser]) {
        await likePost(user, post);
        await createComment(user, post);
      }
    });

    test('exclude a mutually blocked user once, and only for the other user', async () => {
      await blockUser(viewer, thirdUser);
      await server.db.execute(
        sql`INSERT INTO blocks VALUES (${thirdUser.id}, ${viewer.id}, now())`,
      );
      expect(await getPost(viewer, post)).toMatchObject({ likeCount: 1, commentCount: 1 });
      expect(await getPost(author, post)).toMatchObject({ likeCount: 2, commentCount: 2 });
    });

    test('exclude a deleted account', async () => {
      await thirdUser.call(accountRoutes.deleteMe);
      expect(await getPost(author, post)).toMatchObject({ likeCount: 1, commentCount: 1 });
    });

    test('include a reinstated account again', async () => {
      await setSuspended(server, thirdUser, true);
      await setSuspended(server, thirdUser, false);
      expect(await getPost(author, post)).toMatchObject({ likeCount: 2, commentCount: 2 });
    });

    test('do not fall again when a deleted account is purged', async () => {
      await thirdUser.call(accountRoutes.deleteMe);
      await server.db.execute(sql`DELETE FROM users WHERE id = ${thirdUser.id}`);
      expect(await getPost(author, post)).toMatchObject({ likeCount: 1, commentCount: 1 });
    });
  });
});

describe('moderation', () => {
  test('a hidden post reaches only its author, with the reason', async () => {
    const post = await createPost(server, author);
    await runInTransaction(hidePost, post.id, 'spam');
    const listGridPosts = user => listAllItems(user, postRoutes.listUserPosts, { params: author });
    expect(await listGridPosts(author)).toMatchObject([{ status: 'hidden', hiddenReason: 'spam' }]);
    expect(await listGridPosts(viewer)).toEqual([]);
  });

  test('hiding a post stops a media URL that was handed out before', async () => {
    const post = await createPost(server, author, {
      mediaIds: [(await uploadPhoto(author, 'post')).id],
    });
    expect((await fetch(post.mediaUrls[0], { method: 'HEAD' })).status).toBe(200);
    await runInTransaction(hidePost, post.id, 'spam');
    expect((await fetch(post.mediaUrls[0], { method: 'HEAD' })).status).toBe(404);
  });

  test('a hidden post cannot be edited', async () => {
    const post = await createPost(server, author);
    await runInTransaction(hidePost, post.id, 'spam');
    await expect(updatePost(author, post, { caption: 'Edited' })).rejects.toMatchObject({
      code: 'post_hidden',
    });
  });

  test('a restored post returns to the feed with its likes', async () => {
    await followUser(viewer, author);
    const post = await createPost(server, author);
    await likePost(viewer, post);
    await runInTransaction(hidePost, post.id, 'spam');
    await runInTransaction(restorePost, post.id);
    expect(await listAllItems(viewer, postRoutes.getFollowingFeed)).toMatchObject([
      { id: post.id, likeCount: 1, hiddenReason: null },
    ]);
  });

  test('a hidden comment reaches only its writer, with the reason', async () => {
    const post = await createPost(server, author);
    await hideComment(server.db, (await createComment(viewer, post)).id, 'spam');
    expect(await listComments(viewer, post)).toMatchObject([{ hiddenReason: 'spam' }]);
    expect(await listComments(author, post)).toEqual([]);
  });

  test('a restored comment counts again', async () => {
    const post = await createPost(server, author);
    const comment = await createComment(viewer, post);
    await hideComment(server.db, comment.id, 'spam');
    expect((await getPost(author, post)).commentCount).toBe(0);
    await restoreComment(server.db, comment.id);
    expect((await getPost(author, post)).commentCount).toBe(1);
  });
});
