import { z } from 'zod';
import {
  createPageSchema,
  defineRoute,
  idParamsSchema,
  interestSchema,
  pageQuerySchema,
} from '../core';
import { normalizeTag, normalizeText } from '../text';
import { postKindSchema, postSchema } from './post';

/** The strongest signal that placed a post in For you. */
export const feedReasonSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('following') }),
  z.object({ type: z.literal('interests'), interests: z.array(interestSchema) }),
  z.object({ type: z.literal('popular') }),
  z.object({ type: z.literal('explore') }),
]);
export type FeedReason = z.output<typeof feedReasonSchema>;

export const rankedPostSchema = postSchema.extend({ reason: feedReasonSchema });
export type RankedPost = z.output<typeof rankedPostSchema>;

/** The kinds that appear in feeds, on profiles and on tag pages. */
export const listedPostKindSchema = postKindSchema.exclude(['story']);
export type ListedPostKind = z.output<typeof listedPostKindSchema>;

const tagParamsSchema = z.object({
  tag: z
    .string()
    .overwrite(tag => normalizeTag(normalizeText(tag)))
    .min(1)
    .max(2000),
});
const postPageSchema = createPageSchema(postSchema);
const rankedPostPageSchema = createPageSchema(rankedPostSchema);

export const feedRoutes = {
  getFollowingFeed: defineRoute({
    method: 'get',
    path: '/feed/following',
    summary: 'List own posts and those of followed accounts, newest first',
    access: 'member',
    query: pageQuerySchema,
    response: postPageSchema,
  }),
  getForYouFeed: defineRoute({
    method: 'get',
    path: '/feed/for-you',
    summary: 'List the visible posts of other users, ranked for the viewer',
    access: 'member',
    query: pageQuerySchema,
    response: rankedPostPageSchema,
  }),
  getReelsFeed: defineRoute({
    method: 'get',
    path: '/feed/reels',
    summary: 'List the reels of For you',
    access: 'member',
    query: pageQuerySchema,
    response: rankedPostPageSchema,
  }),
  listUserPosts: defineRoute({
    method: 'get',
    path: '/users/:id/posts',
    summary: 'List the posts of a user, newest first; authors also get their unpublished posts',
    access: 'member',
    params: idParamsSchema,
    query: pageQuerySchema.extend({ kind: listedPostKindSchema.optional() }),
    response: postPageSchema,
  }),
  getTag: defineRoute({
    method: 'get',
    path: '/tags/:tag',
    summary: 'Count the visible posts that have a tag',
    access: 'member',
    params: tagParamsSchema,
    response: z.object({ name: z.string(), postCount: z.int() }),
  }),
  listTagPosts: defineRoute({
    method: 'get',
    path: '/tags/:tag/posts',
    summary: 'List the posts that have a tag, newest first',
    access: 'member',
    params: tagParamsSchema,
    query: pageQuerySchema,
    response: postPageSchema,
  }),
};
