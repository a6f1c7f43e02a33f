import type { Page, PageQuery } from '@afterglow/contract/core';
import type { ListedPostKind, Post } from '@afterglow/contract/posts';
import type { ServerContext } from '../../context';
import { mapPage } from '../../db';
import { AppError } from '../../errors';
import {
  isUserVisible,
  listFollowingRows,
  listTagPostRows,
  listUserPostRows,
} from './feeds.queries';
import { createViewer, toPost } from './postView';

export async function getFollowingFeed(
  context: ServerContext,
  viewerId: string,
  query: PageQuery,
): Promise<Page<Post>> {
  const page = await listFollowingRows(context.db, createViewer(context, viewerId), query);
  return mapPage(page, row => toPost(context, row));
}

export async function listUserPosts(
  context: ServerContext,
  viewerId: string,
  authorId: string,
  query: PageQuery & { kind?: ListedPostKind },
): Promise<Page<Post>> {
  if (!(await isUserVisible(context.db, viewerId, authorId))) throw new AppError('not_found');
  const page = await listUserPostRows(context.db, createViewer(context, viewerId), authorId, query);
  return mapPage(page, row => toPost(context, row));
}

export async function listTagPosts(
  context: ServerContext,
  viewerId: string,
  tag: string,
  query: PageQuery,
): Promise<Page<Post>> {
  const page = await listTagPostRows(context.db, createViewer(context, viewerId), tag, query);
  return mapPage(page, row => toPost(context, row));
}
