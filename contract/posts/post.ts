import { z } from 'zod';
import { userSummarySchema } from '../accounts';
import { defineRoute, idParamsSchema, idSchema, timestampSchema } from '../core';
import { mediaSchema } from '../media';
import { createTextSchema } from '../text';

export const MAX_CAPTION_CHARACTERS = 2200;
export const MAX_POST_MEDIA_COUNT = 10;

export const postKindSchema = z.enum(['reel', 'post', 'story', 'voice']);
export type PostKind = z.output<typeof postKindSchema>;

export const postVisibilitySchema = z.enum(['public', 'followers']);
export type PostVisibility = z.output<typeof postVisibilitySchema>;

export const postStatusSchema = z.enum(['uploading', 'ready', 'failed', 'hidden', 'deleted']);
export type PostStatus = z.output<typeof postStatusSchema>;

const captionSchema = createTextSchema({
  maxCharacters: MAX_CAPTION_CHARACTERS,
  allowEmpty: true,
});

/** Only its author receives a post whose status is not `ready`. */
export const postSchema = z.object({
  id: idSchema,
  authorId: idSchema,
  author: userSummarySchema,
  kind: postKindSchema,
  /** Empty unless the status is `ready`. */
  media: z.array(mediaSchema),
  mediaUrls: z.array(z.string()),
  /** The length of the longest video or recording. */
  durationSec: z.int().nullable(),
  caption: z.string(),
  tags: z.array(z.string()),
  visibility: postVisibilitySchema,
  status: postStatusSchema,
  /** The error code of the media item that could not be processed. */
  failureCode: z.string().nullable(),
  hiddenReason: z.string().nullable(),
  /** Counts exclude users whom the viewer may not see. */
  likeCount: z.int(),
  commentCount: z.int(),
  isLiked: z.boolean(),
  /** The time of publication once the status has been `ready`. */
  createdAt: timestampSchema,
  expiresAt: timestampSchema.nullable(),
});
export type Post = z.output<typeof postSchema>;

export const newPostSchema = z
  .object({
    id: idSchema,
    kind: postKindSchema,
    mediaIds: z
      .array(idSchema)
      .min(1)
      .max(MAX_POST_MEDIA_COUNT)
      .refine(ids => new Set(ids).size === ids.length, 'Expected distinct ids'),
    caption: captionSchema.default(''),
    /** Defaults to `followers` for a private account and to `public` otherwise. */
    visibility: postVisibilitySchema.optional(),
  })
  .refine(({ kind, mediaIds }) => kind === 'post' || mediaIds.length <= 1, {
    path: ['mediaIds'],
    message: 'Expected exactly one id unless kind is "post"',
  });
export type NewPost = z.output<typeof newPostSchema>;

export const postUpdateSchema = z
  .object({ caption: captionSchema, visibility: postVisibilitySchema })
  .partial();
export type PostUpdate = z.output<typeof postUpdateSchema>;

export const publishingRoutes = {
  createPost: defineRoute({
    method: 'post',
    path: '/posts',
    summary: 'Create a post, which is published as soon as all its media is ready',
    access: 'member',
    body: newPostSchema,
    response: postSchema,
  }),
  getPost: defineRoute({
    method: 'get',
    path: '/posts/:id',
    summary: 'Get a post',
    access: 'member',
    params: idParamsSchema,
    response: postSchema,
  }),
  updatePost: defineRoute({
    method: 'patch',
    path: '/posts/:id',
    summary: 'Edit the caption or visibility of an own post',
    access: 'member',
    params: idParamsSchema,
    body: postUpdateSchema,
    response: postSchema,
  }),
  deletePost: defineRoute({
    method: 'delete',
    path: '/posts/:id',
    summary: 'Delete an own post with its files, likes and comments',
    access: 'member',
    params: idParamsSchema,
  }),
};
