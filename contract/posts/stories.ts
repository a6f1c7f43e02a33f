import { z } from 'zod';
import { userSummarySchema } from '../accounts';
import {
  createPageSchema,
  defineRoute,
  idParamsSchema,
  pageQuerySchema,
  timestampSchema,
} from '../core';
import { postSchema } from './post';

export const STORY_LIFETIME_HOURS = 24;

export const storySchema = postSchema.extend({
  isSeen: z.boolean(),
  isExpired: z.boolean(),
  /** Null unless the viewer is the author. */
  viewCount: z.int().nullable(),
});
export type Story = z.output<typeof storySchema>;

export const storyRailEntrySchema = z.object({
  author: userSummarySchema,
  storyCount: z.int(),
  hasUnseen: z.boolean(),
  /** When the author's newest story expires. */
  expiresAt: timestampSchema,
});
export type StoryRailEntry = z.output<typeof storyRailEntrySchema>;

export const storyViewerSchema = userSummarySchema.extend({ viewedAt: timestampSchema });
export type StoryViewer = z.output<typeof storyViewerSchema>;

const storyPageSchema = createPageSchema(storySchema);

export const storyRoutes = {
  getStoryRail: defineRoute({
    method: 'get',
    path: '/stories',
    summary: 'List authors with unexpired stories: the viewer, then unseen, then newest first',
    access: 'member',
    query: pageQuerySchema,
    response: createPageSchema(storyRailEntrySchema),
  }),
  listUserStories: defineRoute({
    method: 'get',
    path: '/users/:id/stories',
    summary: 'List the unexpired stories of a user, newest first',
    access: 'member',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: storyPageSchema,
  }),
  listArchivedStories: defineRoute({
    method: 'get',
    path: '/me/stories/archive',
    summary: 'List own stories that expired or are not published, newest first',
    access: 'member',
    query: pageQuerySchema,
    response: storyPageSchema,
  }),
  getStory: defineRoute({
    method: 'get',
    path: '/stories/:id',
    summary: 'Get a story; its author also gets it after it has expired',
    access: 'member',
    params: idParamsSchema,
    response: storySchema,
  }),
  viewStory: defineRoute({
    method: 'put',
    path: '/stories/:id/view',
    summary: 'Record a view of a story',
    access: 'member',
    params: idParamsSchema,
  }),
  listStoryViewers: defineRoute({
    method: 'get',
    path: '/stories/:id/viewers',
    summary: 'List the viewers of an own story, newest first',
    access: 'member',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(storyViewerSchema),
  }),
};
