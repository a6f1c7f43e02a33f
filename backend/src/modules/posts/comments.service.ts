import type { Page, PageQuery } from '@afterglow/contract/core';
import type { Comment, NewComment } from '@afterglow/contract/posts';
import type { ServerContext } from '../../context';
import { mapPage } from '../../db';
import { AppError } from '../../errors';
import { toUserSummary } from '../accounts';
import {
  findOwnCommentRow,
  insertComment,
  listCommentRows,
  lockComment,
  markCommentDeleted,
  type CommentRow,
} from './comments.queries';
import { assertEngageablePost, lockEngageablePost } from './engagement.queries';
import { raiseEngagementLevel } from './listings.queries';
import { announceText } from './mentions.service';
import { commentCreatedEvent, commentDeletingEvent } from './posts.events';
import { createViewer } from './postView';

function toComment(context: ServerContext, row: CommentRow): Comment {
  return { ...row, authorId: row.author.id, author: toUserSummary(context, row.author) };
}

function storeComment(
  context: ServerContext,
  authorId: string,
  postId: string,
  newComment: NewComment,
): Promise<void> {
  return context.db.runTransaction(async transaction => {
    const viewer = createViewer(context, authorId);
    const { authorId: postAuthorId } = await lockEngageablePost(transaction, viewer, postId);
    if (!(await insertComment(transaction, viewer, postId, newComment))) return;

    const source = { postId, postAuthorId, commentId: newComment.id, authorId };
    await context.events.emit(transaction, commentCreatedEvent, source);
    await announceText(context, transaction, source, newComment.text);
    await raiseEngagementLevel(transaction, postId, context.clock.now());
  });
}

/** A repeated id returns the stored comment to its author, also after they lost access to the post. */
export async function createComment(
  context: ServerContext,
  authorId: string,
  postId: string,
  newComment: NewComment,
): Promise<Comment> {
  const existingRow = await findOwnCommentRow(context.db, authorId, newComment.id);
  if (existingRow) return toComment(context, existingRow);

  await storeComment(context, authorId, postId, newComment);
  const row = await findOwnCommentRow(context.db, authorId, newComment.id);
  if (!row) throw new AppError('comment_id_taken');
  return toComment(context, row);
}

export async function listComments(
  context: ServerContext,
  viewerId: string,
  postId: string,
  query: PageQuery,
): Promise<Page<Comment>> {
  await assertEngageablePost(context.db, createViewer(context, viewerId), postId);
  const page = await listCommentRows(context.db, viewerId, postId, query);
  return mapPage(page, row => toComment(context, row));
}

export function deleteComment(
  { db, events }: ServerContext,
  userId: string,
  commentId: string,
): Promise<void> {
  return db.runTransaction(async transaction => {
    const comment = await lockComment(transaction, commentId);
    if (!comment || (comment.authorId !== userId && comment.postAuthorId !== userId)) {
      throw new AppError('not_found');
    }
    const { isDeleted, ...reference } = comment;
    if (isDeleted) return;
    await events.emit(transaction, commentDeletingEvent, reference);
    await markCommentDeleted(transaction, commentId);
  });
}
