import type { Page, PageQuery } from '@afterglow/contract/core';
import type { Post, Story, StoryRailEntry, StoryViewer } from '@afterglow/contract/posts';
import type { ServerContext } from '../../context';
import { mapPage, type Queryable } from '../../db';
import { AppError } from '../../errors';
import { toUserSummary } from '../accounts';
import { isUserVisible } from './feeds.queries';
import { findPosts } from './posts.service';
import { createViewer, toPost } from './postView';
import {
  findStoryRow,
  insertStoryView,
  isOwnStory,
  listArchivedStoryRows,
  listRailRows,
  listStoryViewerRows,
  listUnexpiredStoryRows,
  type StoryRow,
} from './stories.queries';

function toStory(context: ServerContext, row: StoryRow): Story {
  const { isSeen, viewCount, expiresAt } = row;
  const isExpired = expiresAt !== null && new Date(expiresAt) <= context.clock.now();
  return { ...toPost(context, row), isSeen, isExpired, viewCount };
}

export async function getStory(
  context: ServerContext,
  viewerId: string,
  storyId: string,
): Promise<Story> {
  const row = await findStoryRow(context.db, createViewer(context, viewerId), storyId);
  if (!row) throw new AppError('not_found');
  return toStory(context, row);
}

/** Returns the stories that the viewer may see now, by id. An author also gets expired ones. */
export async function findVisibleStories(
  context: ServerContext,
  db: Queryable,
  viewerId: string,
  storyIds: string[],
): Promise<Map<string, Post>> {
  const posts = await findPosts(context, db, viewerId, storyIds);
  const stories = posts.filter(post => post.kind === 'story' && post.status === 'ready');
  return new Map(stories.map(story => [story.id, story]));
}

export async function getStoryRail(
  context: ServerContext,
  viewerId: string,
  query: PageQuery,
): Promise<Page<StoryRailEntry>> {
  const page = await listRailRows(context.db, createViewer(context, viewerId), query);
  return mapPage(page, ({ author, storyCount, hasUnseen, expiresAt }) => ({
    author: toUserSummary(context, author),
    storyCount,
    hasUnseen,
    expiresAt,
  }));
}

export async function listUserStories(
  context: ServerContext,
  viewerId: string,
  authorId: string,
  query: PageQuery,
): Promise<Page<Story>> {
  if (!(await isUserVisible(context.db, viewerId, authorId))) throw new AppError('not_found');
  const viewer = createViewer(context, viewerId);
  const page = await listUnexpiredStoryRows(context.db, viewer, authorId, query);
  return mapPage(page, row => toStory(context, row));
}

export async function listArchivedStories(
  context: ServerContext,
  authorId: string,
  query: PageQuery,
): Promise<Page<Story>> {
  const page = await listArchivedStoryRows(context.db, createViewer(context, authorId), query);
  return mapPage(page, row => toStory(context, row));
}

export async function viewStory(
  context: ServerContext,
  viewerId: string,
  storyId: string,
): Promise<void> {
  const isVisible = await insertStoryView(context.db, createViewer(context, viewerId), storyId);
  if (!isVisible) throw new AppError('not_found');
}

export async function listStoryViewers(
  context: ServerContext,
  userId: string,
  storyId: string,
  query: PageQuery,
): Promise<Page<StoryViewer>> {
  if (!(await isOwnStory(context.db, userId, storyId))) throw new AppError('not_found');
  const page = await listStoryViewerRows(context.db, userId, storyId, query);
  return mapPage(page, ({ viewer, viewedAt }) => ({ ...toUserSummary(context, viewer), viewedAt }));
}
