import type { Page } from '@afterglow/contract/core';
import { getLiveTopic, type LiveListQuery, type LiveSession } from '@afterglow/contract/live';
import type { ServerContext } from '../../context';
import { buildPage, mapPage, sql, type Queryable, type Sql } from '../../db';
import { AppError } from '../../errors';
import { toUserSummary } from '../accounts';
import {
  findSession,
  findVisibleSession,
  listSessions,
  type LiveSessionRow,
} from './sessions.queries';

function toLiveSession(context: ServerContext, row: LiveSessionRow): LiveSession {
  return { ...row, host: toUserSummary(context, row.host), roomName: getLiveTopic(row.id) };
}

/** A null `viewerId` is a visitor who is not signed in. */
export async function getVisibleLive(
  context: ServerContext,
  viewerId: string | null,
  sessionId: string,
): Promise<LiveSession> {
  const row = await findVisibleSession(context.db, viewerId, sessionId);
  if (!row) throw new AppError('not_found');
  return toLiveSession(context, row);
}

/** Applies no visibility rule. */
export async function getLive(
  context: ServerContext,
  db: Queryable,
  sessionId: string,
): Promise<LiveSession> {
  const row = await findSession(db, sessionId);
  if (!row) throw new AppError('not_found');
  return toLiveSession(context, row);
}

async function listLivesFrom(
  context: ServerContext,
  source: Sql,
  query: LiveListQuery,
): Promise<Page<LiveSession>> {
  const rows = await listSessions(context.db, source, query);
  const page = buildPage(rows, query.limit, row => [row.startedAt ?? row.scheduledAt, row.id]);
  return mapPage(page, row => toLiveSession(context, row));
}

export function listVisibleLives(
  context: ServerContext,
  viewerId: string,
  query: LiveListQuery,
): Promise<Page<LiveSession>> {
  return listLivesFrom(context, sql`visible_lives(${viewerId})`, query);
}

/** Applies no visibility rule. */
export function listLives(
  context: ServerContext,
  query: LiveListQuery,
): Promise<Page<LiveSession>> {
  return listLivesFrom(context, sql`live_sessions`, query);
}
