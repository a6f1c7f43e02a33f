import { peopleRoutes } from '@afterglow/contract/people';
import type { ServerContext } from '../../context';
import { handleRoute, type RouteHandler } from '../../http';
import { blockUser, listBlockedUsers, unblockUser } from './blocks.service';
import { acceptFollowRequest, followUser, listFollows, removeFollow } from './follows.service';
import { getProfile, getProfileByHandle } from './profiles.service';

export function createPeopleRoutes(context: ServerContext): RouteHandler[] {
  return [
    handleRoute(peopleRoutes.getProfile, ({ userId, params }) =>
      getProfile(context, userId, params.id),
    ),
    handleRoute(peopleRoutes.getProfileByHandle, ({ userId, params }) =>
      getProfileByHandle(context, userId, params.handle),
    ),

    handleRoute(peopleRoutes.followUser, ({ userId, params }) =>
      followUser(context, { followerId: userId, followeeId: params.id }),
    ),
    handleRoute(peopleRoutes.unfollowUser, ({ userId, params }) =>
      removeFollow(context, { followerId: userId, followeeId: params.id }, ['active', 'requested']),
    ),
    handleRoute(peopleRoutes.removeFollower, ({ userId, params }) =>
      removeFollow(context, { followerId: params.id, followeeId: userId }, ['active']),
    ),
    handleRoute(peopleRoutes.listFollowers, ({ userId, params, query }) =>
      listFollows(context, { ...query, list: 'followers', ownerId: params.id, viewerId: userId }),
    ),
    handleRoute(peopleRoutes.listFollowing, ({ userId, params, query }) =>
      listFollows(context, { ...query, list: 'following', ownerId: params.id, viewerId: userId }),
    ),

    handleRoute(peopleRoutes.listFollowRequests, ({ userId, query }) =>
      listFollows(context, { ...query, list: 'requests', ownerId: userId, viewerId: userId }),
    ),
    handleRoute(peopleRoutes.acceptFollowRequest, ({ userId, params }) =>
      acceptFollowRequest(context, { followerId: params.id, followeeId: userId }),
    ),
    handleRoute(peopleRoutes.declineFollowRequest, ({ userId, params }) =>
      removeFollow(context, { followerId: params.id, followeeId: userId }, ['requested']),
    ),

    handleRoute(peopleRoutes.blockUser, ({ userId, params }) =>
      blockUser(context, { blockerId: userId, blockedId: params.id }),
    ),
    handleRoute(peopleRoutes.unblockUser, ({ userId, params }) =>
      unblockUser(context, { blockerId: userId, blockedId: params.id }),
    ),
    handleRoute(peopleRoutes.listBlockedUsers, ({ userId, query }) =>
      listBlockedUsers(context, userId, query),
    ),
  ];
}
