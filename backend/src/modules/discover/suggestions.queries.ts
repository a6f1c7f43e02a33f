import type { Interest } from '@afterglow/contract/core';
import { sql, type Queryable } from '../../db';
import { selectPersonColumns, type PersonRow } from '../people';

const MAX_CANDIDATES_PER_SOURCE = sql`200`;

/** Ranks the most followed and the newest members by the interests they share with the viewer. */
export function listSuggestedRows(
  db: Queryable,
  viewerId: string,
  limit: number,
): Promise<(PersonRow & { sharedInterests: Interest[] })[]> {
  return db.queryRows(sql`
    WITH followed AS (SELECT followee_id FROM follows WHERE follower_id = ${viewerId}),
    candidates AS (
      (SELECT user_id AS id FROM follow_counts
       WHERE user_id NOT IN (TABLE followed)
       ORDER BY follower_count DESC, user_id LIMIT ${MAX_CANDIDATES_PER_SOURCE})
      UNION ALL
      (SELECT id FROM users WHERE handle IS NOT NULL AND id NOT IN (TABLE followed)
       ORDER BY created_at DESC LIMIT ${MAX_CANDIDATES_PER_SOURCE}))
    SELECT ${selectPersonColumns(viewerId)}, shared.interests AS shared_interests
    FROM visible_users(${viewerId}) AS person
    CROSS JOIN LATERAL (
      SELECT coalesce(array_agg(interest), '{}') AS interests
      FROM unnest((SELECT interests FROM users WHERE id = ${viewerId})) AS interest
      WHERE interest = ANY(person.interests)) AS shared
    WHERE person.id = ANY(ARRAY(SELECT id FROM candidates)) AND person.id <> ${viewerId}
    ORDER BY cardinality(shared.interests) DESC,
      coalesce((SELECT follower_count FROM follow_counts WHERE user_id = person.id), 0) DESC,
      person.handle
    LIMIT ${limit}`);
}
