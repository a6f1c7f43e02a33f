import type { AiMessage, Mood } from '@afterglow/contract/companion';
import type { Page, PageQuery } from '@afterglow/contract/core';
import { z } from 'zod';
import {
  buildPage,
  decodeCursor,
  emptySql,
  mapPage,
  sql,
  type Queryable,
  type Sql,
} from '../../db';

const MESSAGE_COLUMNS = sql`id, user_id, role, mood, text, flagged, follows_notice, at`;

export interface Exchange {
  userId: string;
  requestId: string;
  text: string;
  mood: Mood | null;
  reply: string;
  flagged: boolean;
}

function buildNoticeDueCondition(userId: string, now: Date): Sql {
  return sql`NOT EXISTS (
    SELECT FROM ai_messages
    WHERE user_id = ${userId} AND follows_notice AND at > ${now}::timestamptz - interval '3 hours')`;
}

export async function isNoticeDue(db: Queryable, userId: string, now: Date): Promise<boolean> {
  return (await db.execute(sql`SELECT WHERE ${buildNoticeDueCondition(userId, now)}`)) === 1;
}

/** Returns false when a parallel request with the same `requestId` was stored first. */
export async function insertExchange(
  db: Queryable,
  exchange: Exchange,
  now: Date,
): Promise<boolean> {
  const { userId, requestId, text, mood, reply, flagged } = exchange;
  const rowCount = await db.execute(sql`
    INSERT INTO ai_messages (user_id, request_id, role, mood, text, flagged, at, follows_notice)
    VALUES
      (${userId}, ${requestId}, 'user', ${mood}, ${text}, ${flagged}, ${now},
        ${buildNoticeDueCondition(userId, now)}),
      (${userId}, ${requestId}, 'assistant', NULL, ${reply}, ${flagged}, ${now}, false)
    ON CONFLICT DO NOTHING`);
  return rowCount > 0;
}

export function listExchangeMessages(
  db: Queryable,
  userId: string,
  requestId: string,
): Promise<AiMessage[]> {
  return db.queryRows(sql`
    SELECT ${MESSAGE_COLUMNS} FROM ai_messages
    WHERE user_id = ${userId} AND request_id = ${requestId} ORDER BY sequence_number`);
}

export async function listMessages(
  db: Queryable,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<AiMessage>> {
  const cursorCondition = cursor
    ? sql`AND sequence_number < ${decodeCursor(cursor, z.int())}`
    : emptySql;
  const rows = await db.queryRows<AiMessage & { sequenceNumber: number }>(sql`
    SELECT ${MESSAGE_COLUMNS}, sequence_number FROM ai_messages
    WHERE user_id = ${userId} ${cursorCondition}
    ORDER BY sequence_number DESC LIMIT ${limit + 1}`);
  return mapPage(
    buildPage(rows, limit, row => row.sequenceNumber),
    ({ sequenceNumber, ...message }) => message,
  );
}

/** Finds one of Wisp's replies to this member. A member's own messages are never returned. */
export function findCompanionReply(
  db: Queryable,
  userId: string,
  messageId: string,
): Promise<{ id: string; text: string; at: string } | null> {
  return db.queryOptional(sql`
    SELECT id, text, at FROM ai_messages
    WHERE id = ${messageId} AND user_id = ${userId} AND role = 'assistant'`);
}

export async function deleteMessages(db: Queryable, userId: string): Promise<void> {
  await db.execute(sql`DELETE FROM ai_messages WHERE user_id = ${userId}`);
}
