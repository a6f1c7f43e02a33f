import { sql, type Queryable, type Sql } from '../../db';
import { selectFollowState, selectPersonColumns, type PersonRow } from '../people';
import { buildPrefixCondition, buildTrigramCondition } from './searchTerm';

// Literals, so that the generic plan knows them. Ranking a bounded set keeps the cost flat.
const MAX_CANDIDATES = sql`100`;
const MAX_CANDIDATES_PER_SOURCE = sql`40`;
const MAX_SCANNED_FOLLOWS = sql`500`;

export interface TermQuery {
  viewerId: string;
  term: string;
  limit: number;
}

function rankCandidates(
  db: Queryable,
  { viewerId, term, limit }: TermQuery,
  candidateIds: Sql,
): Promise<PersonRow[]> {
  return db.queryRows(sql`
    SELECT ${selectPersonColumns(viewerId)}
    FROM visible_users(${viewerId}) AS person
    WHERE person.id = ANY(ARRAY(${candidateIds}))
    ORDER BY person.handle = ${term} DESC,
      ${selectFollowState(viewerId, sql`person.id`)} = 'active' DESC,
      (starts_with(person.handle, ${term}) OR starts_with(person.search_text, ${term})) DESC,
      coalesce((SELECT follower_count FROM follow_counts WHERE user_id = person.id), 0) DESC,
      person.handle
    LIMIT ${limit}`);
}

/** PostgreSQL runs the candidate sources in order, and skips the rest once it has enough. */
export function searchPeople(db: Queryable, query: TermQuery): Promise<PersonRow[]> {
  const { viewerId, term } = query;
  const followedIds = sql`
    SELECT followee_id FROM (
      SELECT followee_id FROM follows WHERE follower_id = ${viewerId} AND state = 'active'
      ORDER BY created_at DESC LIMIT ${MAX_SCANNED_FOLLOWS}) AS follow
    WHERE (SELECT strpos(search_text, ${term}) FROM users WHERE id = followee_id) > 0
    LIMIT ${MAX_CANDIDATES_PER_SOURCE}`;
  if (term === '') return rankCandidates(db, query, followedIds);

  const candidateIds = sql`
    (${followedIds})
    UNION ALL (
      SELECT id FROM visible_users(${viewerId}) WHERE ${buildPrefixCondition(sql`handle`, term)}
      ORDER BY handle LIMIT ${MAX_CANDIDATES_PER_SOURCE})
    UNION ALL (
      SELECT id FROM visible_users(${viewerId})
      WHERE ${buildPrefixCondition(sql`search_text`, term)}
      ORDER BY search_text LIMIT ${MAX_CANDIDATES})
    UNION ALL (
      SELECT id FROM visible_users(${viewerId})
      WHERE ${buildTrigramCondition(sql`search_text`, term)})
    LIMIT ${MAX_CANDIDATES}`;
  return rankCandidates(db, query, candidateIds);
}

/** Finds a misspelled name by trigram word similarity. */
export function searchSimilarPeople(db: Queryable, query: TermQuery): Promise<PersonRow[]> {
  const candidateIds = sql`
    WITH similar_users AS MATERIALIZED (SELECT id FROM users WHERE search_text %> ${query.term})
    SELECT id FROM similar_users LIMIT ${MAX_CANDIDATES_PER_SOURCE}`;
  return rankCandidates(db, query, candidateIds);
}
