import { accountRoutes } from '@afterglow/contract/accounts';
import { peopleRoutes } from '@afterglow/contract/people';
import { postRoutes } from '@afterglow/contract/posts';
import fc from 'fast-check';
import { setUpTestServer, sql } from '../../../test/support';
import { blockUser, followUser, updateAccount } from '../../../test/support/people';
import {
  createComment,
  createPost,
  createPosts,
  getIds,
  likePost,
  listAllItems,
} from '../../../test/support/posts';
import { decodeInterestMask, interleaveAuthors } from '../../src/modules/posts/ranking';
import { SCAN_WINDOW_MS } from '../../src/modules/posts/topEntries.queries';

const HOUR_SEC = 3600;
const OTHER_INTERESTS = ['food', 'travel', 'pets'];

const server = setUpTestServer();

let viewer, author;
beforeEach(async () => {
  await server.db.execute(sql`DELETE FROM posts`);
  viewer = await server.createUser({ interests: ['music', 'art', 'gaming'] });
  author = await server.createUser({ interests: OTHER_INTERESTS });
});

const listFollowing = (options = {}) => listAllItems(viewer, postRoutes.getFollowingFeed, options);
const listForYou = (options = {}) => listAllItems(viewer, postRoutes.getForYouFeed, options);
const createUnrelatedUser = () => server.createUser({ interests: OTHER_INTERESTS });

describe('Following', () => {
  beforeEach(() => followUser(viewer, author));

  test('lists own and followed posts newest first, without stories or unfollowed authors', async () => {
    const followedPost = await createPost(server, author, { visibility: 'followers' });
    const ownPost = await createPost(server, viewer, { kind: 'voice' });
    await createPost(server, author, { kind: 'story' });
    await createPost(server, await createUnrelatedUser());
    expect(getIds(await listFollowing())).toEqual([ownPost.id, followedPost.id]);
  });

  test('pages without repeats or gaps while posts and likes arrive', async () => {
    const authors = [author, ...(await server.createUsers(4))];
    const expectedPosts = [];
    for (const authorIndex of [0, 1, 1, 1, 1, 2, 3, 4, 0, 0, 3, 2]) {
      await followUser(viewer, authors[authorIndex]);
      expectedPosts.unshift(await createPost(server, authors[authorIndex]));
    }
    const onPage = (_items, pageIndex) =>
      Promise.all([createPost(server, author), likePost(author, expectedPosts.at(-pageIndex))]);
    expect(getIds(await listFollowing({ query: { limit: 2 }, onPage }))).toEqual(
      getIds(expectedPosts),
    );
  });

  test('pages through posts that share one timestamp', async () => {
    const posts = [
      ...(await createPosts(server, author, 3)),
      ...(await createPosts(server, viewer, 3)),
    ];
    await server.db.execute(sql`UPDATE posts SET created_at = ${posts[0].createdAt}`);
    await server.db.execute(sql`UPDATE feed_entries SET created_at = ${posts[0].createdAt}`);
    expect(getIds(await listFollowing({ query: { limit: 1 } }))).toEqual(
      getIds(posts).sort().reverse(),
    );
  });

  test('continues past the posts of a deleted account', async () => {
    const ownPost = await createPost(server, viewer);
    await createPosts(server, author, 3);
    await author.call(accountRoutes.deleteMe);
    expect(getIds(await listFollowing({ query: { limit: 1 } }))).toEqual([ownPost.id]);
  });
});

describe('For you', () => {
  test('ranks a follow over shared interests over engagement, and names each reason', async () => {
    await followUser(viewer, author);
    await createPost(server, author);
    await createPost(server, await server.createUser({ interests: ['music', 'art', 'pets'] }));
    await createPost(server, await server.createUser({ interests: ['gaming', 'food', 'pets'] }));
    const popularPost = await createPost(server, await createUnrelatedUser());
    await likePost(author, popularPost);
    await createComment(author, popularPost);
    await createPost(server, await createUnrelatedUser());

    expect((await listForYou()).map(post => post.reason)).toEqual([
      { type: 'following' },
      { type: 'interests', interests: ['music', 'art'] },
      { type: 'interests', interests: ['gaming'] },
      { type: 'popular' },
      { type: 'explore' },
    ]);
  });

  test('counts a tag that names an interest as that interest', async () => {
    await createPost(server, author, { caption: 'Tonight #Music' });
    expect(await listForYou()).toMatchObject([
      { reason: { type: 'interests', interests: ['music'] } },
    ]);
  });

  test("ranks an unfollowed author's new post over a followed post from three days ago", async () => {
    await followUser(viewer, author);
    const oldPost = await createPost(server, author);
    await server.advanceClock(72 * HOUR_SEC);
    const newPost = await createPost(server, await createUnrelatedUser());
    expect(getIds(await listForYou())).toEqual([newPost.id, oldPost.id]);
  });

  test('does not fill a page with one prolific author', async () => {
    const olderPost = await createPost(server, await createUnrelatedUser());
    await createPosts(server, author, 6);
    const { items } = await viewer.call(postRoutes.getForYouFeed, { query: { limit: 3 } });
    expect(getIds(items)).toContain(olderPost.id);
  });

  test('shows a new member a post that is two years old', async () => {
    const post = await createPost(server, author);
    await server.advanceClock(2 * 365 * 24 * HOUR_SEC);
    viewer = await server.createUser();
    expect(getIds(await listForYou())).toEqual([post.id]);
  });

  test.each([
    ['blocks the viewer', () => blockUser(author, viewer)],
    ['goes private', () => updateAccount(author, { isPrivate: true })],
    ['deletes their account', () => author.call(accountRoutes.deleteMe)],
  ])('continues past an author who %s', async (_description, withdrawAccess) => {
    const visiblePost = await createPost(server, await createUnrelatedUser());
    await server.advanceClock(48 * HOUR_SEC);
    await createPosts(server, author, 3);
    await withdrawAccess();
    expect(getIds(await listForYou({ query: { limit: 1 } }))).toEqual([visiblePost.id]);
  });

  test('the reels feed holds only reels', async () => {
    const reel = await createPost(server, author, { kind: 'reel' });
    await createPost(server, author);
    expect(getIds(await listAllItems(viewer, postRoutes.getReelsFeed))).toEqual([reel.id]);
  });

  test('lists every post exactly once, whatever changes between pages', async () => {
    const interestSets = [OTHER_INTERESTS, ['music', 'food', 'pets'], ['music', 'art', 'gaming']];
    const users = await Promise.all(
      [...interestSets, ...interestSets].map(interests => server.createUser({ interests })),
    );
    const posts = [];
    for (let postIndex = 0; postIndex < 18; postIndex++) {
      posts.push(await createPost(server, users[postIndex % users.length]));
      if (postIndex % 4 === 0) await server.advanceClock(13 * HOUR_SEC);
    }
    const changesByName = {
      like: (user, post) => likePost(user, post),
      unlike: (user, post) => user.call(postRoutes.unlikePost, { params: post }),
      comment: (user, post) => createComment(user, post),
      follow: user => followUser(viewer, user),
      unfollow: user => viewer.call(peopleRoutes.unfollowUser, { params: user }),
      publish: async user => posts.push(await createPost(server, user)),
      changeInterests: user =>
        viewer.call(accountRoutes.updateMe, {
          body: { interests: interestSets[users.indexOf(user) % 3] },
        }),
    };
    const changeArbitrary = fc.tuple(
      fc.constantFrom(...Object.keys(changesByName)),
      fc.nat(users.length - 1),
      fc.nat(posts.length - 1),
    );
    const changesByPageArbitrary = fc.array(
      fc.array(changeArbitrary, { minLength: 3, maxLength: 5 }),
      { minLength: 3, maxLength: 3 },
    );

    await fc.assert(
      fc.asyncProperty(
        fc.integer({ min: 3, max: 7 }),
        changesByPageArbitrary,
        async (limit, changesByPage) => {
          const expectedIds = getIds(posts).sort();
          async function onPage(_items, pageIndex) {
            for (const [name, userIndex, postIndex] of changesByPage[pageIndex] ?? []) {
              await changesByName[name](users[userIndex], posts[postIndex]);
            }
          }
          expect(getIds(await listForYou({ query: { limit }, onPage })).sort()).toEqual(
            expectedIds,
          );
        },
      ),
      { seed: 3, numRuns: 12, endOnFailure: true },
    );
  });

  test('does not repeat the posts of 32 authors who are unfollowed between pages', async () => {
    const authors = await server.createUsers(32);
    await Promise.all(authors.map(user => followUser(viewer, user)));
    const posts = await Promise.all([...authors, author].map(user => createPost(server, user)));
    const onPage = () =>
      Promise.all(authors.map(user => viewer.call(peopleRoutes.unfollowUser, { params: user })));
    expect(getIds(await listForYou({ query: { limit: 32 }, onPage })).sort()).toEqual(
      getIds(posts).sort(),
    );
  });

  test('continues past a followed author who blocks the viewer between pages', async () => {
    await followUser(viewer, author);
    await createPosts(server, author, 4);
    const lastPost = await createPost(server, await createUnrelatedUser());
    const items = await listForYou({
      query: { limit: 1 },
      onPage: () => blockUser(author, viewer),
    });
    expect(getIds(items.slice(1))).toEqual([lastPost.id]);
  });

  test('deletes the record of an unfollow after a day', async () => {
    await followUser(viewer, author);
    await viewer.call(peopleRoutes.unfollowUser, { params: author });
    await server.advanceClock(24 * HOUR_SEC);
    expect(await server.db.queryRows(sql`SELECT * FROM ended_follows`)).toEqual([]);
  });

  test('refuses a malformed cursor', async () => {
    const request = viewer.call(postRoutes.getForYouFeed, { query: { cursor: 'e30' } });
    await expect(request).rejects.toMatchObject({ status: 400 });
  });

  test('interleaveAuthors separates consecutive posts of one author', () => {
    const items = [...'aaabc'].map(authorId => ({ authorId }));
    expect(interleaveAuthors(items).map(item => item.authorId)).toEqual([...'abaca']);
  });

  test('the bits of stored interest masks keep their meaning', () => {
    expect(decodeInterestMask(2 ** 19 - 1).join(' ')).toBe(
      'music dance art photography film gaming anime lifestyle food travel fashion wellness ' +
        'sports fitness tech science comedy books pets',
    );
  });
});

describe('profile grid', () => {
  test('pages newest first, without stories', async () => {
    const posts = await createPosts(server, author, 3);
    await createPost(server, author, { kind: 'story' });
    const items = await listAllItems(viewer, postRoutes.listUserPosts, {
      params: author,
      query: { limit: 2 },
    });
    expect(getIds(items)).toEqual(getIds(posts));
  });

  test('filters by kind', async () => {
    const voiceNote = await createPost(server, author, { kind: 'voice' });
    await createPost(server, author);
    const items = await listAllItems(viewer, postRoutes.listUserPosts, {
      params: author,
      query: { kind: 'voice' },
    });
    expect(getIds(items)).toEqual([voiceNote.id]);
  });

  test('is not found for a blocked viewer', async () => {
    await blockUser(author, viewer);
    await expect(
      listAllItems(viewer, postRoutes.listUserPosts, { params: author }),
    ).rejects.toMatchObject({ status: 404 });
  });
});

describe('tags', () => {
  const params = { tag: 'dusk' };
  beforeEach(async () => {
    await createPost(server, author, { caption: '#dusk' });
    await createPost(server, author, { caption: '#dusk', visibility: 'followers' });
    await createPost(server, author, { caption: '#dusk', kind: 'story' });
  });

  test.each([
    ['a non-follower', 1, async () => {}],
    ['a follower', 2, () => followUser(viewer, author)],
    ['a blocked user', 0, () => blockUser(author, viewer)],
    ['a non-follower of a private account', 0, () => updateAccount(author, { isPrivate: true })],
    ['anyone once the account is deleted', 0, () => author.call(accountRoutes.deleteMe)],
  ])('count and page agree for %s', async (_description, expectedCount, setUpRelationship) => {
    await setUpRelationship();
    expect(await viewer.call(postRoutes.getTag, { params })).toEqual({
      name: 'dusk',
      postCount: expectedCount,
    });
    expect(await listAllItems(viewer, postRoutes.listTagPosts, { params })).toHaveLength(
      expectedCount,
    );
  });

  test('a purge removes a tag that nobody else uses', async () => {
    await server.db.execute(sql`DELETE FROM users WHERE id = ${author.id}`);
    expect(await server.db.queryRows(sql`SELECT name FROM tags`)).toEqual([]);
  });
});

describe.each([
  ['Following', listFollowing],
  ['For you', listForYou],
])('%s across the scan window and the recent period', (_feedName, listFeed) => {
  test.each([1, 3, 20])('lists followed posts newest first in pages of %i', async limit => {
    const authors = [author, await createUnrelatedUser()];
    await Promise.all(authors.map(followee => followUser(viewer, followee)));
    const expectedPosts = [];
    for (const [index, windowCount] of [0.4, 0.6, 0.6, 2, 1, 0.6, 0.1].entries()) {
      expectedPosts.unshift(await createPost(server, authors[index % authors.length]));
      await server.advanceClock((windowCount * SCAN_WINDOW_MS) / 1000);
    }
    expect(getIds(await listFeed({ query: { limit } }))).toEqual(getIds(expectedPosts));
  });
});

test('the sweep removes only old entries from the recent indexes', async () => {
  await createPost(server, author);
  await server.advanceClock(48 * HOUR_SEC);
  const newerPost = await createPost(server, author);

  await server.advanceClock(7 * 24 * HOUR_SEC);

  expect(await server.db.queryRows(sql`SELECT post_id FROM feed_entries WHERE is_recent`)).toEqual([
    { postId: newerPost.id },
  ]);
});
