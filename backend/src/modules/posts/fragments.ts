import { MAX_PAGE_SIZE } from '@afterglow/contract/core';
import { raw } from 'sql-template-tag';
import { sql, type Sql } from '../../db';

/** For constants only. Unlike a parameter, it is known to a generic plan and needs no binding. */
export function toSqlLiteral(constant: number): Sql {
  return raw(`(${constant})`);
}

const MAX_ROW_COUNT = toSqlLiteral(MAX_PAGE_SIZE + 1);

/**
 * Selects the first `rowCount` rows. PostgreSQL assumes that a LIMIT parameter keeps a tenth of all
 * rows and then plans every execution anew; the literal bound lets it reuse one generic plan.
 */
export function limitRows(orderedQuery: Sql, rowCount: number): Sql {
  return sql`SELECT * FROM (${orderedQuery} LIMIT ${MAX_ROW_COUNT}) AS bounded LIMIT ${rowCount}`;
}

/** Selects the viewer and the accounts that they follow, as the column `author_id`. */
export function selectFollowedAuthors(viewerId: string): Sql {
  return sql`
    SELECT followee_id AS author_id FROM follows
    WHERE follower_id = ${viewerId} AND state = 'active'
    UNION ALL
    SELECT ${viewerId}::uuid`;
}

/** Selects the users whom a block hides from the viewer, as one uuid[] value without duplicates. */
export function selectBlockedIds(viewerId: Sql | string | null): Sql {
  return sql`ARRAY(SELECT DISTINCT user_id FROM blocked_user_ids(${viewerId}))`;
}
