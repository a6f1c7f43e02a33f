import { InfiniteQueryObserver } from '@tanstack/react-query';
import { queryClient } from '#shared/query';
import { listActivePostIds } from '../../src/features/posts/services/activePosts';
import { chooseMediaFit, getFrameHeight } from '../../src/features/posts/services/mediaLayout';
import {
  applyLike,
  findCachedPost,
  postKeys,
  updateCachedPost,
} from '../../src/features/posts/services/postCache';

describe('listActivePostIds', () => {
  const VIEWPORT_HEIGHT = 800;
  const createCard = (id, mediaKind, top) => ({
    post: { id, kind: mediaKind === 'audio' ? 'voice' : 'post', media: [{ kind: mediaKind }] },
    top,
    height: 500,
  });

  test('picks the more visible of two videos', () => {
    const cards = [createCard('upper', 'video', -150), createCard('lower', 'video', 350)];
    expect(listActivePostIds(cards, VIEWPORT_HEIGHT)).toEqual(['lower']);
  });

  test('skips a video that is less than half visible', () => {
    const cards = [createCard('photo', 'photo', 100), createCard('video', 'video', 600)];
    expect(listActivePostIds(cards, VIEWPORT_HEIGHT)).toEqual([]);
  });

  test('keeps a voice note until it has left the screen', () => {
    const cards = [createCard('gone', 'audio', -990), createCard('leaving', 'audio', -490)];
    expect(listActivePostIds(cards, VIEWPORT_HEIGHT)).toEqual(['leaving']);
  });
});

describe('media layout', () => {
  test.each([
    ['keeps the shape of a portrait photo', 4 / 5, 450],
    ['limits a tall picture to 60% of the window', 1 / 5, 480],
    ['limits a panorama to twice its height', 6, 180],
  ])('getFrameHeight %s', (_description, aspectRatio, expectedHeight) => {
    expect(getFrameHeight(aspectRatio, 360, 800)).toBe(expectedHeight);
  });

  test.each([
    ['a portrait video', 'cover', 9 / 16],
    ['a landscape video', 'contain', 16 / 9],
  ])('on a phone screen, %s uses %s', (_description, expectedFit, aspectRatio) => {
    expect(chooseMediaFit(aspectRatio, 390 / 844)).toBe(expectedFit);
  });
});

describe('post cache', () => {
  afterEach(() => queryClient.clear());

  test('a like made while the next page loads is kept, and counted once', async () => {
    const post = { id: 'post', isLiked: false, likeCount: 0 };
    const observer = new InfiniteQueryObserver(queryClient, {
      queryKey: postKeys.feed('following'),
      initialPageParam: 0,
      getNextPageParam: () => 1,
      async queryFn({ pageParam }) {
        if (pageParam === 0) return { items: [post] };
        updateCachedPost(post.id, cachedPost => applyLike(cachedPost, true));
        return { items: [] };
      },
    });
    await observer.refetch();
    await observer.fetchNextPage();
    expect(findCachedPost(post.id)).toMatchObject({ isLiked: true, likeCount: 1 });
  });
});
