import { reportRoutes } from '@afterglow/contract/moderation';
import type { ServerContext } from '../../context';
import { handleRoute, type RouteHandler } from '../../http';
import { listOwnReports } from './reports.queries';
import { createReport } from './reports.service';

export function createReportRoutes(context: ServerContext): RouteHandler[] {
  return [
    handleRoute(reportRoutes.createReport, ({ userId, body }) =>
      createReport(context, userId, body),
    ),
    handleRoute(reportRoutes.listOwnReports, ({ userId, query }) =>
      listOwnReports(context.db, userId, query),
    ),
  ];
}
