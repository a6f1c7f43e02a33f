import { z } from 'zod';
import { defineRoute, idSchema } from '../core';

export const MAX_CHECKED_ID_COUNT = 500;

const idListSchema = z.array(idSchema).max(MAX_CHECKED_ID_COUNT).default([]);
const contentIdsSchema = z.object({
  userIds: idListSchema,
  postIds: idListSchema,
  messageIds: idListSchema,
});
export type ContentIds = z.output<typeof contentIdsSchema>;

export const contentCheckRoutes = {
  checkContent: defineRoute({
    method: 'post',
    path: '/content/check',
    summary: 'Return those of the given users, posts and messages that a cache must drop',
    access: 'member',
    body: contentIdsSchema,
    response: contentIdsSchema,
  }),
};
