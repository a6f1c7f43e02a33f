import type { Page } from '@afterglow/contract/core';
import type { HubListing, HubListingQuery } from '@afterglow/contract/moderation';
import type { ServerContext } from '../../context';
import {
  buildBeforeCursorCondition,
  buildContainsCondition,
  buildPage,
  emptySql,
  mapPage,
  sql,
} from '../../db';
import { selectUserSummary, toUserSummary, type UserSummaryRow } from '../accounts';

type HubListingRow = Omit<HubListing, 'owner'> & { owner: UserSummaryRow };

export async function searchHubListings(
  context: ServerContext,
  { q, scope, cursor, limit }: HubListingQuery,
): Promise<Page<HubListing>> {
  const rows = await context.db.queryRows<HubListingRow>(sql`
    SELECT id, name, topic, description, member_count, closed_at, created_at,
      (SELECT ${selectUserSummary(sql`users`)} FROM users WHERE users.id = owner_id) AS owner
    FROM hubs WHERE ${buildBeforeCursorCondition(sql`created_at, id`, cursor)}
      ${scope === 'closed' ? sql`AND closed_at IS NOT NULL` : emptySql}
      ${q ? sql`AND ${buildContainsCondition(sql`search_text`, q)}` : emptySql}
    ORDER BY created_at DESC, id DESC LIMIT ${limit + 1}`);
  const page = buildPage(rows, limit, row => [row.createdAt, row.id]);
  return mapPage(page, row => ({ ...row, owner: toUserSummary(context, row.owner) }));
}
