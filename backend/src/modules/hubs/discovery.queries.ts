import { idSchema, INTERESTS_BY_TOPIC, type Page } from '@afterglow/contract/core';
import type { Hub, HubQuery } from '@afterglow/contract/hubs';
import { z } from 'zod';
import type { ServerContext } from '../../context';
import {
  buildPage,
  decodeCursor,
  emptySql,
  escapeLikePattern,
  mapPage,
  sql,
  type Queryable,
  type Sql,
} from '../../db';
import { selectHubColumns } from './hubs.queries';

const searchCursorSchema = z.tuple([z.int32(), z.int32(), idSchema]);

async function buildTextMatch(db: Queryable, text: string): Promise<{ condition: Sql; rank: Sql }> {
  const { foldedText } = await db.queryOne<{ foldedText: string }>(
    sql`SELECT fold_search_text(${text}) AS folded_text`,
  );
  const words = foldedText.split(/\s+/).sort((first, second) => second.length - first.length);
  const patterns = words.map(word => `%${escapeLikePattern(word)}%`);
  return {
    // LIKE ALL cannot use the trigram index, so the longest word is also matched on its own.
    condition: sql`AND hub.search_text LIKE ${patterns[0]} AND hub.search_text LIKE ALL(${patterns})`,
    rank: sql`CASE
      WHEN hub.search_name = ${foldedText} THEN 3
      WHEN starts_with(hub.search_name, ${foldedText}) THEN 2
      WHEN hub.search_name LIKE ALL(${patterns}) THEN 1
      ELSE 0 END`,
  };
}

/** Lists open hubs: an exact name first, then name prefixes, names and descriptions, each by size. */
export async function searchHubs(
  { db }: ServerContext,
  viewerId: string,
  { q: text, topic, cursor, limit }: HubQuery,
): Promise<Page<Hub>> {
  const textMatch = text ? await buildTextMatch(db, text) : null;
  let cursorCondition = emptySql;
  if (cursor) {
    const [rank, memberCount, id] = decodeCursor(cursor, searchCursorSchema);
    cursorCondition = textMatch
      ? sql`AND (${textMatch.rank}, hub.member_count, hub.id) < (${rank}, ${memberCount}, ${id}::uuid)`
      : sql`AND (hub.member_count, hub.id) < (${memberCount}, ${id}::uuid)`;
  }

  const rows = await db.queryRows<Hub & { rank: number }>(sql`
    SELECT ${selectHubColumns(viewerId)}, hub.rank FROM (
      SELECT *, ${textMatch?.rank ?? sql`0`} AS rank FROM hubs AS hub
      WHERE hub.closed_at IS NULL ${topic ? sql`AND hub.topic = ${topic}` : emptySql}
        ${textMatch?.condition ?? emptySql} ${cursorCondition}
      ORDER BY rank DESC, hub.member_count DESC, hub.id DESC LIMIT ${limit + 1}) AS hub
    ORDER BY hub.rank DESC, hub.member_count DESC, hub.id DESC`);
  const page = buildPage(rows, limit, row => [row.rank, row.memberCount, row.id]);
  return mapPage(page, ({ rank, ...hub }) => hub);
}

/** Ranks by how many of the viewer's interests belong to the hub's topic, and then by size. */
export async function listSuggestedHubs(
  db: Queryable,
  viewerId: string,
  limit: number,
): Promise<Page<Hub>> {
  const items = await db.queryRows<Hub>(sql`
    WITH topic AS MATERIALIZED (
      SELECT key AS name, (SELECT count(*) FROM unnest(interests) AS interest WHERE value ? interest)
        AS shared_interest_count
      FROM users, jsonb_each(${JSON.stringify(INTERESTS_BY_TOPIC)}::jsonb)
      WHERE users.id = ${viewerId})
    SELECT ${selectHubColumns(viewerId)} FROM topic, LATERAL (
      SELECT * FROM hubs
      WHERE hubs.topic = topic.name AND closed_at IS NULL AND id NOT IN (
        SELECT hub_id FROM hub_members WHERE user_id = ${viewerId}
        UNION ALL SELECT hub_id FROM hub_bans WHERE user_id = ${viewerId})
      ORDER BY member_count DESC, id DESC LIMIT ${limit}) AS hub
    ORDER BY topic.shared_interest_count DESC, hub.member_count DESC, hub.id DESC
    LIMIT ${limit}`);
  return { items, nextCursor: null };
}
