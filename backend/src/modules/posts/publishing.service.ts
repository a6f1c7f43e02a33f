import { STORY_LIFETIME_HOURS, type NewPost, type Post } from '@afterglow/contract/posts';
import { addMilliseconds, HOUR_MS } from '../../clock';
import type { ServerContext } from '../../context';
import type { Transaction } from '../../db';
import { AppError } from '../../errors';
import { attachMedia } from '../media';
import { insertFeedEntry } from './listings.queries';
import { announceText } from './mentions.service';
import {
  findPostIdAwaitingMedia,
  getMediaProgress,
  insertPost,
  listPostRows,
  lockPost,
  markPostFailed,
  markPostReady,
  type StoredPost,
} from './posts.queries';
import { announcePostChange } from './posts.service';
import { toPost } from './postView';

// The post is dated now, so that it tops the feeds and a story lasts its full time after a slow upload.
async function publishPost(
  context: ServerContext,
  transaction: Transaction,
  post: StoredPost,
): Promise<void> {
  const { id: postId, authorId, kind, caption } = post;
  const now = context.clock.now();
  const expiresAt = kind === 'story' ? addMilliseconds(now, STORY_LIFETIME_HOURS * HOUR_MS) : null;
  await markPostReady(transaction, postId, now, expiresAt);
  if (kind !== 'story') await insertFeedEntry(transaction, postId);
  await announcePostChange(context, transaction, { ...post, status: 'ready' });
  const source = { postId, postAuthorId: authorId, commentId: null, authorId };
  await announceText(context, transaction, source, caption);
}

/** Publishes a waiting post when all its media is ready, and fails it when any item has failed. */
async function applyMediaStatuses(
  context: ServerContext,
  transaction: Transaction,
  postId: string,
): Promise<void> {
  const post = await lockPost(transaction, postId);
  if (post?.status !== 'uploading') return;

  const { isReady, failureCode } = await getMediaProgress(transaction, post.mediaIds);
  if (failureCode) {
    await markPostFailed(transaction, postId, failureCode);
    await announcePostChange(context, transaction, { ...post, status: 'failed' });
  } else if (isReady) {
    await publishPost(context, transaction, post);
  }
}

export async function handleMediaProcessed(
  context: ServerContext,
  transaction: Transaction,
  mediaId: string,
): Promise<void> {
  const postId = await findPostIdAwaitingMedia(transaction, mediaId);
  if (postId) await applyMediaStatuses(context, transaction, postId);
}

/** A repeated id returns the stored post, even a deleted one, and only to its author. */
export function createPost(
  context: ServerContext,
  authorId: string,
  newPost: NewPost,
): Promise<Post> {
  const { id: postId, kind, mediaIds } = newPost;
  return context.db.runTransaction(async transaction => {
    const now = context.clock.now();
    if (await insertPost(transaction, authorId, newPost, now)) {
      await attachMedia(transaction, { ownerId: authorId, mediaIds, purpose: kind });
      await applyMediaStatuses(context, transaction, postId);
    }
    const [row] = await listPostRows(transaction, authorId, [postId], now);
    if (row?.authorId !== authorId) throw new AppError('post_id_taken');
    return toPost(context, row);
  });
}
