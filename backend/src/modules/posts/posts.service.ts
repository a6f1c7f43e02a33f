import type { Post, PostUpdate, PostUserEvents } from '@afterglow/contract/posts';
import type { ServerContext } from '../../context';
import type { Queryable, Transaction } from '../../db';
import { AppError } from '../../errors';
import { publishUserEvent } from '../accounts';
import { deleteMedia, setMediaHidden } from '../media';
import { syncListings } from './listings.queries';
import { announceText } from './mentions.service';
import { postDeletingEvent } from './posts.events';
import {
  listPostRows,
  lockPost,
  markPostDeleted,
  updateModerationStatus,
  updatePostContent,
  type StoredPost,
} from './posts.queries';
import { toPost } from './postView';

/** Returns the posts that the viewer may see, and their own unless deleted. Null is a visitor. */
export async function findPosts(
  context: ServerContext,
  db: Queryable,
  viewerId: string | null,
  postIds: string[],
): Promise<Post[]> {
  if (postIds.length === 0) return [];
  const rows = await listPostRows(db, viewerId, postIds, context.clock.now());
  return rows.filter(row => row.status !== 'deleted').map(row => toPost(context, row));
}

export async function getPost(
  context: ServerContext,
  viewerId: string,
  postId: string,
): Promise<Post> {
  const [post] = await findPosts(context, context.db, viewerId, [postId]);
  if (!post) throw new AppError('not_found');
  return post;
}

/** Updates feeds and tag pages after a change to `post`, and tells the author's devices. */
export async function announcePostChange(
  context: ServerContext,
  transaction: Transaction,
  { id: postId, authorId, kind, status }: StoredPost,
): Promise<void> {
  await syncListings(transaction, { postId }, context.clock.now());
  const payload: PostUserEvents['post:changed'] = { postId, kind, status };
  await publishUserEvent(context, transaction, {
    userIds: [authorId],
    event: 'post:changed',
    payload,
  });
}

async function lockOwnPost(
  transaction: Transaction,
  authorId: string,
  postId: string,
): Promise<StoredPost> {
  const post = await lockPost(transaction, postId);
  if (post?.authorId !== authorId) throw new AppError('not_found');
  return post;
}

export async function updatePost(
  context: ServerContext,
  authorId: string,
  postId: string,
  update: PostUpdate,
): Promise<Post> {
  await context.db.runTransaction(async transaction => {
    const previous = await lockOwnPost(transaction, authorId, postId);
    if (previous.status === 'deleted') throw new AppError('not_found');
    if (previous.status === 'hidden') throw new AppError('post_hidden');

    const updated = { ...previous, ...update };
    await updatePostContent(transaction, updated, context.clock.now());
    await announcePostChange(context, transaction, updated);
    if (updated.status === 'ready') {
      const source = { postId, postAuthorId: authorId, commentId: null, authorId };
      await announceText(context, transaction, source, updated.caption, previous.caption);
    }
  });
  return getPost(context, authorId, postId);
}

export function deletePost(
  context: ServerContext,
  authorId: string,
  postId: string,
): Promise<void> {
  return context.db.runTransaction(async transaction => {
    const post = await lockOwnPost(transaction, authorId, postId);
    if (post.status === 'deleted') return;
    await context.events.emit(transaction, postDeletingEvent, {
      postId,
      authorId,
      kind: post.kind,
    });
    await markPostDeleted(transaction, postId);
    await deleteMedia(context, transaction, post.mediaIds);
    await announcePostChange(context, transaction, { ...post, status: 'deleted' });
  });
}

async function setHiddenReason(
  context: ServerContext,
  transaction: Transaction,
  postId: string,
  hiddenReason: string | null,
): Promise<boolean> {
  const isHidden = hiddenReason !== null;
  const post = await lockPost(transaction, postId);
  if (!post || post.status !== (isHidden ? 'ready' : 'hidden')) return false;

  const status = isHidden ? 'hidden' : 'ready';
  await updateModerationStatus(transaction, postId, status, hiddenReason);
  await setMediaHidden(transaction, post.mediaIds, isHidden);
  await announcePostChange(context, transaction, { ...post, status });
  return true;
}

/** The author is shown `reason`. Returns false unless the post was published. */
export function hidePost(
  context: ServerContext,
  transaction: Transaction,
  postId: string,
  reason: string,
): Promise<boolean> {
  return setHiddenReason(context, transaction, postId, reason);
}

/** Returns false unless the post was hidden. */
export function restorePost(
  context: ServerContext,
  transaction: Transaction,
  postId: string,
): Promise<boolean> {
  return setHiddenReason(context, transaction, postId, null);
}
