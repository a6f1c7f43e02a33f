import { consoleRoutes } from '@afterglow/contract/moderation';
import type { ServerContext } from '../../context';
import { handleRoute, type RouteHandler } from '../../http';
import { listFlaggedRefunds } from '../coins';
import { listLives } from '../live';
import { listAuditEntries } from './audit.queries';
import { decideCase } from './decisions.service';
import { listFilterWords } from './filterWords.queries';
import { addFilterWords, removeFilterWord } from './filterWords.service';
import { searchHubListings } from './hubs.queries';
import { getLiveActivity, watchLive } from './lives.service';
import { getMemberRecord, reinstateMember, searchMembers, suspendMember } from './members.service';
import { getBadgeCounts, getOverview } from './overview.queries';
import { getCaseDetail, listCases, listMemberCases } from './queue.service';
import { reviewRefund } from './refunds.service';
import { removeTarget, restoreTarget } from './removals.service';
import { runStaffAction } from './staffAction';

function createReadRoutes(context: ServerContext): RouteHandler[] {
  const { db, clock } = context;
  return [
    handleRoute(consoleRoutes.getBadgeCounts, ({ userId }) => getBadgeCounts(db, userId)),
    handleRoute(consoleRoutes.getOverview, ({ query }) =>
      getOverview(db, query.dayCount, clock.now()),
    ),
    handleRoute(consoleRoutes.listCases, ({ userId, query }) => listCases(context, userId, query)),
    handleRoute(consoleRoutes.getCase, ({ userId, params }) =>
      getCaseDetail(context, userId, params.id),
    ),
    handleRoute(consoleRoutes.searchMembers, ({ query }) => searchMembers(context, query)),
    handleRoute(consoleRoutes.getMemberRecord, ({ params }) => getMemberRecord(context, params.id)),
    handleRoute(consoleRoutes.listMemberCases, ({ userId, params, query }) =>
      listMemberCases(context, userId, params.id, query),
    ),
    handleRoute(consoleRoutes.searchHubs, ({ query }) => searchHubListings(context, query)),
    handleRoute(consoleRoutes.listRunningLives, ({ query }) =>
      listLives(context, { ...query, state: 'live' }),
    ),
    handleRoute(consoleRoutes.getLiveActivity, ({ params }) => getLiveActivity(context, params.id)),
    handleRoute(consoleRoutes.listFlaggedRefunds, ({ query }) =>
      listFlaggedRefunds(context, query),
    ),
    handleRoute(consoleRoutes.listFilterWords, async () => ({
      items: await listFilterWords(db),
      nextCursor: null,
    })),
    handleRoute(consoleRoutes.listAuditEntries, ({ query }) => listAuditEntries(db, query)),
  ];
}

function createActionRoutes(context: ServerContext): RouteHandler[] {
  return [
    handleRoute(consoleRoutes.decideCase, ({ userId, params, body }) =>
      runStaffAction(context, userId, action => decideCase(action, params.id, body)),
    ),
    handleRoute(consoleRoutes.removeTarget, ({ userId, params, body }) =>
      runStaffAction(context, userId, action => removeTarget(action, params, body)),
    ),
    handleRoute(consoleRoutes.restoreTarget, ({ userId, params }) =>
      runStaffAction(context, userId, action => restoreTarget(action, params)),
    ),
    handleRoute(consoleRoutes.suspendMember, ({ userId, params, body }) =>
      runStaffAction(context, userId, action => suspendMember(action, params.id, body)),
    ),
    handleRoute(consoleRoutes.reinstateMember, ({ userId, params }) =>
      runStaffAction(context, userId, action => reinstateMember(action, params.id)),
    ),
    handleRoute(consoleRoutes.watchLive, ({ userId, sessionId, params }) =>
      watchLive(context, { userId, sessionId }, params.id),
    ),
    handleRoute(consoleRoutes.reviewRefund, ({ userId, params }) =>
      runStaffAction(context, userId, action => reviewRefund(action, params.id)),
    ),
    handleRoute(consoleRoutes.addFilterWords, async ({ userId, body }) => ({
      addedCount: await runStaffAction(context, userId, action =>
        addFilterWords(action, body.words),
      ),
    })),
    handleRoute(consoleRoutes.removeFilterWord, ({ userId, params }) =>
      runStaffAction(context, userId, action => removeFilterWord(action, params.id)),
    ),
  ];
}

export function createConsoleRoutes(context: ServerContext): RouteHandler[] {
  return [...createReadRoutes(context), ...createActionRoutes(context)];
}
