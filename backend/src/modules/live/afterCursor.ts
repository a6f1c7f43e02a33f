import { idSchema, timestampSchema } from '@afterglow/contract/core';
import { z } from 'zod';
import { decodeCursor, sql, type Sql } from '../../db';

const timeKeySchema = z.tuple([timestampSchema, idSchema]);

/** The condition for an oldest-first list. `keyColumns` is for example sql`scheduled_at, id`. */
export function buildAfterCursorCondition(keyColumns: Sql, cursor: string | undefined): Sql {
  if (!cursor) return sql`TRUE`;
  const [timestamp, id] = decodeCursor(cursor, timeKeySchema);
  return sql`(${keyColumns}) > (${new Date(timestamp)}::timestamptz, ${id}::uuid)`;
}
