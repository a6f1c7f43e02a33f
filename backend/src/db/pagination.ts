import { idSchema, timestampSchema, type Page } from '@afterglow/contract/core';
import sql, { type Sql } from 'sql-template-tag';
import { z } from 'zod';
import { AppError } from '../errors';

export function encodeCursor(key: unknown): string {
  return Buffer.from(JSON.stringify(key)).toString('base64url');
}

export function decodeCursor<Schema extends z.ZodType>(
  cursor: string,
  keySchema: Schema,
): z.output<Schema> {
  try {
    return keySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new AppError('invalid_request', {
      message: 'cursor: expected a nextCursor of this list',
    });
  }
}

const timeKeySchema = z.tuple([timestampSchema.transform(text => new Date(text)), idSchema]);

export function decodeTimeCursor(cursor: string): { timestamp: Date; id: string } {
  const [timestamp, id] = decodeCursor(cursor, timeKeySchema);
  return { timestamp, id };
}

function decodeTimeKey(cursor: string): Sql {
  const { timestamp, id } = decodeTimeCursor(cursor);
  return sql`(${timestamp}::timestamptz, ${id}::uuid)`;
}

/** The condition for a newest-first list. `keyColumns` is for example sql`created_at, id`. */
export function buildBeforeCursorCondition(keyColumns: Sql, cursor: string | undefined): Sql {
  return cursor ? sql`(${keyColumns}) < ${decodeTimeKey(cursor)}` : sql`TRUE`;
}

/** The condition for an oldest-first list. */
export function buildAfterCursorCondition(keyColumns: Sql, cursor: string | undefined): Sql {
  return cursor ? sql`(${keyColumns}) > ${decodeTimeKey(cursor)}` : sql`TRUE`;
}

/** `rows` is the result of a query with `LIMIT limit + 1`; the extra row shows a next page exists. */
export function buildPage<Row>(
  rows: Row[],
  limit: number,
  getCursorKey: (row: Row) => unknown,
): Page<Row> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  const hasNextPage = rows.length > limit && lastItem !== undefined;
  return { items, nextCursor: hasNextPage ? encodeCursor(getCursorKey(lastItem)) : null };
}

export function mapPage<Row, Item>(page: Page<Row>, toItem: (row: Row) => Item): Page<Item> {
  return { items: page.items.map(toItem), nextCursor: page.nextCursor };
}
