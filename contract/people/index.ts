import { z } from 'zod';
import { handleSchema, userSummarySchema } from '../accounts';
import {
  createPageSchema,
  defineRoute,
  idParamsSchema,
  interestSchema,
  pageQuerySchema,
  timestampSchema,
  type ErrorDefinitions,
} from '../core';

/** The state of the viewer's follow of another user. */
export const followStateSchema = z.enum(['none', 'requested', 'active']);
export type FollowState = z.output<typeof followStateSchema>;

/** A user with their relationship to the viewer. */
export const personSchema = userSummarySchema.extend({
  isPrivate: z.boolean(),
  followState: followStateSchema,
  followsViewer: z.boolean(),
});
export type Person = z.output<typeof personSchema>;

export const profileSchema = personSchema.extend({
  bio: z.string(),
  interests: z.array(interestSchema),
  postCount: z.int(),
  followerCount: z.int(),
  followingCount: z.int(),
  /** False for a private account that the viewer does not follow. */
  canViewContent: z.boolean(),
  canMessage: z.boolean(),
  /** The user has a pending request to follow the viewer. */
  hasRequestedViewer: z.boolean(),
  createdAt: timestampSchema,
});
export type Profile = z.output<typeof profileSchema>;

const personPageSchema = createPageSchema(personSchema);

export const peopleRoutes = {
  getProfile: defineRoute({
    method: 'get',
    path: '/users/:id',
    summary: 'Get a profile',
    access: 'member',
    params: idParamsSchema,
    response: profileSchema,
  }),
  getProfileByHandle: defineRoute({
    method: 'get',
    path: '/profiles/:handle',
    summary: 'Get a profile by handle, dropping trailing dots until a handle matches',
    access: 'member',
    params: z.object({ handle: handleSchema }),
    response: profileSchema,
  }),
  followUser: defineRoute({
    method: 'put',
    path: '/users/:id/follow',
    summary: 'Follow a user, or request to follow a private account',
    access: 'member',
    params: idParamsSchema,
    response: z.object({ state: followStateSchema.exclude(['none']) }),
  }),
  unfollowUser: defineRoute({
    method: 'delete',
    path: '/users/:id/follow',
    summary: 'Unfollow a user or withdraw a follow request',
    access: 'member',
    params: idParamsSchema,
  }),
  listFollowers: defineRoute({
    method: 'get',
    path: '/users/:id/followers',
    summary: 'List the followers of a user, newest first',
    access: 'member',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: personPageSchema,
  }),
  listFollowing: defineRoute({
    method: 'get',
    path: '/users/:id/following',
    summary: 'List the accounts that a user follows, newest first',
    access: 'member',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: personPageSchema,
  }),
  removeFollower: defineRoute({
    method: 'delete',
    path: '/me/followers/:id',
    summary: 'Remove a follower',
    access: 'member',
    params: idParamsSchema,
  }),
  listFollowRequests: defineRoute({
    method: 'get',
    path: '/me/follow-requests',
    summary: 'List pending follow requests, newest first',
    access: 'member',
    query: pageQuerySchema,
    response: personPageSchema,
  }),
  acceptFollowRequest: defineRoute({
    method: 'put',
    path: '/me/follow-requests/:id',
    summary: 'Accept the follow request of a user',
    access: 'member',
    params: idParamsSchema,
  }),
  declineFollowRequest: defineRoute({
    method: 'delete',
    path: '/me/follow-requests/:id',
    summary: 'Decline the follow request of a user',
    access: 'member',
    params: idParamsSchema,
  }),
  blockUser: defineRoute({
    method: 'put',
    path: '/users/:id/block',
    summary: 'Block a user and remove follows in both directions',
    access: 'member',
    params: idParamsSchema,
  }),
  unblockUser: defineRoute({
    method: 'delete',
    path: '/users/:id/block',
    summary: 'Unblock a user',
    access: 'member',
    params: idParamsSchema,
  }),
  listBlockedUsers: defineRoute({
    method: 'get',
    path: '/me/blocks',
    summary: 'List blocked users, newest first',
    access: 'member',
    query: pageQuerySchema,
    response: createPageSchema(userSummarySchema),
  }),
};

export const peopleErrors = {
  cannot_follow_self: { status: 400, message: 'A user cannot follow their own account.' },
  cannot_block_self: { status: 400, message: 'A user cannot block their own account.' },
} as const satisfies ErrorDefinitions;

/** Events on the `user:<id>` channel. */
export interface PeopleUserEvents {
  /** A follow or a block that involves the recipient changed. It names nobody, to conceal blocks. */
  'relationships:changed': Record<string, never>;
}
