import type { TagResult } from '@afterglow/contract/discover';
import { sql, type Queryable } from '../../db';
import { selectVisibleTagPostCount } from '../posts';
import type { TermQuery } from './peopleSearch.queries';
import { buildPrefixCondition, buildTrigramCondition } from './searchTerm';

const MAX_CANDIDATES = sql`100`;
const MAX_POPULAR_CANDIDATES = sql`50`;
const MAX_SCANNED_POPULAR_TAGS = sql`300`;

/** Omits a tag that appears only on posts hidden from the viewer. */
export function searchTags(
  db: Queryable,
  { viewerId, term, limit }: TermQuery,
): Promise<TagResult[]> {
  // OFFSET 0 makes the outer LIMIT stop the per-viewer counts, which dominate the cost.
  return db.queryRows(sql`
    WITH candidates AS (
      (SELECT name FROM (
        SELECT name, search_name FROM tags
        ORDER BY public_post_count DESC, name LIMIT ${MAX_SCANNED_POPULAR_TAGS}) AS popular
       WHERE strpos(search_name, ${term}) > 0 LIMIT ${MAX_POPULAR_CANDIDATES})
      UNION ALL (
        SELECT name FROM tags WHERE ${buildPrefixCondition(sql`search_name`, term)}
        ORDER BY search_name LIMIT ${MAX_CANDIDATES})
      UNION ALL (SELECT name FROM tags WHERE ${buildTrigramCondition(sql`search_name`, term)})
      LIMIT ${MAX_CANDIDATES}),
    ranked AS (
      SELECT * FROM tags WHERE name = ANY(ARRAY(SELECT name FROM candidates))
      ORDER BY search_name = ${term} DESC, starts_with(search_name, ${term}) DESC,
        public_post_count DESC, name)
    SELECT name, post_count FROM (
      SELECT name, ${selectVisibleTagPostCount(sql`tag`, viewerId)} AS post_count
      FROM ranked AS tag OFFSET 0) AS counted
    WHERE post_count > 0
    LIMIT ${limit}`);
}
