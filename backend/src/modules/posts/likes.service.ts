import type { Page, PageQuery } from '@afterglow/contract/core';
import type { Person } from '@afterglow/contract/people';
import type { ServerContext } from '../../context';
import { mapPage } from '../../db';
import { toPerson } from '../people';
import { assertEngageablePost, lockEngageablePost } from './engagement.queries';
import { deleteLike, insertLike, listLikerRows } from './likes.queries';
import { raiseEngagementLevel } from './listings.queries';
import { postLikedEvent, postUnlikedEvent } from './posts.events';
import { createViewer } from './postView';

export function likePost(context: ServerContext, userId: string, postId: string): Promise<void> {
  const { db, events, clock } = context;
  return db.runTransaction(async transaction => {
    const viewer = createViewer(context, userId);
    const { authorId: postAuthorId } = await lockEngageablePost(transaction, viewer, postId);
    if (!(await insertLike(transaction, viewer, postId))) return;
    await events.emit(transaction, postLikedEvent, { postId, postAuthorId, userId });
    await raiseEngagementLevel(transaction, postId, clock.now());
  });
}

/** Also works after the user has lost access to the post. */
export function unlikePost(
  { db, events }: ServerContext,
  userId: string,
  postId: string,
): Promise<void> {
  return db.runTransaction(async transaction => {
    const like = await deleteLike(transaction, userId, postId);
    if (like) await events.emit(transaction, postUnlikedEvent, { ...like, postId, userId });
  });
}

export async function listLikers(
  context: ServerContext,
  viewerId: string,
  postId: string,
  query: PageQuery,
): Promise<Page<Person>> {
  await assertEngageablePost(context.db, createViewer(context, viewerId), postId);
  const page = await listLikerRows(context.db, viewerId, postId, query);
  return mapPage(page, row => toPerson(context, row));
}
