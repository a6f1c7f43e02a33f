import { hubRoutes } from '@afterglow/contract/hubs';
import type { ServerContext } from '../../context';
import { handleRoute, type RouteHandler } from '../../http';
import { listSuggestedHubs, searchHubs } from './discovery.queries';
import { createHub, deleteHub, getHub, listJoinedHubs, updateHub } from './hubs.service';
import {
  banMember,
  listBannedUsers,
  listHubMembers,
  setMemberRole,
  unbanMember,
  type MemberAction,
} from './members.service';
import { joinHub, leaveHub } from './membership.service';

function toMemberAction(actorId: string, params: { id: string; userId: string }): MemberAction {
  return { actorId, hubId: params.id, targetId: params.userId };
}

export function createHubRoutes(context: ServerContext): RouteHandler[] {
  const { db } = context;
  return [
    handleRoute(hubRoutes.createHub, ({ userId, body }) =>
      createHub(context, userId, { description: '', rules: '', ...body }),
    ),
    handleRoute(hubRoutes.searchHubs, ({ userId, query }) => searchHubs(context, userId, query)),
    handleRoute(hubRoutes.listSuggestedHubs, ({ userId, query }) =>
      listSuggestedHubs(db, userId, query.limit),
    ),
    handleRoute(hubRoutes.listJoinedHubs, ({ userId }) => listJoinedHubs(context, userId)),
    handleRoute(hubRoutes.getHub, ({ userId, params }) => getHub(db, userId, params.id)),
    handleRoute(hubRoutes.updateHub, ({ userId, params, body }) =>
      updateHub(context, userId, params.id, body),
    ),
    handleRoute(hubRoutes.deleteHub, ({ userId, params }) => deleteHub(context, userId, params.id)),
    handleRoute(hubRoutes.joinHub, async ({ userId, params }) => {
      await joinHub(context, userId, params.id);
      return getHub(db, userId, params.id);
    }),
    handleRoute(hubRoutes.leaveHub, ({ userId, params }) => leaveHub(context, userId, params.id)),
    handleRoute(hubRoutes.listHubMembers, ({ userId, params, query }) =>
      listHubMembers(context, userId, params.id, query),
    ),
    handleRoute(hubRoutes.setHubMemberRole, ({ userId, params, body }) =>
      setMemberRole(context, toMemberAction(userId, params), body.role),
    ),
    handleRoute(hubRoutes.banHubMember, ({ userId, params }) =>
      banMember(context, toMemberAction(userId, params)),
    ),
    handleRoute(hubRoutes.unbanHubMember, ({ userId, params }) =>
      unbanMember(context, toMemberAction(userId, params)),
    ),
    handleRoute(hubRoutes.listHubBans, ({ userId, params, query }) =>
      listBannedUsers(context, userId, params.id, query),
    ),
  ];
}
