import type { PageQuery } from '@afterglow/contract/core';
import type { Participation } from '@afterglow/contract/live';
import { HOST_SEAT } from '@afterglow/contract/streaming';
import {
  buildAfterCursorCondition,
  buildBeforeCursorCondition,
  emptySql,
  sql,
  type Queryable,
  type Sql,
} from '../../db';
import { selectUserSummary, type UserSummaryRow } from '../accounts';
import { selectJoinableLive, type ParticipantKey } from './access.queries';

interface ViewerRow {
  user: UserSummaryRow;
  participation: Participation;
  sortedAt: string;
}

interface SpeakerRow {
  user: UserSummaryRow;
  seat: number;
  isSelfMuted: boolean;
  isMutedByHost: boolean;
}

/** An empty filter matches the participants of every running session. */
export interface ParticipantFilter {
  sessionId?: string;
  userIds?: string[];
}

const PARTICIPATION = sql`json_build_object(
  'seat', seat, 'isHandRaised', hand_raised_at IS NOT NULL, 'isInvited', is_invited,
  'isMutedByHost', is_muted_by_host, 'isCommentMuted', is_comment_muted) AS participation`;
const USER = sql`${selectUserSummary(sql`account`)} AS "user"`;
const OFF_STAGE = sql`seat = NULL, hand_raised_at = NULL, is_invited = false,
  is_self_muted = false, is_muted_by_host = false`;

const FLAG_COLUMNS = {
  isInvited: sql`is_invited`,
  isSelfMuted: sql`is_self_muted`,
  isMutedByHost: sql`is_muted_by_host`,
  isCommentMuted: sql`is_comment_muted`,
};

export async function admitParticipant(
  db: Queryable,
  { sessionId, userId }: ParticipantKey,
  joinedAt: Date,
): Promise<void> {
  await db.execute(sql`
    INSERT INTO live_participants AS participant (session_id, user_id, joined_at)
    VALUES (${sessionId}, ${userId}, ${joinedAt})
    ON CONFLICT (session_id, user_id) DO UPDATE SET is_admitted = true
    WHERE NOT participant.is_admitted`);
}

export function listParticipations(
  db: Queryable,
  sessionId: string,
  userIds: string[],
): Promise<{ userId: string; participation: Participation }[]> {
  return db.queryRows(sql`
    SELECT user_id, ${PARTICIPATION} FROM live_participants
    WHERE session_id = ${sessionId} AND user_id = ANY(${userIds}) AND is_admitted`);
}

async function updateParticipant(
  db: Queryable,
  { sessionId, userId }: ParticipantKey,
  assignments: Sql,
): Promise<void> {
  await db.execute(sql`
    UPDATE live_participants SET ${assignments}
    WHERE session_id = ${sessionId} AND user_id = ${userId}`);
}

export function updateFlag(
  db: Queryable,
  participant: ParticipantKey,
  flag: keyof typeof FLAG_COLUMNS,
  value: boolean,
): Promise<void> {
  return updateParticipant(db, participant, sql`${FLAG_COLUMNS[flag]} = ${value}`);
}

export function updateHandRaisedAt(
  db: Queryable,
  participant: ParticipantKey,
  raisedAt: Date | null,
): Promise<void> {
  return updateParticipant(db, participant, sql`hand_raised_at = ${raisedAt}`);
}

export function assignSeat(
  db: Queryable,
  participant: ParticipantKey,
  seat: number,
): Promise<void> {
  const assignments = sql`seat = ${seat}, hand_raised_at = NULL, is_invited = false`;
  return updateParticipant(db, participant, assignments);
}

export function clearStageStatus(db: Queryable, participant: ParticipantKey): Promise<void> {
  return updateParticipant(db, participant, OFF_STAGE);
}

export async function markRemoved(
  db: Queryable,
  { sessionId, userId }: ParticipantKey,
  now: Date,
): Promise<void> {
  await db.execute(sql`
    INSERT INTO live_participants (session_id, user_id, joined_at, is_removed, is_admitted)
    VALUES (${sessionId}, ${userId}, ${now}, true, false)
    ON CONFLICT (session_id, user_id)
    DO UPDATE SET is_removed = true, is_admitted = false, ${OFF_STAGE}`);
}

/** Returns the admitted participants within the filter who may no longer take part. */
export function revokeLostAdmissions(
  db: Queryable,
  { sessionId, userIds }: ParticipantFilter,
): Promise<ParticipantKey[]> {
  return db.queryRows(sql`
    UPDATE live_participants AS participant SET is_admitted = false, ${OFF_STAGE}
    WHERE is_admitted
      ${sessionId ? sql`AND session_id = ${sessionId}` : emptySql}
      ${userIds ? sql`AND user_id = ANY(${userIds})` : emptySql}
      AND NOT EXISTS (${selectJoinableLive(sql`participant.session_id`, sql`participant.user_id`)})
    RETURNING session_id, user_id`);
}

export function clearStageStatusOfDisconnected(
  db: Queryable,
  cutoff: Date,
): Promise<ParticipantKey[]> {
  return db.queryRows(sql`
    UPDATE live_participants SET ${OFF_STAGE}
    WHERE (seat > ${HOST_SEAT} OR hand_raised_at IS NOT NULL)
      AND NOT is_connected AND disconnected_at < ${cutoff}
    RETURNING session_id, user_id`);
}

export function listSpeakerRows(db: Queryable, sessionId: string): Promise<SpeakerRow[]> {
  return db.queryRows(sql`
    SELECT ${USER}, seat, is_self_muted, is_muted_by_host
    FROM live_participants JOIN users AS account ON account.id = user_id
    WHERE session_id = ${sessionId} AND seat IS NOT NULL ORDER BY seat`);
}

export function listFirstRaisedHandRows(
  db: Queryable,
  sessionId: string,
  limit: number,
): Promise<{ user: UserSummaryRow; totalCount: number }[]> {
  return db.queryRows(sql`
    SELECT ${USER}, total_count FROM (
      SELECT user_id, hand_raised_at, count(*) OVER () AS total_count FROM live_participants
      WHERE session_id = ${sessionId} AND hand_raised_at IS NOT NULL
      ORDER BY hand_raised_at, user_id LIMIT ${limit}) AS hand
    JOIN users AS account ON account.id = user_id
    ORDER BY hand_raised_at, user_id`);
}

export function listViewerRows(
  db: Queryable,
  { sessionId, userId }: ParticipantKey,
  { cursor, limit }: PageQuery,
): Promise<ViewerRow[]> {
  return db.queryRows(sql`
    SELECT ${USER}, ${PARTICIPATION}, joined_at AS sorted_at
    FROM live_participants JOIN visible_users(${userId}) AS account ON account.id = user_id
    WHERE session_id = ${sessionId} AND is_connected AND seat IS DISTINCT FROM ${HOST_SEAT}
      AND ${buildBeforeCursorCondition(sql`joined_at, user_id`, cursor)}
    ORDER BY joined_at DESC, user_id DESC LIMIT ${limit + 1}`);
}

export function listRaisedHandRows(
  db: Queryable,
  { sessionId, userId }: ParticipantKey,
  { cursor, limit }: PageQuery,
): Promise<ViewerRow[]> {
  return db.queryRows(sql`
    SELECT ${USER}, ${PARTICIPATION}, hand_raised_at AS sorted_at
    FROM live_participants JOIN visible_users(${userId}) AS account ON account.id = user_id
    WHERE session_id = ${sessionId} AND hand_raised_at IS NOT NULL
      AND ${buildAfterCursorCondition(sql`hand_raised_at, user_id`, cursor)}
    ORDER BY hand_raised_at, user_id LIMIT ${limit + 1}`);
}
