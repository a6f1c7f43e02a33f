import { postRoutes } from '@afterglow/contract/posts';
import { setUpTestServer } from '../../../test/support';
import { blockUser, followUser } from '../../../test/support/people';
import { createPost, getIds, getPost, likePost, listAllItems } from '../../../test/support/posts';
import { findVisibleStories } from '../../src/modules/posts';

const DAY_SEC = 24 * 3600;

const server = setUpTestServer();

const createStory = (user, fields = {}) => createPost(server, user, { kind: 'story', ...fields });
const viewStory = (user, { id }) => user.call(postRoutes.viewStory, { params: { id } });

let author, viewer, story;
beforeEach(async () => {
  [author, viewer] = await server.createUsers(2);
  await followUser(viewer, author);
  story = await createStory(author);
});

async function listRailAuthorIds(options = {}) {
  const entries = await listAllItems(viewer, postRoutes.getStoryRail, options);
  return entries.map(entry => entry.author.id);
}

async function createFollowedStory() {
  const user = await server.createUser();
  await followUser(viewer, user);
  return createStory(user);
}

describe('rail', () => {
  test('lists the viewer, then unseen authors, then seen ones', async () => {
    await createStory(viewer);
    const newerStory = await createFollowedStory();
    const seenStory = await createFollowedStory();
    await viewStory(viewer, seenStory);
    expect(await listRailAuthorIds()).toEqual([
      viewer.id,
      newerStory.authorId,
      author.id,
      seenStory.authorId,
    ]);
  });

  test('omits authors whom the viewer does not follow', async () => {
    await createStory(await server.createUser());
    expect(await listRailAuthorIds()).toEqual([author.id]);
  });

  test('marks an author unseen again after a new story', async () => {
    await viewStory(viewer, story);
    await createStory(author);
    expect(await listAllItems(viewer, postRoutes.getStoryRail)).toMatchObject([
      { storyCount: 2, hasUnseen: true },
    ]);
  });

  test('does not repeat an author whose story is watched between pages', async () => {
    const newerStory = await createFollowedStory();
    const authorIds = await listRailAuthorIds({
      query: { limit: 1 },
      onPage: () => viewStory(viewer, newerStory),
    });
    expect(authorIds).toEqual([newerStory.authorId, author.id]);
  });
});

describe('views', () => {
  const listStories = user => listAllItems(user, postRoutes.listUserStories, { params: author });
  const listViewers = user => listAllItems(user, postRoutes.listStoryViewers, { params: story });

  test('count each viewer once and never the author', async () => {
    await Promise.all([
      viewStory(viewer, story),
      viewStory(viewer, story),
      viewStory(author, story),
    ]);
    expect(await listStories(author)).toMatchObject([{ viewCount: 1 }]);
    expect(getIds(await listViewers(author))).toEqual([viewer.id]);
  });

  test('are disclosed only to the author', async () => {
    await viewStory(viewer, story);
    expect(await listStories(viewer)).toMatchObject([{ isSeen: true, viewCount: null }]);
    await expect(listViewers(viewer)).rejects.toMatchObject({ status: 404 });
  });

  test('exclude a viewer who has since blocked the author', async () => {
    await viewStory(viewer, story);
    await blockUser(viewer, author);
    expect(await listStories(author)).toMatchObject([{ viewCount: 0 }]);
    expect(await listViewers(author)).toEqual([]);
  });

  test('are refused for a story that the user may not see', async () => {
    const restrictedStory = await createStory(viewer, { visibility: 'followers' });
    await expect(viewStory(author, restrictedStory)).rejects.toMatchObject({ status: 404 });
  });
});

test('a story takes no likes', async () => {
  await expect(likePost(viewer, story)).rejects.toMatchObject({ status: 404 });
});

test('a story expires 24 hours after its creation', () => {
  expect(Date.parse(story.expiresAt) - Date.parse(story.createdAt)).toBe(DAY_SEC * 1000);
});

test('an unexpired story is not in the archive', async () => {
  expect(await listAllItems(author, postRoutes.listArchivedStories)).toEqual([]);
});

describe('an expired story', () => {
  beforeEach(() => server.advanceClock(DAY_SEC + 60));

  test('leaves the rail', async () => {
    expect(await listRailAuthorIds()).toEqual([]);
  });

  test('is not found by id', async () => {
    await expect(getPost(viewer, story)).rejects.toMatchObject({ status: 404 });
  });

  test('is returned as a story only to its author', async () => {
    const getStory = user => user.call(postRoutes.getStory, { params: story });
    expect(await getStory(author)).toMatchObject({ id: story.id, isExpired: true });
    await expect(getStory(viewer)).rejects.toMatchObject({ status: 404 });
  });

  test("is in its author's archive", async () => {
    expect(getIds(await listAllItems(author, postRoutes.listArchivedStories))).toEqual([story.id]);
  });

  test('is quoted in a reply only for its author', async () => {
    const findStories = user => findVisibleStories(server.context, server.db, user.id, [story.id]);
    expect([...(await findStories(author)).keys()]).toEqual([story.id]);
    expect((await findStories(viewer)).size).toBe(0);
  });
});
