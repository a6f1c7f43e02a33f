import { z } from 'zod';
import { userSummarySchema } from '../accounts';
import { memberRoleSchema } from '../chat';
import {
  createPageSchema,
  defineRoute,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  topicSchema,
  type ErrorDefinitions,
} from '../core';
import { searchTextSchema } from '../text';
import {
  hubFieldsSchema,
  hubMemberSchema,
  hubSchema,
  joinedHubSchema,
  MAX_JOINED_HUB_COUNT,
} from './records';

const memberParamsSchema = idParamsSchema.extend({ userId: idSchema });

const hubQuerySchema = pageQuerySchema.extend({
  q: searchTextSchema.optional(),
  topic: topicSchema.optional(),
});
export type HubQuery = z.output<typeof hubQuerySchema>;

export const hubRoutes = {
  createHub: defineRoute({
    method: 'post',
    path: '/hubs',
    summary: 'Create a hub',
    access: 'member',
    body: hubFieldsSchema.partial({ description: true, rules: true }),
    response: hubSchema,
  }),
  searchHubs: defineRoute({
    method: 'get',
    path: '/hubs',
    summary: 'List hubs by text or topic, best match and then largest first',
    access: 'member',
    query: hubQuerySchema,
    response: createPageSchema(hubSchema),
  }),
  listSuggestedHubs: defineRoute({
    method: 'get',
    path: '/me/suggested-hubs',
    summary: 'List hubs that the user has not joined, ranked by shared interests',
    access: 'member',
    query: pageQuerySchema.pick({ limit: true }),
    response: createPageSchema(hubSchema),
  }),
  listJoinedHubs: defineRoute({
    method: 'get',
    path: '/me/hubs',
    summary: 'List all joined hubs with their last message and unread count',
    access: 'member',
    response: createPageSchema(joinedHubSchema),
  }),
  getHub: defineRoute({
    method: 'get',
    path: '/hubs/:id',
    summary: 'Get a hub, also before joining it',
    access: 'member',
    params: idParamsSchema,
    response: hubSchema,
  }),
  updateHub: defineRoute({
    method: 'patch',
    path: '/hubs/:id',
    summary: 'Edit a hub, as its owner',
    access: 'member',
    params: idParamsSchema,
    body: hubFieldsSchema.partial(),
    response: hubSchema,
  }),
  deleteHub: defineRoute({
    method: 'delete',
    path: '/hubs/:id',
    summary: 'Delete a hub and its messages, as its owner',
    access: 'member',
    params: idParamsSchema,
  }),
  joinHub: defineRoute({
    method: 'put',
    path: '/hubs/:id/membership',
    summary: 'Join a hub',
    access: 'member',
    params: idParamsSchema,
    response: hubSchema,
  }),
  leaveHub: defineRoute({
    method: 'delete',
    path: '/hubs/:id/membership',
    summary: 'Leave a hub. An owner is succeeded, and an empty hub is deleted',
    access: 'member',
    params: idParamsSchema,
  }),
  listHubMembers: defineRoute({
    method: 'get',
    path: '/hubs/:id/members',
    summary: 'List members by role, longest-standing first',
    access: 'member',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(hubMemberSchema),
  }),
  setHubMemberRole: defineRoute({
    method: 'put',
    path: '/hubs/:id/members/:userId/role',
    summary: 'Promote or demote a member, or hand the hub over, as its owner',
    access: 'member',
    params: memberParamsSchema,
    body: z.object({ role: memberRoleSchema }),
  }),
  banHubMember: defineRoute({
    method: 'put',
    path: '/hubs/:id/bans/:userId',
    summary: 'Remove a member with a lower role and keep them from rejoining',
    access: 'member',
    params: memberParamsSchema,
  }),
  unbanHubMember: defineRoute({
    method: 'delete',
    path: '/hubs/:id/bans/:userId',
    summary: 'Allow a removed member to rejoin',
    access: 'member',
    params: memberParamsSchema,
  }),
  listHubBans: defineRoute({
    method: 'get',
    path: '/hubs/:id/bans',
    summary: 'List removed members, newest first, as a moderator',
    access: 'member',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(userSummarySchema),
  }),
};

export const hubErrors = {
  banned_from_hub: { status: 403, message: 'A moderator removed this user from the hub.' },
  hub_name_taken: { status: 409, message: 'Another hub already has this name.' },
  hub_limit_reached: {
    status: 409,
    message: `A user can be a member of at most ${MAX_JOINED_HUB_COUNT} hubs.`,
  },
} as const satisfies ErrorDefinitions;
