import type { PageQuery } from '@afterglow/contract/core';
import type { ListedPostKind } from '@afterglow/contract/posts';
import type { ServerContext } from '../../context';
import { AppError } from '../../errors';
import {
  isUserVisible,
  listFollowingRows,
  listTagPostRows,
  listUserPostRows,
} from './feeds.queries';
import type { PostJsonCache } from './postJsonCache';
import { serializePostPage, type PostPage } from './postPage';
import { createViewer } from './postView';

export async function getFollowingFeed(
  context: ServerContext,
  cache: PostJsonCache,
  viewerId: string,
  query: PageQuery,
): Promise<PostPage> {
  const viewer = createViewer(context, viewerId);
  const page = await listFollowingRows(context.db, viewer, query);
  return serializePostPage(cache, viewer, page);
}

export async function listUserPosts(
  context: ServerContext,
  cache: PostJsonCache,
  viewerId: string,
  authorId: string,
  query: PageQuery & { kind?: ListedPostKind },
): Promise<PostPage> {
  if (!(await isUserVisible(context.db, viewerId, authorId))) throw new AppError('not_found');
  const viewer = createViewer(context, viewerId);
  const page = await listUserPostRows(context.db, viewer, authorId, query);
  return serializePostPage(cache, viewer, page);
}

export async function listTagPosts(
  context: ServerContext,
  cache: PostJsonCache,
  viewerId: string,
  tag: string,
  query: PageQuery,
): Promise<PostPage> {
  const viewer = createViewer(context, viewerId);
  const page = await listTagPostRows(context.db, viewer, tag, query);
  return serializePostPage(cache, viewer, page);
}
