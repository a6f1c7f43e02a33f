import type { Page } from '@afterglow/contract/core';
import type { FeedReason, ListedPostKind, Post } from '@afterglow/contract/posts';
import type { InfiniteData, QueryKey } from '@tanstack/react-query';
import { queryClient, removePagedItems, updatePagedItems } from '#shared/query';

export type FeedName = 'following' | 'forYou';
export type FeedPost = Post & { reason?: FeedReason };

export const postKeys = {
  all: ['posts'],
  details: ['posts', 'detail'],
  detail: (postId: string): string[] => ['posts', 'detail', postId],
  /** The prefix of every paged query of Post records. */
  lists: ['posts', 'lists'],
  feed: (feedName: FeedName): string[] => ['posts', 'lists', 'feed', feedName],
  reels: (firstPostId: string): string[] => ['posts', 'lists', 'reels', firstPostId],
  grids: ['posts', 'lists', 'grid'],
  userGrid: (userId: string, kind?: ListedPostKind): string[] => [
    'posts',
    'lists',
    'grid',
    'user',
    userId,
    kind ?? 'all',
  ],
  tagGrid: (tag: string): string[] => ['posts', 'lists', 'grid', 'tag', tag],
  tag: (tag: string): string[] => ['posts', 'tag', tag],
  commentLists: ['posts', 'comments'],
  comments: (postId: string): string[] => ['posts', 'comments', postId],
};

/** The posts of the most recently fetched query come first. */
function listQueryPosts(queryKeys: QueryKey[]): Post[] {
  const queries = queryKeys
    .flatMap(queryKey => queryClient.getQueryCache().findAll({ queryKey }))
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);
  return queries.flatMap(query => {
    const data = query.state.data as Post | InfiniteData<Page<Post>> | undefined;
    if (!data) return [];
    return 'pages' in data ? data.pages.flatMap(page => page.items) : [data];
  });
}

export function findCachedPost(postId: string): Post | undefined {
  return listQueryPosts([postKeys.detail(postId), postKeys.lists]).find(post => post.id === postId);
}

/** A post occurs once for each query that holds it. */
export function listCachedPosts(): Post[] {
  return listQueryPosts([postKeys.details, postKeys.lists]);
}

/** A running fetch replaces its query with data from before the change, so `change` runs again after it. */
function applyCacheChange(change: () => void): void {
  change();
  const fetchingQueries = queryClient
    .getQueryCache()
    .findAll({ queryKey: postKeys.all, fetchStatus: 'fetching' });
  for (const query of fetchingQueries) void query.promise?.then(change, change);
}

/** `update` must be idempotent. */
export function updateCachedPost(postId: string, update: (post: Post) => Post): void {
  applyCacheChange(() => {
    updatePagedItems<Post>(postKeys.lists, post => post.id === postId, update);
    queryClient.setQueryData<Post>(postKeys.detail(postId), post => post && update(post));
  });
}

export function removeCachedPost(postId: string): void {
  applyCacheChange(() => removePagedItems<Post>(postKeys.lists, post => post.id === postId));
  queryClient.removeQueries({ queryKey: postKeys.detail(postId), type: 'inactive' });
  void queryClient.invalidateQueries({ queryKey: postKeys.detail(postId) });
}

export function applyLike<Item extends Pick<Post, 'isLiked' | 'likeCount'>>(
  post: Item,
  isLiked: boolean,
): Item {
  if (post.isLiked === isLiked) return post;
  return { ...post, isLiked, likeCount: post.likeCount + (isLiked ? 1 : -1) };
}
