import { z } from 'zod';
import { userSummarySchema } from '../accounts';
import {
  createPageSchema,
  defineRoute,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from '../core';
import { personSchema } from '../people';
import { createTextSchema } from '../text';

export const MAX_COMMENT_CHARACTERS = 500;

export const commentSchema = z.object({
  id: idSchema,
  postId: idSchema,
  authorId: idSchema,
  author: userSummarySchema,
  text: z.string(),
  /** Set on a comment that moderation has hidden, which only its author receives. */
  hiddenReason: z.string().nullable(),
  createdAt: timestampSchema,
});
export type Comment = z.output<typeof commentSchema>;

export const commentTextSchema = createTextSchema({ maxCharacters: MAX_COMMENT_CHARACTERS });
export const newCommentSchema = z.object({ id: idSchema, text: commentTextSchema });
export type NewComment = z.output<typeof newCommentSchema>;

export const engagementRoutes = {
  likePost: defineRoute({
    method: 'put',
    path: '/posts/:id/like',
    summary: 'Like a post',
    access: 'member',
    params: idParamsSchema,
  }),
  unlikePost: defineRoute({
    method: 'delete',
    path: '/posts/:id/like',
    summary: 'Withdraw a like',
    access: 'member',
    params: idParamsSchema,
  }),
  listLikers: defineRoute({
    method: 'get',
    path: '/posts/:id/likes',
    summary: 'List the users who like a post, newest first',
    access: 'member',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(personSchema),
  }),
  createComment: defineRoute({
    method: 'post',
    path: '/posts/:id/comments',
    summary: 'Comment on a post',
    access: 'member',
    params: idParamsSchema,
    body: newCommentSchema,
    response: commentSchema,
  }),
  listComments: defineRoute({
    method: 'get',
    path: '/posts/:id/comments',
    summary: 'List the comments on a post, newest first',
    access: 'member',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(commentSchema),
  }),
  deleteComment: defineRoute({
    method: 'delete',
    path: '/comments/:id',
    summary: 'Delete an own comment, or a comment on an own post',
    access: 'member',
    params: idParamsSchema,
  }),
};
